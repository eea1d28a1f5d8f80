import {
  emailSchema,
  MAX_SEARCH_LENGTH,
  t,
  type CheckInTrip,
  type DisputeReason,
  type Place,
} from '@halto/contract';
import { explainHops } from '@halto/planner';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { readTicketNumber } from '../payments';
import type { Planning } from '../planning';
import { ridesOf } from './dayPrices';
import type { CheckInDeps } from './deps';
import { withFares } from './fares';
import { presentTrip, readHistory } from './history';
import { firstHalt, hopsOf } from './hops';
import type { StopDirectory } from './stops';
import { checkInTrips as trips, type TripRow } from './tables';
import { afterSettling } from './transitions';
import { changeTrip, unknownTrip } from './trips';

const MOST_LISTED = 200;

export interface DisputedTrip extends Pick<
  TripRow,
  'id' | 'number' | 'startAt' | 'startPlace' | 'lastPlace' | 'lastSeenAt'
> {
  email: string;
  reason: DisputeReason;
  /** Where the last ride that a run explains ends. A car may have reached `lastPlace`. */
  riddenTo: Place | null;
}

export type FoundTrip = CheckInTrip & { email: string };

export interface Quote extends Pick<TripRow, 'currency'> {
  /** What the trip would add to its day's fare. */
  fareCents: number;
  zones: string[];
}

/** Takes a trip's number or a customer's address, as staff type them. */
export async function findTrips(deps: CheckInDeps, search: string): Promise<FoundTrip[]> {
  const address = emailSchema.safeParse(search).data;
  const [found] = await deps.db
    .select({ trip: trips, email: users.email })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .where(address ? eq(users.email, address) : eq(trips.number, readTicketNumber(search)))
    .limit(1);
  if (!found) return [];

  const { trip, email } = found;
  const listed = address
    ? (await readHistory(deps, trip.userId)).trips
    : [await presentTrip(deps, trip)];
  return listed.map(each => ({ ...each, email }));
}

/** Those that have waited longest. */
export async function listDisputed(deps: CheckInDeps): Promise<DisputedTrip[]> {
  const rows = await deps.db
    .select({ trip: trips, email: users.email })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .where(eq(trips.status, 'disputed'))
    .orderBy(trips.startAt)
    .limit(MOST_LISTED);

  return rows.flatMap(({ trip, email }) =>
    trip.disputeReason
      ? { ...trip, email, reason: trip.disputeReason, riddenTo: riddenTo(deps, trip) }
      : [],
  );
}

function riddenTo(deps: CheckInDeps, trip: TripRow): Place | null {
  const last = explainHops(firstHalt(trip), hopsOf(deps, trip)).rides.at(-1);
  return (last && deps.stops.find(last.stopId)?.place) ?? null;
}

export function findStops(stops: StopDirectory, planning: Planning, typed: string): Place[] {
  const text = typed.trim().normalize();
  const ids = stops.find(text)
    ? [text]
    : planning.searchStops(text.slice(0, MAX_SEARCH_LENGTH)).map(place => place.id);

  const places = ids.map(stops.find).flatMap(stop => (stop?.inArea ? stop.place : []));
  const exact = places.filter(place => place.name.toLowerCase() === text.toLowerCase());
  return exact.length > 0 ? exact : places;
}

async function readTrip(db: Queryable, id: string): Promise<TripRow> {
  const [found] = await db.select().from(trips).where(eq(trips.id, id));
  if (!found) throw unknownTrip();
  return found;
}

function settled(deps: CheckInDeps, trip: TripRow, endStopId: string | null): TripRow {
  if (trip.status !== 'disputed')
    throw new ApiError(409, 'not_disputed', t('checkIn.refusal.notDisputed'));
  return afterSettling(trip, endStopId === null ? null : deps.stops.inArea(endStopId), deps);
}

export async function quoteSettlement(
  deps: CheckInDeps,
  id: string,
  endStopId: string,
): Promise<Quote> {
  const [trip] = await withFares(deps, [settled(deps, await readTrip(deps.db, id), endStopId)]);
  const zones = new Set(ridesOf(trip).flatMap(ride => ride.zones));
  return { fareCents: trip.fareCents ?? 0, currency: trip.currency, zones: [...zones] };
}

export async function settleTrip(
  deps: CheckInDeps,
  id: string,
  endStopId: string | null,
): Promise<void> {
  await changeTrip(deps, await readTrip(deps.db, id), trip => settled(deps, trip, endStopId));
}
