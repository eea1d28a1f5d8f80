import { serviceDayStart, type Day, type LiveOverlay, type Timetable } from '../timetable/layout';
import { remembered } from '../timetable/lists';
import { ChangeRules, type ChangePolicy } from './ChangeRules';
import type { Direction } from './clock';
import { Workspace } from './raptor/Workspace';
import { RuleBook } from './RuleBook';
import { buildSchedule, coverageOf, type Interval } from './schedule/buildSchedule';
import type { Schedule } from './schedule/schedule';

/** Enough for weeks of a usual region, and for a few days of the largest. */
const KEPT_BYTES = 64 * 1024 * 1024;
const MOST_KEPT = 64;
const FEWEST_KEPT = 4;

/** Searches one timetable. It keeps what it derives, so a thread makes one and holds on to it. */
export class Router {
  private readonly rules: RuleBook;
  private readonly changeRules = new Map<string, ChangeRules>();
  /** The one used last comes first. */
  private kept: { day: Day; direction: Direction; workspace: Workspace }[] = [];
  private live = { version: 0, from: Infinity, until: -Infinity };

  constructor(readonly timetable: Timetable) {
    this.rules = new RuleBook(timetable);
  }

  changesFor(policy: ChangePolicy): ChangeRules {
    return remembered(
      this.changeRules,
      JSON.stringify(policy),
      () => new ChangeRules(this.timetable, this.rules, policy),
    );
  }

  /** For the journeys that start on a day. */
  workspaceFor(overlay: LiveOverlay, day: Day, direction: Direction): Workspace {
    const { timetable, rules } = this;
    if (overlay.version !== this.live.version) this.swapOverlay(overlay);

    const wanted = this.kept.find(entry => entry.day === day && entry.direction === direction) ?? {
      day,
      direction,
      workspace: new Workspace(buildSchedule({ timetable, overlay, rules }, day, direction)),
    };

    let bytes = 0;
    this.kept = [wanted, ...this.kept.filter(entry => entry !== wanted)].filter((entry, rank) => {
      bytes += roughBytesOf(entry.workspace.schedule);
      return rank < (bytes <= KEPT_BYTES ? MOST_KEPT : FEWEST_KEPT);
    });
    return wanted.workspace;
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
