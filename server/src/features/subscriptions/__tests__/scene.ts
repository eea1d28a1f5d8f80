import { subscriptionsApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { startShop, type Shop } from '../../../../../test/server/sales';
import { TEST_START } from '../../../../../test/server/testDay';
import { subscriptions } from '../tables';

export const [JANUARY, FEBRUARY, MARCH] = ['2027-01-01', '2027-02-01', '2027-03-01'];

export let shop: Shop;
export let rider: SignedInClient;

/** One shop for the file, and a new rider for each test. */
export function setUpScene() {
  beforeAll(async () => {
    shop = await startShop();
  });
  beforeEach(async () => {
    shop.clock.set(TEST_START);
    await Promise.all([shop.store.reset(), shop.db.delete(subscriptions)]);
    rider = await shop.signIn();
  });
  afterAll(() => shop.close());
}

export const setClock = (time: string) => shop.clock.set(`2027-${time}+01:00`);
export const read = async (owner = rider) =>
  (await owner.call(subscriptionsApi.read)).subscription!;
export const cancel = async () => rider.call(subscriptionsApi.cancel, { params: await read() });
export const order = (startMonth: string) =>
  rider.call(subscriptionsApi.order, { body: { startMonth } });
export const payDue = async () =>
  rider.call(subscriptionsApi.redeem, {
    body: { receipt: await shop.pay('monthly'), orderId: (await read()).id },
  });
export const charges = () =>
  [...shop.store.provider.charges.values()].map(charge => charge.outcome);
export const warnings = () =>
  shop.inbox.messages.filter(
    mail => mail.to === rider.user.email && mail.subject.includes('not paid'),
  );
export const covers = (day: string) =>
  shop.app.features.subscriptions.covers(shop.db, rider.user.id, new Date(day));

export async function runJobsAt(time: string) {
  setClock(time);
  await shop.runJobs();
}
