import { formatMonth, t, type Refund } from '@halto/contract';
import { shownName, shownProductName, type Tariff } from '@halto/planner';
import { and, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { forEachSettled } from '../../jobs/tasks';
import { lockSales } from './lock';
import { askProvider, type PaymentDeps } from './provider';
import { payments, type PaymentRow } from './tables';

const MOST_LISTED = 200;

const isOwedBack = inArray(payments.status, ['refund_due', 'refunding']);
// A ticket's refund must withdraw the ticket too, so the tickets feature sees it through.
const isForTicket = eq(payments.purpose, 'ticket');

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

/** False once its refund has begun. Its debt is then open, and can be charged anew. */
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
    .where(and(isOwedBack, not(isForTicket)))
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

function boughtName(
  tariff: Tariff | null,
  { purpose, description, month }: PaymentRow,
): string | null {
  if (purpose === 'unmatched') return null;
  if (!month || !tariff?.monthly) return shownProductName(tariff, description);

  return t('subscription.monthOf', {
    product: shownName(tariff.monthly),
    month: formatMonth(month),
  });
}

export async function listOwedTo({ db, region }: PaymentDeps, userId: string): Promise<Refund[]> {
  const rows = await db
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), isOwedBack))
    .orderBy(payments.createdAt);

  return rows.map(row => ({
    id: row.id,
    boughtName: boughtName(region.tariff, row),
    amountCents: row.amountCents,
    currency: row.currency,
  }));
}

/**
 * A refund is on record before the provider hears of it. If the answer is lost, the payment then
 * buys nothing more, and a cron job asks again.
 */
export async function beginRefund(
  { db }: PaymentDeps,
  paymentId: string,
  from: 'paid' | 'refund_due',
): Promise<void> {
  await db
    .update(payments)
    .set({ status: 'refunding' })
    .where(
      and(eq(payments.id, paymentId), eq(payments.status, from), isNotNull(payments.reference)),
    );
}

/** The row stays locked while the provider is asked, so a double click asks once. */
export async function completeRefund(
  deps: PaymentDeps,
  tx: Queryable,
  paymentId: string,
): Promise<void> {
  const [payment] = await tx
    .select()
    .from(payments)
    .where(eq(payments.id, paymentId))
    .for('update');
  if (payment?.status === 'refunded') return;
  if (payment?.status !== 'refunding' || payment.reference === null) {
    throw new ApiError(409, 'not_refundable', t('payments.refusal.notRefundable'));
  }

  const { reference, amountCents, currency, userId } = payment;
  await askProvider(deps, provider => provider.refund({ reference, amountCents, currency }));
  await tx
    .update(payments)
    .set({
      status: 'refunded',
      refundedAt: deps.clock.now(),
      reference: userId ? reference : null,
    })
    .where(eq(payments.id, paymentId));
}

export async function payRefundDue(deps: PaymentDeps, paymentId: string): Promise<void> {
  await beginRefund(deps, paymentId, 'refund_due');
  await deps.db.transaction(tx => completeRefund(deps, tx, paymentId));
}

async function unansweredRefunds(db: Queryable, which: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.status, 'refunding'), which));
  return rows.map(({ id }) => id);
}

export function unansweredTicketRefunds(db: Queryable): Promise<string[]> {
  return unansweredRefunds(db, isForTicket);
}

export async function completeRefundsDue(deps: PaymentDeps): Promise<void> {
  const unanswered = await unansweredRefunds(deps.db, not(isForTicket));
  await forEachSettled(deps.log, unanswered, paymentId => payRefundDue(deps, paymentId));
}

/** Money that is owed back keeps the provider's reference until it is refunded. */
export async function anonymisePayments(tx: Queryable, userId: string): Promise<void> {
  await lockSales(tx, userId);
  await tx
    .update(payments)
    .set({
      userId: null,
      chargeKey: null,
      reference: sql`case when ${isOwedBack} then ${payments.reference} end`,
    })
    .where(eq(payments.userId, userId));
}
