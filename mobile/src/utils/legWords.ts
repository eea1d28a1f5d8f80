import {
  delayMinutes,
  expectedArrival,
  expectedDeparture,
  isLate,
  isRide,
  shownTime,
  t,
  taxiBusDeadline,
  type Leg,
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

export function streetMode({ mode }: Leg): 'walk' | 'bike' | 'carshare' {
  return mode === 'bike' || mode === 'carshare' ? mode : 'walk';
}

/** "Walk 2 min, 120 m". */
export function describeStreetLeg(leg: Leg): string {
  const mode = streetMode(leg);
  const effort = t(leg.estimated ? `journey.streetEstimated.${mode}` : `journey.street.${mode}`, {
    duration: formatDuration(legMinutes(leg)),
  });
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
  const line = formatLine(ride);
  return ride.skips
    ? t('journey.cancelled.stop', { line, stop: ride[ride.skips].name })
    : t('journey.cancelled.line', { line });
}

/** The same, beside other runs of its line: "S 2 at 08:18 is cancelled". */
export function describeCancelledRun(ride: Leg): string {
  return ride.skips
    ? describeCancellation(ride)
    : t('journey.cancelled.run', { line: formatLine(ride), time: formatTime(ride.plannedDep) });
}

/** The same, where the ride's line stands beside it. */
export function cancellationLabel(ride: Leg): string {
  return ride.skips
    ? t('journey.cancelled.stopLabel', { stop: ride[ride.skips].name })
    : t('journey.cancelled.label');
}
