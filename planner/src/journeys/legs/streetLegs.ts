import {
  DEFAULT_ROUTING_PREFERENCES,
  encodePath,
  type Leg,
  type Place,
  type RoutingPreferences,
} from '@halto/contract';
import { stopPlace } from '../../places/resolvePlace';
import { ceilMinute, type Rides } from '../../search';
import { StationRouter, traceWay } from '../../stations';
import { estimateRoute } from '../../streets';
import { instantOf, optionalInstantOf, type StopIndex } from '../../timetable/layout';
import type { AccessEgress } from '../accessEgress';
import type { StreetLeg } from '../directWays';
import type { JourneyRequest, PlanningContext } from '../request';
import { alightingCall, boardingCall } from '../rideCalls';
import { profileOf, timedWay, type StreetWay } from '../streetWays';

/** The places of a journey and the ways to them. A journey named by its rides alone has none. */
export interface JourneyEnds {
  request: JourneyRequest;
  accessEgress: AccessEgress;
}

const LONGEST_LEG_METRES = 12_000;

export function preferencesOf(ends: JourneyEnds | null): RoutingPreferences {
  return ends?.request.preferences ?? DEFAULT_ROUTING_PREFERENCES;
}

/** What is walked or cycled before a ride. The index past the last ride gives the way to the end. */
export function streetLegsBefore(
  context: PlanningContext,
  ends: JourneyEnds | null,
  { rides, ridesBeforeVia }: Rides,
  index: number,
): StreetLeg[] {
  if (rides.at(index)?.seated) return [];

  const off = index > 0 ? alightingCall(context, rides[index - 1]).stop : null;
  const onto = index < rides.length ? boardingCall(context, rides[index]).stop : null;
  const placeOf = (stop: StopIndex): Place => stopPlace(context.timetable.stops[stop]);
  const leg = (from: Place, to: Place, known?: StreetWay | null): StreetLeg => ({
    from,
    to,
    ...(known ?? measureWalk(context, from, to, preferencesOf(ends))),
  });

  const viaWays = index === ridesBeforeVia ? ends?.accessEgress.via : null;
  if (viaWays && ends?.request.via) {
    const { from, via, to } = ends.request;
    return [
      off === null
        ? leg(from.place, via.place, viaWays.fromOrigin)
        : leg(placeOf(off), via.place, viaWays.inbound.get(off)),
      onto === null
        ? leg(via.place, to.place, viaWays.toDestination)
        : leg(via.place, placeOf(onto), viaWays.outbound.get(onto)),
    ];
  }

  if (off !== null && onto !== null)
    return off === onto
      ? []
      : [leg(placeOf(off), placeOf(onto), stationWalk(context, off, onto, preferencesOf(ends)))];
  if (!ends) return [];

  const { from, to } = ends.request;
  const { access, egress } = ends.accessEgress;
  const legs: StreetLeg[] = [];
  if (onto !== null) legs.push(leg(from.place, placeOf(onto), access.get(onto)));
  if (off !== null) legs.push(leg(placeOf(off), to.place, egress.get(off)));
  return legs.filter(end => end.metres > 0);
}

/** Adds the path and the steps. */
export function traceLeg(
  { streets }: PlanningContext,
  leg: StreetLeg,
  preferences: RoutingPreferences,
): StreetLeg {
  const profile = profileOf(leg.mode, preferences);
  return {
    ...leg,
    ...traceWay(leg, (from, to) => streets.route(from, to, profile, LONGEST_LEG_METRES)),
  };
}

function stationWalk(
  { timetable, streets }: PlanningContext,
  from: StopIndex,
  to: StopIndex,
  preferences: RoutingPreferences,
): StreetWay | undefined {
  const way = new StationRouter(timetable, streets).walkBetween(from, to, preferences.stepFree);
  return way && timedWay(way, 'walk', preferences);
}

function measureWalk(
  { streets }: PlanningContext,
  from: Place,
  to: Place,
  preferences: RoutingPreferences,
): StreetWay {
  const route = streets.measure(from, to, profileOf('walk', preferences), LONGEST_LEG_METRES);
  return timedWay(route ?? estimateRoute(from, to), 'walk', preferences);
}

export type UnnumberedLeg = Omit<Leg, 'index'>;

/** In epoch seconds. A street leg is live when the ride that it hangs on is. */
export interface LegTime {
  planned: number;
  live: number | null;
}

/** Each leg is given whole minutes, so that the times shown add up. */
export function shownSeconds(legs: readonly StreetLeg[]): number {
  return legs.reduce((sum, leg) => sum + ceilMinute(leg.seconds), 0);
}

export function moved({ planned, live }: LegTime, move: (time: number) => number): LegTime {
  return { planned: move(planned), live: live === null ? null : move(live) };
}

/** Lays legs end to end, within `mostSeconds` of their start. */
export function scheduleLegs(
  legs: readonly StreetLeg[],
  start: LegTime,
  mostSeconds = Infinity,
): UnnumberedLeg[] {
  const after = (count: number): LegTime =>
    moved(start, time => time + Math.min(mostSeconds, shownSeconds(legs.slice(0, count))));

  return legs.map((leg, index) => withTimes(leg, after(index), after(index + 1)));
}

function withTimes(leg: StreetLeg, start: LegTime, end: LegTime): UnnumberedLeg {
  const { mode, from, to, stepFree, estimated, stationId, path, steps } = leg;
  return {
    mode,
    from,
    to,
    plannedDep: instantOf(start.planned),
    liveDep: optionalInstantOf(start.live),
    plannedArr: instantOf(end.planned),
    liveArr: optionalInstantOf(end.live),
    line: null,
    direction: null,
    platform: null,
    stepFree,
    bookingRequired: false,
    distanceMetres: leg.metres,
    durationSeconds: leg.seconds,
    estimated,
    ...(stationId !== undefined && { stationId }),
    ...(path && { path: encodePath(path), steps }),
  };
}
