import { formatMonth, t, type PaymentMethod, type Subscription } from '@halto/contract';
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
  const monthly = (cents: number): string =>
    t('subscription.details.monthlyPrice', { price: formatMoney(cents, currency) });

  if (status === 'cancelling') {
    return (
      <>
        <Banner
          title={t('subscription.details.cancelled')}
          message={t('subscription.details.validUntil', { month: lastPaid })}
        />
        <ErrorBanner error={changeError} />
        <Button
          label={t('subscription.details.resume', { price: formatMoney(priceCents, currency) })}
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
        <KeyValueRow
          label={t('subscription.details.price')}
          value={monthly(formerPrice?.cents ?? priceCents)}
        />
        {formerPrice && (
          <KeyValueRow
            label={t('subscription.details.priceFrom', { month: formatMonth(formerPrice.until) })}
            value={monthly(priceCents)}
          />
        )}
        <KeyValueRow label={t('subscription.startMonth')} value={formatMonth(startMonth)} />
        <KeyValueRow label={t('subscription.details.lastPaid')} value={lastPaid} />
        <PaymentMethodRow
          methods={methods}
          whenNone={t('subscription.details.noMethod')}
          onPress={onOpenMethods}
        />
      </List>
      <ErrorBanner error={changeError} />
      <Button
        label={t('subscription.details.cancel')}
        variant="dangerLink"
        busy={isChanging}
        onPress={() => onCancel(subscription)}
      />
    </>
  );
}
