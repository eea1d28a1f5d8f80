import {
  isOpenTaxiBusBooking,
  rejectionReasonSchema,
  t,
  TAXIBUS_ANSWER_MINUTES,
  taxiBusAnswerDue,
} from '@halto/contract';
import { addMinutes } from 'date-fns';
import { and, eq, inArray, isNull, lte, not } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { forEachSettled } from '../../jobs/tasks';
import { callOffPickup, mailRider } from './mails';
import { bookingNumber, findBooking, isCurrent, lockBookings, type BookingKey } from './records';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

type StatusChange = Pick<typeof bookings.$inferInsert, 'status' | 'reason' | 'cause'>;

const UNANSWERED: StatusChange = { status: 'rejected', cause: 'unanswered' };

const NO_RIDER = {
  userId: null,
  journeyId: '',
  tripId: '',
  pickupStop: '',
  dropOffStop: '',
  reason: null,
  cause: null,
};

/** `decide` sees the booking under its lock, and gives null to leave it as it is. */
export function changeStatus(
  services: Services,
  key: BookingKey,
  decide: (row: BookingRow) => StatusChange | null,
): Promise<BookingRow> {
  return services.db.transaction(async tx => {
    const userId = key.userId ?? (await findBooking(tx, key)).userId;
    if (userId) await lockBookings(tx, userId);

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
      throw new ApiError(409, 'pickup_passed', t('taxiBus.refusal.pickupPassed'));

    return { status: 'cancelled', reason: null };
  });
}

/** Only the very same answer counts as a repeat, so nobody is told that a lost one was saved. */
async function answer(
  services: Services,
  id: string,
  expected: BookingRow['status'],
  change: StatusChange,
): Promise<void> {
  await changeStatus(services, { id }, ({ status, reason, number, pickupAt }) => {
    if (status === change.status && reason === change.reason) return null;
    if (status !== expected) {
      throw new ApiError(
        409,
        'already_answered',
        t('taxiBus.refusal.alreadyAnswered', { number: bookingNumber(number), status }),
      );
    }
    if (change.status === 'confirmed' && services.clock.now() >= taxiBusAnswerDue(pickupAt))
      throw new ApiError(409, 'answer_too_late', t('taxiBus.refusal.answerTooLate'));

    return change;
  });
}

function readReason(typed: string): string {
  const reason = rejectionReasonSchema.safeParse(typed);
  if (!reason.success) throw new ApiError(400, 'bad_reason', reason.error.issues[0].message);
  return reason.data;
}

export function confirmRequest(services: Services, id: string): Promise<void> {
  return answer(services, id, 'requested', { status: 'confirmed', reason: null });
}

export async function rejectRequest(services: Services, id: string, typed: string): Promise<void> {
  await answer(services, id, 'requested', { status: 'rejected', reason: readReason(typed) });
}

export async function withdrawConfirmation(
  services: Services,
  id: string,
  typed: string,
): Promise<void> {
  await answer(services, id, 'confirmed', { status: 'cancelled', reason: readReason(typed) });
}

export async function rejectUnanswered(services: Services, now: Date): Promise<void> {
  const overdue = await services.db
    .select({ id: bookings.id })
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

/** Staff still see each coming pick-up, by number, line and time. The rest goes with the account. */
export async function forgetRider(
  services: Services,
  tx: Queryable,
  userId: string,
): Promise<void> {
  const now = services.clock.now();
  await lockBookings(tx, userId);

  const rows = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isCurrent(now)));
  const open = rows.filter(row => isOpenTaxiBusBooking(row, now));
  const kept = [...open, ...rows.filter(row => row.status === 'cancelled')].map(row => row.id);

  await tx
    .update(bookings)
    .set({ ...NO_RIDER, status: 'cancelled' })
    .where(inArray(bookings.id, kept));
  for (const row of open) await callOffPickup(services, tx, row);
}

export async function dropRiderless({ db }: Services, now: Date): Promise<void> {
  await db.delete(bookings).where(and(isNull(bookings.userId), not(isCurrent(now))));
}
