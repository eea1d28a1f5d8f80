import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { lockSales } from './lock';
import { askProvider, type PaymentParts } from './provider';
import { payments } from './tables';

const MOST_LISTED = 200;

export interface RefundDue {
  paymentId: string;
  /** A month paid before its subscription was cancelled, or a payment that fitted no order. */
  reason: 'paid_ahead' | 'unmatched';
  description: string;
  amountCents: number;
  currency: string;
  paidAt: Date;
  /** Null once the account is deleted. */
  email: string | null;
}

export async function markRefundDue(tx: Queryable, paymentId: string): Promise<void> {
  await tx
    .update(payments)
    .set({ status: 'refund_due' })
    .where(and(eq(payments.id, paymentId), eq(payments.status, 'paid')));
}

/** False if it was paid back already. Its debt is then open, and can be charged anew. */
export async function withdrawRefundDue(tx: Queryable, paymentId: string): Promise<boolean> {
  const isThis = eq(payments.id, paymentId);

  const { rowCount } = await tx
    .update(payments)
    .set({ status: 'paid' })
    .where(and(isThis, eq(payments.status, 'refund_due')));
  if (rowCount === 1) return true;

  await tx.update(payments).set({ chargeKey: null }).where(isThis);
  return false;
}

/** Those that have waited longest. */
export async function listRefundsDue(db: Queryable): Promise<RefundDue[]> {
  const rows = await db
    .select({ payment: payments, email: users.email })
    .from(payments)
    .leftJoin(users, eq(users.id, payments.userId))
    .where(eq(payments.status, 'refund_due'))
    .orderBy(payments.createdAt)
    .limit(MOST_LISTED);

  return rows.map(({ payment, email }) => ({
    paymentId: payment.id,
    reason: payment.purpose === 'monthly' ? 'paid_ahead' : 'unmatched',
    description: payment.description,
    amountCents: payment.amountCents,
    currency: payment.currency,
    paidAt: payment.createdAt,
    email,
  }));
}

/** The row stays locked while the provider is asked, so its receipt buys nothing meanwhile. */
export async function refund(
  parts: PaymentParts,
  tx: Queryable,
  paymentId: string,
  from: 'paid' | 'refund_due',
): Promise<void> {
  const [payment] = await tx
    .select()
    .from(payments)
    .where(eq(payments.id, paymentId))
    .for('update');
  if (payment?.status === 'refunded') return;
  if (payment?.status !== from || payment.reference === null) {
    throw new ApiError(409, 'not_refundable', 'This payment cannot be refunded.');
  }

  const { reference, amountCents, currency, userId } = payment;
  await askProvider(parts, provider => provider.refund({ reference, amountCents, currency }));
  await tx
    .update(payments)
    .set({
      status: 'refunded',
      refundedAt: parts.clock.now(),
      reference: userId ? reference : null,
    })
    .where(eq(payments.id, paymentId));
}

/** Money that is owed back keeps the provider's reference until it is refunded. */
export async function forgetPayer(tx: Queryable, userId: string): Promise<void> {
  await lockSales(tx, userId);
  await tx
    .update(payments)
    .set({
      userId: null,
      chargeKey: null,
      reference: sql`case when ${payments.status} = 'refund_due' then ${payments.reference} end`,
    })
    .where(eq(payments.userId, userId));
}
