import { groupBy } from '../../groupBy';
import {
  callCountOf,
  CallState,
  findUpdate,
  LONGEST_DELAY_SECONDS,
  NONE,
  runsOnDay,
  RunStatus,
  serviceDaysBetween,
  serviceDayStart,
  type DatedRun,
  type Day,
  type LiveOverlay,
  type Timetable,
  type UpdateIndex,
} from '../../timetable/layout';
import { vehicleBarriers } from '../barriers';
import type { TransferRuleIndex } from '../TransferRuleIndex';

export interface ScheduleInput {
  timetable: Timetable;
  overlay: LiveOverlay;
  rules: TransferRuleIndex;
}

/** A run with its expected times: `start`, counted from the lanes' first second, plus `timings` from `row` on. */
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
export function draftLanes(input: ScheduleInput, from: number, until: number): DraftLane[] {
  const { timetable } = input;
  const days = serviceDaysBetween(timetable, from - LONGEST_DELAY_SECONDS, until);
  const runsByPattern = groupBy(
    days.flatMap(day => runsUnderWay(input, day, from, until)),
    ({ run }) => timetable.runs.pattern[run],
  );

  return [...runsByPattern.values()].flatMap(runs => {
    runs.sort((a, b) => timeOf(a, 1) - timeOf(b, 1));
    const variants = groupBy(runs, run => variantOf(input, run));
    const callCount = callCountOf(timetable, runs[0].run);
    return [...variants.values()].flatMap(alike => withoutOvertaking(alike, callCount));
  });
}

function runsUnderWay(
  { timetable, overlay }: ScheduleInput,
  day: Day,
  from: number,
  until: number,
): TimedRun[] {
  const { runs, calendar } = timetable;
  const dayStart = (serviceDayStart(timetable.timeZone, day) - from) | 0;
  const found: TimedRun[] = [];

  for (let run = 0; run < runs.start.length; run++) {
    if (!runsOnDay(calendar, runs.service[run], day)) continue;
    const update = findUpdate(overlay, run, day);
    if (update !== NONE && overlay.status[update] === RunStatus.deleted) continue;

    const start = dayStart + runs.start[run];
    const timings = update === NONE ? runs.timings : overlay.timings;
    const row = update === NONE ? runs.timingRow[run] : 2 * overlay.firstCall[update];
    const lastArrival = start + timings[row + 2 * callCountOf(timetable, run) - 2];
    if (lastArrival < 0 || start + timings[row + 1] > until - from) continue;

    found.push({ run, day, update, start, timings, row });
  }
  return found;
}

/** Equal for the runs of a pattern that differ in nothing but their times. */
function variantOf(
  { timetable, overlay, rules }: ScheduleInput,
  { run, update }: TimedRun,
): string {
  const { patterns, runs } = timetable;
  let variant = `${vehicleBarriers(timetable, overlay, run, update)}`;
  if (rules.constrainsTrip(runs.trip[run])) variant += ` trip ${runs.trip[run]}`;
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
