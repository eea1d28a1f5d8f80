import { Barrier } from '../barriers';
import { NEVER, type Direction } from '../clock';
import { EdgeCollector, listOfEachRow, listRows, type Edges } from '../lists';
import type { ScheduleInput } from './draftLanes';
import { findInSeatTransfers } from './inSeatTransfers';
import {
  departureAt,
  periodsBetween,
  type InSeatTransfers,
  type Lanes,
  type Schedule,
} from './schedule';

/** Adds what the search looks lanes up by. */
export function buildSchedule(
  input: ScheduleInput,
  packed: Lanes,
  direction: Direction,
  zero: number,
): Schedule {
  const stopCount = input.timetable.stops.length;
  const { lanes, calls, slots, timings } = packed;
  const inSeat = findInSeatTransfers(input, packed, direction);
  const laneOfCall = listOfEachRow(lanes.firstCall);

  return {
    lanes,
    calls,
    slots,
    timings,
    direction,
    zero,
    stopCount,
    laneOfCall,
    callsAtStop: listRows(calls.stop, stopCount),
    boardings: listBoardings(packed, laneOfCall, stopCount),
    hopsInto: findHops(packed, inSeat, stopCount),
    inSeat,
  };
}

function listBoardings(
  packed: Lanes,
  laneOfCall: Int32Array,
  stopCount: number,
): Schedule['boardings'] {
  const { lanes, calls } = packed;
  // Calls where nobody gets on go into one more list, which is never read.
  const stops = calls.stop.map((stop, call) =>
    calls.boardBarriers[call] & Barrier.forbidden ? stopCount : stop,
  );
  const { first, rows } = listRows(stops, stopCount + 1);

  const periodsOfLane = lanes.line.map((_, lane) => {
    const [firstCall, lastCall] = [lanes.firstCall[lane], lanes.firstCall[lane + 1] - 1];
    let periods = 0;
    for (let slot = lanes.firstSlot[lane]; slot < lanes.firstSlot[lane + 1]; slot++) {
      periods |= periodsBetween(
        departureAt(packed, slot, firstCall),
        departureAt(packed, slot, lastCall - 1),
      );
    }
    return periods;
  });
  return { first, call: rows, periods: rows.map(call => periodsOfLane[laneOfCall[call]]) };
}

function findHops(packed: Lanes, inSeat: InSeatTransfers, stopCount: number): Edges {
  const { lanes, calls } = packed;
  const quickest = quickestHops(packed);
  const hops = new EdgeCollector();

  for (let lane = 0; lane < lanes.line.length; lane++) {
    const lastCall = lanes.firstCall[lane + 1] - 1;
    for (let call = lanes.firstCall[lane] + 1; call <= lastCall; call++) {
      hops.add(calls.stop[call], calls.stop[call - 1], quickest[call]);
    }

    const endTransfer = inSeat.firstOfSlot[lanes.firstSlot[lane + 1]];
    for (
      let transfer = inSeat.firstOfSlot[lanes.firstSlot[lane]];
      transfer < endTransfer;
      transfer++
    ) {
      hops.add(calls.stop[lanes.firstCall[inSeat.lane[transfer]]], calls.stop[lastCall], 0);
    }
  }
  return hops.pack(stopCount);
}

/** For each call, the least time that any run takes from the call before it. */
function quickestHops({ lanes, calls, slots, timings }: Lanes): Int32Array {
  const quickest = new Int32Array(calls.stop.length).fill(NEVER);

  for (let lane = 0; lane < lanes.line.length; lane++) {
    const rows = new Set(slots.row.subarray(lanes.firstSlot[lane], lanes.firstSlot[lane + 1]));
    for (const row of rows) {
      for (let call = lanes.firstCall[lane] + 1; call < lanes.firstCall[lane + 1]; call++) {
        const arrival = row + 2 * call;
        quickest[call] = Math.min(quickest[call], timings[arrival] - timings[arrival - 1]);
      }
    }
  }
  return quickest;
}
