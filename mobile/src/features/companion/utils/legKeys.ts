import { isRide, type Leg } from '@halto/contract';

/** Names a leg across refreshes. Its index will not do: a changed platform can add a walk. */
export function legKey(legs: readonly Leg[], leg: Leg): string {
  const ridesBefore = legs.slice(0, leg.index).filter(isRide);
  if (isRide(leg)) return `ride-${ridesBefore.length}`;

  return `street-${ridesBefore.length}-${leg.index - (ridesBefore.at(-1)?.index ?? -1)}`;
}
