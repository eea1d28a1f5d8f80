import { randomBytes } from 'node:crypto';
import { LINK_ATTEMPT_MINUTES, type linkedAccountsApi, type ResponseOf } from '@halto/contract';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { startDeadline, withDeadline } from '../deadline';
import { isFault, type LinkChecks } from '../operator/CarshareOperator';
import { refusal } from '../refusals';
import { linkAttempts } from '../tables';
import { saveLink } from './accounts';
import { redirectUriOf } from './callbackPage';
import { seal, unseal } from './sealed';

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashOf({ secrets }: Context, state: string): string {
  return secrets.hash('link state', state);
}

export async function startLink(
  context: Context,
  userId: string,
): Promise<ResponseOf<typeof linkedAccountsApi.start>> {
  const { db, clock, secrets, operator, profile, settings } = context;
  const state = randomToken();
  const checks = { nonce: randomToken(), codeVerifier: randomToken() };

  const authorizationUrl = await withDeadline(
    startDeadline(),
    operator.authorizationUrl({ state, ...checks }),
  );

  const attempt = {
    stateHash: hashOf(context, state),
    sealedChecks: seal(secrets, 'link checks', checks),
    used: false,
    expiresAt: addMinutes(clock.now(), LINK_ATTEMPT_MINUTES),
  };
  await db
    .insert(linkAttempts)
    .values({ userId, provider: profile.provider, ...attempt })
    .onConflictDoUpdate({ target: [linkAttempts.userId, linkAttempts.provider], set: attempt });

  return { authorizationUrl, redirectUri: redirectUriOf(settings.publicUrl) };
}

/** Only one caller gets the checks: a code that is redeemed twice kills the first tokens too. */
async function consumeAttempt(
  context: Context,
  userId: string,
  state: string,
): Promise<LinkChecks> {
  const { db, clock, secrets } = context;
  const isUnused = and(
    eq(linkAttempts.userId, userId),
    eq(linkAttempts.stateHash, hashOf(context, state)),
    eq(linkAttempts.used, false),
  );

  const [attempt] = await db
    .update(linkAttempts)
    .set({ used: true })
    .where(and(isUnused, gt(linkAttempts.expiresAt, clock.now())))
    .returning();
  const checks = attempt && unseal(secrets, 'link checks', attempt.sealedChecks);
  if (checks) return { state, ...checks };

  const hasExpired = (await db.$count(linkAttempts, isUnused)) > 0;
  throw refusal(context, hasExpired ? 'link_timed_out' : 'link_invalid');
}

export async function completeLink(
  context: Context,
  userId: string,
  callbackUrl: string,
): Promise<void> {
  const url = new URL(callbackUrl);
  const state = url.searchParams.get('state');
  if (!state || url.origin + url.pathname !== redirectUriOf(context.settings.publicUrl)) {
    throw refusal(context, 'link_invalid');
  }

  const checks = await consumeAttempt(context, userId, state);
  const deadline = startDeadline();
  const grant = await withDeadline(deadline, context.operator.redeem(url, checks)).catch(
    (error: unknown) => {
      if (isFault(error, 'consentDeclined')) throw refusal(context, 'link_declined');
      throw isFault(error, 'grantEnded', 'invalid')
        ? refusal(context, 'link_failed', error)
        : error;
    },
  );

  await saveLink(context, userId, grant, deadline);
}
