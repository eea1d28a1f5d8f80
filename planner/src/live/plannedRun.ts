import {
  callCountOf,
  patternCall,
  serviceDayStart,
  type DatedRun,
  type Timetable,
} from '../timetable/layout';

/** One run's rows of the timetable. */
export interface PlannedRun {
  /** In epoch seconds. */
  start: number;
  stops: Int32Array;
  sequences: Uint32Array;
  /** Arrival and departure of each call, in seconds from `start`. */
  timings: Int32Array;
}

export function plannedRun(timetable: Timetable, { run, day }: DatedRun): PlannedRun {
  const { patterns, runs, timeZone } = timetable;
  const count = callCountOf(timetable, run);
  const firstCall = patternCall(timetable, run, 0);

  return {
    start: serviceDayStart(timeZone, day) + runs.start[run],
    stops: patterns.stop.subarray(firstCall, firstCall + count),
    sequences: runs.sequences.subarray(runs.sequenceRow[run], runs.sequenceRow[run] + count),
    timings: runs.timings.subarray(runs.timingRow[run], runs.timingRow[run] + 2 * count),
  };
}
