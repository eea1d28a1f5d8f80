import type { ResolvedPlace } from '../places/resolvePlace';
import type { Rides } from '../search';
import { REACH_METRES, type Heading } from '../streets';
import type { StopIndex } from '../timetable/layout';
import type { Errand, World } from './errand';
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

/** The street ways between an errand's places and the stops around them. */
export interface Approaches {
  fromOrigin: WaysByStop;
  toDestination: WaysByStop;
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

export function findApproaches(world: World, errand: Errand): Approaches {
  const { from, via, to, preferences } = errand;
  const before = streetModes(preferences, 'beforeRides');
  const after = streetModes(preferences, 'afterRides');

  const around = (place: ResolvedPlace, heading: Heading, modes: StreetMode[]): WaysByStop =>
    waysAround(world, errand, place, heading, modes);
  const between = (
    start: ResolvedPlace,
    end: ResolvedPlace,
    modes: StreetMode[],
  ): StreetWay | null =>
    quickestWay(world.streets, [start.place, end.place], modes, preferences, REACH_METRES);

  return {
    fromOrigin: around(from, 'leaving', before),
    toDestination: around(to, 'arriving', after),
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

/** The ways to a journey's first stop. They start at the via point if that comes first. */
export function waysToFirstStop(
  { fromOrigin, via }: Approaches,
  { ridesBeforeVia }: Rides,
): WaysByStop {
  return via && ridesBeforeVia === 0 ? via.outbound : fromOrigin;
}

export function waysFromLastStop(
  { toDestination, via }: Approaches,
  { rides, ridesBeforeVia }: Rides,
): WaysByStop {
  return via && ridesBeforeVia === rides.length ? via.inbound : toDestination;
}

function waysAround(
  { streets, timetable }: World,
  { preferences }: Errand,
  { place, group }: ResolvedPlace,
  heading: Heading,
  modes: readonly StreetMode[],
): WaysByStop {
  const { firstOfStop } = timetable.visits;
  const isServed = (stop: StopIndex): boolean => firstOfStop[stop] < firstOfStop[stop + 1];
  const ways: WaysByStop = new Map();

  for (const mode of modes) {
    for (const reached of streets.reachStops(
      place,
      profileOf(mode, preferences),
      heading,
      isServed,
    )) {
      ways.set(
        reached.stop,
        quickerWay(ways.get(reached.stop), timedWay(reached, mode, preferences)),
      );
    }
  }
  if (group !== null) for (const stop of timetable.groups[group].stops) ways.set(stop, AT_THE_STOP);
  return ways;
}
