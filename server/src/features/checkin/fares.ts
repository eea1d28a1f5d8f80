import { tripDeadline } from '@halto/contract';
import { isLastDayOfMonth, max, min, parseISO } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { HeldTicket } from '../tickets';
import { priceDay, ridesOf } from './dayPrices';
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

/** The tickets that the riders of these trips held at the time, in one query. */
export async function readHeldTickets(
  { tickets }: CheckInDeps,
  db: Queryable,
  made: TripRow[],
): Promise<HeldTicket[]> {
  if (made.length === 0) return [];

  const starts = made.map(trip => trip.startAt);
  const riders = [...new Set(made.map(trip => trip.userId))];
  return tickets.heldBy(db, riders, { start: min(starts), end: tripDeadline(max(starts)) });
}

/** One answer serves a whole tariff day, unless its small hours belong to the next month. */
function monthlyCover(
  { subscriptions }: CheckInDeps,
  db: Queryable,
): (trip: TripRow) => Promise<boolean> {
  let answer: Promise<boolean> | undefined;

  return trip => {
    const { userId, tariffDay } = trip;
    if (!answer || isLastDayOfMonth(parseISO(tariffDay)))
      answer = subscriptions.covers(db, userId, new Date(ridesOf(trip)[0].start));
    return answer;
  };
}

/** The ended trips of one rider's day with their fares, after the tickets that the rider holds. */
export async function priceEndedTrips(
  deps: CheckInDeps,
  db: Queryable,
  day: TripRow[],
  held?: HeldTicket[],
): Promise<TripRow[]> {
  if (!deps.tariff) return [];

  const hasMonthlyTicket = monthlyCover(deps, db);
  const marked: TripRow[] = [];
  for (const trip of day) {
    const isCovered = trip.status === 'ended' && !trip.exemption && (await hasMonthlyTicket(trip));
    marked.push(isCovered ? { ...trip, exemption: 'monthly_ticket' } : trip);
  }
  return priceDay(deps.tariff, marked, held ?? (await readHeldTickets(deps, db, day)));
}

/** These trips, with a provisional fare for each that has ended. They are all one rider's. */
export async function withFares(deps: CheckInDeps, rows: TripRow[]): Promise<TripRow[]> {
  const ended = rows.filter(row => row.status === 'ended');
  const priced: TripRow[] = [];

  for (const ridersDay of new Map(ended.map(row => [row.tariffDay, row])).values()) {
    const stored = await readDay(deps.db, ridersDay);
    const day = stored.map(trip => ended.find(({ id }) => id === trip.id) ?? trip);
    priced.push(...(await priceEndedTrips(deps, deps.db, day)));
  }
  return rows.map(row => priced.find(({ id }) => id === row.id) ?? row);
}
