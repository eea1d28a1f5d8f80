import type { DatedRun, LiveOverlay } from '../timetable/layout';
import type { ExpectedCalls } from './expectedCalls';

export type OverlayRows = Omit<LiveOverlay, 'version' | 'added' | 'closures'>;

export interface RunUpdate extends DatedRun, ExpectedCalls {
  status: number;
  feedTime: number;
}

function byRunAndDay(a: DatedRun, b: DatedRun): number {
  return a.run - b.run || a.day - b.day;
}

/** Of several updates for one run and day, the last counts. */
export function packUpdates(unsorted: RunUpdate[]): OverlayRows {
  const updates = unsorted
    .toSorted(byRunAndDay)
    .filter(
      (update, row, all) => row === all.length - 1 || byRunAndDay(update, all[row + 1]) !== 0,
    );
  const column = (name: 'run' | 'day' | 'status' | 'feedTime'): number[] =>
    updates.map(update => update[name]);
  const callCount = updates.reduce((sum, update) => sum + update.stop.length, 0);

  const rows: OverlayRows = {
    run: new Int32Array(column('run')),
    day: new Int32Array(column('day')),
    status: new Uint8Array(column('status')),
    feedTime: new Float64Array(column('feedTime')),
    firstCall: new Int32Array(updates.length + 1),
    stop: new Int32Array(callCount),
    callState: new Uint8Array(callCount),
    timings: new Int32Array(2 * callCount),
  };

  updates.forEach(({ stop, callState, timings }, row) => {
    const first = rows.firstCall[row];
    rows.stop.set(stop, first);
    rows.callState.set(callState, first);
    rows.timings.set(timings, 2 * first);
    rows.firstCall[row + 1] = first + stop.length;
  });
  return rows;
}

export function unpackUpdates(rows: OverlayRows): RunUpdate[] {
  return Array.from(rows.run, (run, row) => {
    const [first, end] = [rows.firstCall[row], rows.firstCall[row + 1]];
    return {
      run,
      day: rows.day[row],
      status: rows.status[row],
      feedTime: rows.feedTime[row],
      stop: rows.stop.subarray(first, end),
      callState: rows.callState.subarray(first, end),
      timings: rows.timings.subarray(2 * first, 2 * end),
    };
  });
}
