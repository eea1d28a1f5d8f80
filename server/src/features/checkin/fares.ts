import { dayFare, type TripMade } from '@halto/planner';
import { isLastDayOfMonth, parseISO } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { CheckInDeps } from './deps';
import { checkInTrips as trips, type TripRow } from './tables';

export type RidersDay = Pick<TripRow, 'userId' | 'tariffDay'>;

export function readDay(db: Queryable, { userId, tariffDay }: RidersDay): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(and(eq(trips.userId, userId), eq(trips.tariffDay, tariffDay)))
    .orderBy(trips.startAt);
}

export function totalFare(priced: TripRow[]): number {
  return priced.reduce((total, trip) => total + (trip.fareCents ?? 0), 0);
}

function asMade({ startAt, lastSeenAt, zones }: TripRow): TripMade {
  return { start: startAt.getTime(), end: lastSeenAt.getTime(), zones };
}

/** One answer serves a whole tariff day, unless its small hours belong to the next month. */
function monthlyCover(
  { subscriptions }: CheckInDeps,
  db: Queryable,
): (trip: TripRow) => Promise<boolean> {
  let answer: Promise<boolean> | undefined;

  return ({ userId, tariffDay, startAt }) => {
    if (!answer || isLastDayOfMonth(parseISO(tariffDay)))
      answer = subscriptions.covers(db, userId, startAt);
    return answer;
  };
}

/**
 * The ended trips of one rider's day, each with what it adds to the day's fare. Billed trips count
 * as paid, so a trip that comes late costs only the difference.
 */
export async function priceEndedTrips(
  deps: CheckInDeps,
  db: Queryable,
  day: TripRow[],
): Promise<TripRow[]> {
  const { tariff } = deps;
  if (!tariff) return [];

  const hasMonthlyTicket = monthlyCover(deps, db);
  const counted = day.filter(trip => trip.status === 'billed' && !trip.exemption);
  const priced: TripRow[] = [];

  for (const trip of day.filter(({ status }) => status === 'ended')) {
    if (trip.exemption) {
      priced.push({ ...trip, fareCents: 0 });
    } else if (await hasMonthlyTicket(trip)) {
      priced.push({ ...trip, fareCents: 0, exemption: 'monthly_ticket' });
    } else {
      const rise = dayFare(tariff, [...counted, trip].map(asMade)) - totalFare(counted);
      const charged = { ...trip, fareCents: Math.max(0, rise) };
      counted.push(charged);
      priced.push(charged);
    }
  }
  return priced;
}
