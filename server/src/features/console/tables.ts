import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  /** Matched against STAFF_EMAILS at every request. */
  emailHash: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
