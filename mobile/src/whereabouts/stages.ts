import { expectedArrival, expectedDeparture, isRide, type Leg } from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';

/**
 * A stretch of time in which the rider does one thing. Each ends where the next begins:
 *
 *     kind   leave | street | board | ride | street | board | ride | street | arrived
 *     rank       0 |      1 |    98 |   99 |    101 |   198 |  199 |    201 |     298
 */
export interface Stage {
  kind: 'leave' | 'street' | 'board' | 'ride' | 'arrived';
  leg: Leg;
  /** Orders the stages, and stays the same when a changed platform adds or drops a walk. */
  rank: number;
  /** Milliseconds on the server's clock. */
  from: number;
  until: number;
}

const RANKS_PER_RIDE = 100;
const RANKS = { leave: 0, board: 98, arrived: 98, ride: 99 };

// Timetables in whole minutes have rides that take no time, and those need their cues too.
const SHORTEST_STAGE_MS = 10_000;
/** This long before a ride leaves, it is time to board even if the walk to it is not over. */
const BOARDING_MS = MINUTE;

export const departureOf = (leg: Leg): number => Date.parse(expectedDeparture(leg));
export const arrivalOf = (leg: Leg): number => Date.parse(expectedArrival(leg));

export function rankOfRide(ridesBefore: number): number {
  return ridesBefore * RANKS_PER_RIDE + RANKS.ride;
}

/** Ends each stage where the next begins, and gives each a moment at least. */
export function joined(stages: readonly Omit<Stage, 'until'>[]): Stage[] {
  const chain: Stage[] = [];

  for (const stage of stages) {
    const previous = chain.at(-1);
    const from = Math.max(stage.from, (previous?.from ?? -Infinity) + SHORTEST_STAGE_MS);
    if (previous) previous.until = from;
    chain.push({ ...stage, from, until: Infinity });
  }
  return chain;
}

/** The whole journey, for a rider who keeps to its times. */
export function stagesOf(legs: readonly Leg[]): Stage[] {
  const stages: Omit<Stage, 'until'>[] = [];
  let rides = 0;
  let streets = 0;

  function add(kind: Stage['kind'], leg: Leg, from: number): void {
    const rank = rides * RANKS_PER_RIDE + (kind === 'street' ? ++streets : RANKS[kind]);
    stages.push({ kind, leg, rank, from });
  }

  for (const leg of legs) {
    const previous = leg.index > 0 ? legs[leg.index - 1] : undefined;
    const reached = previous ? arrivalOf(previous) : -Infinity;
    const leaves = departureOf(leg);

    if (!isRide(leg)) {
      if (!previous) add('leave', leg, reached);
      add('street', leg, previous ? reached : leaves);
      continue;
    }
    const isWalkedTo = previous && !isRide(previous);
    const boardsFrom = isWalkedTo ? Math.min(reached, leaves - BOARDING_MS) : reached;
    if (!leg.staySeated) add('board', leg, boardsFrom);
    add('ride', leg, leg.staySeated ? reached : leaves);
    rides += 1;
    streets = 0;
  }

  const last = legs[legs.length - 1];
  add('arrived', last, arrivalOf(last));
  return joined(stages);
}
