import {
  rentalTimesProblem,
  type CarOffer,
  type CarOffers,
  type NearbyStation,
  type RentalTimes,
} from '@halto/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { Listing } from '../../stations';
import type { Context } from '../context';
import type { Rental } from '../operator/CarshareOperator';
import { ignoreOperatorFaults } from '../refusals';
import { isFree, startingAt, toSlot } from './freeTimes';
import { rentalAt } from './rentals';

const MOST_INQUIRIES = 5;
const HOURS_TO_TRY = [1, 2, 4, 8, 24];

interface Search {
  listing: Listing;
  times: RentalTimes;
  client: string;
  deadline: AbortSignal;
}

/** The feed only suggests: an alternative is offered once the operator has a car for it. */
async function firstWithCar<Candidate>(
  context: Context,
  { client, deadline }: Search,
  candidates: Candidate[],
  toRental: (candidate: Candidate) => Rental,
): Promise<Candidate | null> {
  for (const candidate of candidates.slice(0, MOST_INQUIRIES)) {
    if (deadline.aborted || !(await context.inquiries.take(client))) break;

    const options = await context.operator
      .inquire(toRental(candidate), deadline)
      .catch(ignoreOperatorFaults(context));
    if (options?.length) return candidate;
  }
  return null;
}

function laterTimes(
  { profile, clock }: Context,
  times: RentalTimes,
  cars: CarOffer[],
): RentalTimes[] {
  const wanted = toSlot(times);
  const starts =
    cars.length > 0
      ? cars.flatMap(({ nextFree }) => (nextFree ? Date.parse(nextFree.pickUpAt) : []))
      : HOURS_TO_TRY.map(hours => wanted.from + hours * millisecondsInHour);

  return [...new Set(starts)]
    .sort((one, other) => one - other)
    .map(start => startingAt(start, wanted))
    .filter(later => !rentalTimesProblem(later, profile.limits, clock.now()));
}

function otherStations({ stations, clock }: Context, { listing, times }: Search): NearbyStation[] {
  const mayHaveCar = ({ cars }: Listing): boolean =>
    cars.length === 0 || cars.some(car => isFree(car.freeSlots, toSlot(times), clock.now()));

  return stations.near(
    listing.station,
    ({ id, bookable, open }) =>
      bookable && open && id !== listing.station.id && mayHaveCar(stations.listing(id)),
  );
}

export async function findAlternatives(
  context: Context,
  search: Search,
  cars: CarOffer[],
): Promise<CarOffers['alternatives']> {
  const { listing, times } = search;

  const [nextFree, nearestStation] = await Promise.all([
    firstWithCar(context, search, laterTimes(context, times, cars), later =>
      rentalAt(listing, later),
    ),
    firstWithCar(context, search, otherStations(context, search), ({ id }) =>
      rentalAt(context.stations.listing(id), times),
    ),
  ]);
  return { nextFree, nearestStation };
}
