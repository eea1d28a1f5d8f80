import { z } from 'zod';
import { resolveStop } from '../../places/resolvePlace';
import type { Ride } from '../../search';
import {
  addedRunNear,
  callCountOf,
  keptRunOf,
  matchingPosition,
  NONE,
  patternCall,
  runsOfTrip,
  serviceDayStart,
  shownAs,
  type DatedRun,
  type Position,
  type RunIndex,
  type Timetable,
} from '../../timetable/layout';

const callKeySchema = z.tuple([z.string(), z.int()]);
type CallKey = z.infer<typeof callKeySchema>;

/**
 * Trip, service day, then stop and planned time at either end, then whether the rider stayed
 * seated. It holds no index, so it outlives any new timetable in which the ride is the same.
 */
export const rideKeySchema = z.tuple([
  z.string(),
  z.int(),
  callKeySchema,
  callKeySchema,
  z.boolean(),
]);
type RideKey = z.infer<typeof rideKeySchema>;

const ARRIVAL = 0;
const DEPARTURE = 1;

export function rideKeyOf(
  timetable: Timetable,
  { run, day, board, alight, seated }: Ride,
): RideKey {
  const tripId = timetable.tripIds[timetable.runs.trip[run]];
  return [
    tripId,
    day,
    callKeyOf(timetable, run, board, DEPARTURE),
    callKeyOf(timetable, run, alight, ARRIVAL),
    seated,
  ];
}

/** A ride on a run that has a twin or a replacement moves to that one, if it serves both stops. */
export function findRide(timetable: Timetable, key: RideKey): Ride | null {
  const [tripId, day, from, to, seated] = key;

  for (const run of runsOfTrip(timetable, tripId)) {
    const board = findCall(timetable, run, from, DEPARTURE, 0);
    const alight = board === NONE ? NONE : findCall(timetable, run, to, ARRIVAL, board + 1);
    const shown = alight === NONE ? null : shownAs(timetable, { run, day });
    if (!shown) continue;

    const rideOn = (dated: DatedRun | null): Ride | null =>
      dated?.run === run ? { run, day, board, alight, seated } : similarRide(timetable, dated, key);
    return rideOn(shown) ?? rideOn(keptRunOf(timetable, { run, day }));
  }

  return similarRide(timetable, addedRunNear(timetable, tripId, day, from[1]), key);
}

/** Between the same stops, whatever the platforms and times. */
function similarRide(
  timetable: Timetable,
  dated: DatedRun | null,
  [, day, from, to, seated]: RideKey,
): Ride | null {
  if (!dated) return null;

  const dayStart = serviceDayStart(timetable.timeZone, day);
  const positionOf = ([stopId, time]: CallKey, first: Position): Position => {
    const group = resolveStop(timetable, stopId);
    if (group === null) return NONE;
    return matchingPosition(
      timetable,
      dated,
      timetable.groups[group].stops[0],
      dayStart + time,
      first,
    );
  };

  const board = positionOf(from, 0);
  const alight = board === NONE ? NONE : positionOf(to, board + 1);
  return alight === NONE ? null : { run: dated.run, day: dated.day, board, alight, seated };
}

function callKeyOf(
  timetable: Timetable,
  run: RunIndex,
  position: Position,
  event: number,
): CallKey {
  const { stops, patterns, runs } = timetable;
  const stop = stops[patterns.stop[patternCall(timetable, run, position)]];
  return [stop.id, runs.start[run] + runs.timings[runs.timingRow[run] + 2 * position + event]];
}

function findCall(
  timetable: Timetable,
  run: RunIndex,
  wanted: CallKey,
  event: number,
  from: Position,
): Position {
  for (let position = from; position < callCountOf(timetable, run); position++) {
    const [stopId, time] = callKeyOf(timetable, run, position, event);
    if (stopId === wanted[0] && time === wanted[1]) return position;
  }
  return NONE;
}
