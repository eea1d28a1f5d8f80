import { subDays } from 'date-fns';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../../db/database';
import { enqueue, handleTask, type TaskHandler } from '../../../jobs/tasks';
import type { Context } from '../context';
import { asFault, type Tokens } from '../operator/CarshareOperator';
import { endedLinks, linkedAccounts } from '../tables';
import { createAccess } from './access';
import { seal, unseal, type EndedLink } from './sealed';

const cleanUpTask = { name: 'wind_up_link', payload: z.object({ id: z.uuid() }) };

// No rider waits for this job, and it must outlast any refresh that it starts.
const JOB_DEADLINE_MS = 60_000;
// By then the queue has stopped retrying.
const DAYS_KEPT = 7;

export async function queueEndedLink(
  { secrets, clock, profile }: Context,
  transaction: Queryable,
  link: EndedLink,
): Promise<void> {
  const [queued] = await transaction
    .insert(endedLinks)
    .values({
      provider: profile.provider,
      sealedWork: seal(secrets, 'ended link', link),
      endedAt: clock.now(),
    })
    .returning({ id: endedLinks.id });
  await enqueue(transaction, cleanUpTask, queued);
}

/** A `catch` handler. It is done already, or it cannot be: either way, asking again is no use. */
function acceptRefusal({ log }: Context): (error: unknown) => void {
  return error => {
    if (asFault(error).kind === 'unavailable') throw error;
    log.info({ err: error }, 'The operator refused a call for a link that has ended');
  };
}

async function isLinkedAgain({ db, profile }: Context, externalId: string): Promise<boolean> {
  const isWorkingLink = and(
    eq(linkedAccounts.provider, profile.provider),
    eq(linkedAccounts.externalId, externalId),
    isNotNull(linkedAccounts.sealedTokens),
  );
  return (await db.$count(linkedAccounts, isWorkingLink)) > 0;
}

async function cleanUp(context: Context, id: string, link: EndedLink): Promise<void> {
  const { db, secrets, operator } = context;
  let { tokens } = link;

  async function refresh(stale: Tokens): Promise<Tokens> {
    tokens = await operator.refresh(stale.refreshToken);
    const sealedWork = seal(secrets, 'ended link', { ...link, tokens });
    await db.update(endedLinks).set({ sealedWork }).where(eq(endedLinks.id, id));
    return tokens;
  }

  const access = createAccess(context, {
    ...link,
    refresh,
    deadline: AbortSignal.timeout(JOB_DEADLINE_MS),
  });
  for (const reference of link.referencesToCancel)
    await access.call(caller => operator.cancel(caller, reference)).catch(acceptRefusal(context));

  // Where the operator keeps one grant for each customer, revoking would end the new link too.
  if (await isLinkedAgain(context, link.externalId)) return;
  await operator.revoke(tokens.refreshToken).catch(acceptRefusal(context));
}

export function cleanUpEndedLinks(context: Context): TaskHandler {
  const { db, secrets, profile } = context;

  return handleTask(cleanUpTask, async ({ id }) => {
    const [row] = await db.select().from(endedLinks).where(eq(endedLinks.id, id));
    const link =
      row?.provider === profile.provider && unseal(secrets, 'ended link', row.sealedWork);

    if (link) await cleanUp(context, id, link);
    await db.delete(endedLinks).where(eq(endedLinks.id, id));
  });
}

export async function forgetEndedLinks(db: Queryable, now: Date): Promise<void> {
  await db.delete(endedLinks).where(lt(endedLinks.endedAt, subDays(now, DAYS_KEPT)));
}
