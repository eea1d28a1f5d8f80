import type { Journey, Ticket } from '@halto/contract';

export type TicketsTab = 'wallet' | 'checkIn' | 'monthly';

export type TicketsRoutes = {
  Tickets: { tab?: TicketsTab } | undefined;
  BuyTicket: { journey: Journey };
  Ticket: { ticket: Ticket };
};
