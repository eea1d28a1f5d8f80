import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../db/tables';

/** It stores no status: that follows from its months and the clock, so no job can be late. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    number: text().notNull().unique(),
    /** The name and price when it was ordered. */
    productName: text().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    /** The price that the rider last paid in the app or was mailed. Null until they have paid. */
    knownCents: integer(),
    /** After a rise: the months before `formerUntil` still cost `formerCents`. */
    formerCents: integer(),
    formerUntil: date(),
    startMonth: date().notNull(),
    /** Set by cancelling. */
    lastMonth: date(),
    orderedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('subscriptions_user').on(table.userId),
    uniqueIndex('subscriptions_one_running')
      .on(table.userId)
      .where(sql`last_month is null`),
  ],
);

export const subscriptionMonths = pgTable(
  'subscription_months',
  {
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    month: date().notNull(),
    status: text({ enum: ['charging', 'paid', 'refused'] }).notNull(),
    paymentId: uuid().unique('subscription_months_paid_once'),
  },
  table => [
    primaryKey({ columns: [table.subscriptionId, table.month] }),
    index('subscription_months_status').on(table.status, table.month),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type MonthRow = typeof subscriptionMonths.$inferSelect;
