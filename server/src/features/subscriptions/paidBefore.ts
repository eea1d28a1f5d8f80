import type { Month } from '@halto/contract';
import { and, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { writeMonth, type SubscriptionDeps } from './records';
import type { SubscriptionState } from './state';
import { subscriptionMonths as months, subscriptions } from './tables';

/**
 * Pays a month with what the rider paid for it under a ticket that they then cancelled. False if
 * there is no such payment, or its refund has begun.
 */
export async function reuseEarlierPayment(
  { payments }: SubscriptionDeps,
  tx: Queryable,
  { id, userId, knownCents }: Pick<SubscriptionState, 'id' | 'userId' | 'knownCents'>,
  month: Month,
): Promise<boolean> {
  const earlier = await tx
    .select({ paymentId: months.paymentId, cents: subscriptions.knownCents })
    .from(subscriptions)
    .innerJoin(months, eq(months.subscriptionId, subscriptions.id))
    .where(
      and(
        eq(subscriptions.userId, userId),
        lt(subscriptions.lastMonth, month),
        eq(months.month, month),
      ),
    );

  for (const { paymentId, cents } of earlier) {
    if (!paymentId || !(await payments.withdrawRefundDue(tx, paymentId))) continue;

    await tx.delete(months).where(eq(months.paymentId, paymentId));
    await writeMonth(tx, id, month, { status: 'paid', paymentId });
    await tx
      .update(subscriptions)
      .set({ knownCents: knownCents ?? cents })
      .where(eq(subscriptions.id, id));
    return true;
  }
  return false;
}
