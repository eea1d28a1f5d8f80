import { CallState, LONGEST_DELAY_SECONDS, MOST_SECONDS_EARLY } from '../timetable/layout';
import type { CallUpdates } from './matchCalls';
import type { Prediction } from './message';
import type { PlannedRun } from './plannedRun';

/** One run's rows of the overlay. */
export interface ExpectedCalls {
  stop: ArrayLike<number>;
  callState: ArrayLike<number>;
  timings: ArrayLike<number>;
}

export function ifBelievable(delay: number | null): number | null {
  return delay !== null && delay > -MOST_SECONDS_EARLY && delay <= LONGEST_DELAY_SECONDS
    ? delay
    : null;
}

function delayOf(prediction: Prediction | null | undefined, plannedTime: number): number | null {
  if (!prediction) return null;

  const { time, delay } = prediction;
  return ifBelievable(time === null ? null : time - plannedTime) ?? ifBelievable(delay);
}

/** Makes the times rise. A time that the feed stated outranks one that was carried or planned. */
function repair(timings: number[], stated: boolean[]): void {
  let floor = -Infinity;
  for (let event = 0; event < timings.length; event++) {
    if (stated[event]) floor = timings[event] = Math.max(floor, timings[event]);
  }

  let ceiling = Infinity;
  for (let event = timings.length - 1; event >= 0; event--) {
    if (stated[event]) ceiling = timings[event];
    else timings[event] = Math.min(ceiling, timings[event]);
  }

  for (let event = 1; event < timings.length; event++) {
    timings[event] = Math.max(timings[event - 1], timings[event]);
  }
}

/** Carries each delay forward to the next prediction, over skipped stops, until NO_DATA. */
export function expectedCalls(
  planned: PlannedRun,
  calls: CallUpdates,
  runDelay: number | null,
): ExpectedCalls {
  const count = planned.stops.length;
  const stop = new Array<number>(count);
  const callState = new Array<number>(count);
  const timings = new Array<number>(2 * count);
  const stated = new Array<boolean>(2 * count);
  let delay = ifBelievable(runDelay);

  function setTime(event: number, statedDelay: number | null): void {
    delay = statedDelay ?? delay;
    timings[event] = planned.timings[event] + (delay ?? 0);
    stated[event] = statedDelay !== null;
  }

  for (let position = 0; position < count; position++) {
    const call = calls[position];
    const status = call?.update.status;
    const predicted = status === 'calling' ? call?.update : undefined;
    const event = 2 * position;
    const arrival = delayOf(predicted?.arrival, planned.start + planned.timings[event]);
    const departure = delayOf(predicted?.departure, planned.start + planned.timings[event + 1]);

    // With nothing else known, a vehicle that leaves late is taken to arrive late too.
    delay = status === 'noData' ? null : (delay ?? departure);
    setTime(event, arrival);
    setTime(event + 1, departure);

    callState[position] =
      (delay === null ? 0 : CallState.live) | (status === 'skipped' ? CallState.skipped : 0);
    stop[position] = call?.stop ?? planned.stops[position];
  }

  repair(timings, stated);
  return { stop, callState, timings };
}
