import { delayMinutes, expectedDeparture, t, type Departure } from '@halto/contract';
import {
  aloud,
  describeService,
  formatDelay,
  formatDuration,
  formatPlatform,
  formatTime,
  minutesUntil,
} from '../../../utils';

const LONGEST_COUNTDOWN_MINUTES = 120;

/** "now" or "in 4 min". A board that could not be refreshed comes to say "2 min ago". */
export function countdown(departure: Departure, now: Date): string | null {
  const minutes = minutesUntil(expectedDeparture(departure), now);

  if (minutes > LONGEST_COUNTDOWN_MINUTES) return null;
  if (minutes === 0) return t('departures.now');
  const duration = formatDuration(Math.abs(minutes), { afterPreposition: true });
  return t(minutes > 0 ? 'departures.in' : 'formats.ago', { duration });
}

export function describeAbsence({ skipped }: Departure): string {
  return skipped ? t('departures.skipped') : t('journey.cancelled.label');
}

/** A row in one sentence, with its problems first. */
export function describeDeparture(departure: Departure, now: Date): string {
  const { plannedDep, liveDep, platform, formerPlatform } = departure;
  const ride = describeService(departure);
  const notices = departure.notices.map(notice => notice.title);
  const planned = t('departures.plannedFor', { time: formatTime(plannedDep) });
  if (departure.cancelled)
    return aloud(() => [describeAbsence(departure), ...notices, ride, planned]);

  const delay = delayMinutes(plannedDep, liveDep, 'departure');
  const isOffPlan = delay !== null && delay !== 0;

  return aloud(() => [
    isOffPlan && formatDelay(delay),
    formerPlatform && t('departures.platformChanged'),
    ...notices,
    ride,
    formatTime(expectedDeparture(departure)),
    countdown(departure, now),
    isOffPlan && planned,
    delay === 0 && formatDelay(delay),
    platform && formatPlatform(platform, formerPlatform, departure.vehicle),
    departure.mode === 'taxibus' && t('departures.bookingRequired'),
  ]);
}
