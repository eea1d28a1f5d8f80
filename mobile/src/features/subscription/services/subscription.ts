import {
  formatMonth,
  MONTHLY_PRODUCT,
  paymentsApi,
  subscriptionsApi,
  t,
  type Month,
  type Subscription,
} from '@halto/contract';
import { call, queueCall, refresh } from '../../../api';
import { createMirror } from '../../../api/mirror';
import { showToast } from '../../../components/ui';
import type { Billing } from '../../../device';
import { now } from '../../../store';
import { addPaymentMethod, purchase, type Redeem, type Sale } from '../../payments';
import { dueCents, isRunning } from '../utils/standing';

const mirror = createMirror({
  name: 'subscription',
  version: 1,
  endpoint: subscriptionsApi.read,
  request: {},
  signOutWarning: ({ subscription }) =>
    subscription && isRunning(subscription, now()) ? t('subscription.signOutWarning') : null,
});

export const { useSync: useSubscriptionSync, useAnswer: useSubscription } = mirror;

async function keep(subscription: Subscription): Promise<Subscription> {
  await mirror.update(() => ({ subscription }));
  void refresh(paymentsApi.listRefunds);
  return subscription;
}

export const redeemMonth: Redeem = async body => {
  const subscription = await call(subscriptionsApi.redeem, { body });
  // The card that paid is now the one that renews.
  void refresh(paymentsApi.listMethods);
  await keep(subscription);
};

async function pay(billing: Billing, { id }: Subscription): Promise<Sale> {
  const order = { productCode: MONTHLY_PRODUCT, passengers: 1, orderId: id };
  const sale = await purchase(billing, order, redeemMonth);

  if (sale.outcome === 'refused')
    await queueCall(subscriptionsApi.reportRefusal, { params: { id } });
  return sale;
}

export async function subscribe(billing: Billing, startMonth: Month): Promise<Sale> {
  const ordered = await keep(await call(subscriptionsApi.order, { body: { startMonth } }));
  if (ordered.dueMonth) return pay(billing, ordered);

  showToast(t('subscription.paidAlready', { month: formatMonth(startMonth) }));
  return { outcome: 'delivered' };
}

/** The payment sheet would take the new price, so it only stores a method for the server to charge. */
async function payFormerPrice(billing: Billing, { id }: Subscription): Promise<Sale> {
  const enrolment = await addPaymentMethod(billing);
  if (enrolment.outcome === 'delivered')
    await keep(await call(subscriptionsApi.renew, { params: { id } }));
  return enrolment;
}

/** Asks the server first: a renewal or another phone may have paid since the screen was drawn. */
export async function payDueMonth(billing: Billing): Promise<Sale> {
  const { subscription } = await call(subscriptionsApi.read);
  await mirror.update(() => ({ subscription }));
  if (!subscription?.dueMonth) return { outcome: 'dismissed' };

  const hasFormerPrice = dueCents(subscription) < subscription.priceCents;
  return hasFormerPrice ? payFormerPrice(billing, subscription) : pay(billing, subscription);
}

export async function cancelSubscription({ id }: Subscription): Promise<void> {
  await keep(await call(subscriptionsApi.cancel, { params: { id } }));
}

export async function resumeSubscription({ id }: Subscription): Promise<void> {
  await keep(await call(subscriptionsApi.resume, { params: { id } }));
}
