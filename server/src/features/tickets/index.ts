import { ticketsApi, type TicketOffer } from '@halto/contract';
import type { Queryable } from '../../db/database';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { salesUnavailable } from '../payments';
import type { Planning } from '../planning';
import { redeemTicket, type TicketDeps } from './issue';
import { createOfferMaker } from './offers';
import { anonymiseTickets, dropUnpaidOrders, failTicket, orderTicket } from './orders';
import { completeTicketRefunds, findTickets, refundTicket, type FoundTicket } from './staff';
import { countUsable, readHeld, readWallet } from './wallet';

export type { FoundTicket } from './staff';
export type { HeldTicket } from './wallet';

export interface Tickets extends Feature {
  onSale: boolean;
  /** For staff: by a ticket's number or a customer's address. */
  find(search: string): Promise<FoundTicket[]>;
  /** For staff: pays the ticket back and removes its barcode. Safe to repeat. */
  refund(ticketId: string): Promise<void>;
  countUsable(userId: string): Promise<number>;
  /** Some customers' issued tickets that are valid at any time of a period. */
  heldBy: typeof readHeld;
  /** For deleting an account. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createTickets(deps: TicketDeps & { planning: Planning }): Tickets {
  const { db, clock, region, payments, planning } = deps;
  const onSale = payments.available && Boolean(region.tariff?.products.length);
  const makeOffer = createOfferMaker(region);

  async function offerFor(ridesId: string): Promise<TicketOffer> {
    if (!onSale) throw salesUnavailable();
    return makeOffer(await planning.readJourney(ridesId));
  }

  function routes(api: Api): void {
    api.serve(ticketsApi.offer, ({ query }) => offerFor(query.ridesId));
    api.serve(ticketsApi.order, async ({ customer, body }) =>
      orderTicket(deps, customer.id, await offerFor(body.ridesId), body),
    );
    api.serve(ticketsApi.redeem, ({ customer, body }) => redeemTicket(deps, customer.id, body));
    api.serve(ticketsApi.reportRefusal, ({ customer, params }) =>
      failTicket(deps, customer.id, params.id),
    );
    api.serve(ticketsApi.list, ({ customer, query }) =>
      readWallet(deps, customer.id, query.cursor),
    );
  }

  return {
    onSale,
    find: search => findTickets(db, search),
    refund: ticketId => refundTicket(deps, ticketId),
    countUsable: userId => countUsable(db, userId, clock.now()),
    heldBy: readHeld,
    forget: anonymiseTickets,
    routes,
    cronJobs: [
      { name: 'drop_unpaid_orders', cron: '23 2 * * *', run: now => dropUnpaidOrders(db, now) },
      {
        name: 'complete_ticket_refunds',
        cron: '*/5 * * * *',
        run: () => completeTicketRefunds(deps),
      },
    ],
  };
}
