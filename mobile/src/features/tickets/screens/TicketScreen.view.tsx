import type { Ticket } from '@halto/contract';
import type { ReactElement } from 'react';
import { Button, KeyValueRow, List, Screen, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { formatMoney } from '../../../utils';
import { hasExpired } from '../../payments';
import { TicketCard } from '../components/TicketCard';
import { styles } from './TicketScreen.styles';

const WHY_NO_BARCODE: Partial<Record<Ticket['status'], string>> = {
  refunded: 'This ticket was refunded to the payment method that you used. It is no longer valid.',
  failed: 'The payment was refused, so this ticket was not issued. You have not been charged.',
};

interface TicketScreenViewProps {
  ticket: Ticket;
  /** Left out when the rider came from the wallet. */
  onOpenWallet?: () => void;
  onBack: () => void;
}

export function TicketScreenView({
  ticket,
  onOpenWallet,
  onBack,
}: TicketScreenViewProps): ReactElement {
  const now = useNow();
  const explanation = WHY_NO_BARCODE[ticket.status];
  const footer = onOpenWallet && (
    <Button label="Open wallet" variant="secondary" onPress={onOpenWallet} />
  );

  return (
    <Screen title="Your ticket" onBack={onBack} footer={footer}>
      <TicketCard ticket={ticket} now={now}>
        {explanation ? (
          <Text color="textSecondary" style={styles.explanation}>
            {explanation}
          </Text>
        ) : null}
      </TicketCard>
      <List>
        <KeyValueRow label="Price" value={formatMoney(ticket.priceCents, ticket.currency)} />
      </List>
      {ticket.status === 'issued' && !hasExpired(ticket, now) && (
        <Text variant="caption" centred style={styles.note}>
          It is saved in your wallet and opens with no signal. For a refund, give customer service
          the ticket number.
        </Text>
      )}
    </Screen>
  );
}
