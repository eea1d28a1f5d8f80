import { methodInUse, t, type PaymentMethod } from '@halto/contract';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  List,
  ListRow,
  Screen,
  Text,
} from '../../../components/ui';
import { PaymentFailure, SalesUnavailable } from '../components/PaymentNotices';
import type { PaymentState } from '../hooks/useSale';
import { styles } from './PaymentMethodsScreen.styles';

interface PaymentMethodsScreenViewProps {
  isOnSale: boolean;
  methods: Remote<PaymentMethod[]>;
  payment: PaymentState;
  /** A method was chosen, and the server has yet to hear of it. */
  isWaiting: boolean;
  onAdd: () => void;
  onRemove: (method: PaymentMethod) => void;
}

function MethodState({
  method,
  isInUse,
}: {
  method: PaymentMethod;
  isInUse: boolean;
}): ReactElement {
  if (!method.active)
    return (
      <Text variant="caption" color="danger">
        {t('payments.methods.refused')}
      </Text>
    );
  return isInUse ? (
    <Text variant="captionStrong" color="good">
      {t('payments.methods.inUse')}
    </Text>
  ) : (
    <Text variant="caption">{t('payments.methods.spare')}</Text>
  );
}

function MethodList({
  methods,
  onRemove,
}: { methods: PaymentMethod[] } & Pick<PaymentMethodsScreenViewProps, 'onRemove'>): ReactElement {
  if (methods.length === 0) {
    return (
      <EmptyState
        icon={CreditCard}
        title={t('payments.methods.empty.title')}
        message={t('payments.methods.empty.message')}
      />
    );
  }

  return (
    <>
      <List>
        {methods.map(method => (
          <ListRow
            key={method.id}
            icon={CreditCard}
            title={method.label}
            subtitle={<MethodState method={method} isInUse={method === methodInUse(methods)} />}
            trailing={
              <IconButton
                icon={Trash}
                label={t('payments.methods.remove', { method: method.label })}
                color="textSecondary"
                onPress={() => onRemove(method)}
                style={styles.remove}
              />
            }
          />
        ))}
      </List>
      <Text variant="caption" style={styles.note}>
        {t('payments.methods.order')}
      </Text>
    </>
  );
}

export function PaymentMethodsScreenView({
  isOnSale,
  methods,
  payment,
  isWaiting,
  onAdd,
  onRemove,
}: PaymentMethodsScreenViewProps): ReactElement {
  const footer = isOnSale && (
    <>
      <PaymentFailure payment={payment} />
      <Button
        label={t('payments.methods.add')}
        icon={Plus}
        busy={payment.pending}
        onPress={onAdd}
      />
    </>
  );

  return (
    <Screen title={t('payments.methods.title')} footer={footer}>
      {isWaiting && <Banner tone="warning" icon={Clock} message={t('payments.methods.waiting')} />}
      {isOnSale || methods.data?.length ? (
        <QueryState query={methods} asOf={null}>
          {list => <MethodList methods={list} onRemove={onRemove} />}
        </QueryState>
      ) : (
        <SalesUnavailable />
      )}
    </Screen>
  );
}
