import { OPEN_TAXIBUS_STATUSES, t, type TaxiBusBooking } from '@halto/contract';
import { shownName } from '@halto/planner';
import { subHours } from 'date-fns';
import { and, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { advisoryLock } from '../../db/locks';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

const MOST_LISTED = 100;
const MOST_LISTED_FOR_STAFF = 500;

export function bookingNumber(serial: number): string {
  return `TB-${serial}`;
}

export function reasonOf({ reason, cause, pickupStop, dropOffStop }: BookingRow): string | null {
  if (cause === 'pickupSkipped') return t('taxiBus.cause.stopSkipped', { stop: pickupStop });
  if (cause === 'dropOffSkipped') return t('taxiBus.cause.stopSkipped', { stop: dropOffStop });
  return cause ? t(`taxiBus.cause.${cause}`) : reason;
}

function describeBooking(row: BookingRow): Omit<TaxiBusBooking, 'userId'> {
  return {
    id: row.id,
    number: bookingNumber(row.number),
    journeyId: row.journeyId,
    legIndex: row.legIndex,
    passengers: row.passengers,
    bike: row.bike,
    status: row.status,
    reason: reasonOf(row),
    tripId: row.tripId,
    line: row.line,
    pickupStop: row.pickupStop,
    pickupAt: row.pickupAt.toISOString(),
    dropOffStop: row.dropOffStop,
    dropOffAt: row.dropOffAt.toISOString(),
  };
}

export function withShownNames(row: BookingRow): BookingRow {
  const { pickup, dropOff } = row.stopTranslations;

  return {
    ...row,
    pickupStop: shownName({ name: row.pickupStop, translations: pickup }),
    dropOffStop: shownName({ name: row.dropOffStop, translations: dropOff }),
  };
}

/** The app finds a ride's booking by the stops' names, so they must read as in a journey. */
export function describeToRider(row: BookingRow, userId: string): TaxiBusBooking {
  return { ...describeBooking(withShownNames(row)), userId };
}

/** Puts whatever changes one customer's bookings in a row, until the transaction ends. */
export function lockBookings(tx: Queryable, userId: string): Promise<void> {
  return advisoryLock(tx, `taxi-bus ${userId}`);
}

function isOpen(now: Date): SQL {
  return sql`(${inArray(bookings.status, OPEN_TAXIBUS_STATUSES)} and ${gt(bookings.pickupAt, now)})`;
}

export async function countOpen(db: Queryable, userId: string, now: Date): Promise<number> {
  return db.$count(bookings, and(eq(bookings.userId, userId), isOpen(now)));
}

export async function listBookings(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<TaxiBusBooking[]> {
  const rows = await db
    .select()
    .from(bookings)
    .where(eq(bookings.userId, userId))
    .orderBy(desc(isOpen(now)), desc(bookings.pickupAt), desc(bookings.number))
    .limit(MOST_LISTED);
  return rows.map(row => describeToRider(row, userId));
}

/** Staff name no `userId`. To a customer, another's booking does not exist. */
export interface BookingKey {
  id: string;
  userId?: string;
}

export async function findBooking(db: Queryable, { id, userId }: BookingKey): Promise<BookingRow> {
  const [row] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.id, id), userId ? eq(bookings.userId, userId) : undefined));
  if (!row) throw new ApiError(404, 'unknown_booking', t('taxiBus.refusal.unknownBooking'));
  return row;
}

/** A pick-up matters for an hour more, since its rider may still be waiting. */
export function isCurrent(now: Date): SQL {
  return gt(bookings.pickupAt, subHours(now, 1));
}

export async function countUnanswered(db: Queryable): Promise<number> {
  return db.$count(bookings, eq(bookings.status, 'requested'));
}

/** Address and name are null once the account is deleted. */
export type StaffBooking = Omit<TaxiBusBooking, 'userId'> & {
  email: string | null;
  displayName: string | null;
};

export async function listRequests(db: Queryable, now: Date): Promise<StaffBooking[]> {
  const rows = await db
    .select({ booking: bookings, email: users.email, displayName: users.displayName })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(isCurrent(now))
    .orderBy(desc(eq(bookings.status, 'requested')), bookings.pickupAt, bookings.number)
    .limit(MOST_LISTED_FOR_STAFF);
  return rows.map(({ booking, ...rider }) => ({ ...describeBooking(booking), ...rider }));
}
