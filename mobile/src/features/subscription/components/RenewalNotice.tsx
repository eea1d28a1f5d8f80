import { formatMonth, type Subscription } from '@halto/contract';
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
        title="No barcode for this month yet"
        message="It appears once this phone is online and the renewal is confirmed."
      />
    );
  }

  return (
    <>
      <Banner
        tone={ticket ? 'warning' : 'danger'}
        icon={CircleAlert}
        title={`${formatMonth(dueMonth)} is not paid`}
        message={
          ticket
            ? `Your ticket for ${formatMonth(ticket.month)} stays valid.`
            : 'Your barcode is hidden until the month is paid.'
        }
      >
        {onPay && (
          <Button
            label={`Pay ${formatMoney(dueCents(subscription), currency)} now`}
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
