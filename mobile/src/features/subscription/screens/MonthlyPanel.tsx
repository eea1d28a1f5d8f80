import {
  MONTHLY_PRODUCT,
  paymentsApi,
  subscriptionsApi,
  t,
  type Month,
  type Subscription,
} from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { refresh, useAction, useApiQuery } from '../../../api';
import { confirm } from '../../../components/ui';
import { useOnResume } from '../../../hooks';
import { requestSignIn, useAppNavigation } from '../../../navigation';
import { useUser } from '../../../store';
import { useIsOnSale, usePaymentMethods, useSale, useWaitingReceipts } from '../../payments';
import {
  cancelSubscription,
  payDueMonth,
  resumeSubscription,
  subscribe,
  useSubscription,
} from '../services/subscription';
import { cancelMessage } from '../utils/cancelMessage';
import { MonthlyPanelView } from './MonthlyPanel.view';

function confirmCancelling(subscription: Subscription): Promise<boolean> {
  return confirm({
    title: t('subscription.cancelling.question'),
    message: cancelMessage(subscription),
    confirmLabel: t('subscription.cancelling.confirm'),
    cancelLabel: t('subscription.cancelling.keep'),
    destructive: true,
  });
}

/** The "Monthly ticket" tab of the Tickets screen. */
export function MonthlyPanel(): ReactElement {
  const navigation = useAppNavigation();
  const isSignedIn = useUser() !== null;
  const isOnSale = useIsOnSale('monthlyTicket');
  const offer = useApiQuery(subscriptionsApi.offer, isOnSale ? {} : null);
  const methods = usePaymentMethods().data;
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);

  const change = useAction((send: () => Promise<void>) => send());
  const { payment, pay } = useSale<Month | null>(
    (billing, startMonth) => (startMonth ? subscribe(billing, startMonth) : payDueMonth(billing)),
    () => refresh(subscriptionsApi.offer, subscriptionsApi.read),
  );
  useOnResume(() => void refresh(subscriptionsApi.offer, paymentsApi.listMethods));

  return (
    <MonthlyPanelView
      current={useSubscription()}
      offer={isOnSale ? offer : null}
      payment={payment}
      isWaiting={useWaitingReceipts(MONTHLY_PRODUCT).length > 0 && !payment.pending}
      controls={{
        methods,
        isChanging: change.pending,
        changeError: change.error,
        onOpenMethods: () => navigation.navigate('PaymentMethods'),
        onCancel: subscription =>
          void confirmCancelling(subscription).then(
            isSure => isSure && change.run(() => cancelSubscription(subscription)),
          ),
        onResume: subscription => change.run(() => resumeSubscription(subscription)),
      }}
      form={{ chosenMonth, onChooseMonth: setChosenMonth, onSubscribe: pay }}
      onPayDue={() => pay(null)}
      onSignIn={isSignedIn ? undefined : () => void requestSignIn()}
    />
  );
}
