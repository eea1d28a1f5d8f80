import {
  ENROLMENT_PRODUCT,
  journeysApi,
  MONTHLY_PRODUCT,
  paymentsApi,
  subscriptionsApi,
  ticketsApi,
  type Month,
  type Subscription,
  type Ticket,
  type TicketOrder,
} from '@halto/contract';
import type { TestCard } from '../../dev/app/billing/testCards';
import type { PurchaseResult } from '../../mobile/src/device/billing';
import type { ApiClient } from './apiClient';

/** Pays at the local store and gives the receipt. */
export type Pay = (productCode: string, passengers?: number, card?: TestCard) => Promise<string>;

export function payWith(sell: (...sale: Required<Parameters<Pay>>) => unknown): Pay {
  return async (productCode, passengers = 1, card = 'approving') => {
    const result = (await sell(productCode, passengers, card)) as PurchaseResult;
    if (result.outcome !== 'paid') throw new Error(`The store did not sell ${productCode}.`);
    return result.receipt;
  };
}

export function payAt(backstage: {
  control(method: 'POST', path: string, body: object): Promise<unknown>;
}): Pay {
  return payWith((productCode, passengers, card) =>
    backstage.control('POST', '/payments/purchases', { productCode, passengers, card }),
  );
}

export async function findRides(
  client: ApiClient,
  from = 'marktplatz',
  to = 'campus',
): Promise<string> {
  const query = { from: `lindach:${from}`, to: `lindach:${to}` };
  const { journeys } = await client.call(journeysApi.plan, { query });
  if (!journeys[0]?.ridesId) throw new Error(`Nothing runs from ${from} to ${to}.`);
  return journeys[0].ridesId;
}

/** By default one single ticket for two zones, from now. */
export async function orderTicket(
  rider: ApiClient,
  order: Partial<TicketOrder> = {},
): Promise<Ticket> {
  const ridesId = order.ridesId ?? (await findRides(rider));
  return rider.call(ticketsApi.order, {
    body: {
      productCode: 'single.2',
      passengers: 1,
      start: 'now',
      priceCents: 340,
      ...order,
      ridesId,
    },
  });
}

export async function buyTicket(
  rider: ApiClient,
  pay: Pay,
  order: Partial<TicketOrder> = {},
): Promise<Ticket> {
  const { id, productCode, passengers } = await orderTicket(rider, order);
  return rider.call(ticketsApi.redeem, {
    body: { orderId: id, receipt: await pay(productCode, passengers) },
  });
}

export async function addCard(
  rider: ApiClient,
  pay: Pay,
  card: TestCard = 'approving',
): Promise<void> {
  await rider.call(paymentsApi.addMethod, {
    body: { receipt: await pay(ENROLMENT_PRODUCT, 1, card) },
  });
}

export async function subscribe(
  rider: ApiClient,
  pay: Pay,
  startMonth: Month,
): Promise<Subscription> {
  const { id } = await rider.call(subscriptionsApi.order, { body: { startMonth } });
  return rider.call(subscriptionsApi.redeem, {
    body: { orderId: id, receipt: await pay(MONTHLY_PRODUCT) },
  });
}
