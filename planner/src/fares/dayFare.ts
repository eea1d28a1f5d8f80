import { priceLevel } from './prices';
import { standardProducts, type Product, type Tariff } from './tariff';

/** Times are milliseconds since 1970. */
export interface TripMade {
  start: number;
  end: number;
  zones: readonly string[];
}

/** Bit `i` stands for the day's trip `i`, in order of their start. */
type TripSet = bigint;

interface Choice {
  cents: number;
  covers: TripSet;
}

// The cheapest cover is a hard problem. These bounds keep a freak day quick. It takes more than
// eight trips, spread over many zones, to reach them.
const MOST_ZONE_SETS = 128;
const MOST_PART_COVERS = 128;

/** The price of the cheapest tickets that cover one rider's trips of one tariff day. */
export function dayFare(tariff: Tariff, tripsOfDay: readonly TripMade[]): number {
  const trips = [...tripsOfDay].sort((a, b) => a.start - b.start);
  const products = standardProducts(tariff);
  const allTrips = bit(trips.length) - 1n;

  // Each round covers one more trip, and keeps the least price of each set of trips so covered.
  let partCovers: Choice[] = [{ cents: 0, covers: 0n }];
  let fare = trips.length > 0 ? Infinity : 0;

  for (let first = 0; first < trips.length && partCovers.length > 0; first++) {
    const tickets = products.flatMap(product => ticketsFor(product, trips, first));
    const grown = partCovers.flatMap(part =>
      part.covers & bit(first) ? part : tickets.map(ticket => together(part, ticket)),
    );

    for (const { cents, covers } of grown) if (covers === allTrips) fare = Math.min(fare, cents);
    partCovers = cheapestBelow(fare, grown);
  }
  return fare;
}

function bit(trip: number): TripSet {
  return 1n << BigInt(trip);
}

function together(a: Choice, b: Choice): Choice {
  return { cents: a.cents + b.cents, covers: a.covers | b.covers };
}

function cheapestBelow(cents: number, choices: Choice[]): Choice[] {
  const cheapest = new Map<TripSet, Choice>();
  for (const choice of choices) {
    const toBeat = cheapest.get(choice.covers)?.cents ?? cents;
    if (choice.cents < toBeat) cheapest.set(choice.covers, choice);
  }

  return [...cheapest.values()].sort((a, b) => a.cents - b.cents).slice(0, MOST_PART_COVERS);
}

/** The ways to buy a product as trip `first` starts. Buying it earlier would only waste its time. */
function ticketsFor(product: Product, trips: TripMade[], first: number): Choice[] {
  const { count, until } = spanOf(product, trips[first]);
  const inTime = trips
    .map((trip, index) => ({ ...trip, index }))
    .filter(trip => trip.index >= first && trip.end <= until);

  return zoneSetsOf(inTime).map(zones => ({
    cents: count * priceLevel(product, zones.length).priceCents,
    covers: inTime
      .filter(trip => trip.zones.every(zone => zones.includes(zone)))
      .reduce((covers, trip) => covers | bit(trip.index), 0n),
  }));
}

/** A day ticket holds for the whole tariff day. A trip that outlasts a product takes it again. */
function spanOf({ validity }: Product, trip: TripMade): { count: number; until: number } {
  if ('until' in validity) return { count: 1, until: Infinity };

  const length = validity.minutes * 60_000;
  const count = Math.max(1, Math.ceil((trip.end - trip.start) / length));
  return { count, until: trip.start + count * length };
}

/** The zones of the first trip, together with those of any of the others. */
function zoneSetsOf([first, ...others]: TripMade[]): string[][] {
  const union = (...lists: (readonly string[])[]): string[] => [...new Set(lists.flat())].sort();
  const sets = new Map<string, string[]>();
  const add = (zones: string[]): unknown => sets.set(JSON.stringify(zones), zones);

  add(union(first.zones));
  add(union(first.zones, ...others.map(trip => trip.zones)));
  for (const trip of others) {
    for (const zones of [...sets.values()]) {
      if (sets.size < MOST_ZONE_SETS) add(union(zones, trip.zones));
    }
  }
  return [...sets.values()];
}
