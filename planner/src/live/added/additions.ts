import { createHash } from 'node:crypto';
import {
  Allowance,
  NONE,
  plannedStopsOf,
  RunStatus,
  serviceDayStart,
  type Additions,
  type Calendar,
  type Day,
  type LineIndex,
  type Patterns,
  type Runs,
  type Timetable,
  type TimetableLine,
} from '../../timetable/layout';
import { setBit } from '../../timetable/calendar';
import { firstsOf, getOrCompute } from '../../timetable/lists';
import { visitsOf } from '../../timetable/patterns';
import { expectedCalls } from '../expectedCalls';
import type { RunUpdate } from '../overlayRows';
import { plannedRun } from '../plannedRun';
import type { AddedRun } from './addedRun';
import { withReplacedLinks } from './replacedLinks';

type NumberArray = Int8Array | Uint8Array | Int32Array | Uint32Array;

function extended<Numbers extends NumberArray>(
  column: Numbers,
  values: ArrayLike<number>,
): Numbers {
  const Type = column.constructor as new (length: number) => Numbers;
  const longer = new Type(column.length + values.length);
  longer.set(column);
  longer.set(values, column.length);
  return longer;
}

/** Where each of some rows starts when they are appended to a column, and where the last ends. */
function startsAfter(length: number, rows: readonly ArrayLike<unknown>[]): Int32Array {
  return firstsOf(rows.map(row => row.length)).map(first => length + first);
}

/** Numbers distinct values on from the end of one of the timetable's lists. */
class Appendix<Value> {
  readonly indexes = new Map<Value, number>();

  constructor(private readonly list: readonly unknown[]) {}

  indexOf(value: Value): number {
    return getOrCompute(this.indexes, value, () => this.list.length + this.indexes.size);
  }
}

function timingsOf({ timeZone }: Timetable, run: AddedRun, kind: 'planned' | 'expected'): number[] {
  const start = serviceDayStart(timeZone, run.day) + run.start;
  return run.calls.flatMap(call => call[kind]).map(time => time - start);
}

/** Appends runs to a timetable's columns, each with a pattern of its own. */
export function additionsOf(planned: Timetable, added: readonly AddedRun[]): Additions | null {
  if (added.length === 0) return null;

  const extraLines = new Appendix<LineIndex>(planned.lines);
  const headsigns = new Appendix<string>(planned.headsigns);
  const tripIds = new Appendix<string>(planned.tripIds);
  const days = [...new Set(added.map(run => run.day))];

  const patterns = addPatterns(planned, added, extraLines, headsigns);
  const runs = addRuns(planned, added, { tripIds, headsigns, days });
  return {
    key: createHash('sha256').update(JSON.stringify(added)).digest('hex'),
    columns: {
      patterns,
      runs,
      visits: visitsOf(patterns, planned.stops.length),
      calendar: addServices(planned, added, days),
      continuations: withReplacedLinks(planned, added),
      addedDays: added.map(run => run.day),
    },
    names: {
      lines: Array.from(extraLines.indexes.keys(), line => extraLineLike(planned.lines[line])),
      tripIds: [...tripIds.indexes.keys()],
      headsigns: Array.from(headsigns.indexes.keys(), name => ({ name })),
    },
  };
}

function extraLineLike(line: TimetableLine): TimetableLine {
  return { ...line, id: `${line.id}+`, isExtra: true, color: null };
}

function addPatterns(
  { patterns, firstAddedRun }: Timetable,
  added: readonly AddedRun[],
  extraLines: Appendix<LineIndex>,
  headsigns: Appendix<string>,
): Patterns {
  const callsByRun = added.map(run => run.calls);
  const calls = callsByRun.flat();
  const lines = added.map(({ line, isExtra }) => (isExtra ? extraLines.indexOf(line) : line));
  const runEnds = added.map((_, place) => firstAddedRun + place + 1);
  const stops = calls.map(call => call.plannedStop);
  const rules = calls.map(call => call.rules);
  const signs = calls.map(({ headsign }) => (headsign ? headsigns.indexOf(headsign) : NONE));

  return {
    line: extended(patterns.line, lines),
    firstRun: extended(patterns.firstRun, runEnds),
    firstCall: extended(patterns.firstCall, startsAfter(patterns.stop.length, callsByRun).slice(1)),
    stop: extended(patterns.stop, stops),
    rules: extended(patterns.rules, rules),
    headsign: extended(patterns.headsign, signs),
  };
}

function addRuns(
  planned: Timetable,
  added: readonly AddedRun[],
  {
    tripIds,
    headsigns,
    days,
  }: { tripIds: Appendix<string>; headsigns: Appendix<string>; days: Day[] },
): Runs {
  const { runs, patterns, calendar } = planned;
  const timings = added.map(run => timingsOf(planned, run, 'planned'));
  const sequences = added.map(run => [...run.calls.keys()]);

  const column = <Name extends keyof Runs>(
    name: Name,
    valueOf: (run: AddedRun, place: number) => number,
  ): Runs[Name] => extended(runs[name], added.map(valueOf));
  const inherited = (name: keyof Runs, { original }: AddedRun, otherwise: number): number =>
    original === NONE ? otherwise : runs[name][original];
  const ifSameCourse = (name: keyof Runs, run: AddedRun): number =>
    followsOriginal(planned, run) ? runs[name][run.original] : NONE;

  return {
    pattern: column('pattern', (_, place) => patterns.line.length + place),
    trip: column('trip', run =>
      run.replaces ? runs.trip[run.original] : tripIds.indexOf(run.tripId),
    ),
    service: column('service', run => firstFreeService(calendar) + days.indexOf(run.day)),
    start: column('start', run => run.start),
    timingRow: extended(runs.timingRow, startsAfter(runs.timings.length, timings).slice(0, -1)),
    timings: extended(runs.timings, timings.flat()),
    sequenceRow: extended(
      runs.sequenceRow,
      startsAfter(runs.sequences.length, sequences).slice(0, -1),
    ),
    sequences: extended(runs.sequences, sequences.flat()),
    headsign: column('headsign', run =>
      run.headsign ? headsigns.indexOf(run.headsign) : ifSameCourse('headsign', run),
    ),
    shape: column('shape', run => ifSameCourse('shape', run)),
    direction: column('direction', run => run.direction ?? inherited('direction', run, NONE)),
    stepFree: column(
      'stepFree',
      run => run.stepFree ?? inherited('stepFree', run, Allowance.unknown),
    ),
    bikes: column('bikes', run => inherited('bikes', run, Allowance.unknown)),
  };
}

function followsOriginal(planned: Timetable, { original, calls }: AddedRun): boolean {
  if (original === NONE) return false;

  const stops = plannedStopsOf(planned, original);
  return stops.length === calls.length && stops.every((stop, at) => stop === calls[at].plannedStop);
}

function firstFreeService({ activeBits, dayCount }: Calendar): number {
  return Math.ceil((8 * activeBits.length) / dayCount);
}

/** One service for each day, which runs on that day alone. */
function addServices(planned: Timetable, added: readonly AddedRun[], days: Day[]): Calendar {
  const { calendar } = planned;
  const { firstDay, dayCount } = calendar;
  const firstService = firstFreeService(calendar);

  const activeBits = new Uint8Array(Math.ceil(((firstService + days.length) * dayCount) / 8));
  activeBits.set(calendar.activeBits);
  days.forEach((day, place) =>
    setBit(activeBits, (firstService + place) * dayCount + day - firstDay),
  );

  const ends = added.map(
    ({ calls, day }) => calls[calls.length - 1].planned[1] - serviceDayStart(planned.timeZone, day),
  );
  return {
    firstDay,
    dayCount,
    activeBits,
    latestTime: ends.reduce((a, b) => Math.max(a, b), calendar.latestTime),
  };
}

/** The overlay's row for an added run and, if it replaces one, the row that hides that. */
export function updatesOfAdded(
  planned: Timetable,
  added: AddedRun,
  place: number,
  feedTime: number,
): RunUpdate[] {
  const { day, calls } = added;
  const own: RunUpdate = {
    run: planned.firstAddedRun + place,
    day,
    status: added.cancelled ? RunStatus.cancelled : RunStatus.running,
    feedTime,
    stop: calls.map(call => call.stop),
    callState: calls.map(call => call.state),
    timings: timingsOf(planned, added, 'expected'),
  };
  if (!added.replaces) return [own];

  const original = { run: added.original, day };
  const asPlanned = expectedCalls(plannedRun(planned, original), [], null);
  return [own, { ...original, status: RunStatus.deleted, feedTime, ...asPlanned }];
}
