import type { StopIndex, TransferSide } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { FORWARD } from '../clock';
import { anyVehicleAt } from '../RuleBook';
import {
  departureAt,
  firstSlotFrom,
  lastCallOf,
  periodsBetween,
  vehicleAt,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import { firstCatchable } from './board';
import type { Search } from './search';
import type { Stage } from './Stage';
import { StepKind, type StepIndex } from './Trail';
import { wait } from './wait';

/** The slow way, for the few stops where the time to change depends on the vehicles. */
export function changeByRules(
  search: Search,
  stage: Stage,
  exit: StepIndex,
  time: number,
  isExitRuled: boolean,
): void {
  const { first, to } = search.changeTable.quickest;
  const vehicle = vehicleAt(search.schedule, search.trail.call(exit));

  for (let edge = first[vehicle.stop]; edge < first[vehicle.stop + 1]; edge++) {
    const stop = to[edge];
    boardRuledCalls(search, stage, exit, stop, time, vehicle);
    if (!isExitRuled) continue;

    wait(search, stage, exit, stop, time + changeSeconds(search, vehicle, anyVehicleAt(stop)));
  }
}

/** Boards, for the next round, the runs at a stop that a rule names. Waiting does not cover them. */
export function boardRuledCalls(
  search: Search,
  stage: Stage,
  after: StepIndex,
  stop: StopIndex,
  time: number,
  vehicleLeft?: TransferSide,
): void {
  const { schedule, trail } = search;
  const { entries } = schedule;
  const useful = periodsBetween(time, search.latestEnds[search.round + 1]);

  for (let entry = entries.first[stop]; entry < entries.first[stop + 1]; entry++) {
    const call = entries.call[entry];
    const barriers = schedule.calls.entryBarriers[call];
    if (
      !(barriers & Barrier.ruled) ||
      barriers & search.avoid ||
      !(entries.periods[entry] & useful)
    )
      continue;
    if (!isWorthRiding(search, stage, firstSlotFrom(schedule, call, time), call)) continue;

    const seconds = vehicleLeft ? changeSeconds(search, vehicleLeft, vehicleAt(schedule, call)) : 0;
    const slot = firstCatchable(search, after, call, time + seconds);
    if (!isWorthRiding(search, stage, slot, call)) continue;

    stage.rides.push(trail.add(StepKind.entered, after, slot, call));
    stage.rides.push(lastCallOf(schedule, call));
  }
}

function isWorthRiding(search: Search, stage: Stage, slot: SlotIndex, call: CallIndex): boolean {
  const { schedule, latestEnds, round } = search;
  const endSlot = schedule.lanes.firstSlot[schedule.laneOfCall[call] + 1];
  if (slot >= Math.min(endSlot, stage.riddenSlots.values[stage.callRow + call])) return false;

  const secondsLeft = stage.leastSecondsLeft[schedule.calls.stop[call]];
  return departureAt(schedule, slot, call) + secondsLeft <= latestEnds[round + 1];
}

function changeSeconds(
  { schedule, changes }: Search,
  left: TransferSide,
  entered: TransferSide,
): number {
  return schedule.direction === FORWARD
    ? changes.secondsBetween(left, entered)
    : changes.secondsBetween(entered, left);
}
