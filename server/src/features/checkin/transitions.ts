import { tripDeadline, type CheckOut, type DisputeReason, type Sighting } from '@halto/contract';
import { addMinutes, clamp, isWithinInterval, max } from 'date-fns';
import type { StopDirectory, TariffStop } from './stops';
import type { TripRow } from './tables';

/** The app follows the server's clock, so its times are never further out than this. */
const CLOCK_SLACK_MINUTES = 5;

interface TripContext {
  stops: StopDirectory;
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

/** A stop with platforms in two zones adds none if the trip has touched either. */
function withZoneOf(stop: TariffStop, zones: string[]): string[] {
  const isKnown = stop.zones.some(zone => zones.includes(zone));
  return isKnown ? zones : [...zones, ...stop.zones.slice(0, 1)];
}

function reach(trip: TripRow, stop: TariffStop, at: Date): TripRow {
  if (stop.place.id === trip.lastPlace.id) return trip;

  const zones = withZoneOf(stop, trip.zones);
  return { ...trip, zones, lastPlace: stop.place, lastSeenAt: at, exemption: null };
}

function dispute(trip: TripRow, disputeReason: DisputeReason, endAt: Date): TripRow {
  return { ...trip, status: 'disputed', disputeReason, endAt };
}

function end(trip: TripRow, endAt: Date | null): TripRow {
  return { ...trip, status: 'ended', disputeReason: null, endAt };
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
    const isNews = stop && at && at >= soFar.lastSeenAt && at <= tripDeadline(trip.startAt);
    return isNews ? reach(soFar, stop, at) : soFar;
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

  const arrived = reach(trip, stop, at);
  return stop.zones.length > 0 ? end(arrived, at) : dispute(arrived, 'outside_area', at);
}

/** Staff name the end stop, or none for no charge. The hours of not knowing are never charged. */
export function afterSettling(trip: TripRow, stop: TariffStop | null): TripRow {
  const endAt = trip.disputeReason === 'timed_out' ? trip.lastSeenAt : trip.endAt;
  if (!stop) return { ...end(trip, endAt), exemption: 'waived' };
  if (stop.place.id === trip.lastPlace.id) return end(trip, endAt);

  // Zones that the phone entered after this stop's own were no part of the trip.
  const arrived = reach(trip, stop, trip.lastSeenAt);
  const zoneCount = arrived.zones.findIndex(zone => stop.zones.includes(zone)) + 1;
  return { ...end(arrived, endAt), zones: arrived.zones.slice(0, zoneCount) };
}
