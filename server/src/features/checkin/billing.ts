import { randomUUID } from 'node:crypto';
import { tariffDayAt } from '@halto/contract';
import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { eachApart } from '../../jobs/eachApart';
import { collect } from './collection';
import { priceEndedTrips, totalFare, type RidersDay } from './fares';
import type { CheckInParts } from './parts';
import { checkInBills as bills, checkInTrips as trips, type BillRow, type TripRow } from './tables';

/** The job's time goes into round trips, so many days share a transaction. */
const DAYS_AT_ONCE = 50;

/** Closes each tariff day that is over, then charges whatever is unpaid. */
export async function billPastDays(parts: CheckInParts, now: Date): Promise<void> {
  const { db, log, region } = parts;
  if (!parts.tariff) return;

  const days = await db
    .selectDistinct({ userId: trips.userId, tariffDay: trips.tariffDay })
    .from(trips)
    .where(and(eq(trips.status, 'ended'), lt(trips.tariffDay, tariffDayAt(now, region.timeZone))));

  const batches: RidersDay[][] = [];
  while (days.length > 0) batches.push(days.splice(-DAYS_AT_ONCE));
  await eachApart(log, batches, batch =>
    closeDays(parts, batch).catch(() => eachApart(log, batch, day => closeDays(parts, [day]))),
  );

  const unpaid = await db.select().from(bills).where(ne(bills.status, 'paid'));
  await eachApart(log, unpaid, bill => collect(parts, bill));
}

/** Fixes the fares of each day's ended trips in one bill. A trip still under way is waited for. */
export function closeDays(parts: CheckInParts, days: RidersDay[]): Promise<void> {
  return parts.db.transaction(async tx => {
    const locked = await lockTrips(tx, days);
    const opened: BillRow[] = [];
    const billed: TripRow[] = [];

    for (const { userId, tariffDay } of days) {
      const day = locked.filter(trip => trip.userId === userId && trip.tariffDay === tariffDay);
      if (day.some(trip => trip.status === 'active')) continue;

      const priced = await priceEndedTrips(parts, tx, day);
      const amountCents = totalFare(priced);
      const id = amountCents > 0 ? randomUUID() : null;

      billed.push(...priced.map(trip => ({ ...trip, billId: id })));
      if (id)
        opened.push({
          id,
          userId,
          tariffDay,
          amountCents,
          currency: priced[0].currency,
          status: 'due',
        });
    }

    if (opened.length > 0) await tx.insert(bills).values(opened);
    await markBilled(tx, billed);
  });
}

/** A second server waits here, and then finds the trips billed. */
function lockTrips(tx: Queryable, days: RidersDay[]): Promise<TripRow[]> {
  const userIds = days.map(day => day.userId);
  const tariffDays = days.map(day => day.tariffDay);

  return tx
    .select()
    .from(trips)
    .where(and(inArray(trips.userId, userIds), inArray(trips.tariffDay, tariffDays)))
    .orderBy(trips.startAt, trips.id)
    .for('update');
}

async function markBilled(tx: Queryable, billed: TripRow[]): Promise<void> {
  const column = (name: keyof TripRow): unknown => sql.param(billed.map(trip => trip[name]));

  await tx.execute(sql`
    update ${trips}
    set status = 'billed', bill_id = fare.bill, fare_cents = fare.cents, exemption = fare.exemption
    from unnest(
      ${column('id')}::uuid[], ${column('billId')}::uuid[],
      ${column('fareCents')}::int[], ${column('exemption')}::text[]
    ) as fare(id, bill, cents, exemption)
    where ${trips.id} = fare.id
  `);
}
