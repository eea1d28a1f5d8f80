import { expect, test } from 'vitest';
import { instantAt, regionOf, timeAt } from '../../__tests__/support';
import { departureBoard } from '../../departures';
import { townOf } from '../../journeys/__tests__/support/town';
import { boardOf } from './boards';
import { alert, delayed, liveOf, noService } from './messages';

const region = regionOf(
  'out route_id=7 direction_id=0 block_id=1: A 08:00, M 08:10, B 08:20',
  'on route_id=8 block_id=1: B 08:22, D 08:30',
  'back route_id=7 direction_id=1: B 09:00, M 09:10, A 09:20',
  'train: M 10:00, C 10:30',
  'route train route_type=2',
);
const { timetable } = region;
const planned = townOf(region);

const NEXT_WEEK = '2027-03-17';
const nextWeek = { start: timeAt('00:00', NEXT_WEEK), end: timeAt('23:59', NEXT_WEEK) };
const line = [{ routeId: '7' }];

const lostAt = (stop: string, entities: object[], date?: string) =>
  boardOf(timetable, liveOf(timetable, ...entities), stop, date)
    .filter(row => /cancelled|skipped/.test(row))
    .map(row => row.slice(0, 5));

test.each([
  [{ agencyId: 'town' }, ['08:10', '09:10', '10:00']],
  [{ routeId: '7' }, ['08:10', '09:10']],
  [{ routeType: 2 }, ['10:00']],
  [{ routeId: '7', directionId: 1 }, ['09:10']],
  [{ trip: { tripId: 'out' } }, ['08:10']],
  [{ trip: { tripId: 'out', startDate: '20270311' } }, []],
  [{ trip: { routeId: '7', startDate: '20270311' } }, []],
  [{ trip: { tripId: 'unknown', routeId: '7' } }, []],
  [{ stopId: 'M', routeId: 'train' }, ['10:00']],
  [{ stopId: 'unknown', routeId: '7' }, []],
  [{}, []],
])('NO_SERVICE for %j takes away %j', (entity, lost) => {
  expect(lostAt('M', [noService([entity])])).toEqual(lost);
});

test('a trip that is only described is cancelled if that leaves no doubt', () => {
  const both = regionOf(
    'out route_id=7 direction_id=0: A 08:00, B 08:20',
    'back route_id=7 direction_id=1: B 08:00, A 08:20',
  ).timetable;
  const trip = { tripId: 'renamed', routeId: '7', startTime: '08:00:00' };
  const boardFor = (described: object) =>
    boardOf(both, liveOf(both, noService([{ trip: described }])), 'A');

  expect(boardFor(trip)).toEqual(['08:00 7']);
  expect(boardFor({ ...trip, directionId: 0 })).toEqual(['08:00 7 cancelled']);
});

test('a closed line shows struck through with its notice, even if a trip update says on time', () => {
  const { page } = planned.withLive(noService(line, { end: timeAt('12:00') }), delayed('out', 0));
  const [today, tomorrow] = page('A', 'B', '07:55').journeys;

  expect(today).toMatchObject({ cancelled: true, legs: [{ notices: [{ title: 'No service' }] }] });
  expect(today.legs[0].skips).toBeUndefined();
  expect(tomorrow).toMatchObject({ cancelled: false, legs: [{ notices: [] }] });
});

test('a closed stop is ridden through, and is no place to get on, off or change', () => {
  const { first } = planned.withLive(noService([{ stopId: 'M' }]));

  expect(first('A', 'B', '07:55')).toMatchObject({
    cancelled: false,
    legs: [{ intermediateStops: [{ skipped: true }] }],
  });
  expect(first('A', 'M', '07:55').legs).toMatchObject([{ cancelled: true, skips: 'to' }]);
  expect(first('A', 'C', '07:55').cancelled).toBe(true);
});

test('a run under way ends where a closure catches it, and one due to start in it never does', () => {
  const during = (start: string, end: string) =>
    planned.withLive(noService(line, { start: timeAt(start), end: timeAt(end) }));
  const works = (live, from: string, to: string) =>
    live.today(from, to, '07:55').some(words => words.startsWith(`${from} 08:`));

  expect(['M', 'B', 'D'].map(to => works(during('08:12', '08:14'), 'A', to))).toEqual([
    true,
    false,
    false,
  ]);
  expect(works(during('08:20', '09:00'), 'A', 'D')).toBe(true);
  expect(works(during('07:00', '08:00'), 'A', 'B')).toBe(true);
  expect(during('07:00', '08:05').first('M', 'B', '07:55').legs).toMatchObject([
    { cancelled: true, notices: { length: 1 } },
  ]);
});

test.each([2, 3, 4, 6, 7, 8, 9, 10, 11])('effect %i cancels nothing', effect => {
  expect(lostAt('M', [alert('Works', line, { effect })])).toEqual([]);
});

test.each([
  { activePeriod: [nextWeek] },
  { impactPeriod: [nextWeek], communicationPeriod: [{ end: nextWeek.end }] },
  { impactPeriod: [nextWeek], activePeriod: [{ end: nextWeek.end }] },
])("next week's closure cancels then, and is not on tomorrow's ride: %#", periods => {
  const { first } = planned.withLive(alert('Strike', line, { effect: 1, ...periods }));
  const rideOn = (date: string) => first('A', 'B', '07:55', { date }).legs[0];

  expect(rideOn('2027-03-11')).toMatchObject({ cancelled: false, notices: [] });
  expect(rideOn(NEXT_WEEK)).toMatchObject({ cancelled: true, notices: [{ title: 'Strike' }] });
});

test("a communication period announces a closure on the stop's board, and cancels nothing", () => {
  const now = new Date(instantAt('08:00'));
  const announced = { effect: 1, communicationPeriod: [{ start: timeAt('00:00') }] };
  const live = liveOf(
    timetable,
    alert('Closing', [{ stopId: 'M' }], { ...announced, impactPeriod: [nextWeek] }),
  );

  expect(departureBoard(timetable, 'test:M', now, { now, live }).notices).toHaveLength(1);
  expect(lostAt('M', [alert('Closing', line, announced)])).toEqual([]);
});
