import { NONE } from '../../timetable/layout';
import { Barrier } from '../barriers';
import {
  departureAt,
  firstSlotFrom,
  periodsBetween,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import type { Search } from './search';
import type { Stage } from './Stage';
import { StepKind, type StepIndex } from './Trail';

/** Puts everyone who waits on the first run of each lane that nobody has ridden from there yet. */
export function boardVehicles(search: Search, stage: Stage): void {
  const { waitingStops, waitingAfter } = stage;
  if (waitingStops.length === 0) return;

  markCalls(search, stage);
  boardMarkedCalls(search, stage);

  for (let at = 0; at < waitingStops.length; at++) waitingAfter[waitingStops.items[at]] = NONE;
  waitingStops.length = 0;
}

/** The first slot at a call for a rider who is ready at some time. */
export function firstCatchable(
  search: Search,
  after: StepIndex,
  call: CallIndex,
  ready: number,
): SlotIndex {
  const { schedule, trail } = search;
  const mustBook = schedule.calls.entryBarriers[call] & Barrier.taxibus;
  const slot = firstSlotFrom(
    schedule,
    call,
    mustBook ? Math.max(ready, search.firstPickup) : ready,
  );

  // A vehicle may still stand there when a rider is back from the via point.
  const boardsAgain = slot === trail.slot(after) && trail.kind(after) === StepKind.passedVia;
  return boardsAgain ? slot + 1 : slot;
}

function markCalls({ schedule, markedCalls, latestEnds, round }: Search, stage: Stage): void {
  const { first, call: calls, periods } = schedule.entries;
  const { waitingStops, formerReadyTimes, leastSecondsLeft } = stage;
  const readyRow = stage.stopRow - schedule.stopCount;

  for (let at = 0; at < waitingStops.length; at++) {
    const stop = waitingStops.items[at];
    const lastUseful = Math.min(formerReadyTimes[stop], latestEnds[round] - leastSecondsLeft[stop]);
    const useful = periodsBetween(stage.readyTimes.values[readyRow + stop], lastUseful);

    for (let entry = first[stop], end = first[stop + 1]; entry < end; entry++) {
      if (periods[entry] & useful) markedCalls[calls[entry] >> 5] |= 1 << (calls[entry] & 31);
    }
  }
}

/** The bits come in the order of travel, so a ride lasts until an earlier run can be caught. */
function boardMarkedCalls(search: Search, stage: Stage): void {
  const { schedule, markedCalls, trail } = search;
  const { lanes, calls, laneOfCall } = schedule;
  const { rides, callRow } = stage;
  const readyTimes = stage.readyTimes.values;
  const readyRow = stage.stopRow - schedule.stopCount;
  const riddenSlots = stage.riddenSlots.values;
  const avoid = search.avoid | Barrier.ruled;

  let lastCall = NONE;
  let firstSlot = 0;
  let bestSlot = 0;
  let isRiding = false;

  for (let word = 0; word < markedCalls.length; word++) {
    for (let bits = markedCalls[word]; bits !== 0; bits ^= bits & -bits) {
      const call = 32 * word + 31 - Math.clz32(bits & -bits);
      if (calls.entryBarriers[call] & avoid) continue;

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

      const slot = firstCatchable(search, stage.waitingAfter[stop], call, ready);
      if (slot >= bestSlot) continue;

      if (isRiding) rides.items[rides.length - 1] = call;
      rides.push(trail.add(StepKind.entered, stage.waitingAfter[stop], slot, call));
      rides.push(lastCall);
      bestSlot = slot;
      isRiding = true;
    }
    markedCalls[word] = 0;
  }
}
