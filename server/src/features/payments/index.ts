import type { Queryable } from '../../db/database';
import type { Feature } from '../../feature';
import { createBarcodes, type BarcodeContent } from './barcodes';
import { charge, completeOrphanedCharges, type Charge, type ChargeResult } from './charges';
import { activeMethod } from './methods';
import type { PaymentDeps } from './provider';
import { redeem, type Redemption } from './receipts';
import {
  anonymisePayments,
  beginRefund,
  completeRefund,
  completeRefundsDue,
  listRefundsDue,
  markRefundDue,
  payRefundDue,
  unansweredTicketRefunds,
  withdrawRefundDue,
  type RefundDue,
} from './refunds';
import { servePayments } from './routes';

export type { ChargeResult, Unpaid } from './charges';
export { lockSales } from './lock';
export {
  salesUnavailable,
  type PaymentProvider,
  type ProviderCharge,
  type Purchase,
} from './provider';
export { receiptUsed } from './receipts';
export type { RefundDue } from './refunds';
export type { Bought } from './tables';
export { newTicketNumber, readTicketNumber } from './ticketNumbers';

export interface Payments extends Feature {
  /** Whether a provider was handed in. */
  available: boolean;
  hasActiveMethod(db: Queryable, userId: string): Promise<boolean>;
  signBarcode(content: BarcodeContent): Promise<string>;
  redeem(redemption: Redemption): Promise<string>;
  /** Opens transactions of its own, so call it outside of any. */
  charge(debt: Charge): Promise<ChargeResult>;
  /** Commits by itself, so call it outside of any transaction. */
  beginRefund(paymentId: string): Promise<void>;
  /** Pays back a payment whose refund has begun, and whose purchase `tx` withdraws. */
  completeRefund(tx: Queryable, paymentId: string): Promise<void>;
  /** The ids of tickets' payments whose refund was begun and not completed. */
  unansweredTicketRefunds(): Promise<string[]>;
  /** Puts a payment on the staff's list. */
  markRefundDue(tx: Queryable, paymentId: string): Promise<void>;
  /** Takes it off that list. False once staff have begun to pay it back. */
  withdrawRefundDue(tx: Queryable, paymentId: string): Promise<boolean>;
  listRefundsDue(): Promise<RefundDue[]>;
  payRefundDue(paymentId: string): Promise<void>;
  /** For deleting an account, after the features that sell have had their turn. */
  forget(tx: Queryable, userId: string): Promise<void>;
}

export function createPayments(deps: PaymentDeps): Payments {
  const barcodes = createBarcodes(deps.secrets);

  return {
    available: deps.provider !== null,
    hasActiveMethod: async (db, userId) => (await activeMethod(db, userId)) !== null,
    signBarcode: barcodes.sign,
    redeem: redemption => redeem(deps, redemption),
    charge: debt => charge(deps, debt),
    beginRefund: paymentId => beginRefund(deps, paymentId, 'paid'),
    completeRefund: (tx, paymentId) => completeRefund(deps, tx, paymentId),
    unansweredTicketRefunds: () => unansweredTicketRefunds(deps.db),
    markRefundDue,
    withdrawRefundDue,
    listRefundsDue: () => listRefundsDue(deps.db),
    payRefundDue: paymentId => payRefundDue(deps, paymentId),
    forget: anonymisePayments,
    routes: api => servePayments(api, deps, barcodes),
    cronJobs: [
      { name: 'complete_charges', cron: '41 * * * *', run: () => completeOrphanedCharges(deps) },
      { name: 'complete_refunds_due', cron: '*/5 * * * *', run: () => completeRefundsDue(deps) },
    ],
  };
}
