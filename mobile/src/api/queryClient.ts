import type { Endpoint, RequestOf, ResponseOf } from '@halto/contract';
import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Device } from '../device';
import { toApiError } from './ApiError';

const RETRY_MS = 5000;

/**
 * A server that comes back gives no sign of it, so every failed read asks again while it is shown.
 * The `retry` option would hide the failure meanwhile, and keep whoever awaits the read waiting.
 */
const queryCache: QueryCache = new QueryCache({
  onError(error, query) {
    if (!toApiError(error).temporary || !query.isActive() || query.meta?.onDemand) return;

    const retry = (): unknown => focusManager.isFocused() && Promise.allSettled([query.fetch()]);
    const timer = setTimeout(retry, RETRY_MS);
    const unsubscribe = queryCache.subscribe(() => {
      if (query.isActive() && query.state.fetchStatus === 'idle') return;
      clearTimeout(timer);
      unsubscribe();
    });
  },
});

// With `always`, a call made offline is tried, fails and says so. Nothing is paused.
export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 10_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Makes queries refresh when the connection returns or the app comes to the front. */
export function driveQueriesBy(device: Device): void {
  onlineManager.setEventListener(setOnline => device.watchConnection(setOnline));

  focusManager.setEventListener(setFocused => {
    const watcher = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => watcher.remove();
  });
}

export function queryKeyOf<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): QueryKey {
  return [endpoint.access, endpoint.path, request ?? {}];
}

/** Reads these endpoints again: now where they are on screen, elsewhere when next shown. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(endpoint => queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint) })),
  );
}

/** Shows an answer that is already known without asking the server for it. */
export function setAnswer<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  answer: ResponseOf<E>,
): void {
  queryClient.setQueryData<unknown>(queryKeyOf(endpoint, request), answer);
}

/** Starts automatic retries afresh, since `refetch` would only wait for one that hangs. */
export function restartRetries(): void {
  for (const query of queryCache.findAll({ type: 'active', fetchStatus: 'fetching' })) {
    if (query.state.errorUpdatedAt > query.state.dataUpdatedAt)
      void Promise.allSettled([query.cancel({ silent: true }), query.fetch()]);
  }
}

export function refreshCustomerAnswers(): void {
  void queryClient.invalidateQueries({ queryKey: ['customer'] });
}

export function forgetCustomerAnswers(): void {
  void queryClient.resetQueries({ predicate: query => query.queryKey[0] !== 'public' });
}
