import {
  changesOf,
  isWalk,
  journeysApi,
  routingPreferencesOf,
  type Favourite,
  type Journey,
  type JourneyPage,
  type Point,
} from '@halto/contract';
import { useState } from 'react';
import { useApiQuery } from '../../../api';
import { useIsCurrent, useLocation, useNow, useSentPosition } from '../../../hooks';
import { usePreferences } from '../../../store';
import { hasLeft, myLocation, riskOf } from '../../../utils';
import { needsPosition, placesToPlan } from '../utils/savedPlaces';

const REFRESH_MS = 30_000;

export interface NextJourney {
  journey: Journey;
  /** One before it that is cancelled, which a regular may be counting on. */
  cancelled?: Journey;
}

function nextOf({ journeys, direct, walkFirst }: JourneyPage, now: Date): NextJourney | null {
  const walk = direct.find(isWalk);
  if (walk && walkFirst) return { journey: walk };

  const coming = journeys.filter(journey => !hasLeft(journey, now));
  const index = coming.findIndex(
    ({ cancelled, legs }) => !cancelled && !changesOf(legs).map(riskOf).includes('lost'),
  );
  if (index < 0) return null;

  return { journey: coming[index], cancelled: coming.slice(0, index).find(one => one.cancelled) };
}

/** Changes once for each refresh at most, or a rider in a bus would search every few seconds. */
function useSlowPosition(now: Date): Point | null {
  const position = useSentPosition(useLocation().position);
  const step = Math.floor(now.getTime() / REFRESH_MS);
  const [held, setHeld] = useState({ position, step });

  const isDue = step !== held.step || !position || !held.position;
  if (isDue && position !== held.position) setHeld({ position, step });
  return held.position;
}

/** Kept fresh while the caller's screen is visible. Null whenever it is not known to be current. */
export function useNextJourney(favourite: Favourite): NextJourney | null {
  const now = useNow(REFRESH_MS);
  const position = useSlowPosition(now);
  const preferences = routingPreferencesOf(usePreferences());

  const { from, via, to } = placesToPlan(favourite, position ? myLocation(position) : undefined);
  const query = { from: from.id, via: via?.id, to: to.id, ...preferences };
  const canPlan = position !== null || !needsPosition(favourite);
  const page = useApiQuery(journeysApi.plan, canPlan ? { query } : null, {
    pollMs: REFRESH_MS,
    keepPrevious: true,
  });

  const next = page.data ? nextOf(page.data, now) : null;
  return useIsCurrent(page, next?.journey.fetchedAt ?? null) ? next : null;
}
