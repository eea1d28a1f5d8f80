import { subscriptionsApi, type Subscription } from '@halto/contract';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Api, Call } from '../../http/api';
import { cancel, noteRefusal, orderSubscription, readOffer, redeemMonth, resume } from './orders';
import { lockStanding, readSubscription, type SubscriptionParts } from './records';
import type { Standing } from './standing';

function unknownSubscription(): ApiError {
  return new ApiError(404, 'unknown_subscription', 'This monthly ticket does not exist any more.');
}

export function serveSubscriptions(api: Api, parts: SubscriptionParts): void {
  async function answer(userId: string): Promise<Subscription> {
    const subscription = await readSubscription(parts, userId);
    if (!subscription) throw unknownSubscription();
    return subscription;
  }

  async function change(
    { customer, params }: Call<typeof subscriptionsApi.cancel>,
    work: (tx: Queryable, standing: Standing) => Promise<void>,
  ): Promise<Subscription> {
    await parts.db.transaction(async tx => {
      const standing = await lockStanding(parts, tx, customer.id);
      if (standing?.id !== params.id) throw unknownSubscription();
      await work(tx, standing);
    });
    return answer(customer.id);
  }

  api.serve(subscriptionsApi.offer, () => readOffer(parts));
  api.serve(subscriptionsApi.read, async ({ customer }) => ({
    subscription: await readSubscription(parts, customer.id),
  }));

  api.serve(subscriptionsApi.order, async ({ customer, body }) => {
    await orderSubscription(parts, customer.id, body.startMonth);
    return answer(customer.id);
  });

  api.serve(subscriptionsApi.redeem, async ({ customer, body }) => {
    await redeemMonth(parts, customer.id, body);
    return answer(customer.id);
  });

  api.serve(subscriptionsApi.reportRefusal, call => change(call, noteRefusal));
  api.serve(subscriptionsApi.cancel, call =>
    change(call, (tx, standing) => cancel(parts, tx, standing)),
  );
  api.serve(subscriptionsApi.resume, call =>
    change(call, (tx, standing) => resume(parts, tx, standing)),
  );
}
