import { randomBytes } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import type { Site } from './site';
import { staffSessions } from './tables';

const COOKIE = 'halto_staff';
const SESSION_SECONDS = 12 * 60 * 60;

const hashToken = ({ secrets }: Site, token = ''): string => secrets.hash('staff session', token);
const hashEmail = ({ secrets }: Site, email: string): string =>
  secrets.hash('staff address', email);

// Lax and not Strict, so that the link in a staff mail opens the console signed in.
function cookieOptions(site: Site): CookieOptions {
  return { path: site.link(''), httpOnly: true, secure: true, sameSite: 'Lax' };
}

export async function openSession(site: Site, context: Context, email: string): Promise<void> {
  const token = randomBytes(32).toString('base64url');

  await site.db.insert(staffSessions).values({
    tokenHash: hashToken(site, token),
    emailHash: hashEmail(site, email),
    expiresAt: addSeconds(site.clock.now(), SESSION_SECONDS),
  });
  setCookie(context, COOKIE, token, { ...cookieOptions(site), maxAge: SESSION_SECONDS });
}

export async function signedInStaff(site: Site, context: Context): Promise<string | undefined> {
  const token = getCookie(context, COOKIE);
  if (!token) return undefined;

  const { tokenHash, expiresAt } = staffSessions;
  const [session] = await site.db
    .select()
    .from(staffSessions)
    .where(and(eq(tokenHash, hashToken(site, token)), gt(expiresAt, site.clock.now())));
  return site.settings.staffEmails.find(email => hashEmail(site, email) === session?.emailHash);
}

export async function closeSession(site: Site, context: Context): Promise<void> {
  const token = deleteCookie(context, COOKIE, cookieOptions(site));
  await site.db.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(site, token)));
}

export async function forgetExpiredSessions({ db }: Site, now: Date): Promise<void> {
  await db.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
}
