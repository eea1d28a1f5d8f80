import {
  journeysApi,
  routingPreferencesOf,
  underWayApi,
  type Journey,
  type JourneyQuery,
  type Leg,
  type WaysOn,
} from '@halto/contract';
import { useApiQuery, type Remote } from '../../../api';
import { usePreferences } from '../../../store';
import { withChosenNames } from '../../../utils';
import { onwardQueryOf, type Start, type Whereabouts } from '../../../whereabouts';
import type { JourneySearch } from '../routes';
import { LIVE_REFRESH_MS } from './useJourneyPages';

/** The rider's own search, while they have not set off and its time is still to come. */
function searchAgain(
  { from, via, to, at, arriveBy, lastTonight }: JourneySearch,
  now: number,
): JourneyQuery | null {
  const isAhead = lastTonight || (at !== undefined && Date.parse(at) > now);
  return isAhead ? { from: from.id, via: via?.id, to: to.id, at, arriveBy, lastTonight } : null;
}

/** A server whose feed is down offers what the phone still knows to be cancelled. */
function reliesOn(way: Journey, off: Leg): boolean {
  return way.legs.some(
    leg =>
      leg.runId !== undefined &&
      leg.runId === off.runId &&
      (!off.skips || leg[off.skips].id === off[off.skips].id),
  );
}

/** The ways that a rider can take from a start. */
export function useWaysOn(
  whereabouts: Whereabouts,
  start: Start,
  search: JourneySearch,
): Remote<WaysOn> {
  const { journey, now } = whereabouts;
  const preferences = routingPreferencesOf(usePreferences());
  const again = start.kind === 'notSetOff' ? searchAgain(search, now) : null;
  const params = { id: journey.id, index: start.leg.index };

  // A walker's start moves all the time, and the list should not blink with it.
  const options = { pollMs: LIVE_REFRESH_MS, keepPrevious: true };
  const planned = useApiQuery(
    journeysApi.plan,
    again && { query: { ...again, ...preferences } },
    options,
  );
  const onward = useApiQuery(
    underWayApi.onward,
    again ? null : { params, query: onwardQueryOf(whereabouts, start) },
    options,
  );
  const found = again ? planned : onward;
  if (!found.data) return found;

  const cancelled = journey.legs.filter(leg => leg.cancelled);
  const names = journey.legs.flatMap(leg => [leg.from, leg.to]);
  if (start.kind === 'onFoot') names.unshift(start.place);

  const journeys = found.data.journeys
    .filter(way => !way.cancelled && !cancelled.some(off => reliesOn(way, off)))
    .map(way => withChosenNames(way, names));
  return { ...found, data: { journeys, emptyReason: found.data.emptyReason } };
}
