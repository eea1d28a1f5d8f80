import type { Mode } from '@halto/contract';
import { serviceDayStart } from './days';
import { NONE, type Day, type Position, type RunIndex, type StopIndex } from './indexes';
import { CallState, findUpdate, type LiveOverlay } from './overlay';
import { CallRule, type Timetable, type TimetableLine } from './timetable';

/** A run on one service day. */
export interface DatedRun {
  run: RunIndex;
  day: Day;
}

/** A run at one of its stops. Times are epoch seconds, and live ones are null without live data. */
export interface Call {
  /** Where the vehicle really calls. */
  stop: StopIndex;
  plannedStop: StopIndex;
  plannedArrival: number;
  plannedDeparture: number;
  liveArrival: number | null;
  liveDeparture: number | null;
  skipped: boolean;
}

export function callCountOf({ patterns, runs }: Timetable, run: RunIndex): number {
  const pattern = runs.pattern[run];
  return patterns.firstCall[pattern + 1] - patterns.firstCall[pattern];
}

export function lineOf({ lines, patterns, runs }: Timetable, run: RunIndex): TimetableLine {
  return lines[patterns.line[runs.pattern[run]]];
}

/** Where a run's call stands in the columns of `Patterns`. */
export function patternCall(
  { patterns, runs }: Timetable,
  run: RunIndex,
  position: Position,
): number {
  return patterns.firstCall[runs.pattern[run]] + position;
}

export function readCall(
  timetable: Timetable,
  overlay: LiveOverlay,
  { run, day }: DatedRun,
  position: Position,
): Call {
  const { runs, patterns } = timetable;
  const start = serviceDayStart(timetable.timeZone, day) + runs.start[run];
  const timing = runs.timingRow[run] + 2 * position;
  const plannedStop = patterns.stop[patternCall(timetable, run, position)];

  const update = findUpdate(overlay, run, day);
  const liveCall = update === NONE ? NONE : overlay.firstCall[update] + position;
  const state = update === NONE ? 0 : overlay.callState[liveCall];

  return {
    stop: update === NONE ? plannedStop : overlay.stop[liveCall],
    plannedStop,
    plannedArrival: start + runs.timings[timing],
    plannedDeparture: start + runs.timings[timing + 1],
    liveArrival: state & CallState.liveArrival ? start + overlay.timings[2 * liveCall] : null,
    liveDeparture:
      state & CallState.liveDeparture ? start + overlay.timings[2 * liveCall + 1] : null,
    skipped: (state & CallState.skipped) !== 0,
  };
}

/** What the vehicle's sign shows at a call: its headsign, else the name of its last stop. */
export function directionAt(timetable: Timetable, run: RunIndex, position: Position): string {
  const { patterns, runs, headsigns, stops } = timetable;
  const atStop = patterns.headsign[patternCall(timetable, run, position)];
  const headsign = atStop === NONE ? runs.headsign[run] : atStop;
  if (headsign !== NONE) return headsigns[headsign];

  return stops[patterns.stop[patterns.firstCall[runs.pattern[run] + 1] - 1]].name;
}

/** The mode of a ride that starts at a call: a taxi-bus wherever boarding must be booked. */
export function modeAt(timetable: Timetable, run: RunIndex, position: Position): Mode {
  const rules = timetable.patterns.rules[patternCall(timetable, run, position)];
  return rules & CallRule.bookToBoard ? 'taxibus' : lineOf(timetable, run).mode;
}

/** The timetable's platform, if live data moved the call to one of another name. */
export function formerPlatformAt({ stops }: Timetable, call: Call): string | null {
  const { platform } = stops[call.plannedStop];
  return platform === stops[call.stop].platform ? null : platform;
}
