import {
  kindOfProduct,
  paymentsApi,
  RECEIPT_REFUSALS,
  t,
  type ProductKind,
  type ReceiptClaim,
} from '@halto/contract';
import { refresh, toApiError } from '../../../api';
import { showToast } from '../../../components/ui';
import type { Entitlement } from '../../../device';
import { createStoredStore, currentSession, useAccountOwner } from '../../../store';

export interface SavedReceipt extends ReceiptClaim {
  userId: string;
  productCode: string;
  /** From the store's own list, so most likely settled long ago. The rider hears nothing of it. */
  restored: boolean;
}

/** Sends a receipt to the server, and keeps what it bought on the phone. */
export type Redeem = (claim: ReceiptClaim) => Promise<void>;

export type Delivery = { outcome: 'delivered' | 'waiting' };

// A receipt is money, so it outlasts a sign-out and waits for its own account to come back.
const useReceiptStore = createStoredStore<{ receipts: SavedReceipt[] }>({
  name: 'receipts',
  version: 1,
  initial: { receipts: [] },
  owner: 'phone',
  leftovers: 'receipts',
  signOutWarning: ({ receipts }) =>
    receipts.some(saved => isOwn(saved) && !saved.restored) ? t('payments.signOutWarning') : null,
});

const beingSent = new Set<string>();

function isOwn(saved: SavedReceipt): boolean {
  return saved.userId === currentSession().userId;
}

/** A full disk must not keep a receipt from the server, so a failed write is no error. */
async function change(update: (receipts: SavedReceipt[]) => SavedReceipt[]): Promise<void> {
  await Promise.allSettled([
    useReceiptStore.setState(({ receipts }) => ({ receipts: update(receipts) })),
  ]);
}

export function useSavedReceipts(kind: ProductKind): SavedReceipt[] {
  const userId = useAccountOwner()?.id;
  const { receipts } = useReceiptStore();
  return receipts.filter(
    saved => saved.userId === userId && kindOfProduct(saved.productCode) === kind,
  );
}

/** What the rider has paid for on this phone and the server has yet to confirm. */
export function useWaitingReceipts(kind: ProductKind): SavedReceipt[] {
  return useSavedReceipts(kind).filter(saved => !saved.restored);
}

/** The receipt stays saved until the server has ruled on it. Throws if it ruled against it. */
export async function deliver(saved: SavedReceipt, redeem: Redeem): Promise<Delivery> {
  const { receipt, orderId } = saved;
  const others = (receipts: SavedReceipt[]): SavedReceipt[] =>
    receipts.filter(other => other.receipt !== receipt);

  try {
    beingSent.add(receipt);
    if (!useReceiptStore.getState().receipts.includes(saved))
      await change(receipts => [...others(receipts), saved]);
    if (!isOwn(saved)) return { outcome: 'waiting' };

    await redeem({ receipt, orderId });
    await change(others);
    return { outcome: 'delivered' };
  } catch (error) {
    if (!RECEIPT_REFUSALS.some(code => code === toApiError(error).code))
      return { outcome: 'waiting' };

    await change(others);
    void refresh(paymentsApi.listRefunds);
    throw error;
  } finally {
    beingSent.delete(receipt);
  }
}

export async function deliverSaved(kind: ProductKind, redeem: Redeem): Promise<void> {
  // Those that name their order go first, or a restored one might be given that order.
  const queue = useReceiptStore
    .getState()
    .receipts.filter(saved => kindOfProduct(saved.productCode) === kind)
    .sort((a, b) => Number(a.restored) - Number(b.restored));

  for (const saved of queue) {
    if (beingSent.has(saved.receipt) || !useReceiptStore.getState().receipts.includes(saved))
      continue;
    await deliver(saved, redeem).catch(
      (error: unknown) => saved.restored || showToast(toApiError(error).message),
    );
  }
}

/** A receipt that is saved already stays with the account that paid it. */
export function saveRestored(userId: string, entitlements: Entitlement[]): Promise<void> {
  return change(receipts => {
    const paidHere = receipts.filter(saved => !saved.restored);
    const restored = entitlements
      .filter(({ receipt }) => !paidHere.some(saved => saved.receipt === receipt))
      .map(({ receipt, productCode }) => ({ receipt, productCode, userId, restored: true }));
    return [...paidHere, ...restored];
  });
}
