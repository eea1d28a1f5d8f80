import { keptRunOf, matchingPosition, NONE, RunStatus, type Timetable } from '../timetable/layout';
import { expectedCalls } from './expectedCalls';
import type { FeedIndex } from './FeedIndex';
import { matchCalls, type CallUpdates } from './matchCalls';
import { matchRun } from './matchRun';
import type { TripUpdate } from './message';
import type { RunUpdate } from './overlayRows';
import { plannedRun, type PlannedRun } from './plannedRun';

/** Moves the updates of a second feed's copy to the calls of the run that riders see. */
function onKeptRun(
  timetable: Timetable,
  calls: CallUpdates,
  copy: PlannedRun,
  kept: PlannedRun,
): CallUpdates {
  const moved: CallUpdates = [];

  for (const [position, call] of calls.entries()) {
    if (!call) continue;

    const time = copy.start + copy.timings[2 * position];
    const match = matchingPosition(timetable, kept, call.stop, time, moved.length);
    const stop = call.stop === copy.stops[position] ? kept.stops[match] : call.stop;
    if (match !== NONE) moved[match] = { update: call.update, stop };
  }
  return moved;
}

/** What an update says about a run of the timetable. Null if it fits none. */
export function matchUpdate(
  index: FeedIndex,
  update: TripUpdate,
  feedTime: number,
): RunUpdate | null {
  const { timetable } = index;
  const named = matchRun(index, update, feedTime);
  const shown = named && keptRunOf(timetable, named);
  if (!named || !shown) return null;

  const planned = plannedRun(timetable, named);
  const { stops, delay } = update.status === 'running' ? update : { stops: [], delay: null };
  const calls = matchCalls(index, planned, stops);
  if (!calls) return null;

  const kept = shown === named ? planned : plannedRun(timetable, shown);
  const keptCalls = kept === planned ? calls : onKeptRun(timetable, calls, planned, kept);
  const { stop, callState, timings } = expectedCalls(kept, keptCalls, delay);
  const { run, day } = shown;
  return { run, day, status: RunStatus[update.status], feedTime, stop, callState, timings };
}
