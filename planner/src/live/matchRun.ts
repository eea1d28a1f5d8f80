import {
  callCountOf,
  DAY_SECONDS,
  keptRunOf,
  matchingPosition,
  NONE,
  plannedStopsOf,
  startOf,
  type DatedRun,
  type Day,
  type PatternIndex,
  type RunIndex,
  type StopIndex,
  type Timetable,
} from '../timetable/layout';
import { rangeOf } from '../timetable/lists';
import type { FeedIndex } from './FeedIndex';
import type { TripReference, TripUpdate } from './message';

/** Feeds announce a run long before it starts and drop it soon after it ends. */
const PAST_WEIGHT = 3;
/** How far a run of frequencies.txt without exact times may start from its nominal time. */
const HEADWAY_TOLERANCE_SECONDS = 1800;
export const FURTHEST_PREDICTION_SECONDS = 30 * DAY_SECONDS;

/** The one with the lowest cost. A tie is no answer, since a guess would mislead riders. */
function clearBest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item | null {
  const costs = items.map(costOf);
  const lowest = costs.reduce((a, b) => Math.min(a, b), Infinity);
  const best = costs.indexOf(lowest);

  return lowest < Infinity && best === costs.lastIndexOf(lowest) ? items[best] : null;
}

/** Some feeds write the 24:30 of one date as 00:30 of the next, so whole days are left aside. */
function secondsApartOnClock(a: number, b: number): number {
  const apart = Math.abs(a - b) % DAY_SECONDS;
  return Math.min(apart, DAY_SECONDS - apart);
}

function patternsOfRoute(index: FeedIndex, routeId: string | null): readonly PatternIndex[] {
  const line = index.lineOf(routeId);
  return line === undefined ? [] : index.patternsOf(line);
}

/** Those with the reference's direction and start, as far as it gives them. */
function runsLike(
  timetable: Timetable,
  patterns: readonly PatternIndex[],
  { direction, startTime }: TripReference,
): RunIndex[] {
  const { runs } = timetable;
  const fits = (run: RunIndex): boolean =>
    (startTime === null || secondsApartOnClock(runs.start[run], startTime) === 0) &&
    (direction === null || [direction, NONE].includes(runs.direction[run]));

  return patterns.flatMap(pattern => rangeOf(timetable.patterns.firstRun, pattern).filter(fits));
}

/** The runs that a reference can mean, on whatever day: by trip, or by route, direction and start. */
export function referredRuns(index: FeedIndex, trip: TripReference): readonly RunIndex[] {
  const { timetable } = index;
  const { tripId, routeId, startTime } = trip;
  const ofTrip = index.runsOfTrip(tripId);

  if (ofTrip.length === 0 && (tripId === null || startTime !== null)) {
    const alike = runsLike(timetable, patternsOfRoute(index, routeId), trip);
    // Runs that start at one time from several places cannot all be the one that is meant.
    const origins = new Set(
      alike.map(run => timetable.stops[plannedStopsOf(timetable, run)[0]].group),
    );
    return startTime === null || origins.size === 1 ? alike : [];
  }
  if (startTime === null || ofTrip.length === 1) return ofTrip;

  const offBy = (run: RunIndex): number =>
    secondsApartOnClock(timetable.runs.start[run], startTime);
  const least = ofTrip.reduce(
    (low: number, run) => Math.min(low, offBy(run)),
    HEADWAY_TOLERANCE_SECONDS,
  );
  return ofTrip.filter(run => offBy(run) === least);
}

/** The service day that a reference gives for a run, if it gives one. */
export function referredDay({ runs }: Timetable, trip: TripReference, run: RunIndex): Day | null {
  if (trip.startDay === null || trip.startTime === null) return trip.startDay;

  const daysOff = (trip.startTime - runs.start[run]) / DAY_SECONDS;
  return Number.isInteger(daysOff) ? trip.startDay + daysOff : trip.startDay;
}

function daysAround({ runs }: Timetable, run: RunIndex, time: number): Day[] {
  const nearest = Math.round((time - runs.start[run]) / DAY_SECONDS);
  return [nearest - 2, nearest - 1, nearest, nearest + 1];
}

function distanceInTime(timetable: Timetable, { run, day }: DatedRun, time: number): number {
  const { runs } = timetable;
  const start = startOf(timetable, { run, day });
  const end = start + runs.timings[runs.timingRow[run] + 2 * callCountOf(timetable, run) - 1];

  const distance = Math.max(0, start - time, PAST_WEIGHT * (time - end));
  return distance < DAY_SECONDS ? distance : Infinity;
}

/** When the run is under way, going by its first believable prediction, else by the feed's clock. */
export function timeOfUpdate({ stops }: TripUpdate, feedTime: number): number {
  for (const { arrival, departure } of stops) {
    const time = arrival?.time ?? departure?.time;
    if (time && Math.abs(time - feedTime) < FURTHEST_PREDICTION_SECONDS) return time;
  }
  return feedTime;
}

/** The first time of the timetable that an update gives away. Odd events are departures. */
function plannedEventOf(
  index: FeedIndex,
  update: TripUpdate,
): { stop: StopIndex; time: number; event: number } | null {
  for (const { stopId, arrival, departure } of update.stops) {
    const stop = index.stopsOf(stopId).at(0);

    for (const [event, prediction] of [arrival, departure].entries()) {
      if (stop !== undefined && prediction?.time && prediction.delay !== null)
        return { stop, time: prediction.time - prediction.delay, event };
    }
  }
  return null;
}

function callsInOrder(timetable: Timetable, pattern: PatternIndex, named: StopIndex[]): boolean {
  const { stops, patterns } = timetable;
  let found = 0;

  for (const stop of plannedStopsOf(timetable, patterns.firstRun[pattern])) {
    if (found < named.length && stops[stop].group === stops[named[found]].group) found++;
  }
  return found === named.length;
}

/** For an update with no known trip id: the runs that fit all else that it says. */
function describedRuns(index: FeedIndex, update: TripUpdate, time: number): DatedRun[] {
  const { timetable } = index;
  const { lines, patterns, runs } = timetable;
  const { trip } = update;
  const planned = trip.startTime === null ? plannedEventOf(index, update) : null;
  if (trip.startTime === null && !planned) return [];

  const named = update.stops.flatMap(({ stopId }) => index.stopsOf(stopId).slice(0, 1));
  const near =
    trip.routeId === null && named.length > 0
      ? index
          .patternsAround(named[0])
          .filter(pattern => lines[patterns.line[pattern]].feed === index.feed)
      : patternsOfRoute(index, trip.routeId);
  const fitting = near.filter(pattern => callsInOrder(timetable, pattern, named));

  return onTheirDays(timetable, runsLike(timetable, fitting, trip), trip, time).filter(dated => {
    if (!planned) return true;

    const position = matchingPosition(timetable, dated, planned.stop, planned.time, 0);
    const timing = runs.timings[runs.timingRow[dated.run] + 2 * position + planned.event];
    return startOf(timetable, dated) + timing === planned.time;
  });
}

function onTheirDays(
  timetable: Timetable,
  runs: readonly RunIndex[],
  trip: TripReference,
  time: number,
): DatedRun[] {
  return runs.flatMap(run => {
    const givenDay = referredDay(timetable, trip, run);
    const days = givenDay === null ? daysAround(timetable, run, time) : [givenDay];
    return days.map(day => ({ run, day })).filter(dated => keptRunOf(timetable, dated));
  });
}

/** The run and service day that an update is about. Without a date, the one nearest in time. */
export function matchRun(index: FeedIndex, update: TripUpdate, feedTime: number): DatedRun | null {
  const { timetable } = index;
  const { trip } = update;
  const time = timeOfUpdate(update, feedTime);
  const isKnown = index.runsOfTrip(trip.tripId).length > 0;

  const candidates = isKnown
    ? onTheirDays(timetable, referredRuns(index, trip), trip, time)
    : describedRuns(index, update, time);
  const best = clearBest(candidates, dated =>
    trip.startDay === null ? distanceInTime(timetable, dated, time) : 0,
  );

  return isKnown || candidates.filter(({ day }) => day === best?.day).length === 1 ? best : null;
}
