import { Barrier } from '../barriers';
import { NEVER } from '../clock';
import {
  ARRIVAL,
  arrivalAt,
  departureAt,
  firstSlotFrom,
  type CallIndex,
  type Schedule,
  type SlotIndex,
} from '../schedule/schedule';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/** With fewer riders, looking at the via's calls costs more than it saves. */
const CALLS_PER_RIDER = 8;

/**
 * Target pruning for a via stop. A rider before it is of use only by coming in time for a run on
 * which nobody has left it yet, or by getting off there sooner than anybody has.
 */
export function pruneBeforeVia(search: Search): void {
  const [before] = search.states;
  const { length } = search.viaCalls;
  const isWorthIt = length > 0 && length <= CALLS_PER_RIDER * before.markedStops.length;
  if (before.next && isWorthIt) before.latestEnd = latestEndOverVia(search, before.next);
}

function latestEndOverVia(search: Search, past: RaptorState): number {
  const { schedule, latestEnds, round, viaCalls } = search;
  const { calls, laneOfCall } = schedule;
  const { riddenSlots, arrivals } = past;
  let latest = -NEVER;

  for (const call of viaCalls) {
    const stop = calls.stop[call];
    const secondsLeft = past.lowerBounds[stop];
    const tooLate = latestEnds[round] - secondsLeft + 1;
    const isConstrained = calls.alightBarriers[call] & Barrier.constrained;
    const reached = isConstrained ? NEVER : arrivals.get(stop, round);

    const riddenIn =
      laneOfCall[call - 1] === laneOfCall[call] ? riddenSlots.get(call - 1, round) : 0;
    const riddenOut =
      laneOfCall[call + 1] === laneOfCall[call] ? riddenSlots.get(call, round) : riddenIn;
    const lastChance = Math.max(
      lastDeparture(schedule, call, riddenOut, tooLate),
      lastDeparture(schedule, call, riddenIn, Math.min(reached, tooLate)),
    );
    latest = Math.max(latest, lastChance + secondsLeft);
  }
  return latest;
}

/** Of the runs ahead of a slot that reach a call before a time. */
function lastDeparture(schedule: Schedule, call: CallIndex, end: SlotIndex, time: number): number {
  const { firstSlot } = schedule.lanes;
  const lane = schedule.laneOfCall[call];
  let slot = Math.min(end, firstSlot[lane + 1]) - 1;

  if (slot >= firstSlot[lane] && arrivalAt(schedule, slot, call) >= time)
    slot = firstSlotFrom(schedule, call, time, ARRIVAL) - 1;
  return slot < firstSlot[lane] ? -NEVER : departureAt(schedule, slot, call);
}
