import { getOrCompute } from '../lists';
import {
  NONE,
  type Column,
  type Day,
  type PatternIndex,
  type RunIndex,
  type StopIndex,
  type UpdateIndex,
} from './indexes';
import type { Closure } from './scopes';
import type { Timetable } from './timetable';

// A prediction beyond these is a fault of the feed, such as a wrong date or milliseconds. No overlay
// holds one, so boards and searches look this far for runs that are out of their time.
export const LONGEST_DELAY_SECONDS = 12 * 3600;
export const MOST_SECONDS_EARLY = 3600;

/** A cancelled run is shown struck through, a deleted one not at all. */
export const RunStatus = { running: 0, cancelled: 1, deleted: 2 } as const;

/** Bits of `LiveOverlay.callState`. */
export const CallState = { live: 1, skipped: 2 } as const;

/** What a timetable gains by the runs that exist only in live feeds. */
export interface Additions {
  /** The same for the same runs. */
  key: string;
  /** These take the place of the timetable's own. */
  columns: Pick<
    Timetable,
    'patterns' | 'visits' | 'runs' | 'calendar' | 'continuations' | 'addedDays'
  >;
  /** These follow the timetable's own. */
  names: Pick<Timetable, 'lines' | 'tripIds' | 'headsigns'>;
}

/**
 * What live data says about runs. It is never changed, only replaced whole. An update is one run
 * on one service day, and lists every call of its pattern. Every added run has one.
 *
 *   run        [7           9      ]    in order of run, then day
 *   firstCall  [0           3     5]
 *   stop       [A   B   C   C   D  ]
 *   timings    [a d a d a d a d a d]    call i is at 2 * i
 */
export interface LiveOverlay {
  /** Differs between any two overlays, since threads cache what they derive by it. */
  version: string;
  added: Additions | null;
  closures: ReadonlyMap<PatternIndex, readonly Closure[]>;
  run: Column<RunIndex>;
  day: Column<Day>;
  status: Uint8Array;
  /** The timestamp of the update's feed, in epoch seconds. */
  feedTime: Float64Array;
  firstCall: Int32Array;
  /** The pattern's stop, or the platform that replaces it. */
  stop: Column<StopIndex>;
  callState: Uint8Array;
  /**
   * Expected times in seconds from the run's planned start, like a row of `Runs.timings`: the
   * planned ones where there is no live data. An update's times never decrease.
   */
  timings: Int32Array;
}

export const EMPTY_OVERLAY: LiveOverlay = {
  version: '',
  added: null,
  closures: new Map(),
  run: new Int32Array(),
  day: new Int32Array(),
  status: new Uint8Array(),
  feedTime: new Float64Array(),
  firstCall: new Int32Array(1),
  stop: new Int32Array(),
  callState: new Uint8Array(),
  timings: new Int32Array(),
};

const liveTimetables = new WeakMap<Additions, Timetable>();

/** The timetable with the overlay's added runs, which read like any other. */
export function liveTimetable(
  planned: Timetable,
  { added }: Pick<LiveOverlay, 'added'>,
): Timetable {
  if (!added) return planned;

  return getOrCompute(liveTimetables, added, () => ({
    ...planned,
    ...added.columns,
    lines: planned.lines.concat(added.names.lines),
    tripIds: planned.tripIds.concat(added.names.tripIds),
    headsigns: planned.headsigns.concat(added.names.headsigns),
  }));
}

/** The update of a run on a service day, or NONE. */
export function findUpdate(overlay: LiveOverlay, run: RunIndex, day: Day): UpdateIndex {
  let low = 0;
  let high = overlay.run.length;

  while (low < high) {
    const middle = (low + high) >> 1;
    const order = overlay.run[middle] - run || overlay.day[middle] - day;
    if (order === 0) return middle;
    if (order < 0) low = middle + 1;
    else high = middle;
  }
  return NONE;
}
