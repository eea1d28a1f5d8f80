import { NONE, type StopIndex } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { NEVER, type Direction } from '../clock';
import { listOfEachRow, listRows, type Edges } from '../lists';
import { IntList } from '../raptor/IntList';
import type { ScheduleInput } from './draftLanes';
import { findInSeatTransfers } from './inSeatTransfers';
import { departureAt, periodsBetween, type Lanes, type Schedule } from './schedule';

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
  const callsAtStop = listRows(calls.stop, stopCount);

  return {
    lanes,
    calls,
    slots,
    timings,
    direction,
    zero,
    stopCount,
    laneOfCall,
    callsAtStop,
    boardings: listBoardings(packed, laneOfCall, stopCount),
    hopsInto: findHops(packed, { inSeat, callsAtStop, laneOfCall, stopCount }),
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
  const stops = calls.stop.slice();
  for (let call = 0; call < stops.length; call++)
    if (calls.boardBarriers[call] & Barrier.forbidden) stops[call] = stopCount;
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

  const periods = new Int32Array(rows.length);
  for (let row = 0; row < rows.length; row++) periods[row] = periodsOfLane[laneOfCall[rows[row]]];
  return { first, call: rows, periods };
}

function findHops(
  packed: Lanes,
  {
    inSeat,
    callsAtStop,
    laneOfCall,
    stopCount,
  }: Pick<Schedule, 'inSeat' | 'callsAtStop' | 'laneOfCall' | 'stopCount'>,
): Edges {
  const { lanes, calls } = packed;
  const quickest = quickestHops(packed);
  const seatedInto = listRows(inSeat.lane, lanes.line.length);
  const seatedFrom = listOfEachRow(lanes.firstSlot.map(slot => inSeat.firstOfSlot[slot]));

  const first = new Int32Array(stopCount + 1);
  const [to, seconds] = [new IntList(), new IntList()];
  const lastHopFrom = new Int32Array(stopCount).fill(NONE);

  function add(stop: StopIndex, before: StopIndex, time: number): void {
    const known = lastHopFrom[before];
    if (known >= first[stop]) {
      seconds.items[known] = Math.min(seconds.items[known], time);
    } else {
      lastHopFrom[before] = to.length;
      to.push(before);
      seconds.push(time);
    }
  }

  for (let stop = 0; stop < stopCount; first[++stop] = to.length) {
    for (let row = callsAtStop.first[stop]; row < callsAtStop.first[stop + 1]; row++) {
      const call = callsAtStop.rows[row];
      const lane = laneOfCall[call];
      if (call > lanes.firstCall[lane]) {
        add(stop, calls.stop[call - 1], quickest[call]);
        continue;
      }

      for (let at = seatedInto.first[lane]; at < seatedInto.first[lane + 1]; at++)
        add(stop, calls.stop[lanes.firstCall[seatedFrom[seatedInto.rows[at]] + 1] - 1], 0);
    }
  }
  return { first, to: to.items.slice(0, to.length), seconds: seconds.items.slice(0, to.length) };
}

/** For each call, the least time that any run takes from the call before it. */
function quickestHops({ lanes, calls, slots, timings }: Lanes): Int32Array {
  const quickest = new Int32Array(calls.stop.length).fill(NEVER);
  const lastLaneOfRow = new Int32Array(timings.length / 2).fill(NONE);

  for (let lane = 0; lane < lanes.line.length; lane++) {
    const [firstCall, endCall] = [lanes.firstCall[lane], lanes.firstCall[lane + 1]];

    for (let slot = lanes.firstSlot[lane]; slot < lanes.firstSlot[lane + 1]; slot++) {
      const row = slots.row[slot];
      if (lastLaneOfRow[(row >> 1) + firstCall] === lane) continue;
      lastLaneOfRow[(row >> 1) + firstCall] = lane;

      for (let call = firstCall + 1; call < endCall; call++) {
        const arrival = row + 2 * call;
        quickest[call] = Math.min(quickest[call], timings[arrival] - timings[arrival - 1]);
      }
    }
  }
  return quickest;
}
