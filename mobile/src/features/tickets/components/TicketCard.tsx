import type { Ticket } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { PassCard } from '../../../components/common/PassCard';
import { countOf, dotted, formatDayTime, formatZones } from '../../../utils';
import { ticketStatus } from '../utils/ticketStatus';

interface TicketCardProps {
  ticket: Ticket;
  now: Date;
  children?: ReactNode;
}

export function TicketCard({ ticket, now, children }: TicketCardProps): ReactElement {
  const period = [
    { label: 'Valid from', value: formatDayTime(ticket.validFrom) },
    { label: 'Valid until', value: formatDayTime(ticket.validUntil) },
  ];

  return (
    <PassCard
      title={ticket.productName}
      subtitle={dotted(formatZones(ticket), countOf(ticket.passengers, 'passenger'))}
      status={ticketStatus(ticket, now)}
      barcode={ticket.barcode}
      number={ticket.number}
      facts={ticket.status === 'issued' ? period : undefined}
    >
      {children}
    </PassCard>
  );
}
