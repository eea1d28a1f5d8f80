import { tariffSchema } from '@halto/planner';
import type { RefundDue } from '@halto/server';
import { DEMO_TARIFF } from '../../dev/demo-region/tariff';
import { createLocalPayments, type LocalPayments } from '../../dev/server/payments';
import { payWith, type Pay } from './purchases';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

export interface Shop extends TestServer {
  store: LocalPayments;
  pay: Pay;
}

/** A test server that sells, through the local store. */
export async function startShop(options: TestServerOptions = {}): Promise<Shop> {
  const store = createLocalPayments({ tariff: tariffSchema.parse(DEMO_TARIFF) });
  const server = await startTestServer({ paymentProvider: store.provider, ...options });

  return { ...server, store, pay: payWith(store.sell) };
}

/** The steps of deleting an account that concern what it bought. */
export async function forgetCustomer({ db, app }: TestServer, userId: string): Promise<void> {
  const { tickets, subscriptions, payments } = app.features;

  await db.transaction(async tx => {
    for (const feature of [tickets, subscriptions, payments]) await feature.forget(tx, userId);
  });
}

/** The provider takes the money, and its answer never arrives. */
export function loseNextChargeAnswer({ store: { provider } }: Shop): void {
  const { charge } = provider;

  provider.charge = async request => {
    provider.charge = charge;
    await charge(request);
    throw new Error('The connection was lost.');
  };
}

export async function refundsDueTo(
  { app }: TestServer,
  email: string | null,
): Promise<RefundDue[]> {
  const refunds = await app.features.payments.listRefundsDue();
  return refunds.filter(refund => refund.email === email);
}
