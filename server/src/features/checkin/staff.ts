import { MAX_SEARCH_LENGTH, type DisputeReason, type Place } from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import type { Planning } from '../planning';
import type { CheckInDeps } from './deps';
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
}

/** Those that have waited longest. */
export async function listDisputed(db: Queryable): Promise<DisputedTrip[]> {
  const rows = await db
    .select({ trip: trips, email: users.email })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .where(eq(trips.status, 'disputed'))
    .orderBy(trips.startAt)
    .limit(MOST_LISTED);

  return rows.flatMap(({ trip, email }) =>
    trip.disputeReason ? { ...trip, email, reason: trip.disputeReason } : [],
  );
}

export function findStops(stops: StopDirectory, planning: Planning, typed: string): Place[] {
  const text = typed.trim().normalize();
  const ids = stops.find(text)
    ? [text]
    : planning.searchStops(text.slice(0, MAX_SEARCH_LENGTH)).map(place => place.id);

  const places = ids.map(stops.find).flatMap(stop => (stop?.zones.length ? stop.place : []));
  const exact = places.filter(place => place.name.toLowerCase() === text.toLowerCase());
  return exact.length > 0 ? exact : places;
}

export async function settleTrip(
  deps: CheckInDeps,
  id: string,
  endStopId: string | null,
): Promise<void> {
  const stop = endStopId === null ? null : deps.stops.inArea(endStopId);
  const [found] = await deps.db.select().from(trips).where(eq(trips.id, id));
  if (!found) throw unknownTrip();

  await changeTrip(deps, found, trip => {
    if (trip.status === 'disputed') return afterSettling(trip, stop);
    throw new ApiError(409, 'not_disputed', 'This trip is no longer disputed.');
  });
}
