import { expect, test } from 'vitest';
import { town } from '../../journeys/__tests__/support/town';

test('finds a journey of many rides that waits for hours, far beyond what its distance suggests', () => {
  const { today } = town(
    'one: A 08:00, B 08:10',
    'two: B 08:15, C 08:25',
    'three: C 19:00, Z 19:10',
  );
  const journey = 'A 08:00 one B 08:10, B 08:15 two C 08:25, C 19:00 three Z 19:10';

  expect(today('A', 'Z', '01:00')).toEqual([journey]);
});

test('finds a journey that first leads far away from its destination', () => {
  const { today } = town(
    'gone: A 06:00, Z 06:05',
    'out: A 08:00, F 09:00',
    'back: F 09:05, Z 10:00',
  );
  expect(today('A', 'Z', '07:55')).toEqual(['A 08:00 out F 09:00, F 09:05 back Z 10:00']);
});

test("one rider's bounds do not hide what the next may take", () => {
  const { today } = town(
    'route train route_type=2',
    'bus: A 08:00, Z 09:00',
    'feeder: A 08:00, B 08:05',
    'train: B 08:10, Z 08:20',
  );

  expect(today('A', 'Z', '07:55', { modes: ['bus'] })).toEqual(['A 08:00 bus Z 09:00']);
  expect(today('A', 'Z', '07:55', { maxTransfers: 0 })).toEqual(['A 08:00 bus Z 09:00']);
  expect(today('A', 'Z', '07:55')).toContain('A 08:00 feeder B 08:05, B 08:10 train Z 08:20');
});

test('a late rider still counts at a via where nobody can get on the run', () => {
  const { today } = town(
    'early: A 08:00, V 08:05',
    'slow: V 08:10, Z 10:00',
    'feeder: A 08:00, B 08:10',
    'link: B 08:15, C 08:20',
    'express: C 08:30, V 08:40 pickup_type=1, Z 08:50',
  );

  expect(today('A', 'Z', '07:55', { via: 'V' })).toContain(
    'A 08:00 feeder B 08:10, B 08:15 link C 08:20, C 08:30 express Z 08:50',
  );
});
