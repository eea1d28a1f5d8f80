import {
  formatMonth,
  LAST_DAY_TO_START_THIS_MONTH,
  MONTHLY_PRODUCT,
  monthAt,
  shiftMonth,
  startMonthsAt,
  type Month,
  type ReceiptClaim,
  type SubscriptionOffer,
} from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { newTicketNumber, receiptUsed, salesUnavailable, type Purchase } from '../payments';
import {
  currentTerms,
  lockStanding,
  readStanding,
  writeMonth,
  type SubscriptionParts,
  type Terms,
} from './records';
import { dueMonth, isAfterEnd, isPaid, paidMonths, statusOf, type Standing } from './standing';
import { subscriptionMonths, subscriptions } from './tables';

export function readOffer(parts: SubscriptionParts): SubscriptionOffer {
  const terms = currentTerms(parts);
  if (!terms) throw salesUnavailable();

  const now = parts.clock.now();
  const { timeZone } = parts.region;
  return {
    ...terms,
    currentMonth: monthAt(now, timeZone),
    startMonths: startMonthsAt(now, timeZone),
  };
}

/** An order that was never paid is replaced, but keeps its id for a receipt that comes late. */
export async function orderSubscription(
  parts: SubscriptionParts,
  userId: string,
  startMonth: Month,
): Promise<void> {
  const { productName, priceCents, currency, startMonths } = readOffer(parts);
  if (!startMonths.includes(startMonth)) {
    const choices = startMonths.map(formatMonth).join(' or ');
    const rule = `The current month can be chosen until the ${LAST_DAY_TO_START_THIS_MONTH}th.`;
    throw new ApiError(
      422,
      'start_month_unavailable',
      `The ticket can start in ${choices}. ${rule}`,
    );
  }
  const order = { productName, priceCents, currency, startMonth, orderedAt: parts.clock.now() };

  await parts.db.transaction(async tx => {
    const standing = await lockStanding(parts, tx, userId);

    if (!standing || statusOf(standing) === 'ended') {
      await tx.insert(subscriptions).values({ ...order, userId, number: newTicketNumber() });
    } else if (paidMonths(standing).length === 0) {
      await tx.update(subscriptions).set(order).where(eq(subscriptions.id, standing.id));
      await tx.delete(subscriptionMonths).where(eq(subscriptionMonths.subscriptionId, standing.id));
    } else {
      throw new ApiError(409, 'already_subscribed', 'You already have a monthly ticket.');
    }
  });
}

export async function redeemMonth(
  parts: SubscriptionParts,
  userId: string,
  claim: ReceiptClaim,
): Promise<void> {
  const paymentId = await parts.payments.redeem({
    ...claim,
    userId,
    async fulfil(tx, purchase, newPaymentId) {
      const standing = await readStanding(parts, tx, userId);
      const month = standing && dueMonth(standing);
      if (!month || ![standing, currentTerms(parts)].some(terms => paysFor(purchase, terms)))
        return null;

      await writeMonth(tx, standing.id, month, { status: 'paid', paymentId: newPaymentId });
      await tx
        .update(subscriptions)
        .set({ knownCents: purchase.amountCents })
        .where(eq(subscriptions.id, standing.id));
      return describeMonth(standing, month);
    },
  });

  const paidFor = await parts.db.$count(
    subscriptionMonths,
    eq(subscriptionMonths.paymentId, paymentId),
  );
  if (paidFor === 0) throw receiptUsed();
}

function paysFor(
  { productCode, passengers, amountCents, currency }: Purchase,
  terms: Terms | null,
): boolean {
  return (
    productCode === MONTHLY_PRODUCT &&
    passengers === 1 &&
    amountCents === terms?.priceCents &&
    currency === terms.currency
  );
}

export function describeMonth({ productName }: Terms, month: Month): string {
  return `${productName}, ${formatMonth(month)}`;
}

export async function noteRefusal(tx: Queryable, standing: Standing): Promise<void> {
  const month = dueMonth(standing);
  if (month) await writeMonth(tx, standing.id, month, { status: 'refused' });
}

/** It runs to the end of the current month if that is paid, and otherwise ends at once. */
export async function cancel(
  { payments }: SubscriptionParts,
  tx: Queryable,
  standing: Standing,
): Promise<void> {
  const { id, current, months } = standing;
  if (standing.lastMonth !== null) return;

  const lastMonth = isPaid(standing, current) ? current : shiftMonth(current, -1);
  await tx.update(subscriptions).set({ lastMonth }).where(eq(subscriptions.id, id));

  for (const { month, paymentId } of months) {
    if (paymentId && month > lastMonth) await payments.markRefundDue(tx, paymentId);
  }
}

/** A month paid ahead holds again, unless it was refunded. Then the job renews it. */
export async function resume(
  { payments }: SubscriptionParts,
  tx: Queryable,
  standing: Standing,
): Promise<void> {
  if (statusOf(standing) === 'ended')
    throw new ApiError(
      409,
      'subscription_ended',
      'This monthly ticket has ended. Order a new one.',
    );

  await tx.update(subscriptions).set({ lastMonth: null }).where(eq(subscriptions.id, standing.id));

  for (const { month, paymentId } of standing.months) {
    if (!paymentId || !isAfterEnd(standing, month)) continue;

    if (!(await payments.withdrawRefundDue(tx, paymentId)))
      await tx.delete(subscriptionMonths).where(eq(subscriptionMonths.paymentId, paymentId));
  }
}

export async function forgetSubscriber(
  parts: SubscriptionParts,
  tx: Queryable,
  userId: string,
): Promise<void> {
  const standing = await lockStanding(parts, tx, userId);
  if (standing) await cancel(parts, tx, standing);

  await tx.update(subscriptions).set({ userId: null }).where(eq(subscriptions.userId, userId));
}
