import { journeysApi, type JourneyPage, type JourneyQuery } from '@halto/contract';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { call, queryKeyOf, toApiError, type ApiError } from '../../../api';
import { useIsVisible } from '../../../hooks';

export const LIVE_REFRESH_MS = 30_000;

export type Direction = 'earlier' | 'later';

/** Each has its own age, since a query counts as fresh whenever it gains a page. */
export type Page = JourneyPage & { receivedAt: number };

/** One end of the list: a way to load more, or why there is no more. */
export type ListEnd =
  { loading: boolean; error: ApiError | null; load: () => void } | { reason: string | null };

/**
 * The first page and those opened from it in one direction. A refresh starts at an infinite query's
 * top page and follows fresh cursors down. One query for both directions would thus lose the first
 * page's direct ways, and every row once the earliest page is empty.
 */
export function useJourneyPages(
  direction: Direction,
  query: JourneyQuery,
  first?: Page,
): { result: UseInfiniteQueryResult; pages: Page[]; end: ListEnd; refreshError: Error | null } {
  const isVisible = useIsVisible();
  const cache = useQueryClient();
  const [loadError, setLoadError] = useState<Error | null>(null);
  const queryKey = [...queryKeyOf(journeysApi.plan, { query }), direction];

  const result = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }): Promise<Page> => ({
      ...(await call(journeysApi.plan, { query: { ...query, cursor } }, signal)),
      receivedAt: Date.now(),
    }),
    initialPageParam: query.cursor,
    getNextPageParam: page => page[direction],
    enabled: ({ state }) => isVisible && (direction === 'later' || state.data !== undefined),
    refetchInterval: LIVE_REFRESH_MS,
  });

  function load(): void {
    if (!result.data) cache.setQueryData(queryKey, { pages: [first], pageParams: [query.cursor] });
    void result.fetchNextPage().then(({ error }) => setLoadError(error));
  }

  const pages = result.data?.pages ?? [];
  const edge = pages.at(-1) ?? first;
  const error = loadError && loadError === result.error ? toApiError(loadError) : null;
  const end = edge?.[direction]
    ? { loading: result.isFetchingNextPage, error, load }
    : { reason: edge?.emptyReason?.message ?? null };

  return { result, pages, end, refreshError: error ? null : result.error };
}
