import { NONE } from '../../timetable/layout';
import type { Aboard } from '../request';
import {
  arrivalAt,
  departureAt,
  lastCallOf,
  type Schedule,
  type SlotIndex,
} from '../schedule/schedule';
import { ORIGIN, StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import { canStaySeated } from './ride';
import type { Search } from './search';

/**
 * The first round of a rider who is on a vehicle already: it lists the steps off it. Unlike one who
 * waits at a stop, this rider has no choice of runs, so the ride leaves no labels.
 */
export function rideAboard(search: Search, aboard: Aboard): void {
  const { schedule, tree, states } = search;
  const slot = findSlot(schedule, aboard);
  if (slot === NONE) return;

  const lane = schedule.lanes.firstSlot.findLastIndex(first => first <= slot);
  const call = schedule.lanes.firstCall[lane] + aboard.board;
  rideOn(search, states[0], tree.add(StepKind.boarded, ORIGIN, slot, call), aboard);
}

function findSlot({ slots }: Schedule, { run, day }: Aboard): SlotIndex {
  let slot = slots.run.indexOf(run);
  while (slot !== NONE && slots.day[slot] !== day) slot = slots.run.indexOf(run, slot + 1);
  return slot;
}

function rideOn(search: Search, firstState: RaptorState, step: StepIndex, aboard: Aboard): void {
  const { schedule, tree } = search;
  const { calls, lanes, laneOfCall, slots, inSeat } = schedule;
  const { exit, lateSeconds } = aboard;
  const [slot, from, now] = [tree.slot(step), tree.call(step), aboard.now - schedule.zero];
  const endsHere = exit?.run === slots.run[slot];
  const until = endsHere
    ? lanes.firstCall[laneOfCall[from]] + exit.alight
    : lastCallOf(schedule, from);
  let state = firstState;

  for (let call = from; call <= until; call++) {
    if (state.next && state.isVia[calls.stop[call]]) state = state.next;

    const isExit = exit
      ? endsHere && call === until
      : departureAt(schedule, slot, call) + lateSeconds >= now;
    if (call === from || !isExit || calls.alightBarriers[call] & search.avoid) continue;

    // A vehicle that is early may yet wait for its time.
    const time = Math.max(now, arrivalAt(schedule, slot, call) + Math.max(0, lateSeconds));
    state.alightings.push(tree.add(StepKind.alighted, step, slot, call, time));
  }
  if (endsHere) return;

  for (let next = inSeat.firstOfSlot[slot]; next < inSeat.firstOfSlot[slot + 1]; next++) {
    if (!canStaySeated(search, slot, until, next)) continue;

    const firstCall = lanes.firstCall[inSeat.lane[next]];
    rideOn(
      search,
      state,
      tree.add(StepKind.stayedSeated, step, inSeat.slot[next], firstCall),
      aboard,
    );
  }
}
