import {
  metresBetween,
  tripDeadline,
  type CheckOut,
  type DisputeReason,
  type Place,
  type Sighting,
} from '@halto/contract';
import { explainHops, fewestZonesBetween, type Hop, type RideMade } from '@halto/planner';
import { addMinutes, clamp, isWithinInterval, max } from 'date-fns';
import { ApiError } from '../../errors';
import { firstHalt, haltAt, hopsAfter, hopsOf, type Matching } from './hops';
import type { TariffStop } from './stops';
import type { TripRow } from './tables';

/** The app follows the server's clock, so its times are never further out than this. */
const CLOCK_SLACK_MINUTES = 5;

interface TripContext extends Matching {
  now: Date;
}

/** Null for a time that cannot be true. */
function plausibleTime(claimed: string, { startAt }: TripRow, now: Date): Date | null {
  const isPossible = isWithinInterval(claimed, {
    start: addMinutes(startAt, -CLOCK_SLACK_MINUTES),
    end: addMinutes(now, CLOCK_SLACK_MINUTES),
  });
  return isPossible ? clamp(claimed, { start: startAt, end: now }) : null;
}

function note(
  matching: Matching,
  trip: TripRow,
  { place }: TariffStop,
  { at, ...how }: Omit<Sighting, 'stopId' | 'at'> & { at: Date },
): TripRow {
  const hops = hopsAfter(matching, trip, haltAt(place, at), how);
  return { ...trip, hops, lastPlace: how.leaving ? trip.lastPlace : place, lastSeenAt: at };
}

function dispute(trip: TripRow, disputeReason: DisputeReason, endAt: Date): TripRow {
  return { ...trip, status: 'disputed', disputeReason, endAt };
}

/** The trip ends where its last ride does, and the stops on the way are forgotten. */
function end({ stops }: Matching, trip: TripRow, rides: RideMade[]): TripRow {
  const last = rides.at(-1);
  const endAt = last ? new Date(Math.max(last.start, last.end)) : trip.startAt;

  return {
    ...trip,
    status: 'ended',
    disputeReason: null,
    hops: null,
    rides: rides.map(ride => ({ start: ride.start, end: ride.end, zones: ride.zones })),
    lastPlace: last ? (stops.find(last.stopId)?.place ?? trip.lastPlace) : trip.startPlace,
    lastSeenAt: endAt,
    endAt,
    exemption: last ? null : 'no_ride',
  };
}

/** A trip that timed out still hears from its phone, which may only have lacked a signal. */
function awaitsPhone({ status, disputeReason }: TripRow): boolean {
  return status === 'active' || disputeReason === 'timed_out';
}

/** Leaves out what was heard before, cannot be true, or came after the trip's deadline. */
export function afterSightings(
  trip: TripRow,
  sightings: Sighting[],
  context: TripContext,
): TripRow {
  if (!awaitsPhone(trip)) return trip;

  return sightings.reduce((soFar, sighting) => {
    const stop = context.stops.find(sighting.stopId);
    const at = plausibleTime(sighting.at, trip, context.now);
    if (!stop || !at || at > tripDeadline(trip.startAt)) return soFar;

    return at >= soFar.lastSeenAt ? note(context, soFar, stop, { ...sighting, at }) : soFar;
  }, trip);
}

/** Whatever is in doubt goes to staff, and is never guessed at the rider's cost. */
export function afterCheckOut(before: TripRow, checkOut: CheckOut, context: TripContext): TripRow {
  if (!awaitsPhone(before)) return before;

  const trip = afterSightings(before, checkOut.sightings ?? [], context);
  const plausible = plausibleTime(checkOut.at, trip, context.now);
  const at = max([plausible ?? context.now, trip.lastSeenAt]);
  const deadline = tripDeadline(trip.startAt);
  if (at > deadline) return dispute(trip, 'timed_out', deadline);

  const stop = checkOut.stopId === null ? null : context.stops.find(checkOut.stopId);
  if (!stop || !plausible) return dispute(trip, 'end_unknown', at);

  // With no report at all, the phone saw nothing of the way.
  const unseenSeconds = trip.hops?.length === 0 ? Infinity : 0;
  const isThere = stop.place.id === trip.lastPlace.id;
  const arrived = isThere ? trip : note(context, trip, stop, { at, unseenSeconds });
  return afterLastStop(arrived, { ...context, now: at });
}

/** Ends a trip with the rides that the timetable explains. */
export function afterLastStop(trip: TripRow, context: TripContext): TripRow {
  const { rides, isInDoubt } = explainHops(firstHalt(trip), hopsOf(context, trip));

  if (rides.some(ride => ride.leavesTariff)) return dispute(trip, 'outside_area', context.now);
  if (!isInDoubt) return end(context, trip, rides);

  const isInArea = context.stops.find(trip.lastPlace.id)?.inArea ?? true;
  return dispute(trip, isInArea ? 'end_unknown' : 'outside_area', context.now);
}

/** Those up to the last halt at a stop, or up to the hop that passed it. */
function hopsUpTo(place: Place, hops: Hop[]): Hop[] {
  const reaching = hops.findLastIndex(({ to }) => to?.stopId === place.id);
  if (reaching >= 0) return hops.slice(0, reaching + 1);

  const passing = hops.findLastIndex(
    ({ from, to }) =>
      to && [from, to].every(halt => metresBetween(halt, place) < metresBetween(from, to)),
  );
  return passing >= 0 ? hops.slice(0, passing) : hops;
}

/**
 * Staff name the end stop, or none for no charge. What no run explains of the way there costs the
 * fewest zones that it can, and no time.
 */
export function afterSettling(trip: TripRow, stop: TariffStop | null, matching: Matching): TripRow {
  const { tariff, timetable } = matching.region;
  if (!stop || !tariff) {
    const { lastPlace, lastSeenAt } = trip;
    return {
      ...end(matching, trip, []),
      lastPlace,
      lastSeenAt,
      endAt: lastSeenAt,
      exemption: 'waived',
    };
  }

  const { rides } = explainHops(firstHalt(trip), hopsUpTo(stop.place, hopsOf(matching, trip)));
  const explained = end(matching, trip, rides);
  if (explained.lastPlace.id === stop.place.id) {
    const wasLongDistance = rides.length > 0 && rides.every(ride => ride.zones.length === 0);
    return wasLongDistance ? { ...explained, exemption: 'waived' } : explained;
  }

  const from = matching.stops.find(explained.lastPlace.id)?.platforms ?? [];
  const zones = fewestZonesBetween(tariff, timetable, from, stop.platforms);
  if (!zones) {
    const message = `No line leads from ${explained.lastPlace.name} to ${stop.place.name} within the tariff area.`;
    throw new ApiError(422, 'outside_tariff_area', message);
  }

  const at = explained.lastSeenAt.getTime();
  const rest = { start: at, end: at, zones, stopId: stop.place.id, leavesTariff: false };
  return end(matching, trip, [...rides, rest]);
}
