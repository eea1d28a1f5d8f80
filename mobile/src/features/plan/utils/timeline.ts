import {
  changesOf,
  expectedArrival,
  expectedDeparture,
  isRide,
  shownTime,
  type CallEvent,
  type Change,
  type Leg,
  type Place,
} from '@halto/contract';

/** A place on the journey, with the time of leaving or reaching it. */
export interface Waypoint {
  kind: 'waypoint';
  leg: Leg;
  isLeft: boolean;
  /** Decides which way the time is rounded. */
  event: CallEvent;
  place: Place;
  planned: string;
  live: string | null;
  platform?: string | null;
  formerPlatform?: string;
}

export type TimelineEntry =
  Waypoint | { kind: 'street' | 'ride'; leg: Leg } | { kind: 'change'; leg: Leg; change?: Change };

function departureOf(leg: Leg): Waypoint {
  const { from: place, plannedDep: planned, liveDep: live, platform, formerPlatform } = leg;
  return {
    kind: 'waypoint',
    leg,
    isLeft: true,
    event: 'departure',
    place,
    planned,
    live,
    platform,
    formerPlatform,
  };
}

function arrivalOf(leg: Leg, event: CallEvent = 'arrival'): Waypoint {
  const { to: place, plannedArr: planned, liveArr: live } = leg;
  const { arrivalPlatform: platform, formerArrivalPlatform: formerPlatform } = leg;
  return {
    kind: 'waypoint',
    leg,
    isLeft: false,
    event,
    place,
    planned,
    live,
    platform,
    formerPlatform,
  };
}

/** Arriving 08:10:20 to leave 08:10:40 works, yet would read 08:11 and then 08:10. */
function wouldReadBackwards({ off, onto }: Change): boolean {
  const pairs = [
    [off.plannedArr, onto.plannedDep],
    [expectedArrival(off), expectedDeparture(onto)],
  ];

  return pairs.some(
    ([arrives, leaves]) =>
      Date.parse(arrives) <= Date.parse(leaves) &&
      shownTime(arrives, 'arrival') > shownTime(leaves, 'departure'),
  );
}

function rideEntries(leg: Leg, next: Leg | undefined, changes: Change[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [departureOf(leg), { kind: 'ride', leg }];

  const change = changes.find(({ onto }) => onto === leg);
  const needsFallback = leg.cancelled && leg.ifMissed !== undefined;
  if (change || needsFallback) entries.unshift({ kind: 'change', leg, change });

  const roundsDown = changes.some(after => after.off === leg && wouldReadBackwards(after));
  // A rider who stays seated passes the stop once. Two rounded times there could run backwards.
  if (!next?.staySeated) entries.push(arrivalOf(leg, roundsDown ? 'departure' : 'arrival'));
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
      ? rideEntries(leg, legs[index + 1], changes)
      : streetEntries(leg, legs[index - 1], legs[index + 1]),
  );
}
