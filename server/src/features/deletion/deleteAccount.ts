import { isCarBookingUnderWay } from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type Customer } from '../../db/tables';
import { ApiError } from '../../errors';
import type { DeletionParts } from './parts';

async function refuseWhileCarIsOut(
  { carshare, clock }: DeletionParts,
  userId: string,
): Promise<void> {
  const bookings = await carshare.openBookingsOf(userId);

  if (bookings.some(booking => isCarBookingUnderWay(booking, clock.now()))) {
    throw new ApiError(
      409,
      'booking_under_way',
      'Your account cannot be deleted while a car booking is under way or being confirmed.',
    );
  }
}

/**
 * Each feature first takes the lock that its purchases or bookings take, so one under way is either
 * dealt with here or finds no account. They need the user's row while they hold those locks, so it
 * is locked after them. That lock then keeps a new charge from slipping past the ledger's turn.
 */
async function forgetCustomer(
  parts: DeletionParts,
  tx: Queryable,
  { id, email }: Customer,
): Promise<void> {
  await parts.carshare.closeAccount(tx, id);
  await parts.taxiBus.forget(tx, id);
  await parts.checkIn.forget(tx, id);
  await parts.tickets.forget(tx, id);
  await parts.subscriptions.forget(tx, id);

  await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
  await parts.payments.forget(tx, id);
  await parts.auth.forgetCodesOf(tx, email);

  // Everything else goes by cascade.
  await tx.delete(users).where(eq(users.id, id));
}

/** Settling is safe to repeat and the rest is one transaction, so a failure leaves a whole account. */
export async function deleteAccount(parts: DeletionParts, customer: Customer): Promise<void> {
  // The transaction would refuse too, but only after trips were ended and charged.
  await refuseWhileCarIsOut(parts, customer.id);

  await parts.checkIn.settleAccount(customer.id);
  await parts.db.transaction(tx => forgetCustomer(parts, tx, customer));
}
