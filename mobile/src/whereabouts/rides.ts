import { changesOf, isRide, spareSeconds, type Leg } from '@halto/contract';

export function ridesBefore(legs: readonly Leg[], leg: Leg): Leg[] {
  return legs.slice(0, leg.index).filter(isRide);
}

export function rideAfter(legs: readonly Leg[], leg: Leg): Leg | undefined {
  return legs.slice(leg.index + 1).find(isRide);
}

/** The first leg of the way to `leg`, from the ride before it or from the start. */
export function approachTo(legs: readonly Leg[], leg: Leg): Leg {
  return legs[(ridesBefore(legs, leg).at(-1)?.index ?? -1) + 1];
}

/** The run that a ride's vehicle goes on as, for a rider who stays seated. */
export function continuationOf(legs: readonly Leg[], ride: Leg): Leg | undefined {
  const next = rideAfter(legs, ride);
  return next?.staySeated && !next.cancelled ? next : undefined;
}

/** The rides that are cancelled, or leave before the rider's vehicle is in. */
export function lostRides(legs: readonly Leg[]): Leg[] {
  const gone = changesOf(legs).filter(change => spareSeconds({ ...change, walkSeconds: 0 }) < 0);
  return legs.filter(leg => leg.cancelled || gone.some(change => change.onto === leg));
}

/** Names a leg across refreshes. Its index will not do: a changed platform can add a walk. */
export function legKey(legs: readonly Leg[], leg: Leg): string {
  const rides = ridesBefore(legs, leg).length;
  if (isRide(leg)) return `ride-${rides}`;

  return `street-${rides}-${leg.index - approachTo(legs, leg).index + 1}`;
}
