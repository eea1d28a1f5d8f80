import { addDays, addMinutes, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/tables';
import { queueMail } from '../../../mail/outbox';
import type { Context } from '../context';
import { OperatorFault, type OperatorBooking } from '../operator/CarshareOperator';
import { carBookings, type BookingRow } from '../tables';
import { holdsLease, type Lease } from './lease';
import { mailAbout } from './mails';

export type Changes = Partial<Omit<BookingRow, 'id' | 'leaseId'>>;

const ENDED: BookingRow['status'][] = ['finished', 'cancelled', 'failed'];

const DAYS_FOLLOWED_AFTER_END = 14;
const DISTANT_CHECK_MINUTES = 30;
const CANCEL_ARRIVES_WITHIN_MINUTES = 2;

/** Every minute around the rental, less often before it, and ever less often after it. */
function nextCheckOf({ status, pickUpAt, returnAt, endedAt }: BookingRow, now: Date): Date | null {
  if (status === 'confirming') return now;

  const end = endedAt ?? addDays(returnAt, 1);
  if (status === 'failed' || now > addDays(end, DAYS_FOLLOWED_AFTER_END)) return null;
  if (now >= end) return new Date(2 * now.getTime() - end.getTime());

  return pickUpAt > addDays(now, 1) ? addMinutes(now, DISTANT_CHECK_MINUTES) : now;
}

/** Saves changes together with the mail that they call for, so that each mail is queued once. */
export async function saveChanges(
  context: Context,
  lease: Lease,
  changes: Changes,
): Promise<Lease> {
  const now = context.clock.now();
  const endedAt = lease.endedAt ?? (ENDED.includes(changes.status ?? lease.status) ? now : null);
  const after = { ...lease, ...changes, endedAt };
  const mail = mailAbout(context, lease, after);

  await context.db.transaction(async transaction => {
    // The customer's row comes first, as it does when an account is deleted: no deadlock.
    await transaction.select().from(users).where(eq(users.id, lease.userId)).for('key share');
    const { rowCount } = await transaction
      .update(carBookings)
      .set({ nextCheckAt: nextCheckOf(after, now), ...changes, endedAt })
      .where(holdsLease(lease));
    if (!rowCount) throw new OperatorFault('unavailable', 'Its answer came too late to be used.');

    if (mail) await queueMail(transaction, { ...mail, aboutUserId: lease.userId });
  });
  return after;
}

function statusChanges(
  { status, returnAt }: BookingRow,
  state: OperatorBooking['state'],
  now: Date,
): Changes {
  if (ENDED.includes(status) || state === 'held' || state === 'undecided') return {};
  if (state === 'confirmed' || state === 'started' || state === 'finished')
    return { status: state };

  if (status === 'confirming') {
    return { status: 'failed', failure: state === 'lapsed' ? 'hold_expired' : 'booking_rejected' };
  }

  // Not every operator reports the start of a rental.
  const hasRun = status === 'started' || now >= returnAt;
  return { status: hasRun && state === 'lapsed' ? 'finished' : 'cancelled' };
}

/** What it takes to make our row say what the operator says. */
export function changesFrom(
  row: BookingRow,
  { state, car, ...details }: OperatorBooking,
  now: Date,
): Changes {
  // Our description of the car is the fuller one, until the operator assigns another.
  const otherCar = car?.id === row.car.id ? undefined : car;
  const given = Object.entries({ ...details, car: otherCar }).filter(
    ([, value]) => value !== undefined,
  );
  const changes = {
    ...Object.fromEntries(given),
    ...statusChanges(row, state, now),
    checkedAt: now,
  };

  // A request to cancel that never arrived must not pass off a later cancellation as the rider's.
  const cancelWasLost =
    (changes.status ?? row.status) !== 'cancelled' &&
    row.cancelAskedAt !== null &&
    row.cancelAskedAt < subMinutes(now, CANCEL_ARRIVES_WITHIN_MINUTES);
  return cancelWasLost ? { ...changes, cancelAskedAt: null } : changes;
}
