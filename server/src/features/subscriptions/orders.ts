import {
  DEFAULT_LANGUAGE,
  formatMonth,
  LAST_DAY_TO_START_THIS_MONTH,
  monthAt,
  MONTHLY_PRODUCT,
  shiftMonth,
  startMonthsAt,
  t,
  type Month,
  type ReceiptClaim,
  type SubscriptionOffer,
} from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { inLanguage } from '../../language';
import {
  newTicketNumber,
  receiptUsed,
  salesUnavailable,
  type Bought,
  type Purchase,
} from '../payments';
import { reuseEarlierPayment } from './paidBefore';
import {
  currentTerms,
  lockState,
  readState,
  writeMonth,
  type SubscriptionDeps,
  type Terms,
} from './records';
import {
  dueMonth,
  isAfterEnd,
  isPaid,
  paidMonths,
  statusOf,
  type SubscriptionState,
} from './state';
import { subscriptionMonths, subscriptions } from './tables';

export function readOffer(deps: SubscriptionDeps): SubscriptionOffer {
  const terms = currentTerms(deps);
  if (!terms) throw salesUnavailable();

  const now = deps.clock.now();
  const { timeZone } = deps.region;
  return {
    ...terms,
    currentMonth: monthAt(now, timeZone),
    startMonths: startMonthsAt(now, timeZone),
  };
}

/** An order that was never paid is replaced, but keeps its id for a receipt that comes late. */
export async function orderSubscription(
  deps: SubscriptionDeps,
  userId: string,
  startMonth: Month,
): Promise<void> {
  const { productName, priceCents, currency, startMonths } = readOffer(deps);
  if (!startMonths.includes(startMonth)) {
    const [first, second] = startMonths.map(formatMonth);
    const message = t(
      second ? 'subscription.refusal.twoStartMonths' : 'subscription.refusal.oneStartMonth',
      { first, second, day: LAST_DAY_TO_START_THIS_MONTH },
    );
    throw new ApiError(422, 'start_month_unavailable', message);
  }
  const order = { productName, priceCents, currency, startMonth, orderedAt: deps.clock.now() };

  await deps.db.transaction(async tx => {
    const state = await lockState(deps, tx, userId);

    if (!state || statusOf(state) === 'ended') {
      await tx.insert(subscriptions).values({ ...order, userId, number: newTicketNumber() });
    } else if (paidMonths(state).length === 0) {
      await tx.update(subscriptions).set(order).where(eq(subscriptions.id, state.id));
      await tx.delete(subscriptionMonths).where(eq(subscriptionMonths.subscriptionId, state.id));
    } else {
      throw new ApiError(409, 'already_subscribed', t('subscription.refusal.alreadySubscribed'));
    }

    const ordered = await readState(deps, tx, userId);
    if (ordered) await reuseEarlierPayment(deps, tx, ordered, startMonth);
  });
}

export async function redeemMonth(
  deps: SubscriptionDeps,
  userId: string,
  claim: ReceiptClaim,
): Promise<void> {
  const paymentId = await deps.payments.redeem({
    ...claim,
    userId,
    async fulfil(tx, purchase, newPaymentId) {
      const state = await readState(deps, tx, userId);
      const month = state && dueMonth(state);
      if (!month || ![state, currentTerms(deps)].some(terms => paysFor(purchase, terms)))
        return null;

      await writeMonth(tx, state.id, month, { status: 'paid', paymentId: newPaymentId });
      await tx
        .update(subscriptions)
        .set({ knownCents: purchase.amountCents })
        .where(eq(subscriptions.id, state.id));
      return boughtMonth(state, month);
    },
  });

  const paidFor = await deps.db.$count(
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

export function boughtMonth({ productName }: Terms, month: Month): Bought {
  const description = inLanguage(DEFAULT_LANGUAGE, () =>
    t('subscription.monthOf', { product: productName, month: formatMonth(month) }),
  );
  return { description, month };
}

export async function noteRefusal(tx: Queryable, state: SubscriptionState): Promise<void> {
  const month = dueMonth(state);
  if (month) await writeMonth(tx, state.id, month, { status: 'refused' });
}

/** It runs to the end of the current month if that is paid, and otherwise ends at once. */
export async function cancel(
  { payments }: SubscriptionDeps,
  tx: Queryable,
  state: SubscriptionState,
): Promise<void> {
  const { id, current, months } = state;
  if (state.lastMonth !== null) return;

  const lastMonth = isPaid(state, current) ? current : shiftMonth(current, -1);
  await tx.update(subscriptions).set({ lastMonth }).where(eq(subscriptions.id, id));

  for (const { month, paymentId } of months) {
    if (paymentId && month > lastMonth) await payments.markRefundDue(tx, paymentId);
  }
}

/** A month paid ahead holds again, unless it was refunded. Then the job renews it. */
export async function resume(
  { payments }: SubscriptionDeps,
  tx: Queryable,
  state: SubscriptionState,
): Promise<void> {
  if (statusOf(state) === 'ended')
    throw new ApiError(409, 'subscription_ended', t('subscription.refusal.ended'));

  await tx.update(subscriptions).set({ lastMonth: null }).where(eq(subscriptions.id, state.id));

  for (const { month, paymentId } of state.months) {
    if (!paymentId || !isAfterEnd(state, month)) continue;

    if (!(await payments.withdrawRefundDue(tx, paymentId)))
      await tx.delete(subscriptionMonths).where(eq(subscriptionMonths.paymentId, paymentId));
  }
}

export async function cancelAndAnonymise(
  deps: SubscriptionDeps,
  tx: Queryable,
  userId: string,
): Promise<void> {
  const state = await lockState(deps, tx, userId);
  if (state) await cancel(deps, tx, state);

  await tx.update(subscriptions).set({ userId: null }).where(eq(subscriptions.userId, userId));
}
