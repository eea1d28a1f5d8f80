import { t } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { ErrorBanner } from '../../../components/common';
import { Banner, EmptyState } from '../../../components/ui';
import type { PaymentState } from '../hooks/useSale';

export function PaymentFailure({
  payment: { refusal, error },
}: {
  payment: PaymentState;
}): ReactElement {
  if (refusal === null) return <ErrorBanner error={error} />;

  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t('payments.failed.title')}
      message={t('payments.failed.message', { reason: refusal })}
    />
  );
}

export function PaymentWaiting(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('payments.waiting.title')}
      message={t('payments.waiting.message')}
    />
  );
}

export function SalesUnavailable(): ReactElement {
  return (
    <EmptyState
      icon={TicketX}
      tone="neutral"
      title={t('payments.notOnSale.title')}
      message={t('payments.notOnSale.message')}
    />
  );
}
