import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createQueue } from '../utils/queue';

/** Listed here, because a sign-out must also wipe those whose modules have not been loaded. */
const ACCOUNT_STORES = [
  'account',
  'accountFavourites',
  'agreedPreferences',
  'carBookings',
  'carDrafts',
  'chatAnnouncements',
  'chatOutbox',
  'checkIns',
  'favouritesOverflow',
  'followedTrip',
  'preferences',
  'recentPlaces',
  'subscription',
  'taxiBusBookings',
  'wallet',
] as const;
export type AccountStoreName = (typeof ACCOUNT_STORES)[number];

/**
 * An account's data survives a 401, and goes on sign-out or when another account signs in.
 * What a guest has put in such a store becomes the account's at sign-in.
 */
type Identity = { owner: 'phone'; name: string } | { owner: 'account'; name: AccountStoreName };

/** A store can change its format only with a way to carry the rider's data over. */
export type Versioning<State> =
  | { version: 1; migrate?: undefined }
  | { version: number; migrate: (stored: unknown, storedVersion: number) => State };

type Leftovers = { userId: string }[];

interface StoredStoreOptions<State> {
  initial: State;
  /** A sentence for the sign-out confirmation, when the rider would lose something of value. */
  signOutWarning?: (state: State) => string | null;
  /** The last chance to queue what the server must still hear from this account. */
  beforeWipe?: (state: State) => unknown;
  /** A list whose entries outlast a sign-out and wait for their account, until that is deleted. */
  leftovers?: { [Key in keyof State]: State[Key] extends Leftovers ? Key : never }[keyof State];
}

type StoredStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

interface Registration {
  owner: 'phone' | 'account';
  load(): unknown;
  beforeWipe(): unknown;
  wipe(): unknown;
  warning(): string | null;
  readLeftovers(): Leftovers;
  dropLeftovers(userId: string): unknown;
}

const registry = new Map<string, Registration>();
/** What the disk held at the start for stores that did not exist yet, by key. */
const readAhead = new Map<string, string | null>();

const keyOf = (name: string): string => `halto.${name}`;

/**
 * A zustand store kept on the phone. It loads itself, and holds changes back until it has.
 * Await its `setState` to know that a change is on disk.
 */
export function createStoredStore<State extends object>(
  options: StoredStoreOptions<State> & Identity & Versioning<State>,
): StoredStore<State> {
  const { name, version, initial, owner, signOutWarning, beforeWipe, leftovers } = options;
  // After a downgrade, or a failed read or migration, the store leaves the disk as it is.
  let holdsUnreadData = false;
  // Android runs storage calls on a pool of threads, where an older write could land last.
  const inTurn = createQueue();

  const storage: StateStorage = {
    getItem(key) {
      const known = readAhead.get(key);
      if (readAhead.delete(key)) return known ?? null;

      return inTurn(() => AsyncStorage.getItem(key)).catch(() => {
        holdsUnreadData = true;
        return null;
      });
    },
    setItem: (key, value) => holdsUnreadData || inTurn(() => AsyncStorage.setItem(key, value)),
    removeItem: key => inTurn(() => AsyncStorage.removeItem(key)),
  };

  function migrate(stored: unknown, storedVersion: number): State {
    holdsUnreadData = true;
    if (!options.migrate || storedVersion > version) return initial;

    const migrated = options.migrate(stored, storedVersion);
    holdsUnreadData = false;
    return migrated;
  }

  const store = create<State>()(
    persist(() => initial, {
      name: keyOf(name),
      version,
      storage: createJSONStorage(() => storage),
      migrate,
      skipHydration: true,
    }),
  );

  let loading: Promise<unknown> | null = null;

  function load(): Promise<unknown> | null {
    if (loading) return loading;

    const loaded = Promise.resolve(store.persist.rehydrate());
    if (!store.persist.hasHydrated()) loading = loaded;
    void loaded.then(() => (loading = null));
    return loading;
  }

  const write = store.setState as (...change: unknown[]) => unknown;
  store.setState = (...change: unknown[]) =>
    loading ? loading.then(() => write(...change)) : write(...change);

  const leftoversIn = (state: State): Leftovers =>
    leftovers ? (state[leftovers] as Leftovers) : [];

  void load();
  registry.set(keyOf(name), {
    owner,
    load,
    beforeWipe: () => beforeWipe?.(store.getState()),
    wipe() {
      holdsUnreadData = false;
      return store.setState(initial, true);
    },
    warning: () => signOutWarning?.(store.getState()) ?? null,
    readLeftovers: () => leftoversIn(store.getState()),
    dropLeftovers: userId =>
      leftovers &&
      store.setState(state => ({
        ...state,
        [leftovers]: leftoversIn(state).filter(entry => entry.userId !== userId),
      })),
  });
  return store;
}

/** Reads ahead for stores that are imported later, so that they never show their initial state. */
export async function loadStoredStores(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const unclaimed = keys.filter(key => key.startsWith(keyOf('')) && !registry.has(key));

  await Promise.allSettled(
    unclaimed.map(async key => {
      const text = await AsyncStorage.getItem(key);
      if (!registry.has(key)) readAhead.set(key, text);
    }),
  );
  await Promise.all([...registry.values()].map(store => store.load()));
}

export async function wipeAccountStores(): Promise<void> {
  const owned = [...registry.values()].filter(store => store.owner === 'account');
  const unclaimed = ACCOUNT_STORES.map(keyOf).filter(key => !registry.has(key));
  for (const key of unclaimed) readAhead.set(key, null);

  await Promise.allSettled([
    ...[...registry.values()].map(store => store.beforeWipe()),
    ...owned.map(store => store.wipe()),
    AsyncStorage.removeMany(unclaimed),
  ]);
}

export function accountsWithLeftovers(): string[] {
  return [...registry.values()].flatMap(store => store.readLeftovers().map(entry => entry.userId));
}

export async function dropLeftoversOf(userId: string): Promise<void> {
  await Promise.allSettled([...registry.values()].map(store => store.dropLeftovers(userId)));
}

export function signOutWarnings(): string[] {
  return [...registry.values()].flatMap(store => store.warning() ?? []);
}
