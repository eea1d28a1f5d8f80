import type { Validity, ZoneSpan } from '@halto/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../db/tables';

/** A ticket keeps its zones, and nothing else of the journey that it was bought for. */
export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    number: text().notNull().unique(),
    productCode: text().notNull(),
    productName: text().notNull(),
    passengers: integer().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    span: jsonb().$type<ZoneSpan>().notNull(),
    validity: jsonb().$type<Validity>().notNull(),
    validFrom: timestamp({ withTimezone: true }).notNull(),
    validUntil: timestamp({ withTimezone: true }).notNull(),
    status: text({ enum: ['pending', 'issued', 'refunded', 'failed'] }).notNull(),
    barcode: text(),
    paymentId: uuid().unique('tickets_paid_once'),
    orderedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('tickets_wallet').on(table.userId, table.validUntil, table.id),
    index('tickets_unpaid')
      .on(table.userId, table.orderedAt)
      .where(sql`payment_id is null`),
    check('tickets_barcode_if_issued', sql`barcode is null or status = 'issued'`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
