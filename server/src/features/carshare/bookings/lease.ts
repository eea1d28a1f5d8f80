import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { DEADLINE_MS } from '../deadline';
import { OperatorFault } from '../operator/CarshareOperator';
import { carBookings, type BookingRow } from '../tables';
import { bookingWith, storedBooking, type BookingId } from './queries';

// One request or job at a time, on any server, talks to the operator about a booking. Its lease is
// written on the row, so it holds no connection meanwhile, and runs out if its server dies.

const LEASE_MS = DEADLINE_MS + 5000;
const FIRST_PAUSE_MS = 20;
const LONGEST_PAUSE_MS = 250;

/** A booking's row, as the holder of its lease has it. */
export type Lease = BookingRow & {
  leaseId: string;
  /** Held for a rider's command, whose answer tells them how it went. */
  riderWaits?: boolean;
};

export function newLease(now: Date): { leaseId: string; leaseEndsAt: Date } {
  return { leaseId: crypto.randomUUID(), leaseEndsAt: addMilliseconds(now, LEASE_MS) };
}

export function holdsLease({ id, leaseId }: Lease): SQL | undefined {
  return and(eq(carBookings.id, id), eq(carBookings.leaseId, leaseId));
}

export async function releaseLease({ db }: Context, lease: Lease): Promise<void> {
  await db.update(carBookings).set({ leaseEndsAt: null }).where(holdsLease(lease));
}

async function acquireLease(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
): Promise<Lease> {
  for (let pause = FIRST_PAUSE_MS; !deadline.aborted; pause *= 2) {
    const now = context.clock.now();
    const claim = newLease(now);
    const [row] = await context.db
      .update(carBookings)
      .set(claim)
      .where(
        and(
          bookingWith(bookingId),
          or(isNull(carBookings.leaseEndsAt), lte(carBookings.leaseEndsAt, now)),
        ),
      )
      .returning();
    if (row) return { ...row, ...claim };

    // Refuses if there is no such booking to wait for.
    await storedBooking(context, bookingId);
    await sleep(Math.min(pause, LONGEST_PAUSE_MS));
  }
  throw new OperatorFault('unavailable', 'An earlier call about the booking is still under way.');
}

export async function withLease<Result>(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
  work: (lease: Lease) => Promise<Result>,
): Promise<Result> {
  const lease = await acquireLease(context, bookingId, deadline);
  return work(lease).finally(() => releaseLease(context, lease));
}
