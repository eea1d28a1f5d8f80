import { subscriptionsApi, t, type Subscription } from '@halto/contract';
import { shownProductName } from '@halto/planner';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Api, Call } from '../../http/api';
import { cancel, noteRefusal, orderSubscription, readOffer, redeemMonth, resume } from './orders';
import { lockState, readSubscription, type SubscriptionDeps } from './records';
import { renewNow } from './renewals';
import type { SubscriptionState } from './state';

function unknownSubscription(): ApiError {
  return new ApiError(404, 'unknown_subscription', t('subscription.refusal.unknown'));
}

export function serveSubscriptions(api: Api, deps: SubscriptionDeps): void {
  async function answer(userId: string): Promise<Subscription> {
    const subscription = await readSubscription(deps, userId);
    if (!subscription) throw unknownSubscription();
    return subscription;
  }

  async function change(
    { customer, params }: Call<typeof subscriptionsApi.cancel>,
    work: (tx: Queryable, state: SubscriptionState) => Promise<void>,
  ): Promise<Subscription> {
    await deps.db.transaction(async tx => {
      const state = await lockState(deps, tx, customer.id);
      if (state?.id !== params.id) throw unknownSubscription();
      await work(tx, state);
    });
    return answer(customer.id);
  }

  api.serve(subscriptionsApi.offer, () => {
    const offer = readOffer(deps);
    return { ...offer, productName: shownProductName(deps.region.tariff, offer.productName) };
  });
  api.serve(subscriptionsApi.read, async ({ customer }) => ({
    subscription: await readSubscription(deps, customer.id),
  }));

  api.serve(subscriptionsApi.order, async ({ customer, body }) => {
    await orderSubscription(deps, customer.id, body.startMonth);
    return answer(customer.id);
  });

  api.serve(subscriptionsApi.redeem, async ({ customer, body }) => {
    await redeemMonth(deps, customer.id, body);
    return answer(customer.id);
  });

  api.serve(subscriptionsApi.renew, async ({ customer, params }) => {
    const subscription = await answer(customer.id);
    if (subscription.id !== params.id) throw unknownSubscription();

    await renewNow(deps, subscription);
    return answer(customer.id);
  });

  api.serve(subscriptionsApi.reportRefusal, call => change(call, noteRefusal));
  api.serve(subscriptionsApi.cancel, call => change(call, (tx, state) => cancel(deps, tx, state)));
  api.serve(subscriptionsApi.resume, call => change(call, (tx, state) => resume(deps, tx, state)));
}
