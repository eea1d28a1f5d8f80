import { DAY_SECONDS, serviceDayStart, type Day } from '../timetable/layout';

/**
 * A search keeps its own clock, which is epoch seconds times its direction. "Arrive by" is thus
 * the same search as "leave at", on a timetable in which every vehicle runs backwards.
 */
export type Direction = 1 | -1;
export const FORWARD = 1;
export const BACKWARD = -1;

export const MINUTE = 60;
export const HOUR = 3600;

/** A time or duration that never comes. The sum of three still fits in 32 bits. */
export const NEVER = 1 << 29;

export const LONGEST_JOURNEY = DAY_SECONDS;

export function opposite(direction: Direction): Direction {
  return direction === FORWARD ? BACKWARD : FORWARD;
}

export function floorMinute(seconds: number): number {
  return Math.floor(seconds / MINUTE) * MINUTE;
}

export function ceilMinute(seconds: number): number {
  return Math.ceil(seconds / MINUTE) * MINUTE;
}

/** When a service day begins on the search's clock. It ends as `day + direction` begins. */
export function dayBegins(timeZone: string, day: Day, direction: Direction): number {
  return direction * serviceDayStart(timeZone, direction === FORWARD ? day : day + 1);
}

export function dayAt(timeZone: string, time: number, direction: Direction): Day {
  let day = Math.floor((direction * time) / DAY_SECONDS) + direction;
  while (dayBegins(timeZone, day, direction) > time) day -= direction;
  return day;
}
