import type { Day, LineIndex, RunIndex, StopIndex } from '../../timetable/layout';

/** Times are epoch seconds: the arrival, then the departure. */
export interface AddedCall {
  stop: StopIndex;
  plannedStop: StopIndex;
  /** CallRule bits. */
  rules: number;
  headsign: string | null;
  planned: [number, number];
  expected: [number, number];
  /** CallState bits. */
  state: number;
}

/** A run that exists only in a live feed. */
export interface AddedRun {
  /** `feed:trip_id` */
  tripId: string;
  day: Day;
  /** As `Runs.start`. */
  start: number;
  line: LineIndex;
  /** The feed names no route, so `line` is only the one whose kind of vehicle is likeliest. */
  isExtra: boolean;
  /** The planned run that it copies or replaces, or NONE. */
  original: RunIndex;
  replaces: boolean;
  cancelled: boolean;
  headsign: string | null;
  direction: number | null;
  /** An Allowance, or null to go by the original. */
  stepFree: number | null;
  /** At least two, whose times never decrease. */
  calls: AddedCall[];
}
