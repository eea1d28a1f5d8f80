import { LONGEST_TRIP_HOURS, t, tariffDayAt } from '@halto/contract';
import { standardProducts } from '@halto/planner';
import { subHours } from 'date-fns';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { lockSales, newTicketNumber, salesUnavailable } from '../payments';
import { collectBills, OWED } from './billing';
import type { CheckInDeps } from './deps';
import { checkInTrips as trips, type TripRow } from './tables';

const MOST_TRIPS_A_DAY = 30;

export function unknownTrip(): ApiError {
  return new ApiError(404, 'unknown_trip', t('checkIn.refusal.unknownTrip'));
}

export async function startTrip(
  deps: CheckInDeps,
  userId: string,
  { id, stopId }: { id?: string; stopId: string },
): Promise<TripRow> {
  const { db, tariff, region, clock, log } = deps;
  if (!tariff) throw salesUnavailable();
  const { place } = deps.stops.inArea(stopId);

  // A new method first pays what is owed, and is no longer active if it refuses that too.
  await collectBills(deps, userId, OWED).catch((err: unknown) =>
    log.warn({ err }, 'What a rider owes was not collected at check-in'),
  );

  return db.transaction(async tx => {
    await lockSales(tx, userId);
    const now = clock.now();
    const tariffDay = tariffDayAt(now, region.timeZone);
    await endOverdueTrips(tx, now, userId);

    const repeated = id && (await findTrip(tx, userId, id));
    if (repeated) return repeated;
    await checkMayStart(deps, tx, userId, tariffDay);

    const [trip] = await tx
      .insert(trips)
      .values({
        id,
        userId,
        tariffDay,
        number: newTicketNumber(),
        status: 'active',
        startAt: now,
        startPlace: place,
        lastSeenAt: now,
        lastPlace: place,
        hops: [],
        exemption: 'no_ride',
        products: standardProducts(tariff),
        currency: tariff.currency,
      })
      .onConflictDoNothing()
      .returning();
    if (!trip) throw new ApiError(409, 'already_checked_in', t('checkIn.refusal.alreadyCheckedIn'));
    return trip;
  });
}

async function checkMayStart(
  { payments }: CheckInDeps,
  tx: Queryable,
  userId: string,
  tariffDay: string,
): Promise<void> {
  if (!(await payments.hasActiveMethod(tx, userId))) {
    const message = t('checkIn.refusal.noMethod');
    throw new ApiError(409, 'payment_method_required', message);
  }

  const made = await tx.$count(
    trips,
    and(eq(trips.userId, userId), eq(trips.tariffDay, tariffDay)),
  );
  if (made >= MOST_TRIPS_A_DAY) {
    const message = t('checkIn.refusal.tooManyTrips', { most: MOST_TRIPS_A_DAY });
    throw new ApiError(429, 'too_many_trips', message);
  }
}

async function findTrip(tx: Queryable, userId: string, id: string): Promise<TripRow | undefined> {
  const found = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), eq(trips.userId, userId)))
    .for('update');
  return found.at(0);
}

/** Locks the trip's row, as billing does. */
export function changeTrip(
  { db, clock }: CheckInDeps,
  { userId, id }: Pick<TripRow, 'userId' | 'id'>,
  change: (trip: TripRow, now: Date) => TripRow,
): Promise<TripRow> {
  return db.transaction(async tx => {
    const now = clock.now();
    await endOverdueTrips(tx, now, userId);

    const trip = await findTrip(tx, userId, id);
    if (!trip) throw unknownTrip();

    const changed = change(trip, now);
    if (changed !== trip) await tx.update(trips).set(changed).where(eq(trips.id, id));
    return changed;
  });
}

/** One rider's, or everyone's. A rider's calls run it too, so none waits for the cron job. */
export async function endOverdueTrips(db: Queryable, now: Date, userId?: string): Promise<void> {
  await db
    .update(trips)
    .set({
      status: 'disputed',
      disputeReason: 'timed_out',
      endAt: sql`${trips.startAt} + make_interval(hours => ${LONGEST_TRIP_HOURS})`,
    })
    .where(
      and(
        eq(trips.status, 'active'),
        lte(trips.startAt, subHours(now, LONGEST_TRIP_HOURS)),
        userId ? eq(trips.userId, userId) : undefined,
      ),
    );
}
