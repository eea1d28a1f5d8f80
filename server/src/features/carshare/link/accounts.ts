import { setTimeout as sleep } from 'node:timers/promises';
import { isCarBookingUnderWay, type LinkedAccount } from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { violatesUnique } from '../../../db/faults';
import { lockBookingsOf, openBookingRows, timesOf } from '../bookings/queries';
import type { Context } from '../context';
import { startDeadline, startShortDeadline } from '../deadline';
import type { Grant } from '../operator/CarshareOperator';
import { ignoreOperatorFaults, refusal } from '../refusals';
import {
  linkAttempts,
  linkedAccounts,
  ONE_LINK_PER_OPERATOR_ACCOUNT,
  type BookingRow,
} from '../tables';
import { linkOf, openAccess } from './access';
import { queueEndedLink } from './endedLinks';
import { seal, unseal } from './sealed';

const PAUSE_MS = 100;

function refuseIfUnderWay(context: Context, bookings: BookingRow[]): void {
  const now = context.clock.now();
  if (bookings.some(row => isCarBookingUnderWay({ ...row, ...timesOf(row) }, now))) {
    throw refusal(context, 'booking_under_way');
  }
}

/** A token refresh holds the link's row, and may hang for longer than a rider waits. */
async function lockLink(
  context: Context,
  transaction: Queryable,
  userId: string,
  deadline: AbortSignal,
): Promise<void> {
  const isOwn = linkOf(context, userId);

  while ((await transaction.$count(linkedAccounts, isOwn)) > 0) {
    const [locked] = await transaction
      .select()
      .from(linkedAccounts)
      .where(isOwn)
      .for('update', { skipLocked: true });
    if (locked) return;

    if (deadline.aborted) throw refusal(context, 'operator_down');
    await sleep(PAUSE_MS);
  }
}

/** Removes the link, and leaves what must be said to the operator to a job that retries. */
async function removeLink(
  context: Context,
  transaction: Queryable,
  userId: string,
  toCancel: BookingRow[],
): Promise<void> {
  const [link] = await transaction
    .delete(linkedAccounts)
    .where(linkOf(context, userId))
    .returning();
  const tokens = link && unseal(context.secrets, 'link tokens', link.sealedTokens);
  if (!tokens) return;

  const { externalId } = link;
  const referencesToCancel = toCancel
    .filter(row => row.externalId === externalId)
    .map(row => row.reference);
  await queueEndedLink(context, transaction, { externalId, tokens, referencesToCancel });
}

/**
 * Tokens that are refused here are dropped and not revoked: many operators keep one grant for each
 * customer, and revoking it would end the working link too.
 */
export async function saveLink(
  context: Context,
  userId: string,
  { externalId, tokens }: Grant,
  deadline: AbortSignal,
): Promise<void> {
  const { db, clock, secrets, profile } = context;

  try {
    await db.transaction(async transaction => {
      await lockBookingsOf(transaction, userId);
      const open = await openBookingRows(transaction, userId, clock.now());
      refuseIfUnderWay(
        context,
        open.filter(row => row.externalId !== externalId),
      );

      await lockLink(context, transaction, userId, deadline);
      await removeLink(context, transaction, userId, []);
      await transaction.insert(linkedAccounts).values({
        userId,
        provider: profile.provider,
        externalId,
        sealedTokens: seal(secrets, 'link tokens', tokens),
        linkedAt: clock.now(),
      });
    });
  } catch (error) {
    throw violatesUnique(error, ONE_LINK_PER_OPERATOR_ACCOUNT)
      ? refusal(context, 'link_taken')
      : error;
  }
}

export async function endLink(
  context: Context,
  transaction: Queryable,
  userId: string,
  upcomingBookings: 'keep' | 'cancel',
): Promise<void> {
  const deadline = startDeadline();
  await lockBookingsOf(transaction, userId);
  const open = await openBookingRows(transaction, userId, context.clock.now());
  refuseIfUnderWay(context, open);

  await lockLink(context, transaction, userId, deadline);
  await transaction.delete(linkAttempts).where(eq(linkAttempts.userId, userId));
  await removeLink(context, transaction, userId, upcomingBookings === 'cancel' ? open : []);
}

export async function listLinks(context: Context, userId: string): Promise<LinkedAccount[]> {
  // Refreshing a stale token is the only way to learn that the operator has ended the link.
  await openAccess(context, { userId }, startShortDeadline())
    .then(access => access.call(async () => undefined))
    .catch(ignoreOperatorFaults(context));

  const links = await context.db.select().from(linkedAccounts).where(linkOf(context, userId));
  return links.map(({ sealedTokens, linkedAt, ...link }) => ({
    ...link,
    operator: context.profile.name,
    linkedAt: linkedAt.toISOString(),
    status: unseal(context.secrets, 'link tokens', sealedTokens) ? 'linked' : 'expired',
  }));
}
