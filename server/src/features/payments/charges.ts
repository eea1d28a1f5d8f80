import { and, eq, isNull, ne } from 'drizzle-orm';
import { eachApart } from '../../jobs/eachApart';
import { lockSales } from './lock';
import { activeMethod, deactivateMethod } from './methods';
import { askProvider, type PaymentParts } from './provider';
import { payments, type PaymentRow } from './tables';

export interface Charge {
  userId: string;
  /** Names the debt. It is paid once, however often and on however many servers it is charged. */
  key: string;
  purpose: 'monthly' | 'checkin';
  /** For the ledger, which outlives the account: no names and no places. */
  description: string;
  amountCents: number;
  currency: string;
}

/** `amountCents` is what the key was first charged with. */
export type ChargeResult =
  { outcome: 'paid'; paymentId: string; amountCents: number } | { outcome: 'refused' };

/** Throws while the result is unknown. A refused key can be charged again, to another method. */
export async function charge(parts: PaymentParts, debt: Charge): Promise<ChargeResult> {
  const attempt = await openAttempt(parts, debt);
  return attempt ? complete(parts, attempt) : { outcome: 'refused' };
}

/** The attempt is on record before the provider hears of it, so a crash cannot charge twice. */
function openAttempt(
  { db, clock }: PaymentParts,
  { key, ...debt }: Charge,
): Promise<PaymentRow | null> {
  return db.transaction(async tx => {
    await lockSales(tx, debt.userId);

    const [earlier] = await tx
      .select()
      .from(payments)
      .where(and(eq(payments.chargeKey, key), ne(payments.status, 'refused')));
    if (earlier) return earlier;

    const method = await activeMethod(tx, debt.userId);
    if (!method) return null;

    const [attempt] = await tx
      .insert(payments)
      .values({
        ...debt,
        chargeKey: key,
        status: 'pending',
        methodReference: method.reference,
        createdAt: clock.now(),
      })
      .returning();
    return attempt;
  });
}

async function complete(parts: PaymentParts, attempt: PaymentRow): Promise<ChargeResult> {
  const { id, amountCents, currency, methodReference } = attempt;
  const paid: ChargeResult = { outcome: 'paid', paymentId: id, amountCents };
  if (methodReference === null) return paid;

  const answer = await askProvider(parts, provider =>
    provider.charge({ key: id, methodReference, amountCents, currency }),
  );

  await parts.db.transaction(async tx => {
    const [payment] = await tx.select().from(payments).where(eq(payments.id, id)).for('update');
    if (payment.status !== 'pending') return;

    const result =
      answer.outcome === 'paid' ? paidEntry(payment, answer.reference) : { status: answer.outcome };
    await tx
      .update(payments)
      .set({ ...result, methodReference: null })
      .where(eq(payments.id, id));
    if (answer.outcome === 'refused' && payment.userId)
      await deactivateMethod(tx, payment.userId, methodReference);
  });
  return answer.outcome === 'paid' ? paid : { outcome: 'refused' };
}

/** If the account went meanwhile, its trips were still made, but its month has no holder. */
function paidEntry(
  { userId, purpose }: PaymentRow,
  reference: string,
): Pick<PaymentRow, 'status' | 'reference'> {
  if (userId) return { status: 'paid', reference };
  return purpose === 'monthly'
    ? { status: 'refund_due', reference }
    : { status: 'paid', reference: null };
}

/** Charges whose result was unknown when their account was deleted: no one else asks again. */
export async function completeOrphanedCharges(parts: PaymentParts): Promise<void> {
  const orphans = await parts.db
    .select()
    .from(payments)
    .where(and(eq(payments.status, 'pending'), isNull(payments.userId)));
  await eachApart(parts.log, orphans, attempt => complete(parts, attempt));
}
