import { isDeepStrictEqual } from 'node:util';
import { dayFare, type Tariff, type TripMade } from '@halto/planner';
import type { HeldTicket } from '../tickets';
import type { TripRow } from './tables';

/** A phone times a ride to a minute or two, and that must never cost a second ticket. */
const GRACE_MS = 3 * 60_000;

export function totalFare(priced: TripRow[]): number {
  return priced.reduce((total, trip) => total + (trip.fareCents ?? 0), 0);
}

/** Nobody knows when the rider of a trip that was stored without rides boarded, so it takes no time. */
export function ridesOf({ rides, lastSeenAt, zones }: TripRow): TripMade[] {
  return rides ?? [{ start: lastSeenAt.getTime(), end: lastSeenAt.getTime(), zones }];
}

function validFor({ start, end, zones }: TripMade, held: HeldTicket[]): HeldTicket[] {
  return held.filter(
    ticket =>
      ticket.validFrom.getTime() <= start + GRACE_MS &&
      ticket.validUntil.getTime() >= end - GRACE_MS &&
      zones.some(zone => ticket.span.zones.includes(zone)),
  );
}

function leftToPay(ride: TripMade, held: HeldTicket[]): TripMade[] {
  const covered = validFor(ride, held).flatMap(ticket => ticket.span.zones);
  const zones = ride.zones.filter(zone => !covered.includes(zone));
  return zones.length > 0 ? [{ start: ride.start, end: ride.end - GRACE_MS, zones }] : [];
}

/** Prices may rise before a trip is billed or settled, so those of its day stay on offer. */
function withPricesOf(day: TripRow[], tariff: Tariff): Tariff {
  const products = [...tariff.products];
  for (const former of day.flatMap(trip => trip.products ?? [])) {
    if (!products.some(product => isDeepStrictEqual(product, former))) products.push(former);
  }
  return { ...tariff, products };
}

/**
 * The ended trips of one rider's day, each with what it adds to the day's fare. The tickets that
 * they hold count first. Billed trips count as paid, so one that comes late costs the difference.
 */
export function priceDay(tariff: Tariff, day: TripRow[], held: HeldTicket[]): TripRow[] {
  const prices = withPricesOf(day, tariff);
  const counted = day.filter(trip => trip.status === 'billed' && !trip.exemption);

  return day
    .filter(trip => trip.status === 'ended')
    .map(trip => {
      if (trip.exemption) return { ...trip, fareCents: 0 };

      const unpaid = [...counted, trip].flatMap(ridesOf).flatMap(ride => leftToPay(ride, held));
      const priced = {
        ...trip,
        fareCents: Math.max(0, dayFare(prices, unpaid) - totalFare(counted)),
        coveredBy:
          ridesOf(trip)
            .flatMap(ride => validFor(ride, held))
            .at(0)?.productName ?? null,
      };
      counted.push(priced);
      return priced;
    });
}
