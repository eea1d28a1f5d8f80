import fc from 'fast-check';
import { expect, test } from 'vitest';
import { carCost, hasTimeRate, isSameCarPrice } from '..';

const part = (kind, figures) => ({ kind, name: null, scale: null, ...figures });
const perQuarter = cents => part('rate', { cents, every: 15, of: 'minutes' });
const perKm = (cents, from = 0, to = null) =>
  part('rate', { cents, every: 1, of: 'km', scale: { of: 'km', from, to } });
const euros = (...parts) => ({ currency: 'EUR', parts });
const total = (price, minutes, km) => carCost(price, { minutes, km }).totalCents;

test('breaks a price down by time and by each band of distance', () => {
  const price = euros(perQuarter(60), perKm(30, 0, 100), perKm(22, 100));

  expect(carCost(price, { minutes: 180, km: 130 })).toEqual({
    lines: [
      { kind: 'time', name: null, minutes: 180, centsPerHour: 240, cents: 720 },
      { kind: 'distance', name: null, km: 100, centsPerKm: 30, cents: 3000 },
      { kind: 'distance', name: null, km: 30, centsPerKm: 22, cents: 660 },
    ],
    totalCents: 4380,
  });
});

test('charges a begun unit in full, and rounds fractions of a cent once', () => {
  expect(total(euros(part('rate', { cents: 300, every: 60, of: 'minutes' })), 75, 0)).toBe(600);
  expect(total(euros(perKm(28.5)), 60, 11)).toBe(314);
});

test('charges a fixed part only once its scale is reached', () => {
  const price = euros(part('fixed', { cents: 500, scale: { of: 'minutes', from: 120, to: null } }));
  expect([total(price, 120, 0), total(price, 135, 0)]).toEqual([0, 500]);
  expect(hasTimeRate(price)).toBe(false);
});

test('takes a discount off, and never goes below nothing', () => {
  expect(total(euros(perQuarter(100), part('percent', { percent: -10 })), 60, 0)).toBe(360);
  expect(total(euros(perQuarter(100), part('fixed', { cents: -1000 })), 60, 0)).toBe(0);
});

test.each([
  ['the whole rental', { everyMinutes: null }, 3000],
  ['each day', { everyMinutes: 1440 }, 6000],
  [
    'shorter rentals only',
    { everyMinutes: null, scale: { of: 'minutes', from: 0, to: 1440 } },
    12_000,
  ],
])('a cap on %s', (_, figures, cents) => {
  const price = euros(perQuarter(100), part('cap', { cents: 3000, ...figures }));
  expect(total(price, 30 * 60, 0)).toBe(cents);
});

test('bands of one rate cost what the rate alone does, and lines add up to the total', () => {
  const upTo = max => fc.integer({ min: 1, max });

  fc.assert(
    fc.property(upTo(99), upTo(500), upTo(10_000), upTo(50_000), (cents, edge, km, cap) => {
      const capped = part('cap', { cents: cap, everyMinutes: null });
      const cost = carCost(euros(perKm(cents, 0, edge), perKm(cents, edge), capped), {
        minutes: 60,
        km,
      });

      expect(cost.totalCents).toBe(Math.min(cents * km, cap));
      expect(cost.lines.reduce((sum, line) => sum + line.cents, 0)).toBe(cost.totalCents);
    }),
  );
});

test('a price is the same whatever the order and names of its parts', () => {
  const price = euros(perQuarter(60), perKm(30));

  expect(isSameCarPrice(price, euros({ ...perKm(30), name: 'Strecke' }, perQuarter(60)))).toBe(
    true,
  );
  expect(isSameCarPrice(price, euros(perQuarter(60), perKm(31)))).toBe(false);
  expect(isSameCarPrice(price, { ...price, currency: 'CHF' })).toBe(false);
});
