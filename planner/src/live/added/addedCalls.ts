import {
  CallState,
  DAY_SECONDS,
  matchingPosition,
  NONE,
  patternCall,
  type Position,
  type StopIndex,
} from '../../timetable/layout';
import { expectedCalls, ifBelievable } from '../expectedCalls';
import type { FeedIndex } from '../FeedIndex';
import { matchCalls } from '../matchCalls';
import type { Prediction, StopUpdate, TripUpdate } from '../message';
import type { PlannedRun } from '../plannedRun';
import type { AddedCall } from './addedRun';

/** Predictions for neighbouring stops cross by seconds. More than this is a broken list. */
const MOST_SECONDS_BACKWARDS = 60;
const LONGEST_RUN_SECONDS = 2 * DAY_SECONDS;
const MOST_CALLS = 1000;

/** The calls of a planned run that starts at another time, under the update's predictions. */
export function copiedCalls(
  index: FeedIndex,
  update: TripUpdate,
  copy: PlannedRun,
): AddedCall[] | null {
  const { timetable } = index;
  const { patterns, headsigns } = timetable;
  const calls = matchCalls(index, copy, update.stops);
  if (!calls) return null;

  const expected = expectedCalls(copy, calls, update.delay);
  const timesAt = (timings: ArrayLike<number>, position: Position): [number, number] => [
    copy.start + timings[2 * position],
    copy.start + timings[2 * position + 1],
  ];

  return Array.from(copy.stops, (plannedStop, position) => {
    const call = patternCall(timetable, copy.run, position);
    return {
      stop: expected.stop[position],
      plannedStop,
      rules: patterns.rules[call],
      headsign: patterns.headsign[call] === NONE ? null : headsigns[patterns.headsign[call]].name,
      planned: timesAt(copy.timings, position),
      expected: timesAt(expected.timings, position),
      state: expected.callState[position],
    };
  });
}

/**
 * The calls that an update lists, without those that have no known stop or no time. Null if their
 * times make no sense. A run that is replaced lends its planned times where the two call at one stop.
 */
export function listedCalls(
  index: FeedIndex,
  update: TripUpdate,
  replaced: PlannedRun | null,
): AddedCall[] | null {
  if (update.stops.length > MOST_CALLS) return null;

  const calls: AddedCall[] = [];
  let passed: Position = NONE;

  for (const stopUpdate of update.stops) {
    const position = replaced ? replacedPosition(index, replaced, stopUpdate, passed + 1) : NONE;
    const former = replaced && position !== NONE ? plannedCall(replaced, position) : null;
    const call = listedCall(index, stopUpdate, former);

    if (call) calls.push(call);
    passed = Math.max(passed, position);
  }

  const isSound =
    calls.length > 0 &&
    makeRise(calls, 'expected') <= MOST_SECONDS_BACKWARDS &&
    calls[calls.length - 1].expected[1] - calls[0].expected[0] <= LONGEST_RUN_SECONDS;
  makeRise(calls, 'planned');
  return isSound ? calls : null;
}

function replacedPosition(
  index: FeedIndex,
  replaced: PlannedRun,
  { stopId, sequence, arrival, departure }: StopUpdate,
  from: Position,
): Position {
  if (stopId === null) return sequence === null ? NONE : replaced.sequences.indexOf(sequence);

  const stop = index.stopsOf(stopId).at(0);
  const time = arrival?.time ?? departure?.time ?? replaced.start;
  return stop === undefined ? NONE : matchingPosition(index.timetable, replaced, stop, time, from);
}

interface FormerCall {
  stop: StopIndex;
  arrival: number;
  departure: number;
}

function plannedCall({ start, stops, timings }: PlannedRun, position: Position): FormerCall {
  const [arrival, departure] = timings.subarray(2 * position);
  return { stop: stops[position], arrival: start + arrival, departure: start + departure };
}

function listedCall(
  index: FeedIndex,
  update: StopUpdate,
  former: FormerCall | null,
): AddedCall | null {
  const platforms = index.stopsOf(update.stopId);
  const stop = platforms.length === 1 ? platforms[0] : (former?.stop ?? platforms.at(0));
  const stated = [
    eventOf(update.arrival, former?.arrival),
    eventOf(update.departure, former?.departure),
  ];
  const arrival = stated[0] ?? stated[1] ?? (former && { planned: former.arrival, live: null });
  const departure = stated[1] ?? stated[0] ?? (former && { planned: former.departure, live: null });
  if (stop === undefined || !arrival || !departure) return null;

  return {
    stop,
    plannedStop: former?.stop ?? stop,
    rules: update.rules,
    headsign: update.headsign,
    planned: [arrival.planned, departure.planned],
    expected: [arrival.live ?? arrival.planned, departure.live ?? departure.planned],
    state:
      ((arrival.live ?? departure.live) === null ? 0 : CallState.live) |
      (update.status === 'skipped' ? CallState.skipped : 0),
  };
}

/** With no plan to be late against, the prediction is the plan. */
function eventOf(
  prediction: Prediction | null,
  formerTime: number | null = null,
): { planned: number; live: number | null } | null {
  if (!prediction) return null;

  const { time, scheduled } = prediction;
  const delay = ifBelievable(prediction.delay);
  const planned = scheduled ?? formerTime ?? (time === null ? null : time - (delay ?? 0));
  if (planned === null) return null;

  const live = time ?? (delay === null ? null : planned + delay);
  return { planned: live !== null && ifBelievable(live - planned) === null ? live : planned, live };
}

/** Raises each time to the one before it, and returns the most that a stated one had to be raised. */
function makeRise(calls: AddedCall[], kind: 'planned' | 'expected'): number {
  const hasPredictions = calls.some(call => call.state & CallState.live);
  let latest = -Infinity;
  let mostRaised = 0;

  for (const { state, [kind]: times } of calls) {
    for (const [event, time] of times.entries()) {
      if (state & CallState.live || !hasPredictions)
        mostRaised = Math.max(mostRaised, latest - time);
      times[event] = latest = Math.max(latest, time);
    }
  }
  return mostRaised;
}
