import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { getOrCompute } from '../lists';
import type { Day, ServiceIndex } from './indexes';
import type { Calendar, Timetable } from './timetable';

export const DAY_SECONDS = 86_400;

const MOST_REMEMBERED_DAYS = 4096;
const dayStarts = new Map<Day, { timeZone: string; start: number }>();

/** Takes `2027-01-07`. */
export function dayOfDate(date: string): Day {
  return Date.parse(date) / 1000 / DAY_SECONDS;
}

export function dateOfDay(day: Day): string {
  return new Date(day * DAY_SECONDS * 1000).toISOString().slice(0, 10);
}

/** The date that the region's clocks show at a time in epoch seconds. */
export function localDay(timeZone: string, time: number): Day {
  return dayOfDate(formatInTimeZone(time * 1000, timeZone, 'yyyy-MM-dd'));
}

/** In epoch seconds: local noon less 12 h, which is not midnight on the days the clocks change. */
export function serviceDayStart(timeZone: string, day: Day): number {
  const known = dayStarts.get(day);
  if (known?.timeZone === timeZone) return known.start;

  const noon = fromZonedTime(`${dateOfDay(day)}T12:00:00`, timeZone);
  const start = noon.getTime() / 1000 - DAY_SECONDS / 2;
  if (dayStarts.size >= MOST_REMEMBERED_DAYS) dayStarts.clear();
  dayStarts.set(day, { timeZone, start });
  return start;
}

export function runsOnDay(calendar: Calendar, service: ServiceIndex, day: Day): boolean {
  const offset = day - calendar.firstDay;
  if (offset < 0 || offset >= calendar.dayCount) return false;

  const bit = service * calendar.dayCount + offset;
  return (calendar.activeBits[bit >>> 3] & (1 << (bit & 7))) !== 0;
}

/** The service days whose runs may be under way between two times in epoch seconds. */
export function serviceDaysBetween(timetable: Timetable, from: number, until: number): Day[] {
  const { firstDay, dayCount, latestTime } = timetable.calendar;
  const earliest = Math.max(firstDay, Math.floor((from - latestTime) / DAY_SECONDS) - 1);
  const latest = Math.min(firstDay + dayCount - 1, Math.floor(until / DAY_SECONDS) + 1);
  const days: Day[] = [];

  for (let day = earliest; day <= latest; day++) {
    const start = serviceDayStart(timetable.timeZone, day);
    if (start <= until && start + latestTime >= from) days.push(day);
  }
  return days;
}

const MOST_REMEMBERED_INSTANTS = 10_000;
/** A page writes hundreds of these, and most are whole minutes of today. */
const instants = new Map<number, string>();

/** A time in epoch seconds, as the API writes it. */
export function instantOf(time: number): string {
  if (instants.size >= MOST_REMEMBERED_INSTANTS) instants.clear();
  return getOrCompute(instants, time, () => new Date(time * 1000).toISOString());
}

export function optionalInstantOf(time: number | null): string | null {
  return time === null ? null : instantOf(time);
}
