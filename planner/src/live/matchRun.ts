import {
  callCountOf,
  DAY_SECONDS,
  NONE,
  runsOnDay,
  serviceDayStart,
  type DatedRun,
  type Day,
  type RunIndex,
  type Timetable,
} from '../timetable/layout';
import type { FeedIndex } from './FeedIndex';
import type { TripReference, TripUpdate } from './message';

/** Feeds announce a run long before it starts and drop it soon after it ends. */
const PAST_WEIGHT = 3;
/** How far a run of frequencies.txt without exact times may start from its nominal time. */
const HEADWAY_TOLERANCE_SECONDS = 1800;
const FURTHEST_PREDICTION_SECONDS = 30 * DAY_SECONDS;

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

/** The runs that a reference can mean, on whatever day: by trip, or by route, direction and start. */
export function referredRuns(index: FeedIndex, trip: TripReference): readonly RunIndex[] {
  const { runs } = index.timetable;
  const { tripId, routeId, direction, startTime } = trip;
  const ofTrip = tripId === null ? [] : index.runsOfTrip(tripId);
  if (startTime === null || ofTrip.length === 1) return ofTrip;

  const offBy = (run: RunIndex): number => secondsApartOnClock(runs.start[run], startTime);
  if (tripId !== null || routeId === null) {
    const least = ofTrip.reduce(
      (low: number, run) => Math.min(low, offBy(run)),
      HEADWAY_TOLERANCE_SECONDS,
    );
    return ofTrip.filter(run => offBy(run) === least);
  }

  return index
    .runsOfRoute(routeId)
    .filter(run => offBy(run) === 0)
    .filter(run => direction === null || [direction, NONE].includes(runs.direction[run]));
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
  const { runs, timeZone } = timetable;
  const start = serviceDayStart(timeZone, day) + runs.start[run];
  const end = start + runs.timings[runs.timingRow[run] + 2 * callCountOf(timetable, run) - 1];

  const distance = Math.max(0, start - time, PAST_WEIGHT * (time - end));
  return distance < DAY_SECONDS ? distance : Infinity;
}

/** When the run is under way, going by its first believable prediction, else by the feed's clock. */
function timeOfUpdate({ stops }: TripUpdate, feedTime: number): number {
  for (const { arrival, departure } of stops) {
    const time = arrival?.time ?? departure?.time;
    if (time && Math.abs(time - feedTime) < FURTHEST_PREDICTION_SECONDS) return time;
  }
  return feedTime;
}

/** The run and service day that an update is about. Without a date, the one nearest in time. */
export function matchRun(index: FeedIndex, update: TripUpdate, feedTime: number): DatedRun | null {
  const { timetable } = index;
  const { calendar, runs } = timetable;
  const time = timeOfUpdate(update, feedTime);

  const candidates = referredRuns(index, update.trip).flatMap(run => {
    const givenDay = referredDay(timetable, update.trip, run);
    const days = givenDay === null ? daysAround(timetable, run, time) : [givenDay];
    return days
      .filter(day => runsOnDay(calendar, runs.service[run], day))
      .map(day => ({ run, day }));
  });

  const isDated = update.trip.startDay !== null;
  return clearBest(candidates, dated => (isDated ? 0 : distanceInTime(timetable, dated, time)));
}
