import { groupBy } from '../../groupBy';
import type { RunIndex } from './indexes';
import type { Timetable } from './timetable';

const runsByTripId = new WeakMap<Timetable, Map<string, RunIndex[]>>();

/** The runs of `feed:trip_id`, in order of their start. The index is built on first use. */
export function runsOfTrip(timetable: Timetable, tripId: string): readonly RunIndex[] {
  let index = runsByTripId.get(timetable);

  if (!index) {
    const { runs, tripIds } = timetable;
    index = groupBy(runs.trip.keys(), run => tripIds[runs.trip[run]]);
    runsByTripId.set(timetable, index);
  }
  return index.get(tripId) ?? [];
}
