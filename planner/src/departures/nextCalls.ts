import {
  CallRule,
  DAY_SECONDS,
  findUpdate,
  LONGEST_DELAY_SECONDS,
  MOST_SECONDS_EARLY,
  NONE,
  runsOnDay,
  RunStatus,
  serviceDaysBetween,
  serviceDayStart,
  type DatedRun,
  type Day,
  type LiveOverlay,
  type PatternIndex,
  type Position,
  type StopIndex,
  type Timetable,
  type UpdateIndex,
} from '../timetable/layout';

/** Far enough for a stop that is served once a week, with a holiday in between. */
const HORIZON_SECONDS = 15 * DAY_SECONDS;

interface Visit {
  pattern: PatternIndex;
  position: Position;
}

export interface UpcomingCall extends DatedRun {
  position: Position;
  /** Or NONE. */
  update: UpdateIndex;
  /** When it is expected to leave, in epoch seconds. */
  leaves: number;
}

function boardingVisits({ patterns, visits }: Timetable, stop: StopIndex): Visit[] {
  const found: Visit[] = [];

  for (let visit = visits.firstOfStop[stop]; visit < visits.firstOfStop[stop + 1]; visit++) {
    const [pattern, position] = [visits.pattern[visit], visits.position[visit]];
    const call = patterns.firstCall[pattern] + position;
    const isLast = call === patterns.firstCall[pattern + 1] - 1;
    if (!isLast && !(patterns.rules[call] & CallRule.noBoarding)) found.push({ pattern, position });
  }
  return found;
}

function callsOnDay(
  timetable: Timetable,
  overlay: LiveOverlay,
  { pattern, position }: Visit,
  day: Day,
  from: number,
): UpcomingCall[] {
  const { calendar, patterns, runs, timeZone } = timetable;
  const dayStart = serviceDayStart(timeZone, day);
  const found: UpcomingCall[] = [];

  for (let run = patterns.firstRun[pattern]; run < patterns.firstRun[pattern + 1]; run++) {
    if (!runsOnDay(calendar, runs.service[run], day)) continue;

    const update = findUpdate(overlay, run, day);
    if (update !== NONE && overlay.status[update] === RunStatus.deleted) continue;

    const afterStart =
      update === NONE
        ? runs.timings[runs.timingRow[run] + 2 * position + 1]
        : overlay.timings[2 * (overlay.firstCall[update] + position) + 1];
    const leaves = dayStart + runs.start[run] + afterStart;
    if (leaves >= from) found.push({ run, day, position, update, leaves });
  }
  return found;
}

/** The next calls at which riders can board, in the order in which they really leave. */
export function nextCalls(
  timetable: Timetable,
  overlay: LiveOverlay,
  stops: StopIndex[],
  from: number,
  count: number,
): UpcomingCall[] {
  const visits = stops.flatMap(stop => boardingVisits(timetable, stop));
  let calls: UpcomingCall[] = [];

  for (const day of serviceDaysBetween(
    timetable,
    from - LONGEST_DELAY_SECONDS,
    from + HORIZON_SECONDS,
  )) {
    const earliest = serviceDayStart(timetable.timeZone, day) - MOST_SECONDS_EARLY;
    if (calls.length === count && calls[count - 1].leaves < earliest) break;

    calls = calls
      .concat(visits.flatMap(visit => callsOnDay(timetable, overlay, visit, day, from)))
      .sort((a, b) => a.leaves - b.leaves || a.run - b.run)
      .slice(0, count);
  }
  return calls;
}
