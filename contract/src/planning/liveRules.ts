import type { Leg } from './legs';

/** A delay of this many minutes or more is shown in red. */
const LATE_FROM_MINUTES = 3;

const MINUTE_MS = 60_000;

export function expectedDeparture(call: Pick<Leg, 'plannedDep' | 'liveDep'>): string {
  return call.liveDep ?? call.plannedDep;
}

export function expectedArrival(call: Pick<Leg, 'plannedArr' | 'liveArr'>): string {
  return call.liveArr ?? call.plannedArr;
}

export type CallEvent = 'departure' | 'arrival';

/** Departures round down and arrivals round up, so a rider who trusts the screen misses nothing. */
export function shownTime(instant: string, event: CallEvent): Date {
  const round = event === 'departure' ? Math.floor : Math.ceil;
  return new Date(round(Date.parse(instant) / MINUTE_MS) * MINUTE_MS);
}

/** The difference of the shown times: negative when early, null without live data. */
export function delayMinutes(
  planned: string,
  live: string | null,
  event: CallEvent,
): number | null {
  if (live === null) return null;
  return (shownTime(live, event).getTime() - shownTime(planned, event).getTime()) / MINUTE_MS;
}

export function isLate(delay: number | null): boolean {
  return delay !== null && delay >= LATE_FROM_MINUTES;
}
