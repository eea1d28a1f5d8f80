import { NONE, type StopIndex, type TransferSide } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { FORWARD, NEVER } from '../clock';
import {
  departureAt,
  firstSlotFrom,
  lastCallOf,
  periodsBetween,
  vehicleAt,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import { anyVehicleAt } from '../TransferRuleIndex';
import { firstCatchable } from './board';
import { StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/** Takes everyone who got off to the stops where they can get on again. */
export function relaxTransfers(search: Search, state: RaptorState): void {
  const { schedule, tree, transferTable, latestEnds, round } = search;
  const { first, to, seconds } = transferTable.usual;
  const { alightings, readyTimes, lowerBounds } = state;
  const { fromStop } = state.fewestRides;
  const latestEnd = Math.min(state.latestEnd, latestEnds[round + 1]);

  for (let at = 0; at < alightings.length; at++) {
    const step = alightings.items[at];
    const call = tree.call(step);
    const stop = schedule.calls.stop[call];
    const time = tree.time(step);
    if (time + lowerBounds[stop] > latestEnd) continue;

    const isConstrained = (schedule.calls.alightBarriers[call] & Barrier.constrained) !== 0;
    if (isConstrained || transferTable.nearConstraints[stop])
      relaxConstrainedTransfers(search, state, step, time, isConstrained);
    if (isConstrained) continue;

    for (let edge = first[stop], end = first[stop + 1]; edge < end; edge++) {
      const next = to[edge];
      const ready = time + seconds[edge];
      const former = readyTimes.get(next, round);
      if (ready >= former) continue;

      const soonestEnd = ready + lowerBounds[next];
      if (soonestEnd > latestEnd || soonestEnd > latestEnds[round + fromStop[next]]) continue;

      readyTimes.set(next, round, ready);
      state.mark(next, step, former);
    }
  }

  if (state.next && search.fromVia.length > 0) passViaPoint(search, state, state.next);
}

/** A rider comes to a stop from the street, so no transfer rule applies. */
export function enterFromStreet(
  search: Search,
  state: RaptorState,
  after: StepIndex,
  stop: StopIndex,
  ready: number,
): void {
  markStop(search, state, after, stop, ready);
  if (search.transferTable.nearConstraints[stop])
    boardConstrainedCalls(search, state, after, stop, ready);
}

function passViaPoint(
  search: Search,
  { alightings, secondsToVia }: RaptorState,
  next: RaptorState,
): void {
  const { schedule, tree } = search;
  let first = NONE;
  let firstTime = NEVER;

  for (let at = 0; at < alightings.length; at++) {
    const alighting = alightings.items[at];
    const time = tree.time(alighting) + secondsToVia[schedule.calls.stop[tree.call(alighting)]];
    if (time >= firstTime) continue;
    first = alighting;
    firstTime = time;
  }
  if (first === NONE) return;

  const step = tree.add(StepKind.passedVia, first, tree.slot(first), NONE);
  const { slackSeconds } = search.transferTimes.policy;
  for (const { stop, seconds } of search.fromVia) {
    enterFromStreet(search, next, step, stop, firstTime + seconds + slackSeconds);
  }
}

/** Marks a stop for the next round, unless its label or the best arrival so far prunes it. */
function markStop(
  search: Search,
  state: RaptorState,
  after: StepIndex,
  stop: StopIndex,
  ready: number,
): void {
  const former = state.readyTimes.get(stop, search.round);
  if (ready >= former) return;
  if (
    ready + state.lowerBounds[stop] >
    search.latestEnds[search.round + state.fewestRides.fromStop[stop]]
  )
    return;

  state.readyTimes.set(stop, search.round, ready);
  state.mark(stop, after, former);
}

/** The slow way, for the few stops where the time to transfer depends on the vehicles. */
function relaxConstrainedTransfers(
  search: Search,
  state: RaptorState,
  alighting: StepIndex,
  time: number,
  isConstrained: boolean,
): void {
  const { first, to } = search.transferTable.quickest;
  const vehicle = vehicleAt(search.schedule, search.tree.call(alighting));

  for (let edge = first[vehicle.stop]; edge < first[vehicle.stop + 1]; edge++) {
    const stop = to[edge];
    boardConstrainedCalls(search, state, alighting, stop, time, vehicle);
    if (!isConstrained) continue;

    const seconds = transferSeconds(search, vehicle, anyVehicleAt(stop));
    if (seconds < NEVER) markStop(search, state, alighting, stop, time + seconds);
  }
}

/** Boards, for the next round, the runs at a stop that a rule names. Waiting does not cover them. */
function boardConstrainedCalls(
  search: Search,
  state: RaptorState,
  after: StepIndex,
  stop: StopIndex,
  time: number,
  vehicleLeft?: TransferSide,
): void {
  const { schedule, tree } = search;
  const { boardings } = schedule;
  const useful = periodsBetween(time, search.latestEnds[search.round + 1]);

  for (let boarding = boardings.first[stop]; boarding < boardings.first[stop + 1]; boarding++) {
    const call = boardings.call[boarding];
    const barriers = schedule.calls.boardBarriers[call];
    if (
      !(barriers & Barrier.constrained) ||
      barriers & search.avoid ||
      !(boardings.periods[boarding] & useful)
    )
      continue;
    if (!canImprove(search, state, firstSlotFrom(schedule, call, time), call)) continue;

    const seconds = vehicleLeft
      ? transferSeconds(search, vehicleLeft, vehicleAt(schedule, call))
      : 0;
    const slot = firstCatchable(search, after, call, firstSlotFrom(schedule, call, time + seconds));
    if (!canImprove(search, state, slot, call)) continue;

    state.rides.push(tree.add(StepKind.boarded, after, slot, call));
    state.rides.push(lastCallOf(schedule, call));
  }
}

function canImprove(search: Search, state: RaptorState, slot: SlotIndex, call: CallIndex): boolean {
  const { schedule, latestEnds, round } = search;
  const endSlot = schedule.lanes.firstSlot[schedule.laneOfCall[call] + 1];
  if (slot >= Math.min(endSlot, state.riddenSlots.get(call, round))) return false;

  const secondsLeft = state.lowerBounds[schedule.calls.stop[call]];
  return departureAt(schedule, slot, call) + secondsLeft <= latestEnds[round + 1];
}

function transferSeconds(
  { schedule, transferTimes }: Search,
  from: TransferSide,
  to: TransferSide,
): number {
  return schedule.direction === FORWARD
    ? transferTimes.secondsBetween(from, to)
    : transferTimes.secondsBetween(to, from);
}
