import { t, type Refund } from '@halto/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/ui';
import { formatMoney } from '../../../utils';

export function RefundsDue({ refunds }: { refunds: Refund[] }): ReactElement {
  return (
    <>
      {refunds.map(({ id, boughtName, amountCents, currency }) => (
        <Banner
          key={id}
          tone="primary"
          icon={Undo2}
          title={t('payments.refund.title', { amount: formatMoney(amountCents, currency) })}
          message={
            boughtName
              ? t('payments.refund.bought', { product: boughtName })
              : t('payments.refund.unmatched')
          }
        />
      ))}
    </>
  );
}
