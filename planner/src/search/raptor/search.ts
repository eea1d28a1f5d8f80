import type { Span } from '../request';
import type { CallIndex, Schedule } from '../schedule/schedule';
import type { StopLink, TransferTable, TransferTimes } from '../TransferTimes';
import type { PathTree } from './PathTree';
import type { RaptorState } from './RaptorState';
import type { BitSorter } from './BitSorter';

/** A stop where a journey may begin. */
export interface Access extends StopLink {
  state: RaptorState;
  /** The way to the stop leads over the via point. */
  passesVia: boolean;
}

/** One request on one schedule. Its times count from the schedule's zero. */
export interface Search {
  schedule: Schedule;
  transferTimes: TransferTimes;
  transferTable: TransferTable;
  /** One, or two with a via. */
  states: RaptorState[];
  accesses: Access[];
  /** The stops where a journey may end, before the via or past it. */
  egresses: readonly StopLink[];
  /** The ways from the via point back to stops. */
  fromVia: readonly StopLink[];
  /** The calls at the via's stops. */
  viaCalls: readonly CallIndex[];
  maxRides: number;
  avoid: number;
  /** Taxi-bus pickups lie between these. Only one of the two binds, by the direction. */
  firstPickup: number;
  lastPickup: number;
  limits: Span;
  shouldStop: (() => boolean) | undefined;

  tree: PathTree;
  /** The calls at which someone waits. */
  markedCalls: BitSorter;
  /** How many rides the riders have taken, counting the one that they are on. */
  round: number;
  /** By its number of rides, the latest end at which a journey is still worth showing. It never rises. */
  latestEnds: Int32Array;
}
