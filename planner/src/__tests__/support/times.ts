import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { TEST_ZONE } from './feedText';

/** A Wednesday. In that year the clocks change on 03-28 and 10-31. */
export const TEST_DATE = '2027-03-10';

/** The epoch seconds at which the test town's clocks show `08:00` or `08:00:30`. */
export function timeAt(clock: string, date = TEST_DATE) {
  return fromZonedTime(`${date}T${clock}`, TEST_ZONE).getTime() / 1000;
}

export function instantAt(clock: string, date = TEST_DATE) {
  return new Date(timeAt(clock, date) * 1000).toISOString();
}

/** What the clocks show at an instant or at epoch seconds, with seconds only if there are some. */
export function clockOf(time: string | number) {
  const instant = typeof time === 'number' ? time * 1000 : time;
  return formatInTimeZone(new Date(instant), TEST_ZONE, 'HH:mm:ss').replace(/:00$/, '');
}
