import {
  rentalMinutes,
  rentalTimesProblem,
  timePriceCents,
  type CarChoice,
  type CarOffer,
  type CarOffers,
  type CarPrice,
  type CarSearch,
} from '@halto/contract';
import { ApiError } from '../../../errors';
import type { TimeSlot, StationCar } from '../../stations';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess } from '../link/access';
import type { CarOption } from '../operator/CarshareOperator';
import { findAlternatives } from './alternatives';
import { busySlots, busyTimesAround, nextFreeTimes, toSlot } from './freeTimes';
import { carWithRange, checkSearch, isOptionFor, offerFor, rentalAt } from './rentals';

function freeOffer(
  { clock }: Context,
  option: CarOption,
  fleet: StationCar[],
  wanted: TimeSlot,
): CarOffer {
  const listed = fleet.find(known => known.car.id === option.car.id);
  const busy = listed && busySlots(listed.freeSlots, wanted, true, clock.now());

  return {
    car: carWithRange(option, fleet),
    price: option.price,
    busyTimes: busy ? busyTimesAround(wanted, busy) : null,
    nextFree: null,
  };
}

function busyOffer(
  { clock, profile: { limits } }: Context,
  { car, freeSlots }: StationCar,
  wanted: TimeSlot,
): CarOffer {
  const busy = busySlots(freeSlots, wanted, false, clock.now());
  const next = nextFreeTimes(wanted, busy, limits);

  return {
    car,
    price: null,
    busyTimes: busyTimesAround(wanted, busy),
    nextFree: next && !rentalTimesProblem(next, limits, clock.now()) ? next : null,
  };
}

export async function listOffers(
  context: Context,
  search: CarSearch,
  client: string,
): Promise<CarOffers> {
  const deadline = startDeadline();
  const listing = checkSearch(context, search);
  if (!(await context.inquiries.take(client))) {
    const message = 'There are too many searches for cars right now. Try again in a minute.';
    throw new ApiError(429, 'too_many_requests', message);
  }

  const options = await context.operator.inquire(rentalAt(listing, search), deadline);
  const wanted = toSlot(search);
  const centsOf = ({ price }: CarOption): number => timePriceCents(price, rentalMinutes(search));
  const free = options
    // Of several options for one car, a booking takes the first.
    .filter((option, index) => options.findIndex(({ car }) => car.id === option.car.id) === index)
    .sort((one, other) => centsOf(one) - centsOf(other))
    .map(option => freeOffer(context, option, listing.cars, wanted));
  const busy = listing.cars
    .filter(car => !options.some(option => isOptionFor(car, option)))
    .map(car => busyOffer(context, car, wanted));

  const alternatives =
    free.length > 0
      ? null
      : await findAlternatives(context, { listing, times: search, client, deadline }, busy);
  return { cars: [...free, ...busy], alternatives };
}

export async function quote(
  context: Context,
  userId: string,
  choice: CarChoice,
): Promise<{ price: CarPrice }> {
  const listing = checkSearch(context, choice);
  const access = await openAccess(context, { userId }, startDeadline());

  const { price } = await offerFor(context, access, listing, choice);
  return { price };
}
