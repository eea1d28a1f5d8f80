import { t, type Ticket } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { PassCard } from '../../../components/common/PassCard';
import { dotted, formatDayTime, formatZones } from '../../../utils';
import { ticketStatus } from '../utils/ticketStatus';

interface TicketCardProps {
  ticket: Ticket;
  now: Date;
  children?: ReactNode;
}

export function TicketCard({ ticket, now, children }: TicketCardProps): ReactElement {
  const period = [
    { label: t('tickets.validFrom'), value: formatDayTime(ticket.validFrom) },
    { label: t('tickets.validUntil'), value: formatDayTime(ticket.validUntil) },
  ];

  return (
    <PassCard
      title={ticket.productName}
      subtitle={dotted(formatZones(ticket), t('tickets.passengers', { count: ticket.passengers }))}
      status={ticketStatus(ticket, now)}
      barcode={ticket.barcode}
      number={ticket.number}
      facts={ticket.status === 'issued' ? period : undefined}
    >
      {children}
    </PassCard>
  );
}
