import {
  metresBetween,
  routingPreferencesOf,
  t,
  type Place,
  type Point,
  type RoutingPreferences,
} from '@halto/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import { useIsVisible } from '../../../hooks';
import { now, usePreferences } from '../../../store';
import { isMyLocation, myLocation } from '../../../utils';
import type { JourneySearch } from '../routes';

/** Less than a minute's walk changes no journey. */
const SAME_SPOT_METRES = 50;

export interface FixedSearch {
  search: JourneySearch;
  preferences: RoutingPreferences;
  searchedAt: string;
}

function riderIn({ from, via, to }: JourneySearch): Place | undefined {
  return [from, via, to].find(place => place && isMyLocation(place));
}

function withRiderAt(search: JourneySearch, position: Point): JourneySearch {
  const moved = (place: Place): Place => (isMyLocation(place) ? myLocation(position) : place);
  const { from, via, to } = search;
  return { ...search, from: moved(from), via: via && moved(via), to: moved(to) };
}

/**
 * Reads "now" and "My location" anew whenever `asked` or a preference changes, and holds them still
 * in between, so that a refresh keeps every row where it is.
 */
export function useFixedSearch(asked: JourneySearch): FixedSearch & { isPending: boolean } {
  const { location } = useDevice();
  const isVisible = useIsVisible();
  const preferences = routingPreferencesOf(usePreferences());

  const fix = (search: JourneySearch): FixedSearch & { asked: JourneySearch } => ({
    asked,
    search,
    preferences,
    searchedAt: now().toISOString(),
  });
  // The first search goes out at once, and is made again if the rider turns out to be elsewhere.
  const [fixed, setFixed] = useState(() => fix(asked));
  const isPending =
    fixed.asked !== asked || JSON.stringify(fixed.preferences) !== JSON.stringify(preferences);

  const settle = useEffectEvent((position: Point | null) => {
    const known = riderIn(fixed.search);
    const hasMoved = known && position && metresBetween(known, position) > SAME_SPOT_METRES;
    if (!isPending && !hasMoved) return;

    if (riderIn(asked) && !position) showToast(t('plan.results.oldPosition'));
    const rider = position ?? known;
    setFixed(fix(rider ? withRiderAt(asked, rider) : asked));
  });

  const isFirst = useRef(true);
  useEffect(() => {
    if (!isVisible || !(isPending || isFirst.current)) return;
    let isWanted = true;

    void Promise.resolve(riderIn(asked) ? location.current() : null).then(position => {
      if (!isWanted) return;
      isFirst.current = false;
      settle(position);
    });
    return () => void (isWanted = false);
  }, [asked, isPending, isVisible, location]);

  return { ...fixed, isPending };
}
