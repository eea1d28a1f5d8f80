import type { User } from '@halto/contract';
import { create } from 'zustand';
import { forgetCustomerAnswers } from '../api/queryClient';
import type { Keystore } from '../device';
import { createStoredStore, wipeAccountStores } from './storedStore';

const useOwnerStore = createStoredStore<{ user: User | null }>({
  name: 'account',
  version: 1,
  initial: { user: null },
  owner: 'account',
});

const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

let keystore: Keystore | undefined;

/** The signed-in customer. */
export function useUser(): User | null {
  const hasToken = useTokenStore(state => state.token !== null);
  const owner = useAccountOwner();
  return hasToken ? owner : null;
}

/** Whose data the phone holds. Unlike `useUser`, this outlasts an expired sign-in. */
export function useAccountOwner(): User | null {
  return useOwnerStore(state => state.user);
}

/** iOS keeps the keychain when an app is removed, so a new install can find a token alone. */
export function useLacksProfile(): boolean {
  const hasToken = useTokenStore(state => state.token !== null);
  return useAccountOwner() === null && hasToken;
}

export function currentSession(): { token: string | null; userId: string | null } {
  const userId = useOwnerStore.getState().user?.id ?? null;
  return { token: useTokenStore.getState().token, userId };
}

export function onSignIn(listener: () => void): () => void {
  return useTokenStore.subscribe(({ token }) => token !== null && listener());
}

export async function restoreSession(phoneKeystore: Keystore): Promise<void> {
  keystore = phoneKeystore;
  useTokenStore.setState({ token: await keystore.read().catch(() => null) });
}

export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  const { userId } = currentSession();
  if (userId !== null && userId !== user.id) await endSession();

  // The code is spent. With a broken keystore or a full disk, the sign-in lasts until the app closes.
  await Promise.allSettled([keystore?.write(token)]);
  await Promise.allSettled([useOwnerStore.setState({ user })]);
  useTokenStore.setState({ token });
}

export function updateUser(user: User): void {
  useOwnerStore.setState({ user });
}

/** Drops a token that the server refused, and keeps the account's data. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (currentSession().token !== refusedToken) return;

  useTokenStore.setState({ token: null });
  await Promise.allSettled([keystore?.clear()]);
}

/** Makes the phone forget the account. */
export async function endSession(): Promise<void> {
  useTokenStore.setState({ token: null });
  await Promise.allSettled([wipeAccountStores(), keystore?.clear()]);
  forgetCustomerAnswers();
}
