import type { Feature, Services } from '../../feature';
import type { Payments } from '../payments';
import type { Planning } from '../planning';
import type { Subscriptions } from '../subscriptions';

export type CheckIn = Feature & { onSale: boolean };

export function createCheckIn(
  parts: Services & { payments: Payments; planning: Planning; subscriptions: Subscriptions },
): CheckIn {
  void parts;
  return { onSale: false };
}
