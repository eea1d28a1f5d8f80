import type { User } from '@halto/contract';
import { create } from 'zustand';
import type { Keystore } from '../device';
import { createQueue } from '../utils/queue';
import { usePlanDraft } from './planDraft';
import { createStoredStore, dropLeftoversOf, wipeAccountStores } from './storedStore';

const useOwnerStore = createStoredStore<{ user: User | null }>({
  name: 'account',
  version: 1,
  initial: { user: null },
  owner: 'account',
});

interface Tokens {
  token: string | null;
  /** Sign-ins that have ended on the phone, and that the server has yet to end. */
  toRevoke: { userId: string; token: string }[];
}

export const useTokens = create<Tokens>(() => ({ token: null, toRevoke: [] }));

/** `deletedElsewhere` is the one that nobody asked for on this phone. */
type Parting = 'signedOut' | 'replaced' | 'deleted' | 'deletedElsewhere';

/** How often the phone has forgotten an account since the app started, and why it last did. */
export const usePartings = create<{ count: number; last: Parting | null }>(() => ({
  count: 0,
  last: null,
}));

let keystore: Keystore | undefined;
const inTurn = createQueue();

/**
 * The keystore's one entry has the token in its first line, and a line for each to revoke.
 * With a broken keystore they last until the app closes.
 */
async function saveTokens(change: Partial<Tokens>): Promise<void> {
  useTokens.setState(change);
  const { token, toRevoke } = useTokens.getState();
  const entry = [token, ...toRevoke.map(ended => `${ended.userId} ${ended.token}`)].join('\n');

  const clear = async (): Promise<void> => keystore?.clear();
  const write = async (): Promise<void> => keystore?.write(entry).catch(clear);
  await Promise.allSettled([inTurn(entry ? write : clear)]);
}

/** The signed-in customer. */
export function useUser(): User | null {
  const hasToken = useTokens(state => state.token !== null);
  const owner = useAccountOwner();
  return hasToken ? owner : null;
}

/** Whose data the phone holds. Unlike `useUser`, this outlasts an expired sign-in. */
export function useAccountOwner(): User | null {
  return useOwnerStore(state => state.user);
}

/** iOS keeps the keychain when an app is removed, so a new install can find a token alone. */
export function useLacksProfile(): boolean {
  const hasToken = useTokens(state => state.token !== null);
  return useAccountOwner() === null && hasToken;
}

export function currentSession(): { token: string | null; userId: string | null } {
  const userId = useOwnerStore.getState().user?.id ?? null;
  return { token: useTokens.getState().token, userId };
}

/** A token that speaks for this account, be it signed in or waiting to be revoked. */
export function tokenOf(userId: string): string | null {
  const sessions = [currentSession(), ...useTokens.getState().toRevoke];
  return sessions.find(session => session.userId === userId && session.token)?.token ?? null;
}

export function onSignIn(listener: () => void): () => void {
  return useTokens.subscribe(({ token }) => token !== null && listener());
}

/** For what shows or holds a person's affairs outside the stored stores. */
export function onAccountForgotten(listener: (parting: Parting) => void): () => void {
  return usePartings.subscribe(({ last }) => last && listener(last));
}

export async function restoreSession(phoneKeystore: Keystore): Promise<void> {
  keystore = phoneKeystore;

  const entry = await inTurn(() => phoneKeystore.read()).catch(() => null);
  const [current, ...ended] = (entry ?? '').split('\n');
  const toRevoke = ended.map(line => line.split(' ')).map(([userId, token]) => ({ userId, token }));
  useTokens.setState({ token: current || null, toRevoke });
}

export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  const { userId } = currentSession();
  if (userId !== null && userId !== user.id) await signOut('replaced');

  // The code is spent, so a full disk must not undo the sign-in.
  await Promise.allSettled([useOwnerStore.setState({ user })]);
  await saveTokens({ token });
}

export function updateUser(user: User): void {
  useOwnerStore.setState({ user });
}

/** Drops a token that the server no longer takes, and keeps the account's data. */
export function expireSession(deadToken: string): Promise<void> {
  const { token, toRevoke } = useTokens.getState();
  return saveTokens({
    token: token === deadToken ? null : token,
    toRevoke: toRevoke.filter(ended => ended.token !== deadToken),
  });
}

async function forgetAccount(parting: Parting, ended: Tokens['toRevoke'] = []): Promise<void> {
  // The wipe starts first: it queues the account's last calls, which the revocation must wait for.
  await Promise.all([
    wipeAccountStores(),
    saveTokens({ token: null, toRevoke: [...useTokens.getState().toRevoke, ...ended] }),
  ]);
  usePlanDraft.setState(usePlanDraft.getInitialState(), true);
  usePartings.setState(({ count }) => ({ count: count + 1, last: parting }));
}

/** A deleted account never comes back, so nothing waits for it either. */
export async function forgetDeletedAccount(userId: string, parting: Parting): Promise<void> {
  if (currentSession().userId === userId) await forgetAccount(parting);
  await dropLeftoversOf(userId);
}

/** Makes the phone forget the account at once, and leaves its token to the outbox to revoke. */
export function signOut(parting: Parting = 'signedOut'): Promise<void> {
  const { token, userId } = currentSession();
  return forgetAccount(parting, token && userId ? [{ userId, token }] : []);
}
