import { z } from 'zod';
import { centsSchema, instantSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { journeyIdSchema, type Validity } from '../planning';
import { receiptClaimSchema } from './payments';
import { ticketPassengersSchema, ticketProductSchema } from './products';
import { validUntil } from './validity';

/** The one zone of a flat fare. */
export const WHOLE_NETWORK = 'all';

const zoneSpanSchema = z.object({
  tariffZoneFrom: z.string(),
  tariffZoneTo: z.string(),
  /** Each zone once, in the order in which they are reached. */
  zones: z.array(z.string()),
});
export type ZoneSpan = z.infer<typeof zoneSpanSchema>;

export const ticketOfferSchema = zoneSpanSchema.extend({
  /** When the first ride leaves and when the last one is expected to arrive. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  currency: z.string(),
  products: z.array(ticketProductSchema).min(1),
});
export type TicketOffer = z.infer<typeof ticketOfferSchema>;

export const ticketOrderSchema = z.object({
  ridesId: journeyIdSchema,
  productCode: z.string().max(100),
  passengers: ticketPassengersSchema,
  start: z.enum(['now', 'departure']),
  /** The price that the rider saw. If it is no longer the server's, the order is refused. */
  priceCents: centsSchema,
});
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

/** A ticket never starts in the past, so a slow payment costs the rider no minutes. */
export function ticketPeriod(
  validity: Validity,
  { wantedFrom, now, timeZone }: { wantedFrom: Date; now: Date; timeZone: string },
): { validFrom: Date; validUntil: Date } {
  const validFrom = wantedFrom > now ? wantedFrom : now;
  return { validFrom, validUntil: validUntil(validity, validFrom, timeZone) };
}

export const ticketSchema = zoneSpanSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  /** What a rider reads out to staff. */
  number: z.string(),
  productCode: z.string(),
  productName: z.string(),
  passengers: ticketPassengersSchema,
  priceCents: centsSchema,
  currency: z.string(),
  validFrom: instantSchema,
  validUntil: instantSchema,
  status: z.enum(['pending', 'issued', 'refunded', 'failed']),
  /** Only an issued ticket has one. */
  barcode: z.string().nullable(),
  paymentRef: z.string().nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const walletPageSchema = z.object({
  tickets: z.array(ticketSchema),
  /** The `cursor` of the next page. */
  older: z.uuid().nullable(),
});
export type WalletPage = z.infer<typeof walletPageSchema>;

export const ticketsApi = {
  offer: endpoint({
    method: 'get',
    path: '/ticket-offer',
    summary: "The products that fit a journey's rides, with their prices",
    access: 'public',
    query: z.object({ ridesId: journeyIdSchema }),
    response: ticketOfferSchema,
  }),
  order: endpoint({
    method: 'post',
    path: '/tickets',
    summary: 'Order a ticket, which is pending until its receipt comes',
    access: 'customer',
    body: ticketOrderSchema,
    response: ticketSchema,
    status: 201,
  }),
  redeem: endpoint({
    method: 'post',
    path: '/tickets/receipts',
    summary: 'Issue the ticket that a receipt paid for. Safe to repeat',
    access: 'customer',
    body: receiptClaimSchema,
    response: ticketSchema,
  }),
  reportRefusal: endpoint({
    method: 'post',
    path: '/tickets/{id}/refusal',
    summary: 'Mark a pending ticket as failed, since its payment was refused',
    access: 'customer',
    params: uuidParamsSchema,
    response: ticketSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/tickets',
    summary: 'Every ticket that has not run out and a page of those that have, latest end first',
    access: 'customer',
    query: z.object({ cursor: z.uuid().optional() }),
    response: walletPageSchema,
  }),
};
