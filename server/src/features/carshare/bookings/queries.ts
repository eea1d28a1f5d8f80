import {
  isOpenCarBooking,
  mayNeedCarInstructions,
  MOST_LISTED_CAR_BOOKINGS,
  t,
  type CarBooking,
} from '@halto/contract';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { advisoryLock } from '../../../db/locks';
import type { Services } from '../../../feature';
import { unseal } from '../link/sealed';
import { customRefusal, describeFailure } from '../refusals';
import { carBookings, linkedAccounts, type BookingRow } from '../tables';

export function timesOf(row: BookingRow): Pick<CarBooking, 'pickUpAt' | 'returnAt' | 'checkedAt'> {
  return {
    pickUpAt: row.pickUpAt.toISOString(),
    returnAt: row.returnAt.toISOString(),
    checkedAt: row.checkedAt.toISOString(),
  };
}

export function toBooking(
  { settings, secrets, clock }: Services,
  row: BookingRow,
  hasLink: boolean,
): CarBooking {
  // A booking outlives the connection to its operator.
  const profile = settings.carshare?.feed === row.provider ? settings.carshare.profile : null;
  const canceller = row.cancelAskedAt ? 'rider' : 'operator';
  const sealed = mayNeedCarInstructions({ ...row, ...timesOf(row) }, clock.now())
    ? row.sealedInstructions
    : null;
  const { access = [], advice = [] } = unseal(secrets, 'car instructions', sealed) ?? {};

  return {
    ...timesOf(row),
    id: row.id,
    status: row.status,
    reference: row.reference,
    operator: row.operator,
    operatorPhone: profile?.phone ?? row.operatorPhone,
    station: row.station,
    car: row.car,
    plate: row.plate,
    price: row.price,
    distanceKm: row.distanceKm,
    cancellation: row.cancellation,
    remoteAccess: profile?.remoteAccess ?? false,
    doors: row.status === 'started' ? row.doors : null,
    instructions: [...access, ...advice],
    damages: row.damages,
    chargePercent: row.chargePercent,
    reports: row.reports.filter(report => report.arrived).map(({ kind, at }) => ({ kind, at })),
    operatorChanges: row.operatorChanges,
    cancelledBy: row.status === 'cancelled' ? canceller : null,
    failure: row.failure && describeFailure(row.failure, row.operator),
    finalCost: row.finalCost,
    linked: hasLink && profile !== null,
  };
}

export interface BookingId {
  userId: string;
  id: string;
}

export const isLinkOfBooking = and(
  eq(linkedAccounts.userId, carBookings.userId),
  eq(linkedAccounts.provider, carBookings.provider),
  eq(linkedAccounts.externalId, carBookings.externalId),
);

export function bookingWith({ userId, id }: BookingId): SQL | undefined {
  return and(eq(carBookings.id, id), eq(carBookings.userId, userId));
}

/** Held while a booking is added or the link changes, so that each sees the other. */
export function lockBookingsOf(transaction: Queryable, userId: string): Promise<void> {
  return advisoryLock(transaction, `car bookings ${userId}`);
}

export async function openBookingRows(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<BookingRow[]> {
  const rows = await db
    .select()
    .from(carBookings)
    .where(and(eq(carBookings.userId, userId), isNull(carBookings.endedAt)));
  return rows.filter(row => isOpenCarBooking({ ...row, ...timesOf(row) }, now));
}

async function selectBookings(services: Services, where: SQL | undefined): Promise<CarBooking[]> {
  const rows = await services.db
    .select({ row: carBookings, tokens: linkedAccounts.sealedTokens })
    .from(carBookings)
    .leftJoin(linkedAccounts, isLinkOfBooking)
    .where(where)
    .orderBy(desc(isNull(carBookings.endedAt)), desc(carBookings.pickUpAt))
    .limit(MOST_LISTED_CAR_BOOKINGS);

  // One customer has one link, so its tokens need opening only once.
  const sealed = rows.find(({ tokens }) => tokens)?.tokens ?? null;
  const linkWorks = unseal(services.secrets, 'link tokens', sealed) !== null;
  return rows.map(({ row, tokens }) => toBooking(services, row, linkWorks && tokens !== null));
}

export function listBookings(services: Services, userId: string): Promise<CarBooking[]> {
  return selectBookings(
    services,
    and(eq(carBookings.userId, userId), eq(carBookings.refusedAtOnce, false)),
  );
}

/** Another customer's booking is refused just like one that does not exist. */
export async function storedBooking(services: Services, bookingId: BookingId): Promise<CarBooking> {
  const [booking] = await selectBookings(services, bookingWith(bookingId));
  if (!booking) throw customRefusal('booking_not_found', t('carBooking.notFound'));
  return booking;
}
