import { formatInTimeZone } from 'date-fns-tz';

/** An instant as the value of a datetime-local field that shows the zone's clock. */
export function toWallClock(instant: Date | string, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");
}
