import {
  paymentsApi,
  subscriptionsApi,
  ticketsApi,
  type PaymentMethod,
  type Refund,
  type Subscription,
  type Ticket,
} from '@halto/contract';
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Billing, Entitlement } from '../../../mobile/src/device/billing';
import {
  monthTicket,
  paymentMethods,
  subscriptionOf,
  subscriptionOffer,
  ticketOf,
  ticketOffer,
} from '../../fixtures/ticketing';
import { found, type StandIn } from '../standIn';

export interface Sales {
  /** Makes the store refuse each payment. */
  refusePayment: boolean;
  /** The store, for a test to hand to the app. */
  billing: Billing;
  entitlements: Entitlement[];
  tickets: Ticket[];
  subscription: Subscription | null;
  paymentMethods: PaymentMethod[];
  refunds: Refund[];
}

/** Any other receipt is a fault of the app, and fails the test. */
function assertFromStore({ entitlements }: Sales, receipt: string): void {
  assert(
    entitlements.some(paid => paid.receipt === receipt),
    'The store gave no such receipt.',
  );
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
    const ticket = ticketOf(100 + sales.tickets.length, {
      ...body,
      userId: user.id,
      productName: found(product).productName,
      validFrom: body.start === 'now' ? now().toISOString() : ticketOffer.departAt,
      status: 'pending',
      barcode: null,
      paymentRef: null,
    });
    sales.tickets.unshift(ticket);
    return ticket;
  });

  on(ticketsApi.redeem, ({ body: { receipt, orderId } }, user) => {
    assertFromStore(sales, receipt);
    const ticket = found(own(user.id).find(({ id }) => !orderId || id === orderId));
    return Object.assign(ticket, {
      status: 'issued',
      barcode: `barcode-${ticket.id}`,
      paymentRef: receipt,
    });
  });

  on(ticketsApi.reportRefusal, ({ params }, user) =>
    Object.assign(found(own(user.id).find(({ id }) => id === params.id)), { status: 'failed' }),
  );
}

function serveSubscription({ on }: StandIn, sales: Sales): void {
  const change = (changes: Partial<Subscription>): Subscription =>
    (sales.subscription = subscriptionOf({ ...sales.subscription, ...changes }));

  on(subscriptionsApi.offer, () => subscriptionOffer);
  on(subscriptionsApi.read, (_, user) => ({
    subscription: sales.subscription?.userId === user.id ? sales.subscription : null,
  }));
  on(subscriptionsApi.reportRefusal, () => change({ status: 'payment_failed' }));
  on(subscriptionsApi.renew, () => change(subscriptionOf()));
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
    assertFromStore(sales, body.receipt);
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
  on(paymentsApi.listRefunds, () => ({ refunds: sales.refunds }));
  on(paymentsApi.removeMethod, ({ params }) => change(without(params.id)));
  on(paymentsApi.addMethod, ({ body }) => {
    assertFromStore(sales, body.receipt);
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
    refunds: [],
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
