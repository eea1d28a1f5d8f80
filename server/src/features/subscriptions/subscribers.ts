import type { Month } from '@halto/contract';
import { and, eq, exists, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { lockSales } from '../payments';
import { withMonths, type SubscriptionParts, type Terms } from './records';
import type { Standing } from './standing';
import { subscriptionMonths as months, subscriptions } from './tables';

export interface Subscriber {
  id: string;
  userId: string;
  email: string;
}

/** One run of the hourly job. */
export interface Run extends SubscriptionParts {
  terms: Terms;
  current: Month;
  /** The month that should be paid by now: the next one in the last days of the current one. */
  target: Month;
}

export function hasMonth({ db }: Run, ...conditions: SQL[]): SQL {
  return exists(
    db
      .select()
      .from(months)
      .where(and(eq(months.subscriptionId, subscriptions.id), ...conditions)),
  );
}

export function findSubscribers({ db }: Run, which: SQL | undefined): Promise<Subscriber[]> {
  return db
    .select({ id: subscriptions.id, userId: users.id, email: users.email })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(which);
}

export function whileLocked<Result>(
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
