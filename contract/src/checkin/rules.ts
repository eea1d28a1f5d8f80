import { addHours } from 'date-fns/addHours';
import { formatInTimeZone } from 'date-fns-tz';
import { validUntil } from '../ticketing';

export const LONGEST_TRIP_HOURS = 6;
export const TARIFF_DAY_END = '03:00';
/** How far from the middle of a plain stop a phone is still at it. */
export const STOP_RADIUS_METRES = 100;

/** When a trip's barcode expires, and the server ends the trip if the phone has not. */
export function tripDeadline(startAt: Date | string): Date {
  return addHours(startAt, LONGEST_TRIP_HOURS);
}

/** Such as `2027-01-07`, which lasts into the small hours of the 8th. */
export function tariffDayAt(instant: Date, timeZone: string): string {
  const end = validUntil({ until: TARIFF_DAY_END }, instant, timeZone);
  return formatInTimeZone(addHours(end, -12), timeZone, 'yyyy-MM-dd');
}
