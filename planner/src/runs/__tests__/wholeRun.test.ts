import { decodePath, expectedDeparture, runsApi } from '@halto/contract';
import { expect, test } from 'vitest';
import { wholeRun } from '..';
import { clockOf, instantAt, regionOf, timeAt } from '../../__tests__/support';
import { departureBoard } from '../../departures';
import { townOf } from '../../journeys/__tests__/support/town';
import { encodeToken } from '../../journeys/ids/tokens';
import { ADDED, alert, cancelled, liveOf, SKIPPED, update } from '../../live/__tests__/messages';

const now = new Date(instantAt('08:00'));
const region = regionOf('stop B platform_code=2', 'bus: A 08:00, B 08:10, C 08:20, D 08:30');

/** The runs of the first departures from B. */
function runsFromB({ timetable }, ...entities) {
  const conditions = { now, live: liveOf(timetable, ...entities) };
  const { departures } = departureBoard(timetable, 'test:B', now, conditions);
  return departures
    .slice(0, 2)
    .map(({ runId }) => runsApi.read.response.parse(wholeRun(timetable, runId, conditions)));
}

const inWords = ({ calls }) =>
  calls
    .map(call => `${call.name} ${call.skipped ? 'skipped' : clockOf(expectedDeparture(call))}`)
    .join(', ');

test('tells every stop of a run, with live times and the notices along it', () => {
  const late = update('bus', [{ stopSequence: 3, scheduleRelationship: SKIPPED }], 120);
  const notices = [
    alert('Diversion', [{ routeId: 'bus' }]),
    alert('Lift broken', [{ stopId: 'C' }]),
  ];
  const [today, tomorrow] = runsFromB(region, late, ...notices);

  expect(inWords(today)).toBe('A 08:02, B 08:12, C skipped, D 08:32');
  expect(today).toMatchObject({
    line: 'bus',
    direction: 'D',
    cancelled: false,
    liveAt: now.toISOString(),
  });
  expect(today.calls[1].platform).toBe('2');
  expect(today.notices.map(notice => notice.title)).toEqual(['Diversion', 'Lift broken']);
  expect(decodePath(today.path)).toHaveLength(4);
  expect([inWords(tomorrow), tomorrow.liveAt]).toEqual([
    'A 08:00, B 08:10, C 08:20, D 08:30',
    null,
  ]);
});

test('a leg and a departure name one run alike, and a cancelled one says so', () => {
  const [run] = runsFromB(region, cancelled('bus'));
  expect(run).toMatchObject({
    id: townOf(region).first('B', 'C', '08:00').legs[0].runId,
    cancelled: true,
  });
});

test('tells apart the runs of a trip with frequencies', () => {
  const frequent = regionOf(
    'bus: A 08:00, B 08:10, C 08:20',
    'frequencies trip_id=bus start_time=08:00:00 end_time=09:00:00 headway_secs=900',
  );
  expect(runsFromB(frequent).map(inWords)).toEqual([
    'A 08:00, B 08:10, C 08:20',
    'A 08:15, B 08:25, C 08:35',
  ]);
});

test('finds a run that only the live feed knows, until it forgets it', () => {
  const calls = Object.entries({ B: '08:05', D: '08:15' }).map(([stopId, clock]) => ({
    stopId,
    departure: { time: timeAt(clock) },
  }));
  const [extra] = runsFromB(
    region,
    update({ tripId: 'extra', routeId: 'bus', scheduleRelationship: ADDED }, calls),
  );

  expect(inWords(extra)).toBe('B 08:05, D 08:15');
  expect(() =>
    wholeRun(region.timetable, extra.id, { now, live: liveOf(region.timetable) }),
  ).toThrow('no longer in the timetable');
});

test.each([
  ['nonsense', 'unknown_run'],
  [encodeToken(['test:bus', 1e12, 0]), 'unknown_run'],
  [encodeToken(['test:bus', 2e9, 8 * 3600]), 'run_outdated'],
  [encodeToken(['test:gone', 20_887, 0]), 'run_outdated'],
])('refuses the id %s as %s', (id, code) => {
  expect(() => wholeRun(region.timetable, id, { now, live: liveOf(region.timetable) })).toThrow(
    expect.objectContaining({ code }),
  );
});
