import { NONE, type Position, type StopIndex } from '../timetable/layout';
import type { FeedIndex } from './FeedIndex';
import type { StopUpdate } from './message';
import type { PlannedRun } from './plannedRun';

/** By position: a call's update, if it has one, and the platform that the run really uses. */
export type CallUpdates = ({ update: StopUpdate; stop: StopIndex } | undefined)[];

/** A loop line calls twice at a stop. The update's time tells which call is meant, else its order. */
function chooseVisit(
  planned: PlannedRun,
  visits: Position[],
  update: StopUpdate,
  previous: Position,
): Position {
  const ahead = visits.filter(position => position > previous);
  const choices = ahead.length > 0 ? ahead : visits;
  const time = update.arrival?.time ?? update.departure?.time;

  if (time) {
    const offBy = (position: Position): number =>
      Math.abs(planned.start + planned.timings[2 * position] - time);
    choices.sort((a, b) => offBy(a) - offBy(b));
  }
  return choices[0] ?? NONE;
}

/**
 * Updates that fit no call are left out. Null if none fits, as when a trip of another timetable
 * has the same id.
 */
export function matchCalls(
  index: FeedIndex,
  planned: PlannedRun,
  updates: StopUpdate[],
): CallUpdates | null {
  const { stops } = index.timetable;
  const groupAt = (position: Position): number => stops[planned.stops[position]].group;
  const calls: CallUpdates = new Array(planned.stops.length);
  let previous: Position = NONE;

  function positionOf(update: StopUpdate, stop: StopIndex | undefined): Position {
    const bySequence = update.sequence === null ? NONE : planned.sequences.indexOf(update.sequence);
    if (stop === undefined) return bySequence;

    // Where the two disagree, the feed counts its calls differently, and the stop is what riders see.
    const { group } = stops[stop];
    if (bySequence !== NONE && groupAt(bySequence) === group) return bySequence;

    const visits = [...planned.stops.keys()].filter(position => groupAt(position) === group);
    const atPlatform = visits.filter(position => planned.stops[position] === stop);
    return chooseVisit(planned, atPlatform.length > 0 ? atPlatform : visits, update, previous);
  }

  for (const update of updates) {
    const named = index.stopsOf(update.stopId);
    const position = positionOf(update, named.at(0));
    if (position === NONE) continue;

    calls[position] = { update, stop: named.length === 1 ? named[0] : planned.stops[position] };
    previous = position;
  }
  return updates.length > 0 && previous === NONE ? null : calls;
}
