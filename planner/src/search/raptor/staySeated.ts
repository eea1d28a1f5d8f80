import { arrivalAt, departureAt, lastCallOf } from '../schedule/schedule';
import type { Search } from './search';
import type { Stage } from './Stage';
import { StepKind, type StepIndex } from './Trail';

/** Carries a rider at the end of a lane on into the runs that its vehicles continue as. */
export function staySeated(search: Search, stage: Stage, step: StepIndex): void {
  const { schedule, trail } = search;
  if (trail.kind(step) === StepKind.stayedSeated) return followVehicle(search, stage, step);

  const { firstOfSlot } = schedule.seats;
  const call = trail.call(step);
  const endSeat = firstOfSlot[schedule.lanes.firstSlot[schedule.laneOfCall[call] + 1]];

  // A later run is worth waiting for if it goes on to where the first does not.
  for (let slot = trail.slot(step); firstOfSlot[slot] < endSeat; slot++) {
    if (endsTooLate(search, stage, slot, lastCallOf(schedule, call))) return;
    if (firstOfSlot[slot] === firstOfSlot[slot + 1]) continue;
    if (stage.continuedInRound[slot] <= search.round) continue;

    followVehicle(search, stage, trail.add(StepKind.entered, trail.previous(step), slot, call));
  }
}

function followVehicle(search: Search, stage: Stage, step: StepIndex): void {
  const { schedule, trail, round } = search;
  const { seats, lanes } = schedule;
  const from = trail.slot(step);
  const lastCall = lastCallOf(schedule, trail.call(step));

  if (stage.continuedInRound[from] <= round || endsTooLate(search, stage, from, lastCall)) return;
  stage.continuedInRound[from] = round;

  for (let seat = seats.firstOfSlot[from]; seat < seats.firstOfSlot[from + 1]; seat++) {
    const slot = seats.slot[seat];
    const lane = seats.lane[seat];
    const firstCall = lanes.firstCall[lane];
    if (seats.barriers[seat] & search.avoid) continue;
    // Live data may delay one run and say nothing of the next.
    if (departureAt(schedule, slot, firstCall) < arrivalAt(schedule, from, lastCall)) continue;

    // A run behind one already ridden reaches no stop sooner, but may continue differently.
    const isBehind = stage.next === null && stage.seatedSlots.values[stage.laneRow + lane] <= slot;
    stage.seatedSlots.lower(stage.laneRow + lane, slot);

    const seated = trail.add(StepKind.stayedSeated, step, slot, firstCall);
    if (isBehind) {
      followVehicle(search, stage, seated);
    } else {
      stage.rides.push(seated);
      stage.rides.push(lastCallOf(schedule, firstCall));
    }
  }
}

function endsTooLate(search: Search, stage: Stage, slot: number, lastCall: number): boolean {
  const { schedule, latestEnds, round } = search;
  const secondsLeft = stage.leastSecondsLeft[schedule.calls.stop[lastCall]];
  return arrivalAt(schedule, slot, lastCall) + secondsLeft > latestEnds[round];
}
