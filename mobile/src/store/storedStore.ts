import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createQueue } from '../utils/queue';

/** A store can change its format only with a way to carry the rider's data over. */
type Versioning<State> =
  | { version: 1; migrate?: undefined }
  | { version: number; migrate: (stored: unknown, storedVersion: number) => State };

interface StoredStoreOptions<State> {
  name: string;
  initial: State;
  /** An account's data survives a 401, and goes on sign-out or when another account signs in. */
  owner: 'phone' | 'account';
  /** A sentence for the sign-out confirmation, when the rider would lose something of value. */
  signOutWarning?: (state: State) => string | null;
}

type StoredStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

interface Registration {
  owner: 'phone' | 'account';
  load(): unknown;
  wipe(): unknown;
  warning(): string | null;
}

const registry = new Map<string, Registration>();

/** A zustand store kept on the phone. Await its `setState` to know that a change is on disk. */
export function createStoredStore<State extends object>(
  options: StoredStoreOptions<State> & Versioning<State>,
): StoredStore<State> {
  const { name, version, initial, owner, signOutWarning } = options;
  // After a downgrade or a failed read, the store lives in memory and leaves the disk as it is.
  let holdsUnreadData = false;
  // Android runs storage calls on a pool of threads, where an older write could land last.
  const inTurn = createQueue();

  const storage: StateStorage = {
    getItem: key =>
      inTurn(() => AsyncStorage.getItem(key)).catch(() => {
        holdsUnreadData = true;
        return null;
      }),
    setItem: (key, value) => holdsUnreadData || inTurn(() => AsyncStorage.setItem(key, value)),
    removeItem: key => inTurn(() => AsyncStorage.removeItem(key)),
  };

  function migrate(stored: unknown, storedVersion: number): State {
    if (options.migrate && storedVersion < version) return options.migrate(stored, storedVersion);

    holdsUnreadData = true;
    return initial;
  }

  const store = create<State>()(
    persist(() => initial, {
      name: `halto.${name}`,
      version,
      storage: createJSONStorage(() => storage),
      migrate,
      skipHydration: true,
    }),
  );

  registry.set(name, {
    owner,
    load: () => store.persist.rehydrate(),
    wipe() {
      holdsUnreadData = false;
      return store.setState(initial, true);
    },
    warning: () => signOutWarning?.(store.getState()) ?? null,
  });
  return store;
}

export async function loadStoredStores(): Promise<void> {
  await Promise.all([...registry.values()].map(store => store.load()));
}

export async function wipeAccountStores(): Promise<void> {
  const owned = [...registry.values()].filter(store => store.owner === 'account');
  await Promise.all(owned.map(store => store.wipe()));
}

export function signOutWarnings(): string[] {
  return [...registry.values()].flatMap(store => store.warning() ?? []);
}
