import type { DatedRun, Day, LineIndex, RunIndex, StopIndex } from './indexes';
import type { Timetable } from './timetable';

/** From `start` until before `end`, in epoch seconds. */
export interface Period {
  start: number;
  end: number;
}

/** What an alert is about. Every field must fit, and null fits anything. */
export interface Scope {
  lines: ReadonlySet<LineIndex> | null;
  direction: number | null;
  /** Each with the service day that is meant. */
  runs: ReadonlyMap<RunIndex, Day | null> | null;
  stops: ReadonlySet<StopIndex> | null;
}

/** What a NO_SERVICE alert takes out of service: the scope's stops or, without any, its runs. */
export interface Closure extends Scope {
  /** The same in every message that repeats the closure. */
  key: string;
  periods: Period[];
}

/** Leaves the scope's stops aside. */
export function fitsRun(
  { patterns, runs }: Timetable,
  scope: Scope,
  { run, day }: DatedRun,
): boolean {
  return (
    (scope.lines?.has(patterns.line[runs.pattern[run]]) ?? true) &&
    (scope.direction === null || scope.direction === runs.direction[run]) &&
    (scope.runs === null || (scope.runs.has(run) && (scope.runs.get(run) ?? day) === day))
  );
}

export function overlaps(periods: readonly Period[], from: number, until: number): boolean {
  return periods.some(({ start, end }) => start <= until && from < end);
}
