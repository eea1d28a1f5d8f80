import { HOUR, LONGEST_JOURNEY, MINUTE, NEVER } from '../clock';
import type { Aboard, RaptorPath } from '../request';
import { departureAt, firstSlotFrom, periodsBetween } from '../schedule/schedule';
import { searchFromStops, searchFromVehicle } from './rounds';
import type { Access, Search } from './search';

/** Journeys with fewer rides cost little to find, and may be worth many hours more. */
const HORIZON = { seconds: 4 * HOUR, fromRides: 3 };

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
  const { schedule, latestEnds } = search;
  const first = (from - schedule.zero) | 0;
  const end = (until - schedule.zero) | 0;

  const after = searchAfresh(search, end, maxRides);

  const within: RaptorPath[] = [];
  const minutes = accessesByMinute(search, first, end);
  for (let minute = minutes.length - 1; minute >= 0; minute--) {
    if (minutes[minute].length === 0) continue;

    const start = first + minute * MINUTE;
    for (let rideCount = 1; rideCount <= maxRides; rideCount++) {
      latestEnds[rideCount] = Math.min(latestEnds[rideCount], start + LONGEST_JOURNEY);
    }
    within.push(...searchFromStops(search, start, minutes[minute]));
  }
  return { within: within.reverse(), after };
}

/** The earliest ends, by number of transfers, for a rider who is on a vehicle. */
export function raptorAboard(search: Search, aboard: Aboard, maxRides: number): RaptorPath[] {
  clear(search, maxRides);
  return searchFromVehicle(search, aboard);
}

/**
 * No later start prunes this one, so it would ride lines that run only tonight or tomorrow. It first
 * looks no further than most journeys need, and again without that horizon if nothing beat it.
 */
function searchAfresh(search: Search, start: number, maxRides: number): RaptorPath[] {
  const { accesses, latestEnds } = search;
  const quickest = Math.min(
    ...accesses.map(({ state, stop, seconds }) => seconds + state.lowerBounds[stop]),
  );
  const horizon = start + 2 * quickest + HORIZON.seconds;

  clear(search, maxRides);
  // Over a via, most journeys take too many rides to beat it.
  if (search.states.length === 1 && horizon < latestEnds[HORIZON.fromRides]) {
    latestEnds.fill(horizon, HORIZON.fromRides, maxRides + 1);
    const paths = searchFromStops(search, start, accesses);
    if (latestEnds[HORIZON.fromRides] < horizon) return paths;

    clear(search, maxRides);
  }
  return searchFromStops(search, start, accesses);
}

function clear(search: Search, maxRides: number): void {
  search.maxRides = maxRides;
  for (const state of search.states) state.clearLabels(search.schedule);
  const penalty = search.egresses.reduce((most, link) => Math.max(most, link.penalty ?? 0), 0);
  search.latestEnds
    .fill(Math.min(NEVER - 1, search.limits.end + penalty))
    .fill(-NEVER, maxRides + 1);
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
