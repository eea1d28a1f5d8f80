import { expectedDeparture, isRide, t, type Journey } from '@halto/contract';
import { formatDuration, minutesUntil } from './time';
import { formatLine } from './words';

const COUNTDOWN_MINUTES = 60;

/** How long a search for "now", and a walk that starts then, still hold. */
export const NOW_LASTS_MINUTES = 5;

/** A rider who runs may make up for a late start, so it is the first vehicle that counts. */
export function hasLeft({ legs, departAt }: Journey, now: Date): boolean {
  const ride = legs.find(isRide);
  return ride
    ? minutesUntil(expectedDeparture(ride), now) < 0
    : minutesUntil(now, departAt) >= NOW_LASTS_MINUTES;
}

function span(minutes: number): { duration: string } {
  return { duration: formatDuration(minutes, { afterPreposition: true }) };
}

/** "Leave in 4 min" within an hour of the departure, and "Left 3 min ago" ever after. */
export function describeCountdown(journey: Journey, now: Date): string | null {
  const minutes = minutesUntil(journey.departAt, now);
  if (journey.cancelled || minutes >= COUNTDOWN_MINUTES) return null;

  const ride = journey.legs.find(isRide);
  // A walk from "now" starts on the next full minute.
  if (minutes > (ride ? 0 : 1)) return t('journey.countdown.leaveIn', span(minutes));
  if (!ride && hasLeft(journey, now)) return t('journey.countdown.wasDue', span(-minutes));
  if (!ride || minutes === 0) return t('journey.countdown.leaveNow');

  const line = formatLine(ride);
  const untilRide = minutesUntil(expectedDeparture(ride), now);
  if (untilRide < 0) return t('journey.countdown.left', span(-untilRide));
  if (untilRide === 0) return t('journey.countdown.rideNow', { line });
  return t('journey.countdown.rideIn', { line, ...span(untilRide) });
}
