import {
  rentalTimesProblem,
  type Car,
  type CarChoice,
  type CarSearch,
  type RentalTimes,
} from '@halto/contract';
import type { Listing, StationCar } from '../../stations';
import type { Context } from '../context';
import type { Access } from '../link/access';
import {
  isFault,
  type BookableOption,
  type OperatorCar,
  type Rental,
} from '../operator/CarshareOperator';
import { refusal, refuseTimes } from '../refusals';

/** The station of a search, once it is clear that the search could be booked. */
export function checkSearch(
  context: Context,
  search: CarSearch,
  timesProblem = rentalTimesProblem,
): Listing {
  const listing = context.stations.listing(search.stationId);
  if (!listing.station.bookable) throw refusal(context, 'station_not_bookable');

  refuseTimes(timesProblem(search, context.profile.limits, context.clock.now()));
  return listing;
}

export function rentalAt(
  { station, operatorId }: Listing,
  { pickUpAt, returnAt }: RentalTimes,
): Rental {
  return { station: { ...station, id: operatorId }, pickUpAt, returnAt };
}

export function isOptionFor({ car, typeId }: StationCar, option: OperatorCar): boolean {
  return option.anyOfType ? option.typeId === typeId : option.car.id === car.id;
}

export function carWithRange(option: OperatorCar, fleet: StationCar[]): Car {
  const listed = fleet.find(known => isOptionFor(known, option));
  return { ...option.car, rangeKm: option.car.rangeKm ?? listed?.car.rangeKm ?? null };
}

/** The operator's bookable offer of the chosen car, on the customer's own tariff. */
export async function offerFor(
  context: Context,
  access: Access,
  listing: Listing,
  choice: CarChoice,
): Promise<BookableOption> {
  const options = await access
    .call(caller => context.operator.offer(caller, rentalAt(listing, choice)))
    .catch((error: unknown) => {
      if (isFault(error, 'customerBlocked')) throw refusal(context, 'customer_blocked');
      throw isFault(error, 'invalid', 'forbidden')
        ? refusal(context, 'booking_rejected', error)
        : error;
    });

  const option = options.find(({ car }) => car.id === choice.carId);
  if (!option) throw refusal(context, 'car_taken');
  return { ...option, car: carWithRange(option, listing.cars) };
}
