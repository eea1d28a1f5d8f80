import type { Billing } from '../../../device';
import { currentSession } from '../../../store';
import { saveRestored } from './receipts';

let hasFailed = false;

/** Asks the store for what was paid but perhaps never reached us. */
export async function restorePurchases(billing: Billing): Promise<void> {
  const { userId } = currentSession();
  if (!userId) return;

  const entitlements = await billing.restore().catch(() => null);
  hasFailed = entitlements === null;
  if (entitlements) await saveRestored(userId, entitlements);
}

export async function retryFailedRestore(billing: Billing): Promise<void> {
  if (hasFailed) await restorePurchases(billing);
}
