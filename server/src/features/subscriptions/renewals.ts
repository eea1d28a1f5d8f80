import { formatMonth, monthAt, RENEWAL_DAYS_AHEAD, shiftMonth, type Month } from '@halto/contract';
import { addHours } from 'date-fns';
import { and, eq, isNull, not, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { eachApart } from '../../jobs/eachApart';
import { queueMail } from '../../mail/outbox';
import { announceNewPrice } from './newPrice';
import { describeMonth } from './orders';
import { currentTerms, writeMonth, type SubscriptionParts } from './records';
import { chargingMonth, isAfterEnd, isPaid, monthOf, type Standing } from './standing';
import { findSubscribers, hasMonth, whileLocked, type Run, type Subscriber } from './subscribers';
import { subscriptionMonths as months, subscriptions } from './tables';

export async function renewSubscriptions(parts: SubscriptionParts, now: Date): Promise<void> {
  const terms = currentTerms(parts);
  if (!terms) return;

  const { timeZone } = parts.region;
  const target = monthAt(addHours(now, RENEWAL_DAYS_AHEAD * 24), timeZone);
  const run = { ...parts, terms, target, current: monthAt(now, timeZone) };

  const due = await findDue(run);
  await announceNewPrice(run);
  await eachApart(parts.log, due, subscriber => renew(run, subscriber));
}

function findDue(run: Run): Promise<Subscriber[]> {
  const hasPaid = (month: Month): SQL =>
    hasMonth(run, eq(months.status, 'paid'), eq(months.month, month));
  const isDue = and(
    isNull(subscriptions.lastMonth),
    hasPaid(shiftMonth(run.target, -1)),
    not(hasPaid(run.target)),
  );

  return findSubscribers(run, or(isDue, hasMonth(run, eq(months.status, 'charging'))));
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
