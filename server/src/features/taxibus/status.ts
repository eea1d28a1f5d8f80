import {
  isOpenTaxiBusBooking,
  rejectionReasonSchema,
  TAXIBUS_ANSWER_MINUTES,
  taxiBusAnswerDue,
} from '@halto/contract';
import { addMinutes } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { forEachSettled } from '../../jobs/tasks';
import { callOffPickup, mailRider } from './mails';
import { findBooking, lockBookings, type BookingKey } from './records';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

type StatusChange = Pick<BookingRow, 'status' | 'reason'>;

const UNANSWERED: StatusChange = {
  status: 'rejected',
  reason: 'Nobody was able to confirm this ride in time.',
};

/** `decide` sees the booking under its lock, and gives null to leave it as it is. */
function changeStatus(
  services: Services,
  key: BookingKey,
  decide: (row: BookingRow) => StatusChange | null,
): Promise<BookingRow> {
  return services.db.transaction(async tx => {
    await lockBookings(tx, key.userId ?? (await findBooking(tx, key)).userId);

    const before = await findBooking(tx, key);
    const change = decide(before);
    if (!change) return before;

    const [row] = await tx.update(bookings).set(change).where(eq(bookings.id, key.id)).returning();
    await mailRider(services, tx, row);
    if (row.status === 'cancelled') await callOffPickup(services, tx, row);
    return row;
  });
}

export function cancelBooking(services: Services, key: Required<BookingKey>): Promise<BookingRow> {
  return changeStatus(services, key, row => {
    if (row.status === 'cancelled' || row.status === 'rejected') return null;
    if (!isOpenTaxiBusBooking(row, services.clock.now()))
      throw new ApiError(409, 'pickup_passed', 'The pick-up time has passed.');

    return { status: 'cancelled', reason: null };
  });
}

async function answer(services: Services, id: string, change: StatusChange): Promise<void> {
  await changeStatus(services, { id }, ({ status, pickupAt }) => {
    if (status === change.status) return null;
    if (status !== 'requested')
      throw new ApiError(409, 'already_answered', `This booking is already ${status}.`);
    if (change.status === 'confirmed' && services.clock.now() >= taxiBusAnswerDue(pickupAt))
      throw new ApiError(409, 'answer_too_late', 'It is too late to confirm this request.');

    return change;
  });
}

export function confirmRequest(services: Services, id: string): Promise<void> {
  return answer(services, id, { status: 'confirmed', reason: null });
}

export async function rejectRequest(services: Services, id: string, typed: string): Promise<void> {
  const reason = rejectionReasonSchema.safeParse(typed);
  if (!reason.success) throw new ApiError(400, 'bad_reason', reason.error.issues[0].message);

  await answer(services, id, { status: 'rejected', reason: reason.data });
}

export async function rejectUnanswered(services: Services, now: Date): Promise<void> {
  const overdue = await services.db
    .select({ id: bookings.id, userId: bookings.userId })
    .from(bookings)
    .where(
      and(
        eq(bookings.status, 'requested'),
        lte(bookings.pickupAt, addMinutes(now, TAXIBUS_ANSWER_MINUTES)),
      ),
    );

  await forEachSettled(services.log, overdue, key =>
    changeStatus(services, key, row => (row.status === 'requested' ? UNANSWERED : null)),
  );
}

export async function deleteBookings(
  services: Services,
  tx: Queryable,
  userId: string,
): Promise<void> {
  await lockBookings(tx, userId);
  const removed = await tx.delete(bookings).where(eq(bookings.userId, userId)).returning();

  const open = removed.filter(row => isOpenTaxiBusBooking(row, services.clock.now()));
  for (const row of open) await callOffPickup(services, tx, row);
}
