import { t, type Ticket } from '@halto/contract';
import type { ReactElement } from 'react';
import { Button, KeyValueRow, List, Screen, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { formatMoney } from '../../../utils';
import { hasExpired } from '../../payments';
import { TicketCard } from '../components/TicketCard';
import { styles } from './TicketScreen.styles';

interface TicketScreenViewProps {
  ticket: Ticket;
  /** Left out when the rider came from the wallet. */
  onOpenWallet?: () => void;
}

export function TicketScreenView({ ticket, onOpenWallet }: TicketScreenViewProps): ReactElement {
  const now = useNow();
  const { status } = ticket;
  const footer = onOpenWallet && (
    <Button label={t('tickets.ticket.openWallet')} variant="secondary" onPress={onOpenWallet} />
  );

  return (
    <Screen title={t('tickets.ticket.title')} footer={footer}>
      <TicketCard ticket={ticket} now={now}>
        {(status === 'refunded' || status === 'failed') && (
          <Text color="textSecondary" style={styles.explanation}>
            {t(`tickets.ticket.whyNoBarcode.${status}`)}
          </Text>
        )}
      </TicketCard>
      <List>
        <KeyValueRow
          label={t('tickets.ticket.price')}
          value={formatMoney(ticket.priceCents, ticket.currency)}
        />
      </List>
      {status === 'issued' && !hasExpired(ticket, now) && (
        <Text variant="caption" centred style={styles.note}>
          {t('tickets.ticket.saved')}
        </Text>
      )}
    </Screen>
  );
}
