import { serviceDayStart } from './days';
import { NONE, type DatedRun, type Position, type RunIndex, type StopIndex } from './indexes';
import { CallState, findUpdate, RunStatus, type LiveOverlay } from './overlay';
import { fitsRun, overlaps, type Closure } from './scopes';
import type { Timetable } from './timetable';

/** A run at one of its stops. Times are epoch seconds, and live ones are null without live data. */
export interface Call {
  /** Where the vehicle really calls. */
  stop: StopIndex;
  plannedStop: StopIndex;
  plannedArrival: number;
  plannedDeparture: number;
  liveArrival: number | null;
  liveDeparture: number | null;
  /** The vehicle passes without stopping. */
  skipped: boolean;
  /** The vehicle does not get this far, or does not run at all. */
  cancelled: boolean;
}

/** A run on one day, with all that trip updates and closures say about it. */
export interface LiveRun {
  status: (typeof RunStatus)[keyof typeof RunStatus];
  /** The timestamp of the feed that updated it, in epoch seconds. */
  feedTime: number | null;
  calls: Call[];
}

const NO_CLOSURES: readonly Closure[] = [];

export function callCountOf({ patterns, runs }: Timetable, run: RunIndex): number {
  const pattern = runs.pattern[run];
  return patterns.firstCall[pattern + 1] - patterns.firstCall[pattern];
}

/** Where a run's call stands in the columns of `Patterns`. */
export function patternCall(
  { patterns, runs }: Timetable,
  run: RunIndex,
  position: Position,
): number {
  return patterns.firstCall[runs.pattern[run]] + position;
}

export function plannedStopsOf({ patterns, runs }: Timetable, run: RunIndex): Int32Array {
  const pattern = runs.pattern[run];
  return patterns.stop.subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);
}

/** The time from which a run's timings count, in epoch seconds. */
export function startOf({ timeZone, runs }: Timetable, { run, day }: DatedRun): number {
  return serviceDayStart(timeZone, day) + runs.start[run];
}

/** From a position on, the call in a stop's group that is planned nearest to a time, or NONE. */
export function matchingPosition(
  timetable: Timetable,
  dated: DatedRun,
  stop: StopIndex,
  time: number,
  from: Position,
): Position {
  const { stops, runs } = timetable;
  const planned = plannedStopsOf(timetable, dated.run);
  const sinceStart = time - startOf(timetable, dated);
  const offBy = (position: Position): number =>
    Math.abs(runs.timings[runs.timingRow[dated.run] + 2 * position] - sinceStart);

  let best: Position = NONE;
  for (let position = from; position < planned.length; position++) {
    if (stops[planned[position]].group !== stops[stop].group) continue;
    if (best === NONE || offBy(position) < offBy(best)) best = position;
  }
  return best;
}

export function closuresOf(
  timetable: Timetable,
  { closures }: LiveOverlay,
  dated: DatedRun,
): readonly Closure[] {
  const ofPattern = closures.get(timetable.runs.pattern[dated.run]);
  return ofPattern?.filter(closure => fitsRun(timetable, closure, dated)) ?? NO_CLOSURES;
}

/** A run that is due to start during a closure never does, and one under way goes no further. */
function isCutOff(closures: readonly Closure[], start: number, arrival: number): boolean {
  return closures.some(
    ({ stops, periods }) =>
      stops === null && overlaps(periods, start, Math.max(start, arrival - 1)),
  );
}

export function statusOf(
  timetable: Timetable,
  overlay: LiveOverlay,
  dated: DatedRun,
): LiveRun['status'] {
  const update = findUpdate(overlay, dated.run, dated.day);
  if (update !== NONE && overlay.status[update] !== RunStatus.running)
    return overlay.status[update] as LiveRun['status'];

  const start = startOf(timetable, dated);
  return isCutOff(closuresOf(timetable, overlay, dated), start, start)
    ? RunStatus.cancelled
    : RunStatus.running;
}

/**
 * Where live data is silent but the planned time cannot hold beside its live neighbours, the
 * repaired time counts as live, so that a timeline never runs backwards.
 */
export function readCall(
  timetable: Timetable,
  overlay: LiveOverlay,
  dated: DatedRun,
  position: Position,
): Call {
  const { runs, patterns } = timetable;
  const start = startOf(timetable, dated);
  const timing = runs.timingRow[dated.run] + 2 * position;
  const plannedStop = patterns.stop[patternCall(timetable, dated.run, position)];
  const call: Call = {
    stop: plannedStop,
    plannedStop,
    plannedArrival: start + runs.timings[timing],
    plannedDeparture: start + runs.timings[timing + 1],
    liveArrival: null,
    liveDeparture: null,
    skipped: false,
    cancelled: false,
  };

  const update = findUpdate(overlay, dated.run, dated.day);
  if (update !== NONE) {
    const liveCall = overlay.firstCall[update] + position;
    const isLive = overlay.callState[liveCall] & CallState.live;
    const arrival = start + overlay.timings[2 * liveCall];
    const departure = start + overlay.timings[2 * liveCall + 1];

    if (isLive || arrival !== call.plannedArrival) call.liveArrival = arrival;
    if (isLive || departure !== call.plannedDeparture) call.liveDeparture = departure;
    call.stop = overlay.stop[liveCall];
    call.skipped = (overlay.callState[liveCall] & CallState.skipped) !== 0;
    call.cancelled = overlay.status[update] !== RunStatus.running;
  }

  const closures = closuresOf(timetable, overlay, dated);
  if (closures.length > 0) {
    call.cancelled ||= isCutOff(closures, start, call.plannedArrival);
    call.skipped ||= closures.some(
      ({ stops, periods }) =>
        stops?.has(call.stop) && overlaps(periods, arrivesAt(call), leavesAt(call)),
    );
  }
  return call;
}

export function readRun(timetable: Timetable, overlay: LiveOverlay, dated: DatedRun): LiveRun {
  const update = findUpdate(overlay, dated.run, dated.day);

  return {
    status: statusOf(timetable, overlay, dated),
    feedTime: update === NONE ? null : overlay.feedTime[update],
    calls: Array.from({ length: callCountOf(timetable, dated.run) }, (_, position) =>
      readCall(timetable, overlay, dated, position),
    ),
  };
}

export function leavesAt(call: Call): number {
  return call.liveDeparture ?? call.plannedDeparture;
}

export function arrivesAt(call: Call): number {
  return call.liveArrival ?? call.plannedArrival;
}
