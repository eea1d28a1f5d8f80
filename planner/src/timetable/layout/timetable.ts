import type { Line, Point } from '@halto/contract';
import type {
  Column,
  Day,
  GroupIndex,
  LineIndex,
  NodeIndex,
  PatternIndex,
  Position,
  RunIndex,
  ServiceIndex,
  ShapeIndex,
  StopIndex,
  TripIndex,
} from './indexes';
import type { Named } from './names';

/**
 * All feeds of a region, on all their days. It is plain data that survives structured cloning.
 * Whatever grows with the number of runs is a typed array on shared memory.
 *
 * A list of lists is one flat array and a `first…` column with an extra row at its end:
 *
 *   firstCall  [0        3     5]     list i is firstCall[i] up to firstCall[i + 1]
 *   stop       [A  B  C  C  D]
 */
export interface Timetable {
  timeZone: string;
  stops: Stop[];
  groups: StopGroup[];
  lines: TimetableLine[];
  /** `feed:trip_id` by TripIndex. A trip of frequencies.txt has many runs, any other has one. */
  tripIds: string[];
  headsigns: Named[];
  patterns: Patterns;
  visits: Visits;
  runs: Runs;
  /** From this one on, runs exist only in live feeds. Each has a pattern of its own. */
  firstAddedRun: RunIndex;
  /** The one service day of each added run. */
  addedDays: Day[];
  twins: Twins;
  calendar: Calendar;
  shapes: Shapes;
  entrances: Point[];
  pathways: Pathway[];
  footpaths: Footpaths;
  transferRules: TransferRule[];
  continuations: Continuations;
}

/** A platform or kerb where vehicles call. */
export interface Stop extends Point, Named {
  /** `feed:stop_id` */
  id: string;
  group: GroupIndex;
  /** `feed:parent_station` */
  stationId: string | null;
  /** What its pole says: `stop_code`, or that of its station. */
  code: string | null;
  platform: string | null;
  /** The feed's `zone_id`. Like `stepFree`, it falls back on the parent station's. */
  zone: string | null;
  stepFree: boolean | null;
}

/** What riders call a stop: a station with its platforms, or nearby stops of one name. */
export interface StopGroup extends Point, Named {
  /** A parent station's id, else that of a member. */
  id: string;
  stops: StopIndex[];
  lines: LineIndex[];
  /** How many runs call here, as a measure of how busy it is. */
  callCount: number;
}

export interface TimetableLine extends Line, Named {
  /** `feed:route_id` */
  id: string;
  feed: string;
  /** `agency_name` */
  operator: string;
  /** As the feed spells them, for matching disruption notices. */
  agencyId: string;
  routeType: number;
  /** By its route type or name, or because region.json says so. */
  longDistance: boolean;
  /** The line of a run that a live feed adds without naming one. */
  isExtra?: true;
}

/** Bits of `Patterns.rules`. */
export const CallRule = { noBoarding: 1, noAlighting: 2, bookToBoard: 4 } as const;

/**
 * A pattern is the runs of one line with the same stops, rules and stop headsigns. They may
 * overtake each other and run on any days: the search sorts that out for the days it looks at.
 */
export interface Patterns {
  line: Column<LineIndex>;
  /** A pattern's runs are adjacent, in order of `Runs.start`. */
  firstRun: Column<RunIndex>;
  /** Into the three columns below. A pattern has at least two calls. */
  firstCall: Int32Array;
  stop: Column<StopIndex>;
  rules: Uint8Array;
  /** `stop_headsign` as an index into `headsigns`, or NONE. */
  headsign: Int32Array;
}

/** The calls at each stop. A loop line visits a stop twice. */
export interface Visits {
  firstOfStop: Int32Array;
  pattern: Column<PatternIndex>;
  position: Column<Position>;
}

/**
 * A run is one vehicle's trip along a pattern. Its times are its start plus a row of `timings`.
 * Runs with equal rows share one, which keeps the search's working set in the CPU's cache.
 *
 *   start      [08:00  08:10  08:20]
 *   timingRow  [0      0      6    ]
 *   timings    [0 0  120 150  300 300 | 0 0  180 180  420 420]    arrival, departure per call
 */
export interface Runs {
  pattern: Column<PatternIndex>;
  trip: Column<TripIndex>;
  service: Column<ServiceIndex>;
  /**
   * The first departure, in seconds from the start of the service day. It may pass 24 h.
   * A run that replaces another keeps that one's start.
   */
  start: Int32Array;
  timingRow: Int32Array;
  /** Seconds from the run's start. A row never decreases. */
  timings: Int32Array;
  sequenceRow: Int32Array;
  /** `stop_sequence` per call, in rows that are shared in the same way. */
  sequences: Uint32Array;
  /** `trip_headsign` as an index into `headsigns`, or NONE. */
  headsign: Int32Array;
  /** Or NONE. */
  shape: Column<ShapeIndex>;
  /** `direction_id`, or NONE. */
  direction: Int8Array;
  /** Both hold an Allowance. */
  stepFree: Uint8Array;
  bikes: Uint8Array;
}

/** One bit for each service and day: bit `service * dayCount + day - firstDay`, lowest bit first. */
export interface Calendar {
  /** From the first day on which anything runs to the last. */
  firstDay: Day;
  dayCount: number;
  activeBits: Uint8Array;
  /** The latest arrival of any run, in seconds from the start of its service day. */
  latestTime: number;
}

/** Coordinates are whole millionths of a degree. */
export interface Shapes {
  firstPoint: Int32Array;
  lat: Int32Array;
  lon: Int32Array;
}

export const SHAPE_UNITS_PER_DEGREE = 1e6;

/** A row of pathways.txt, in one direction. */
export interface Pathway {
  from: NodeIndex;
  to: NodeIndex;
  start: Point;
  end: Point;
  metres: number;
  /** At a normal pace. */
  seconds: number;
  stairs: boolean;
  stepFree: boolean;
  sign: string | null;
}

/** In `Footpaths.stepFreeMetres`: every way within the limit leads over steps. */
export const NO_STEP_FREE_WAY = 0xffff;

/**
 * The walks from each stop to others, with up to 600 m on the street. A pathway counts as the
 * distance that is walked on level ground in its time.
 */
export interface Footpaths {
  firstOfStop: Int32Array;
  to: Column<StopIndex>;
  metres: Uint16Array;
  stepFreeMetres: Uint16Array;
}

/** One side of a transfer rule. `line` and `trip` are NONE unless the row names them. */
export interface TransferSide {
  stop: StopIndex;
  line: LineIndex;
  trip: TripIndex;
}

/** A row of transfers.txt of type 1, 2 or 3. A row on a station stands once per platform. */
export interface TransferRule {
  from: TransferSide;
  to: TransferSide;
  kind: 'timed' | 'minimum' | 'forbidden';
  /** `min_transfer_time` of a minimum, else 0. */
  seconds: number;
}

/**
 * Pairs of runs that one vehicle makes in a row, by `from` and then the layover. A pair holds on
 * the days on which both run, so one run may be listed with several others.
 */
export interface Continuations {
  from: Column<RunIndex>;
  to: Column<RunIndex>;
  /** 1 where `to` belongs to the next service day, else 0. */
  daysLater: Uint8Array;
  /** 1 where riders may stay on board. */
  seated: Uint8Array;
}

/** Runs that two feeds both carry, in order of `copy`. A copy runs only on the days its twin does not. */
export interface Twins {
  copy: Column<RunIndex>;
  kept: Column<RunIndex>;
  /** The copy's days on which the kept run stands for it. */
  service: Column<ServiceIndex>;
  /** One feed's 24:30 may be the other's 00:30 of the next day. */
  daysLater: Int8Array;
}
