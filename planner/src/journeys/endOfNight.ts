import { NIGHT_ENDS_HOUR } from '@halto/contract';
import { dayAt, dayBegins, FORWARD, HOUR } from '../search';
import type { PlanningContext } from './request';

const NIGHT_ENDS = NIGHT_ENDS_HOUR * HOUR;

export function endOfNight({ timetable: { timeZone } }: PlanningContext, time: number): number {
  return dayBegins(timeZone, dayAt(timeZone, time - NIGHT_ENDS, FORWARD) + 1, FORWARD) + NIGHT_ENDS;
}
