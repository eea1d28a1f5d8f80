import { ceilMinute, NEVER } from '../clock';
import { latestEndBeside } from '../dominance';
import { ARRIVAL, arrivalAt, firstSlotFrom } from '../schedule/schedule';
import type { Finish } from './retrace';
import type { Search } from './search';

/** After a finish, only what beats it is still worth looking for. */
export function tightenEnds(search: Search, finish: Finish): void {
  const { latestEnds, maxRides } = search;
  const beforeFinish = lastPossibleEnd(search, latestEndBeside(finish, finish.transfers));

  for (let transfers = 0; transfers < maxRides; transfers++) {
    const end = transfers < finish.transfers ? latestEndBeside(finish, transfers) : beforeFinish;
    latestEnds[transfers + 1] = Math.min(latestEnds[transfers + 1], end);
  }
}

/** A journey ends only when a vehicle has come: with an hourly bus, a better one is an hour better. */
function lastPossibleEnd({ schedule, lastStops, avoid }: Search, limit: number): number {
  const { callsAtStop, calls, lanes, laneOfCall } = schedule;
  let last = -NEVER;

  for (const { stop, seconds } of lastStops) {
    for (let row = callsAtStop.first[stop]; row < callsAtStop.first[stop + 1]; row++) {
      const call = callsAtStop.rows[row];
      if (calls.exitBarriers[call] & avoid) continue;

      const slot = firstSlotFrom(schedule, call, limit - seconds + 1, ARRIVAL) - 1;
      if (slot < lanes.firstSlot[laneOfCall[call]]) continue;

      last = Math.max(last, ceilMinute(arrivalAt(schedule, slot, call)) + seconds);
      if (last === limit) return limit;
    }
  }
  return last;
}
