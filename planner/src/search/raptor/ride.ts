import { NONE } from '../../timetable/layout';
import { Barrier } from '../barriers';
import {
  arrivalAt,
  departureAt,
  lastCallOf,
  type CallIndex,
  type SlotIndex,
} from '../schedule/schedule';
import { StepKind, type StepIndex } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { Search } from './search';

/** Rides every vehicle that was boarded, and lists the steps off them that beat all before. */
export function rideVehicles(search: Search, state: RaptorState): void {
  const { tree } = search;
  const { rides, reachedStops, reachedAfter, reachedAtCall, alightings, arrivals } = state;

  // Staying seated adds rides while this runs.
  for (let at = 0; at < rides.length; at += 2) {
    const step = rides.items[at];
    ride(search, state, step, tree.call(step), rides.items[at + 1]);
  }
  rides.length = 0;

  tree.reserve(reachedStops.length);
  alightings.reserve(reachedStops.length);
  for (let at = 0; at < reachedStops.length; at++) {
    const stop = reachedStops.items[at];
    const step = reachedAfter[stop];
    const time = arrivals.get(stop, search.round);
    alightings.items[alightings.length++] = tree.addReserved(
      StepKind.alighted,
      step,
      tree.slot(step),
      reachedAtCall[stop],
      time,
    );
    reachedAfter[stop] = NONE;
  }
  reachedStops.length = 0;
}

function ride(
  search: Search,
  state: RaptorState,
  step: StepIndex,
  from: CallIndex,
  until: CallIndex,
): void {
  const { schedule, tree, avoid, round } = search;
  const { timings } = schedule;
  const { stop: stops, alightBarriers } = schedule.calls;
  const { next, arrivals, riddenSlots, reachedStops, lowerBounds } = state;
  const latestEnd = Math.min(
    state.latestEnd,
    search.latestEnds[round - 1 + state.fewestRides.fromCall[from]],
  );
  if (next !== null && state.isVia[stops[from]])
    return ride(search, next, step, from, lastCallOf(schedule, from));

  const slot = tree.slot(step);
  const start = schedule.slots.start[slot];
  const row = schedule.slots.row[slot];
  // Only a rider who waited at a stop could have taken the lane's later runs as well.
  const waited = tree.kind(step) === StepKind.boarded;

  for (let call = from + 1; call <= until; call++) {
    if (riddenSlots.get(call - 1, round) <= slot) return;
    if (waited) riddenSlots.set(call - 1, round, slot);

    const stop = stops[call];
    const time = start + timings[row + 2 * call];
    if (time + lowerBounds[stop] > latestEnd) return;
    if (next !== null && state.isVia[stop])
      return ride(search, next, step, call - 1, lastCallOf(schedule, call));

    const barriers = alightBarriers[call];
    if (barriers & avoid || (barriers & Barrier.taxibus && time > search.lastPickup)) continue;

    if (barriers & Barrier.constrained) {
      state.alightings.push(tree.add(StepKind.alighted, step, slot, call, time));
    } else if (time < arrivals.get(stop, round)) {
      arrivals.set(stop, round, time);
      if (state.reachedAfter[stop] === NONE) reachedStops.items[reachedStops.length++] = stop;
      state.reachedAfter[stop] = step;
      state.reachedAtCall[stop] = call;
    }
  }

  if (until === lastCallOf(schedule, from)) staySeated(search, state, step);
}

/** Carries a rider at the end of a lane on into the runs that its vehicles continue as. */
function staySeated(search: Search, state: RaptorState, step: StepIndex): void {
  const { schedule, tree } = search;
  if (schedule.inSeat.slot.length === 0) return;
  if (tree.kind(step) === StepKind.stayedSeated) return followVehicle(search, state, step);

  const { firstOfSlot } = schedule.inSeat;
  const call = tree.call(step);
  const endTransfer = firstOfSlot[schedule.lanes.firstSlot[schedule.laneOfCall[call] + 1]];

  // A later run is worth waiting for if it goes on to where the first does not.
  for (let slot = tree.slot(step); firstOfSlot[slot] < endTransfer; slot++) {
    if (endsTooLate(search, state, slot, lastCallOf(schedule, call))) return;
    if (firstOfSlot[slot] === firstOfSlot[slot + 1]) continue;
    if (state.continuedInRound[slot] <= search.round) continue;

    followVehicle(search, state, tree.add(StepKind.boarded, tree.parent(step), slot, call));
  }
}

function followVehicle(search: Search, state: RaptorState, step: StepIndex): void {
  const { schedule, tree, round } = search;
  const { inSeat, lanes } = schedule;
  const from = tree.slot(step);
  const lastCall = lastCallOf(schedule, tree.call(step));

  if (state.continuedInRound[from] <= round || endsTooLate(search, state, from, lastCall)) return;
  state.continuedInRound[from] = round;

  for (
    let transfer = inSeat.firstOfSlot[from];
    transfer < inSeat.firstOfSlot[from + 1];
    transfer++
  ) {
    const slot = inSeat.slot[transfer];
    const lane = inSeat.lane[transfer];
    const firstCall = lanes.firstCall[lane];
    if (!canStaySeated(search, from, lastCall, transfer)) continue;

    // A run behind one already ridden reaches no stop sooner, but may continue differently.
    const isFirst = slot < state.seatedSlots.get(lane, round);
    const isBehind = state.next === null && !isFirst;
    if (isFirst) state.seatedSlots.set(lane, round, slot);

    const seated = tree.add(StepKind.stayedSeated, step, slot, firstCall);
    if (isBehind) {
      followVehicle(search, state, seated);
    } else {
      state.rides.push(seated);
      state.rides.push(lastCallOf(schedule, firstCall));
    }
  }
}

export function canStaySeated(
  { schedule, avoid }: Search,
  slot: SlotIndex,
  lastCall: CallIndex,
  transfer: number,
): boolean {
  const { inSeat, lanes } = schedule;
  const goesOnAt = departureAt(
    schedule,
    inSeat.slot[transfer],
    lanes.firstCall[inSeat.lane[transfer]],
  );

  // Live data may delay one run and say nothing of the next.
  return !(inSeat.barriers[transfer] & avoid) && goesOnAt >= arrivalAt(schedule, slot, lastCall);
}

function endsTooLate(search: Search, state: RaptorState, slot: number, lastCall: number): boolean {
  const { schedule, latestEnds, round } = search;
  const secondsLeft = state.lowerBounds[schedule.calls.stop[lastCall]];
  return arrivalAt(schedule, slot, lastCall) + secondsLeft > latestEnds[round];
}
