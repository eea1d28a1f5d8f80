import type { Endpoint, RequestOf, ResponseOf } from '@halto/contract';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useConnection';
import { useIsVisible } from '../hooks/useIsVisible';
import { useUser } from '../store/session';
import { createStoredStore, type AccountStoreName, type Versioning } from '../store/storedStore';
import { ApiError } from './ApiError';
import { call } from './client';
import { queryKeyOf } from './queryClient';
import { useRemote, type Remote } from './remote';

interface MirrorOptions<E extends Endpoint> {
  name: AccountStoreName;
  endpoint: E;
  request: RequestOf<E>;
  signOutWarning: (answer: ResponseOf<E>) => string | null;
}

interface Mirror<Answer> {
  /** For a feature's background: reads at sign-in, and whenever the app or the signal comes back. */
  useSync: () => void;
  /** What the phone holds, read again whenever the caller's screen is shown, and every `pollMs`. */
  useAnswer: (options?: {
    enabled?: boolean;
    pollMs?: (answer: Answer) => number | undefined;
  }) => Remote<Answer>;
  /** Resolves once the change is on disk. */
  update: (change: (answer: Answer | null) => Answer) => Promise<void>;
}

/**
 * A customer's data that stays readable with no network, and after a sign-in has expired.
 * A stored answer is never held to today's schema, so a new field costs no ticket: `migrate` adds it.
 */
export function createMirror<E extends Endpoint>(
  options: MirrorOptions<E> & Versioning<ResponseOf<E>>,
): Mirror<ResponseOf<E>> {
  const { name, version, migrate, endpoint, request, signOutWarning } = options;
  const useStore = createStoredStore<{ answer: ResponseOf<E> | null }>({
    name,
    version,
    migrate(stored, storedVersion) {
      const { answer } = stored as { answer: unknown };
      return { answer: answer && migrate ? migrate(answer, storedVersion) : null };
    },
    initial: { answer: null },
    owner: 'account',
    signOutWarning: ({ answer }) => (answer ? signOutWarning(answer) : null),
  });

  async function read(): Promise<true> {
    const before = useStore.getState();
    const answer = await call(endpoint, request);
    // An answer that was overtaken by an update would undo it.
    if (useStore.getState() !== before) return read();

    await useStore.setState({ answer });
    return true;
  }

  const query: UseQueryOptions<true> = {
    queryKey: queryKeyOf(endpoint, request),
    queryFn: read,
    staleTime: 0,
  };

  return {
    useSync() {
      useQuery({ ...query, enabled: useUser() !== null, notifyOnChangeProps: [] });
    },

    useAnswer({ enabled: isWanted = true, pollMs } = {}) {
      const data = useStore(state => state.answer) ?? undefined;
      const isVisible = useIsVisible();
      const enabled = useUser() !== null && isVisible && isWanted;
      const refetchInterval = data === undefined ? undefined : pollMs?.(data);
      const remote = useRemote(useQuery({ ...query, enabled, refetchInterval }));
      const error = useIsOnline() ? remote.error : new ApiError('unreachable');

      return { ...remote, error, data };
    },

    async update(change) {
      await useStore.setState(({ answer }) => ({ answer: change(answer) }));
    },
  };
}
