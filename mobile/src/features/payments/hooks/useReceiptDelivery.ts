import type { ProductKind } from '@halto/contract';
import { useEffect } from 'react';
import { useIsOnline, useOnResume } from '../../../hooks';
import { useUser } from '../../../store';
import { deliverSaved, useSavedReceipts, type Redeem } from '../services/receipts';

const RETRY_MS = 10_000;

/** For a feature's background: keeps sending the saved receipts of its kind until each is settled. */
export function useReceiptDelivery(kind: ProductKind, redeem: Redeem<unknown>): void {
  const count = useSavedReceipts(kind).length;
  const isOnline = useIsOnline();
  const canSend = useUser() !== null && isOnline && count > 0;

  useOnResume(() => canSend && void deliverSaved(kind, redeem));

  useEffect(() => {
    if (!canSend) return;

    void deliverSaved(kind, redeem);
    const timer = setInterval(() => void deliverSaved(kind, redeem), RETRY_MS);
    return () => clearInterval(timer);
  }, [kind, redeem, canSend, count]);
}
