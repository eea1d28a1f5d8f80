import type { CheckInTrip, DisputeReason, Place } from '@halto/contract';
import type { Hop, Product, TripMade } from '@halto/planner';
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
import { ownerId } from '../../db/tables';

/** An amount that no longer changes. A day has a second one only if a trip came late. */
export const checkInBills = pgTable(
  'checkin_bills',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId().notNull(),
    tariffDay: date().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    /** With `no_method` it is owed like a refused one, but no charge was tried. */
    status: text({ enum: ['due', 'refused', 'no_method', 'paid'] }).notNull(),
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
    userId: ownerId().notNull(),
    number: text().notNull(),
    status: text().$type<CheckInTrip['status']>().notNull(),
    disputeReason: text().$type<DisputeReason>(),
    tariffDay: date().notNull(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    startPlace: jsonb().$type<Place>().notNull(),
    /** The last known stop, which is the end stop once the trip is over. */
    lastPlace: jsonb().$type<Place>().notNull(),
    /** When the rider reached it. */
    lastSeenAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }),
    /** The stops on the way and the runs that fit them, until the trip has ended or is settled. */
    hops: jsonb().$type<Hop[]>(),
    /** What is charged for. This is all that is kept of the way. */
    rides: jsonb().$type<TripMade[]>(),
    /** In place of both, on a trip that was stored before halts were matched to runs. */
    zones: text().array().notNull().default([]),
    /** `no_ride` until it ends with one. */
    exemption: text().$type<NonNullable<CheckInTrip['exemption']>>(),
    /** The prices at check-in, until it is billed. */
    products: jsonb().$type<Product[]>(),
    fareCents: integer(),
    /** The name of a ticket that covers all or some of it. */
    coveredBy: text(),
    currency: text().notNull(),
    billId: uuid(),
  },
  table => [
    index('checkin_trips_user').on(table.userId, table.tariffDay),
    index('checkin_trips_number').on(table.number),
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
