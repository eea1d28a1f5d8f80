import { NONE, type StopIndex } from '../timetable/layout';
import { Barrier } from './barriers';
import type { RaptorRequest, Ride } from './request';
import {
  arrivalAt,
  departureAt,
  firstSlotFrom,
  lastCallOf,
  type CallIndex,
  type Schedule,
} from './schedule/schedule';

/** Times are epoch seconds. */
export interface DirectRide {
  ride: Ride;
  leaves: number;
  arrives: number;
}

interface DirectRequest extends Pick<RaptorRequest, 'avoid' | 'bookableFrom'> {
  fromStops: readonly StopIndex[];
  toStops: readonly StopIndex[];
  from: number;
  until: number;
}

/** The runs of a forward schedule that lead from some stops to others, in the order they leave. */
export function directRides(schedule: Schedule, request: DirectRequest): DirectRide[] {
  const { callsAtStop, calls } = schedule;

  return request.fromStops
    .flatMap(stop => [
      ...callsAtStop.rows.subarray(callsAtStop.first[stop], callsAtStop.first[stop + 1]),
    ])
    .filter(call => !(calls.boardBarriers[call] & request.avoid))
    .flatMap(call => ridesFrom(schedule, request, call))
    .sort((a, b) => a.leaves - b.leaves || a.arrives - b.arrives);
}

function ridesFrom(schedule: Schedule, request: DirectRequest, entry: CallIndex): DirectRide[] {
  const { lanes, calls, slots, laneOfCall, zero } = schedule;
  const exit = exitAfter(schedule, request, entry);
  if (exit === NONE) return [];

  const lane = laneOfCall[entry];
  const [board, alight] = [entry - lanes.firstCall[lane], exit - lanes.firstCall[lane]];
  const mustBook = calls.boardBarriers[entry] & Barrier.taxibus;
  const from = mustBook ? Math.max(request.from, request.bookableFrom) : request.from;
  const found: DirectRide[] = [];

  for (
    let slot = firstSlotFrom(schedule, entry, from - zero);
    slot < lanes.firstSlot[lane + 1];
    slot++
  ) {
    const leaves = zero + departureAt(schedule, slot, entry);
    if (leaves > request.until) break;

    const ride = { run: slots.run[slot], day: slots.day[slot], board, alight, seated: false };
    found.push({ ride, leaves, arrives: zero + arrivalAt(schedule, slot, exit) });
  }
  return found;
}

/** NONE also where the lane comes by again before it gets there, as nobody rides the loop. */
function exitAfter(
  schedule: Schedule,
  { fromStops, toStops, avoid }: DirectRequest,
  entry: CallIndex,
): CallIndex {
  const { stop, boardBarriers, alightBarriers } = schedule.calls;

  for (let call = entry + 1; call <= lastCallOf(schedule, entry); call++) {
    if (toStops.includes(stop[call]) && !(alightBarriers[call] & avoid)) return call;
    if (fromStops.includes(stop[call]) && !(boardBarriers[call] & avoid)) break;
  }
  return NONE;
}
