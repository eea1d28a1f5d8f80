import type { CarBooking } from '@halto/contract';
import { and, desc, eq, isNotNull, lte, or } from 'drizzle-orm';
import pLimit from 'p-limit';
import { ApiError } from '../../../errors';
import type { Context } from '../context';
import { startDeadline, startShortDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import { ignoreOperatorFaults } from '../refusals';
import { carBookings, linkedAccounts } from '../tables';
import { saveChanges } from './changes';
import { confirm } from './confirm';
import { mailAboutExpiry } from './expiredLinks';
import { changesFrom } from './following';
import { withLease, type Lease } from './lease';
import { isLinkOfBooking, storedBooking, type BookingId } from './queries';

const CHECKS_AT_ONCE = 6;
// A run of the job ends before the next one starts, even when the operator hangs.
const LONGEST_RUN_MS = 45_000;

export async function addFinalCost(context: Context, access: Access, lease: Lease): Promise<Lease> {
  if (lease.status !== 'finished' && lease.status !== 'cancelled') return lease;

  const finalCost = await access
    .call(caller => context.operator.finalCost(caller, lease.legId))
    .catch(ignoreOperatorFaults(context));
  return saveChanges(context, lease, { finalCost: finalCost ?? lease.finalCost });
}

export async function reread(context: Context, access: Access, lease: Lease): Promise<Lease> {
  const booking = await access.call(caller => context.operator.read(caller, lease.reference));

  // TOMP's 404 may also mean "not yours to see", which is no ground to tell a rider it is cancelled.
  if (!booking) context.log.warn({ booking: lease.id }, 'The operator does not know a booking');
  const changes = booking ? changesFrom(context, lease, booking) : {};
  return saveChanges(context, lease, changes);
}

/** Brings a booking into agreement with the operator, whatever state it is in. */
export function reconcileBooking(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
): Promise<Lease> {
  return withLease(context, bookingId, deadline, async lease => {
    if (!lease.nextCheckAt) return lease;
    const access = await openAccess(context, lease, deadline);

    if (lease.status === 'confirming') {
      return saveChanges(context, lease, await confirm(context, access, lease, 'later'));
    }
    const current = lease.endedAt ? lease : await reread(context, access, lease);
    return addFinalCost(context, access, current);
  });
}

export async function readBooking(context: Context, bookingId: BookingId): Promise<CarBooking> {
  const stored = await storedBooking(context, bookingId);
  if (!stored.linked) return stored;

  await reconcileBooking(context, bookingId, startShortDeadline()).catch(
    ignoreOperatorFaults(context),
  );
  return storedBooking(context, bookingId);
}

const worksOrIsUntold = or(
  isNotNull(linkedAccounts.sealedTokens),
  eq(linkedAccounts.expiryMailed, false),
);

async function checkBooking(context: Context, bookingId: BookingId): Promise<void> {
  try {
    await reconcileBooking(context, bookingId, startDeadline());
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'link_expired')) throw error;
    await mailAboutExpiry(context, bookingId.userId);
  }
}

/** Settles what is `confirming`, and notices what the operator has cancelled, changed or billed. */
export async function reconcileDueBookings(context: Context, now: Date): Promise<void> {
  const stopAt = performance.now() + LONGEST_RUN_MS;
  const due = await context.db
    .select({ id: carBookings.id, userId: carBookings.userId })
    .from(carBookings)
    .innerJoin(linkedAccounts, and(isLinkOfBooking, worksOrIsUntold))
    .where(
      and(lte(carBookings.nextCheckAt, now), eq(carBookings.provider, context.profile.provider)),
    )
    .orderBy(desc(eq(carBookings.status, 'confirming')), carBookings.nextCheckAt);

  await pLimit(CHECKS_AT_ONCE).map(due, async bookingId => {
    if (performance.now() > stopAt) return;

    await checkBooking(context, bookingId).catch((error: unknown) => {
      context.log.warn({ err: error, booking: bookingId.id }, 'A car booking could not be checked');
    });
  });
}
