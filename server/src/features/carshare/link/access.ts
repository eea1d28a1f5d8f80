import { currentLanguage } from '@halto/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { withDeadline } from '../deadline';
import {
  isFault,
  OperatorFault,
  type Caller,
  type Grant,
  type Tokens,
} from '../operator/CarshareOperator';
import { refusal } from '../refusals';
import { linkedAccounts, type LinkRow } from '../tables';
import { seal, unseal } from './sealed';

const REFRESH_BEFORE_EXPIRY_MS = 30_000;

/** Calls to the operator in one customer's name, all under one deadline. */
export interface Access {
  externalId: string;
  language: string;
  call<Answer>(send: (caller: Caller) => Promise<Answer>): Promise<Answer>;
}

interface AccessOptions extends Grant {
  language?: string;
  deadline: AbortSignal;
  refresh(stale: Tokens): Promise<Tokens>;
}

export function createAccess(
  { log }: Context,
  { externalId, tokens, language = currentLanguage(), deadline, refresh }: AccessOptions,
): Access {
  let current = tokens;
  let isStale = (tokens.expiresAt ?? Infinity) < Date.now() + REFRESH_BEFORE_EXPIRY_MS;

  const attempt: Access['call'] = async send => {
    if (isStale) current = await withDeadline(deadline, refresh(current));
    isStale = false;
    return send({ externalId, accessToken: current.accessToken, language, deadline });
  };

  return {
    externalId,
    language,
    async call(send) {
      try {
        return await attempt(send);
      } catch (error) {
        if (!isFault(error, 'unauthorized')) throw error;
        isStale = true;
      }

      return attempt(send).catch((error: unknown) => {
        if (!isFault(error, 'unauthorized')) throw error;
        log.error(
          'The operator refuses a new token; check CARSHARE_API_KEY and CARSHARE_EXTRA_SCOPES',
        );
        throw new OperatorFault('unavailable', 'It refused a new token.');
      });
    },
  };
}

export function linkOf({ profile }: Context, userId: string): SQL | undefined {
  return and(eq(linkedAccounts.userId, userId), eq(linkedAccounts.provider, profile.provider));
}

/** Refuses unless the link works and, where `externalId` is given, is to that operator account. */
export function grantOf(context: Context, link: LinkRow | undefined, externalId?: string): Grant {
  if (!link) throw refusal(context, 'link_required');
  if (externalId && externalId !== link.externalId) throw refusal(context, 'other_account');

  const tokens = unseal(context.secrets, 'link tokens', link.sealedTokens);
  if (!tokens) throw refusal(context, 'link_expired');
  return { externalId: link.externalId, tokens };
}

/** A refresh token that is used twice kills the link, so all servers take turns on its row. */
async function refreshLink(context: Context, userId: string, stale: Grant): Promise<Tokens> {
  const { db, operator, secrets } = context;

  const refreshed = await db.transaction(async transaction => {
    const [link] = await transaction
      .select()
      .from(linkedAccounts)
      .where(linkOf(context, userId))
      .for('update');
    const stored = grantOf(context, link, stale.externalId).tokens;
    if (stored.accessToken !== stale.tokens.accessToken) return stored;

    const tokens = await operator.refresh(stored.refreshToken).catch((error: unknown) => {
      if (isFault(error, 'grantEnded')) return null;
      throw new OperatorFault('unavailable', 'It did not refresh a token.', { cause: error });
    });
    await transaction
      .update(linkedAccounts)
      .set({ sealedTokens: tokens && seal(secrets, 'link tokens', tokens) })
      .where(linkOf(context, userId));
    return tokens;
  });

  if (!refreshed) throw refusal(context, 'link_expired');
  return refreshed;
}

/** Never use the access inside a transaction: a refresh must commit by itself. */
export async function openAccess(
  context: Context,
  { userId, externalId, language }: { userId: string; externalId?: string; language?: string },
  deadline: AbortSignal,
): Promise<Access> {
  const [link] = await context.db.select().from(linkedAccounts).where(linkOf(context, userId));
  const grant = grantOf(context, link, externalId);

  return createAccess(context, {
    ...grant,
    language,
    deadline,
    refresh: tokens =>
      context.refreshes.share(tokens, () => refreshLink(context, userId, { ...grant, tokens })),
  });
}
