import type { Point } from '@halto/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useDevice } from '../device';
import { useIsVisible } from './useIsVisible';

const useIsHeld = create<boolean>(() => false);

/** For the length of a check-in trip, whose trail must not reach the server by any call. */
export function holdSentPositions(isHeld: boolean): void {
  useIsHeld.setState(isHeld, true);
}

/**
 * The position for a list that loads by itself as the rider moves. While positions are held, it
 * changes only when the rider comes to the caller's screen.
 */
export function useSentPosition(position: Point | null): Point | null {
  const { location } = useDevice();
  const isHeld = useIsHeld();
  const isVisible = useIsVisible();
  const [sent, setSent] = useState(position);
  if (sent !== position && !(isHeld && sent && position)) setSent(position);

  useEffect(() => {
    if (!isHeld || !isVisible) return;

    const look = (): void =>
      void location.current().then(fix => fix && setSent({ lat: fix.lat, lon: fix.lon }));
    look();
    return focusManager.subscribe(isInFront => isInFront && look());
  }, [isHeld, isVisible, location]);

  return sent;
}
