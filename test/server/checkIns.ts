import {
  checkInApi,
  isRide,
  journeysApi,
  type CheckInTrip,
  type CheckOut,
  type Sighting,
} from '@halto/contract';
import type { ApiClient } from './apiClient';
import type { TestServer } from './testServer';

export function checkIn(rider: ApiClient, stopId = 'lindach:marktplatz'): Promise<CheckInTrip> {
  return rider.call(checkInApi.start, { body: { stopId } });
}

export function checkOut(
  rider: ApiClient,
  { id }: CheckInTrip,
  body: CheckOut,
): Promise<CheckInTrip> {
  return rider.call(checkInApi.end, { params: { id }, body });
}

/** What a phone reports of the journey that arrives first. */
export async function sightingsOnTheWay(
  client: ApiClient,
  from: string,
  to: string,
): Promise<Sighting[]> {
  const { journeys } = await client.call(journeysApi.plan, { query: { from, to } });
  const [{ id }] = journeys
    .filter(({ legs }) => isRide(legs[0]) && isRide(legs[legs.length - 1]))
    .sort((a, b) => a.arriveAt.localeCompare(b.arriveAt));
  const { legs } = await client.call(journeysApi.read, { params: { id } });

  return legs.filter(isRide).flatMap(ride => [
    { stopId: ride.from.id, at: ride.plannedDep, leaving: true },
    ...(ride.intermediateStops ?? []).flatMap(call => [
      { stopId: call.id, at: call.plannedArr },
      { stopId: call.id, at: call.plannedDep, leaving: true },
    ]),
    { stopId: ride.to.id, at: ride.plannedArr },
  ]);
}

/** A whole trip by the timetable, by default of two zones. It moves the clock. */
export async function travel(
  { clock }: TestServer,
  rider: ApiClient,
  { from = 'lindach:hauptbahnhof', to = 'lindach:campus' } = {},
): Promise<CheckInTrip> {
  const trip = await checkIn(rider, from);
  const sightings = from === to ? [] : await sightingsOnTheWay(rider, from, to);
  const at = sightings.at(-1)?.at ?? trip.startAt;

  clock.set(new Date(Date.parse(at) + 1000));
  return checkOut(rider, trip, { stopId: to, at, sightings });
}
