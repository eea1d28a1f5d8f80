import { tariffDayAt } from '@halto/contract';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { eachApart } from '../../jobs/eachApart';
import { lockSales } from '../payments';
import { collect } from './collection';
import { priceEndedTrips, readDay, totalFare, type RidersDay } from './fares';
import type { CheckInParts } from './parts';
import { checkInBills as bills, checkInTrips as trips, type TripRow } from './tables';

/** Closes each tariff day that is over, then charges whatever is unpaid. */
export async function billPastDays(parts: CheckInParts, now: Date): Promise<void> {
  const { db, log, region } = parts;
  if (!parts.tariff) return;

  const days = await db
    .selectDistinct({ userId: trips.userId, tariffDay: trips.tariffDay })
    .from(trips)
    .where(and(eq(trips.status, 'ended'), lt(trips.tariffDay, tariffDayAt(now, region.timeZone))));
  await eachApart(log, days, day => closeDay(parts, day));

  const unpaid = await db.select().from(bills).where(ne(bills.status, 'paid'));
  await eachApart(log, unpaid, bill => collect(parts, bill));
}

/** Fixes the fares of a day's ended trips in one bill. A trip still under way is waited for. */
export function closeDay(parts: CheckInParts, ridersDay: RidersDay): Promise<void> {
  return parts.db.transaction(async tx => {
    await lockSales(tx, ridersDay.userId);
    const day = await readDay(tx, ridersDay);
    if (day.some(trip => trip.status === 'active')) return;

    const priced = await priceEndedTrips(parts, tx, day);
    const billId = await openBill(tx, priced);

    for (const { id, fareCents, exemption } of priced) {
      await tx
        .update(trips)
        .set({ status: 'billed', fareCents, exemption, billId })
        .where(eq(trips.id, id));
    }
  });
}

async function openBill(tx: Queryable, priced: TripRow[]): Promise<string | null> {
  const amountCents = totalFare(priced);
  if (amountCents === 0) return null;

  const { userId, tariffDay, currency } = priced[0];
  const [bill] = await tx
    .insert(bills)
    .values({ userId, tariffDay, currency, amountCents, status: 'due' })
    .returning({ id: bills.id });
  return bill.id;
}
