import {
  DEFAULT_LANGUAGE,
  priceForPassengers,
  t,
  ticketPeriod,
  type Ticket,
  type TicketOffer,
  type TicketOrder,
  type TicketProduct,
  type ZoneSpan,
} from '@halto/contract';
import { shownProductName } from '@halto/planner';
import { subDays, subHours } from 'date-fns';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { inLanguage } from '../../language';
import { lockSales, newTicketNumber } from '../payments';
import { tickets } from './tables';
import { countUsable, toTicket } from './wallet';

const MOST_UNPAID_ORDERS_A_DAY = 100;
const MOST_USABLE_TICKETS = 200;
// A receipt that comes even later is put on the list of refunds.
const UNPAID_ORDER_DAYS = 90;

export function orderTicket(
  { db, clock, region }: Services,
  userId: string,
  offer: TicketOffer,
  order: TicketOrder,
): Promise<Ticket> {
  const { productCode, productName, validity } = chosenProduct(offer, order);
  const { tariffZoneFrom, tariffZoneTo, zones, currency } = offer;
  const now = clock.now();
  const wantedFrom = order.start === 'now' ? now : new Date(offer.departAt);

  return db.transaction(async tx => {
    await lockSales(tx, userId);
    await checkLimits(tx, userId, now);

    const [row] = await tx
      .insert(tickets)
      .values({
        userId,
        number: newTicketNumber(),
        productCode,
        productName: inLanguage(DEFAULT_LANGUAGE, () =>
          shownProductName(region.tariff, productName),
        ),
        passengers: order.passengers,
        priceCents: order.priceCents,
        currency,
        span: { tariffZoneFrom, tariffZoneTo, zones },
        validity,
        ...ticketPeriod(validity, { wantedFrom, now, timeZone: region.timeZone }),
        status: 'pending',
        orderedAt: now,
      })
      .returning();
    return toTicket(region, row, userId);
  });
}

function chosenProduct({ products }: TicketOffer, order: TicketOrder): TicketProduct {
  const product = products.find(({ productCode }) => productCode === order.productCode);
  if (!product) throw new ApiError(422, 'product_unfit', t('tickets.refusal.unfit'));

  const price = priceForPassengers(product, order.passengers);
  if (price === null)
    throw new ApiError(422, 'product_unfit', t('tickets.refusal.unfitPassengers'));
  if (price !== order.priceCents)
    throw new ApiError(409, 'price_changed', t('tickets.refusal.priceChanged'));
  return product;
}

async function checkLimits(tx: Queryable, userId: string, now: Date): Promise<void> {
  const unpaid = await tx.$count(
    tickets,
    and(
      eq(tickets.userId, userId),
      isNull(tickets.paymentId),
      gt(tickets.orderedAt, subHours(now, 24)),
    ),
  );
  if (unpaid >= MOST_UNPAID_ORDERS_A_DAY) {
    throw new ApiError(429, 'too_many_orders', t('tickets.refusal.tooManyOrders'));
  }
  if ((await countUsable(tx, userId, now)) >= MOST_USABLE_TICKETS) {
    throw new ApiError(
      409,
      'wallet_full',
      t('tickets.refusal.walletFull', { most: MOST_USABLE_TICKETS }),
    );
  }
}

export async function failTicket(
  { db, region }: Services,
  userId: string,
  id: string,
): Promise<Ticket> {
  const isOwn = and(eq(tickets.id, id), eq(tickets.userId, userId));
  await db
    .update(tickets)
    .set({ status: 'failed' })
    .where(and(isOwn, eq(tickets.status, 'pending')));

  const [row] = await db.select().from(tickets).where(isOwn);
  if (!row) throw new ApiError(404, 'unknown_ticket', t('tickets.refusal.unknown'));
  return toTicket(region, row, userId);
}

export async function dropUnpaidOrders(db: Queryable, now: Date): Promise<void> {
  await db
    .delete(tickets)
    .where(and(isNull(tickets.paymentId), lt(tickets.orderedAt, subDays(now, UNPAID_ORDER_DAYS))));
}

const NO_ZONES: ZoneSpan = { tariffZoneFrom: '', tariffZoneTo: '', zones: [] };

/** Keeps what was sold, but not to whom or for where. The barcode goes as it names the zones. */
export async function anonymiseTickets(tx: Queryable, userId: string): Promise<void> {
  const isOwn = eq(tickets.userId, userId);

  await lockSales(tx, userId);
  await tx.delete(tickets).where(and(isOwn, isNull(tickets.paymentId)));
  await tx.update(tickets).set({ userId: null, span: NO_ZONES, barcode: null }).where(isOwn);
}
