import {
  CallState,
  findUpdate,
  NONE,
  runsOnDay,
  RunStatus,
  serviceDaysBetween,
  serviceDayStart,
  type DatedRun,
  type LiveOverlay,
  type PatternIndex,
  type Timetable,
  type UpdateIndex,
} from '../../timetable/layout';
import { groupBy } from '../../groupBy';
import { vehicleBarriers } from '../barriers';
import { HOUR } from '../clock';
import type { RuleBook } from '../RuleBook';

/** A run this late may still be under way after its service day's last planned arrival. */
const LONGEST_DELAY = 6 * HOUR;

export interface Sources {
  timetable: Timetable;
  overlay: LiveOverlay;
  rules: RuleBook;
}

/** A run with its expected times: `start`, in epoch seconds, plus `timings` from `row` on. */
export interface TimedRun extends DatedRun {
  update: UpdateIndex;
  start: number;
  timings: Int32Array;
  row: number;
}

export interface DraftLane {
  callCount: number;
  runs: TimedRun[];
}

/** Sorts the runs that are under way between two times in epoch seconds into lanes. */
export function draftLanes(sources: Sources, from: number, until: number): DraftLane[] {
  const { timetable } = sources;
  const days = serviceDaysBetween(timetable, from - LONGEST_DELAY, until);
  const lanes: DraftLane[] = [];

  for (let pattern = 0; pattern < timetable.patterns.line.length; pattern++) {
    const { firstCall } = timetable.patterns;
    const callCount = firstCall[pattern + 1] - firstCall[pattern];
    const runs: TimedRun[] = [];
    for (const day of days) addRunsOfDay(sources, pattern, day, runs);

    const underWay = runs
      .filter(run => timeOf(run, 1) <= until && timeOf(run, 2 * callCount - 2) >= from)
      .sort((a, b) => timeOf(a, 1) - timeOf(b, 1));
    for (const alike of groupBy(underWay, run => variantOf(sources, run)).values()) {
      lanes.push(...withoutOvertaking(alike, callCount));
    }
  }
  return lanes;
}

function addRunsOfDay(
  { timetable, overlay }: Sources,
  pattern: PatternIndex,
  day: number,
  found: TimedRun[],
): void {
  const { patterns, runs, calendar } = timetable;
  const dayStart = serviceDayStart(timetable.timeZone, day);

  for (let run = patterns.firstRun[pattern]; run < patterns.firstRun[pattern + 1]; run++) {
    if (!runsOnDay(calendar, runs.service[run], day)) continue;
    const update = findUpdate(overlay, run, day);
    if (update !== NONE && overlay.status[update] === RunStatus.deleted) continue;

    found.push({
      run,
      day,
      update,
      start: dayStart + runs.start[run],
      timings: update === NONE ? runs.timings : overlay.timings,
      row: update === NONE ? runs.timingRow[run] : 2 * overlay.firstCall[update],
    });
  }
}

/** Equal for the runs of a pattern that differ in nothing but their times. */
function variantOf({ timetable, overlay, rules }: Sources, { run, update }: TimedRun): string {
  const { patterns, runs } = timetable;
  let variant = `${vehicleBarriers(timetable, overlay, run, update)}`;
  if (rules.namesTrip(runs.trip[run])) variant += ` trip ${runs.trip[run]}`;
  if (update === NONE) return variant;

  let call = patterns.firstCall[runs.pattern[run]];
  for (let live = overlay.firstCall[update]; live < overlay.firstCall[update + 1]; live++, call++) {
    if (overlay.callState[live] & CallState.skipped) variant += ` skips ${call}`;
    if (overlay.stop[live] !== patterns.stop[call]) variant += ` ${call} at ${overlay.stop[live]}`;
  }
  return variant;
}

function withoutOvertaking(runs: readonly TimedRun[], callCount: number): DraftLane[] {
  const lanes: DraftLane[] = [];

  for (const run of runs) {
    const lane = lanes.find(({ runs }) => staysBehind(run, runs[runs.length - 1], callCount));
    if (lane) lane.runs.push(run);
    else lanes.push({ callCount, runs: [run] });
  }
  return lanes;
}

function staysBehind(run: TimedRun, ahead: TimedRun, callCount: number): boolean {
  if (run.timings === ahead.timings && run.row === ahead.row) return true;

  for (let event = 0; event < 2 * callCount; event++) {
    if (timeOf(run, event) < timeOf(ahead, event)) return false;
  }
  return true;
}

/** Arrivals are a run's even events, and departures its odd ones. */
function timeOf({ start, timings, row }: TimedRun, event: number): number {
  return start + timings[row + event];
}
