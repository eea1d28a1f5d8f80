import { createHash, randomUUID } from 'node:crypto';
import { kindOfProduct, t, type ReceiptClaim, type ReceiptRefusal } from '@halto/contract';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { advisoryLock } from '../../db/locks';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { lockSales } from './lock';
import { storeMethod } from './methods';
import { askProvider, type PaymentDeps, type Purchase } from './provider';
import { payments, type Bought, type PaymentRow } from './tables';

export interface Redemption extends ReceiptClaim {
  userId: string;
  /**
   * Hands over what was bought and names it for the ledger, or gives null if no order fits. It
   * runs under the customer's sales lock, and succeeds once for each payment.
   */
  fulfil(tx: Queryable, purchase: Purchase, paymentId: string): Promise<Bought | null>;
}

function refusal(code: ReceiptRefusal, message: string): ApiError {
  return new ApiError(code === 'receipt_invalid' ? 422 : 409, code, message);
}

export function receiptUsed(): ApiError {
  return refusal('receipt_used', t('payments.refusal.receiptUsed'));
}

/** Gives the payment's id, also when its owner sends the receipt again. */
export async function redeem(deps: PaymentDeps, redemption: Redemption): Promise<string> {
  const purchase = await askProvider(deps, provider => provider.verify(redemption.receipt));
  if (!purchase) throw refusal('receipt_invalid', t('payments.refusal.receiptInvalid'));

  const payment = await deps.db.transaction(tx =>
    recordReceipt(tx, redemption, purchase, deps.clock.now()),
  );
  if (!payment) throw refusal('receipt_mismatch', t('payments.refusal.otherPurchase'));
  if (payment.purpose === 'unmatched') {
    throw refusal('receipt_mismatch', t('payments.refusal.unmatched'));
  }
  return payment.id;
}

async function recordReceipt(
  tx: Queryable,
  redemption: Redemption,
  purchase: Purchase,
  now: Date,
): Promise<PaymentRow | null> {
  const { userId, orderId } = redemption;
  const { reference, amountCents, currency, method } = purchase;
  const receiptDigest = createHash('sha256').update(reference).digest('base64url');
  await lockSales(tx, userId);
  await advisoryLock(tx, `receipt ${receiptDigest}`);

  const [known] = await tx
    .select()
    .from(payments)
    .where(eq(payments.receiptDigest, receiptDigest))
    .for('update');
  const isPaidBack = known?.status === 'refunding' || known?.status === 'refunded';
  if (known && (known.userId !== userId || isPaidBack)) throw receiptUsed();
  if (known && known.purpose !== 'unmatched') return known;

  const id = known?.id ?? randomUUID();
  const bought = await redemption.fulfil(tx, purchase, id);
  // A restored receipt that fits nothing may belong to another account on the same phone.
  if (bought === null && (!orderId || amountCents === 0)) return null;

  const entry = ledgerEntry(purchase, bought);
  if (method && (entry.purpose === 'enrolment' || entry.purpose === 'monthly'))
    await storeMethod(tx, userId, method, now);

  const [payment] = await tx
    .insert(payments)
    .values({
      id,
      // Null if the account went while the receipt was checked. The money is then owed back.
      userId: sql`${tx.select({ id: users.id }).from(users).where(eq(users.id, userId))}`,
      reference,
      receiptDigest,
      amountCents,
      currency,
      createdAt: now,
      ...entry,
    })
    .onConflictDoUpdate({ target: payments.id, set: entry })
    .returning();
  return payment;
}

/** Money that bought nothing is owed back. */
function ledgerEntry(
  { productCode, passengers }: Purchase,
  bought: Bought | null,
): Bought & Pick<PaymentRow, 'purpose' | 'status'> {
  return bought === null
    ? { purpose: 'unmatched', status: 'refund_due', description: `${passengers} × ${productCode}` }
    : { purpose: kindOfProduct(productCode), status: 'paid', ...bought };
}
