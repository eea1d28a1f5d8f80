import { mayNeedCarInstructions } from '@halto/contract';
import { addDays, addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/tables';
import { mailCustomer } from '../../../mail/outbox';
import type { Context } from '../context';
import { OperatorFault } from '../operator/CarshareOperator';
import { carBookings, type BookingRow } from '../tables';
import { holdsLease, type Lease } from './lease';
import { mailAbout } from './mails';
import { timesOf } from './queries';

export type Changes = Partial<Omit<BookingRow, 'id' | 'leaseId'>>;

export const ENDED: BookingRow['status'][] = ['finished', 'cancelled', 'failed'];

const DAYS_FOLLOWED_AFTER_END = 14;
const DISTANT_CHECK_MINUTES = 30;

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
  const changed = { ...lease, ...changes };
  // A code opens the key safe for the next customer too.
  const keepsCode = mayNeedCarInstructions({ ...changed, ...timesOf(changed) }, now);
  const saved = { ...changes, endedAt, ...(!keepsCode && { sealedInstructions: null }) };
  const after = { ...lease, ...saved };

  await context.db.transaction(async transaction => {
    // The customer's row comes first, as it does when an account is deleted: no deadlock.
    await transaction.select().from(users).where(eq(users.id, lease.userId)).for('key share');
    const { rowCount } = await transaction
      .update(carBookings)
      .set({ nextCheckAt: nextCheckOf(after, now), ...saved })
      .where(holdsLease(lease));
    if (!rowCount) throw new OperatorFault('unavailable', 'Its answer came too late to be used.');

    await mailCustomer(transaction, lease.userId, () => mailAbout(context, lease, after));
  });
  return after;
}
