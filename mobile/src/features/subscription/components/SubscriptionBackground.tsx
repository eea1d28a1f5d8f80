import { MONTHLY_PRODUCT } from '@halto/contract';
import { useReceiptDelivery } from '../../payments';
import { redeemMonth, useSubscriptionSync } from '../services/subscription';

export function SubscriptionBackground(): null {
  useSubscriptionSync();
  useReceiptDelivery(MONTHLY_PRODUCT, redeemMonth);
  return null;
}
