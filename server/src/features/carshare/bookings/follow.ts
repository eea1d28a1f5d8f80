import type { CarBooking } from '@halto/contract';
import { and, desc, eq, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { startDeadline, startShortDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import { shrugOff } from '../refusals';
import { carBookings, linkedAccounts } from '../tables';
import { confirm } from './confirm';
import { hasWorkingLink, storedBooking, type BookingId } from './queries';
import { changesFrom, record } from './record';
import { withTurn, type Turn } from './turns';

const CHECKS_AT_ONCE = 6;
// A sweep ends before the next one starts, even when the operator hangs.
const SWEEP_MS = 45_000;

export async function addFinalCost(context: Context, access: Access, turn: Turn): Promise<Turn> {
  if (turn.status !== 'finished' && turn.status !== 'cancelled') return turn;

  const finalCost = await access
    .call(caller => context.operator.finalCost(caller, turn.legId))
    .catch((error: unknown) => shrugOff(context, error));
  return record(context, turn, { finalCost: finalCost ?? turn.finalCost });
}

export async function reread(context: Context, access: Access, turn: Turn): Promise<Turn> {
  const booking = await access.call(caller => context.operator.read(caller, turn.reference));

  // TOMP's 404 may also mean "not yours to see", which is no ground to tell a rider it is cancelled.
  if (!booking) context.log.warn({ booking: turn.id }, 'The operator does not know a booking');
  return record(context, turn, booking ? changesFrom(turn, booking, context.clock.now()) : {});
}

/** Brings a booking into agreement with the operator, whatever state it is in. */
export function checkBooking(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
): Promise<Turn> {
  return withTurn(context, bookingId, deadline, async turn => {
    if (!turn.nextCheckAt) return turn;
    const access = await openAccess(context, turn, deadline);

    if (turn.status === 'confirming') {
      return record(context, turn, await confirm(context, access, turn, 'later'));
    }
    return addFinalCost(context, access, turn.endedAt ? turn : await reread(context, access, turn));
  });
}

export async function readBooking(context: Context, bookingId: BookingId): Promise<CarBooking> {
  const stored = await storedBooking(context, bookingId);
  if (!stored.linked) return stored;

  await checkBooking(context, bookingId, startShortDeadline()).catch((error: unknown) =>
    shrugOff(context, error),
  );
  return storedBooking(context, bookingId);
}

/** Settles what is `confirming`, and notices what the operator has cancelled, changed or billed. */
export async function checkDueBookings(context: Context, now: Date): Promise<void> {
  const stopAt = performance.now() + SWEEP_MS;
  const due = await context.db
    .select({ id: carBookings.id, userId: carBookings.userId })
    .from(carBookings)
    .innerJoin(linkedAccounts, hasWorkingLink)
    .where(
      and(lte(carBookings.nextCheckAt, now), eq(carBookings.provider, context.profile.provider)),
    )
    .orderBy(desc(eq(carBookings.status, 'confirming')), carBookings.nextCheckAt);

  await pLimit(CHECKS_AT_ONCE).map(due, async bookingId => {
    if (performance.now() > stopAt) return;

    await checkBooking(context, bookingId, startDeadline()).catch((error: unknown) => {
      context.log.warn({ err: error, booking: bookingId.id }, 'A car booking could not be checked');
    });
  });
}
