import type { Journey } from '@halto/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { List, ListRow, Text } from '../../../../components/ui';
import { describeFare, formatPrice, NO_TICKET } from '../../utils/journeyWords';

function whyNoTicket({ legs }: Journey, isOnSale: boolean): string {
  if (legs.some(leg => leg.longDistance))
    return 'Regional tickets are not valid on a long-distance ride. Buy your ticket from the operator.';

  return isOnSale
    ? 'A ride is outside the tariff area. Buy your ticket from the operator.'
    : 'Buy your ticket from the operator.';
}

export function TicketInfo({
  journey,
  isOnSale,
}: {
  journey: Journey;
  isOnSale: boolean;
}): ReactElement {
  const { fare } = journey;

  return (
    <List>
      {fare ? (
        <ListRow
          icon={Ticket}
          iconColor="primary"
          title={fare.productName}
          subtitle={
            describeFare(fare) + (isOnSale ? '' : '\nTicket sales are not available in the app')
          }
          trailing={<Text variant="heading">{formatPrice(fare)}</Text>}
        />
      ) : (
        <ListRow icon={Ticket} title={NO_TICKET} subtitle={whyNoTicket(journey, isOnSale)} />
      )}
    </List>
  );
}
