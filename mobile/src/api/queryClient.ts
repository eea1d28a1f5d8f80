import type { Endpoint, RequestOf, ResponseOf } from '@halto/contract';
import { focusManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Device } from '../device';

// With `always`, a call made offline fails at once and says so. Nothing waits in a queue.
export const queryClient = new QueryClient({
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

export function forgetCustomerAnswers(): void {
  void queryClient.resetQueries({ predicate: query => query.queryKey[0] !== 'public' });
}
