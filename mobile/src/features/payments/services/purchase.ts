import { t } from '@halto/contract';
import { ApiError } from '../../../api';
import type { Billing, PurchaseResult } from '../../../device';
import { currentSession } from '../../../store';
import { deliver, type Delivery, type Redeem } from './receipts';
import { restorePurchases } from './restore';

interface Order {
  productCode: string;
  passengers: number;
  orderId?: string;
}

export type Sale = Delivery | Exclude<PurchaseResult, { outcome: 'paid' }>;

/** Opens the payment sheet, and hands its receipt to the server. */
export async function purchase(
  billing: Billing,
  { productCode, passengers, orderId }: Order,
  redeem: Redeem,
): Promise<Sale> {
  const { userId } = currentSession();
  if (!userId) throw new ApiError('signedOut');

  const result = await billing.purchase(productCode, passengers).catch(() => {
    void restorePurchases(billing);
    throw new ApiError('failed', {
      code: 'payment_interrupted',
      message: t('payments.interrupted'),
    });
  });
  if (result.outcome !== 'paid') return result;

  return deliver(
    { receipt: result.receipt, orderId, userId, productCode, restored: false },
    redeem,
  );
}
