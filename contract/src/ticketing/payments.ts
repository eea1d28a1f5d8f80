import { z } from 'zod';
import { centsSchema, instantSchema, uuidParamsSchema } from '../basics';
import { endpoint } from '../endpoint';

export const receiptClaimSchema = z.object({
  receipt: z.string().min(1).max(100_000),
  /** The ticket or subscription that it paid for. A restored receipt names none. */
  orderId: z.uuid().optional(),
});
export type ReceiptClaim = z.infer<typeof receiptClaimSchema>;

/** The codes after which a receipt is of no more use. After any other failure, send it again. */
export const RECEIPT_REFUSALS = ['receipt_invalid', 'receipt_used', 'receipt_mismatch'] as const;
export type ReceiptRefusal = (typeof RECEIPT_REFUSALS)[number];

export const paymentMethodSchema = z.object({
  id: z.uuid(),
  label: z.string(),
  /** False once a charge was refused. */
  active: z.boolean(),
  addedAt: instantSchema,
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** Charges go to the newest active method, and lists come newest first. */
export function methodInUse<Method extends { active: boolean }>(methods: Method[]): Method | null {
  return methods.find(method => method.active) ?? null;
}

export const refundSchema = z.object({
  id: z.uuid(),
  /** Null for a payment that bought nothing, such as the second one for an order. */
  boughtName: z.string().nullable(),
  amountCents: centsSchema,
  currency: z.string(),
});
export type Refund = z.infer<typeof refundSchema>;

const methodList = z.object({ paymentMethods: z.array(paymentMethodSchema) });

export const paymentsApi = {
  listMethods: endpoint({
    method: 'get',
    path: '/payment-methods',
    summary: "The customer's payment methods, newest first",
    access: 'customer',
    response: methodList,
  }),
  addMethod: endpoint({
    method: 'post',
    path: '/payment-methods',
    summary: 'Store the payment method of an enrolment receipt',
    access: 'customer',
    body: receiptClaimSchema.pick({ receipt: true }),
    response: methodList,
  }),
  removeMethod: endpoint({
    method: 'delete',
    path: '/payment-methods/{id}',
    summary: 'Remove a payment method',
    access: 'customer',
    params: uuidParamsSchema,
    response: methodList,
  }),
  listRefunds: endpoint({
    method: 'get',
    path: '/refunds',
    summary: 'The payments that are due back to the customer, oldest first',
    access: 'customer',
    response: z.object({ refunds: z.array(refundSchema) }),
  }),
  barcodeKeys: endpoint({
    method: 'get',
    path: '/barcode-keys',
    summary: 'The public key that checks barcodes, as a JSON Web Key Set',
    access: 'public',
    response: z.object({
      keys: z.array(z.object({ kty: z.string(), crv: z.string(), alg: z.string(), x: z.string() })),
    }),
  }),
};
