import { formatMonth, type PaymentMethod, type Subscription } from '@halto/contract';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import { Banner, Button, KeyValueRow, List } from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { PaymentMethodRow } from '../../payments';

export interface SubscriptionControls {
  methods: PaymentMethod[] | undefined;
  /** A cancellation is being sent, or taken back. */
  isChanging: boolean;
  changeError: ApiError | null;
  onOpenMethods: () => void;
  onCancel: (subscription: Subscription) => void;
  onResume: (subscription: Subscription) => void;
}

export function SubscriptionDetails({
  subscription,
  methods,
  isChanging,
  changeError,
  onOpenMethods,
  onCancel,
  onResume,
}: SubscriptionControls & { subscription: Subscription }): ReactElement {
  const { status, startMonth, lastPaidMonth, priceCents, formerPrice, currency } = subscription;
  const lastPaid = formatMonth(lastPaidMonth ?? startMonth);
  const monthly = (cents: number): string => `${formatMoney(cents, currency)} a month`;

  if (status === 'cancelling') {
    return (
      <>
        <Banner
          title="Renewal cancelled"
          message={`Your ticket is valid until the end of ${lastPaid}.`}
        />
        <ErrorBanner error={changeError} />
        <Button
          label={`Keep it for ${monthly(priceCents)}`}
          variant="secondary"
          busy={isChanging}
          onPress={() => onResume(subscription)}
        />
      </>
    );
  }

  return (
    <>
      <List>
        <KeyValueRow label="Price" value={monthly(formerPrice?.cents ?? priceCents)} />
        {formerPrice && (
          <KeyValueRow
            label={`From ${formatMonth(formerPrice.until)}`}
            value={monthly(priceCents)}
          />
        )}
        <KeyValueRow label="Start month" value={formatMonth(startMonth)} />
        <KeyValueRow label="Last month paid" value={lastPaid} />
        <PaymentMethodRow
          methods={methods}
          whenNone="None. Add one so that the ticket can renew."
          onPress={onOpenMethods}
        />
      </List>
      <ErrorBanner error={changeError} />
      <Button
        label="Cancel monthly ticket"
        variant="dangerLink"
        busy={isChanging}
        onPress={() => onCancel(subscription)}
      />
    </>
  );
}
