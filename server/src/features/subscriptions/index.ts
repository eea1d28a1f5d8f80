import type { Feature, Services } from '../../feature';
import type { Payments } from '../payments';

export type Subscriptions = Feature & { onSale: boolean };

export function createSubscriptions(parts: Services & { payments: Payments }): Subscriptions {
  void parts;
  return { onSale: false };
}
