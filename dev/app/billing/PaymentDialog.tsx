import type { ReactElement } from 'react';
import { Button, Dialog, Text } from '../../../mobile/src/components/ui';
import { formatMoney } from '../../../mobile/src/utils';
import { TEST_CARDS, type Quote, type TestCard } from './testCards';

export interface PaymentDialogProps {
  quote: Quote;
  /** Null when the rider closes the sheet. */
  onChoose: (card: TestCard | null) => void;
}

export function PaymentDialog({ quote, onChoose }: PaymentDialogProps): ReactElement {
  const price = quote.amountCents === 0 ? 'free' : formatMoney(quote.amountCents, quote.currency);

  return (
    <Dialog title="Test payment" message={`${quote.name}: ${price}`} onClose={() => onChoose(null)}>
      <Button label={TEST_CARDS.approving} onPress={() => onChoose('approving')} />
      <Button
        label={TEST_CARDS.refusing}
        variant="secondary"
        onPress={() => onChoose('refusing')}
      />
      <Button label="Cancel" variant="link" onPress={() => onChoose(null)} />
      <Text variant="caption" centred>
        No money moves. A stored card that refuses turns down each later charge.
      </Text>
    </Dialog>
  );
}
