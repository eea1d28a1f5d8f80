import type { Refund } from '@halto/contract';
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
          title={`${formatMoney(amountCents, currency)} is due back to you`}
          message={
            boughtName
              ? `Customer service refunds your payment for ${boughtName}.`
              : 'You paid twice, or a payment fitted no order. Customer service refunds it.'
          }
        />
      ))}
    </>
  );
}
