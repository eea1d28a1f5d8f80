import { NONE, type Column } from '../../timetable/layout';
import { NEVER } from '../clock';
import type { CallIndex, Schedule } from '../schedule/schedule';
import { IntList } from './IntList';
import type { StepIndex } from './PathTree';
import { RoundLabels } from './RoundLabels';

const NO_ROUND = 0xff;

/** A search's labels. With a via there are two: for riders before it, and for riders past it. */
export class RaptorState {
  /** Where riders go on once they pass the via. Null in the final state. */
  next: RaptorState | null = null;

  // By stop, and fixed during a search.
  readonly isVia: Uint8Array;
  readonly secondsToVia: Int32Array;
  readonly egressSeconds: Int32Array;
  /** No journey from the stop to the destination takes less time. */
  readonly lowerBounds: Int32Array;

  // These outlast one start of a range: what a later start reached, an earlier one need not.
  /** By stop, arrivals by vehicle. Riders may walk on from these, unlike from `readyTimes`. */
  readonly arrivals: RoundLabels;
  /** By stop, when a rider can get on, with any transfer done. */
  readonly readyTimes: RoundLabels;
  /** By call, the first slot on which a rider has left it. */
  readonly riddenSlots: RoundLabels;
  /** By lane, the first slot into which a rider stayed seated. */
  readonly seatedSlots: RoundLabels;
  /** By slot, the first round that followed its continuations. */
  readonly continuedInRound: Uint8Array;

  // Where the current round starts in each of the labels.
  stopRow = 0;
  callRow = 0;
  laneRow = 0;

  // What one phase of a round hands to the next, which empties it again.
  readonly markedStops = new IntList();
  readonly markedAfter: Column<StepIndex>;
  /** What leaves a stop from this time on has been ridden before. */
  readonly formerReadyTimes: Int32Array;
  /** Pairs of the step that got on and the last call to ride to. */
  readonly rides = new IntList();
  readonly reachedStops = new IntList();
  readonly reachedAfter: Column<StepIndex>;
  readonly reachedAtCall: Column<CallIndex>;
  /** Steps off a vehicle. */
  readonly alightings = new IntList();

  constructor({ stopCount, lanes, calls, slots }: Schedule) {
    this.isVia = new Uint8Array(stopCount);
    this.secondsToVia = new Int32Array(stopCount);
    this.egressSeconds = new Int32Array(stopCount);
    this.lowerBounds = new Int32Array(stopCount);

    this.arrivals = new RoundLabels(stopCount);
    this.readyTimes = new RoundLabels(stopCount);
    this.riddenSlots = new RoundLabels(calls.stop.length);
    this.seatedSlots = new RoundLabels(lanes.line.length);
    this.continuedInRound = new Uint8Array(slots.run.length);

    this.markedAfter = new Int32Array(stopCount).fill(NONE);
    this.formerReadyTimes = new Int32Array(stopCount);
    this.reachedAfter = new Int32Array(stopCount).fill(NONE);
    this.reachedAtCall = new Int32Array(stopCount);
  }

  clearPlaces(): void {
    this.isVia.fill(0);
    this.secondsToVia.fill(NEVER);
    this.egressSeconds.fill(NEVER);
  }

  clearLabels(lastRound: number): void {
    this.arrivals.reset(lastRound);
    this.readyTimes.reset(lastRound);
    this.riddenSlots.reset(lastRound);
    this.seatedSlots.reset(lastRound);
    this.continuedInRound.fill(NO_ROUND);
  }

  openRound(round: number): void {
    this.arrivals.open(round);
    this.stopRow = this.readyTimes.open(round);
    this.callRow = this.riddenSlots.open(round);
    this.laneRow = this.seatedSlots.open(round);
  }

  hasRiders(): boolean {
    return this.markedStops.length > 0 || this.rides.length > 0 || this.alightings.length > 0;
  }
}
