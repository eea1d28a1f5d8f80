import { NONE } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { floorMinute, FORWARD, NEVER } from '../clock';
import type { Connection, Ride } from '../request';
import {
  departureAt,
  lastCallOf,
  type CallIndex,
  type Schedule,
  type SlotIndex,
} from '../schedule/schedule';
import type { Search } from './search';
import type { Stage } from './Stage';
import { ORIGIN, StepKind, type StepIndex } from './Trail';

/** A step off a vehicle from which the destination is reached. */
export interface Finish {
  stage: Stage;
  step: StepIndex;
  transfers: number;
  end: number;
}

interface Stint {
  slot: SlotIndex;
  /** NONE where the rider stays seated. */
  entry: CallIndex;
  exit: CallIndex;
  firstCall: CallIndex;
  lastCall: CallIndex;
}

/** Follows the trail back from a finish, and tells the journey in the rider's order. */
export function retrace(search: Search, finish: Finish): Connection {
  const { schedule, trail } = search;
  const stints: Stint[] = [];
  // To finish before the last stage, a rider passes the via point on the way to the destination.
  let stintsAfterVia = finish.stage.next ? 0 : null;
  let exit = NONE;

  for (let step = finish.step; step !== ORIGIN; step = trail.previous(step)) {
    const kind = trail.kind(step);
    const call = trail.call(step);

    if (kind === StepKind.passedVia) stintsAfterVia = stints.length;
    else if (kind === StepKind.left) exit = call;
    else {
      const entry = kind === StepKind.entered ? call : NONE;
      const firstCall = schedule.lanes.firstCall[schedule.laneOfCall[call]];
      stints.unshift({
        slot: trail.slot(step),
        entry,
        exit,
        firstCall,
        lastCall: lastCallOf(schedule, call),
      });
      exit = NONE;
    }
  }

  const isForward = schedule.direction === FORWARD;
  return {
    start: schedule.zero + latestStart(search, stints[0], stintsAfterVia === stints.length),
    end: schedule.zero + finish.end,
    transfers: finish.transfers,
    cancelled: stints.some(stint => isCancelled(schedule, stint)),
    rides: (isForward ? stints : stints.toReversed()).map(stint => rideOf(schedule, stint)),
    ridesBeforeVia:
      isForward && stintsAfterVia !== null ? stints.length - stintsAfterVia : stintsAfterVia,
  };
}

function latestStart(
  { schedule, entrances }: Search,
  { slot, entry }: Stint,
  passesVia: boolean,
): number {
  let seconds = NEVER;
  for (const entrance of entrances) {
    if (entrance.stop !== schedule.calls.stop[entry] || entrance.passesVia !== passesVia) continue;
    seconds = Math.min(seconds, entrance.seconds);
  }
  return floorMinute(departureAt(schedule, slot, entry)) - seconds;
}

function isCancelled(
  { lanes, calls, laneOfCall }: Schedule,
  { entry, exit, firstCall }: Stint,
): boolean {
  let barriers = lanes.vehicleBarriers[laneOfCall[firstCall]];
  if (entry !== NONE) barriers |= calls.entryBarriers[entry];
  if (exit !== NONE) barriers |= calls.exitBarriers[exit];
  return (barriers & Barrier.cancelled) !== 0;
}

function rideOf(
  { slots, direction }: Schedule,
  { slot, entry, exit, firstCall, lastCall }: Stint,
): Ride {
  const run = slots.run[slot];
  const day = slots.day[slot];
  const from = entry === NONE ? firstCall : entry;
  const to = exit === NONE ? lastCall : exit;

  return direction === FORWARD
    ? { run, day, board: from - firstCall, alight: to - firstCall, seated: entry === NONE }
    : { run, day, board: lastCall - to, alight: lastCall - from, seated: exit === NONE };
}
