import type { Ride } from '../search';
import {
  findUpdate,
  NONE,
  readCall,
  type Call,
  type Position,
  type StopIndex,
  type TransferSide,
} from '../timetable/layout';
import type { PlanningContext } from './request';

/**
 * A call with the times that the search used. Where live data is silent but the planned time cannot
 * hold beside its live neighbours, the repaired time stands in, so a timeline never runs backwards.
 */
export function callAt(
  { timetable, live: { overlay } }: PlanningContext,
  ride: Ride,
  position: Position,
): Call {
  const call = readCall(timetable, overlay, ride, position);
  const update = findUpdate(overlay, ride.run, ride.day);
  if (update === NONE) return call;

  const { timings, timingRow } = timetable.runs;
  const planned = timingRow[ride.run] + 2 * position;
  const expected = 2 * (overlay.firstCall[update] + position);
  const arrivalDelay = overlay.timings[expected] - timings[planned];
  const departureDelay = overlay.timings[expected + 1] - timings[planned + 1];

  if (arrivalDelay !== 0) call.liveArrival = call.plannedArrival + arrivalDelay;
  if (departureDelay !== 0) call.liveDeparture = call.plannedDeparture + departureDelay;
  return call;
}

export function boardingCall(context: PlanningContext, ride: Ride): Call {
  return callAt(context, ride, ride.board);
}

export function alightingCall(context: PlanningContext, ride: Ride): Call {
  return callAt(context, ride, ride.alight);
}

/** From boarding to alighting. */
export function callsOfRide(context: PlanningContext, ride: Ride): Call[] {
  const calls: Call[] = [];
  for (let position = ride.board; position <= ride.alight; position++) {
    calls.push(callAt(context, ride, position));
  }
  return calls;
}

export function leavesAt(call: Call): number {
  return call.liveDeparture ?? call.plannedDeparture;
}

export function arrivesAt(call: Call): number {
  return call.liveArrival ?? call.plannedArrival;
}

export function vehicleOf(
  { timetable }: PlanningContext,
  { run }: Ride,
  stop: StopIndex,
): TransferSide {
  const { patterns, runs } = timetable;
  return { stop, line: patterns.line[runs.pattern[run]], trip: runs.trip[run] };
}
