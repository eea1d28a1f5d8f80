import type { CheckInTrip, DisputeReason, Place } from '@halto/contract';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../db/tables';

/** An amount that no longer changes. A day has a second one only if a trip came late. */
export const checkInBills = pgTable(
  'checkin_bills',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tariffDay: date().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    status: text({ enum: ['due', 'refused', 'paid'] }).notNull(),
  },
  table => [
    index('checkin_bills_user').on(table.userId),
    index('checkin_bills_unpaid')
      .on(table.userId)
      .where(sql`status <> 'paid'`),
  ],
);

export const checkInTrips = pgTable(
  'checkin_trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    number: text().notNull(),
    status: text().$type<CheckInTrip['status']>().notNull(),
    disputeReason: text().$type<DisputeReason>(),
    tariffDay: date().notNull(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    startPlace: jsonb().$type<Place>().notNull(),
    /** The last known stop, which is the end stop once the trip is over. */
    lastPlace: jsonb().$type<Place>().notNull(),
    /** When the rider reached it. A ticket has to last until then, not until they check out. */
    lastSeenAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }),
    /** In the order of entering. This is all that is kept of the stops on the way. */
    zones: text().array().notNull(),
    /** `no_ride` until a second stop is reached. */
    exemption: text().$type<NonNullable<CheckInTrip['exemption']>>(),
    fareCents: integer(),
    currency: text().notNull(),
    billId: uuid(),
  },
  table => [
    index('checkin_trips_user').on(table.userId, table.tariffDay),
    index('checkin_trips_open')
      .on(table.status, table.startAt)
      .where(sql`status <> 'billed'`),
    uniqueIndex('checkin_trips_one_active')
      .on(table.userId)
      .where(sql`status = 'active'`),
  ],
);

export type TripRow = typeof checkInTrips.$inferSelect;
export type BillRow = typeof checkInBills.$inferSelect;
