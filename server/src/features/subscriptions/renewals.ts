import { formatMonth, monthAt, RENEWAL_DAYS_AHEAD, shiftMonth, type Month } from '@halto/contract';
import { addHours } from 'date-fns';
import { and, eq, exists, isNull, not, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { eachApart } from '../../jobs/eachApart';
import { queueMail } from '../../mail/outbox';
import { lockSales } from '../payments';
import { describeMonth } from './orders';
import {
  currentTerms,
  withMonths,
  writeMonth,
  type SubscriptionParts,
  type Terms,
} from './records';
import { chargingMonth, isAfterEnd, isPaid, monthOf, type Standing } from './standing';
import { subscriptionMonths as months, subscriptions } from './tables';

interface Subscriber {
  id: string;
  userId: string;
  email: string;
}

interface Run extends SubscriptionParts {
  terms: Terms;
  current: Month;
  /** The month that should be paid by now: the next one in the last days of the current one. */
  target: Month;
}

export async function renewSubscriptions(parts: SubscriptionParts, now: Date): Promise<void> {
  const terms = currentTerms(parts);
  if (!terms) return;

  const { timeZone } = parts.region;
  const target = monthAt(addHours(now, RENEWAL_DAYS_AHEAD * 24), timeZone);
  const run = { ...parts, terms, target, current: monthAt(now, timeZone) };

  await eachApart(parts.log, await findSubscribers(run), subscriber => renew(run, subscriber));
}

function findSubscribers({ db, target }: Run): Promise<Subscriber[]> {
  const hasMonth = (...conditions: SQL[]): SQL =>
    exists(
      db
        .select()
        .from(months)
        .where(and(eq(months.subscriptionId, subscriptions.id), ...conditions)),
    );
  const hasPaid = (month: Month): SQL =>
    hasMonth(eq(months.status, 'paid'), eq(months.month, month));
  const isDue = and(
    isNull(subscriptions.lastMonth),
    hasPaid(shiftMonth(target, -1)),
    not(hasPaid(target)),
  );

  return db
    .select({ id: subscriptions.id, userId: users.id, email: users.email })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(or(isDue, hasMonth(eq(months.status, 'charging'))));
}

async function renew(run: Run, subscriber: Subscriber): Promise<void> {
  const { payments, terms } = run;
  const { id, userId } = subscriber;

  const month = await whileLocked(run, subscriber, (tx, standing) =>
    beginCharge(run, tx, standing),
  );
  if (!month) return;

  const result = await payments.charge({
    userId,
    key: `monthly ${id} ${month}`,
    purpose: 'monthly',
    description: describeMonth(terms, month),
    amountCents: terms.priceCents,
    currency: terms.currency,
  });

  await whileLocked(run, subscriber, (tx, standing) =>
    result.outcome === 'paid'
      ? recordPayment(run, tx, standing, { month, paymentId: result.paymentId })
      : recordRefusal(tx, standing, month, subscriber.email),
  );
}

function whileLocked<Result>(
  { db, current }: Run,
  { id, userId }: Subscriber,
  work: (tx: Queryable, standing: Standing) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockSales(tx, userId);
    const [row] = await tx.select().from(subscriptions).where(eq(subscriptions.id, id));
    return work(tx, await withMonths(tx, { ...row, userId, current }));
  });
}

/** A refused month is tried on another method only until it begins. Then the rider decides. */
async function beginCharge(
  { payments, target, current }: Run,
  tx: Queryable,
  standing: Standing,
): Promise<Month | null> {
  const unfinished = chargingMonth(standing);
  if (unfinished) return unfinished;
  if (standing.lastMonth !== null || isPaid(standing, target)) return null;

  const wasRefused = monthOf(standing, target)?.status === 'refused';
  if (wasRefused && (target === current || !(await payments.hasActiveMethod(tx, standing.userId))))
    return null;

  await writeMonth(tx, standing.id, target, { status: 'charging' });
  return target;
}

/** The rider may have cancelled, or paid for themselves, while the provider was being asked. */
async function recordPayment(
  { payments }: Run,
  tx: Queryable,
  standing: Standing,
  { month, paymentId }: { month: Month; paymentId: string },
): Promise<void> {
  const paidBy = monthOf(standing, month)?.paymentId ?? paymentId;
  await writeMonth(tx, standing.id, month, { status: 'paid', paymentId: paidBy });

  if (paidBy !== paymentId || isAfterEnd(standing, month))
    await payments.markRefundDue(tx, paymentId);
}

async function recordRefusal(
  tx: Queryable,
  standing: Standing,
  month: Month,
  email: string,
): Promise<void> {
  if (chargingMonth(standing) !== month) return;

  await writeMonth(tx, standing.id, month, { status: 'refused' });
  if (standing.lastMonth !== null) return;

  const paragraphs = [
    `We could not take the payment for your monthly ticket for ${formatMonth(month)}.`,
    month > standing.current && `Your ticket for ${formatMonth(standing.current)} stays valid.`,
    'To get the new barcode, open Halto, go to Tickets, then Monthly ticket, and pay there.',
  ];
  await queueMail(tx, {
    aboutUserId: standing.userId,
    to: email,
    subject: `Your monthly ticket for ${formatMonth(month)} is not paid`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
}
