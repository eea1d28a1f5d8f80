import { journeysApi, type Journey, type JourneyPage, type JourneyQuery } from '@halto/contract';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  call,
  queryKeyOf,
  recoveryInterval,
  toApiError,
  useRemote,
  type ApiError,
  type Remote,
} from '../../../api';
import { useIsVisible } from '../../../hooks';
import { usePreferences, type PlanTime } from '../../../store';
import type { SearchPlaces } from '../routes';

export const LIVE_REFRESH_MS = 30_000;

export type Direction = 'earlier' | 'later';

/** One end of the list: a way to load more, or why there is no more. */
export type ListEnd =
  { loading: boolean; error: ApiError | null; load: () => void } | { reason: string | null };

export interface FoundJourneys extends Record<Direction, ListEnd> {
  journeys: Journey[];
  direct: Journey[];
  emptyReason: JourneyPage['emptyReason'];
}

type PageQuery = UseQueryResult<JourneyPage>;

/** In the order of the list. The page that the search began with has no cursor. */
type Cursors = (string | undefined)[];

function endAt(edge: PageQuery, direction: Direction, add: (cursor: string) => void): ListEnd {
  if (!edge.data) {
    return {
      loading: edge.isFetching,
      error: edge.error && toApiError(edge.error),
      load: () => void edge.refetch(),
    };
  }

  const cursor = edge.data[direction];
  if (cursor === null) return { reason: edge.data.emptyReason?.message ?? null };
  return { loading: false, error: null, load: () => add(cursor) };
}

/** A delay can move a journey from one page to the next between their refreshes. */
function joined(pages: PageQuery[]): Journey[] {
  const journeys = pages.flatMap(page => page.data?.journeys ?? []);
  const distinct = [...new Map(journeys.map(journey => [journey.id, journey])).values()];

  return distinct.sort((one, other) => Date.parse(one.departAt) - Date.parse(other.departAt));
}

function useCursors(query: JourneyQuery): [Cursors, (cursors: Cursors) => void] {
  const search = JSON.stringify(query);
  const [opened, setOpened] = useState<{ search: string; cursors: Cursors }>();

  return [
    opened?.search === search ? opened.cursors : [undefined],
    cursors => setOpened({ search, cursors }),
  ];
}

/** The pages that the rider has opened, as one list that keeps its live times fresh. */
export function useJourneySearch(
  { from, via, to }: SearchPlaces,
  time: PlanTime,
): Remote<FoundJourneys> {
  const { modes, stepFree, bikeCarriage, walkSpeed, maxTransfers } = usePreferences();
  const preferences = { modes, stepFree, bikeCarriage, walkSpeed, maxTransfers };
  const query: JourneyQuery = { from: from.id, via: via?.id, to: to.id, ...time, ...preferences };
  const [cursors, setCursors] = useCursors(query);
  const isVisible = useIsVisible();

  const pages: PageQuery[] = useQueries({
    queries: cursors.map(cursor => ({
      queryKey: queryKeyOf(journeysApi.plan, { query: { ...query, cursor } }),
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        call(journeysApi.plan, { query: { ...query, cursor } }, signal),
      enabled: isVisible,
      refetchInterval: ({ state }: { state: { error: unknown } }) =>
        recoveryInterval(state.error) ?? LIVE_REFRESH_MS,
    })),
  });
  const first = useRemote(pages[cursors.indexOf(undefined)]);

  return {
    ...first,
    retry: () => pages.forEach(page => void page.refetch()),
    data: first.data && {
      ...first.data,
      journeys: joined(pages),
      earlier: endAt(pages[0], 'earlier', cursor => setCursors([cursor, ...cursors])),
      later: endAt(pages[pages.length - 1], 'later', cursor => setCursors([...cursors, cursor])),
    },
  };
}
