import { metresBetween, type Leg, type Point } from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { NEAR_METRES, rideMsLeft, streetMsLeft } from './legProgress';
import { arrivalOf, departureOf, type Stage } from './stages';
import { wasFollowed, type Trail } from './trail';

/** A position, beside what was known before it. */
export interface Sighting {
  position: Point;
  now: number;
  trail: Trail;
}

/** A position that may be further off than this is not used. */
export const WORST_ACCURACY_METRES = 50;
export const ALIGHT_NOTICE_MS = 2 * MINUTE;
/** How far a position can move the start or the end of a journey. */
export const LEEWAY_MS = 20 * MINUTE;

const BRISK_METRES_PER_SECOND = 2;
/** Timetables are too rough between stops for a smaller lag to mean anything. */
const ON_TIME_MS = 2 * MINUTE;
const MOST_AHEAD_MS = 5 * MINUTE;
/** Finer steps would move the scheduled notifications at every position. */
const LATENESS_STEP_MS = 30_000;
const LAST_CALL_MS = 30_000;

function stopMetres({ vehicle }: Leg): number {
  return vehicle === 'train' ? 250 : 2 * WORST_ACCURACY_METRES;
}

/** Of two stops close together, the nearer one counts. */
export function isAtStop(position: Point, ride: Leg, end: 'from' | 'to'): boolean {
  const metres = metresBetween(position, ride[end]);
  const otherEnd = end === 'from' ? ride.to : ride.from;
  return metres <= Math.min(stopMetres(ride), metresBetween(position, otherEnd));
}

function walkingMetres(since: number, now: number): number {
  return (Math.max(0, now - since) / 1000) * BRISK_METRES_PER_SECOND;
}

/** Away from the ride's first stop, faster than anyone walks. */
export function isSpeedingAway({ position, now, trail: { fix } }: Sighting, ride: Leg): boolean {
  return (
    fix !== null &&
    metresBetween(fix, position) > 2 * WORST_ACCURACY_METRES + walkingMetres(fix.at, now) &&
    metresBetween(ride.from, position) > metresBetween(ride.from, fix)
  );
}

function isAtEnd({ position, now }: Sighting, ride: Leg): boolean {
  // A loop may pass its last stop on the way out.
  const msLeft = rideMsLeft(ride, position, now) ?? 0;
  return isAtStop(position, ride, 'to') && msLeft <= ALIGHT_NOTICE_MS;
}

/** How far behind its times the ride is if the rider is on it. Null away from its line. */
function lagOf({ position, now }: Sighting, ride: Leg): number | null {
  const msLeft = rideMsLeft(ride, position, now);
  return msLeft === null ? null : now + msLeft - arrivalOf(ride);
}

/** Further from the ride's last stop than a rider who got off at that time could have walked. */
function isShortOfEnd({ position, now }: Sighting, ride: Leg, since: number): boolean {
  return metresBetween(position, ride.to) > stopMetres(ride) + walkingMetres(since, now);
}

/** A vehicle may be diverted or held up, so it takes its stop to be rid of a passenger. */
function isStillAboard(sighting: Sighting, { leg, until }: Stage): boolean {
  const { now, trail } = sighting;
  if (now < until) return true;
  if (isAtEnd(sighting, leg) || lagOf(sighting, leg) === null) return false;

  const unseenSince = Math.max(until, (trail.fix?.at ?? -Infinity) + MINUTE);
  return isShortOfEnd(sighting, leg, unseenSince);
}

function isAlong(sighting: Sighting, { leg, until }: Stage): boolean {
  const { position, now } = sighting;

  return (
    now >= departureOf(leg) - ON_TIME_MS &&
    lagOf(sighting, leg) !== null &&
    !isAtStop(position, leg, 'from') &&
    !(now >= until && isAtEnd(sighting, leg))
  );
}

export function isSurelyAboard(sighting: Sighting, stage: Stage): boolean {
  const { now, trail } = sighting;
  const { kind, leg, rank, until } = stage;
  if (kind !== 'ride') return false;
  if (trail.boarded === rank && trail.reached === rank) return isStillAboard(sighting, stage);

  // After a gap, a fast pace may belong to a ride that is over.
  if (now >= until && !wasFollowed(trail, now) && !isShortOfEnd(sighting, leg, until)) return false;

  const tookPassengers = !leg.cancelled || leg.skips === 'to';
  return tookPassengers && isSpeedingAway(sighting, leg) && isAlong(sighting, stage);
}

/** The rider is about where the vehicle should be, or too far along to have walked. */
function seemsAboard(sighting: Sighting, stage: Stage): boolean {
  const { position, now, trail } = sighting;
  const { leg, rank, from, until } = stage;
  if (now < from || trail.reached > rank || leg.cancelled) return false;
  if (leg.staySeated && now < until && isAtStop(position, leg, 'from')) return true;

  const lag = lagOf(sighting, leg);
  if (lag === null || lag < -MOST_AHEAD_MS || !isAlong(sighting, stage)) return false;

  const reach = stopMetres(leg) + walkingMetres(from, now);
  return lag <= ON_TIME_MS || (leg.liveArr === null && metresBetween(leg.from, position) > reach);
}

/** Whether a rider in this stage could be at the position. `next` is the stage after it. */
export function fits(sighting: Sighting, stage: Stage, next: Stage | undefined): boolean {
  const { position, now, trail } = sighting;
  const { kind, leg, rank, until } = stage;

  switch (kind) {
    case 'leave': {
      const isAtStart = metresBetween(position, leg.from) <= WORST_ACCURACY_METRES + NEAR_METRES;
      return isAtStart && trail.reached === rank && now < until;
    }
    case 'street': {
      const isTimeToBoard =
        next?.kind === 'board' &&
        now >= next.until - LAST_CALL_MS &&
        isAtStop(position, next.leg, 'from');
      const isLongOver = next?.kind === 'arrived' && now >= until + LEEWAY_MS;
      return !isTimeToBoard && !isLongOver && streetMsLeft(leg, position) !== null;
    }
    case 'board':
      return isAtStop(position, leg, 'from');
    case 'ride':
      return seemsAboard(sighting, stage);
    case 'arrived':
      return isAtStop(position, leg, 'to');
  }
}

/** How far the position shows a ride to be from the server's times, where that matters. */
export function latenessOf(sighting: Sighting, ride: Leg, before: number): number {
  const lag = lagOf(sighting, ride);
  if (lag === null) return before;

  const isNearlyThere = arrivalOf(ride) + lag - sighting.now <= ALIGHT_NOTICE_MS;
  const matters = lag > ON_TIME_MS || (lag < 0 && isNearlyThere);
  const lateMs = matters ? Math.ceil(lag / LATENESS_STEP_MS) * LATENESS_STEP_MS : 0;
  // Time spent at the last stop is no delay.
  return isAtEnd(sighting, ride) ? Math.min(before, lateMs) : lateMs;
}
