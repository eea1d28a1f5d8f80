import { t, type Journey } from '@halto/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { List, ListRow, Text } from '../../../../components/ui';
import { describeFare, formatPrice } from '../../utils/journeyWords';

function whyNoTicket({ legs }: Journey, isOnSale: boolean): string {
  if (legs.some(leg => leg.longDistance)) return t('plan.ticket.longDistance');

  return isOnSale ? t('plan.ticket.outsideTariff') : t('plan.ticket.fromOperator');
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
            isOnSale ? describeFare(fare) : `${describeFare(fare)}\n${t('plan.ticket.notOnSale')}`
          }
          trailing={<Text variant="heading">{formatPrice(fare)}</Text>}
        />
      ) : (
        <ListRow
          icon={Ticket}
          title={t('plan.noTicket')}
          subtitle={whyNoTicket(journey, isOnSale)}
        />
      )}
    </List>
  );
}
