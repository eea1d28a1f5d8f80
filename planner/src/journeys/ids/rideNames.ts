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

const callNameSchema = z.tuple([z.string(), z.int()]);
type CallName = z.infer<typeof callNameSchema>;

/**
 * Trip, service day, then stop and planned time at either end, then whether the rider stayed
 * seated. It holds no index, so it outlives any new timetable in which the ride is the same.
 */
export const rideNameSchema = z.tuple([
  z.string(),
  z.int(),
  callNameSchema,
  callNameSchema,
  z.boolean(),
]);
type RideName = z.infer<typeof rideNameSchema>;

const ARRIVAL = 0;
const DEPARTURE = 1;

export function nameRide(
  timetable: Timetable,
  { run, day, board, alight, seated }: Ride,
): RideName {
  const tripId = timetable.tripIds[timetable.runs.trip[run]];
  return [
    tripId,
    day,
    nameCall(timetable, run, board, DEPARTURE),
    nameCall(timetable, run, alight, ARRIVAL),
    seated,
  ];
}

export function findRide(
  timetable: Timetable,
  [tripId, day, from, to, seated]: RideName,
): Ride | null {
  for (const run of runsOfTrip(timetable, tripId)) {
    if (!runsOnDay(timetable.calendar, timetable.runs.service[run], day)) continue;

    const board = findCall(timetable, run, from, DEPARTURE, 0);
    const alight = board === NONE ? NONE : findCall(timetable, run, to, ARRIVAL, board + 1);
    if (alight !== NONE) return { run, day, board, alight, seated };
  }
  return null;
}

function nameCall(
  timetable: Timetable,
  run: RunIndex,
  position: Position,
  event: number,
): CallName {
  const { stops, patterns, runs } = timetable;
  const stop = stops[patterns.stop[patternCall(timetable, run, position)]];
  return [stop.id, runs.start[run] + runs.timings[runs.timingRow[run] + 2 * position + event]];
}

function findCall(
  timetable: Timetable,
  run: RunIndex,
  wanted: CallName,
  event: number,
  from: Position,
): Position {
  for (let position = from; position < callCountOf(timetable, run); position++) {
    const [stopId, time] = nameCall(timetable, run, position, event);
    if (stopId === wanted[0] && time === wanted[1]) return position;
  }
  return NONE;
}
