import {
  formatMonth,
  LAST_DAY_TO_START_THIS_MONTH,
  RENEWAL_DAYS_AHEAD,
  t,
  type Month,
  type SubscriptionOffer,
} from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { LegalLinks } from '../../../components/common';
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
          {price} <Text color="textSecondary">{t('subscription.offer.priceUnit')}</Text>
        </Text>
      </Card>

      <Section title={t('subscription.startMonth')}>
        <ChipGroup
          label={t('subscription.startMonth')}
          options={startMonths.map(month => ({ value: month, label: formatMonth(month) }))}
          value={startMonth}
          onChange={onChooseMonth}
        />
        <Text variant="caption">
          {startMonths.includes(currentMonth)
            ? t('subscription.offer.fullPrice')
            : t('subscription.offer.tooLate', { day: LAST_DAY_TO_START_THIS_MONTH })}
        </Text>
      </Section>

      <List>
        <ListRow
          icon={CreditCard}
          title={t('payments.method')}
          subtitle={t('subscription.offer.chooseMethod')}
        />
        <ListRow
          icon={RefreshCw}
          title={t('subscription.offer.renews')}
          subtitle={t('subscription.offer.chargedAhead', { days: RENEWAL_DAYS_AHEAD })}
        />
        <ListRow
          icon={CalendarX}
          title={t('subscription.offer.cancelAnyTime')}
          subtitle={t('subscription.offer.endsWithMonth')}
        />
      </List>

      {hasFailed && payment.refusal === null && !payment.pending && (
        <Banner
          tone="danger"
          title={t('payments.failed.title')}
          message={t('subscription.offer.notStarted')}
        />
      )}
      <PaymentFailure payment={payment} />
      <Button
        label={t('subscription.offer.subscribe', { price })}
        busy={payment.pending}
        onPress={() => onSubscribe(startMonth)}
      />
      <LegalLinks />
    </>
  );
}
