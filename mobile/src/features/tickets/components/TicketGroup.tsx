import type { Ticket } from '@halto/contract';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, List, ListRow, Section } from '../../../components/ui';
import { dotted, formatDay, formatInRegion, formatMoney, yearOf } from '../../../utils';
import { ticketStatus } from '../utils/ticketStatus';

interface TicketGroupProps {
  title: string;
  tickets: Ticket[];
  now: Date;
  /** For a group whose title does not tell how each ticket stands. */
  showsStatus?: boolean;
  onOpen: (ticket: Ticket) => void;
}

function dayOf({ validFrom }: Ticket, now: Date): string {
  const isThisYear = yearOf(validFrom) === yearOf(now);
  return isThisYear ? formatDay(validFrom) : formatInRegion(validFrom, 'dayYear');
}

export function TicketGroup({
  title,
  tickets,
  now,
  showsStatus,
  onOpen,
}: TicketGroupProps): ReactElement | null {
  // The barcodes above are drawn first, however long the group.
  const isDue = useDeferredValue(true, false);
  if (!isDue || tickets.length === 0) return null;

  return (
    <Section title={title}>
      <List>
        {tickets.map(ticket => (
          <ListRow
            key={ticket.id}
            icon={TicketIcon}
            title={ticket.productName}
            subtitle={dotted(dayOf(ticket, now), formatMoney(ticket.priceCents, ticket.currency))}
            trailing={
              showsStatus && (
                <View>
                  <Badge {...ticketStatus(ticket, now)} />
                </View>
              )
            }
            onPress={() => onOpen(ticket)}
          />
        ))}
      </List>
    </Section>
  );
}
