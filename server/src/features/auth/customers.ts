import type { Language, User } from '@halto/contract';
import { eq } from 'drizzle-orm';
import { users, type Customer } from '../../db/tables';
import type { Services } from '../../feature';
import { redeemCode } from './codes';
import { openSession } from './sessions';

export function toUser({ id, email, displayName, createdAt }: Customer): User {
  return {
    id,
    email,
    displayName,
    authSubject: `mailto:${email}`,
    createdAt: createdAt.toISOString(),
  };
}

export async function signIn(
  services: Services,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  await redeemCode(services, { email, audience: 'app' }, code);

  // The update changes nothing. It makes the statement return a row that is there already.
  const [customer] = await services.db
    .insert(users)
    .values({ email, createdAt: services.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();

  return { token: await openSession(services, customer.id), user: toUser(customer) };
}

export async function noteLanguage(
  { db }: Services,
  customer: Customer,
  language: Language | null,
): Promise<void> {
  if (language && language !== customer.language)
    await db.update(users).set({ language }).where(eq(users.id, customer.id));
}

export async function rename(
  { db }: Services,
  customer: Customer,
  displayName: string,
): Promise<User> {
  await db.update(users).set({ displayName }).where(eq(users.id, customer.id));
  return toUser({ ...customer, displayName });
}
