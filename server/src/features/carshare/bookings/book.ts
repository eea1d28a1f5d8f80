import {
  chosenTimesProblem,
  isSameCarPrice,
  rentalsOverlap,
  type CarBooking,
  type CarOrder,
} from '@halto/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import type { Listing } from '../../stations';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { grantOf, linkOf, openAccess, type Access } from '../link/access';
import { checkSearch, offerFor } from '../offers/rentals';
import { OperatorFault, type BookableOption } from '../operator/CarshareOperator';
import { customRefusal, describeFailure, refusal } from '../refusals';
import { carBookings, linkedAccounts, type BookingRow } from '../tables';
import { saveChanges } from './changes';
import { confirm } from './confirm';
import { newLease, releaseLease, type Lease } from './lease';
import { lockBookingsOf, storedBooking, timesOf, toBooking } from './queries';
import { reconcileBooking } from './reconcile';

interface Order extends CarOrder {
  userId: string;
  idempotencyKey: string;
}

type NewRow = typeof carBookings.$inferInsert;
type Insertion = { lease: Lease } | { earlier: BookingRow };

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

function draftRow(
  context: Context,
  order: Order,
  { externalId, language }: Access,
  { station }: Listing,
  offer: BookableOption,
): NewRow {
  const { profile, clock } = context;
  const { id, name, address, lat, lon } = station;
  const now = clock.now();

  return {
    userId: order.userId,
    provider: profile.provider,
    externalId,
    idempotencyKey: order.idempotencyKey,
    choiceHash: choiceHashOf(context, order),
    reference: offer.reference,
    // TOMP's rule for a booking that lists no legs. One that does will say so.
    legId: offer.reference,
    status: 'confirming',
    language,
    operator: profile.name,
    operatorPhone: profile.phone,
    station: { id, name, address, lat, lon },
    car: offer.car,
    typeId: offer.typeId,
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

/** Stores the booking under a lease, unless a request with the same key got there first. */
function insertOnce(context: Context, order: Order, draft: NewRow): Promise<Insertion> {
  return context.db.transaction(async transaction => {
    await lockBookingsOf(transaction, order.userId);
    const earlier = await findEarlier(context, transaction, order);
    if (earlier) return { earlier };

    // The link may have gone while the operator made its offer.
    const [link] = await transaction
      .select()
      .from(linkedAccounts)
      .where(linkOf(context, order.userId));
    grantOf(context, link, draft.externalId);

    const claim = newLease(context.clock.now());
    const [row] = await transaction
      .insert(carBookings)
      .values({ ...draft, ...claim })
      .returning();
    return { lease: { ...row, ...claim } };
  });
}

/** A booking that may exist is never reported as failed: it stays `confirming` for the job. */
function leaveInDoubt({ log }: Context, row: BookingRow, error: unknown): BookingRow {
  if (!(error instanceof OperatorFault)) throw error;

  log.warn({ err: error, booking: row.id }, 'The outcome of a car booking is not known yet');
  return row;
}

async function confirmNew(context: Context, access: Access, lease: Lease): Promise<BookingRow> {
  try {
    const changes = await confirm(context, access, lease, 'first');
    // Releasing the lease in the same write spares the waiting rider a commit.
    return await saveChanges(context, lease, { ...changes, leaseEndsAt: null });
  } catch (error) {
    await releaseLease(context, lease);
    return leaveInDoubt(context, lease, error);
  }
}

function unlessFailed(row: BookingRow): BookingRow {
  if (!row.failure) return row;

  const { code, message } = describeFailure(row.failure, row.operator);
  throw customRefusal(code, message);
}

async function answerRepeat(
  context: Context,
  earlier: BookingRow,
  deadline: AbortSignal,
): Promise<CarBooking> {
  const row =
    earlier.status === 'confirming'
      ? await reconcileBooking(context, earlier, deadline).catch((error: unknown) =>
          leaveInDoubt(context, earlier, error),
        )
      : earlier;
  return storedBooking(context, unlessFailed(row));
}

/** A request with the same key may overtake this one at any step. Both then give its booking. */
export async function book(context: Context, order: Order): Promise<CarBooking> {
  const deadline = startDeadline();
  const earlier = await findEarlier(context, context.db, order);
  if (earlier) return answerRepeat(context, earlier, deadline);

  const listing = checkSearch(context, order, chosenTimesProblem);
  const access = await openAccess(context, order, deadline);

  let offer: BookableOption;
  try {
    offer = await offerFor(context, access, listing, order);
    if (!isSameCarPrice(offer.price, order.price)) throw refusal(context, 'price_changed');
  } catch (error) {
    // Whoever took the car may be a request with this very key.
    const madeMeanwhile = await findEarlier(context, context.db, order);
    if (madeMeanwhile) return answerRepeat(context, madeMeanwhile, deadline);
    throw error;
  }

  const stored = await insertOnce(context, order, draftRow(context, order, access, listing, offer));
  if ('earlier' in stored) return answerRepeat(context, stored.earlier, deadline);

  const row = await confirmNew(context, access, stored.lease);
  return toBooking(context, unlessFailed(row), true);
}
