import { sharedArray, sharedCopy } from '../sharedArrays';
import type { DatedRun, LiveOverlay } from '../timetable/layout';
import type { ExpectedCalls } from './expectedCalls';

export type OverlayRows = Omit<LiveOverlay, 'version'>;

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
    run: sharedCopy(Int32Array, column('run')),
    day: sharedCopy(Int32Array, column('day')),
    status: sharedCopy(Uint8Array, column('status')),
    feedTime: sharedCopy(Float64Array, column('feedTime')),
    firstCall: sharedArray(Int32Array, updates.length + 1),
    stop: sharedArray(Int32Array, callCount),
    callState: sharedArray(Uint8Array, callCount),
    timings: sharedArray(Int32Array, 2 * callCount),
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

function unpackUpdates(rows: OverlayRows): RunUpdate[] {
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

export function mergeRows(parts: OverlayRows[]): OverlayRows {
  return parts.length === 1 ? parts[0] : packUpdates(parts.flatMap(unpackUpdates));
}
