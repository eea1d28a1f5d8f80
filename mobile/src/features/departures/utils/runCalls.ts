import {
  delayMinutes,
  expectedArrival,
  expectedDeparture,
  metresBetween,
  type Point,
  type Run,
  type RunCall,
} from '@halto/contract';
import type { RunPart } from '../routes';

/** The calls from `first` to `last`. */
export interface Span {
  first: number;
  last: number;
}

/** Stops can share a minute, and a changed platform has another id, so time and distance decide. */
function indexOfCall(
  calls: RunCall[],
  event: 'plannedDep' | 'plannedArr',
  time: string,
  stop: Point,
): number {
  const [nearest] = calls
    .filter(call => Date.parse(call[event]) === Date.parse(time))
    .sort((one, other) => metresBetween(one, stop) - metresBetween(other, stop));
  return calls.indexOf(nearest);
}

/** The rider's part of a run. From a board, it goes on to the last stop. */
export function spanOf({ calls }: Run, { from, plannedDep, to, plannedArr }: RunPart): Span {
  const first = Math.max(0, indexOfCall(calls, 'plannedDep', plannedDep, from));
  const last = to && plannedArr ? indexOfCall(calls, 'plannedArr', plannedArr, to) : -1;
  return { first, last: last < first ? calls.length - 1 : last };
}

/** The last call that the vehicle has reached. Null before it starts and once it has finished. */
export function reachedCall({ calls, cancelled }: Run, now: Date): number | null {
  const next = calls.findIndex(call => Date.parse(expectedArrival(call)) > now.getTime());
  const hasStarted = Date.parse(expectedDeparture(calls[0])) <= now.getTime();
  return cancelled || !hasStarted || next < 1 ? null : next - 1;
}

/** At the next stop that it serves, or at its last. Null without live data. */
export function currentDelay({ calls }: Run, now: Date): number | null {
  const live = calls.filter(call => !call.skipped && call.liveDep);
  const call = live.find(one => Date.parse(expectedDeparture(one)) >= now.getTime()) ?? live.at(-1);
  return call ? delayMinutes(call.plannedDep, call.liveDep, 'departure') : null;
}
