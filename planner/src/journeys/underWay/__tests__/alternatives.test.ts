import { expect, test } from 'vitest';
import { cancelled, delayed } from '../../../live/__tests__/messages';
import { spot, town } from '../../__tests__/support/town';
import { riderOn } from './rider';

const LINES = [
  'stop A x=0',
  'a0: A 07:40, B 07:50',
  'a1: A 07:52, B 08:02',
  'a2: A 08:00, B 08:10',
  'a3: A 08:05, B 08:16',
  'a4: A 08:12, B 08:22',
  'a5: A 08:20, B 08:30',
  'a6: A 08:40, B 08:50',
  'b1: B 08:11, Z 08:26',
  'b2: B 08:15, Z 08:30',
  'b3: B 08:35, Z 08:50',
  'b4: B 08:55, Z 09:10',
];
const planned = town(...LINES);
const journey = planned.first('A', 'Z', '07:59');

test('offers the departure before and the next three, with the later rides planned to fit', () => {
  expect(riderOn(planned, journey).alternatives(0)).toEqual([
    'A 07:52 a1 B 08:02, B 08:11 b1 Z 08:26',
    'A 08:05 a3 B 08:16, B 08:35 b3 Z 08:50',
    'A 08:12 a4 B 08:22, B 08:35 b3 Z 08:50',
    'A 08:20 a5 B 08:30, B 08:35 b3 Z 08:50',
  ]);
});

test('keeps the earlier rides, and offers nothing that they do not reach', () => {
  expect(riderOn(planned, journey).alternatives(1)).toEqual([
    'A 08:00 a2 B 08:10, B 08:35 b3 Z 08:50',
    'A 08:00 a2 B 08:10, B 08:55 b4 Z 09:10',
  ]);
  expect(riderOn(planned.withLive(delayed('a2', 24 * 60)), journey).alternatives(1)).toEqual([
    'A 08:24 a2 B 08:34, B 08:55 b4 Z 09:10',
  ]);
});

test('offers no first ride that leaves before the rider can be at its stop', () => {
  const rider = riderOn(planned, planned.first(spot(-250), 'Z', '07:54'));
  const firstLineAt = (now: string) => rider.swaps(1, now)[0].legs[1].line;

  expect(['07:47', '07:48', '08:04', '08:06'].map(firstLineAt)).toEqual(['a1', 'a3', 'a3', 'a4']);
});

test('leaves out what is cancelled, does not suit, or goes the long way round', () => {
  const more = town(
    ...LINES,
    'high wheelchair_accessible=2: A 08:02, B 08:12',
    'ring: A 08:01, R 08:20, B 08:45',
  );
  const rider = riderOn(
    more.withLive(cancelled('a3')),
    more.first('A', 'Z', '07:59', { stepFree: true }),
  );
  expect(rider.swaps(0).map(swap => swap.legs[0].line)).toEqual(['a1', 'a4', 'a5', 'a6']);
});

test('leaves out a ride that misses the via', () => {
  const viaTown = town(
    'one: A 08:00, V 08:05, B 08:10',
    'past: A 08:05, B 08:12',
    'two: A 08:30, V 08:35, B 08:40',
  );
  const rider = riderOn(viaTown, viaTown.first('A', 'B', '07:55', { via: 'V' }));
  expect(rider.alternatives(0)).toEqual(['A 08:30 two B 08:40']);
});

test('stays on a vehicle that goes all the way', () => {
  const rider = riderOn(town(...LINES, 'through: A 08:08, B 08:18, Z 08:45'), journey);
  expect(rider.alternatives(0)).toContain('A 08:08 through Z 08:45');
});
