import { routingPreferencesOf, type Journey, type JourneyQuery } from '@halto/contract';
import { compareAsc } from 'date-fns/compareAsc';
import { useRemote, type Remote } from '../../../api';
import { usePreferences, type PlanTime } from '../../../store';
import type { JourneySearch } from '../routes';
import { useJourneyPages, type Direction, type ListEnd, type Page } from './useJourneyPages';

export interface FoundJourneys extends Record<Direction, ListEnd> {
  journeys: Journey[];
  direct: Journey[];
  emptyReason: Page['emptyReason'];
}

/** Each journey once, as last heard of, in order of departure. */
function journeysOf(pages: Page[]): Journey[] {
  const heard = [...pages]
    .sort((a, b) => a.receivedAt - b.receivedAt)
    .flatMap(page => page.journeys);
  const distinct = [...new Map(heard.map(journey => [journey.id, journey])).values()];

  return distinct.sort(
    (a, b) => compareAsc(a.departAt, b.departAt) || compareAsc(a.arriveAt, b.arriveAt),
  );
}

/** The pages that the rider has opened, as one list that keeps its live times fresh. */
export function useJourneySearch(
  { from, via, to, withoutSharedCar }: JourneySearch,
  time: PlanTime,
): Remote<FoundJourneys> {
  const preferences = routingPreferencesOf(usePreferences());
  if (withoutSharedCar) preferences.modes = preferences.modes.filter(mode => mode !== 'carshare');
  const query: JourneyQuery = { from: from.id, via: via?.id, to: to.id, ...time, ...preferences };

  const later = useJourneyPages('later', query);
  const first = later.pages.at(0);
  const earlier = useJourneyPages('earlier', query, first);
  const pages = [...earlier.pages, ...later.pages];
  const ends = { earlier: earlier.end, later: later.end };

  return useRemote({
    ...later.result,
    data: first && { ...first, ...ends, journeys: journeysOf(pages) },
    dataUpdatedAt: first ? Math.min(...pages.map(page => page.receivedAt)) : 0,
    error: later.refreshError ?? earlier.refreshError,
    refetch: () =>
      Promise.all([later.result.refetch(), earlier.result.data && earlier.result.refetch()]),
  });
}
