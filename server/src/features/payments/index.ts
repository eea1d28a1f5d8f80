import type { Queryable } from '../../db/database';
import type { Feature } from '../../feature';
import { createBarcodes, type BarcodeContent } from './barcodes';
import { charge, completeOrphanedCharges, type Charge, type ChargeResult } from './charges';
import { activeMethod } from './methods';
import type { PaymentParts } from './provider';
import { redeem, type Redemption } from './receipts';
import {
  forgetPayer,
  listRefundsDue,
  markRefundDue,
  refund,
  withdrawRefundDue,
  type RefundDue,
} from './refunds';
import { servePayments } from './routes';

export { lockSales } from './lock';
export {
  salesUnavailable,
  type PaymentProvider,
  type ProviderCharge,
  type Purchase,
} from './provider';
export { receiptUsed } from './receipts';
export type { RefundDue } from './refunds';
export { newTicketNumber, readTicketNumber } from './ticketNumbers';

export interface Payments extends Feature {
  /** Whether a provider was handed in. */
  available: boolean;
  hasActiveMethod(db: Queryable, userId: string): Promise<boolean>;
  signBarcode(content: BarcodeContent): Promise<string>;
  redeem(redemption: Redemption): Promise<string>;
  /** Opens transactions of its own, so call it outside of any. */
  charge(debt: Charge): Promise<ChargeResult>;
  /** Pays back a payment whose purchase `tx` withdraws. */
  refund(tx: Queryable, paymentId: string): Promise<void>;
  /** Puts a payment on the staff's list. */
  markRefundDue(tx: Queryable, paymentId: string): Promise<void>;
  /** Takes it off that list. False if staff have paid it back already. */
  withdrawRefundDue(tx: Queryable, paymentId: string): Promise<boolean>;
  listRefundsDue(): Promise<RefundDue[]>;
  payRefundDue(paymentId: string): Promise<void>;
  /** For deleting an account, after the features that sell have had their turn. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createPayments(parts: PaymentParts): Payments {
  const barcodes = createBarcodes(parts.secrets);

  return {
    available: parts.provider !== null,
    hasActiveMethod: async (db, userId) => (await activeMethod(db, userId)) !== null,
    signBarcode: barcodes.sign,
    redeem: redemption => redeem(parts, redemption),
    charge: debt => charge(parts, debt),
    refund: (tx, paymentId) => refund(parts, tx, paymentId, 'paid'),
    markRefundDue,
    withdrawRefundDue,
    listRefundsDue: () => listRefundsDue(parts.db),
    payRefundDue: paymentId =>
      parts.db.transaction(tx => refund(parts, tx, paymentId, 'refund_due')),
    forget: forgetPayer,
    routes: api => servePayments(api, parts, barcodes),
    sweeps: [
      { name: 'complete_charges', cron: '41 * * * *', run: () => completeOrphanedCharges(parts) },
    ],
  };
}
