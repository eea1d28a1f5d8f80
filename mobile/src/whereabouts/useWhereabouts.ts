import type { Journey, Point } from '@halto/contract';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useDevice, type Position } from '../device';
import { useIsVisible, useNow } from '../hooks';
import { toServerTime } from '../store';
import { WORST_ACCURACY_METRES } from './sightings';
import type { Fix, Trail } from './trail';
import { whereaboutsOf, type Whereabouts } from './whereabouts';

const FIX_LASTS_MS = 30_000;
const STEP_MS = 15_000;

/** The last good position, timed by the server's clock. */
export const useFix = create<{ fix: Fix | null }>(() => ({ fix: null }));

export function noteFix({ lat, lon, accuracyMetres, timestamp }: Position): void {
  if (accuracyMetres > WORST_ACCURACY_METRES) return;
  useFix.setState({ fix: { lat, lon, at: toServerTime(timestamp).getTime() } });
}

export function positionAt(now: number): Point | null {
  const { fix } = useFix.getState();
  return fix && Math.abs(now - fix.at) <= FIX_LASTS_MS ? fix : null;
}

/** Follows the rider while the caller's screen is visible. It never asks for the permission. */
export function useWhereabouts(journey: Journey, trail?: Trail): Whereabouts {
  const { location } = useDevice();
  const isVisible = useIsVisible();
  useEffect(() => (isVisible ? location.watch(noteFix) : undefined), [isVisible, location]);

  // A whole screen is not drawn again for each position.
  const fixStep = useFix(({ fix }) => fix && Math.floor(fix.at / STEP_MS));
  const now = useNow(STEP_MS).getTime();
  const step = `${Math.floor(now / STEP_MS)} ${fixStep}`;

  const look = (before?: Trail): { step: string; journey: Journey; found: Whereabouts } => ({
    step,
    journey,
    found: whereaboutsOf({ journey, now, position: positionAt(now) }, before),
  });
  const [last, setLast] = useState(() => look(trail));
  if (last.step !== step || last.journey !== journey) setLast(look(last.found.trail));

  return last.found;
}
