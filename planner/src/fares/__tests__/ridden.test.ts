import { describe, expect, test } from 'vitest';
import { explainHops, fewestZonesBetween, fitHop, tariffSchema, type Hop } from '..';
import { bareId, stopIndexOf, timeAt, timetableOf } from '../../__tests__/support';
import { ADDED, callsAt, cancelled, delayed, liveOf, update } from '../../live/__tests__/messages';

const tariff = tariffSchema.parse({ currency: 'EUR', zones: ['1', '2', '3'] });
const timetable = timetableOf(
  'bus: A 08:00, B 08:05, C 08:10, D 08:15, Far 08:20',
  'other: Side 06:00, A 06:05',
  'town: A 12:00, P 12:02, Q 12:04, R 12:06, S 12:08, T 12:10, U 12:12, V 12:13, W 12:14, X 12:15, Y 12:16, C 12:18, D 12:20',
  'feeder: P 12:03, C 12:06',
  'ice: A 10:00, D 10:06',
  'route ice route_type=101',
  ...[...'PQRSTUVWXY'].map(stop => `stop ${stop} zone_id=1`),
  ...Object.entries({ A: 1, B: 1, C: 2, D: 3, Far: 9, Side: 3 }).map(
    ([stop, zone]) => `stop ${stop} zone_id=${zone}`,
  ),
);
const platformsOf = (stop: string) => [stopIndexOf(timetable, stop)];

function halt(text: string) {
  const [stopId, clock] = text.split(' ');
  return { ...timetable.stops[stopIndexOf(timetable, stopId)], stopId, time: timeAt(clock) };
}

/**
 * Hops read `A 08:00 > B 08:05`, with `~` for the arrow where the phone had no position. In
 * `A 08:00 40`, a vehicle from no stop had brought it 40 s before.
 */
function explain(way: string, ...liveNews) {
  const network = {
    timetable,
    tariff,
    platformsOf,
    overlay: liveOf(timetable, ...liveNews).overlay,
  };
  const hops: Hop[] = [];

  for (const text of way.split(', ')) {
    const [from, to] = text.split(/ [>~] /).map(halt);
    const hop: Hop = {
      from,
      haltedSeconds: Number(text.split(' ')[2]) || undefined,
      to: to ?? null,
      unseenSeconds: text.includes('~') ? to.time - from.time : 0,
      fits: [],
    };
    hops.push({ ...hop, fits: fitHop(network, [...hops, hop]) });
  }

  const { rides, isInDoubt } = explainHops(halt('A 07:50'), JSON.parse(JSON.stringify(hops)));
  const told = rides.map(
    ride => `${bareId(ride.stopId)} ${ride.leavesTariff ? 'outside' : ride.zones.join('')}`,
  );
  return isInDoubt ? [...told, 'doubt'] : told;
}

describe('without live times', () => {
  test.each([
    ['a punctual ride', 'A 08:00 > B 08:05, B 08:05 > C 08:10', ['C 12']],
    [
      'a late ride with several halts',
      'A 08:14 > B 08:19, B 08:19 > C 08:24, C 08:25 > D 08:30',
      ['D 123'],
    ],
    ['a stop that is passed', 'A 08:00 > B 08:05, B 08:05 > D 08:15', ['D 123']],
    [
      "a red light beside another line's stop",
      'A 08:00 > Side 08:02, Side 08:03 > B 08:05',
      ['B 1'],
    ],
    ['a wait and a ride underground', 'A 07:52 ~ D 08:18', ['D 123']],
    ['a slower vehicle after the ride', 'A 08:00 > B 08:05, B 08:09 > C 08:22', ['B 1']],
    ['a ride beyond the area', 'A 07:59 ~ Far 08:21', ['Far outside']],
    ['a long-distance train', 'A 10:00 > D 10:06', ['D outside']],
    ['one hop long after the run', 'A 08:14 > B 08:19', []],
    ['a vehicle ahead of the run', 'A 07:56 > B 08:01, B 08:01 > C 08:06', []],
    ['a car that halts nowhere between', 'A 08:00 > D 08:15', []],
    ['a car that drives on after one red light', 'A 08:00 > B 08:05, B 08:06', []],
    ['a car from home that meets a red light at a stop', 'A 08:00 40 > B 08:05', []],
    ['a ride after being dropped at the stop', 'A 08:00 300 > B 08:05', ['B 1']],
    ['a lift with a red light at one stop in three', 'A 12:00 > R 12:06, R 12:06 > S 12:08', []],
    [
      'a slow lift long after the run',
      'A 12:09 > Q 12:13, Q 12:13 > S 12:17, S 12:17 > T 12:19',
      [],
    ],
    ['a lift that fits two runs for a hop each', 'A 12:00 > P 12:02, P 12:03 > C 12:06', []],
    ['a change between two short rides', 'A 12:00 > P 12:02, P 12:05 > C 12:08', ['P 1', 'C 12']],
    [
      'a lift that follows the bus just left',
      'A 12:00 > P 12:02, P 12:02 > Q 12:04, Q 12:04 > R 12:06, R 12:06 > S 12:08, S 12:08 > C 12:18, C 12:18 > D 12:20',
      ['S 1'],
    ],
    ['an unseen way that no run makes', 'A 09:00 ~ D 09:20', ['doubt']],
  ])('%s', (_, way, rides) => {
    expect(explain(way)).toEqual(rides);
  });
});

describe('with live times', () => {
  test('a run explains a hop at its real time only, however late', () => {
    expect(explain('A 08:45 > B 08:50', delayed('bus', 2700))).toEqual(['B 1']);
    expect(explain('A 08:00 > B 08:05', delayed('bus', 2700))).toEqual([]);
  });

  test('a feed may have dropped the calls that are past', () => {
    expect(explain('A 08:40 > B 08:46', update('bus', callsAt('C 08:52')))).toEqual(['B 1']);
  });

  test('a cancelled run explains nothing, and an added one does', () => {
    const trip = { tripId: 'extra', routeId: 'bus', scheduleRelationship: ADDED };

    expect(explain('A 08:00 > B 08:05', cancelled('bus'))).toEqual([]);
    expect(explain('A 08:40 > C 08:47', update(trip, callsAt('A 08:40, C 08:47')))).toEqual([
      'C 12',
    ]);
  });
});

test('the cheapest way between two stops takes no long-distance train and stays in the area', () => {
  const zonesTo = (stop: string) =>
    fewestZonesBetween(tariff, timetable, platformsOf('A'), platformsOf(stop));

  expect([zonesTo('B'), zonesTo('D'), zonesTo('Far')]).toEqual([['1'], ['1', '2', '3'], null]);
});
