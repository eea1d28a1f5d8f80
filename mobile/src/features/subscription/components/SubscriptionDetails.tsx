import { formatMonth, type PaymentMethod, type Subscription } from '@halto/contract';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import { Banner, Button, KeyValueRow, List } from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { PaymentMethodRow } from '../../payments';

export interface SubscriptionControls {
  methods: PaymentMethod[] | undefined;
  isCancelling: boolean;
  cancelError: ApiError | null;
  onOpenMethods: () => void;
  onCancel: (subscription: Subscription) => void;
}

export function SubscriptionDetails({
  subscription,
  methods,
  isCancelling,
  cancelError,
  onOpenMethods,
  onCancel,
}: SubscriptionControls & { subscription: Subscription }): ReactElement {
  const { status, startMonth, lastPaidMonth, priceCents, currency } = subscription;
  const lastPaid = formatMonth(lastPaidMonth ?? startMonth);

  if (status === 'cancelling') {
    return (
      <Banner
        title="Renewal cancelled"
        message={`Your ticket is valid until the end of ${lastPaid}.`}
      />
    );
  }

  return (
    <>
      <List>
        <KeyValueRow label="Price" value={`${formatMoney(priceCents, currency)} a month`} />
        <KeyValueRow label="Start month" value={formatMonth(startMonth)} />
        <KeyValueRow label="Last month paid" value={lastPaid} />
        <PaymentMethodRow
          methods={methods}
          whenNone="None. Add one so that the ticket can renew."
          onPress={onOpenMethods}
        />
      </List>
      <ErrorBanner error={cancelError} />
      <Button
        label="Cancel monthly ticket"
        variant="dangerLink"
        busy={isCancelling}
        onPress={() => onCancel(subscription)}
      />
    </>
  );
}
