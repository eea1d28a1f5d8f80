import { changesOf, spareSeconds } from '@halto/contract';
import { expect, test } from 'vitest';
import { JourneyPlanner } from '..';
import { instantAt, regionOf } from '../../__tests__/support';
import { departureBoard } from '../../departures';
import { NO_LIVE_DATA } from '../../live';
import {
  alert,
  cancelled,
  delayed,
  DELETED,
  liveOf,
  NO_DATA,
  SKIPPED,
  update,
} from '../../live/__tests__/messages';
import { LONGEST_DELAY_SECONDS } from '../../timetable/layout';
import { town, townOf } from './support/town';

const planned = town(
  'stop B x=0 parent_station=S platform_code=2',
  'stop B5 x=300 parent_station=S platform_code=5',
  'in: A 08:00, M 08:05, B 08:10',
  'out: B 08:15, C 08:30',
  'next: B 08:45, C 09:00',
);
const USUAL = 'A 08:00 in B 08:10, B 08:15 out C 08:30';

test('no update is no live data, while an update on time is', () => {
  const { legs, liveAt } = planned.withLive(delayed('in', 0)).first('A', 'C', '07:55');

  expect(legs.map(leg => leg.liveDep)).toEqual([instantAt('08:00'), null]);
  expect(liveAt).toBe(instantAt('08:00'));
  expect(planned.first('A', 'C', '07:55').liveAt).toBeNull();
});

test('a broken transfer is not offered', () => {
  expect(planned.withLive(delayed('in', 240)).today('A', 'C', '07:55')).toEqual([
    'A 08:04 in B 08:14, B 08:45 next C 09:00',
  ]);
});

test('a late run can be caught', () => {
  const { legs, departAt } = planned.withLive(delayed('out', 600)).first('B', 'C', '08:20');

  expect(legs).toMatchObject([{ plannedDep: instantAt('08:15'), liveDep: instantAt('08:25') }]);
  expect(departAt).toBe(instantAt('08:25'));
});

test.each([
  ['of 9 h', 9 * 3600, '01:00'],
  ['that is the longest believed', LONGEST_DELAY_SECONDS, '04:00'],
  ['too long to believe', LONGEST_DELAY_SECONDS + 60, '16:00'],
])('board and search agree on the night after a delay %s', (_, seconds, leaves) => {
  const region = regionOf('bus: A 16:00, B 16:10');
  const live = liveOf(region.timetable, delayed('bus', seconds));
  const date = '2027-03-11';
  const now = new Date(instantAt('00:30', date));

  const [onBoard] = departureBoard(region.timetable, 'test:A', now, { now, live }).departures;
  const found = townOf(region, live).first('A', 'B', '00:30', { date });

  expect(onBoard.liveDep ?? onBoard.plannedDep).toBe(instantAt(leaves, date));
  expect(found.departAt).toBe(instantAt(leaves, date));
});

test('a journey lost to a cancellation still shows, as one of the six', () => {
  const journeys = planned.withLive(cancelled('out')).plan('A', 'C', '07:55');

  expect(journeys).toHaveLength(6);
  expect(journeys.slice(0, 3)).toEqual([
    `cancelled: ${USUAL}`,
    'A 08:00 in B 08:10, B 08:45 next C 09:00',
    USUAL,
  ]);
});

test('one planner follows each new snapshot, and forgets the one before', () => {
  const region = regionOf('bus: A 08:00, B 08:10');
  const planner = new JourneyPlanner(region);
  const departure = live =>
    planner.plan(
      { from: 'test:A', to: 'test:B' },
      { now: new Date(instantAt('08:05')), live, carStations: [] },
    ).journeys[0].departAt;
  const tomorrow = instantAt('08:00', '2027-03-11');

  expect(departure(NO_LIVE_DATA)).toBe(tomorrow);
  expect(departure(liveOf(region.timetable, delayed('bus', 600)))).toBe(instantAt('08:10'));
  expect(departure(NO_LIVE_DATA)).toBe(tomorrow);
});

test('a deleted run is hidden', () => {
  const { today } = planned.withLive(update({ tripId: 'out', scheduleRelationship: DELETED }));
  expect(today('A', 'C', '07:55')).toEqual(['A 08:00 in B 08:10, B 08:45 next C 09:00']);
});

test('a skipped stop stays in the list, and cancels only the rides that start or end there', () => {
  const { first } = planned.withLive(
    update('in', [{ stopId: 'M', scheduleRelationship: SKIPPED }]),
  );

  expect(first('A', 'B', '07:55')).toMatchObject({
    cancelled: false,
    legs: [{ intermediateStops: [{ name: 'M', skipped: true }] }],
  });
  expect(first('A', 'M', '07:55')).toMatchObject({ cancelled: true, legs: [{ skips: 'to' }] });
  expect(first('M', 'B', '07:55')).toMatchObject({ cancelled: true, legs: [{ skips: 'from' }] });
});

test('a change is not moved to a skipped stop for its shorter walk', () => {
  const { today } = town(
    'stop B x=0',
    'stop B2 x=200',
    'in: A 08:00, B 08:10, M 08:20',
    'out: B2 08:20, M 08:30, C 08:50',
  ).withLive(update('out', [{ stopId: 'M', scheduleRelationship: SKIPPED }]));
  expect(today('A', 'C', '07:55')).toEqual([
    'A 08:00 in B 08:10, walk 260 m, B2 08:20 out C 08:50',
  ]);
});

test('a changed platform names the former one, and the walk to it counts', () => {
  const { first, today } = planned.withLive(
    update('out', [
      { stopSequence: 1, departure: { delay: 0 }, stopTimeProperties: { assignedStopId: 'B5' } },
    ]),
  );

  expect(first('B', 'C', '08:00').legs).toMatchObject([
    { from: { id: 'test:B5' }, platform: '5', formerPlatform: '2' },
  ]);
  expect(today('A', 'C', '07:55')).toEqual(['A 08:00 in B 08:10, B 08:45 next C 09:00']);
});

test('a ride does not arrive before it leaves where its live data ends', () => {
  const { first } = planned.withLive(
    update('in', [
      { stopSequence: 1, departure: { delay: 900 } },
      { stopSequence: 2, scheduleRelationship: NO_DATA },
    ]),
  );
  const { departAt, arriveAt } = first('A', 'B', '07:55');

  expect(departAt).toBe(instantAt('08:15'));
  expect(arriveAt >= departAt).toBe(true);
});

test('a journey read again has fresh times and notices, and shows a lost connection', () => {
  const { id } = planned.first('A', 'C', '07:55');
  const { legs } = planned
    .withLive(delayed('in', 420), alert('Roadworks', [{ routeId: 'in' }]))
    .read(id);

  expect(legs[0]).toMatchObject({ liveArr: instantAt('08:17'), notices: [{ title: 'Roadworks' }] });
  expect(changesOf(legs).map(spareSeconds)).toEqual([-120]);
  expect(legs[1].ifMissed).toMatchObject({ line: 'next' });
});
