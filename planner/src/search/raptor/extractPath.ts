import { NONE } from '../../timetable/layout';
import { floorMinute, FORWARD, NEVER } from '../clock';
import type { RaptorPath, Ride } from '../request';
import {
  departureAt,
  lastCallOf,
  type CallIndex,
  type Schedule,
  type SlotIndex,
} from '../schedule/schedule';
import { ORIGIN, StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/** A step off a vehicle from which the destination is reached. */
export interface DestinationArrival {
  state: RaptorState;
  step: StepIndex;
  transfers: number;
  end: number;
}

interface LaneRide {
  slot: SlotIndex;
  /** NONE where the rider stays seated. */
  board: CallIndex;
  alight: CallIndex;
  firstCall: CallIndex;
  lastCall: CallIndex;
}

/** Follows the parent pointers back to the origin, and tells the journey in the rider's order. */
export function extractPath(search: Search, arrival: DestinationArrival): RaptorPath {
  const { schedule, tree } = search;
  const rides: LaneRide[] = [];
  // A rider who has not passed the via point yet does so on the way to the destination.
  let ridesAfterVia = arrival.state.next ? 0 : null;
  let alight = NONE;

  for (let step = arrival.step; step !== ORIGIN; step = tree.parent(step)) {
    const kind = tree.kind(step);
    const call = tree.call(step);

    if (kind === StepKind.passedVia) ridesAfterVia = rides.length;
    else if (kind === StepKind.alighted) alight = call;
    else {
      const board = kind === StepKind.boarded ? call : NONE;
      const firstCall = schedule.lanes.firstCall[schedule.laneOfCall[call]];
      rides.unshift({
        slot: tree.slot(step),
        board,
        alight,
        firstCall,
        lastCall: lastCallOf(schedule, call),
      });
      alight = NONE;
    }
  }

  const isForward = schedule.direction === FORWARD;
  return {
    start: schedule.zero + latestStart(search, rides[0], ridesAfterVia === rides.length),
    end: schedule.zero + arrival.end,
    transfers: arrival.transfers,
    barriers: rides.reduce((all, ride) => all | barriersOf(schedule, ride), 0),
    rides: (isForward ? rides : rides.toReversed()).map(ride => rideOf(schedule, ride)),
    ridesBeforeVia:
      isForward && ridesAfterVia !== null ? rides.length - ridesAfterVia : ridesAfterVia,
  };
}

function latestStart(
  { schedule, accesses }: Search,
  { slot, board }: LaneRide,
  passesVia: boolean,
): number {
  let seconds = NEVER;
  for (const access of accesses) {
    if (access.stop !== schedule.calls.stop[board] || access.passesVia !== passesVia) continue;
    seconds = Math.min(seconds, access.seconds);
  }
  return floorMinute(departureAt(schedule, slot, board)) - seconds;
}

function barriersOf(
  { lanes, calls, laneOfCall }: Schedule,
  { board, alight, firstCall }: LaneRide,
): number {
  let barriers = lanes.vehicleBarriers[laneOfCall[firstCall]];
  if (board !== NONE) barriers |= calls.boardBarriers[board];
  if (alight !== NONE) barriers |= calls.alightBarriers[alight];
  return barriers;
}

function rideOf(
  { slots, direction }: Schedule,
  { slot, board, alight, firstCall, lastCall }: LaneRide,
): Ride {
  const run = slots.run[slot];
  const day = slots.day[slot];
  const from = board === NONE ? firstCall : board;
  const to = alight === NONE ? lastCall : alight;

  return direction === FORWARD
    ? { run, day, board: from - firstCall, alight: to - firstCall, seated: board === NONE }
    : { run, day, board: lastCall - to, alight: lastCall - from, seated: alight === NONE };
}
