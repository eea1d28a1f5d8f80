import {
  expectedArrival,
  isRide,
  metresBetween,
  MOST_SECONDS_OFF_TIME,
  type Leg,
  type OnwardQuery,
  type Place,
  type Point,
} from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { myLocation } from '../utils/places';
import { approachTo, ridesBefore } from './rides';
import { WORST_ACCURACY_METRES } from './sightings';
import { arrivalOf, departureOf, rankOfRide } from './stages';
import { NO_TRAIL, trailAboard, type Trail } from './trail';
import type { Whereabouts } from './whereabouts';

/** Where a search for another way begins. The legs before `leg` are behind the rider. */
export type Start =
  | { kind: 'notSetOff' | 'aboard'; leg: Leg }
  | {
      kind: 'onFoot';
      leg: Leg;
      place: Place;
      /** When they will be there, for a rider who by the clock is still on the way to it. */
      at: number;
    };

/** For so long around a ride, a rider may be on it although the clock says otherwise. */
const MAY_BE_ABOARD_MS = { before: 3 * MINUTE, after: 10 * MINUTE };
/** A rider whose journey is further off than this has no wish to leave now. */
const SOON_MS = 60 * MINUTE;

function placeAt(position: Point, legs: readonly Leg[]): Place {
  const [nearest] = legs
    .flatMap(leg => [leg.from, ...(leg.intermediateStops ?? []), leg.to])
    .filter(
      place => place.kind === 'stop' && metresBetween(position, place) <= WORST_ACCURACY_METRES,
    )
    .sort((one, other) => metresBetween(position, one) - metresBetween(position, other));

  return nearest ?? myLocation(position);
}

/** Where the rider is if they are on no vehicle. */
function onFoot({
  journey: { legs },
  now,
  position,
  stage,
  ride,
  lost,
  trail,
}: Whereabouts): Start {
  const { kind, leg, from } = stage;
  const here = { kind: 'onFoot', leg, at: now } as const;
  const approach = approachTo(legs, leg);

  const wasSeenLeft = trail.isLeftBehind && ride && (trail.fix?.at ?? 0) >= departureOf(ride);
  const seenAt = position ?? (wasSeenLeft ? trail.fix : null);
  if (seenAt) return { ...here, place: placeAt(seenAt, legs) };
  if (kind === 'ride') {
    const passed = leg.intermediateStops?.filter(
      call => !call.skipped && Date.parse(expectedArrival(call)) <= now,
    );
    // A run that is called off on the way puts its passengers down.
    return { ...here, place: (leg.cancelled && !leg.skips && passed?.at(-1)) || leg.from };
  }
  if (ride === lost && trail.wasForewarned) return { ...here, leg: approach, place: approach.from };
  if (kind === 'leave' || (kind === 'street' && now < from + MINUTE))
    return { ...here, place: leg.from };

  const walk = kind === 'board' ? legs.slice(approach.index, leg.index).at(-1) : leg;
  const at = walk ? Math.max(now, arrivalOf(walk)) : now;
  return { ...here, place: walk?.to ?? leg.from, at };
}

/** The ride that a rider may be on if the guess that they are on foot is wrong. */
function rideInDoubt({ journey, now, state, stage, ride }: Whereabouts): Leg | undefined {
  if (state === 'leftBehind') return ride;

  const hasEnded = stage.kind === 'arrived' && isRide(stage.leg);
  const last = hasEnded ? stage.leg : ridesBefore(journey.legs, stage.leg).at(-1);
  if (last && now <= arrivalOf(last) + MAY_BE_ABOARD_MS.after) return last;

  const runs = ride && (!ride.cancelled || ride.skips === 'to');
  return runs && now >= departureOf(ride) - MAY_BE_ABOARD_MS.before ? ride : undefined;
}

/** The best guess first, and then what the rider may correct it to. */
export function startsOf(whereabouts: Whereabouts): Start[] {
  const { journey, state, stage, position } = whereabouts;
  const { leg } = stage;
  const walking = onFoot(whereabouts);
  const notSetOff: Start = { kind: 'notSetOff', leg: journey.legs[0] };

  if (state === 'aboard')
    return leg.cancelled && !leg.skips ? [walking] : [{ kind: 'aboard', leg }, walking];

  if (state === 'notSetOff') {
    const isElsewhere = position && metresBetween(position, leg.from) > WORST_ACCURACY_METRES;
    if (isElsewhere) return [notSetOff, walking];

    const { ride, now } = whereabouts;
    const mayBeAtStop = !position && ride && ride !== leg;
    return mayBeAtStop
      ? [notSetOff, { kind: 'onFoot', leg: ride, place: ride.from, at: now }]
      : [notSetOff];
  }

  const doubtful = rideInDoubt(whereabouts);
  const starts: Start[] = doubtful ? [walking, { kind: 'aboard', leg: doubtful }] : [walking];
  return stage.rank < rankOfRide(0) && state === 'onFoot' ? [...starts, notSetOff] : starts;
}

/** How late the position has shown this ride to be. */
function lateMsOn({ journey, trail }: Whereabouts, ride: Leg): number {
  return trailAboard(journey, ride, trail).lateMs;
}

/** What the server needs to know of a start, besides its leg. */
export function onwardQueryOf(whereabouts: Whereabouts, start: Start): OnwardQuery {
  const { journey, now } = whereabouts;
  if (start.kind === 'onFoot')
    return {
      from: start.place.id,
      at: start.at > now ? new Date(start.at).toISOString() : undefined,
    };

  if (start.kind === 'notSetOff') {
    const isFarOff = Date.parse(journey.departAt) - now > SOON_MS;
    return { from: start.leg.from.id, at: isFarOff ? journey.departAt : undefined };
  }
  // A vehicle that is ahead of its time may yet wait, so no change is built on that.
  const lateMs = lateMsOn(whereabouts, start.leg);
  return lateMs > 0 ? { lateSeconds: Math.min(lateMs / 1000, MOST_SECONDS_OFF_TIME) } : {};
}

/** The trail with which the rider takes up a way that was found from `start`. */
export function trailFrom(whereabouts: Whereabouts, { kind, leg }: Start): Trail {
  if (kind !== 'aboard') return NO_TRAIL;

  const aboard = { reached: rankOfRide(0), boarded: rankOfRide(0) };
  return { ...NO_TRAIL, ...aboard, lateMs: lateMsOn(whereabouts, leg), fix: whereabouts.trail.fix };
}
