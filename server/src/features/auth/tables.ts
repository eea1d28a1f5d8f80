import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

/** A row outlives its code, since the limits on asking count these rows. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    clientHash: text().notNull(),
    audience: text('door', { enum: ['app', 'console'] }).notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    usable: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('sign_in_codes_email').on(table.emailHash, table.createdAt),
    index('sign_in_codes_client').on(table.clientHash, table.createdAt),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownerId().notNull(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);
