import {
  isRide,
  type JourneyPage,
  type JourneyQuery,
  type OnwardQuery,
  type WaysOn,
} from '@halto/contract';
import { resolvePlace } from '../../places/resolvePlace';
import { because } from '../emptyReasons';
import { transitJourney } from '../legs/journeys';
import { planPage } from '../planPage';
import { isSamePlace, type PlanningContext } from '../request';
import { alightingCall, boardingCall, leavesAt } from '../rideCalls';
import { afterRiding, fromRide, lastOnVehicle, type Itinerary } from './itinerary';
import { openAtLeg, openAtRide, type LegName } from './openJourney';
import { WayOnSearch, type Progress, type WayOn } from './WayOnSearch';
import { worthShowing } from './worthShowing';

export function planOnward(context: PlanningContext, name: LegName, query: OnwardQuery): WaysOn {
  const { from, at, all } = query;
  return from === undefined
    ? fromVehicle(context, name, query)
    : fromPlace(context, name, { from, at, all });
}

function fromVehicle(
  context: PlanningContext,
  name: LegName,
  { at, lateSeconds = 0, all = false }: OnwardQuery,
): WaysOn {
  const named = openAtRide(context, name);
  const itinerary = fromRide(context, named.itinerary, named.index);
  const [ride] = itinerary.rides;

  const leaves = leavesAt(boardingCall(context, ride)) + lateSeconds;
  const now = Math.max(leaves, Math.ceil(new Date(at ?? context.now).getTime() / 1000));

  const journeys = waysOn(context, itinerary, { now, lateSeconds }, all).map(way =>
    transitJourney(context, way.ends, way, 'summary'),
  );
  if (journeys.length > 0) return { journeys, emptyReason: null };
  return {
    journeys,
    emptyReason: because(alightingCall(context, ride).cancelled ? 'rideCancelled' : 'rideOver'),
  };
}

/** Getting off as planned is among them even where it is beaten, as the rider will ask about it. */
function waysOn(
  context: PlanningContext,
  itinerary: Itinerary,
  progress: Progress,
  all: boolean,
): WayOn[] {
  const { rides } = itinerary;
  const exit = rides[lastOnVehicle(itinerary)];
  const isExitAhead = leavesAt(alightingCall(context, exit)) + progress.lateSeconds >= progress.now;

  const search = new WayOnSearch(context, itinerary, 0);
  const byAnyExit = search.aboard(rides[0], progress);
  if (all) return byAnyExit.reverse();

  const asPlanned = isExitAhead ? worthShowing(search.after(rides[0], progress, exit)) : [];
  const best = worthShowing([...asPlanned, ...byAnyExit]);

  return [...new Set([...best, ...asPlanned.slice(0, 1)])].sort((a, b) => a.end - b.end);
}

function fromPlace(
  context: PlanningContext,
  name: LegName,
  start: Pick<JourneyQuery, 'from' | 'at' | 'all'>,
): WaysOn {
  const {
    request: { via, to, preferences },
    before,
  } = openAtLeg(context, name);
  const passed = before.flatMap(leg => [leg.from, ...(leg.intermediateStops ?? []), leg.to]);
  const isViaAhead =
    via && !passed.some(({ id }) => isSamePlace(resolvePlace(context.timetable, id), via));

  const plan = (workingOnly: boolean): JourneyPage =>
    planPage(
      { ...context, carStations: [] },
      {
        ...(before.some(isRide) ? afterRiding(preferences) : preferences),
        ...start,
        via: isViaAhead ? via.place.id : undefined,
        to: to.place.id,
        workingOnly,
      },
    );

  const page = plan(true);
  const rides = page.journeys;
  const direct = page.direct.filter(
    ({ arriveAt }) => rides.length === 0 || rides.some(ride => arriveAt <= ride.arriveAt),
  );
  const journeys = [...direct, ...rides].sort((a, b) => a.arriveAt.localeCompare(b.arriveAt));
  return {
    journeys,
    emptyReason:
      journeys.length === 0 ? (plan(false).emptyReason ?? because('allCancelled')) : null,
  };
}
