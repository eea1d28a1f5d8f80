import {
  carCost,
  coveringTimes,
  rentalMinutes,
  rentalsOverlap,
  type CarEstimate,
  type CarTrip,
} from '@halto/contract';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { ignoreOperatorFaults } from '../refusals';
import { rentalAt } from './rentals';

/** The price beside a journey by car. Riders can do without it, so whatever goes wrong gives null. */
export async function estimateTrip(
  context: Context,
  trip: CarTrip,
  client: string,
): Promise<CarEstimate | null> {
  const { stations, inquiries, operator, profile, clock } = context;
  const listing = stations.find(trip.stationId);
  const times = coveringTimes(trip, profile.limits, clock.now());
  if (!listing?.station.bookable || !rentalsOverlap(times, trip)) return null;
  if (!(await inquiries.hasSpare(client)) || !(await inquiries.take(client))) return null;

  const options = await operator
    .inquire(rentalAt(listing, times), startDeadline())
    .catch(ignoreOperatorFaults(context));

  const usage = { minutes: rentalMinutes(times), km: trip.distanceKm ?? 0 };
  const estimates = options?.map(({ price }) => ({
    cents: carCost(price, usage).totalCents,
    currency: price.currency,
  }));
  return estimates?.sort((one, other) => one.cents - other.cents).at(0) ?? null;
}
