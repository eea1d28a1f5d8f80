import { LONGEST_JOURNEY, MINUTE, NEVER } from '../clock';
import type { RaptorPath } from '../request';
import { departureAt, firstSlotFrom, periodsBetween } from '../schedule/schedule';
import { runRounds } from './rounds';
import type { Access, Search } from './search';

export interface RangeResult {
  /** The journeys that start in the range and that no other beats, not even a later one. */
  within: RaptorPath[];
  /** The earliest ends, by number of transfers, for a rider who is ready as the range ends. */
  after: RaptorPath[];
}

/**
 * Range RAPTOR over the whole minutes from `from` up to `until`, on the search's clock. It goes
 * from the last start to the first and keeps its labels, so each start costs only what it improves.
 *
 * See rRAPTOR in Delling, Pajor and Werneck, "Round-Based Public Transit Routing" (2012).
 * docs/planning.md relates our terms to the paper's.
 */
export function rangeRaptor(
  search: Search,
  from: number,
  until: number,
  maxRides: number,
): RangeResult {
  const { schedule, states, latestEnds } = search;
  const first = (from - schedule.zero) | 0;
  const end = (until - schedule.zero) | 0;

  search.maxRides = maxRides;
  for (const state of states) state.clearLabels(maxRides);
  latestEnds.fill(NEVER - 1);
  const after = runRounds(search, end, search.accesses);

  const within: RaptorPath[] = [];
  const minutes = accessesByMinute(search, first, end);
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

/** For each minute, the access stops at which a rider who starts then just catches something. */
function accessesByMinute(
  { schedule, accesses, avoid }: Search,
  first: number,
  end: number,
): Access[][] {
  const { boardings, calls, lanes, laneOfCall } = schedule;
  const minutes: Access[][] = [];
  for (let start = first; start < end; start += MINUTE) minutes.push([]);

  for (const access of accesses) {
    const { stop, seconds } = access;
    const periods = periodsBetween(first + seconds, end + seconds);

    for (let boarding = boardings.first[stop]; boarding < boardings.first[stop + 1]; boarding++) {
      const call = boardings.call[boarding];
      if (!(boardings.periods[boarding] & periods) || calls.boardBarriers[call] & avoid) continue;

      const endSlot = lanes.firstSlot[laneOfCall[call] + 1];
      for (let slot = firstSlotFrom(schedule, call, first + seconds); slot < endSlot; slot++) {
        const start = departureAt(schedule, slot, call) - seconds;
        if (start >= end) break;

        const sameMinute = minutes[Math.floor((start - first) / MINUTE)];
        if (sameMinute.at(-1) !== access) sameMinute.push(access);
      }
    }
  }
  return minutes;
}
