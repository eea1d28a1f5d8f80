import type { TaxiBusBooking } from '@halto/contract';
import { subHours } from 'date-fns';
import { desc, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { toBooking } from './records';
import { taxiBusBookings as bookings } from './tables';

const MOST_LISTED = 500;

export type StaffBooking = TaxiBusBooking & { email: string; displayName: string };

/** A pick-up stays for an hour, since a rider who is still waiting may ask about it. */
export async function listRequests(db: Queryable, now: Date): Promise<StaffBooking[]> {
  const rows = await db
    .select({ booking: bookings, email: users.email, displayName: users.displayName })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(gt(bookings.pickupAt, subHours(now, 1)))
    .orderBy(desc(eq(bookings.status, 'requested')), bookings.pickupAt, bookings.number)
    .limit(MOST_LISTED);
  return rows.map(({ booking, ...rider }) => ({ ...toBooking(booking), ...rider }));
}
