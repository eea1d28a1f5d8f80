import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayFare, tariffSchema, type Product, type Tariff, type TripMade } from '..';

const MINUTE = 60_000;
const ZONES = ['a', 'b', 'c', 'd', 'e'];

const tariffOf = (...products: object[]) =>
  tariffSchema.parse({
    currency: 'EUR',
    zones: ZONES,
    products: products.map((product, code) => ({
      code: `p${code}`,
      name: 'Ticket',
      concession: false,
      ...product,
    })),
  });
const single = { validMinutes: 90, centsByZonesTouched: [200, 300, 450] };
const day = { validUntil: '03:00', centsByZonesTouched: [500, 800, 1200] };
const group = { ...day, groupSize: 5, centsByZonesTouched: [1] };
const tariff = tariffOf(single, day, group);

/** "08:00-08:20 ab" is a trip through the zones a and b. */
function tripsOf(text: string): TripMade[] {
  return text.split(', ').map(trip => {
    const [from, to, zones] = trip.split(/[- ]/);
    const [start, end] = [from, to].map(time => Date.parse(`2027-01-05T${time}Z`));
    return { start, end, zones: [...zones] };
  });
}

test.each([
  ['one trip takes a single', '08:00-08:20 ab', 300],
  ['a single covers a second trip that ends in time', '08:00-08:20 a, 09:10-09:30 a', 200],
  ['and not one that ends later', '08:00-08:20 a, 09:10-09:31 a', 400],
  ['one wider single beats two', '08:00-08:20 ab, 08:40-09:00 bc', 450],
  ['a trip that outlasts a single takes two', '08:00-09:40 a', 400],
  ['the day ticket caps', '08:00-08:20 a, 12:00-12:20 a, 17:00-17:20 a, 21:00-21:20 a', 500],
  [
    'one outing does not widen the day ticket',
    '08:00-08:20 a, 12:00-12:40 abc, 17:00-17:20 a, 21:00-21:20 a',
    950,
  ],
])('%s', (_, trips, cents) => {
  expect(dayFare(tariff, tripsOf(trips))).toBe(cents);
});

function groupings(trips: TripMade[]): TripMade[][][] {
  if (trips.length === 0) return [[]];

  const [trip, ...others] = trips;
  return groupings(others).flatMap(groups => [
    [[trip], ...groups],
    ...groups.map((members, index) => groups.with(index, [trip, ...members])),
  ]);
}

function priceForAll({ validity, centsByZonesTouched }: Product, trips: TripMade[]): number {
  const zoneCount = new Set(trips.flatMap(trip => trip.zones)).size;
  const cents = centsByZonesTouched[zoneCount - 1] ?? centsByZonesTouched.at(-1);
  if ('until' in validity) return cents;

  const [first] = trips.toSorted((a, b) => a.start - b.start);
  let count = 1;
  const expiry = () => first.start + count * validity.minutes * MINUTE;
  while (expiry() < first.end) count++;

  return trips.every(trip => trip.end <= expiry()) ? count * cents : Infinity;
}

function bruteForce({ products }: Tariff, trips: TripMade[]): number {
  const cheapest = (members: TripMade[]) =>
    Math.min(...products.map(product => priceForAll(product, members)));

  return Math.min(
    ...groupings(trips).map(groups => groups.reduce((sum, members) => sum + cheapest(members), 0)),
  );
}

const anyPrices = (max: number) =>
  fc
    .array(fc.integer({ min: 100, max }), { minLength: 1, maxLength: 5 })
    .map(prices => prices.toSorted((a, b) => a - b));

const anyTariff = fc
  .array(
    fc.oneof(
      fc.record({
        validMinutes: fc.integer({ min: 20, max: 240 }),
        centsByZonesTouched: anyPrices(700),
      }),
      fc.record({ validUntil: fc.constant('03:00'), centsByZonesTouched: anyPrices(2500) }),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(products => tariffOf(...products));

function anyDay(zones: string[], length: fc.ArrayConstraints) {
  const trip = fc.record({
    pause: fc.integer({ min: 1, max: 120 }),
    minutes: fc.nat(110),
    zones: fc.subarray(zones, { minLength: 1, maxLength: 3 }),
  });

  return fc.array(trip, length).map(trips => {
    let clock = 0;
    return trips.map(({ pause, minutes, zones }) => ({
      start: (clock += pause * MINUTE),
      end: (clock += minutes * MINUTE),
      zones,
    }));
  });
}

test('equals the cheapest of all ways to share the trips out among tickets', () => {
  const property = fc.property(anyTariff, anyDay(ZONES, { maxLength: 7 }), (prices, trips) => {
    expect(dayFare(prices, trips.toReversed())).toBe(bruteForce(prices, trips));
  });
  fc.assert(property, { numRuns: 400 });
});

test('keeps to the cap on a freak day of 30 trips through 60 zones', () => {
  const zones = Array.from({ length: 60 }, (_, zone) => String(zone));
  const property = fc.property(anyDay(zones, { minLength: 30, maxLength: 30 }), trips => {
    expect(dayFare(tariff, trips)).toBe(1200);
  });
  fc.assert(property, { numRuns: 2 });
});
