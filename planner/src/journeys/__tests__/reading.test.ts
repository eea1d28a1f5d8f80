import {
  changesOf,
  decodePath,
  expectedArrival,
  expectedDeparture,
  metresBetween,
  shownTime,
  spareSeconds,
} from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { clockOf, instantAt, pointAt } from '../../__tests__/support';
import { spot, town } from './support/town';

const CHANGE = [
  'stop A x=0',
  'stop B x=10000',
  'stop B2 x=10100',
  'in: A 08:00, B 08:10',
  'out: B2 08:15, C 08:30',
];

function detailOf(lines: string[], options = {}) {
  const { first, read } = town(...lines);
  return read(first('A', 'C', '07:55', options).id);
}

test('a ride names its line, direction, platforms and the stops between', () => {
  const { first } = town(
    'stop A platform_code=3',
    'stop C platform_code=1a',
    'route S1 route_type=2 route_color=00AA55',
    't route_id=S1 trip_headsign=Lakeside: Z 07:50, A 08:00, B 08:10/08:12, C 08:20, D 08:30',
  );

  expect(first('A', 'C', '07:55')).toMatchObject({
    durationMin: 20,
    legs: [
      {
        index: 0,
        tripId: 'test:t',
        line: 'S1',
        lineColor: '#00AA55',
        direction: 'Lakeside',
        from: { id: 'test:A' },
        platform: '3',
        arrivalPlatform: '1a',
        intermediateStops: [
          { name: 'B', plannedArr: instantAt('08:10'), plannedDep: instantAt('08:12') },
        ],
      },
    ],
  });
});

test('the minutes shown never run backwards in a feed with seconds', () => {
  const { first } = town(
    'stop A x=0',
    'stop B x=9000',
    'stop B2 x=9060',
    'stop C x=20000',
    'in: A 08:00:40, B 08:10:10',
    'out: B2 08:12:20, C 08:30:10',
  );
  const { legs, durationMin } = first(spot(-100), spot(20_100), '07:00');
  const shown = legs.flatMap(leg => [
    shownTime(expectedDeparture(leg), 'departure'),
    shownTime(expectedArrival(leg), 'arrival'),
  ]);

  expect(shown.map(time => clockOf(time.toISOString())).join(' ')).toBe(
    '07:58 08:00 08:00 08:11 08:11 08:12 08:12 08:31 08:31 08:33',
  );
  expect(durationMin).toBe(35);
});

describe('a transfer', () => {
  test('says how long there is after the walk', () => {
    expect(changesOf(detailOf(CHANGE).legs).map(spareSeconds)).toEqual([300 - 104]);
  });

  test('says what missing it costs', () => {
    expect(detailOf([...CHANGE, 'S2: B2 08:48, C 09:03']).legs[2].ifMissed).toMatchObject({
      line: 'S2',
      departAt: instantAt('08:48'),
      arriveAt: instantAt('09:03'),
    });
  });

  test('says when nothing else runs tonight', () => {
    expect(detailOf(CHANGE).legs[2].ifMissed).toBeNull();
  });

  test("falls back only on what suits the rider's preferences", () => {
    const lines = [
      ...CHANGE,
      'high wheelchair_accessible=2: B2 08:30, C 08:45',
      'low: B2 14:00, C 14:15',
    ];
    expect(detailOf(lines, { stepFree: true }).legs[2].ifMissed).toMatchObject({ line: 'low' });
  });

  test('falls back on walking the rest', () => {
    const { legs } = detailOf([
      'stop B x=0',
      'stop C x=1000',
      'in: A 08:00, B 08:10',
      'out: B 08:12, C 08:14',
    ]);
    expect(legs[1].ifMissed).toMatchObject({
      line: null,
      departAt: instantAt('08:13'),
      arriveAt: instantAt('08:31'),
    });
  });
});

describe("a ride's path", () => {
  const STOPS = ['stop Z x=0', 'stop A x=4000', 'stop T x=8000', 'stop C x=2000 y=5'];
  const pathMetres = (lines: string[]) => {
    const points = decodePath(detailOf([...STOPS, ...lines]).legs[0].path!);
    return points
      .slice(1)
      .reduce((sum, point, index) => sum + metresBetween(points[index], point), 0);
  };
  const shapeOf = (...corners: number[][]) =>
    corners.map(
      ([x, y], index) =>
        `shapes shape_id=s shape_pt_sequence=${index} shape_pt_lat=${pointAt(x, y).lat} shape_pt_lon=${pointAt(x, y).lon}`,
    );
  const RUN = 't shape_id=s: Z 07:50, A 08:00, T 08:10, C 08:20';

  test('is cut from a shape that comes back along the same street', () => {
    expect(pathMetres([RUN, ...shapeOf([0, 4], [9000, 4], [9000, 0], [0, 0])])).toBeCloseTo(
      12_000,
      -2,
    );
  });

  test('runs from stop to stop if the shape lies elsewhere', () => {
    expect(pathMetres([RUN, ...shapeOf([0, 900], [9000, 900])])).toBeCloseTo(10_000, -2);
  });
});
