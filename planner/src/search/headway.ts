import { HOUR, MINUTE } from './clock';
import type { Search } from './raptor/search';
import { firstSlotFrom, periodsBetween } from './schedule/schedule';
import type { StopLink } from './TransferTimes';

const COUNTED = 2 * HOUR;
/** One may be quicker, and another have fewer transfers. */
const JOURNEYS_PER_DEPARTURE = 1.3;
/** Of more frequent departures, few begin a journey of their own. */
export const SHORTEST_HEADWAY = 2.5 * MINUTE;

/** A guess at the time between journeys: that between departures, at the quieter end. */
export function guessHeadway({ schedule, accesses, egresses }: Search, time: number): number {
  const { first, call: calls, periods } = schedule.boardings;
  const from = (time - schedule.zero) | 0;
  const counted = periodsBetween(from, from + COUNTED);

  function departuresAt({ stop }: StopLink): number {
    let count = 0;
    for (let boarding = first[stop]; boarding < first[stop + 1]; boarding++) {
      if (!(periods[boarding] & counted)) continue;
      const call = calls[boarding];
      count += firstSlotFrom(schedule, call, from + COUNTED) - firstSlotFrom(schedule, call, from);
    }
    return count;
  }

  function atBusiest(links: readonly StopLink[], least: number): number {
    let headway = COUNTED / JOURNEYS_PER_DEPARTURE;
    for (const link of links) {
      headway = Math.min(headway, COUNTED / JOURNEYS_PER_DEPARTURE / departuresAt(link));
      if (headway <= least) return least;
    }
    return headway;
  }

  return atBusiest(egresses, atBusiest(accesses, SHORTEST_HEADWAY));
}
