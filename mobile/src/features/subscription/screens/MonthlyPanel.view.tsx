import { t, type Subscription, type SubscriptionOffer } from '@halto/contract';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { useNow } from '../../../hooks';
import { PaymentWaiting, SalesUnavailable, type PaymentState } from '../../payments';
import { MonthCard } from '../components/MonthCard';
import { RenewalNotice } from '../components/RenewalNotice';
import { SubscribeForm, type SubscribeControls } from '../components/SubscribeForm';
import { SubscriptionDetails, type SubscriptionControls } from '../components/SubscriptionDetails';
import { isRunning } from '../utils/standing';

interface MonthlyPanelViewProps {
  current: Remote<{ subscription: Subscription | null }>;
  /** Null when the monthly ticket is not on sale. */
  offer: Remote<SubscriptionOffer> | null;
  payment: PaymentState;
  /** A month is paid, and the server has yet to hear of it. */
  isWaiting: boolean;
  controls: SubscriptionControls;
  form: SubscribeControls;
  onPayDue: () => void;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

function Offer({
  current,
  offer,
  isWaiting,
  payment,
  form,
  onSignIn,
}: MonthlyPanelViewProps): ReactElement {
  if (isWaiting) return <PaymentWaiting />;
  if (!offer) return <SalesUnavailable />;
  if (!current.data && !onSignIn && !payment.pending) return <QueryState query={current} />;

  const hasFailed = current.data?.subscription?.status === 'payment_failed';
  return (
    <QueryState query={offer} asOf={null}>
      {terms => <SubscribeForm offer={terms} hasFailed={hasFailed} payment={payment} {...form} />}
    </QueryState>
  );
}

export function MonthlyPanelView(props: MonthlyPanelViewProps): ReactElement {
  const { current, offer, payment, isWaiting, controls, onPayDue, onSignIn } = props;
  const now = useNow();
  const subscription = current.data?.subscription;

  if (!subscription || !isRunning(subscription, now)) return <Offer {...props} />;

  return (
    <>
      <SavedCopyNotice
        message={t('subscription.savedCopy')}
        error={current.error}
        onSignIn={onSignIn}
      />
      {isWaiting ? (
        <PaymentWaiting />
      ) : (
        <RenewalNotice
          subscription={subscription}
          now={now}
          payment={payment}
          onPay={offer ? onPayDue : undefined}
        />
      )}
      <MonthCard subscription={subscription} now={now} />
      <SubscriptionDetails subscription={subscription} {...controls} />
    </>
  );
}
