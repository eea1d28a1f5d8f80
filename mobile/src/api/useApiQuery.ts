import type { Endpoint, RequestOf, ResponseOf } from '@halto/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsVisible } from '../hooks/useIsVisible';
import { useUser } from '../store/session';
import { call } from './client';
import { queryKeyOf } from './queryClient';
import { useRemote, type Remote } from './remote';

interface ApiQueryOptions<Data> {
  /** Reads again this often, while the screen is visible and the app is in front. */
  pollMs?: number | ((data: Data | undefined) => number | undefined);
  /** Keeps the last answer on screen while a changed request loads. */
  keepPrevious?: boolean;
}

/** Reads an endpoint. It waits while `request` is null, and a customer's call while signed out. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | null,
  { pollMs, keepPrevious }: ApiQueryOptions<ResponseOf<E>> = {},
): Remote<ResponseOf<E>> {
  const isVisible = useIsVisible();
  const isAllowed = useUser() !== null || endpoint.access === 'public';

  const query = useQuery<ResponseOf<E>>({
    queryKey: request ? queryKeyOf(endpoint, request) : ['waiting'],
    queryFn: ({ signal }) => call(endpoint, request ?? undefined, signal),
    enabled: request !== null && isAllowed && isVisible,
    placeholderData: keepPrevious && request && isAllowed ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => (typeof pollMs === 'function' ? pollMs(state.data) : pollMs),
  });

  return useRemote({ ...query, refetch: () => request && query.refetch() });
}
