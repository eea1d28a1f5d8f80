import { addMinutes } from 'date-fns/addMinutes';
import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';
import type { Validity } from '../planning';

const DAY_MS = 86_400_000;

/**
 * When the region's clocks show `2027-03-28` and `03:00`. A time that a clock change skips or
 * repeats has two readings: this is the later one, which favours the ticket's holder.
 */
export function instantOnClocks(date: string, time: string, timeZone: string): Date {
  const shown = Date.parse(`${date}T${time}Z`);
  const readings = [shown - DAY_MS, shown + DAY_MS].map(
    nearby => shown - getTimezoneOffset(timeZone, new Date(nearby)),
  );
  const exact = readings.filter(reading => formatInTimeZone(reading, timeZone, 'HH:mm') === time);

  return new Date(Math.max(...(exact.length > 0 ? exact : readings)));
}

/** The first instant at which a ticket that starts at `validFrom` no longer holds. */
export function validUntil(validity: Validity, validFrom: Date, timeZone: string): Date {
  if ('minutes' in validity) return addMinutes(validFrom, validity.minutes);

  const today = formatInTimeZone(validFrom, timeZone, 'yyyy-MM-dd');
  const endToday = instantOnClocks(today, validity.until, timeZone);
  if (endToday > validFrom) return endToday;

  const tomorrow = new Date(Date.parse(today) + DAY_MS).toISOString().slice(0, 10);
  return instantOnClocks(tomorrow, validity.until, timeZone);
}
