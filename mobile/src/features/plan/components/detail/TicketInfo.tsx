import type { Fare } from '@halto/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { List, ListRow, Text } from '../../../../components/ui';
import { colors } from '../../../../theme/tokens';
import { describeFare, formatPrice, NO_TICKET } from '../../utils/journeyWords';

export function TicketInfo({
  fare,
  isOnSale,
}: {
  fare: Fare | null;
  isOnSale: boolean;
}): ReactElement {
  const cause = isOnSale ? 'A ride is outside the tariff area. ' : '';

  return (
    <List>
      {fare ? (
        <ListRow
          icon={Ticket}
          iconColor={colors.primary}
          title={fare.productName}
          subtitle={
            describeFare(fare) + (isOnSale ? '' : '\nTicket sales are not available in the app')
          }
          trailing={<Text variant="heading">{formatPrice(fare)}</Text>}
        />
      ) : (
        <ListRow
          icon={Ticket}
          title={NO_TICKET}
          subtitle={`${cause}Buy your ticket from the operator.`}
        />
      )}
    </List>
  );
}
