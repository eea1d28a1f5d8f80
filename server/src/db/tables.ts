import { DEFAULT_LANGUAGE } from '@halto/contract';
import { pgTable, text, timestamp, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

/** Every feature's tables refer to this one. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  /** That of the customer's last request, for mail. */
  language: text().notNull().default(DEFAULT_LANGUAGE),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type Customer = typeof users.$inferSelect;

/** A column for the customer whose account a row goes with. */
export function ownerId(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}
