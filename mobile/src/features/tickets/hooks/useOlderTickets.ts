import { ticketsApi, type Ticket } from '@halto/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { call, queryKeyOf, toApiError, type ApiError } from '../../../api';
import { useSignedInAction } from '../../../hooks';

export interface OlderTickets {
  tickets: Ticket[];
  pending: boolean;
  error: ApiError | null;
  /** Left out when there are no more. */
  onLoad?: () => void;
}

/** The pages after the wallet's first, which the phone does not keep. */
export function useOlderTickets(firstCursor: string | null): OlderTickets {
  const { data, error, ...query } = useInfiniteQuery({
    queryKey: [...queryKeyOf(ticketsApi.list), 'older'],
    queryFn: ({ pageParam, signal }) =>
      call(ticketsApi.list, { query: { cursor: pageParam ?? firstCursor ?? undefined } }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.older,
    enabled: ({ state }) => firstCursor !== null && state.data !== undefined,
  });

  // A ticket that runs out pushes another off the wallet's first page, and on to these.
  const catchUp = useEffectEvent(() => data && firstCursor && query.refetch());
  useEffect(() => void catchUp(), [firstCursor]);

  const hasMore = data ? query.hasNextPage : firstCursor !== null;
  const load = useSignedInAction(() => query.fetchNextPage());

  return {
    tickets: data?.pages.flatMap(page => page.tickets) ?? [],
    pending: query.isFetchingNextPage,
    error: error && toApiError(error),
    onLoad: hasMore ? load : undefined,
  };
}
