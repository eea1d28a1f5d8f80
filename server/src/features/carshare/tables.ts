import { DEFAULT_LANGUAGE, type CarBooking, type RentalTimes } from '@halto/contract';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

const customerAtProvider = {
  userId: ownerId().notNull(),
  provider: text().notNull(),
};

/** One row for each customer, so a new attempt voids the one before. */
export const linkAttempts = pgTable(
  'link_attempts',
  {
    ...customerAtProvider,
    stateHash: text().notNull(),
    /** The PKCE verifier and the nonce. */
    sealedChecks: text().notNull(),
    used: boolean().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.provider] })],
);

export const ONE_LINK_PER_OPERATOR_ACCOUNT = 'linked_accounts_external';

export const linkedAccounts = pgTable(
  'linked_accounts',
  {
    ...customerAtProvider,
    externalId: text().notNull(),
    /** Null once the link has expired. */
    sealedTokens: text(),
    expiryMailed: boolean().notNull().default(false),
    linkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.provider] }),
    unique(ONE_LINK_PER_OPERATOR_ACCOUNT).on(table.provider, table.externalId),
  ],
);

export type LinkRow = typeof linkedAccounts.$inferSelect;

/** What is left to do at the operator after a link has gone. It names no customer of ours. */
export const endedLinks = pgTable('ended_links', {
  id: uuid().primaryKey().defaultRandom(),
  provider: text().notNull(),
  sealedWork: text().notNull(),
  endedAt: timestamp({ withTimezone: true }).notNull(),
});

export type BookingFailure =
  | 'car_taken'
  | 'hold_expired'
  | 'hold_untraced'
  | 'customer_blocked'
  | 'booking_rejected'
  | 'other_station'
  | 'other_class'
  | 'other_times'
  | 'price_changed';

/** What a rider wrote goes to the operator, and is not kept here. */
export type StoredReport = CarBooking['reports'][number] & { key: string; arrived: boolean };

export const carBookings = pgTable(
  'car_bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...customerAtProvider,
    /** The operator account that it was made on. The customer may link another one later. */
    externalId: text().notNull(),
    idempotencyKey: text().notNull(),
    choiceHash: text().notNull(),
    reference: text().notNull(),
    legId: text().notNull(),
    status: text().$type<CarBooking['status']>().notNull(),

    /** What the operator is asked in, for good: in another, a car's class would seem to change. */
    language: text().notNull().default(DEFAULT_LANGUAGE),
    operator: text().notNull(),
    operatorPhone: text().notNull(),
    station: jsonb().$type<CarBooking['station']>().notNull(),
    car: jsonb().$type<CarBooking['car']>().notNull(),
    /** The operator's id for the car's type. Bookings made before it was kept have none. */
    typeId: text(),
    plate: text(),
    pickUpAt: timestamp({ withTimezone: true }).notNull(),
    returnAt: timestamp({ withTimezone: true }).notNull(),
    distanceKm: integer().notNull(),
    price: jsonb().$type<CarBooking['price']>().notNull(),
    cancellation: jsonb().$type<CarBooking['cancellation']>(),
    doors: text().$type<CarBooking['doors']>(),
    finalCost: jsonb().$type<CarBooking['finalCost']>(),
    sealedInstructions: text(),
    damages: jsonb().$type<CarBooking['damages']>(),
    chargePercent: integer(),
    reports: jsonb().$type<StoredReport[]>().notNull().default([]),
    operatorChanges: jsonb().$type<CarBooking['operatorChanges']>().notNull().default([]),

    failure: text().$type<BookingFailure>(),
    /** Refused within the request that made it, so to the rider it never was a booking. */
    refusedAtOnce: boolean().notNull().default(false),
    /** These two tell the rider's own doing from the operator's, also when a reply is lost. */
    cancelAskedAt: timestamp({ withTimezone: true }),
    askedTimes: jsonb().$type<RentalTimes>(),

    createdAt: timestamp({ withTimezone: true }).notNull(),
    endedAt: timestamp({ withTimezone: true }),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    nextCheckAt: timestamp({ withTimezone: true }),
    /** Who may talk to the operator about it; see bookings/lease.ts. */
    leaseId: uuid('turn_id'),
    leaseEndsAt: timestamp('turn_ends_at', { withTimezone: true }),
  },
  table => [
    unique('car_bookings_key').on(table.userId, table.idempotencyKey),
    index('car_bookings_due').on(table.nextCheckAt),
  ],
);

export type BookingRow = typeof carBookings.$inferSelect;
