import {
  changesOf,
  isRide,
  type CallEvent,
  type Change,
  type Leg,
  type Place,
} from '@halto/contract';

/** A place on the journey, with the time of leaving or reaching it. */
export interface Waypoint {
  kind: 'waypoint';
  leg: Leg;
  event: CallEvent;
  place: Place;
  planned: string;
  live: string | null;
  platform?: string | null;
  formerPlatform?: string;
}

export type TimelineEntry =
  Waypoint | { kind: 'street' | 'ride'; leg: Leg } | { kind: 'change'; leg: Leg; change: Change };

function departureOf(leg: Leg): Waypoint {
  const { from: place, plannedDep: planned, liveDep: live, platform, formerPlatform } = leg;
  return {
    kind: 'waypoint',
    leg,
    event: 'departure',
    place,
    planned,
    live,
    platform,
    formerPlatform,
  };
}

function arrivalOf(leg: Leg): Waypoint {
  const { to: place, plannedArr: planned, liveArr: live } = leg;
  const { arrivalPlatform: platform, formerArrivalPlatform: formerPlatform } = leg;
  return {
    kind: 'waypoint',
    leg,
    event: 'arrival',
    place,
    planned,
    live,
    platform,
    formerPlatform,
  };
}

function rideEntries(leg: Leg, next: Leg | undefined, change: Change | undefined): TimelineEntry[] {
  const entries: TimelineEntry[] = [departureOf(leg), { kind: 'ride', leg }];

  if (change) entries.unshift({ kind: 'change', leg, change });
  // A rider who stays seated passes the stop once. Two rounded times there could run backwards.
  if (!next?.staySeated) entries.push(arrivalOf(leg));
  return entries;
}

/** A ride brings its own two waypoints, so a street leg adds only those that no ride has. */
function streetEntries(
  leg: Leg,
  previous: Leg | undefined,
  next: Leg | undefined,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [{ kind: 'street', leg }];

  if (!previous || !isRide(previous)) entries.unshift(departureOf(leg));
  if (!next) entries.push(arrivalOf(leg));
  return entries;
}

export function timelineOf(legs: readonly Leg[]): TimelineEntry[] {
  const changes = changesOf(legs);

  return legs.flatMap((leg, index) =>
    isRide(leg)
      ? rideEntries(
          leg,
          legs[index + 1],
          changes.find(change => change.onto === leg),
        )
      : streetEntries(leg, legs[index - 1], legs[index + 1]),
  );
}
