import type { RoutingPreferences } from '@halto/contract';
import { resolvePlace } from '../../places/resolvePlace';
import type { Ride, Rides } from '../../search';
import { findAccessEgress } from '../accessEgress';
import type { JourneyEnds } from '../legs/streetLegs';
import { resolveRequest, type PlanningContext } from '../request';
import { alightingCall, boardingCall, callsOfRide } from '../rideCalls';
import { timedWay } from '../streetWays';

/** A journey's rides, with the places that they join and the ways to those. */
export interface Itinerary extends Rides {
  ends: JourneyEnds;
}

/** Whether a rider at the stop of a ride has yet to pass the via. */
export function isViaAhead(
  context: PlanningContext,
  { ends, rides, ridesBeforeVia }: Itinerary,
  index: number,
): boolean {
  const { via } = ends.request;
  if (!via) return false;
  if (via.group === null) return (ridesBeforeVia ?? 0) > index;

  const passed = rides.slice(0, index).flatMap(ride => callsOfRide(context, ride));
  return passed.every(({ stop }) => context.timetable.stops[stop].group !== via.group);
}

/** What is left from a ride on, as a journey of its own that starts at that ride's stop. */
export function fromRide(context: PlanningContext, itinerary: Itinerary, index: number): Itinerary {
  const { timetable } = context;
  const { request, accessEgress } = itinerary.ends;
  const [first, ...later] = itinerary.rides.slice(index);

  const { stop } = boardingCall(context, first);
  const from = resolvePlace(timetable, timetable.stops[stop].id);
  const noWay = timedWay(
    { metres: 0, estimated: false, stepFree: null },
    'walk',
    request.preferences,
  );
  const keepsVia = isViaAhead(context, itinerary, index) && request.via?.group !== from.group;

  return {
    ends: {
      request: {
        from,
        via: keepsVia ? request.via : null,
        to: request.to,
        preferences: afterRiding(request.preferences),
      },
      accessEgress: {
        ...accessEgress,
        access: new Map([[stop, noWay]]),
        via: keepsVia ? accessEgress.via : null,
      },
    },
    rides: [{ ...first, seated: false }, ...later],
    ridesBeforeVia:
      keepsVia && itinerary.ridesBeforeVia !== null ? itinerary.ridesBeforeVia - index : null,
  };
}

/** A bike that does not come on board is left at the first stop. */
export function afterRiding(preferences: RoutingPreferences): RoutingPreferences {
  if (preferences.bikeCarriage) return preferences;
  return { ...preferences, modes: preferences.modes.filter(mode => mode !== 'bike') };
}

/** The rides before an index stay, and a way on takes the place of the others. */
export function withWayOn(itinerary: Itinerary, index: number, wayOn: Rides): Itinerary {
  return {
    ends: itinerary.ends,
    rides: [...itinerary.rides.slice(0, index), ...wayOn.rides],
    ridesBeforeVia:
      wayOn.ridesBeforeVia === null ? itinerary.ridesBeforeVia : index + wayOn.ridesBeforeVia,
  };
}

/** The index of the ride with which a rider leaves the first vehicle. */
export function lastOnVehicle({ rides }: Rides): number {
  let last = 0;
  while (rides.at(last + 1)?.seated) last++;
  return last;
}

export function transfersOf(rides: readonly Ride[]): number {
  return rides.filter(ride => !ride.seated).length - 1;
}

/** A journey named by its rides alone goes from its first stop to its last. */
export function betweenItsStops(context: PlanningContext, rides: Ride[]): Itinerary {
  const { timetable } = context;
  const request = resolveRequest(timetable, {
    from: timetable.stops[boardingCall(context, rides[0]).stop].id,
    to: timetable.stops[alightingCall(context, rides[rides.length - 1]).stop].id,
  });
  const ends = { request, accessEgress: findAccessEgress(context, request) };
  return { ends, rides, ridesBeforeVia: null };
}
