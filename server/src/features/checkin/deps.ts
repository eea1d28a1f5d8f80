import type { Tariff } from '@halto/planner';
import type { Services } from '../../feature';
import type { Payments } from '../payments';
import type { Subscriptions } from '../subscriptions';
import type { StopDirectory } from './stops';

export interface CheckInDeps extends Services {
  payments: Payments;
  subscriptions: Subscriptions;
  stops: StopDirectory;
  /** Null when check-in is not on sale. */
  tariff: Tariff | null;
}
