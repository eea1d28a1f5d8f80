import { expect, test } from 'vitest';
import { feedFiles, instantAt, readFiles, regionOfFeeds } from '../../__tests__/support';
import { town, townOf } from './support/town';

const onlyOn = (date: string) => `calendar_dates service_id=once date=${date} exception_type=1`;

test("at 00:30, finds yesterday's runs and those of the day before", () => {
  const { plan } = town(
    onlyOn('20270308'),
    'night: A 24:40, B 25:00',
    'sleeper service_id=once: Z 20:00, A 48:50, C 57:33',
  );
  expect(plan('A', 'B', '00:30')[0]).toBe('A 00:40 night B 01:00');
  expect(plan('A', 'C', '00:30')).toEqual(['A 00:50 sleeper C 09:33']);
});

test("changes from one day's run to the next day's", () => {
  const { today } = town('late: A 23:40, B 23:55', 'early: B 00:05, C 00:20');
  const expected = ['A 23:40 late B 23:55, B 00:05 early C 00:20'];

  expect(today('A', 'C', '23:00')).toEqual(expected);
  expect(today('A', 'C', '00:30', { arriveBy: true, now: '01:00' })).toEqual(expected);
});

test.each([
  ['2027-03-28', ['2027-03-27T23:30:00.000Z', '2027-03-28T06:00:00.000Z']],
  ['2027-10-31', ['2027-10-31T00:30:00.000Z', '2027-10-31T07:00:00.000Z']],
])('counts from noon less 12 h when the clocks change on %s', (date, departures) => {
  const { page } = town(
    onlyOn(date.replaceAll('-', '')),
    'night service_id=once: A 01:30, B 01:50',
    'day service_id=once: A 08:00, B 08:20',
  );

  for (const [clock, arriveBy] of [
    ['00:00', false],
    ['12:00', true],
  ] as const) {
    expect(
      page('A', 'B', clock, { date, arriveBy }).journeys.map(journey => journey.departAt),
    ).toEqual(departures);
  }
});

test('finds the next service tomorrow, or after the weekend', () => {
  const { first } = town('calendar service_id=daily saturday=0 sunday=0', 'bus: A 07:00, B 07:30');

  expect(first('A', 'B', '09:00').departAt).toBe(instantAt('07:00', '2027-03-11'));
  expect(first('A', 'B', '09:00', { date: '2027-03-12' }).departAt).toBe(
    instantAt('07:00', '2027-03-15'),
  );
});

test('plans for a time that has passed', () => {
  expect(town('bus: A 08:00, B 08:20').today('A', 'B', '07:55', { now: '22:00' })).toHaveLength(1);
});

test('rides a run every headway before the end time, and reads each back by its id', () => {
  const { today, page, read } = town(
    'metro: A 5:00:00, B 5:07:00',
    'frequencies trip_id=metro start_time=8:00:00 end_time=8:30:00 headway_secs=600',
  );

  expect(today('A', 'B', '04:00')).toEqual([
    'A 08:00 metro B 08:07',
    'A 08:10 metro B 08:17',
    'A 08:20 metro B 08:27',
  ]);
  expect(read(page('A', 'B', '04:00').journeys[1].id).departAt).toBe(instantAt('08:10'));
});

test('boards at a stop whose time the feed leaves blank', () => {
  expect(town('bus: A 08:00, B, C 08:20').today('B', 'C', '07:55')).toEqual([
    'B 08:10 bus C 08:20',
  ]);
});

test('changes between feeds that use the same ids', () => {
  const west = feedFiles('stop A x=-9000', 'stop B x=0', 't: A 08:00, B 08:10');
  const east = feedFiles('stop A x=100', 'stop B x=9000', 't: A 08:20, B 08:30');
  const { first } = townOf(
    regionOfFeeds([readFiles(west, 'west').feed, readFiles(east, 'east').feed]),
  );

  expect(first('west:A', 'east:B', '07:55').legs.map(leg => leg.tripId ?? leg.mode)).toEqual([
    'west:t',
    'walk',
    'east:t',
  ]);
});

test('skips no journey in a gap of over a day, whichever way it is paged', () => {
  const { allPages } = town(
    'calendar service_id=daily start_date=20270310 end_date=20270310',
    'calendar service_id=later start_date=20270312 end_date=20270312',
    'calendar service_id=always',
    'elsewhere service_id=always: X 08:00, Y 09:00',
    'long: A 22:00, C 22:30, D 24:30',
    'in: A 23:00, B 23:10',
    'night: B 24:05, C 24:20',
    'one: A 23:20, E 23:25',
    'two: E 23:30, F 23:35',
    'three: F 23:40, C 23:50',
    'last service_id=later: A 00:30, C 01:00',
  );
  const lines = (clock: string, date: string) =>
    allPages('A', 'C', clock, { date, all: true }).flatMap(page =>
      page.journeys.map(({ legs }) => legs[0].line),
    );

  expect(lines('12:00', '2027-03-09')).toEqual(['long', 'in', 'one', 'last']);
  expect(lines('00:30', '2027-03-12')).toEqual(['long', 'in', 'one', 'last']);
});
