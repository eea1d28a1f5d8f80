import type { Day } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { dayBegins, FORWARD, LONGEST_JOURNEY, NEVER, type Direction } from '../clock';
import { EdgeCollector, listRows, type Edges } from '../lists';
import { draftLanes, type Sources } from './draftLanes';
import { mirrorLanes, packLanes } from './packLanes';
import type { Lanes, Schedule, Seats } from './schedule';
import { findSeats, listOfEachRow } from './seats';

export function buildSchedule(sources: Sources, day: Day, direction: Direction): Schedule {
  const { timetable } = sources;
  const stopCount = timetable.stops.length;
  const zero = dayBegins(timetable.timeZone, day, direction);
  const horizon = dayBegins(timetable.timeZone, day + direction, direction) + LONGEST_JOURNEY;

  const packed =
    direction === FORWARD
      ? packLanes(sources, draftLanes(sources, zero, horizon), zero)
      : mirrorLanes(packLanes(sources, draftLanes(sources, -horizon, -zero), -zero));
  const { lanes, calls, slots, timings } = packed;
  const seats = findSeats(timetable, packed, direction);

  // Calls where nobody gets on go into one more list, which is never read.
  const entryStops = calls.stop.map((stop, call) =>
    calls.entryBarriers[call] & Barrier.forbidden ? stopCount : stop,
  );

  return {
    lanes,
    calls,
    slots,
    timings,
    direction,
    zero,
    stopCount,
    laneOfCall: listOfEachRow(lanes.firstCall),
    entries: listRows(entryStops, stopCount + 1),
    hopsInto: findHops(packed, seats, stopCount),
    seats,
  };
}

function findHops(packed: Lanes, seats: Seats, stopCount: number): Edges {
  const { lanes, calls } = packed;
  const quickest = quickestHops(packed);
  const hops = new EdgeCollector();

  for (let lane = 0; lane < lanes.line.length; lane++) {
    const lastCall = lanes.firstCall[lane + 1] - 1;
    for (let call = lanes.firstCall[lane] + 1; call <= lastCall; call++) {
      hops.add(calls.stop[call], calls.stop[call - 1], quickest[call]);
    }

    const endSeat = seats.firstOfSlot[lanes.firstSlot[lane + 1]];
    for (let seat = seats.firstOfSlot[lanes.firstSlot[lane]]; seat < endSeat; seat++) {
      hops.add(calls.stop[lanes.firstCall[seats.lane[seat]]], calls.stop[lastCall], 0);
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
