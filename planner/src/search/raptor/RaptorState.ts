import { NONE, type Column, type StopIndex } from '../../timetable/layout';
import { NEVER } from '../clock';
import type { CallIndex, Schedule } from '../schedule/schedule';
import { IntList } from './IntList';
import type { StepIndex } from './PathTree';
import { RideBounds } from './RideBounds';
import { Labels } from './Labels';

const NO_ROUND = 0xff;

/** A search's labels. With a via there are two: for riders before it, and for riders past it. */
export class RaptorState {
  // By stop, and fixed during a search.
  readonly isVia: Uint8Array;
  readonly secondsToVia: Int32Array;
  readonly egressSeconds: Int32Array;
  /** No journey from the stop to the destination takes less time. */
  readonly lowerBounds: Int32Array;
  readonly fewestRides: RideBounds;

  // These outlast one start of a range: what a later start reached, an earlier one need not.
  /** By stop, arrivals by vehicle. Riders may walk on from these, unlike from `readyTimes`. */
  readonly arrivals = new Labels();
  /** By stop, when a rider can get on, with any transfer done. */
  readonly readyTimes = new Labels();
  /** By call, the first slot on which a rider has left it. */
  readonly riddenSlots = new Labels();
  /** By lane, the first slot into which a rider stayed seated. */
  readonly seatedSlots = new Labels();
  /** By slot, the first round that followed its continuations. */
  continuedInRound = new Uint8Array();

  /** In this round, riders are of no use whose time plus lower bound is greater. */
  latestEnd = NEVER;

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

  /** `next` is where riders go on once they pass the via, and null in the final state. */
  constructor(
    stopCount: number,
    readonly next: RaptorState | null,
  ) {
    this.isVia = new Uint8Array(stopCount);
    this.secondsToVia = new Int32Array(stopCount);
    this.egressSeconds = new Int32Array(stopCount);
    this.lowerBounds = new Int32Array(stopCount);
    this.fewestRides = new RideBounds(stopCount);

    this.markedStops.reserve(stopCount);
    this.reachedStops.reserve(stopCount);
    this.markedAfter = new Int32Array(stopCount).fill(NONE);
    this.formerReadyTimes = new Int32Array(stopCount);
    this.reachedAfter = new Int32Array(stopCount).fill(NONE);
    this.reachedAtCall = new Int32Array(stopCount);
  }

  clearPlaces(): void {
    this.isVia.fill(0);
    this.secondsToVia.fill(NEVER);
    this.egressSeconds.fill(NEVER);
    this.lowerBounds.fill(NEVER);
  }

  clearLabels({ stopCount, lanes, calls, slots }: Schedule): void {
    this.arrivals.reset(stopCount);
    this.readyTimes.reset(stopCount);
    this.riddenSlots.reset(calls.stop.length);
    this.seatedSlots.reset(lanes.line.length);

    if (this.continuedInRound.length < slots.run.length)
      this.continuedInRound = new Uint8Array(slots.run.length);
    this.continuedInRound.fill(NO_ROUND);

    // A search that was stopped leaves its riders behind.
    this.unmarkStops();
    this.rides.length = this.alightings.length = 0;
  }

  mark(stop: StopIndex, after: StepIndex, formerReadyTime: number): void {
    const { markedStops, markedAfter } = this;
    if (markedAfter[stop] === NONE) {
      markedStops.items[markedStops.length++] = stop;
      this.formerReadyTimes[stop] = formerReadyTime;
    }
    markedAfter[stop] = after;
  }

  unmarkStops(): void {
    const { markedStops, markedAfter } = this;
    for (let at = 0; at < markedStops.length; at++) markedAfter[markedStops.items[at]] = NONE;
    markedStops.length = 0;
  }

  hasRiders(): boolean {
    return this.markedStops.length > 0 || this.rides.length > 0 || this.alightings.length > 0;
  }
}
