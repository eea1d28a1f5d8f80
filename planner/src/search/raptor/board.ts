import { Barrier } from '../barriers';
import {
  firstSlotFrom,
  periodsBetween,
  type CallIndex,
  type Schedule,
  type SlotIndex,
} from '../schedule/schedule';
import { StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/**
 * Puts everyone who waits on the first run of each lane that nobody has ridden from there yet. With
 * `lastRides`, only on the lanes that lead straight to the destination, and the riders wait on.
 */
export function boardVehicles(search: Search, state: RaptorState, lastRides: boolean): void {
  const mostRides = lastRides ? 1 : search.maxRides;
  const count = markCalls(search, state, mostRides);
  if (count > 0) boardMarkedCalls(search, state, lastRides, count);
  if (!lastRides) state.unmarkStops();
}

/** The first slot at a call that a rider can take, given the first that leaves late enough. */
export function firstCatchable(
  search: Search,
  after: StepIndex,
  call: CallIndex,
  first: SlotIndex,
): SlotIndex {
  const { schedule, tree } = search;
  const mustBook = schedule.calls.boardBarriers[call] & Barrier.taxibus;
  const slot = mustBook
    ? Math.max(first, firstSlotFrom(schedule, call, search.firstPickup))
    : first;

  // A vehicle may still stand there when a rider is back from the via point.
  const boardsAgain = slot === tree.slot(after) && tree.kind(after) === StepKind.passedVia;
  return boardsAgain ? slot + 1 : slot;
}

/**
 * Like `firstSlotFrom`, given a slot that leaves late enough. It bisects the runs' starts, which lie
 * side by side in memory, as if all ran like that one, and then corrects the guess.
 */
function firstSlotUpTo(
  schedule: Schedule,
  call: CallIndex,
  time: number,
  first: SlotIndex,
  last: SlotIndex,
): SlotIndex {
  const {
    slots: { start, row },
    timings,
  } = schedule;
  const departure = 2 * call + 1;
  if (last === first) return last;

  const wantedStart = time - timings[row[last - 1] + departure];
  if (start[last - 1] < wantedStart) return last;

  let slot = first;
  for (let count = last - first; count > 1; count -= count >> 1) {
    slot += (count >> 1) & ((start[slot + (count >> 1) - 1] - wantedStart) >> 31);
  }
  while (slot > first && start[slot - 1] + timings[row[slot - 1] + departure] >= time) slot--;
  while (start[slot] + timings[row[slot] + departure] < time) slot++;
  return slot;
}

/** Returns how many they are. */
function markCalls(search: Search, state: RaptorState, mostRides: number): number {
  const { schedule, markedCalls, latestEnds, round } = search;
  const { first, call: calls, periods } = schedule.boardings;
  const { markedStops, readyTimes, formerReadyTimes, lowerBounds, latestEnd } = state;
  const { fromStop } = state.fewestRides;
  const marked = markedCalls.items;
  let count = 0;

  for (let at = 0; at < markedStops.length; at++) {
    const stop = markedStops.items[at];
    if (fromStop[stop] > mostRides) continue;

    const ready = readyTimes.get(stop, round);
    const lastUseful =
      Math.min(latestEnd, latestEnds[round - 1 + fromStop[stop]]) - lowerBounds[stop];
    if (ready > lastUseful) continue;

    const useful = periodsBetween(ready, Math.min(formerReadyTimes[stop], lastUseful));
    for (let boarding = first[stop], end = first[stop + 1]; boarding < end; boarding++) {
      // A branch here would be mispredicted every other time.
      marked[count] = calls[boarding];
      count += 1 - (Math.clz32(periods[boarding] & useful) >> 5);
    }
  }
  return count;
}

/** The calls come in the order of travel, so a ride lasts until an earlier run can be caught. */
function boardMarkedCalls(
  search: Search,
  state: RaptorState,
  lastRides: boolean,
  count: number,
): void {
  const { schedule, markedCalls, tree, latestEnds, round } = search;
  const { lanes, laneOfCall, timings } = schedule;
  const { stop: stops, boardBarriers } = schedule.calls;
  const { start: starts, row: rows } = schedule.slots;
  const { rides, readyTimes, riddenSlots, lowerBounds, markedAfter, latestEnd } = state;
  const { fromCall } = state.fewestRides;
  const avoid = search.avoid | Barrier.constrained;

  let lastCall = -1;
  let firstSlot = 0;
  let bestSlot = 0;
  let isRiding = false;

  const sorted = markedCalls.sort(count);
  const boarded = rides.reserve(2 * count);
  tree.reserve(count);

  for (let at = 0; at < count; at++) {
    const call = sorted[at];
    if ((fromCall[call] === 1) !== lastRides) continue;

    if (call > lastCall) {
      const lane = laneOfCall[call];
      lastCall = lanes.firstCall[lane + 1] - 1;
      firstSlot = lanes.firstSlot[lane];
      bestSlot = lanes.firstSlot[lane + 1];
      isRiding = false;
    }

    bestSlot = Math.min(bestSlot, riddenSlots.get(call, round));
    if (bestSlot === firstSlot) continue;

    const stop = stops[call];
    const ready = readyTimes.get(stop, round);
    const departure = 2 * call + 1;
    if (starts[bestSlot - 1] + timings[rows[bestSlot - 1] + departure] < ready) continue;
    if (boardBarriers[call] & avoid) continue;

    const lastUseful =
      Math.min(latestEnd, latestEnds[round - 1 + fromCall[call]]) - lowerBounds[stop];
    if (ready > lastUseful) continue;

    const slot = firstCatchable(
      search,
      markedAfter[stop],
      call,
      firstSlotUpTo(schedule, call, ready, firstSlot, bestSlot - 1),
    );
    if (slot >= bestSlot) continue;

    // A run that is of no use from here on is of none from further along.
    bestSlot = slot;
    if (starts[slot] + timings[rows[slot] + departure] > lastUseful) continue;

    if (isRiding) boarded[rides.length - 1] = call;
    boarded[rides.length++] = tree.addReserved(StepKind.boarded, markedAfter[stop], slot, call);
    boarded[rides.length++] = lastCall;
    isRiding = true;
  }
}
