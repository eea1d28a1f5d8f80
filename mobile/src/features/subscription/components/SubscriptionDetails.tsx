import { formatMonth, type Month, type PaymentMethod, type Subscription } from '@halto/contract';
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

const endOf = (month: Month | null): string => (month ? `end of ${formatMonth(month)}` : '');

export function SubscriptionDetails({
  subscription,
  methods,
  isCancelling,
  cancelError,
  onOpenMethods,
  onCancel,
}: SubscriptionControls & { subscription: Subscription }): ReactElement {
  const { status, startMonth, lastPaidMonth, priceCents, currency } = subscription;

  if (status === 'cancelling') {
    return (
      <Banner
        title="Cancelled"
        message={`Your ticket is valid until the ${endOf(lastPaidMonth)} and is not renewed.`}
      />
    );
  }

  return (
    <>
      <List>
        <KeyValueRow label="Price" value={`${formatMoney(priceCents, currency)} a month`} />
        <KeyValueRow label="Start month" value={formatMonth(startMonth)} />
        <KeyValueRow label="Paid until" value={endOf(lastPaidMonth)} />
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
