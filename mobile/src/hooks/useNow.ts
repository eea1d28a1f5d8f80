import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';
import { now, useRegion } from '../store/region';
import { useIsVisible } from './useIsVisible';

/** The server's time, to the second. The caller renders again on each step while it is visible. */
export function useNow(stepMs = 15_000): Date {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const isVisible = useIsVisible();
  // Each reading of the region may move the clock.
  const region = useRegion();

  useEffect(() => {
    if (!isVisible) return;

    const timer = setTimeout(tick, stepMs - (now().getTime() % stepMs));
    return () => clearTimeout(timer);
  }, [ticks, stepMs, isVisible, region]);

  // Timers stand still in the background.
  useEffect(() => focusManager.subscribe(() => tick()), []);

  const second = Math.floor(now().getTime() / 1000);
  return useMemo(() => new Date(second * 1000), [second]);
}
