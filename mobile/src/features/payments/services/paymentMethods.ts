import { ENROLMENT_PRODUCT, paymentsApi, type PaymentMethod } from '@halto/contract';
import { call, setAnswer, useApiQuery, type Remote } from '../../../api';
import type { Billing } from '../../../device';
import { purchase, type Sale } from './purchase';
import type { Redeem } from './receipts';

export function usePaymentMethods(): Remote<PaymentMethod[]> {
  const query = useApiQuery(paymentsApi.listMethods, {});
  return { ...query, data: query.data?.paymentMethods };
}

export const redeemEnrolment: Redeem = async ({ receipt }) => {
  setAnswer(paymentsApi.listMethods, {}, await call(paymentsApi.addMethod, { body: { receipt } }));
};

export function addPaymentMethod(billing: Billing): Promise<Sale> {
  return purchase(billing, { productCode: ENROLMENT_PRODUCT, passengers: 1 }, redeemEnrolment);
}

export async function removePaymentMethod(id: string): Promise<void> {
  setAnswer(paymentsApi.listMethods, {}, await call(paymentsApi.removeMethod, { params: { id } }));
}
