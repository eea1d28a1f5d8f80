import { expect, test } from 'vitest';
import { Barrier, BarrierArray } from '../barriers';

test('each barrier has a bit of its own, which its array can hold', () => {
  const bits = Object.values(Barrier);
  expect([...BarrierArray.from(bits).sort()]).toEqual(bits.map((_, place) => 2 ** place));
});
