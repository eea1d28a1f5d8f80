import {
  isRide,
  journeysApi,
  taxiBusApi,
  type TaxiBusBooking,
  type TaxiBusRequest,
} from '@halto/contract';
import type { ApiClient } from './apiClient';

/** Asks for the first taxi-bus from Marktplatz to Oberried Kirche that can still be booked. */
export async function findTaxiBus(client: ApiClient, at?: string): Promise<TaxiBusRequest> {
  const query = { from: 'lindach:marktplatz', to: 'lindach:oberried-kirche', at };
  const { journeys } = await client.call(journeysApi.plan, { query });
  const [{ ridesId, legs }] = journeys.filter(journey => !journey.cancelled);
  if (!ridesId) throw new Error('No journey leads to Oberried Kirche.');

  const rideIndex = legs.filter(isRide).findIndex(ride => ride.bookingRequired);
  return { ridesId, rideIndex, passengers: 1, bike: false };
}

export async function bookTaxiBus(
  rider: ApiClient,
  changes: Partial<TaxiBusRequest> = {},
): Promise<TaxiBusBooking> {
  return rider.call(taxiBusApi.book, { body: { ...(await findTaxiBus(rider)), ...changes } });
}
