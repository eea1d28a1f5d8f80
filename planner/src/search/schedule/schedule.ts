import type {
  Column,
  Day,
  Index,
  LineIndex,
  RunIndex,
  StopIndex,
  TransferSide,
  TripIndex,
} from '../../timetable/layout';
import type { BarrierArray } from '../barriers';
import type { Direction } from '../clock';
import type { Edges, RowLists } from '../lists';

export type LaneIndex = Index<'lane'>;
/** A stop along a lane. */
export type CallIndex = Index<'call'>;
/** A run on one day, at its place in a lane. */
export type SlotIndex = Index<'slot'>;

/**
 * Runs that are alike to a rider and never overtake each other form a lane, which is RAPTOR's
 * "route". Its calls are adjacent and in the order of travel, and so are its slots, in that of time.
 *
 *               call 7   call 8   call 9
 *   slot 40     08:00    08:04    08:09      arrival = start[slot] + timings[row[slot] + 2 * call]
 *   slot 41     08:10    08:14    08:19      and the departure follows it
 */
export interface Lanes {
  lanes: {
    firstCall: Column<CallIndex>;
    firstSlot: Column<SlotIndex>;
    line: Column<LineIndex>;
    /** NONE unless a transfer rule names the trip, which then has lanes of its own. */
    trip: Column<TripIndex>;
    vehicleBarriers: BarrierArray;
  };
  calls: {
    stop: Column<StopIndex>;
    boardBarriers: BarrierArray;
    alightBarriers: BarrierArray;
  };
  slots: {
    run: Column<RunIndex>;
    day: Column<Day>;
    start: Int32Array;
    row: Int32Array;
  };
  timings: Int32Array;
}

/** Where a rider may stay seated at the end of each slot. */
export interface InSeatTransfers {
  firstOfSlot: Int32Array;
  slot: Column<SlotIndex>;
  lane: Column<LaneIndex>;
  barriers: BarrierArray;
}

/**
 * Everything that runs during the journeys that start on one day, in one direction. Calendars,
 * clock changes and live data are settled here, so that the search meets none of them.
 */
export interface Schedule extends Lanes {
  direction: Direction;
  /** The day's beginning on the search's clock. The schedule's times count from it. */
  zero: number;
  stopCount: number;
  laneOfCall: Column<LaneIndex>;
  callsAtStop: RowLists;
  /** By stop, the calls at which some rider may get on, and the periods in which their lane runs. */
  boardings: { first: Int32Array; call: Column<CallIndex>; periods: Int32Array };
  /** By stop, the quickest ride from each stop before it. */
  hopsInto: Edges;
  inSeat: InSeatTransfers;
}

/**
 * A schedule's two days are 32 periods, so that a set of them is the bits of one integer. A period
 * lasts 2 ** 14 / 3 seconds, or about 91 minutes, which needs no division.
 */
export function periodsBetween(from: number, until: number): number {
  const first = Math.min(31, Math.max(0, (3 * from) >> 14));
  const last = Math.min(31, Math.max(0, (3 * until) >> 14));
  return (-1 << first) & (-1 >>> (31 - last));
}

export const ARRIVAL = 0;
const DEPARTURE = 1;

export function arrivalAt({ slots, timings }: Lanes, slot: SlotIndex, call: CallIndex): number {
  return slots.start[slot] + timings[slots.row[slot] + 2 * call];
}

export function departureAt({ slots, timings }: Lanes, slot: SlotIndex, call: CallIndex): number {
  return slots.start[slot] + timings[slots.row[slot] + 2 * call + 1];
}

/** The first slot to leave or reach a call from a time on. If none does, the one after the lane's. */
export function firstSlotFrom(
  schedule: Schedule,
  call: CallIndex,
  time: number,
  event = DEPARTURE,
): SlotIndex {
  const { slots, timings } = schedule;
  const offset = 2 * call + event;
  const lane = schedule.laneOfCall[call];
  let low = schedule.lanes.firstSlot[lane];
  let high = schedule.lanes.firstSlot[lane + 1];

  while (low < high) {
    const middle = (low + high) >> 1;
    if (slots.start[middle] + timings[slots.row[middle] + offset] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function callsAt(
  { callsAtStop: { first, rows } }: Schedule,
  stops: readonly StopIndex[],
): CallIndex[] {
  return stops.flatMap(stop => [...rows.subarray(first[stop], first[stop + 1])]);
}

export function vehicleAt({ calls, lanes, laneOfCall }: Schedule, call: CallIndex): TransferSide {
  const lane = laneOfCall[call];
  return { stop: calls.stop[call], line: lanes.line[lane], trip: lanes.trip[lane] };
}

/** The last call of the lane that a call is in. */
export function lastCallOf({ lanes, laneOfCall }: Schedule, call: CallIndex): CallIndex {
  return lanes.firstCall[laneOfCall[call] + 1] - 1;
}
