import type { ResolvedPlace } from '../places/resolvePlace';
import type { Rides } from '../search';
import { REACH_METRES, type Heading } from '../streets';
import type { StopIndex } from '../timetable/layout';
import type { JourneyRequest, PlanningContext } from './request';
import {
  profileOf,
  quickerWay,
  quickestWay,
  streetModes,
  timedWay,
  type StreetMode,
  type StreetWay,
} from './streetWays';

export type WaysByStop = Map<StopIndex, StreetWay>;

/** The street ways between a request's places and the stops around them. */
export interface AccessEgress {
  access: WaysByStop;
  egress: WaysByStop;
  /** Null unless the via is a place that is passed on the street. */
  via: {
    inbound: WaysByStop;
    outbound: WaysByStop;
    fromOrigin: StreetWay | null;
    toDestination: StreetWay | null;
  } | null;
}

const AT_THE_STOP: StreetWay = {
  metres: 0,
  estimated: false,
  stepFree: null,
  mode: 'walk',
  seconds: 0,
};

export function findAccessEgress(context: PlanningContext, request: JourneyRequest): AccessEgress {
  const { from, via, to, preferences } = request;
  const before = streetModes(preferences, 'beforeRides');
  const after = streetModes(preferences, 'afterRides');

  const around = (place: ResolvedPlace, heading: Heading, modes: StreetMode[]): WaysByStop =>
    waysAround(context, request, place, heading, modes);
  const between = (
    start: ResolvedPlace,
    end: ResolvedPlace,
    modes: StreetMode[],
  ): StreetWay | null =>
    quickestWay(context.streets, [start.place, end.place], modes, preferences, REACH_METRES);

  return {
    access: around(from, 'leaving', before),
    egress: around(to, 'arriving', after),
    via:
      via?.group === null
        ? {
            inbound: around(via, 'arriving', after),
            outbound: around(via, 'leaving', after),
            fromOrigin: between(from, via, before),
            toDestination: between(via, to, after),
          }
        : null,
  };
}

/** They start or end at the via point if that comes before or after all the rides. */
export function waysAtEnds(
  { access, egress, via }: AccessEgress,
  { rides, ridesBeforeVia }: Rides,
): { toFirstStop: WaysByStop; fromLastStop: WaysByStop } {
  return {
    toFirstStop: via && ridesBeforeVia === 0 ? via.outbound : access,
    fromLastStop: via && ridesBeforeVia === rides.length ? via.inbound : egress,
  };
}

function waysAround(
  { streets, timetable }: PlanningContext,
  { preferences }: JourneyRequest,
  { place, group }: ResolvedPlace,
  heading: Heading,
  modes: readonly StreetMode[],
): WaysByStop {
  const { firstOfStop } = timetable.visits;
  const isServed = (stop: StopIndex): boolean => firstOfStop[stop] < firstOfStop[stop + 1];
  const ways: WaysByStop = new Map();

  for (const mode of modes) {
    const profile = profileOf(mode, preferences);
    for (const reached of streets.reachStops(place, profile, heading, isServed)) {
      const way = timedWay(reached, mode, preferences);
      ways.set(reached.stop, quickerWay(ways.get(reached.stop), way));
    }
  }
  if (group !== null) for (const stop of timetable.groups[group].stops) ways.set(stop, AT_THE_STOP);
  return ways;
}
