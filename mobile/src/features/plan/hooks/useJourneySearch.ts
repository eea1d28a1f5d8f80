import { isWalk, type Journey, type JourneyQuery } from '@halto/contract';
import { compareAsc } from 'date-fns/compareAsc';
import { useRemote, type Remote } from '../../../api';
import type { FixedSearch } from './useFixedSearch';
import { useJourneyPages, type Direction, type ListEnd, type Page } from './useJourneyPages';

export interface FoundJourneys
  extends Record<Direction, ListEnd>, Pick<Page, 'emptyReason' | 'soonest' | 'walkFirst'> {
  /** Those with a card, which a walk has when it beats every ride. */
  journeys: Journey[];
  firstPage: Journey[];
  /** The other ways that need no timetable. */
  direct: Journey[];
}

/** Each journey once, as last heard of, in order of departure. */
function journeysOf(pages: Page[], walks: Journey[]): Journey[] {
  const heard = [...pages]
    .sort((a, b) => a.receivedAt - b.receivedAt)
    .flatMap(page => page.journeys.concat(page.stillRunning ?? []));
  const distinct = new Map(heard.map(journey => [journey.id, journey])).values();

  return [...walks, ...distinct].sort(
    (a, b) => compareAsc(a.departAt, b.departAt) || compareAsc(a.arriveAt, b.arriveAt),
  );
}

/** The pages that the rider has opened, as one list that keeps its live times fresh. */
export function useJourneySearch({
  search,
  preferences,
  searchedAt,
}: FixedSearch): Remote<FoundJourneys> {
  const { from, via, to, at = searchedAt, arriveBy, lastTonight, withoutSharedCar } = search;
  const query: JourneyQuery = {
    from: from.id,
    via: via?.id,
    to: to.id,
    at,
    arriveBy,
    lastTonight,
    ...preferences,
    modes: preferences.modes.filter(mode => !(withoutSharedCar && mode === 'carshare')),
  };

  const later = useJourneyPages('later', query);
  const first = later.pages.at(0);
  const earlier = useJourneyPages('earlier', query, first);
  const pages = [...earlier.pages, ...later.pages];
  const ends = { earlier: earlier.end, later: later.end };
  const walks = first?.walkFirst ? first.direct.filter(isWalk) : [];

  return useRemote({
    ...later.result,
    data: first && {
      ...first,
      ...ends,
      journeys: journeysOf(pages, walks),
      firstPage: first.journeys,
      direct: first.direct.filter(way => !walks.includes(way)),
    },
    dataUpdatedAt: first ? Math.min(...pages.map(page => page.receivedAt)) : 0,
    error: later.refreshError ?? earlier.refreshError,
    refetch: () =>
      Promise.all([later.result.refetch(), earlier.result.data && earlier.result.refetch()]),
  });
}
