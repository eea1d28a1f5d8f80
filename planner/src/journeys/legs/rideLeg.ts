import type { IntermediateStop, Leg } from '@halto/contract';
import { noticesForRide } from '../../live';
import { stopPlace } from '../../places/resolvePlace';
import { encodeRunId } from '../../runs/runIds';
import type { Ride } from '../../search';
import {
  Allowance,
  directionAt,
  formerPlatformAt,
  instantOf,
  lineName,
  lineOf,
  modeAt,
  optionalInstantOf,
  type Call,
  type Timetable,
} from '../../timetable/layout';
import type { PlanningContext } from '../request';
import { callsOfRide } from '../rideCalls';
import type { UnnumberedLeg } from './streetLegs';

/** `staysOn` tells that the rider does not get off, since the vehicle goes on as the next ride. */
export function rideLeg(context: PlanningContext, ride: Ride, staysOn: boolean): UnnumberedLeg {
  const { timetable, live } = context;
  const { stops, runs } = timetable;
  const calls = callsOfRide(context, ride);
  const [first, last] = [calls[0], calls[calls.length - 1]];
  const callsUsed = [...(ride.seated ? [] : [first]), ...(staysOn ? [] : [last])];

  const line = lineOf(timetable, ride.run);
  const mode = modeAt(timetable, ride.run, ride.board);
  const isRunning = !last.cancelled;
  const skippedCall = callsUsed.find(call => call.skipped);
  const formerPlatform = formerPlatformAt(timetable, first);
  const formerArrivalPlatform = formerPlatformAt(timetable, last);

  return {
    mode,
    from: stopPlace(stops[first.stop]),
    to: stopPlace(stops[last.stop]),
    ...timesBetween(first, last),
    line: lineName(line),
    direction: directionAt(timetable, ride.run, ride.board),
    platform: stops[first.stop].platform,
    arrivalPlatform: stops[last.stop].platform,
    ...(formerPlatform !== null && { formerPlatform }),
    ...(formerArrivalPlatform !== null && { formerArrivalPlatform }),
    stepFree: allOf([
      isAllowed(runs.stepFree[ride.run]),
      ...callsUsed.map(call => stops[call.stop].stepFree),
    ]),
    bikeAllowed: isAllowed(runs.bikes[ride.run]),
    ...(line.longDistance && { longDistance: true }),
    bookingRequired: mode === 'taxibus',
    tripId: timetable.tripIds[runs.trip[ride.run]],
    runId: encodeRunId(timetable, ride),
    vehicle: mode === 'taxibus' && line.vehicle === 'bus' ? 'taxibus' : line.vehicle,
    lineColor: line.color,
    cancelled: !isRunning || skippedCall !== undefined,
    ...(isRunning && skippedCall && { skips: skippedCall === first ? 'from' : 'to' }),
    staySeated: ride.seated,
    intermediateStops: calls.slice(1, -1).map(call => intermediateStop(timetable, call)),
    notices: noticesForRide(timetable, live, ride),
  };
}

export function intermediateStop({ stops }: Timetable, call: Call): IntermediateStop {
  // A page has hundreds of these, and spreading them takes several times as long.
  return Object.assign(timesBetween(call, call), stopPlace(stops[call.stop]), {
    skipped: call.skipped,
  });
}

function timesBetween(
  from: Call,
  to: Call,
): Pick<Leg, 'plannedDep' | 'liveDep' | 'plannedArr' | 'liveArr'> {
  return {
    plannedDep: instantOf(from.plannedDeparture),
    liveDep: optionalInstantOf(from.liveDeparture),
    plannedArr: instantOf(to.plannedArrival),
    liveArr: optionalInstantOf(to.liveArrival),
  };
}

function isAllowed(allowance: number): boolean | null {
  return allowance === Allowance.unknown ? null : allowance === Allowance.yes;
}

/** One no outweighs any unknown, and one unknown any yes. */
function allOf(answers: readonly (boolean | null)[]): boolean | null {
  if (answers.includes(false)) return false;
  return answers.includes(null) ? null : true;
}
