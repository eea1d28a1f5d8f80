import { carTripsApi, type Journey } from '@halto/contract';
import { useApiQuery } from '../../../api';
import { formatMoney } from '../../../utils';
import { carBookingFor } from '../utils/carBooking';

/**
 * "€9.40" for a journey by shared car, there and back. It is asked for apart from the journey, so
 * that planning never waits for the operator. Null for any other journey, and until it is known.
 */
export function useCarCost({ legs }: Pick<Journey, 'legs'>): string | null {
  const stationId = legs.find(leg => leg.mode === 'carshare')?.stationId;
  const request = stationId ? { query: carBookingFor(legs, stationId) } : null;
  const estimate = useApiQuery(carTripsApi.estimate, request, { keepPrevious: true }).data
    ?.estimate;

  return estimate ? formatMoney(estimate.cents, estimate.currency) : null;
}
