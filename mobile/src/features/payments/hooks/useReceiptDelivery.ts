import type { ProductKind } from '@halto/contract';
import { useState } from 'react';
import { createSender } from '../../../api';
import { deliverSaved, useSavedReceipts, type Redeem } from '../services/receipts';

/** For a feature's background: keeps sending the saved receipts of its kind until each is settled. */
export function useReceiptDelivery(kind: ProductKind, redeem: Redeem): void {
  const [sender] = useState(() => createSender(() => deliverSaved(kind, redeem)));
  sender.useRetries(useSavedReceipts(kind).length);
}
