import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { DEMO_TIME_ZONE } from '../../demo-region/landmarks';
import { TRIPS, type Trip } from '../../demo-region/network/trips';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

/** A trip on one service day. */
export interface Run {
  trip: Trip;
  /** `20270105` */
  date: string;
  startsAt: Date;
}

export function timeInto({ startsAt }: Run, minutes: number): Date {
  return new Date(startsAt.getTime() + minutes * MINUTE_MS);
}

function runsOn(day: Date): Run[] {
  const date = day.toISOString().slice(0, 10);
  const isWeekend = day.getUTCDay() % 6 === 0;
  const dayStart = fromZonedTime(`${date}T12:00`, DEMO_TIME_ZONE).getTime() - DAY_MS / 2;

  return TRIPS.filter(trip => !(isWeekend && trip.course.line.weekdaysOnly)).map(trip => ({
    trip,
    date: date.replaceAll('-', ''),
    startsAt: new Date(dayStart + trip.start * MINUTE_MS),
  }));
}

/** The runs of yesterday, today and tomorrow. */
export function runsAround(now: Date): Run[] {
  const today = Date.parse(formatInTimeZone(now, DEMO_TIME_ZONE, 'yyyy-MM-dd'));
  return [-1, 0, 1].flatMap(days => runsOn(new Date(today + days * DAY_MS)));
}
