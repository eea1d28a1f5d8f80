import {
  accountApi,
  toHttpRequest,
  type Endpoint,
  type HttpRequest,
  type RequestOf,
} from '@halto/contract';
import { currentSession, expireSession, tokenOf, useTokens } from '../store/session';
import { createStoredStore } from '../store/storedStore';
import { toApiError } from './ApiError';
import { send } from './client';
import { refreshCustomerAnswers } from './queryClient';
import { createSender } from './sender';

/** It names its account and holds no token, since this store is not encrypted. */
interface QueuedCall {
  userId: string;
  request: HttpRequest;
}

const useQueue = createStoredStore<{ calls: QueuedCall[] }>({
  name: 'outbox',
  version: 1,
  initial: { calls: [] },
  owner: 'phone',
  leftovers: 'calls',
});

/** A full disk must not keep a call from the server, so a failed write is no error. */
async function change(update: (calls: QueuedCall[]) => QueuedCall[]): Promise<void> {
  await Promise.allSettled([useQueue.setState(({ calls }) => ({ calls: update(calls) }))]);
}

/** Tells whether the server has ruled on the request. */
async function trySending(request: HttpRequest, token: string): Promise<boolean> {
  const failure = await send(request, token).then(() => null, toApiError);
  if (failure?.kind === 'signedOut') await expireSession(token);
  return failure?.final ?? true;
}

const sender = createSender(async () => {
  for (const queued of useQueue.getState().calls) {
    const token = tokenOf(queued.userId);
    if (!token || !(await trySending(queued.request, token))) continue;

    await change(calls => calls.filter(other => other !== queued));
    refreshCustomerAnswers();
  }

  for (const { token, userId } of useTokens.getState().toRevoke) {
    const isNeeded = useQueue.getState().calls.some(queued => queued.userId === userId);
    if (!isNeeded && (await trySending(toHttpRequest(accountApi.signOut), token)))
      await expireSession(token);
  }
});

/**
 * Stores a call that is safe to repeat, and sends it until the server has ruled on it. It goes in
 * the name of the account that made it and of no other, also after a sign-out.
 */
export async function queueCall<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<void> {
  const { userId } = currentSession();
  if (userId)
    await change(calls => [...calls, { userId, request: toHttpRequest(endpoint, request) }]);
}

/** Sends the queued calls, and then revokes the tokens of those who have signed out. */
export function useOutbox(): void {
  const { toRevoke } = useTokens();
  const sendable = useQueue().calls.filter(({ userId }) => tokenOf(userId));
  sender.useRetries(sendable.length + toRevoke.length);
}
