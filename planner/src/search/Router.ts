import { serviceDayStart, type Day, type LiveOverlay, type Timetable } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import type { Direction } from './clock';
import { SearchMemory } from './raptor/SearchMemory';
import { buildSchedule, coverageOf, type Interval } from './schedule/buildSchedule';
import type { Schedule } from './schedule/schedule';
import { TransferRuleIndex } from './TransferRuleIndex';
import { TransferTimes, type TransferPolicy } from './TransferTimes';

/** Enough for weeks of a usual region, and for a few days of the largest. */
const KEPT_BYTES = 64 * 1024 * 1024;
const MOST_KEPT = 64;
const FEWEST_KEPT = 4;

/** Searches one timetable. It keeps what it derives, so a thread makes one and holds on to it. */
export class Router {
  private readonly rules: TransferRuleIndex;
  private readonly transferTimes = new Map<string, TransferTimes>();
  /** The one used last comes first. */
  private kept: { day: Day; direction: Direction; memory: SearchMemory }[] = [];
  private live = { version: 0, from: Infinity, until: -Infinity };

  constructor(readonly timetable: Timetable) {
    this.rules = new TransferRuleIndex(timetable);
  }

  transferTimesFor(policy: TransferPolicy): TransferTimes {
    return getOrCompute(
      this.transferTimes,
      JSON.stringify(policy),
      () => new TransferTimes(this.timetable, this.rules, policy),
    );
  }

  /** For the journeys that start on a day. */
  memoryFor(overlay: LiveOverlay, day: Day, direction: Direction): SearchMemory {
    const { timetable, rules } = this;
    if (overlay.version !== this.live.version) this.swapOverlay(overlay);

    const wanted = this.kept.find(entry => entry.day === day && entry.direction === direction) ?? {
      day,
      direction,
      memory: new SearchMemory(buildSchedule({ timetable, overlay, rules }, day, direction)),
    };

    let bytes = 0;
    this.kept = [wanted, ...this.kept.filter(entry => entry !== wanted)].filter((entry, rank) => {
      bytes += roughBytesOf(entry.memory.schedule);
      return rank < (bytes <= KEPT_BYTES ? MOST_KEPT : FEWEST_KEPT);
    });
    return wanted.memory;
  }

  /** Days that neither the old overlay nor the new one touches stay as they are. */
  private swapOverlay(overlay: LiveOverlay): void {
    const next = { version: overlay.version, ...intervalTouched(this.timetable, overlay) };

    this.kept = this.kept.filter(({ day, direction }) => {
      const { from, until } = coverageOf(this.timetable.timeZone, day, direction);
      return [this.live, next].every(live => live.until < from || live.from > until);
    });
    this.live = next;
  }
}

/** When the overlay's runs are under way, as planned or as expected. */
function intervalTouched({ runs, timeZone }: Timetable, overlay: LiveOverlay): Interval {
  let [from, until] = [Infinity, -Infinity];

  for (const [update, run] of overlay.run.entries()) {
    const start = serviceDayStart(timeZone, overlay.day[update]) + runs.start[run];
    const first = 2 * overlay.firstCall[update];
    const last = 2 * overlay.firstCall[update + 1] - 1;
    const plannedEnd = runs.timings[runs.timingRow[run] + last - first];

    from = Math.min(from, start, start + overlay.timings[first]);
    until = Math.max(until, start + plannedEnd, start + overlay.timings[last]);
  }
  return { from, until };
}

/** With the labels of a search on it. */
function roughBytesOf({ timings, slots, calls, stopCount }: Schedule): number {
  return timings.byteLength + 24 * slots.run.length + 58 * calls.stop.length + 100 * stopCount;
}
