import { HOUR } from './clock';
import type { Search } from './raptor/search';
import { firstSlotFrom, periodsBetween } from './schedule/schedule';
import type { StopLink } from './TransferTimes';

const COUNTED = 2 * HOUR;
/** One may be quicker, and another have fewer transfers. */
const JOURNEYS_PER_DEPARTURE = 1.3;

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

  const busiest = (links: readonly StopLink[]): number => Math.max(0, ...links.map(departuresAt));
  return (
    COUNTED / JOURNEYS_PER_DEPARTURE / Math.max(1, Math.min(busiest(accesses), busiest(egresses)))
  );
}
