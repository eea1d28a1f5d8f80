import { metresBetween } from '@halto/contract';
import type { ResolvedPlace } from '../places/resolvePlace';
import { barriersFor, FORWARD, HOUR, type Direction, type Rides } from '../search';
import { StationRouter } from '../stations';
import { REACH_METRES, type Heading } from '../streets';
import type { StopIndex } from '../timetable/layout';
import type { JourneyRequest, PlanningContext } from './request';
import { servedStops } from './servedStops';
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

/** When no near stop serves the rider for so long, stops count up to this far as the crow flies. */
const FURTHER_REACH = [
  { seconds: 2 * HOUR, metres: 2000 },
  { seconds: 24 * HOUR, metres: Infinity },
];

const AT_THE_STOP: StreetWay = {
  metres: 0,
  estimated: false,
  stepFree: null,
  mode: 'walk',
  seconds: 0,
};

/** The time is in epoch seconds. Backwards, the service before it counts. */
export function findAccessEgress(
  context: PlanningContext,
  request: JourneyRequest,
  time = context.now.getTime() / 1000,
  direction: Direction = FORWARD,
): AccessEgress {
  const { from, via, to, preferences } = request;
  const before = streetModes(preferences, 'beforeRides');
  const after = streetModes(preferences, 'afterRides');

  const around = (place: ResolvedPlace, heading: Heading, modes: StreetMode[]): WaysByStop =>
    waysAround(context, request, place, { heading, modes, time, direction });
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

interface Reach {
  heading: Heading;
  modes: readonly StreetMode[];
  time: number;
  direction: Direction;
}

function waysAround(
  context: PlanningContext,
  { preferences }: JourneyRequest,
  { place, group }: ResolvedPlace,
  { heading, modes, time, direction }: Reach,
): WaysByStop {
  const { streets, timetable } = context;
  const { firstOfStop } = timetable.visits;
  const hasCalls = (stop: StopIndex): boolean => firstOfStop[stop] < firstOfStop[stop + 1];
  const router = new StationRouter(timetable, streets);
  const ways: WaysByStop = new Map();

  for (const mode of modes) {
    const profile = profileOf(mode, preferences);
    const stops = router.reachStops(place, profile, heading, hasCalls);

    for (const { seconds, metres } of FURTHER_REACH) {
      const times = [time, time + direction * seconds].sort((a, b) => a - b);
      const isServed = servedStops(context, barriersFor(preferences), heading, times);
      if (stops.length === 0 || stops.some(({ stop }) => isServed(stop))) break;

      const counts = (stop: StopIndex): boolean =>
        metresBetween(place, timetable.stops[stop]) <= metres && isServed(stop);
      stops.push(...router.reachStops(place, profile, heading, counts));
    }

    for (const reached of stops) {
      const way = timedWay(reached, mode, preferences);
      ways.set(reached.stop, quickerWay(ways.get(reached.stop), way));
    }
  }
  if (group !== null) for (const stop of timetable.groups[group].stops) ways.set(stop, AT_THE_STOP);
  return ways;
}
