import { NONE } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { lastCallOf, type CallIndex } from '../schedule/schedule';
import type { Search } from './search';
import type { Stage } from './Stage';
import { staySeated } from './staySeated';
import { StepKind, type StepIndex } from './Trail';

/** Rides every vehicle that was boarded, and lists the steps off them that beat all before. */
export function rideVehicles(search: Search, stage: Stage): void {
  const { trail } = search;
  const { rides, reachedStops, reachedAfter, reachedAtCall } = stage;

  // Staying seated adds rides while this runs.
  for (let at = 0; at < rides.length; at += 2) {
    const step = rides.items[at];
    ride(search, stage, step, trail.call(step), rides.items[at + 1]);
  }
  rides.length = 0;

  for (let at = 0; at < reachedStops.length; at++) {
    const stop = reachedStops.items[at];
    const step = reachedAfter[stop];
    stage.exits.push(trail.add(StepKind.left, step, trail.slot(step), reachedAtCall[stop]));
    reachedAfter[stop] = NONE;
  }
  reachedStops.length = 0;
}

function ride(
  search: Search,
  stage: Stage,
  step: StepIndex,
  from: CallIndex,
  until: CallIndex,
): void {
  const { schedule, trail, avoid } = search;
  const { calls, timings } = schedule;
  const { next, arrivals, riddenSlots, leastSecondsLeft, stopRow, callRow } = stage;
  const latestEnd = search.latestEnds[search.round];
  if (next !== null && stage.isVia[calls.stop[from]])
    return ride(search, next, step, from, lastCallOf(schedule, from));

  const slot = trail.slot(step);
  const start = schedule.slots.start[slot];
  const row = schedule.slots.row[slot];
  // Only a rider who waited at a stop could have taken the lane's later runs as well.
  const waited = trail.kind(step) === StepKind.entered;

  for (let call = from + 1; call <= until; call++) {
    if (riddenSlots.values[callRow + call - 1] <= slot) return;
    if (waited) riddenSlots.lower(callRow + call - 1, slot);

    const stop = calls.stop[call];
    const time = start + timings[row + 2 * call];
    if (time + leastSecondsLeft[stop] > latestEnd) return;
    if (next !== null && stage.isVia[stop])
      return ride(search, next, step, call - 1, lastCallOf(schedule, call));

    const barriers = calls.exitBarriers[call];
    if (barriers & avoid || (barriers & Barrier.taxibus && time > search.lastPickup)) continue;

    if (barriers & Barrier.ruled) {
      stage.exits.push(trail.add(StepKind.left, step, slot, call));
    } else if (time < arrivals.values[stopRow + stop]) {
      arrivals.lower(stopRow + stop, time);
      if (stage.reachedAfter[stop] === NONE) stage.reachedStops.push(stop);
      stage.reachedAfter[stop] = step;
      stage.reachedAtCall[stop] = call;
    }
  }

  if (until === lastCallOf(schedule, from)) staySeated(search, stage, step);
}
