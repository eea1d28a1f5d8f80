import { LONGEST_TRIP_HOURS, type CheckInTrip, type DisputeReason } from '@halto/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Tone } from '../../../theme/tokens';
import { formatTime } from '../../../utils';
import type { Ending } from '../services/followedTrip';

const DISPUTES: Record<DisputeReason, string> = {
  timed_out: `No check-out within ${LONGEST_TRIP_HOURS} hours.`,
  end_unknown: 'We do not know where it ended.',
  outside_area: 'It left the tariff area or used a long-distance service.',
};

const EXEMPTIONS: Record<NonNullable<CheckInTrip['exemption']>, string> = {
  no_ride: 'We found no ride by bus or train.',
  monthly_ticket: 'Covered by your monthly ticket.',
  waived: 'Customer service waived the fare.',
};

/** "0:04:07". Without the hour it would read as a time of day. */
export function formatElapsed(startAt: string, now: Date): string {
  const seconds = Math.max(0, differenceInSeconds(now, startAt));
  return new Date(seconds * 1000).toISOString().slice(12, 19);
}

export function describeEnding({ stop, at }: Ending): string {
  return stop
    ? `Your trip ended at ${stop.name} at ${formatTime(at)}.`
    : 'We could not tell where your trip ended. Customer service settles it.';
}

/** Null where the server's matching leaves what the phone has said true. */
export function describeCorrection(
  { stop }: Ending,
  { status, exemption, lastPlace, lastSeenAt }: CheckInTrip,
): string | null {
  if (status !== 'ended' || lastPlace.id === stop?.id) return null;

  return exemption === 'no_ride'
    ? EXEMPTIONS.no_ride
    : describeEnding({ stop: lastPlace, at: lastSeenAt });
}

export function routeOf({ startPlace, lastPlace, exemption }: CheckInTrip): string {
  if (exemption === 'no_ride') return startPlace.name;
  if (lastPlace.id === startPlace.id) return `From ${startPlace.name}`;

  return `${startPlace.name} to ${lastPlace.name}`;
}

export function standingOf({ status, owed, exemption, coveredBy, fareCents }: CheckInTrip): {
  label: string;
  tone: Tone;
} {
  if (status === 'disputed') return { label: 'Disputed', tone: 'warning' };
  if (exemption || (coveredBy && fareCents === 0)) return { label: 'No charge', tone: 'good' };
  if (status !== 'billed') return { label: 'Provisional', tone: 'neutral' };

  return owed ? { label: 'Unpaid', tone: 'danger' } : { label: 'Billed', tone: 'good' };
}

/** Why a trip has no fare, or costs nothing. */
export function noteOn({
  disputeReason,
  exemption,
  coveredBy,
  fareCents,
}: CheckInTrip): string | null {
  if (disputeReason)
    return `${DISPUTES[disputeReason]} Nothing is charged until customer service settles it.`;
  if (exemption) return EXEMPTIONS[exemption];
  if (coveredBy)
    return fareCents === 0
      ? `Covered by your ${coveredBy}.`
      : `Partly covered by your ${coveredBy}.`;

  return fareCents === 0 ? 'Covered by your other fares that day.' : null;
}
