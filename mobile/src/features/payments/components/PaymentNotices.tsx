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
      title="Payment failed"
      message={`${refusal} You have not been charged.`}
    />
  );
}

export function PaymentWaiting(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title="Paid, and waiting for your ticket"
      message="There is no need to pay again. It appears by itself as soon as Halto can be reached."
    />
  );
}

export function SalesUnavailable(): ReactElement {
  return (
    <EmptyState
      icon={TicketX}
      tone="neutral"
      title="Sales are not available"
      message="Buy your ticket at a ticket office, from a machine or from the driver."
    />
  );
}
