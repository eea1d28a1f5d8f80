import { describe, expect, test } from 'vitest';
import { clockOf } from '../../__tests__/support';
import { spot, town } from './support/town';

test('modes: a tram is rail and a ferry is bus, and each keeps its true kind', () => {
  const { first } = town(
    'route tram route_type=900',
    'route ferry route_type=4',
    'tram: A 08:00, B 08:20',
    'ferry: A 08:10, B 08:30',
  );

  expect(first('A', 'B', '07:55', { modes: ['rail'] }).legs).toMatchObject([
    { mode: 'rail', vehicle: 'tram' },
  ]);
  expect(first('A', 'B', '07:55', { modes: ['bus'] }).legs).toMatchObject([
    { mode: 'bus', vehicle: 'ferry' },
  ]);
});

test('the limit on transfers brings out a journey that would otherwise be too slow', () => {
  const { today } = town('in: A 08:00, B 08:10', 'out: B 08:15, C 08:30', 'slow: A 08:00, C 12:00');
  expect(today('A', 'C', '07:55', { maxTransfers: 0 })).toEqual(['A 08:00 slow C 12:00']);
});

test.each([
  ['slow', '07:36'],
  ['normal', '07:42'],
  ['fast', '07:46'],
] as const)('a %s walker leaves at %s for a stop 1.3 km away', (walkSpeed, clock) => {
  const { first } = town('stop A x=1000', 'bus: A 08:00, B 08:20');
  expect(clockOf(first(spot(0), 'B', '07:00', { walkSpeed }).departAt)).toBe(clock);
});

describe('step-free', () => {
  const { page } = town(
    'stop S location_type=1 x=0 wheelchair_boarding=1',
    'stop A x=0 parent_station=S',
    'stop Stairs x=20 parent_station=S wheelchair_boarding=2',
    'stop B wheelchair_boarding=1',
    'high wheelchair_accessible=2: A 08:00, B 08:20',
    'stairs wheelchair_accessible=1: Stairs 08:10, B 08:30',
    'unknown: A 08:20, B 08:40',
    'level wheelchair_accessible=1: A 08:30, B 08:50',
  );
  const labels = (stepFree: boolean) =>
    Object.fromEntries(
      page('S', 'B', '07:55', { stepFree }).journeys.map(({ legs: [leg] }) => [
        leg.line,
        leg.stepFree,
      ]),
    );

  test('a ride has steps if its vehicle or either stop has', () => {
    expect(labels(false)).toEqual({ high: false, stairs: false, unknown: null, level: true });
  });

  test('the preference drops those and keeps the unknown', () => {
    expect(labels(true)).toEqual({ unknown: null, level: true });
  });
});

describe('a bike', () => {
  const { today, first } = town(
    'stop Corner x=100',
    'stop Station x=3000',
    'stop Beyond x=4000',
    'stop End x=30000',
    'bus bikes_allowed=2: Corner 08:00, End 09:30',
    'full bikes_allowed=2: Station 08:30, End 08:50',
    'roomy: Station 08:25, End 09:00',
    'far bikes_allowed=1: Beyond 08:40, End 08:45',
  );
  const query = [spot(0), spot(31_000), '07:30'] as const;

  test('is not assumed', () => {
    expect(today(...query)).toEqual(['walk 130 m, Corner 08:00 bus End 09:30, walk 1300 m']);
  });

  test('goes up to 5 km to the station and stays there', () => {
    expect(today(...query, { modes: ['bike', 'bus'] })).toEqual([
      'bike 3900 m, Station 08:30 full End 08:50, walk 1300 m',
    ]);
  });

  test('is not ridden most of the way, past nearer stops, for a short ride', () => {
    const { today } = town(
      'stop A x=0',
      'stop B x=3000',
      'stop C x=4000',
      'slow: A 08:00, B 08:25, C 08:27',
    );
    expect(today('A', 'C', '07:55', { modes: ['bike', 'bus'] })).toEqual(['A 08:00 slow C 08:27']);
  });

  test('comes on board unless the feed forbids it, and is ridden on', () => {
    expect(today(...query, { bikeCarriage: true })).toEqual([
      'bike 3900 m, Station 08:25 roomy End 09:00, bike 1300 m',
    ]);
    expect(first(...query, { bikeCarriage: true }).legs[1].bikeAllowed).toBeNull();
  });
});

describe.each([
  ['pickup_type 2', ['taxi: A 08:00 pickup_type=2, B 08:20']],
  ['route_type 715', ['route taxi route_type=715', 'taxi: A 08:00, B 08:20']],
])('a taxi-bus by %s', (_, lines) => {
  const { today, first } = town(...lines);

  test('must be booked, and is a mode of its own', () => {
    expect(first('A', 'B', '07:00').legs).toMatchObject([
      { mode: 'taxibus', bookingRequired: true },
    ]);
    expect(today('A', 'B', '07:00', { modes: ['bus', 'rail'] })).toEqual([]);
  });

  test.each([false, true])('is not offered past its deadline (arrive by: %s)', arriveBy => {
    const clock = arriveBy ? '09:00' : '07:45';
    expect(today('A', 'B', clock, { arriveBy, now: '07:30' })).toHaveLength(1);
    expect(today('A', 'B', clock, { arriveBy, now: '07:30:01' })).toEqual([]);
  });
});
