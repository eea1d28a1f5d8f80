import { ENROLMENT_PRODUCT, t, type PaymentMethod } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction } from '../../../api';
import { confirm, showToast } from '../../../components/ui';
import { useUser } from '../../../store';
import { useIsOnSale } from '../hooks/useIsOnSale';
import { useSale } from '../hooks/useSale';
import {
  addPaymentMethod,
  removePaymentMethod,
  usePaymentMethods,
} from '../services/paymentMethods';
import { useWaitingReceipts } from '../services/receipts';
import { PaymentMethodsScreenView } from './PaymentMethodsScreen.view';

export function PaymentMethodsScreen(): ReactElement {
  const methods = usePaymentMethods();
  const isSignedIn = useUser() !== null;
  const { payment, pay } = useSale(addPaymentMethod);

  async function confirmAndRemove({ id, label, active }: PaymentMethod): Promise<void> {
    const isLast = active && !methods.data?.some(other => other.active && other.id !== id);
    const message = isLast ? t('payments.methods.lastWarning') : undefined;

    const question = {
      title: t('payments.methods.removeQuestion', { method: label }),
      message,
      confirmLabel: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await removePaymentMethod(id);
  }
  const remove = useAction(confirmAndRemove, { onError: error => showToast(error.message) });

  return (
    <PaymentMethodsScreenView
      isOnSale={useIsOnSale('checkIn', 'monthlyTicket')}
      methods={isSignedIn ? methods : { ...methods, data: [] }}
      payment={payment}
      isWaiting={useWaitingReceipts(ENROLMENT_PRODUCT).length > 0 && !payment.pending}
      onAdd={pay}
      onRemove={remove.run}
    />
  );
}
