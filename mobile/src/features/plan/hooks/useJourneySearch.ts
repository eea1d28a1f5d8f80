import {
  journeysApi,
  routingPreferencesOf,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  queryKeyOf,
  recoveryInterval,
  useAction,
  useRemote,
  type ApiError,
  type Remote,
} from '../../../api';
import { useIsVisible, useOnResume } from '../../../hooks';
import { usePreferences, type PlanTime } from '../../../store';
import type { JourneySearch } from '../routes';
import {
  journeysOf,
  outermost,
  readPages,
  withNextPage,
  type Direction,
  type OpenPages,
} from '../services/journeyPages';

export const LIVE_REFRESH_MS = 30_000;

/** One end of the list: a way to load more, or why there is no more. */
type ListEnd =
  { loading: boolean; error: ApiError | null; load: () => void } | { reason: string | null };

export interface FoundJourneys extends Record<Direction, ListEnd> {
  journeys: Journey[];
  direct: Journey[];
  emptyReason: JourneyPage['emptyReason'];
}

function useListEnd(
  direction: Direction,
  query: JourneyQuery,
  search: UseQueryResult<OpenPages>,
): ListEnd {
  const { data: pages, dataUpdatedAt: updatedAt } = search;
  const queryKey = queryKeyOf(journeysApi.plan, { query });
  const cache = useQueryClient();

  const { run, pending, error, reset } = useAction(async (shown: OpenPages) => {
    const grown = await withNextPage(shown, direction, query);
    // A refresh that began earlier does not know of the new page, and would take it away.
    await cache.cancelQueries({ queryKey, exact: true });
    cache.setQueryData<OpenPages>(
      queryKey,
      (latest = grown) => ({ ...latest, [direction]: grown[direction] }),
      { updatedAt },
    );
  });

  const clearError = useEffectEvent(() => error && reset());
  useEffect(() => void clearError(), [updatedAt]);
  useOnResume(() => error && reset());

  if (!pages) return { reason: null };
  const edge = outermost(pages, direction);
  if (edge[direction] === null) return { reason: edge.emptyReason?.message ?? null };

  return { loading: pending, error, load: () => run(pages) };
}

/** The pages that the rider has opened, as one list that keeps its live times fresh. */
export function useJourneySearch(
  { from, via, to, withoutSharedCar }: JourneySearch,
  time: PlanTime,
): Remote<FoundJourneys> {
  const preferences = routingPreferencesOf(usePreferences());
  if (withoutSharedCar) preferences.modes = preferences.modes.filter(mode => mode !== 'carshare');
  const query: JourneyQuery = { from: from.id, via: via?.id, to: to.id, ...time, ...preferences };

  const search = useQuery({
    queryKey: queryKeyOf(journeysApi.plan, { query }),
    queryFn: ({ client, queryKey, signal }) =>
      readPages(query, client.getQueryData(queryKey), signal),
    enabled: useIsVisible(),
    refetchInterval: ({ state }) => recoveryInterval(state.error) ?? LIVE_REFRESH_MS,
  });

  const earlier = useListEnd('earlier', query, search);
  const later = useListEnd('later', query, search);
  const { data: pages, ...remote } = useRemote(search);

  return {
    ...remote,
    data: pages && { ...pages.first, journeys: journeysOf(pages), earlier, later },
  };
}
