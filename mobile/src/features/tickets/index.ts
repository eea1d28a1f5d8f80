import type { Feature } from '../../navigation';
import { TicketsBackground } from './components/TicketsBackground';
import { BuyTicketScreen } from './screens/BuyTicketScreen';
import { TicketScreen } from './screens/TicketScreen';
import { TicketsScreen } from './screens/TicketsScreen';

export const ticketsFeature: Feature = {
  screens: {
    Tickets: { component: TicketsScreen },
    BuyTicket: { component: BuyTicketScreen },
    Ticket: { component: TicketScreen },
  },
  Background: TicketsBackground,
};
