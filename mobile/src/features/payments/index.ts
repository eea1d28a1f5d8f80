import type { Feature } from '../../navigation';
import { PaymentsBackground } from './components/PaymentsBackground';
import { PaymentMethodsScreen } from './screens/PaymentMethodsScreen';

export { PaymentMethodRow } from './components/PaymentMethodRow';
export { PaymentFailure, PaymentWaiting, SalesUnavailable } from './components/PaymentNotices';
export { RefundsDue } from './components/RefundsDue';
export { useIsOnSale } from './hooks/useIsOnSale';
export { useReceiptDelivery } from './hooks/useReceiptDelivery';
export { useSale, type PaymentState } from './hooks/useSale';
export { addPaymentMethod, usePaymentMethods } from './services/paymentMethods';
export { purchase, type Sale } from './services/purchase';
export { useWaitingReceipts, type Redeem } from './services/receipts';
export { hasBegun, hasExpired, periodStatus } from './utils/passStatus';

export const paymentsFeature: Feature = {
  screens: { PaymentMethods: { component: PaymentMethodsScreen } },
  Background: PaymentsBackground,
};
