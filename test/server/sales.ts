import { tariffSchema } from '@halto/planner';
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
