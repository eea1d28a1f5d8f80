import {
  formatMonth,
  LAST_DAY_TO_START_THIS_MONTH,
  RENEWAL_DAYS_AHEAD,
  type Month,
  type SubscriptionOffer,
} from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  List,
  ListRow,
  Section,
  Text,
} from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { PaymentFailure, type PaymentState } from '../../payments';
import { styles } from '../screens/MonthlyPanel.styles';

export interface SubscribeControls {
  chosenMonth: Month | null;
  onChooseMonth: (month: Month) => void;
  onSubscribe: (startMonth: Month) => void;
}

interface SubscribeFormProps extends SubscribeControls {
  offer: SubscriptionOffer;
  /** The first payment of an earlier order was refused. */
  hasFailed: boolean;
  payment: PaymentState;
}

export function SubscribeForm({
  offer,
  hasFailed,
  payment,
  chosenMonth,
  onChooseMonth,
  onSubscribe,
}: SubscribeFormProps): ReactElement {
  const { productName, startMonths, currentMonth } = offer;
  const startMonth = startMonths.find(month => month === chosenMonth) ?? startMonths[0];
  const price = formatMoney(offer.priceCents, offer.currency);

  return (
    <>
      <Card style={styles.offer}>
        <Text variant="heading" role="heading">
          {productName}
        </Text>
        <Text variant="display" tabular>
          {price} <Text color="textSecondary">a month</Text>
        </Text>
      </Card>

      <Section title="Start month">
        <ChipGroup
          label="Start month"
          options={startMonths.map(month => ({ value: month, label: formatMonth(month) }))}
          value={startMonth}
          onChange={onChooseMonth}
        />
        <Text variant="caption">
          {startMonths.includes(currentMonth)
            ? 'A month that has begun costs the full price.'
            : `A ticket can start in the current month only until the ${LAST_DAY_TO_START_THIS_MONTH}th.`}
        </Text>
      </Section>

      <List>
        <ListRow icon={CreditCard} title="Payment method" subtitle="You choose it when you pay." />
        <ListRow
          icon={RefreshCw}
          title="Renews every month"
          subtitle={`The same method is charged ${RENEWAL_DAYS_AHEAD} days ahead.`}
        />
        <ListRow
          icon={CalendarX}
          title="Cancel at any time"
          subtitle="It then ends with the month."
        />
      </List>

      {hasFailed && payment.refusal === null && !payment.pending && (
        <Banner
          tone="danger"
          title="Payment failed"
          message="Your monthly ticket has not started. Pay again to get its barcode."
        />
      )}
      <PaymentFailure payment={payment} />
      <Button
        label={`Subscribe and pay ${price}`}
        busy={payment.pending}
        onPress={() => onSubscribe(startMonth)}
      />
    </>
  );
}
