import { taxiBusApi, type Journey, type TaxiBusBooking } from '@halto/contract';
import { useApiQuery } from '../../../api';
import { pollWhileRequested } from '../utils/polling';

/** The rider's bookings. The server is asked only if one of these journeys needs booking. */
export function useBookingsOf(journeys: readonly Journey[]): TaxiBusBooking[] | undefined {
  const needsBooking = journeys.some(({ legs }) => legs.some(leg => leg.bookingRequired));

  return useApiQuery(taxiBusApi.list, needsBooking ? {} : null, {
    pollMs: data => pollWhileRequested(data?.bookings),
  }).data?.bookings;
}
