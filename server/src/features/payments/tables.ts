import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, users } from '../../db/tables';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId().notNull(),
    reference: text().notNull(),
    label: text().notNull(),
    active: boolean().notNull(),
    addedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [unique('payment_methods_once').on(table.userId, table.reference)],
);

/** The ledger: every receipt and charge, and its refund. No row is ever deleted. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: ['ticket', 'monthly', 'enrolment', 'checkin', 'unmatched'] }).notNull(),
    /** In English. It outlives the account, so it holds no names and no places. */
    description: text().notNull(),
    /** The one that a monthly ticket's payment is for. */
    month: date(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    /** While it is `pending` or `refunding`, the money may or may not have moved. */
    status: text({
      enum: ['pending', 'paid', 'refused', 'refund_due', 'refunding', 'refunded'],
    }).notNull(),
    /** The provider's. It leads to the payer, so it goes when their account does. */
    reference: text(),
    /** A digest of a receipt's reference, which stays, so that the receipt stays used. */
    receiptDigest: text().unique(),
    chargeKey: text(),
    /** Kept while a charge is pending, so that its retry goes to the same method. */
    methodReference: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    refundedAt: timestamp({ withTimezone: true }),
  },
  table => [
    index('payments_user').on(table.userId),
    index('payments_open')
      .on(table.status, table.createdAt)
      .where(sql`status in ('pending', 'refund_due', 'refunding')`),
    uniqueIndex('payments_charged_once')
      .on(table.chargeKey)
      .where(sql`status <> 'refused'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

/** What the ledger says that a payment was for. */
export type Bought = Pick<typeof payments.$inferInsert, 'description' | 'month'>;
