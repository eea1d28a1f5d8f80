import { z } from 'zod';
import { centsSchema, instantSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';
import { monthSchema } from './months';
import { receiptClaimSchema } from './payments';

export const subscriptionOfferSchema = z.object({
  productName: z.string(),
  priceCents: centsSchema,
  currency: z.string(),
  currentMonth: monthSchema,
  startMonths: z.array(monthSchema).min(1),
});
export type SubscriptionOffer = z.infer<typeof subscriptionOfferSchema>;

export const monthTicketSchema = z.object({
  month: monthSchema,
  validFrom: instantSchema,
  validUntil: instantSchema,
  barcode: z.string(),
});
export type MonthTicket = z.infer<typeof monthTicketSchema>;

export const subscriptionSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  /** The number in its barcodes. */
  externalRef: z.string(),
  ...subscriptionOfferSchema.pick({ productName: true, priceCents: true, currency: true }).shape,
  /** While `priceCents` is a rise that is not yet in force: what the months before `until` cost. */
  formerPrice: z.object({ cents: centsSchema, until: monthSchema }).nullish(),
  status: z.enum(['pending', 'active', 'cancelling', 'ended', 'payment_failed']),
  startMonth: monthSchema,
  /** Null until the first payment. */
  lastPaidMonth: monthSchema.nullable(),
  /** The month that a receipt would pay for now. */
  dueMonth: monthSchema.nullable(),
  /** A month to come that was paid before the rider cancelled, and that staff refund. */
  refundMonth: monthSchema.nullable(),
  /** The current month's, if it is paid. */
  barcode: z.string().nullable(),
  /** The paid months from the current one on, so that a phone needs no signal on the 1st. */
  tickets: z.array(monthTicketSchema),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionsApi = {
  offer: endpoint({
    method: 'get',
    path: '/subscription-offer',
    summary: 'The monthly ticket, its price and the months in which it can start',
    access: 'public',
    response: subscriptionOfferSchema,
  }),
  read: endpoint({
    method: 'get',
    path: '/subscriptions/current',
    summary: "The customer's latest subscription",
    access: 'customer',
    response: z.object({ subscription: subscriptionSchema.nullable() }),
  }),
  order: endpoint({
    method: 'post',
    path: '/subscriptions',
    summary:
      'Order the monthly ticket, which is pending until its receipt comes, unless its month is paid already',
    access: 'customer',
    body: z.object({ startMonth: monthSchema }),
    response: subscriptionSchema,
    status: 201,
  }),
  redeem: endpoint({
    method: 'post',
    path: '/subscriptions/receipts',
    summary: 'Pay the month that is due with a receipt. Safe to repeat',
    access: 'customer',
    body: receiptClaimSchema,
    response: subscriptionSchema,
  }),
  renew: endpoint({
    method: 'post',
    path: '/subscriptions/{id}/renew',
    summary:
      "Charge the month that is due to a stored payment method, at the subscriber's own price",
    access: 'customer',
    params: uuidParamsSchema,
    response: subscriptionSchema,
  }),
  reportRefusal: endpoint({
    method: 'post',
    path: '/subscriptions/{id}/refusal',
    summary: 'Note that the payment of the month that is due was refused',
    access: 'customer',
    params: uuidParamsSchema,
    response: subscriptionSchema,
  }),
  cancel: endpoint({
    method: 'post',
    path: '/subscriptions/{id}/cancel',
    summary: 'End the subscription with the current month',
    access: 'customer',
    params: uuidParamsSchema,
    response: subscriptionSchema,
  }),
  resume: endpoint({
    method: 'post',
    path: '/subscriptions/{id}/resume',
    summary: 'Take a cancellation back before it takes effect',
    access: 'customer',
    params: uuidParamsSchema,
    response: subscriptionSchema,
  }),
};
