import { dayOfDate, type Day } from '../timetable/layout';
import type { Feed, FeedService } from './feed';
import { table, type Table } from './table';

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
const ADDED = 1;
const REMOVED = 2;
const A_MONDAY = dayOfDate('1970-01-05');

// Feeds write years such as 9999 for "until further notice".
const EARLIEST_DAY = dayOfDate('2000-01-01');
const LATEST_DAY = dayOfDate('2099-12-31');

export function calendarTables({ services }: Feed): Table[] {
  return [
    table({
      file: 'calendar.txt',
      required: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
      optional: [],
      read(row) {
        const service: FeedService = {
          firstDay: row.start_date.date(),
          lastDay: row.end_date.date(),
          weekdays: WEEKDAYS.map(weekday => row[weekday].integer(1, 0) === 1),
          exceptions: new Map(),
        };
        if (service.lastDay < service.firstDay) row.end_date.refuse('is before start_date');
        services.set(row.service_id.newId(services), service);
      },
    }),
    table({
      file: 'calendar_dates.txt',
      required: ['service_id', 'date', 'exception_type'],
      optional: [],
      read(row) {
        const id = row.service_id.id();
        const day = row.date.date();
        const type = row.exception_type.decimal();
        if (type !== ADDED && type !== REMOVED) row.exception_type.refuse('is not 1 or 2');

        const service = services.get(id) ?? {
          firstDay: 0,
          lastDay: -1,
          weekdays: [],
          exceptions: new Map(),
        };
        service.exceptions.set(day, type === ADDED);
        services.set(id, service);
      },
    }),
  ];
}

/** The days on which a service runs, in order. */
export function daysOf({ firstDay, lastDay, weekdays, exceptions }: FeedService): Int32Array {
  const days: Day[] = [];

  for (let day = Math.max(firstDay, EARLIEST_DAY); day <= Math.min(lastDay, LATEST_DAY); day++) {
    if (weekdays[(day - A_MONDAY) % 7] && !exceptions.has(day)) days.push(day);
  }
  for (const [day, runs] of exceptions) {
    if (runs && day >= EARLIEST_DAY && day <= LATEST_DAY) days.push(day);
  }
  return new Int32Array(days).sort();
}
