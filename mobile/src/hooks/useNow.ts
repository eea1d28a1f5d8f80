import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext, useEffect, useMemo, useReducer } from 'react';
import { now, useRegion } from '../store/region';

/** The server's time, to the second. The caller renders again on each step while it is visible. */
export function useNow(stepMs = 15_000): Date {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const screen = useContext(NavigationContext);
  // Each reading of the region may move the clock.
  const region = useRegion();

  useEffect(() => {
    let stopWaiting: (() => void) | undefined;

    // With `useIsVisible`, every caller would render again just as the next screen opens.
    function step(): void {
      if (!screen || screen.isFocused()) tick();
      else stopWaiting = screen.addListener('focus', () => tick());
    }

    const timer = setTimeout(step, stepMs - (now().getTime() % stepMs));
    return () => {
      clearTimeout(timer);
      stopWaiting?.();
    };
  }, [ticks, stepMs, screen, region]);

  // Timers stand still in the background.
  useEffect(() => focusManager.subscribe(() => tick()), []);

  const second = Math.floor(now().getTime() / 1000);
  return useMemo(() => new Date(second * 1000), [second]);
}
