import { DEFAULT_PREFERENCES, type Mode, type WalkSpeed } from '@halto/contract';
import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

/** Give a new column `.notNull().default(DEFAULT_PREFERENCES.name)`, for the rows that exist. */
export const preferences = pgTable('preferences', {
  userId: ownerId().primaryKey(),
  modes: text().array().$type<Mode[]>().notNull(),
  bikeCarriage: boolean().notNull(),
  stepFree: boolean().notNull(),
  walkSpeed: text().$type<WalkSpeed>().notNull(),
  maxTransfers: integer().notNull(),
  longDistance: boolean().notNull().default(DEFAULT_PREFERENCES.longDistance),
  signalVoice: boolean().notNull(),
  signalVibrate: boolean().notNull(),
  signalSound: boolean().notNull(),
});
