import { NONE, type StopIndex, type TransferSide } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { FORWARD, NEVER } from '../clock';
import { anyVehicleAt } from '../RuleBook';
import {
  arrivalAt,
  departureAt,
  firstSlotFrom,
  lastCallOf,
  vehicleAt,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import { firstCatchable } from './board';
import type { Search } from './search';
import type { Stage } from './Stage';
import { StepKind, type StepIndex } from './Trail';

/** Takes everyone who got off to the stops where they can get on again. */
export function changeVehicles(search: Search, stage: Stage): void {
  const { schedule, trail } = search;
  const { usual, nearRules } = search.changeTable;
  const { exits } = stage;

  for (let at = 0; at < exits.length; at++) {
    const step = exits.items[at];
    const call = trail.call(step);
    const stop = schedule.calls.stop[call];
    const time = arrivalAt(schedule, trail.slot(step), call);

    const isRuled = (schedule.calls.exitBarriers[call] & Barrier.ruled) !== 0;
    if (isRuled || nearRules[stop]) changeByRules(search, stage, step, time, isRuled);
    if (isRuled) continue;

    for (let edge = usual.first[stop], end = usual.first[stop + 1]; edge < end; edge++) {
      wait(search, stage, step, usual.to[edge], time + usual.seconds[edge]);
    }
  }

  if (stage.next && search.fromVia.length > 0) passViaPoint(search, stage, stage.next);
}

/** A rider comes to a stop from the street, so no transfer rule applies. */
export function walkIn(
  search: Search,
  stage: Stage,
  after: StepIndex,
  stop: StopIndex,
  ready: number,
): void {
  wait(search, stage, after, stop, ready);
  boardRuledCalls(search, stage, after, stop, ready);
}

function stageAt(stage: Stage, stop: StopIndex): Stage {
  return stage.next !== null && stage.isVia[stop] ? stage.next : stage;
}

function wait(search: Search, from: Stage, after: StepIndex, stop: StopIndex, ready: number): void {
  const stage = stageAt(from, stop);
  if (ready >= stage.readyTimes.values[stage.stopRow + stop]) return;
  if (ready + stage.leastSecondsLeft[stop] > search.latestEnds[search.round + 1]) return;

  stage.readyTimes.lower(stage.stopRow + stop, ready);
  if (stage.waitingAfter[stop] === NONE) stage.waitingStops.push(stop);
  stage.waitingAfter[stop] = after;
}

function passViaPoint(search: Search, { exits, secondsToVia }: Stage, next: Stage): void {
  const { schedule, trail } = search;
  let first = NONE;
  let firstTime = NEVER;

  for (let at = 0; at < exits.length; at++) {
    const call = trail.call(exits.items[at]);
    const time =
      arrivalAt(schedule, trail.slot(exits.items[at]), call) +
      secondsToVia[schedule.calls.stop[call]];
    if (time >= firstTime) continue;
    first = exits.items[at];
    firstTime = time;
  }
  if (first === NONE) return;

  const step = trail.add(StepKind.passedVia, first, trail.slot(first), NONE);
  const { bufferSeconds } = search.changes.policy;
  for (const { stop, seconds } of search.fromVia) {
    walkIn(search, next, step, stop, firstTime + seconds + bufferSeconds);
  }
}

/** The slow way, for the few stops where the time to change depends on the vehicles. */
function changeByRules(
  search: Search,
  stage: Stage,
  exit: StepIndex,
  time: number,
  isRuled: boolean,
): void {
  const { first, to } = search.changeTable.quickest;
  const vehicle = vehicleAt(search.schedule, search.trail.call(exit));

  for (let edge = first[vehicle.stop]; edge < first[vehicle.stop + 1]; edge++) {
    const stop = to[edge];
    if (isRuled)
      wait(search, stage, exit, stop, time + changeSeconds(search, vehicle, anyVehicleAt(stop)));
    boardRuledCalls(search, stage, exit, stop, time, vehicle);
  }
}

function boardRuledCalls(
  search: Search,
  from: Stage,
  after: StepIndex,
  stop: StopIndex,
  time: number,
  vehicle?: TransferSide,
): void {
  const { schedule, trail } = search;
  const { first, rows } = schedule.entries;
  const stage = stageAt(from, stop);

  for (let entry = first[stop]; entry < first[stop + 1]; entry++) {
    const call = rows[entry];
    const barriers = schedule.calls.entryBarriers[call];
    if (!(barriers & Barrier.ruled) || barriers & search.avoid) continue;
    if (!isWorthRiding(search, stage, firstSlotFrom(schedule, call, time), call)) continue;

    const seconds = vehicle ? changeSeconds(search, vehicle, vehicleAt(schedule, call)) : 0;
    const slot = firstCatchable(search, after, call, time + seconds);
    if (!isWorthRiding(search, stage, slot, call)) continue;

    stage.rides.push(trail.add(StepKind.entered, after, slot, call));
    stage.rides.push(lastCallOf(schedule, call));
  }
}

function isWorthRiding(
  { schedule, latestEnds, round }: Search,
  stage: Stage,
  slot: SlotIndex,
  call: CallIndex,
): boolean {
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
