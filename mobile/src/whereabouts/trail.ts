import { expectedArrival, isRide, type Journey, type Leg, type Point } from '@halto/contract';
import { rideAfter, ridesBefore } from './rides';
import { departureOf, rankOfRide, stagesOf } from './stages';

/** All that is known at one moment. Times are milliseconds on the server's clock. */
export interface Moment {
  journey: Journey;
  now: number;
  /** Only a fresh and sharp one. */
  position: Point | null;
}

export type Fix = Point & { at: number };

/** What one moment leaves for the next, as plain data. It names stages by their rank. */
export interface Trail {
  /** The clock never puts the rider before this stage. */
  reached: number;
  /** The last ride that they were surely on. No position puts them before it. */
  boarded: number | null;
  /** How far their position showed that ride to be behind its times. Negative if ahead. */
  lateMs: number;
  setOffAt: number | null;
  isLeftBehind: boolean;
  /** They knew that their next ride was lost before it was time to go to it. */
  wasForewarned: boolean;
  /** A position of about a minute ago, to tell a vehicle's pace from a walker's. */
  fix: Fix | null;
}

export const NO_TRAIL: Trail = {
  reached: 0,
  boarded: null,
  lateMs: 0,
  setOffAt: null,
  isLeftBehind: false,
  wasForewarned: false,
  fix: null,
};

const FOLLOWED_MS = 90_000;

/** The positions have had no gap in which a stage could have passed unseen. */
export function wasFollowed({ fix }: Trail, now: number): boolean {
  return fix !== null && now - fix.at <= FOLLOWED_MS;
}

type Times = Pick<Leg, 'plannedDep' | 'liveDep' | 'plannedArr' | 'liveArr'>;

function moved<Call extends Times>(call: Call, ms: number): Call {
  const later = (instant: string): string => new Date(Date.parse(instant) + ms).toISOString();
  return {
    ...call,
    liveDep: later(call.liveDep ?? call.plannedDep),
    liveArr: later(call.liveArr ?? call.plannedArr),
  };
}

/** Moves a leg in time, and all that follows from it up to the next boarding. */
function movedFrom(legs: Leg[], first: Leg, ms: number): Leg[] {
  if (ms === 0) return legs;

  let next = rideAfter(legs, first);
  while (next?.staySeated) next = rideAfter(legs, next);
  const end = next?.index ?? legs.length;

  return legs.map(leg =>
    leg.index < first.index || leg.index >= end
      ? leg
      : {
          ...moved(leg, ms),
          intermediateStops: leg.intermediateStops?.map(call => moved(call, ms)),
        },
  );
}

/** The journey's times, put right by when the rider set off and how late their vehicle was seen. */
export function asTravelled(journey: Journey, { setOffAt, boarded, lateMs }: Trail): Journey {
  let { legs } = journey;
  if (setOffAt !== null && !isRide(legs[0]))
    legs = movedFrom(legs, legs[0], Math.min(0, setOffAt - departureOf(legs[0])));

  const ride = stagesOf(legs).find(stage => stage.rank === boarded)?.leg;
  if (ride) legs = movedFrom(legs, ride, lateMs);

  return { ...journey, legs, arriveAt: expectedArrival(legs[legs.length - 1]) };
}

/** The trail of a rider who says that they are on this ride. */
export function trailAboard({ legs }: Journey, ride: Leg, trail: Trail): Trail {
  const rank = rankOfRide(ridesBefore(legs, ride).length);
  const lateMs = trail.boarded === rank ? trail.lateMs : 0;
  return { ...trail, reached: rank, boarded: rank, lateMs, isLeftBehind: false };
}

/** What still holds of a trail on another journey: all up to the first ride that differs. */
export function trailOnto(other: Journey, own: Journey, trail: Trail): Trail {
  const ridden = own.legs.filter(isRide);
  const rides = other.legs.filter(isRide);
  const parting = rides.findIndex((ride, index) => ride.runId !== ridden.at(index)?.runId);
  const shared = parting < 0 ? rides.length : parting;
  if (shared === 0) return NO_TRAIL;

  const limit = rankOfRide(shared) - 1;
  const ride = (trail.boarded ?? 0) > limit ? { boarded: null, lateMs: 0 } : {};
  const reached = Math.min(trail.reached, limit);
  return { ...trail, ...ride, reached, isLeftBehind: false, wasForewarned: false };
}
