import type { Ride } from '../search';
import {
  readCall,
  type Call,
  type Position,
  type StopIndex,
  type TransferSide,
} from '../timetable/layout';
import type { PlanningContext } from './request';

export { arrivesAt, leavesAt } from '../timetable/layout';

export function callAt({ timetable, live }: PlanningContext, ride: Ride, position: Position): Call {
  return readCall(timetable, live.overlay, ride, position);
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

export function platformsAt({ timetable }: PlanningContext, { stop }: Call): StopIndex[] {
  return timetable.groups[timetable.stops[stop].group].stops;
}

export function vehicleOf(
  { timetable }: PlanningContext,
  { run }: Ride,
  stop: StopIndex,
): TransferSide {
  const { patterns, runs } = timetable;
  return { stop, line: patterns.line[runs.pattern[run]], trip: runs.trip[run] };
}

export function boardsTwice(rides: readonly Ride[]): boolean {
  return rides.some(({ run, day }, index) =>
    rides.slice(0, index).some(other => other.run === run && other.day === day),
  );
}
