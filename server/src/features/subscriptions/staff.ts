import { emailSchema, monthAt, type Subscription } from '@halto/contract';
import { desc, eq } from 'drizzle-orm';
import { users } from '../../db/tables';
import { readTicketNumber } from '../payments';
import { currentTerms, withMonths, type SubscriptionDeps, type Terms } from './records';
import { isAfterEnd, paidMonths, priceOf, statusOf } from './state';
import { subscriptions } from './tables';

const MOST_FOUND = 20;

export interface FoundSubscription
  extends Terms, Pick<Subscription, 'status' | 'startMonth' | 'lastPaidMonth'> {
  number: string;
  /** Null once the account is deleted. */
  email: string | null;
}

/** Takes a monthly ticket's number or a customer's address, as staff type them. */
export async function findSubscriptions(
  deps: SubscriptionDeps,
  search: string,
): Promise<FoundSubscription[]> {
  const { db, clock, region } = deps;
  const address = emailSchema.safeParse(search).data;
  const current = monthAt(clock.now(), region.timeZone);

  const found = await db
    .select({ row: subscriptions, email: users.email })
    .from(subscriptions)
    .leftJoin(users, eq(users.id, subscriptions.userId))
    .where(address ? eq(users.email, address) : eq(subscriptions.number, readTicketNumber(search)))
    .orderBy(desc(subscriptions.orderedAt))
    .limit(MOST_FOUND);

  return Promise.all(
    found.map(async ({ row, email }) => {
      const { number, productName, currency, startMonth } = row;
      const state = await withMonths(db, { ...row, userId: row.userId ?? '', current });

      return {
        number,
        email,
        productName,
        currency,
        startMonth,
        priceCents: priceOf(row, current, (currentTerms(deps) ?? row).priceCents),
        status: statusOf(state),
        lastPaidMonth: paidMonths(state).findLast(month => !isAfterEnd(state, month)) ?? null,
      };
    }),
  );
}
