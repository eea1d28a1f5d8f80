import { formatMoney, formatMonth, RENEWAL_DAYS_AHEAD, shiftMonth } from '@halto/contract';
import { and, eq, gte, isNull, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { eachApart } from '../../jobs/eachApart';
import { queueMail } from '../../mail/outbox';
import type { Standing } from './standing';
import { findSubscribers, hasMonth, whileLocked, type Run } from './subscribers';
import { subscriptionMonths as months, subscriptions } from './tables';

/** Mails everyone whose next renewal would cost something other than the price that they know. */
export async function announceNewPrice(run: Run): Promise<void> {
  const unaware = await findSubscribers(
    run,
    and(
      isNull(subscriptions.lastMonth),
      ne(subscriptions.knownCents, run.terms.priceCents),
      hasMonth(run, eq(months.status, 'paid'), gte(months.month, shiftMonth(run.target, -1))),
    ),
  );

  await eachApart(run.log, unaware, subscriber =>
    whileLocked(run, subscriber, (tx, standing) => announce(run, tx, standing, subscriber.email)),
  );
}

async function announce(
  { terms }: Run,
  tx: Queryable,
  standing: Standing,
  email: string,
): Promise<void> {
  const { id, userId, knownCents } = standing;
  const lastCharged = standing.months.findLast(({ status }) => status !== 'refused');
  // Another server may have been first.
  if (!lastCharged || knownCents === null || knownCents === terms.priceCents) return;

  const from = formatMonth(shiftMonth(lastCharged.month, 1));
  const money = (cents: number): string => formatMoney(cents, terms.currency);
  const paragraphs = [
    `From ${from}, your ${terms.productName} costs ${money(terms.priceCents)} a month instead of ${money(knownCents)}.`,
    `Each month is charged up to ${RENEWAL_DAYS_AHEAD} days ahead. If you cancel before a month begins, you pay nothing for it or get your money back.`,
    'To cancel, open Halto and go to Tickets, then Monthly ticket.',
  ];

  await tx
    .update(subscriptions)
    .set({ knownCents: terms.priceCents })
    .where(eq(subscriptions.id, id));
  await queueMail(tx, {
    aboutUserId: userId,
    to: email,
    subject: `Your monthly ticket has a new price from ${from}`,
    text: paragraphs.join('\n\n'),
  });
}
