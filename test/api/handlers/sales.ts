import {
  monthAt,
  paymentsApi,
  startMonthsAt,
  subscriptionsApi,
  ticketPeriod,
  ticketsApi,
  type PaymentMethod,
  type Subscription,
  type Ticket,
} from '@halto/contract';
import { randomUUID } from 'node:crypto';
import type { Billing, Entitlement } from '../../../mobile/src/device/billing';
import { region } from '../../fixtures';
import {
  monthTicket,
  paymentMethods,
  subscriptionOf,
  subscriptionOffer,
  ticketOf,
  ticketOffer,
} from '../../fixtures/ticketing';
import { Refusal, type StandIn } from '../standIn';

export interface Sales {
  /** Makes the store refuse each payment. */
  refusePayment: boolean;
  /** The store, for a test to hand to the app. */
  billing: Billing;
  entitlements: Entitlement[];
  tickets: Ticket[];
  subscription: Subscription | null;
  paymentMethods: PaymentMethod[];
}

function verify(sales: Sales, receipt: string): Entitlement {
  const paid = sales.entitlements.find(entitlement => entitlement.receipt === receipt);
  if (!paid)
    throw new Refusal(422, 'receipt_invalid', 'The payment service does not know this payment.');
  return paid;
}

function serveTickets({ on, now }: StandIn, sales: Sales): void {
  const own = (userId: string): Ticket[] =>
    sales.tickets.filter(ticket => ticket.userId === userId);

  on(ticketsApi.offer, () => ticketOffer);
  on(ticketsApi.list, (_, user) => ({ tickets: own(user.id), older: null }));

  on(ticketsApi.order, ({ body }, user) => {
    const product = ticketOffer.products.find(
      ({ productCode }) => productCode === body.productCode,
    );
    if (!product) throw new Refusal(422, 'product_unfit', 'This ticket does not fit the journey.');

    const wantedFrom = body.start === 'now' ? now() : new Date(ticketOffer.departAt);
    const period = ticketPeriod(product.validity, {
      wantedFrom,
      now: now(),
      timeZone: region.timeZone,
    });
    const ticket = ticketOf(100 + sales.tickets.length, {
      ...body,
      userId: user.id,
      productName: product.productName,
      validFrom: period.validFrom.toISOString(),
      validUntil: period.validUntil.toISOString(),
      status: 'pending',
      barcode: null,
      paymentRef: null,
    });
    sales.tickets.unshift(ticket);
    return ticket;
  });

  on(ticketsApi.redeem, ({ body: { receipt, orderId } }, user) => {
    const { productCode } = verify(sales, receipt);
    const fits = (order: Ticket): boolean =>
      !order.paymentRef && order.productCode === productCode && order.id === (orderId ?? order.id);
    const ticket =
      own(user.id).find(({ paymentRef }) => paymentRef === receipt) ?? own(user.id).find(fits);

    if (!ticket) throw new Refusal(409, 'receipt_mismatch', 'This payment was for something else.');
    return Object.assign(ticket, {
      status: 'issued',
      barcode: `barcode-${ticket.id}`,
      paymentRef: receipt,
    });
  });

  on(ticketsApi.reportRefusal, ({ params }, user) => {
    const ticket = own(user.id).find(({ id }) => id === params.id);
    if (!ticket) throw new Refusal(404, 'unknown_ticket', 'This ticket does not exist.');
    return Object.assign(ticket, { status: 'failed' });
  });
}

function serveSubscription({ on, now }: StandIn, sales: Sales): void {
  const change = (changes: Partial<Subscription>): Subscription =>
    (sales.subscription = subscriptionOf({ ...sales.subscription, ...changes }));

  on(subscriptionsApi.offer, () => ({
    ...subscriptionOffer,
    currentMonth: monthAt(now(), region.timeZone),
    startMonths: startMonthsAt(now(), region.timeZone),
  }));
  on(subscriptionsApi.read, (_, user) => ({
    subscription: sales.subscription?.userId === user.id ? sales.subscription : null,
  }));
  on(subscriptionsApi.reportRefusal, () => change({ status: 'payment_failed' }));
  on(subscriptionsApi.cancel, () => change({ status: 'cancelling' }));
  on(subscriptionsApi.resume, () => change({ status: 'active' }));

  on(subscriptionsApi.order, ({ body: { startMonth } }, user) =>
    change(
      subscriptionOf({
        userId: user.id,
        status: 'pending',
        startMonth,
        dueMonth: startMonth,
        tickets: [],
      }),
    ),
  );

  on(subscriptionsApi.redeem, ({ body }) => {
    verify(sales, body.receipt);
    const month = sales.subscription?.dueMonth;
    return change(
      month
        ? { status: 'active', dueMonth: null, lastPaidMonth: month, tickets: [monthTicket(month)] }
        : {},
    );
  });
}

function serveMethods({ on }: StandIn, sales: Sales): void {
  const change = (methods: PaymentMethod[]): Pick<Sales, 'paymentMethods'> => ({
    paymentMethods: (sales.paymentMethods = methods),
  });
  const without = (id: string): PaymentMethod[] =>
    sales.paymentMethods.filter(method => method.id !== id);

  on(paymentsApi.listMethods, () => ({ paymentMethods: sales.paymentMethods }));
  on(paymentsApi.removeMethod, ({ params }) => change(without(params.id)));
  on(paymentsApi.addMethod, ({ body }) => {
    verify(sales, body.receipt);
    return change([paymentMethods[0], ...without(paymentMethods[0].id)]);
  });
}

export function install(standIn: StandIn): Sales {
  const sales: Sales = {
    refusePayment: false,
    entitlements: [],
    tickets: [],
    subscription: null,
    paymentMethods: [],
    billing: {
      restore: async () => sales.entitlements,
      async purchase(productCode, passengers) {
        if (sales.refusePayment) return { outcome: 'refused', reason: 'Your card was declined.' };

        const receipt = randomUUID();
        sales.entitlements.push({ productCode, passengers, receipt });
        return { outcome: 'paid', receipt };
      },
    },
  };

  for (const serve of [serveTickets, serveSubscription, serveMethods]) serve(standIn, sales);
  return sales;
}
