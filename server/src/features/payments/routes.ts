import { ENROLMENT_PRODUCT, paymentsApi, type PaymentMethod } from '@halto/contract';
import type { Api } from '../../http/api';
import type { Barcodes } from './barcodes';
import { listMethods, removeMethod } from './methods';
import type { PaymentDeps } from './provider';
import { redeem, type Redemption } from './receipts';
import { listOwedTo } from './refunds';

const acceptEnrolment: Redemption['fulfil'] = (_, { productCode }) =>
  Promise.resolve(
    productCode === ENROLMENT_PRODUCT ? { description: 'Payment method added' } : null,
  );

export function servePayments(api: Api, deps: PaymentDeps, barcodes: Barcodes): void {
  async function methodList(userId: string): Promise<{ paymentMethods: PaymentMethod[] }> {
    return { paymentMethods: await listMethods(deps.db, userId) };
  }

  api.serve(paymentsApi.barcodeKeys, () => barcodes.publicKeys);
  api.serve(paymentsApi.listMethods, ({ customer }) => methodList(customer.id));
  api.serve(paymentsApi.listRefunds, async ({ customer }) => ({
    refunds: await listOwedTo(deps, customer.id),
  }));

  api.serve(paymentsApi.addMethod, async ({ customer, body }) => {
    await redeem(deps, { ...body, userId: customer.id, fulfil: acceptEnrolment });
    return methodList(customer.id);
  });

  api.serve(paymentsApi.removeMethod, async ({ customer, params }) => {
    await removeMethod(deps.db, customer.id, params.id);
    return methodList(customer.id);
  });
}
