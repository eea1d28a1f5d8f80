import { Barrier, barriersAt } from '../search';
import type { Heading } from '../streets';
import {
  callCountOf,
  readCall,
  runsOnDay,
  serviceDaysBetween,
  serviceDayStart,
  type DatedRun,
  type PatternIndex,
  type Position,
  type StopIndex,
} from '../timetable/layout';
import type { PlanningContext } from './request';

const MODES = Barrier.bus | Barrier.rail | Barrier.taxibus;

/**
 * Tells the stops where the timetable has a run that a rider who avoids some barriers can board,
 * or leave, between two times in epoch seconds.
 */
export function servedStops(
  { timetable, live }: PlanningContext,
  avoid: number,
  heading: Heading,
  [from, until]: number[],
): (stop: StopIndex) => boolean {
  const { visits, patterns, runs, calendar, timeZone } = timetable;
  const days = serviceDaysBetween(timetable, from, until).map(day => ({
    day,
    start: serviceDayStart(timeZone, day),
  }));
  if (days.length === 0) return () => false;

  function suits(dated: DatedRun, position: Position): boolean {
    const board = heading === 'leaving' ? position : position - 1;
    if (board < 0 || board + 1 === callCountOf(timetable, dated.run)) return false;

    // A ride has the mode of the call at which it starts.
    const [{ boarding }, { alighting }] = [board, board + 1].map(at =>
      barriersAt(timetable, dated.run, at, readCall(timetable, live.overlay, dated, at)),
    );
    return !(avoid & (heading === 'leaving' ? boarding : alighting | (boarding & MODES)));
  }

  function hasRun(pattern: PatternIndex, position: Position): boolean {
    for (const { day, start } of days) {
      for (let run = patterns.firstRun[pattern]; run < patterns.firstRun[pattern + 1]; run++) {
        if (start + runs.start[run] > until) break;

        const time = start + runs.start[run] + runs.timings[runs.timingRow[run] + 2 * position];
        const calls = time >= from && time <= until && runsOnDay(calendar, runs.service[run], day);
        if (calls && suits({ run, day }, position)) return true;
      }
    }
    return false;
  }

  return stop => {
    for (let visit = visits.firstOfStop[stop]; visit < visits.firstOfStop[stop + 1]; visit++) {
      if (hasRun(visits.pattern[visit], visits.position[visit])) return true;
    }
    return false;
  };
}
