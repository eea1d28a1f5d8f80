import { NONE } from '../../timetable/layout';
import { Barrier } from '../barriers';
import {
  departureAt,
  firstSlotFrom,
  periodsBetween,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import { StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/** Puts everyone who waits on the first run of each lane that nobody has ridden from there yet. */
export function boardVehicles(search: Search, state: RaptorState): void {
  const { markedStops, markedAfter } = state;
  if (markedStops.length === 0) return;

  markCalls(search, state);
  boardMarkedCalls(search, state);

  for (let at = 0; at < markedStops.length; at++) markedAfter[markedStops.items[at]] = NONE;
  markedStops.length = 0;
}

/** The first slot at a call for a rider who is ready at some time. */
export function firstCatchable(
  search: Search,
  after: StepIndex,
  call: CallIndex,
  ready: number,
): SlotIndex {
  const { schedule, tree } = search;
  const mustBook = schedule.calls.boardBarriers[call] & Barrier.taxibus;
  const slot = firstSlotFrom(
    schedule,
    call,
    mustBook ? Math.max(ready, search.firstPickup) : ready,
  );

  // A vehicle may still stand there when a rider is back from the via point.
  const boardsAgain = slot === tree.slot(after) && tree.kind(after) === StepKind.passedVia;
  return boardsAgain ? slot + 1 : slot;
}

function markCalls({ schedule, markedCalls, latestEnds, round }: Search, state: RaptorState): void {
  const { first, call: calls, periods } = schedule.boardings;
  const { markedStops, formerReadyTimes, lowerBounds } = state;
  const readyRow = state.stopRow - schedule.stopCount;

  for (let at = 0; at < markedStops.length; at++) {
    const stop = markedStops.items[at];
    const lastUseful = Math.min(formerReadyTimes[stop], latestEnds[round] - lowerBounds[stop]);
    const useful = periodsBetween(state.readyTimes.values[readyRow + stop], lastUseful);

    for (let boarding = first[stop], end = first[stop + 1]; boarding < end; boarding++) {
      if (periods[boarding] & useful)
        markedCalls[calls[boarding] >> 5] |= 1 << (calls[boarding] & 31);
    }
  }
}

/** The bits come in the order of travel, so a ride lasts until an earlier run can be caught. */
function boardMarkedCalls(search: Search, state: RaptorState): void {
  const { schedule, markedCalls, tree } = search;
  const { lanes, calls, laneOfCall } = schedule;
  const { rides, callRow } = state;
  const readyTimes = state.readyTimes.values;
  const readyRow = state.stopRow - schedule.stopCount;
  const riddenSlots = state.riddenSlots.values;
  const avoid = search.avoid | Barrier.constrained;

  let lastCall = NONE;
  let firstSlot = 0;
  let bestSlot = 0;
  let isRiding = false;

  for (let word = 0; word < markedCalls.length; word++) {
    for (let bits = markedCalls[word]; bits !== 0; bits ^= bits & -bits) {
      const call = 32 * word + 31 - Math.clz32(bits & -bits);
      if (calls.boardBarriers[call] & avoid) continue;

      if (call > lastCall) {
        const lane = laneOfCall[call];
        lastCall = lanes.firstCall[lane + 1] - 1;
        firstSlot = lanes.firstSlot[lane];
        bestSlot = lanes.firstSlot[lane + 1];
        isRiding = false;
      }

      const stop = calls.stop[call];
      const ready = readyTimes[readyRow + stop];
      bestSlot = Math.min(bestSlot, riddenSlots[callRow + call]);
      if (bestSlot === firstSlot || departureAt(schedule, bestSlot - 1, call) < ready) continue;

      const slot = firstCatchable(search, state.markedAfter[stop], call, ready);
      if (slot >= bestSlot) continue;

      if (isRiding) rides.items[rides.length - 1] = call;
      rides.push(tree.add(StepKind.boarded, state.markedAfter[stop], slot, call));
      rides.push(lastCall);
      bestSlot = slot;
      isRiding = true;
    }
    markedCalls[word] = 0;
  }
}
