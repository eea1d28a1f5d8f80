import { journeysApi, type Journey } from '@halto/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { usePreferences } from '../../../store';
import {
  refreshedJourney,
  startsOf,
  trailFrom,
  useWhereabouts,
  type Start,
  type Whereabouts,
} from '../../../whereabouts';
import { guidedAs } from '../../companion';
import { WayList } from '../components/WayList';
import { LIVE_REFRESH_MS } from '../hooks/useJourneyPages';
import { useTaxiBus } from '../hooks/useTaxiBus';
import { useWaysOn } from '../hooks/useWaysOn';
import type { JourneySearch } from '../routes';
import { AnotherWayScreenView } from './AnotherWayScreen.view';

/** These show the journey that is given up. */
const SUPERSEDED = ['JourneyDetail', 'Companion', 'AnotherWay'];

interface WaysProps {
  whereabouts: Whereabouts;
  start: Start;
  search: JourneySearch;
  onChoose: (way: Journey) => void;
}

function Ways({ whereabouts, start, search, onChoose }: WaysProps): ReactElement {
  const ways = useWaysOn(whereabouts, start, search);

  return (
    <WayList
      {...useTaxiBus(ways.data?.journeys ?? [], search)}
      ways={ways}
      whereabouts={whereabouts}
      start={start}
      needs={usePreferences()}
      onOpen={onChoose}
    />
  );
}

export function AnotherWayScreen({ navigation, route }: ScreenProps<'AnotherWay'>): ReactElement {
  const { journey: known, search, trail } = route.params;
  const request = { params: { id: known.id } };
  const fresh = useApiQuery(journeysApi.read, request, { pollMs: LIVE_REFRESH_MS }).data;
  const journey = useMemo(
    // The cache may hold an answer that is older than the companion's.
    () => (fresh && fresh.fetchedAt > known.fetchedAt ? refreshedJourney(known, fresh) : known),
    [known, fresh],
  );

  const whereabouts = useWhereabouts(journey, trail);
  const [corrected, setCorrected] = useState<Start['kind']>();
  const starts = startsOf(whereabouts);
  const start = starts.find(({ kind }) => kind === corrected) ?? starts[0];

  function choose(way: Journey): void {
    const { from, via, to } = search;
    const places = start.kind === 'notSetOff' ? search : { from, via, to };
    const chosen = { journey: way, trail: trailFrom(whereabouts, start) };
    const { routes } = navigation.getState();

    navigation.pop(routes.length - routes.findIndex(({ name }) => SUPERSEDED.includes(name)));
    navigation.push('JourneyDetail', { ...chosen, places });
    if (guidedAs(known)) navigation.push('Companion', { ...chosen, search: places });
  }

  return (
    <AnotherWayScreenView
      whereabouts={whereabouts}
      starts={starts}
      start={start}
      onCorrect={setCorrected}
    >
      {/* Keyed, so that the ways from one start are never shown as those from another. */}
      <Ways
        key={start.kind}
        whereabouts={whereabouts}
        start={start}
        search={search}
        onChoose={choose}
      />
    </AnotherWayScreenView>
  );
}
