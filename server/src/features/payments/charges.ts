import { and, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { forEachSettled } from '../../jobs/tasks';
import { activeMethod, deactivateMethod } from './methods';
import { askProvider, type PaymentDeps } from './provider';
import { payments, type Bought, type PaymentRow } from './tables';

export interface Charge extends Bought {
  userId: string;
  /** Names the debt. It is paid once, however often and on however many servers it is charged. */
  key: string;
  purpose: 'monthly' | 'checkin';
  amountCents: number;
  currency: string;
}

export type Unpaid = 'refused' | 'no_method';

/** `amountCents` is what the key was first charged with. */
export type ChargeResult =
  { outcome: 'paid'; paymentId: string; amountCents: number } | { outcome: Unpaid };

/**
 * Tries each active method in turn, since a refusal deactivates one. Throws while the result is
 * unknown. An unpaid key can be charged again.
 */
export async function charge(deps: PaymentDeps, debt: Charge): Promise<ChargeResult> {
  let result: ChargeResult = { outcome: 'no_method' };

  while (result.outcome !== 'paid') {
    const attempt = await openAttempt(deps, debt);
    if (!attempt) break;
    result = await complete(deps, attempt);
  }
  return result;
}

/** The attempt is on record before the provider hears of it, so a crash cannot charge twice. */
async function openAttempt(
  { db, clock }: PaymentDeps,
  { key, ...debt }: Charge,
): Promise<PaymentRow | undefined> {
  const method = await activeMethod(db, debt.userId);

  if (method) {
    const [fresh] = await db
      .insert(payments)
      .values({
        ...debt,
        chargeKey: key,
        status: 'pending',
        methodReference: method.reference,
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (fresh) return fresh;
  }

  const [earlier] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.chargeKey, key), ne(payments.status, 'refused')));
  return earlier;
}

async function complete(deps: PaymentDeps, attempt: PaymentRow): Promise<ChargeResult> {
  const { id, userId, amountCents, currency, methodReference } = attempt;
  const paid: ChargeResult = { outcome: 'paid', paymentId: id, amountCents };
  if (methodReference === null) return paid;

  // The first request may never have arrived, and asking again must not charge a deleted account.
  const answer = await askProvider(deps, provider =>
    userId
      ? provider.charge({ key: id, methodReference, amountCents, currency })
      : provider.withdraw(id),
  );

  if (answer.outcome === 'paid') {
    await recordPaid(deps.db, attempt, answer.reference);
    return paid;
  }

  await deps.db.transaction(async tx => {
    const isNews = await settle(tx, eq(payments.id, id), { status: 'refused' });
    if (isNews && userId) await deactivateMethod(tx, userId, methodReference);
  });
  return { outcome: 'refused' };
}

async function recordPaid(
  db: Queryable,
  { id, purpose }: PaymentRow,
  reference: string,
): Promise<void> {
  const isThis = eq(payments.id, id);
  if (await settle(db, and(isThis, isNotNull(payments.userId)), { status: 'paid', reference }))
    return;

  // If the account went meanwhile, its trips were still made, but its month has no holder.
  await settle(
    db,
    isThis,
    purpose === 'monthly' ? { status: 'refund_due', reference } : { status: 'paid' },
  );
}

/** False if no such charge is pending, as when another server was first. */
async function settle(
  db: Queryable,
  which: SQL | undefined,
  result: Partial<PaymentRow>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(payments)
    .set({ ...result, methodReference: null })
    .where(and(which, eq(payments.status, 'pending')));
  return rowCount === 1;
}

/** Charges whose result was unknown when their account was deleted: no one else asks again. */
export async function completeOrphanedCharges(deps: PaymentDeps): Promise<void> {
  const orphans = await deps.db
    .select()
    .from(payments)
    .where(and(eq(payments.status, 'pending'), isNull(payments.userId)));
  await forEachSettled(deps.log, orphans, attempt => complete(deps, attempt));
}
