import { isSameCarPrice, rentalsOverlap, type CarBooking, type CarOrder } from '@halto/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import type { Listing } from '../../stations';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { grantOf, linkOf, openAccess, type Access } from '../link/access';
import { checkSearch, offerFor } from '../offers/rentals';
import { OperatorFault, type BookableOption } from '../operator/CarshareOperator';
import { refusal } from '../refusals';
import { carBookings, linkedAccounts, type BookingRow } from '../tables';
import { confirm } from './confirm';
import { checkBooking } from './follow';
import { lockBookingsOf, storedBooking } from './queries';
import { record } from './record';
import { endTurn, newTurn, type Turn } from './turns';
import { timesOf, toBooking } from './view';

interface Order extends CarOrder {
  userId: string;
  idempotencyKey: string;
}

type NewRow = typeof carBookings.$inferInsert;

function choiceHashOf({ secrets }: Context, order: Order): string {
  const choice = [order.stationId, order.carId, new Date(order.pickUpAt), new Date(order.returnAt)];
  return secrets.hash('car choice', JSON.stringify(choice));
}

/** The booking that the order's key has made already. Refuses if one in doubt is in the way. */
async function findEarlier(
  context: Context,
  db: Queryable,
  order: Order,
): Promise<BookingRow | undefined> {
  const hasKey = eq(carBookings.idempotencyKey, order.idempotencyKey);
  const rows = await db
    .select()
    .from(carBookings)
    .where(
      and(eq(carBookings.userId, order.userId), or(hasKey, eq(carBookings.status, 'confirming'))),
    );

  const earlier = rows.find(row => row.idempotencyKey === order.idempotencyKey);
  if (earlier && earlier.choiceHash !== choiceHashOf(context, order))
    throw refusal(context, 'key_reused');

  if (!earlier && rows.some(row => rentalsOverlap(timesOf(row), order)))
    throw refusal(context, 'booking_unsettled');
  return earlier;
}

async function agreedOffer(
  context: Context,
  access: Access,
  listing: Listing,
  order: Order,
): Promise<BookableOption> {
  const offer = await offerFor(context, access, listing, order);
  if (!isSameCarPrice(offer.price, order.price)) throw refusal(context, 'price_changed');
  return offer;
}

function draftRow(
  context: Context,
  order: Order,
  { station }: Listing,
  offer: BookableOption,
): Omit<NewRow, 'externalId'> {
  const { profile, clock } = context;
  const { id, name, address, lat, lon } = station;
  const now = clock.now();

  return {
    userId: order.userId,
    provider: profile.provider,
    idempotencyKey: order.idempotencyKey,
    choiceHash: choiceHashOf(context, order),
    reference: offer.reference,
    // TOMP's rule for a booking that lists no legs. One that does will say so.
    legId: offer.reference,
    status: 'confirming',
    operator: profile.name,
    operatorPhone: profile.phone,
    station: { id, name, address, lat, lon },
    car: offer.car,
    pickUpAt: new Date(order.pickUpAt),
    returnAt: new Date(order.returnAt),
    distanceKm: order.distanceKm,
    price: offer.price,
    cancellation: profile.cancellation,
    createdAt: now,
    checkedAt: now,
    nextCheckAt: now,
  };
}

/** Gives null if a request with the same key got there first. */
function insertOnce(context: Context, order: Order, draft: NewRow): Promise<Turn | null> {
  return context.db.transaction(async transaction => {
    await lockBookingsOf(transaction, order.userId);
    if (await findEarlier(context, transaction, order)) return null;

    // The link may have gone while the operator made its offer.
    const [link] = await transaction
      .select()
      .from(linkedAccounts)
      .where(linkOf(context, order.userId));
    grantOf(context, link, draft.externalId);

    const turn = newTurn(context.clock.now());
    const [row] = await transaction
      .insert(carBookings)
      .values({ ...draft, ...turn })
      .returning();
    return { ...row, ...turn };
  });
}

/** A booking that may exist is never reported as failed: it stays `confirming` for the job. */
function leaveInDoubt({ log }: Context, row: BookingRow, error: unknown): BookingRow {
  if (!(error instanceof OperatorFault)) throw error;

  log.warn({ err: error, booking: row.id }, 'The outcome of a car booking is not known yet');
  return row;
}

async function confirmNew(context: Context, access: Access, turn: Turn): Promise<BookingRow> {
  try {
    const changes = await confirm(context, access, turn, 'first');
    // Ending the turn in the same write spares the waiting rider a commit.
    return await record(context, turn, { ...changes, turnEndsAt: null });
  } catch (error) {
    await endTurn(context, turn);
    return leaveInDoubt(context, turn, error);
  }
}

function unlessFailed(context: Context, row: BookingRow): BookingRow {
  if (row.failure) throw refusal(context, row.failure);
  return row;
}

async function bookAgain(
  context: Context,
  earlier: BookingRow,
  deadline: AbortSignal,
): Promise<CarBooking> {
  const row =
    earlier.status === 'confirming'
      ? await checkBooking(context, earlier, deadline).catch((error: unknown) =>
          leaveInDoubt(context, earlier, error),
        )
      : earlier;
  return storedBooking(context, unlessFailed(context, row));
}

export async function book(
  context: Context,
  order: Order,
  deadline = startDeadline(),
): Promise<CarBooking> {
  const earlier = await findEarlier(context, context.db, order);
  if (earlier) return bookAgain(context, earlier, deadline);

  const listing = checkSearch(context, order);
  const access = await openAccess(context, order, deadline);

  const offer = await agreedOffer(context, access, listing, order).catch(async (error: unknown) => {
    // Whoever took the car may be a request with this very key.
    if (await findEarlier(context, context.db, order)) return null;
    throw error;
  });
  const draft = offer && {
    ...draftRow(context, order, listing, offer),
    externalId: access.externalId,
  };
  const turn = draft && (await insertOnce(context, order, draft));
  if (!turn) return book(context, order, deadline);

  return toBooking(context, unlessFailed(context, await confirmNew(context, access, turn)), true);
}
