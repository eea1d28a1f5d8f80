import { callCountOf, NONE, readCall, type PatternIndex } from '../../timetable/layout';
import { Barrier, BarrierArray, barriersAt, vehicleBarriers } from '../barriers';
import { IntList } from '../raptor/IntList';
import { draftLanes, type ScheduleInput, type TimedRun } from './draftLanes';
import type { Lanes } from './schedule';

/** A pattern's lanes are adjacent, and so are their timings, so that they can be copied as one. */
export interface PackedLanes {
  forwards: Lanes;
  /** By pattern. */
  firstLane: Int32Array;
  firstTiming: Int32Array;
}

/** Packs every pattern's lanes into flat arrays. Those that are not stale are taken from before. */
export function packLanes(
  input: ScheduleInput,
  before: PackedLanes | null,
  stale: ReadonlySet<PatternIndex>,
): PackedLanes {
  const patternCount = input.timetable.patterns.line.length;
  const firstLane = new Int32Array(patternCount + 1);
  const firstTiming = new Int32Array(patternCount + 1);
  const writer = new LaneWriter(input);

  for (let pattern = 0; pattern < patternCount; pattern++) {
    if (!before || stale.has(pattern)) writer.addPattern(pattern);
    else if (pattern + 1 < before.firstLane.length) writer.copyPattern(before, pattern);

    firstLane[pattern + 1] = writer.lanes.line.length;
    firstTiming[pattern + 1] = writer.timings.length;
  }
  return { forwards: writer.finish(), firstLane, firstTiming };
}

function listsOf<Name extends string>(...names: Name[]): Record<Name, IntList> {
  return Object.fromEntries(names.map(name => [name, new IntList()])) as Record<Name, IntList>;
}

function append(
  list: IntList,
  source: ArrayLike<number>,
  from: number,
  to: number,
  shift = 0,
): void {
  const items = list.reserve(to - from);
  const start = list.length;
  list.length += to - from;

  for (let row = from; row < to; row++) items[start + row - from] = source[row] + shift;
}

function arrayOf({ items, length }: IntList): Int32Array {
  return items.slice(0, length);
}

/** Every writer uses these: growing them anew for each day would keep the garbage collector busy. */
const scratch = {
  lanes: listsOf('firstCall', 'firstSlot', 'line', 'trip', 'vehicleBarriers'),
  calls: listsOf('stop', 'boardBarriers', 'alightBarriers'),
  slots: listsOf('run', 'day', 'start', 'row'),
  runs: listsOf('timings'),
};

class LaneWriter {
  readonly lanes = scratch.lanes;
  readonly timings = scratch.runs.timings;
  private readonly calls = scratch.calls;
  private readonly slots = scratch.slots;

  constructor(private readonly input: ScheduleInput) {
    for (const lists of Object.values(scratch))
      for (const list of Object.values(lists)) list.length = 0;
  }

  addPattern(pattern: PatternIndex): void {
    const plannedRows = new Map<number, number>();

    for (const runs of draftLanes(this.input, pattern)) {
      const firstCall = this.calls.stop.length;
      this.openLane(runs[0]);
      const events = 2 * (this.calls.stop.length - firstCall);

      for (const { run, day, update, start, timings, row } of runs) {
        let copy = update === NONE ? plannedRows.get(row) : undefined;
        if (copy === undefined) {
          copy = this.timings.length;
          append(this.timings, timings, row, row + events);
          if (update === NONE) plannedRows.set(row, copy);
        }

        this.slots.run.push(run);
        this.slots.day.push(day);
        this.slots.start.push(start);
        this.slots.row.push(copy - 2 * firstCall);
      }
    }
  }

  copyPattern({ forwards, firstLane, firstTiming }: PackedLanes, pattern: PatternIndex): void {
    const { lanes, calls, slots, timings } = forwards;
    const [lane, endLane] = [firstLane[pattern], firstLane[pattern + 1]];
    const [call, endCall] = [lanes.firstCall[lane], lanes.firstCall[endLane]];
    const [slot, endSlot] = [lanes.firstSlot[lane], lanes.firstSlot[endLane]];
    const callShift = this.calls.stop.length - call;
    const slotShift = this.slots.run.length - slot;
    const timingShift = this.timings.length - firstTiming[pattern];

    append(this.lanes.firstCall, lanes.firstCall, lane, endLane, callShift);
    append(this.lanes.firstSlot, lanes.firstSlot, lane, endLane, slotShift);
    append(this.slots.row, slots.row, slot, endSlot, timingShift - 2 * callShift);
    append(this.timings, timings, firstTiming[pattern], firstTiming[pattern + 1]);

    for (const name of ['line', 'trip', 'vehicleBarriers'] as const)
      append(this.lanes[name], lanes[name], lane, endLane);
    for (const name of ['stop', 'boardBarriers', 'alightBarriers'] as const)
      append(this.calls[name], calls[name], call, endCall);
    for (const name of ['run', 'day', 'start'] as const)
      append(this.slots[name], slots[name], slot, endSlot);
  }

  finish(): Lanes {
    const { lanes, calls, slots } = this;
    this.markLaneStart();

    return {
      lanes: {
        firstCall: arrayOf(lanes.firstCall),
        firstSlot: arrayOf(lanes.firstSlot),
        line: arrayOf(lanes.line),
        trip: arrayOf(lanes.trip),
        vehicleBarriers: new BarrierArray(arrayOf(lanes.vehicleBarriers)),
      },
      calls: {
        stop: arrayOf(calls.stop),
        boardBarriers: new BarrierArray(arrayOf(calls.boardBarriers)),
        alightBarriers: new BarrierArray(arrayOf(calls.alightBarriers)),
      },
      slots: {
        run: arrayOf(slots.run),
        day: arrayOf(slots.day),
        start: arrayOf(slots.start),
        row: arrayOf(slots.row),
      },
      timings: arrayOf(this.timings),
    };
  }

  private markLaneStart(): void {
    this.lanes.firstCall.push(this.calls.stop.length);
    this.lanes.firstSlot.push(this.slots.run.length);
  }

  /** Adds a lane with its calls, which any one of its runs stands for. */
  private openLane(sample: TimedRun): void {
    const { timetable, overlay, rules } = this.input;
    const { patterns, runs } = timetable;
    const { run } = sample;
    const line = patterns.line[runs.pattern[run]];
    const trip = rules.constrainsTrip(runs.trip[run]) ? runs.trip[run] : NONE;

    this.markLaneStart();
    this.lanes.line.push(line);
    this.lanes.trip.push(trip);
    this.lanes.vehicleBarriers.push(vehicleBarriers(timetable, run, sample.isCancelled));

    for (let position = 0, last = callCountOf(timetable, run) - 1; position <= last; position++) {
      const call = readCall(timetable, overlay, sample, position);
      const { boarding, alighting } = barriersAt(timetable, run, position, call);
      const constraintOn = (end: 'from' | 'to'): number =>
        rules.constrains(end, { stop: call.stop, line, trip }) ? Barrier.constrained : 0;

      this.calls.stop.push(call.stop);
      this.calls.boardBarriers.push(
        boarding | constraintOn('to') | (position === last ? Barrier.forbidden : 0),
      );
      this.calls.alightBarriers.push(
        alighting | constraintOn('from') | (position === 0 ? Barrier.forbidden : 0),
      );
    }
  }
}

/** Last to first, each as its distance from an end. */
function countedFrom(end: number, values: Int32Array): Int32Array {
  const mirrored = values.toReversed();
  for (let row = 0; row < mirrored.length; row++) mirrored[row] = end - mirrored[row];
  return mirrored;
}

/** The same runs with time running backwards: every list is reversed, and times count from the end. */
export function mirrorLanes({ lanes, calls, slots, timings }: Lanes, lastSecond: number): Lanes {
  const callCount = calls.stop.length;
  const slotCount = slots.run.length;

  return {
    lanes: {
      firstCall: countedFrom(callCount, lanes.firstCall),
      firstSlot: countedFrom(slotCount, lanes.firstSlot),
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
      start: countedFrom(lastSecond, slots.start),
      row: countedFrom(timings.length - 2 * callCount, slots.row),
    },
    timings: countedFrom(0, timings),
  };
}
