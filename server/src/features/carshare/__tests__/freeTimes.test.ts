import fc from 'fast-check';
import { expect, test } from 'vitest';
import { busySlots, nextFreeTimes } from '../offers/freeTimes';

const MINUTE = 60_000;
const LIMITS = { gridMinutes: 15, minMinutes: 15, maxDays: 30, daysAhead: 180 };
const minutes = max => fc.nat(max).map(count => count * MINUTE);
const quarters = min => fc.integer({ min, max: 8 }).map(count => count * 15 * MINUTE);

const anySlots = fc.array(
  fc.record({ from: minutes(400), until: fc.oneof(minutes(400), fc.constant(Infinity)) }),
);
const anyWish = fc
  .tuple(quarters(0), quarters(1))
  .map(([from, length]) => ({ from, until: from + length }));

const DAY = Array.from({ length: 600 }, (_, minute) => minute * MINUTE);
const covers = (slots, time) => slots.some(slot => slot.from <= time && time < slot.until);

test("a strip follows the feed, unless the operator's answer contradicts it", () => {
  fc.assert(
    fc.property(anySlots, anyWish, fc.boolean(), (free, wanted, isOffered) => {
      const busy = busySlots(free, wanted, isOffered, new Date(0));
      const feedSaysFree = DAY.every(time => !covers([wanted], time) || covers(free, time));
      const isFreeAt = time =>
        feedSaysFree !== isOffered && covers([wanted], time) ? isOffered : covers(free, time);

      return DAY.every(time => covers(busy, time) !== isFreeAt(time));
    }),
  );
});

test('the next free time is the first step of the grid at which the rental fits', () => {
  fc.assert(
    fc.property(anySlots, anyWish, (free, wanted) => {
      const busy = busySlots(free, wanted, false, new Date(0));
      const length = wanted.until - wanted.from;
      const fits = start => DAY.every(offset => offset >= length || !covers(busy, start + offset));
      const first = DAY.find(
        time => time >= wanted.from && time % (15 * MINUTE) === 0 && fits(time),
      );

      const next = nextFreeTimes(wanted, busy, LIMITS);
      expect(next ? Date.parse(next.pickUpAt) : undefined).toBe(first);
    }),
  );
});
