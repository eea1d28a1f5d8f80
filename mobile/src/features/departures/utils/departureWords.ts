import { delayMinutes, expectedDeparture, type Departure } from '@halto/contract';
import {
  formatDelay,
  formatDuration,
  formatLine,
  formatPlatform,
  formatTime,
  minutesUntil,
  spoken,
} from '../../../utils';

export const BOOKING_REQUIRED = 'Booking required';

const LONGEST_COUNTDOWN_MINUTES = 120;

/** "now" or "in 4 min". A board that could not be refreshed comes to say "2 min ago". */
export function countdown(departure: Departure, now: Date): string | null {
  const minutes = minutesUntil(expectedDeparture(departure), now);

  if (minutes > LONGEST_COUNTDOWN_MINUTES) return null;
  if (minutes === 0) return 'now';
  return minutes > 0 ? `in ${formatDuration(minutes)}` : `${formatDuration(-minutes)} ago`;
}

export function describeAbsence({ skipped }: Departure): string {
  return skipped ? 'Does not stop here' : 'Cancelled';
}

/** A row in one sentence, with its problems first. */
export function describeDeparture(departure: Departure, now: Date): string {
  const { plannedDep, liveDep, platform, formerPlatform } = departure;
  const ride = `${formatLine(departure)} to ${departure.direction}`;
  const notices = departure.notices.map(notice => notice.title);
  const planned = `planned for ${formatTime(plannedDep)}`;
  if (departure.cancelled) return spoken(describeAbsence(departure), ...notices, ride, planned);

  const delay = delayMinutes(plannedDep, liveDep, 'departure');
  const isOffPlan = delay !== null && delay !== 0;

  return spoken(
    isOffPlan && formatDelay(delay),
    formerPlatform && 'Platform changed',
    ...notices,
    ride,
    formatTime(expectedDeparture(departure)),
    countdown(departure, now),
    isOffPlan && planned,
    delay === 0 && formatDelay(delay),
    platform && formatPlatform(platform, formerPlatform),
    departure.mode === 'taxibus' && BOOKING_REQUIRED,
  );
}
