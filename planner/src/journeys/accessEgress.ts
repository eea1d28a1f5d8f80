import type { ResolvedPlace } from '../places/resolvePlace';
import { Barrier, barriersAt, barriersFor, dayAt, FORWARD, type Rides } from '../search';
import { StationRouter } from '../stations';
import { REACH_METRES, type Heading } from '../streets';
import {
  callCountOf,
  EMPTY_OVERLAY,
  readCall,
  runsOnDay,
  type Day,
  type StopIndex,
} from '../timetable/layout';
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

const MODES = Barrier.bus | Barrier.rail | Barrier.taxibus;

const AT_THE_STOP: StreetWay = {
  metres: 0,
  estimated: false,
  stepFree: null,
  mode: 'walk',
  seconds: 0,
};

/** With a time in epoch seconds, a stop counts as near only if it is served on that day. */
export function findAccessEgress(
  context: PlanningContext,
  request: JourneyRequest,
  time?: number,
): AccessEgress {
  const { from, via, to, preferences } = request;
  const before = streetModes(preferences, 'beforeRides');
  const after = streetModes(preferences, 'afterRides');
  const day = time === undefined ? null : dayAt(context.timetable.timeZone, time, FORWARD);

  const around = (place: ResolvedPlace, heading: Heading, modes: StreetMode[]): WaysByStop =>
    waysAround(context, request, place, { heading, modes, day });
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
  day: Day | null;
}

function waysAround(
  context: PlanningContext,
  { preferences }: JourneyRequest,
  { place, group }: ResolvedPlace,
  reach: Reach,
): WaysByStop {
  const { streets, timetable } = context;
  const { firstOfStop } = timetable.visits;
  const avoid = barriersFor(preferences);
  const hasCalls = (stop: StopIndex): boolean => firstOfStop[stop] < firstOfStop[stop + 1];
  const isUsable = (stop: StopIndex): boolean => serves(context, stop, avoid, reach);
  const router = new StationRouter(timetable, streets);
  const ways: WaysByStop = new Map();

  for (const mode of reach.modes) {
    const profile = profileOf(mode, preferences);
    const stops = router.reachStops(place, profile, reach.heading, hasCalls);
    if (!stops.some(({ stop }) => isUsable(stop)))
      stops.push(...router.reachStops(place, profile, reach.heading, isUsable));

    for (const reached of stops) {
      const way = timedWay(reached, mode, preferences);
      ways.set(reached.stop, quickerWay(ways.get(reached.stop), way));
    }
  }
  if (group !== null) for (const stop of timetable.groups[group].stops) ways.set(stop, AT_THE_STOP);
  return ways;
}

/** Whether the timetable has a run that this rider can board, or leave, at a stop. */
function serves(
  { timetable }: PlanningContext,
  stop: StopIndex,
  avoid: number,
  { heading, day }: Reach,
): boolean {
  const { visits, patterns, runs, calendar } = timetable;

  for (let visit = visits.firstOfStop[stop]; visit < visits.firstOfStop[stop + 1]; visit++) {
    const [pattern, position] = [visits.pattern[visit], visits.position[visit]];
    const [board, alight] =
      heading === 'leaving' ? [position, position + 1] : [position - 1, position];

    for (let run = patterns.firstRun[pattern]; run < patterns.firstRun[pattern + 1]; run++) {
      if (board < 0 || alight === callCountOf(timetable, run)) break;
      if (day !== null && !runsOnDay(calendar, runs.service[run], day)) continue;

      const plannedAt = (at: number): ReturnType<typeof barriersAt> =>
        barriersAt(timetable, run, at, readCall(timetable, EMPTY_OVERLAY, { run, day: 0 }, at));
      // A ride has the mode of the call at which it starts.
      const { boarding } = plannedAt(board);
      const { alighting } = plannedAt(alight);
      if (!(avoid & (heading === 'leaving' ? boarding : alighting | (boarding & MODES))))
        return true;
    }
  }
  return false;
}
