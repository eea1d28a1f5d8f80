import type { ChangeRules, ChangeTable, StopLink } from '../ChangeRules';
import type { Schedule } from '../schedule/schedule';
import type { Stage } from './Stage';
import type { Trail } from './Trail';

/** A stop where a journey may begin. */
export interface Entrance extends StopLink {
  stage: Stage;
  /** The way to the stop leads over the via point. */
  passesVia: boolean;
}

/** One request on one schedule. Its times count from the schedule's zero. */
export interface Search {
  schedule: Schedule;
  changes: ChangeRules;
  changeTable: ChangeTable;
  /** One, or two with a via. */
  stages: Stage[];
  entrances: Entrance[];
  /** The stops where a journey may end, in any stage. */
  lastStops: readonly StopLink[];
  /** The ways from the via point back to stops. */
  fromVia: readonly StopLink[];
  maxRides: number;
  avoid: number;
  /** Taxi-bus pickups lie between these. Only one of the two binds, by the direction. */
  firstPickup: number;
  lastPickup: number;

  trail: Trail;
  /** One bit for each call at which someone waits. */
  markedCalls: Int32Array;
  /** How many rides the riders have taken, counting the one that they are on. */
  round: number;
  /** By its number of rides, the latest end at which a journey is still worth showing. */
  latestEnds: Int32Array;
}
