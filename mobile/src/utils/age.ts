import type { Journey } from '@halto/contract';
import { min } from 'date-fns/min';

const FRESH_FOR_MS = 2 * 60_000;

export function isOld(asOf: Date | string, now: Date): boolean {
  return now.getTime() - new Date(asOf).getTime() > FRESH_FOR_MS;
}

/** Journeys are as old as the oldest live feed behind them, or else as the answer itself. */
export function knownSince(journeys: readonly Journey[], answeredAt: Date | null): Date | null {
  if (journeys.length === 0) return null;
  return min(journeys.map(journey => journey.liveAt ?? answeredAt ?? journey.fetchedAt));
}
