import { NONE } from '../../timetable/layout';
import { firstsOf } from '../../timetable/lists';
import { Barrier, BarrierArray, barriersAt, vehicleBarriers } from '../barriers';
import type { DraftLane, ScheduleInput } from './draftLanes';
import type { Lanes } from './schedule';

/** Packs lanes into flat arrays. */
export function packLanes(input: ScheduleInput, drafts: readonly DraftLane[]): Lanes {
  const { timetable, overlay, rules } = input;
  const { runs, patterns } = timetable;
  const samples = drafts.map(lane => lane.runs[0]);

  const lanes = {
    firstCall: firstsOf(drafts.map(lane => lane.callCount)),
    firstSlot: firstsOf(drafts.map(lane => lane.runs.length)),
    line: Int32Array.from(samples, ({ run }) => patterns.line[runs.pattern[run]]),
    trip: Int32Array.from(samples, ({ run }) =>
      rules.constrainsTrip(runs.trip[run]) ? runs.trip[run] : NONE,
    ),
    vehicleBarriers: BarrierArray.from(samples, ({ run, update }) =>
      vehicleBarriers(timetable, overlay, run, update),
    ),
  };
  return { lanes, calls: packCalls(input, drafts, lanes), ...packSlots(drafts, lanes) };
}

function packCalls(
  { timetable, overlay, rules }: ScheduleInput,
  drafts: readonly DraftLane[],
  lanes: Lanes['lanes'],
): Lanes['calls'] {
  const count = lanes.firstCall[drafts.length];
  const calls = {
    stop: new Int32Array(count),
    boardBarriers: new BarrierArray(count),
    alightBarriers: new BarrierArray(count),
  };

  for (const [lane, { callCount, runs }] of drafts.entries()) {
    const [{ run, update }] = runs;
    for (let position = 0; position < callCount; position++) {
      const { stop, boarding, alighting } = barriersAt(timetable, overlay, run, update, position);
      const vehicle = { stop, line: lanes.line[lane], trip: lanes.trip[lane] };
      const call = lanes.firstCall[lane] + position;

      calls.stop[call] = stop;
      calls.boardBarriers[call] =
        boarding | (rules.constrains('to', vehicle) ? Barrier.constrained : 0);
      calls.alightBarriers[call] =
        alighting | (rules.constrains('from', vehicle) ? Barrier.constrained : 0);
    }

    calls.alightBarriers[lanes.firstCall[lane]] |= Barrier.forbidden;
    calls.boardBarriers[lanes.firstCall[lane + 1] - 1] |= Barrier.forbidden;
  }
  return calls;
}

function packSlots(
  drafts: readonly DraftLane[],
  lanes: Lanes['lanes'],
): Pick<Lanes, 'slots' | 'timings'> {
  const count = lanes.firstSlot[drafts.length];
  const slots = {
    run: new Int32Array(count),
    day: new Int32Array(count),
    start: new Int32Array(count),
    row: new Int32Array(count),
  };
  const copies = new Map<number, { row: number; timings: Int32Array }>();
  let length = 0;
  let slot = 0;

  for (const [lane, { callCount, runs }] of drafts.entries()) {
    for (const { run, day, update, start, timings, row } of runs) {
      const key = update === NONE ? row : -1 - update;
      let copy = copies.get(key);
      if (!copy) {
        copy = { row: length, timings: timings.subarray(row, row + 2 * callCount) };
        copies.set(key, copy);
        length += 2 * callCount;
      }

      slots.run[slot] = run;
      slots.day[slot] = day;
      slots.start[slot] = start;
      slots.row[slot++] = copy.row - 2 * lanes.firstCall[lane];
    }
  }

  const timings = new Int32Array(length);
  for (const copy of copies.values()) timings.set(copy.timings, copy.row);
  return { slots, timings };
}

/** The same runs with time running backwards: every list is reversed, and times count from the end. */
export function mirrorLanes({ lanes, calls, slots, timings }: Lanes, lastSecond: number): Lanes {
  const callCount = calls.stop.length;
  const slotCount = slots.run.length;

  return {
    lanes: {
      firstCall: lanes.firstCall.map(call => callCount - call).reverse(),
      firstSlot: lanes.firstSlot.map(slot => slotCount - slot).reverse(),
      line: lanes.line.toReversed(),
      trip: lanes.trip.toReversed(),
      vehicleBarriers: lanes.vehicleBarriers.toReversed(),
    },
    calls: {
      stop: calls.stop.toReversed(),
      boardBarriers: calls.alightBarriers.toReversed(),
      alightBarriers: calls.boardBarriers.toReversed(),
    },
    slots: {
      run: slots.run.toReversed(),
      day: slots.day.toReversed(),
      start: slots.start.map(start => lastSecond - start).reverse(),
      row: slots.row.map(row => timings.length - 2 * callCount - row).reverse(),
    },
    timings: timings.map(time => -time).reverse(),
  };
}
