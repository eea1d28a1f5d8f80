import { callCountOf, modeAt, readCall } from '../../timetable/layout';
import { Barrier, BarrierArray, modeBarrier } from '../barriers';
import { FORWARD, type Direction } from '../clock';
import { listOfEachRow, listRows } from '../lists';
import type { ScheduleInput } from './draftLanes';
import type { InSeatTransfers, Lanes, SlotIndex } from './schedule';

/** The timetable's continuations whose two runs are both in the lanes. */
export function findInSeatTransfers(
  { timetable, overlay }: ScheduleInput,
  { lanes, slots }: Lanes,
  direction: Direction,
): InSeatTransfers {
  const { continuations, runs } = timetable;
  const linkedRuns = continuations.seated.includes(1) ? slots.run : new Int32Array();
  const { first, rows: slotsByRun } = listRows(linkedRuns, runs.start.length);
  const laneOfSlot = listOfEachRow(lanes.firstSlot);
  const earlier: SlotIndex[] = [];
  const later: SlotIndex[] = [];
  const barriers: number[] = [];

  function isCutShort(slot: SlotIndex): boolean {
    const [run, day] = [slots.run[slot], slots.day[slot]];
    return (
      overlay.closures.has(runs.pattern[run]) &&
      !(lanes.vehicleBarriers[laneOfSlot[slot]] & Barrier.cancelled) &&
      readCall(timetable, overlay, { run, day }, callCountOf(timetable, run) - 1).cancelled
    );
  }

  for (let pair = 0; pair < continuations.from.length; pair++) {
    if (!continuations.seated[pair]) continue;

    const fromRun = continuations.from[pair];
    const toRun = continuations.to[pair];
    const mode = modeAt(timetable, toRun, 0);
    // A run that must be booked is no sure continuation.
    if (mode === 'taxibus') continue;

    for (let fromRow = first[fromRun]; fromRow < first[fromRun + 1]; fromRow++) {
      for (let toRow = first[toRun]; toRow < first[toRun + 1]; toRow++) {
        const from = slotsByRun[fromRow];
        const to = slotsByRun[toRow];
        if (slots.day[to] !== slots.day[from] + continuations.daysLater[pair]) continue;
        if (isCutShort(from)) continue;

        earlier.push(from);
        later.push(to);
        barriers.push(
          modeBarrier(mode) |
            lanes.vehicleBarriers[laneOfSlot[from]] |
            lanes.vehicleBarriers[laneOfSlot[to]],
        );
      }
    }
  }

  const [sources, targets] = direction === FORWARD ? [earlier, later] : [later, earlier];
  const { first: firstOfSlot, rows } = listRows(new Int32Array(sources), slots.run.length);
  return {
    firstOfSlot,
    slot: rows.map(row => targets[row]),
    lane: rows.map(row => laneOfSlot[targets[row]]),
    barriers: new BarrierArray(rows.map(row => barriers[row])),
  };
}
