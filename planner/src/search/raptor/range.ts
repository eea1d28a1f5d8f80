import { LONGEST_JOURNEY, MINUTE, NEVER } from '../clock';
import type { Connection } from '../request';
import { departureAt, firstSlotFrom, periodsBetween } from '../schedule/schedule';
import { runRounds } from './rounds';
import type { Entrance, Search } from './search';

export interface RangeResult {
  /** The journeys that start in the range and that no other beats, not even a later one. */
  within: Connection[];
  /** The earliest ends, by number of transfers, for a rider who is ready as the range ends. */
  after: Connection[];
}

/**
 * Range RAPTOR over the whole minutes from `from` up to `until`, on the search's clock. It goes
 * from the last start to the first and keeps its labels, so each start costs only what it improves.
 */
export function searchRange(
  search: Search,
  from: number,
  until: number,
  maxRides: number,
): RangeResult {
  const { schedule, stages, latestEnds } = search;
  const first = (from - schedule.zero) | 0;
  const end = (until - schedule.zero) | 0;

  search.maxRides = maxRides;
  for (const stage of stages) stage.clearLabels(maxRides);
  latestEnds.fill(NEVER - 1);
  const after = runRounds(search, end, search.entrances);

  const within: Connection[] = [];
  const minutes = entrancesByMinute(search, first, end);
  for (let minute = minutes.length - 1; minute >= 0; minute--) {
    if (minutes[minute].length === 0) continue;

    const start = first + minute * MINUTE;
    for (let rideCount = 1; rideCount <= maxRides; rideCount++) {
      latestEnds[rideCount] = Math.min(latestEnds[rideCount], start + LONGEST_JOURNEY);
    }
    within.push(...runRounds(search, start, minutes[minute]));
  }
  return { within: within.reverse(), after };
}

/** For each minute, the entrances at which a rider who starts then just catches something. */
function entrancesByMinute(
  { schedule, entrances, avoid }: Search,
  first: number,
  end: number,
): Entrance[][] {
  const { entries, calls, lanes, laneOfCall } = schedule;
  const minutes: Entrance[][] = [];
  for (let start = first; start < end; start += MINUTE) minutes.push([]);

  for (const entrance of entrances) {
    const { stop, seconds } = entrance;
    const periods = periodsBetween(first + seconds, end + seconds);

    for (let entry = entries.first[stop]; entry < entries.first[stop + 1]; entry++) {
      const call = entries.call[entry];
      if (!(entries.periods[entry] & periods) || calls.entryBarriers[call] & avoid) continue;

      const endSlot = lanes.firstSlot[laneOfCall[call] + 1];
      for (let slot = firstSlotFrom(schedule, call, first + seconds); slot < endSlot; slot++) {
        const start = departureAt(schedule, slot, call) - seconds;
        if (start >= end) break;

        const sameMinute = minutes[Math.floor((start - first) / MINUTE)];
        if (sameMinute.at(-1) !== entrance) sameMinute.push(entrance);
      }
    }
  }
  return minutes;
}
