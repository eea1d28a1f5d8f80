import { monthAt, type Subscription } from '@halto/contract';
import type { Queryable } from '../../db/database';
import type { Feature } from '../../feature';
import { cancelAndAnonymise } from './orders';
import { currentTerms, holdsMonth, readSubscription, type SubscriptionDeps } from './records';
import { renewSubscriptions } from './renewals';
import { serveSubscriptions } from './routes';
import { findSubscriptions, type FoundSubscription } from './staff';

export type { FoundSubscription } from './staff';

export interface Subscriptions extends Feature {
  onSale: boolean;
  read(userId: string): Promise<Subscription | null>;
  /** For staff: by a monthly ticket's number or a customer's address, newest first. */
  find(search: string): Promise<FoundSubscription[]>;
  /** Whether the customer has a paid monthly ticket for an instant, past ones included. */
  covers(db: Queryable, userId: string, instant: Date): Promise<boolean>;
  /** For deleting an account: cancels it, which lists a month paid ahead for a refund. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createSubscriptions(deps: SubscriptionDeps): Subscriptions {
  return {
    onSale: currentTerms(deps) !== null,
    read: userId => readSubscription(deps, userId),
    find: search => findSubscriptions(deps, search),
    covers: (db, userId, instant) => holdsMonth(db, userId, monthAt(instant, deps.region.timeZone)),
    forget: (tx, userId) => cancelAndAnonymise(deps, tx, userId),
    routes: api => serveSubscriptions(api, deps),
    cronJobs: [
      {
        name: 'renew_subscriptions',
        cron: '7 * * * *',
        run: now => renewSubscriptions(deps, now),
      },
    ],
  };
}
