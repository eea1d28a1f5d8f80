import { randomBytes } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type Customer } from '../../db/tables';
import type { Services } from '../../feature';
import type { Secrets } from '../../secrets';
import { sessions } from './tables';

const SESSION_DAYS = 90;
const TOKEN_BYTES = 32;

const hashToken = (secrets: Secrets, token: string): string => secrets.hash('session', token);
const hasToken = (secrets: Secrets, token: string): SQL =>
  eq(sessions.tokenHash, hashToken(secrets, token));
const lapsedUntil = (now: Date): Date => subHours(now, SESSION_DAYS * 24);

export async function openSession(
  { db, clock, secrets }: Services,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(secrets, token), userId, lastUsedAt: clock.now() });
  return token;
}

/** The token's customer, if it is still good. Using a token prolongs it. */
export async function resumeSession(
  { db, clock, secrets }: Services,
  token: string,
): Promise<Customer | null> {
  const now = clock.now();
  const [found] = await db
    .select({ customer: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasToken(secrets, token), gt(sessions.lastUsedAt, lapsedUntil(now))));
  if (!found) return null;

  // At most one write a minute, however often the app polls.
  if (found.lastUsedAt < subMinutes(now, 1)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(hasToken(secrets, token));
  }
  return found.customer;
}

export async function closeSession({ db, secrets }: Services, token: string): Promise<void> {
  await db.delete(sessions).where(hasToken(secrets, token));
}

export async function forgetLapsedSessions(db: Queryable, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, lapsedUntil(now)));
}
