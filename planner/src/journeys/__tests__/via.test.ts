import { expect, test } from 'vitest';
import { instantAt } from '../../__tests__/support';
import { spot, town } from './support/town';

const { today, first, read } = town(
  'stop A x=0',
  'stop V x=10000',
  'stop B x=20000',
  'direct: A 08:05, B 08:15',
  'one route_id=slow: A 08:00, V 08:10/08:20, B 08:30',
  'two route_id=slow: A 08:30, V 08:40/08:50, B 09:00',
);

test('riding through the via stop counts, with no change', () => {
  expect(today('A', 'B', '07:55', { via: 'V' })).toEqual([
    'A 08:00 slow B 08:30',
    'A 08:30 slow B 09:00',
  ]);
});

test.each([false, true])(
  'a via point is really passed, and no run is boarded twice for it (arrive by: %s)',
  arriveBy => {
    expect(
      today('A', 'B', arriveBy ? '10:00' : '07:55', { via: spot(10_000, 100), arriveBy }),
    ).toEqual(
      expect.arrayContaining([
        'A 08:00 slow V 08:10, walk 130 m, walk 130 m, V 08:50 slow B 09:00',
      ]),
    );
  },
);

test.each([
  ['start', spot(0, 200), 0],
  ['destination', spot(20_000, 200), 1],
])('a via point near the %s is walked to', (_, via, legsBefore) => {
  const journey = first('A', 'B', '07:00', { via });

  for (const { legs } of [journey, read(journey.id)]) {
    expect(legs).toHaveLength(3);
    expect([legs[legsBefore].to.id, legs[legsBefore + 1].from.id]).toEqual([via, via]);
  }
});

test('a change is not moved to where it would cut the via out', () => {
  const { today } = town(
    'stop V x=0',
    'stop V2 x=100',
    'out: A 08:00, M 08:10, V 08:20',
    'back: V2 08:30, M 08:40, B 08:50',
  );

  expect(today('A', 'B', '07:55', { via: 'V' })).toEqual([
    'A 08:00 out V 08:20, walk 130 m, V2 08:30 back B 08:50',
  ]);
  expect(today('A', 'B', '07:55')).toEqual(['A 08:00 out M 08:10, M 08:40 back B 08:50']);
});

test('the fallback of a change before the via point still leads over it', () => {
  const { first, read } = town(
    'stop V x=0',
    'in: A 08:00, M 08:10',
    'on: M 08:15, V 08:20',
    'again: M 08:45, V 08:50',
    'shortcut: M 08:20, B 08:30',
    'one: V 08:30, B 08:40',
    'two: V 09:00, B 09:10',
  );
  const { legs } = read(first('A', 'B', '07:55', { via: spot(100) }).id);

  expect(legs[1].ifMissed).toMatchObject({ line: 'again', arriveAt: instantAt('09:10') });
});

test('a via at the start changes nothing', () => {
  expect(today('A', 'B', '07:55', { via: 'A' })).toEqual(today('A', 'B', '07:55'));
});

test('a via that is ridden through is marked among the stops on the way', () => {
  const { first } = town('bus: A 08:00, M 08:05, V 08:10, B 08:20');
  const [ride] = first('A', 'B', '07:55', { via: 'V' }).legs;

  expect(ride.intermediateStops?.map(stop => stop.via)).toEqual([undefined, true]);
});
