import { t, type Ticket } from '@halto/contract';
import type { Tone } from '../../../theme/tokens';
import { hasBegun, hasExpired, periodStatus } from '../../payments';

interface TicketGroups {
  /** Those valid now, then those to come, soonest first. */
  usable: Ticket[];
  expired: Ticket[];
  /** Refunded, or never paid since the payment was refused. */
  voided: Ticket[];
}

export function groupTickets(tickets: Ticket[], now: Date): TicketGroups {
  const issued = tickets.filter(ticket => ticket.status === 'issued');
  const usable = issued
    .filter(ticket => !hasExpired(ticket, now))
    .sort((a, b) => Date.parse(a.validFrom) - Date.parse(b.validFrom));

  return {
    // Of the valid ones, the one that began last is the likeliest to be asked for.
    usable: [
      ...usable.filter(ticket => hasBegun(ticket, now)).reverse(),
      ...usable.filter(ticket => !hasBegun(ticket, now)),
    ],
    expired: issued.filter(ticket => hasExpired(ticket, now)),
    voided: tickets.filter(({ status }) => status === 'refunded' || status === 'failed'),
  };
}

const TONES = { pending: 'warning', refunded: 'neutral', failed: 'danger' } as const;

export function ticketStatus(ticket: Ticket, now: Date): { label: string; tone: Tone } {
  const { status } = ticket;
  if (status === 'issued') return periodStatus(ticket, now);

  return { label: t(`tickets.status.${status}`), tone: TONES[status] };
}
