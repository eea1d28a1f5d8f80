import type { Tariff } from '@halto/planner';
import type { Services } from '../../feature';
import type { Payments } from '../payments';
import type { Realtime } from '../realtime';
import type { Subscriptions } from '../subscriptions';
import type { Tickets } from '../tickets';
import type { StopDirectory } from './stops';

export interface CheckInDeps extends Services {
  payments: Payments;
  realtime: Pick<Realtime, 'snapshot'>;
  subscriptions: Subscriptions;
  tickets: Tickets;
  stops: StopDirectory;
  /** Null when check-in is not on sale. */
  tariff: Tariff | null;
}
