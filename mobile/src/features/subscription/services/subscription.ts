import {
  MONTHLY_PRODUCT,
  paymentsApi,
  subscriptionsApi,
  type Month,
  type Subscription,
} from '@halto/contract';
import { call, queueCall, refresh } from '../../../api';
import { createMirror } from '../../../api/mirror';
import type { Billing } from '../../../device';
import { now } from '../../../store';
import { purchase, type Redeem, type Sale } from '../../payments';
import { isRunning } from '../utils/standing';

const mirror = createMirror({
  name: 'subscription',
  version: 1,
  endpoint: subscriptionsApi.read,
  request: {},
  signOutWarning: ({ subscription }) =>
    subscription && isRunning(subscription, now())
      ? 'Your monthly ticket goes on, but you cannot show it on this phone until you sign in again.'
      : null,
});

export const { useSync: useSubscriptionSync, useAnswer: useSubscription } = mirror;

async function keep(subscription: Subscription): Promise<Subscription> {
  await mirror.update(() => ({ subscription }));
  return subscription;
}

export const redeemMonth: Redeem<Subscription> = async body => {
  const subscription = await call(subscriptionsApi.redeem, { body });
  // The card that paid is now the one that renews.
  void refresh(paymentsApi.listMethods);
  return keep(subscription);
};

async function pay(billing: Billing, { id }: Subscription): Promise<Sale<Subscription>> {
  const order = { productCode: MONTHLY_PRODUCT, passengers: 1, orderId: id };
  const sale = await purchase(billing, order, redeemMonth);

  if (sale.outcome === 'refused')
    await queueCall(subscriptionsApi.reportRefusal, { params: { id } });
  return sale;
}

export async function subscribe(billing: Billing, startMonth: Month): Promise<Sale<Subscription>> {
  return pay(billing, await keep(await call(subscriptionsApi.order, { body: { startMonth } })));
}

/** Asks the server first: a renewal or another phone may have paid since the screen was drawn. */
export async function payDueMonth(billing: Billing): Promise<Sale<Subscription>> {
  const { subscription } = await call(subscriptionsApi.read);
  await mirror.update(() => ({ subscription }));

  return subscription?.dueMonth ? pay(billing, subscription) : { outcome: 'dismissed' };
}

export async function cancelSubscription({ id }: Subscription): Promise<void> {
  await keep(await call(subscriptionsApi.cancel, { params: { id } }));
}

export async function resumeSubscription({ id }: Subscription): Promise<void> {
  await keep(await call(subscriptionsApi.resume, { params: { id } }));
}
