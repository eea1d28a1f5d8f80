import type { Journey } from '@halto/contract';

export type TicketsRoutes = { Tickets: undefined; BuyTicket: { journey: Journey } };
