import {
  DAY_SECONDS,
  keptRunOf,
  localDay,
  NONE,
  serviceDayStart,
  type DatedRun,
  type Day,
  type LineIndex,
  type RunIndex,
  type Timetable,
} from '../../timetable/layout';
import type { FeedIndex } from '../FeedIndex';
import { FURTHEST_PREDICTION_SECONDS, matchRun, timeOfUpdate } from '../matchRun';
import type { TripUpdate } from '../message';
import { plannedRun } from '../plannedRun';
import { copiedCalls, listedCalls } from './addedCalls';
import type { AddedCall, AddedRun } from './addedRun';

/** Without a date, a start time is the next one after this long ago. */
const LONGEST_UNDER_WAY_SECONDS = 6 * 3600;

type Course = Pick<AddedRun, 'tripId' | 'day' | 'start' | 'original' | 'calls'>;

/** Reads an ADDED, NEW, DUPLICATED or REPLACEMENT run. Null if the update does not describe one. */
export function readAddedRun(
  index: FeedIndex,
  update: TripUpdate,
  feedTime: number,
): AddedRun | null {
  const { patterns, runs } = index.timetable;
  const replaced = update.adds === 'replacement' ? matchRun(index, update, feedTime) : null;
  const course = replaced
    ? replacingCourse(index, update, replaced)
    : extraCourse(index, update, feedTime);
  if (!course) return null;

  const { original, calls } = course;
  const named =
    index.lineOf(update.trip.routeId) ??
    (original === NONE ? undefined : patterns.line[runs.pattern[original]]);
  const line = named ?? likeliestLine(index, calls);
  if (line === undefined) return null;

  return {
    ...course,
    line,
    isExtra: named === undefined,
    replaces: replaced !== null,
    cancelled: false,
    headsign: update.headsign,
    direction: update.trip.direction,
    stepFree: update.stepFree,
  };
}

/** It takes over its original's trip, day and start, so that it is found wherever that is sought. */
function replacingCourse(index: FeedIndex, update: TripUpdate, replaced: DatedRun): Course | null {
  const { timetable } = index;
  const { runs, tripIds } = timetable;
  const { run, day } = keptRunOf(timetable, replaced) ?? replaced;
  const planned = plannedRun(timetable, replaced);
  const calls = listedCalls(index, update, planned);
  if (!calls || Math.abs(calls[0].planned[1] - planned.start) > DAY_SECONDS) return null;

  return { tripId: tripIds[runs.trip[run]], day, start: runs.start[run], original: run, calls };
}

function extraCourse(index: FeedIndex, update: TripUpdate, feedTime: number): Course | null {
  const { trip, copy } = update;
  // ADDED with a trip of the timetable is how feeds wrote DUPLICATED before there was such a value.
  const original = update.adds === 'new' ? NONE : (index.runsOfTrip(trip.tripId).at(0) ?? NONE);
  const calls = callsOfCopy(index, update, original, feedTime) ?? listedCalls(index, update, null);
  if (!calls || Math.abs(calls[0].planned[1] - feedTime) > FURTHEST_PREDICTION_SECONDS) return null;

  const timing = dayAndStart(index.timetable, calls[0].planned[1], copy?.startDay ?? trip.startDay);
  const id = copy?.tripId ?? trip.tripId ?? update.id;
  const isTaken = index.runsOfTrip(id).length > 0;
  const suffix = isTaken ? `+${copy?.startTime ?? trip.startTime ?? ''}` : '';
  return timing && { tripId: `${index.feed}:${id}${suffix}`, ...timing, original, calls };
}

function callsOfCopy(
  index: FeedIndex,
  update: TripUpdate,
  run: RunIndex,
  feedTime: number,
): AddedCall[] | null {
  const { timetable } = index;
  const startTime = update.copy?.startTime ?? update.trip.startTime;
  if (run === NONE || startTime === null) return null;

  const earliest = timeOfUpdate(update, feedTime) - LONGEST_UNDER_WAY_SECONDS;
  const day =
    update.copy?.startDay ??
    update.trip.startDay ??
    localDay(timetable.timeZone, earliest - startTime) + 1;
  const start = serviceDayStart(timetable.timeZone, day) + startTime;
  return copiedCalls(index, update, { ...plannedRun(timetable, { run, day }), start });
}

/** The stated service day if the first departure fits it. Null outside the timetable's dates. */
function dayAndStart(
  { calendar, timeZone }: Timetable,
  leaves: number,
  stated: Day | null,
): Pick<AddedRun, 'day' | 'start'> | null {
  const utcDay = Math.floor(leaves / DAY_SECONDS);

  const fitting = [stated ?? NONE, utcDay + 1, utcDay, utcDay - 1, utcDay - 2]
    .filter(day => day >= calendar.firstDay && day < calendar.firstDay + calendar.dayCount)
    .map(day => ({ day, start: leaves - serviceDayStart(timeZone, day) }))
    .find(({ start }) => start >= 0 && start < 2 * DAY_SECONDS);
  return fitting ?? null;
}

/** The line that serves most of these stops, and of equals the one at the very platforms. */
function likeliestLine(index: FeedIndex, calls: AddedCall[]): LineIndex | undefined {
  const { patterns, visits } = index.timetable;
  const scores = new Map<LineIndex, number>();

  for (const { stop } of calls) {
    const atPlatform = visits.pattern.subarray(
      visits.firstOfStop[stop],
      visits.firstOfStop[stop + 1],
    );
    for (const near of [index.patternsAround(stop), [...atPlatform]]) {
      for (const line of new Set(near.map(pattern => patterns.line[pattern])))
        scores.set(line, (scores.get(line) ?? 0) + 1);
    }
  }
  return [...scores].sort((a, b) => b[1] - a[1]).at(0)?.[0] ?? index.lines.at(0);
}
