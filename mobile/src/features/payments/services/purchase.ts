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

export type Sale<Bought> = Delivery<Bought> | Exclude<PurchaseResult, { outcome: 'paid' }>;

const INTERRUPTED = {
  code: 'payment_interrupted',
  message: 'The payment was interrupted. If you were charged, your purchase will appear by itself.',
};

/** Opens the payment sheet, and hands its receipt to the server. */
export async function purchase<Bought>(
  billing: Billing,
  { productCode, passengers, orderId }: Order,
  redeem: Redeem<Bought>,
): Promise<Sale<Bought>> {
  const { userId } = currentSession();
  if (!userId) throw new ApiError('signedOut');

  const result = await billing.purchase(productCode, passengers).catch(() => {
    void restorePurchases(billing);
    throw new ApiError('failed', INTERRUPTED);
  });
  if (result.outcome !== 'paid') return result;

  return deliver(
    { receipt: result.receipt, orderId, userId, productCode, restored: false },
    redeem,
  );
}
