import type { Translations } from '@halto/planner';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

/** A booking keeps its own names and times, so it outlasts a change of timetable. */
export const taxiBusBookings = pgTable(
  'taxibus_bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a deleted account's pick-up, which staff see as cancelled until it has passed. */
    userId: ownerId(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity({ startWith: 10_001 }),
    journeyId: text().notNull(),
    legIndex: integer().notNull(),
    passengers: integer().notNull(),
    bike: boolean().notNull(),
    status: text({ enum: ['requested', 'confirmed', 'rejected', 'cancelled'] }).notNull(),
    /** As staff typed it. */
    reason: text(),
    /** Why the server itself ended the booking. Each reader gets it in their own language. */
    cause: text({ enum: ['unanswered', 'runCancelled', 'pickupSkipped', 'dropOffSkipped'] }),
    tripId: text().notNull(),
    line: text().notNull(),
    pickupStop: text().notNull(),
    pickupAt: timestamp({ withTimezone: true }).notNull(),
    dropOffStop: text().notNull(),
    dropOffAt: timestamp({ withTimezone: true }).notNull(),
    /** For the rider. Staff and drivers read the feed's own names, whoever has booked. */
    stopTranslations: jsonb()
      .$type<{ pickup?: Translations; dropOff?: Translations }>()
      .notNull()
      .default({}),
    requestedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('taxibus_bookings_user').on(table.userId, table.pickupAt),
    index('taxibus_bookings_pickup').on(table.pickupAt),
    index('taxibus_bookings_unanswered')
      .on(table.pickupAt)
      .where(sql`status = 'requested'`),
    check(
      'taxibus_bookings_reason',
      sql`status = 'cancelled' or (coalesce(reason, cause) is not null) = (status = 'rejected')`,
    ),
  ],
);

export type BookingRow = typeof taxiBusBookings.$inferSelect;
