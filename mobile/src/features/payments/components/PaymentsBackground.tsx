import { ENROLMENT_PRODUCT } from '@halto/contract';
import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useOnResume } from '../../../hooks';
import { useUser } from '../../../store';
import { useReceiptDelivery } from '../hooks/useReceiptDelivery';
import { redeemEnrolment } from '../services/paymentMethods';
import { restorePurchases, retryFailedRestore } from '../services/restore';

export function PaymentsBackground(): null {
  const { billing } = useDevice();
  const userId = useUser()?.id;

  useEffect(() => {
    if (billing && userId) void restorePurchases(billing);
  }, [billing, userId]);

  useOnResume(() => billing && void retryFailedRestore(billing));
  useReceiptDelivery(ENROLMENT_PRODUCT, redeemEnrolment);
  return null;
}
