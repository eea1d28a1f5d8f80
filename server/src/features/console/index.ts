import type { Feature, Services } from '../../feature';
import type { Auth } from '../auth';
import type { Payments } from '../payments';
import type { Tickets } from '../tickets';
import type { Subscriptions } from '../subscriptions';
import type { CheckIn } from '../checkin';
import type { TaxiBus } from '../taxibus';
import type { Chat } from '../chat';

export function createConsole(
  parts: Services & {
    auth: Auth;
    payments: Payments;
    tickets: Tickets;
    subscriptions: Subscriptions;
    checkIn: CheckIn;
    taxiBus: TaxiBus;
    chat: Chat;
  },
): Feature {
  void parts;
  return {};
}
