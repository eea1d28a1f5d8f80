import type { Clock } from '@halto/server';

export interface SettableClock extends Clock {
  /** The clock runs on from this instant. */
  set(instant: Date | string): void;
}

export function createSettableClock(start: Date | string): SettableClock {
  const offsetTo = (instant: Date | string): number => new Date(instant).getTime() - Date.now();
  let offset = offsetTo(start);

  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = offsetTo(instant);
    },
  };
}
