import type { Feature, Services } from '../../feature';
import type { Payments } from '../payments';
import type { Planning } from '../planning';

export type Tickets = Feature & { onSale: boolean };

export function createTickets(
  parts: Services & { payments: Payments; planning: Planning },
): Tickets {
  void parts;
  return { onSale: false };
}
