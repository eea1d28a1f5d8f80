import { ticketPeriod, WHOLE_NETWORK, type ReceiptClaim, type Ticket } from '@halto/contract';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Services } from '../../feature';
import { receiptUsed, type Payments, type Purchase } from '../payments';
import { tickets, type TicketRow } from './tables';
import { toTicket } from './wallet';

export type TicketDeps = Services & { payments: Payments };

export async function redeemTicket(
  deps: TicketDeps,
  userId: string,
  claim: ReceiptClaim,
): Promise<Ticket> {
  const paymentId = await deps.payments.redeem({
    ...claim,
    userId,
    async fulfil(tx, purchase, newPaymentId) {
      const order = await findOrder(tx, userId, purchase, claim.orderId);
      if (!order) return null;

      await issue(deps, tx, order, newPaymentId);
      return { description: order.productName };
    },
  });

  const [row] = await deps.db.select().from(tickets).where(eq(tickets.paymentId, paymentId));
  if (!row || (claim.orderId && claim.orderId !== row.id)) throw receiptUsed();
  return toTicket(deps.region, row, userId);
}

/** The newest unpaid order that fits. A failed one comes last: a receipt outweighs a refusal. */
async function findOrder(
  tx: Queryable,
  userId: string,
  purchase: Purchase,
  orderId?: string,
): Promise<TicketRow | undefined> {
  const [order] = await tx
    .select()
    .from(tickets)
    .where(
      and(
        eq(tickets.userId, userId),
        isNull(tickets.paymentId),
        orderId ? eq(tickets.id, orderId) : undefined,
        eq(tickets.productCode, purchase.productCode),
        eq(tickets.passengers, purchase.passengers),
        eq(tickets.priceCents, purchase.amountCents),
        eq(tickets.currency, purchase.currency),
      ),
    )
    .orderBy(eq(tickets.status, 'failed'), desc(tickets.orderedAt))
    .limit(1)
    .for('update');
  return order;
}

async function issue(
  { payments, clock, region }: TicketDeps,
  tx: Queryable,
  order: TicketRow,
  paymentId: string,
): Promise<void> {
  const { number, productCode, passengers, span } = order;
  const period = ticketPeriod(order.validity, {
    wantedFrom: order.validFrom,
    now: clock.now(),
    timeZone: region.timeZone,
  });
  const barcode = await payments.signBarcode({
    number,
    productCode,
    passengers,
    zones: span.zones.includes(WHOLE_NETWORK) ? undefined : span.zones,
    ...period,
  });

  await tx
    .update(tickets)
    .set({ status: 'issued', paymentId, barcode, ...period })
    .where(eq(tickets.id, order.id));
}
