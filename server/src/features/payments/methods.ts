import { methodInUse, type PaymentMethod } from '@halto/contract';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { ProviderMethod } from './provider';
import { paymentMethods } from './tables';

type MethodRow = typeof paymentMethods.$inferSelect;

const MOST_METHODS = 10;

function methodsOf(db: Queryable, userId: string): Promise<MethodRow[]> {
  return db
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .orderBy(desc(paymentMethods.addedAt));
}

export async function listMethods(db: Queryable, userId: string): Promise<PaymentMethod[]> {
  const rows = await methodsOf(db, userId);
  return rows.map(({ id, label, active, addedAt }) => ({
    id,
    label,
    active,
    addedAt: addedAt.toISOString(),
  }));
}

export async function activeMethod(db: Queryable, userId: string): Promise<MethodRow | null> {
  return methodInUse(await methodsOf(db, userId));
}

/** Makes it the one in use. The oldest gives way at the limit, since a paid receipt may bring it. */
export async function storeMethod(
  tx: Queryable,
  userId: string,
  { reference, label }: ProviderMethod,
  now: Date,
): Promise<void> {
  const fresh = { label, active: true, addedAt: now };
  await tx
    .insert(paymentMethods)
    .values({ userId, reference, ...fresh })
    .onConflictDoUpdate({ target: [paymentMethods.userId, paymentMethods.reference], set: fresh });

  const surplus = (await methodsOf(tx, userId)).slice(MOST_METHODS).map(method => method.id);
  if (surplus.length > 0)
    await tx.delete(paymentMethods).where(inArray(paymentMethods.id, surplus));
}

export async function deactivateMethod(
  tx: Queryable,
  userId: string,
  reference: string,
): Promise<void> {
  await tx
    .update(paymentMethods)
    .set({ active: false })
    .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.reference, reference)));
}

export async function removeMethod(db: Queryable, userId: string, id: string): Promise<void> {
  await db
    .delete(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.id, id)));
}
