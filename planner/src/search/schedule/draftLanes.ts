import { groupBy } from '../../groupBy';
import {
  callCountOf,
  CallState,
  closuresOf,
  findUpdate,
  NONE,
  overlaps,
  readRun,
  runsOnDay,
  RunStatus,
  serviceDayStart,
  startOf,
  statusOf,
  type DatedRun,
  type Day,
  type LiveOverlay,
  type PatternIndex,
  type Period,
  type Timetable,
  type UpdateIndex,
} from '../../timetable/layout';
import { vehicleBarriers } from '../barriers';
import { HOUR } from '../clock';
import type { TransferRuleIndex } from '../TransferRuleIndex';

/** Lanes reach this much further back, since their first day may be that much short of 24 h. */
export const CLOCK_CHANGE = HOUR;

export interface ScheduleInput {
  timetable: Timetable;
  overlay: LiveOverlay;
  rules: TransferRuleIndex;
  /** The first and last second of the lanes, since the epoch. */
  from: number;
  until: number;
  /** The service days whose runs may be under way then. */
  days: Day[];
}

/** A run with its expected times: `start`, counted from the lanes' first second, plus `timings` from `row` on. */
export interface TimedRun extends DatedRun {
  update: UpdateIndex;
  isCancelled: boolean;
  start: number;
  timings: Int32Array;
  row: number;
}

/** Sorts the runs of a pattern that are under way into lanes. */
export function draftLanes(input: ScheduleInput, pattern: PatternIndex): TimedRun[][] {
  const { firstCall } = input.timetable.patterns;
  const callCount = firstCall[pattern + 1] - firstCall[pattern];

  const runs = runsUnderWay(input, pattern, callCount).sort((a, b) => timeOf(a, 1) - timeOf(b, 1));
  const variants = groupBy(runs, run => variantOf(input, run));
  return [...variants.values()].flatMap(alike => withoutOvertaking(alike, callCount));
}

function runsUnderWay(
  { timetable, overlay, from, until, days }: ScheduleInput,
  pattern: PatternIndex,
  callCount: number,
): TimedRun[] {
  const { runs, patterns, calendar } = timetable;
  const hasClosures = overlay.closures.has(pattern);
  const found: TimedRun[] = [];

  for (const day of days) {
    const dayStart = (serviceDayStart(timetable.timeZone, day) - from) | 0;

    for (let run = patterns.firstRun[pattern]; run < patterns.firstRun[pattern + 1]; run++) {
      if (!runsOnDay(calendar, runs.service[run], day)) continue;

      const update = findUpdate(overlay, run, day);
      const start = dayStart + runs.start[run];
      const timings = update === NONE ? runs.timings : overlay.timings;
      const row = update === NONE ? runs.timingRow[run] : 2 * overlay.firstCall[update];
      const lastArrival = start + timings[row + 2 * callCount - 2];
      if (lastArrival < -CLOCK_CHANGE || start + timings[row + 1] > until - from) continue;

      const isAsPlanned = update === NONE && !hasClosures;
      const status = isAsPlanned ? RunStatus.running : statusOf(timetable, overlay, { run, day });
      const isCancelled = status === RunStatus.cancelled;
      if (status !== RunStatus.deleted)
        found.push({ run, day, update, isCancelled, start, timings, row });
    }
  }
  return found;
}

/** Equal for the runs of a pattern that differ in nothing but their times. */
function variantOf(input: ScheduleInput, timed: TimedRun): number | string {
  const { timetable, overlay, rules } = input;
  const trip = timetable.runs.trip[timed.run];
  const barriers = vehicleBarriers(timetable, timed.run, timed.isCancelled);
  const variant = rules.constrainsTrip(trip) ? `${barriers} trip ${trip}` : barriers;
  if (timed.isCancelled || !(hasChangedCalls(input, timed) || meetsClosure(input, timed)))
    return variant;

  const changes = readRun(timetable, overlay, timed).calls.flatMap((call, position) => {
    if (call.skipped || call.cancelled) return `${position} skips ${call.stop}`;
    return call.stop === call.plannedStop ? [] : `${position} at ${call.stop}`;
  });
  return changes.length === 0 ? variant : `${variant}, ${changes.join()}`;
}

function hasChangedCalls(
  { timetable, overlay }: ScheduleInput,
  { run, update }: TimedRun,
): boolean {
  if (update === NONE) return false;

  const { patterns, runs } = timetable;
  let call = patterns.firstCall[runs.pattern[run]];
  for (let live = overlay.firstCall[update]; live < overlay.firstCall[update + 1]; live++, call++) {
    if (overlay.callState[live] & CallState.skipped || overlay.stop[live] !== patterns.stop[call])
      return true;
  }
  return false;
}

function meetsClosure({ timetable, overlay }: ScheduleInput, timed: TimedRun): boolean {
  return closuresOf(timetable, overlay, timed).some(({ periods }) => {
    const { start, end } = timeUnderWay(timetable, overlay, timed, timed.update);
    return overlaps(periods, start, end);
  });
}

/** From a run's first time to its last, be they planned or expected, in epoch seconds. */
export function timeUnderWay(
  timetable: Timetable,
  overlay: LiveOverlay,
  dated: DatedRun,
  update: UpdateIndex,
): Period {
  const { timings, timingRow } = timetable.runs;
  const lastEvent = 2 * callCountOf(timetable, dated.run) - 1;
  const planned = (event: number): number => timings[timingRow[dated.run] + event];
  const expected = (event: number): number =>
    update === NONE ? planned(event) : overlay.timings[2 * overlay.firstCall[update] + event];

  const start = startOf(timetable, dated);
  return {
    start: start + Math.min(0, planned(0), expected(0)),
    end: start + Math.max(planned(lastEvent), expected(lastEvent)) + 1,
  };
}

function withoutOvertaking(runs: readonly TimedRun[], callCount: number): TimedRun[][] {
  const lanes: TimedRun[][] = [];

  for (const run of runs) {
    const lane = lanes.find(ahead => staysBehind(run, ahead[ahead.length - 1], callCount));
    if (lane) lane.push(run);
    else lanes.push([run]);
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
