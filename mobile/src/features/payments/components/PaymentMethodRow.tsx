import { methodInUse, t, type PaymentMethod } from '@halto/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ui';

interface PaymentMethodRowProps {
  /** Undefined while they are not known. */
  methods: PaymentMethod[] | undefined;
  /** What to say when no method can be charged. */
  whenNone: string;
  onPress: () => void;
}

export function PaymentMethodRow({
  methods,
  whenNone,
  onPress,
}: PaymentMethodRowProps): ReactElement {
  const subtitle = methods && (methodInUse(methods)?.label ?? whenNone);
  return (
    <ListRow icon={CreditCard} title={t('payments.method')} subtitle={subtitle} onPress={onPress} />
  );
}
