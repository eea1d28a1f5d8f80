import { plannedStopsOf, startOf, type DatedRun, type Timetable } from '../timetable/layout';

/** One run's rows of the timetable. */
export interface PlannedRun extends DatedRun {
  /** In epoch seconds. */
  start: number;
  stops: Int32Array;
  sequences: Uint32Array;
  /** Arrival and departure of each call, in seconds from `start`. */
  timings: Int32Array;
}

export function plannedRun(timetable: Timetable, { run, day }: DatedRun): PlannedRun {
  const { runs } = timetable;
  const stops = plannedStopsOf(timetable, run);
  const count = stops.length;

  return {
    run,
    day,
    start: startOf(timetable, { run, day }),
    stops,
    sequences: runs.sequences.subarray(runs.sequenceRow[run], runs.sequenceRow[run] + count),
    timings: runs.timings.subarray(runs.timingRow[run], runs.timingRow[run] + 2 * count),
  };
}
