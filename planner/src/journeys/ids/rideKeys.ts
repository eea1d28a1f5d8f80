import { z } from 'zod';
import type { Ride } from '../../search';
import {
  callCountOf,
  NONE,
  patternCall,
  runsOfTrip,
  runsOnDay,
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

export function findRide(
  timetable: Timetable,
  [tripId, day, from, to, seated]: RideKey,
): Ride | null {
  for (const run of runsOfTrip(timetable, tripId)) {
    if (!runsOnDay(timetable.calendar, timetable.runs.service[run], day)) continue;

    const board = findCall(timetable, run, from, DEPARTURE, 0);
    const alight = board === NONE ? NONE : findCall(timetable, run, to, ARRIVAL, board + 1);
    if (alight !== NONE) return { run, day, board, alight, seated };
  }
  return null;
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
