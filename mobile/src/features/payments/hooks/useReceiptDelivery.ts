import type { ProductKind } from '@halto/contract';
import { useDelivery } from '../../../hooks';
import { deliverSaved, useSavedReceipts, type Redeem } from '../services/receipts';

/** For a feature's background: keeps sending the saved receipts of its kind until each is settled. */
export function useReceiptDelivery(kind: ProductKind, redeem: Redeem<unknown>): void {
  useDelivery(useSavedReceipts(kind).length, () => void deliverSaved(kind, redeem));
}
