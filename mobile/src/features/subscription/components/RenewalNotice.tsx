import { formatMonth, t, type Subscription } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { PaymentFailure, type PaymentState } from '../../payments';
import { dueCents, ticketToShow } from '../utils/standing';

interface RenewalNoticeProps {
  subscription: Subscription;
  now: Date;
  payment: PaymentState;
  /** Left out when nothing can be bought. */
  onPay?: () => void;
}

/** Draws nothing while the payments are in order. */
export function RenewalNotice({
  subscription,
  now,
  payment,
  onPay,
}: RenewalNoticeProps): ReactElement | null {
  const { dueMonth, currency } = subscription;
  const ticket = ticketToShow(subscription, now);

  if (!dueMonth) {
    return ticket ? null : (
      <Banner
        tone="warning"
        icon={Clock}
        title={t('subscription.renewal.noBarcode.title')}
        message={t('subscription.renewal.noBarcode.message')}
      />
    );
  }

  return (
    <>
      <Banner
        tone={ticket ? 'warning' : 'danger'}
        icon={CircleAlert}
        title={t('subscription.renewal.unpaid', { month: formatMonth(dueMonth) })}
        message={
          ticket
            ? t('subscription.renewal.staysValid', { month: formatMonth(ticket.month) })
            : t('subscription.renewal.hidden')
        }
      >
        {onPay && (
          <Button
            label={t('subscription.renewal.pay', {
              price: formatMoney(dueCents(subscription), currency),
            })}
            variant="secondary"
            compact
            busy={payment.pending}
            onPress={onPay}
          />
        )}
      </Banner>
      <PaymentFailure payment={payment} />
    </>
  );
}
