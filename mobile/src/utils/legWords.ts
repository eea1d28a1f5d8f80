import {
  delayMinutes,
  expectedArrival,
  expectedDeparture,
  isLate,
  isRide,
  shownTime,
  taxiBusDeadline,
  type Leg,
  type Mode,
} from '@halto/contract';
import type { Tone } from '../theme/tokens';
import { formatDistance } from './amounts';
import { formatDuration, formatTime, minutesUntil } from './time';
import { formatDelay, formatLine } from './words';

export function legMinutes(leg: Leg): number {
  if (!isRide(leg) && leg.durationSeconds !== undefined)
    return Math.max(1, Math.ceil(leg.durationSeconds / 60));

  return Math.max(
    1,
    minutesUntil(shownTime(expectedArrival(leg), 'arrival'), expectedDeparture(leg)),
  );
}

const STREET_VERBS: Partial<Record<Mode, string>> = { bike: 'Cycle', carshare: 'Drive' };

export function streetVerb(leg: Leg): string {
  return STREET_VERBS[leg.mode] ?? 'Walk';
}

/** "Walk 2 min, 120 m". */
export function describeStreetLeg(leg: Leg): string {
  const effort = `${streetVerb(leg)} ${leg.estimated ? 'about ' : ''}${formatDuration(legMinutes(leg))}`;
  return leg.distanceMetres ? `${effort}, ${formatDistance(leg.distanceMetres)}` : effort;
}

interface Punctuality {
  /** "3 min late". */
  words: string;
  /** The ride leaves well enough, and falls behind on the way. */
  onArrival: boolean;
  tone: Tone;
}

export function toneOfDelay(minutes: number): Tone {
  if (minutes === 0) return 'good';
  if (minutes < 0) return 'warning';
  return isLate(minutes) ? 'danger' : 'neutral';
}

/** Null without live data, which is not the same as on time. */
export function punctualityOf(ride: Leg): Punctuality | null {
  const leaving = delayMinutes(ride.plannedDep, ride.liveDep, 'departure');
  const arriving = delayMinutes(ride.plannedArr, ride.liveArr, 'arrival');
  const onArrival =
    leaving === null ||
    (isLate(arriving) && !isLate(leaving)) ||
    (leaving === 0 && (arriving ?? 0) > 0);

  const minutes = onArrival ? arriving : leaving;
  if (minutes === null || ride.cancelled) return null;
  return { words: formatDelay(minutes), onArrival, tone: toneOfDelay(minutes) };
}

export function canStillBook(ride: Leg, now: Date): boolean {
  return ride.bookingRequired && !ride.cancelled && now <= taxiBusDeadline(ride.plannedDep);
}

/** Why a cancelled ride is of no use: "S 2 is cancelled" or "Bus 21 does not stop at Hauptpost". */
export function describeCancellation(ride: Leg): string {
  return `${formatLine(ride)} ${ride.skips ? `does not stop at ${ride[ride.skips].name}` : 'is cancelled'}`;
}

/** The same, beside other runs of its line: "S 2 at 08:18 is cancelled". */
export function describeCancelledRun(ride: Leg): string {
  return ride.skips
    ? describeCancellation(ride)
    : `${formatLine(ride)} at ${formatTime(ride.plannedDep)} is cancelled`;
}

/** The same, where the ride's line stands beside it. */
export function cancellationLabel(ride: Leg): string {
  return ride.skips ? `Does not stop at ${ride[ride.skips].name}` : 'Cancelled';
}
