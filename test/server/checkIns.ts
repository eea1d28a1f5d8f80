import { checkInApi, type CheckInTrip, type CheckOut } from '@halto/contract';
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

/** A whole trip, by default of two zones. It moves the clock. */
export async function travel(
  { clock }: TestServer,
  rider: ApiClient,
  { from = 'lindach:marktplatz', to = 'lindach:campus', minutes = 20 } = {},
): Promise<CheckInTrip> {
  const trip = await checkIn(rider, from);
  clock.set(new Date(clock.now().getTime() + minutes * 60_000));
  return checkOut(rider, trip, { stopId: to, at: clock.now().toISOString() });
}
