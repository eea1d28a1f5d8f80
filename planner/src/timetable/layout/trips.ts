import { groupBy } from '../../groupBy';
import { getOrCompute, rowsWith } from '../lists';
import { DAY_SECONDS, runsOnDay } from './days';
import type { DatedRun, Day, RunIndex } from './indexes';
import { LONGEST_DELAY_SECONDS } from './overlay';
import type { Timetable } from './timetable';

const runsByTripId = new WeakMap<object, Map<string, RunIndex[]>>();

/** The runs of `feed:trip_id`: those that live data added, then the planned ones by their start. */
export function runsOfTrip(timetable: Timetable, tripId: string): readonly RunIndex[] {
  const { runs, tripIds, stops, firstAddedRun } = timetable;
  const among = (owner: object, first: RunIndex, end: RunIndex): RunIndex[] =>
    getOrCompute(runsByTripId, owner, () =>
      groupBy(
        Int32Array.from({ length: end - first }, (_, place) => first + place),
        run => tripIds[runs.trip[run]],
      ),
    ).get(tripId) ?? [];

  // All live timetables have the planned one's stops, so they share the index of its runs.
  return among(timetable, firstAddedRun, runs.trip.length).concat(among(stops, 0, firstAddedRun));
}

/** The run itself or, if it is a second feed's copy, its twin. Null on a day when it does not run. */
export function keptRunOf(timetable: Timetable, dated: DatedRun): DatedRun | null {
  const { calendar, runs, twins } = timetable;
  if (runsOnDay(calendar, runs.service[dated.run], dated.day)) return dated;

  const row = rowsWith(twins.copy, dated.run).find(row =>
    runsOnDay(calendar, twins.service[row], dated.day),
  );
  return row === undefined ? null : { run: twins.kept[row], day: dated.day + twins.daysLater[row] };
}

/** The run that riders are shown for this one: its twin, its replacement, or else itself. */
export function shownAs(timetable: Timetable, dated: DatedRun): DatedRun | null {
  const { calendar, runs, tripIds, firstAddedRun } = timetable;
  const kept = keptRunOf(timetable, dated);
  if (!kept) return null;

  const replacement = runsOfTrip(timetable, tripIds[runs.trip[kept.run]]).find(
    run =>
      run >= firstAddedRun &&
      runs.start[run] === runs.start[kept.run] &&
      runsOnDay(calendar, runs.service[run], kept.day),
  );
  return { run: replacement ?? kept.run, day: kept.day };
}

/** The added run of a trip that starts nearest to a time. Its times move from message to message. */
export function addedRunNear(
  timetable: Timetable,
  tripId: string,
  day: Day,
  seconds: number,
): DatedRun | null {
  const { firstAddedRun, addedDays, runs } = timetable;
  const offBy = (dated: DatedRun): number =>
    Math.abs((dated.day - day) * DAY_SECONDS + runs.start[dated.run] - seconds);

  const [nearest] = runsOfTrip(timetable, tripId)
    .filter(run => run >= firstAddedRun)
    .map(run => ({ run, day: addedDays[run - firstAddedRun] }))
    .sort((a, b) => offBy(a) - offBy(b));
  return nearest && offBy(nearest) <= LONGEST_DELAY_SECONDS ? nearest : null;
}

/** Finds a run again by its trip, service day and `Runs.start`. */
export function runOfTrip(
  timetable: Timetable,
  tripId: string,
  day: Day,
  start: number,
): DatedRun | null {
  for (const run of runsOfTrip(timetable, tripId)) {
    const shown = timetable.runs.start[run] === start && shownAs(timetable, { run, day });
    if (shown) return shown;
  }
  return addedRunNear(timetable, tripId, day, start);
}
