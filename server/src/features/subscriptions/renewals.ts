import {
  formatMoney,
  formatMonth,
  monthAt,
  PRICE_NOTICE_DAYS,
  RENEWAL_DAYS_AHEAD,
  shiftMonth,
  t,
  type Month,
} from '@halto/contract';
import { shownProductName } from '@halto/planner';
import { addHours } from 'date-fns';
import { and, eq, exists, gte, isNull, ne, not, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { forEachSettled } from '../../jobs/tasks';
import { mailCustomer } from '../../mail/outbox';
import { lockSales, salesUnavailable, type ChargeResult, type Unpaid } from '../payments';
import { boughtMonth } from './orders';
import { reuseEarlierPayment } from './paidBefore';
import { currentTerms, withMonths, writeMonth, type SubscriptionDeps, type Terms } from './records';
import {
  chargingMonth,
  dueMonth,
  isAfterEnd,
  isPaid,
  monthOf,
  priceOf,
  type SubscriptionState,
} from './state';
import { subscriptionMonths as months, subscriptions } from './tables';

interface Subscriber {
  id: string;
  userId: string;
}

/** One run of the hourly job. */
interface RenewalRun extends SubscriptionDeps {
  terms: Terms;
  current: Month;
  /** The month that should be paid by now: the next one in the last days of the current one. */
  target: Month;
  /** The first month that can cost more, if the mail goes out now. */
  firstAfterNotice: Month;
}

function hasMonth({ db }: RenewalRun, ...conditions: SQL[]): SQL {
  return exists(
    db
      .select()
      .from(months)
      .where(and(eq(months.subscriptionId, subscriptions.id), ...conditions)),
  );
}

function findSubscribers({ db }: RenewalRun, which: SQL | undefined): Promise<Subscriber[]> {
  return db
    .select({ id: subscriptions.id, userId: users.id })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(which);
}

function whileLocked<Result>(
  { db, current }: RenewalRun,
  { id, userId }: Subscriber,
  work: (tx: Queryable, state: SubscriptionState) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockSales(tx, userId);
    const [row] = await tx.select().from(subscriptions).where(eq(subscriptions.id, id));
    return work(tx, await withMonths(tx, { ...row, userId, current }));
  });
}

function runAt(deps: SubscriptionDeps, now: Date): RenewalRun | null {
  const terms = currentTerms(deps);
  const monthIn = (days: number): Month => monthAt(addHours(now, days * 24), deps.region.timeZone);

  return (
    terms && {
      ...deps,
      terms,
      current: monthIn(0),
      target: monthIn(RENEWAL_DAYS_AHEAD),
      firstAfterNotice: shiftMonth(monthIn(PRICE_NOTICE_DAYS + RENEWAL_DAYS_AHEAD), 1),
    }
  );
}

export async function renewSubscriptions(deps: SubscriptionDeps, now: Date): Promise<void> {
  const run = runAt(deps, now);
  if (!run) return;

  const due = await findDue(run);
  await announceNewPrice(run);
  await forEachSettled(deps.log, due, async subscriber => {
    const month = await whileLocked(run, subscriber, (tx, state) => beginCharge(run, tx, state));
    if (month) await chargeMonth(run, subscriber, month);
  });
}

/** A payment sheet knows only the tariff's price, so this is how a rider pays a former one. */
export async function renewNow(deps: SubscriptionDeps, subscriber: Subscriber): Promise<void> {
  const run = runAt(deps, deps.clock.now());
  if (!run) throw salesUnavailable();

  const month = await whileLocked(run, subscriber, async (tx, state) => {
    if (state.knownCents === null)
      throw new ApiError(409, 'not_started', t('subscription.refusal.notStarted'));

    const due = dueMonth(state);
    if (due) await writeMonth(tx, state.id, due, { status: 'charging' });
    return due ?? chargingMonth(state);
  });

  const outcome = month ? await chargeMonth(run, subscriber, month) : 'paid';
  if (outcome !== 'paid')
    throw new ApiError(409, 'renewal_unpaid', t(`payments.unpaid.${outcome}`));
}

function findDue(run: RenewalRun): Promise<Subscriber[]> {
  const hasPaid = (month: Month): SQL =>
    hasMonth(run, eq(months.status, 'paid'), eq(months.month, month));
  const isDue = and(
    isNull(subscriptions.lastMonth),
    hasPaid(shiftMonth(run.target, -1)),
    not(hasPaid(run.target)),
  );

  return findSubscribers(run, or(isDue, hasMonth(run, eq(months.status, 'charging'))));
}

async function chargeMonth(
  run: RenewalRun,
  subscriber: Subscriber,
  month: Month,
): Promise<ChargeResult['outcome']> {
  const { db, payments, terms } = run;
  const { id, userId } = subscriber;
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.id, id));

  const result = await payments.charge({
    userId,
    key: `monthly ${id} ${month}`,
    purpose: 'monthly',
    ...boughtMonth(terms, month),
    amountCents: priceOf(row, month, terms.priceCents),
    currency: terms.currency,
  });

  await whileLocked(run, subscriber, (tx, state) =>
    result.outcome === 'paid'
      ? recordPayment(run, tx, state, { month, paymentId: result.paymentId })
      : recordRefusal(tx, state, month, result.outcome),
  );
  return result.outcome;
}

/** A refused month is tried on another method only until it begins. Then the rider decides. */
async function beginCharge(
  run: RenewalRun,
  tx: Queryable,
  state: SubscriptionState,
): Promise<Month | null> {
  const { payments, target, current } = run;
  const unfinished = chargingMonth(state);
  if (unfinished) return unfinished;
  if (state.lastMonth !== null || isPaid(state, target)) return null;
  if (await reuseEarlierPayment(run, tx, state, target)) return null;

  const wasRefused = monthOf(state, target)?.status === 'refused';
  if (wasRefused && (target === current || !(await payments.hasActiveMethod(tx, state.userId))))
    return null;

  await writeMonth(tx, state.id, target, { status: 'charging' });
  return target;
}

/** The rider may have cancelled, or paid for themselves, while the provider was being asked. */
async function recordPayment(
  { payments }: RenewalRun,
  tx: Queryable,
  state: SubscriptionState,
  { month, paymentId }: { month: Month; paymentId: string },
): Promise<void> {
  const paidBy = monthOf(state, month)?.paymentId ?? paymentId;
  await writeMonth(tx, state.id, month, { status: 'paid', paymentId: paidBy });

  if (paidBy !== paymentId || isAfterEnd(state, month)) await payments.markRefundDue(tx, paymentId);
}

async function recordRefusal(
  tx: Queryable,
  state: SubscriptionState,
  month: Month,
  why: Unpaid,
): Promise<void> {
  if (chargingMonth(state) !== month) return;

  await writeMonth(tx, state.id, month, { status: 'refused' });
  if (state.lastMonth !== null) return;

  await mailCustomer(tx, state.userId, () => {
    const values = { month: formatMonth(month), reason: t(`payments.unpaid.${why}`) };
    const paragraphs = [
      t('subscription.unpaidMail.failed', values),
      month > state.current &&
        t('subscription.renewal.staysValid', { month: formatMonth(state.current) }),
      t('subscription.unpaidMail.howToPay'),
    ];
    return {
      subject: t('subscription.unpaidMail.subject', values),
      text: paragraphs.filter(Boolean).join('\n\n'),
    };
  });
}

/** Mails everyone whose next renewal would cost something other than the price that they know. */
async function announceNewPrice(run: RenewalRun): Promise<void> {
  const unaware = await findSubscribers(
    run,
    and(
      isNull(subscriptions.lastMonth),
      ne(subscriptions.knownCents, run.terms.priceCents),
      hasMonth(run, eq(months.status, 'paid'), gte(months.month, shiftMonth(run.target, -1))),
    ),
  );

  await forEachSettled(run.log, unaware, subscriber =>
    whileLocked(run, subscriber, (tx, state) => announce(run, tx, state)),
  );
}

async function announce(
  { terms, region, firstAfterNotice }: RenewalRun,
  tx: Queryable,
  state: SubscriptionState,
): Promise<void> {
  const { id, userId, knownCents } = state;
  const lastCharged = state.months.findLast(({ status }) => status !== 'refused');
  // Another server may have been first.
  if (!lastCharged || knownCents === null || knownCents === terms.priceCents) return;

  const next = shiftMonth(lastCharged.month, 1);
  const formerCents = priceOf(state, next, knownCents);
  const formerUntil = terms.priceCents > formerCents ? firstAfterNotice : next;

  await tx
    .update(subscriptions)
    .set({ knownCents: terms.priceCents, formerCents, formerUntil })
    .where(eq(subscriptions.id, id));
  await mailCustomer(tx, userId, () => {
    const money = (cents: number): string => formatMoney(cents, terms.currency);
    const values = {
      month: formatMonth(formerUntil),
      product: shownProductName(region.tariff, terms.productName),
      price: money(terms.priceCents),
      oldPrice: money(knownCents),
    };
    const paragraphs = [
      t('subscription.priceMail.newPrice', values),
      formerUntil > next && t('subscription.priceMail.untilThen', { price: money(formerCents) }),
      t('subscription.priceMail.charging', { days: RENEWAL_DAYS_AHEAD }),
      t('subscription.priceMail.howToCancel'),
    ];
    return {
      subject: t('subscription.priceMail.subject', values),
      text: paragraphs.filter(Boolean).join('\n\n'),
    };
  });
}
