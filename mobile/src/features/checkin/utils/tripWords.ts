import { LONGEST_TRIP_HOURS, t, type CheckInTrip } from '@halto/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Tone } from '../../../theme/tokens';
import { formatTime } from '../../../utils';
import type { Ending } from '../services/followedTrip';

/** "0:04:07". Without the hour it would read as a time of day. */
export function formatElapsed(startAt: string, now: Date): string {
  const seconds = Math.max(0, differenceInSeconds(now, startAt));
  return new Date(seconds * 1000).toISOString().slice(12, 19);
}

export function describeEnding({ stop, at }: Ending): string {
  return stop
    ? t('checkIn.ending.atStop', { stop: stop.name, time: formatTime(at) })
    : t('checkIn.ending.unknown');
}

/** Null where the server's matching leaves what the phone has said true. */
export function describeCorrection(
  { stop }: Ending,
  { status, exemption, lastPlace, lastSeenAt }: CheckInTrip,
): string | null {
  if (status !== 'ended' || lastPlace.id === stop?.id) return null;

  return exemption === 'no_ride'
    ? t('checkIn.exemption.no_ride')
    : describeEnding({ stop: lastPlace, at: lastSeenAt });
}

export function routeOf({ startPlace, lastPlace, exemption }: CheckInTrip): string {
  if (exemption === 'no_ride') return startPlace.name;
  if (lastPlace.id === startPlace.id) return t('checkIn.from', { stop: startPlace.name });

  return t('common.fromTo', { from: startPlace.name, to: lastPlace.name });
}

export function standingOf({ status, owed, exemption, coveredBy, fareCents }: CheckInTrip): {
  label: string;
  tone: Tone;
} {
  if (status === 'disputed') return { label: t('checkIn.standing.disputed'), tone: 'warning' };
  if (exemption || (coveredBy && fareCents === 0))
    return { label: t('checkIn.standing.free'), tone: 'good' };
  if (status !== 'billed') return { label: t('checkIn.standing.provisional'), tone: 'neutral' };

  return owed
    ? { label: t('checkIn.standing.unpaid'), tone: 'danger' }
    : { label: t('checkIn.standing.billed'), tone: 'good' };
}

/** Why a trip has no fare, or costs nothing. */
export function noteOn({
  disputeReason,
  exemption,
  coveredBy,
  fareCents,
}: CheckInTrip): string | null {
  if (disputeReason) {
    const reason = t(`checkIn.dispute.${disputeReason}`, { hours: LONGEST_TRIP_HOURS });
    return t('checkIn.note.disputed', { reason });
  }
  if (exemption) return t(`checkIn.exemption.${exemption}`);
  if (coveredBy)
    return t(fareCents === 0 ? 'checkIn.note.covered' : 'checkIn.note.partlyCovered', {
      product: coveredBy,
    });

  return fareCents === 0 ? t('checkIn.note.otherFares') : null;
}
