import { NONE, runsOfTrip, type Timetable } from '../../timetable/layout';
import type { AddedCall, AddedRun } from './addedRun';

type SavedCall = Omit<AddedCall, 'stop' | 'plannedStop'> & Record<'stop' | 'plannedStop', string>;

/** An added run with ids in place of indexes, so that it outlives its server and its timetable. */
export interface SavedRun extends Omit<AddedRun, 'line' | 'original' | 'calls'> {
  line: string;
  original: { tripId: string; start: number } | null;
  calls: SavedCall[];
}

export function savedRunsOf(
  { stops, lines, runs, tripIds }: Timetable,
  added: readonly AddedRun[],
): SavedRun[] {
  return added.map(({ line, original, calls, ...run }) => ({
    ...run,
    line: lines[line].id,
    original:
      original === NONE
        ? null
        : { tripId: tripIds[runs.trip[original]], start: runs.start[original] },
    calls: calls.map(call => ({
      ...call,
      stop: stops[call.stop].id,
      plannedStop: stops[call.plannedStop].id,
    })),
  }));
}

/** Leaves out the runs that this timetable has no place for. */
export function restoreRuns(timetable: Timetable, saved: readonly SavedRun[]): AddedRun[] {
  const { calendar, runs } = timetable;
  const [stopOf, lineOf] = [timetable.stops, timetable.lines].map(list => {
    const indexes = new Map(list.map(({ id }, index) => [id, index]));
    return (id: string): number => indexes.get(id) ?? NONE;
  });

  return saved.flatMap(run => {
    const { tripId, start } = run.original ?? {};
    const original = tripId
      ? runsOfTrip(timetable, tripId).find(one => runs.start[one] === start)
      : NONE;
    const line = lineOf(run.line);
    const calls = run.calls.map(call => ({
      ...call,
      stop: stopOf(call.stop),
      plannedStop: stopOf(call.plannedStop),
    }));

    const fits =
      original !== undefined &&
      line !== NONE &&
      calls.every(call => call.stop !== NONE && call.plannedStop !== NONE) &&
      run.day >= calendar.firstDay &&
      run.day < calendar.firstDay + calendar.dayCount;
    return fits ? { ...run, line, original, calls } : [];
  });
}
