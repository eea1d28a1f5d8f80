import type { Services } from '../../feature';
import type { Auth } from '../auth';
import type { Carshare } from '../carshare';
import type { CheckIn } from '../checkin';
import type { Payments } from '../payments';
import type { Subscriptions } from '../subscriptions';
import type { TaxiBus } from '../taxibus';
import type { Tickets } from '../tickets';

export interface DeletionParts extends Services {
  auth: Auth;
  carshare: Carshare;
  checkIn: CheckIn;
  payments: Payments;
  subscriptions: Subscriptions;
  taxiBus: TaxiBus;
  tickets: Tickets;
}
