import {
  metresBetween,
  roundTripMinutes,
  type DriveQuery,
  type Leg,
  type Point,
} from '@halto/contract';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { estimateRoute, type StreetRoute, type StreetRouter } from '../streets';
import { buildWay, straightMetres, type DirectWay } from './directWays';
import { scheduleLegs, shownSeconds } from './legs/streetLegs';
import {
  resolveRequest,
  type CarStation,
  type JourneyRequest,
  type PlanningContext,
} from './request';
import { profileOf, secondsFor } from './streetWays';

const MAX_STATION_WALK_METRES = 1500;
/** The nearest station as the crow flies is not always the nearest on foot. */
const STATIONS_TRIED = 4;
/** For so long, a station with no car and no calendar is taken to stay empty. */
const COUNT_HOLDS_MS = millisecondsInHour;
const LONGEST_DRIVE_METRES = 500_000;
const OVERLAND_METRES_PER_SECOND = 15;

type CarContext = Pick<PlanningContext, 'streets' | 'carStations' | 'now'>;

/** A car is no help if it stands further off than the destination. */
function longestWalk(request: JourneyRequest): number {
  return Math.min(MAX_STATION_WALK_METRES, straightMetres(request));
}

function nearestOnFoot(
  streets: StreetRouter,
  request: JourneyRequest,
  stations: CarStation[],
): CarStation | null {
  const profile = profileOf('walk', request.preferences);
  let maxMetres = longestWalk(request);
  let best: CarStation | null = null;

  for (const station of stations.slice(0, STATIONS_TRIED)) {
    const walk = streets.measure(request.from.place, station, profile, maxMetres);
    if (!walk) continue;
    best = station;
    maxMetres = walk.metres - 1;
  }
  return best;
}

/** Whether one car is free from the rider's arrival at the station until it can be back there. */
function hasCarFor(
  { freeSlots, emptyNow }: CarStation,
  { legs }: DirectWay,
  leaves: number,
  now: Date,
): boolean {
  const driveSeconds = shownSeconds(legs.filter(leg => leg.mode === 'carshare'));
  // A feed says nothing of the past.
  const from = Math.max((leaves + shownSeconds(legs) - driveSeconds) * 1000, now.getTime());
  const until = from + roundTripMinutes(driveSeconds / 60) * millisecondsInMinute;

  if (!freeSlots) return !emptyNow || from > now.getTime() + COUNT_HOLDS_MS;
  return freeSlots.some(slot => slot.from <= from && slot.until >= until);
}

/** By the nearest station with a car at the journey's time. `leavesAt` gives epoch seconds. */
export function findCarWay(
  { streets, carStations, now }: CarContext,
  request: JourneyRequest,
  leavesAt: (way: DirectWay) => number,
): DirectWay | null {
  if (!request.preferences.modes.includes('carshare')) return null;

  const metresTo = (station: CarStation): number => metresBetween(request.from.place, station);
  let candidates = carStations
    .filter(station => metresTo(station) <= MAX_STATION_WALK_METRES)
    .sort((one, other) => metresTo(one) - metresTo(other));

  for (let tries = 0; tries < STATIONS_TRIED; tries++) {
    const station = nearestOnFoot(streets, request, candidates);
    if (!station) break;

    const { id, name, lat, lon } = station;
    const choice = { mode: 'carshare', station: { id, name, lat, lon } } as const;
    const way = buildWay(streets.measure.bind(streets), request, choice);
    if (!way) break;

    // A drive is slow to find, and much the same from each station, so one rules out many.
    candidates = candidates.filter(candidate => hasCarFor(candidate, way, leavesAt(way), now));
    if (candidates.includes(station)) return way;
  }
  return null;
}

/** Riders take cars far beyond the region's map, and still need to know when to set off. */
function guessDrive(from: Point, to: Point): StreetRoute {
  const guess = estimateRoute(from, to);
  const driveSeconds = Math.round(guess.metres / OVERLAND_METRES_PER_SECOND);
  return { ...guess, driveSeconds, path: [from, to], steps: [] };
}

/** A drive that starts now, with its path and steps. */
export function planDrive({ timetable, streets, now }: PlanningContext, query: DriveQuery): Leg {
  const { from, to, preferences } = resolveRequest(timetable, query);
  const route =
    streets.route(from.place, to.place, 'car', LONGEST_DRIVE_METRES) ??
    guessDrive(from.place, to.place);

  const seconds = secondsFor(route, 'carshare', preferences);
  const [leg] = scheduleLegs(
    [{ ...route, mode: 'carshare', from: from.place, to: to.place, seconds }],
    { planned: Math.floor(now.getTime() / 1000), live: null },
  );
  return { ...leg, index: 0 };
}
