import {
  chosenTimesProblem,
  rentalMinutes,
  rentalTimesProblem,
  timePriceCents,
  type CarChoice,
  type CarOffer,
  type CarOffers,
  type CarPrice,
  type CarSearch,
  type RentalTimes,
} from '@halto/contract';
import type { Listing, TimeSlot, StationCar } from '../../stations';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess } from '../link/access';
import type { CarOption } from '../operator/CarshareOperator';
import { refusal } from '../refusals';
import { findAlternatives } from './alternatives';
import { busySlots, busyTimesAround, nextFreeTimes, toSlot } from './freeTimes';
import { carWithRange, checkSearch, isOptionFor, offerFor, rentalAt } from './rentals';

/** Each car once, cheapest first. */
export function freeOffers(
  { clock }: Context,
  options: CarOption[],
  { cars }: Listing,
  times: RentalTimes,
): (Pick<CarOffer, 'car' | 'busyTimes'> & { price: CarPrice })[] {
  const wanted = toSlot(times);
  const centsOf = ({ price }: CarOption): number => timePriceCents(price, rentalMinutes(times));

  // Of several options for one car, a booking takes the first.
  return options
    .filter((option, index) => options.findIndex(({ car }) => car.id === option.car.id) === index)
    .sort((one, other) => centsOf(one) - centsOf(other))
    .map(option => {
      const listed = cars.find(known => known.car.id === option.car.id);
      const busy = listed && busySlots(listed.freeSlots, wanted, true, clock.now());
      const busyTimes = busy ? busyTimesAround(wanted, busy) : null;
      return { car: carWithRange(option, cars), price: option.price, busyTimes };
    });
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
  if (!(await context.inquiries.take(client))) throw refusal(context, 'too_many_requests');

  const options = await context.operator.inquire(rentalAt(listing, search), deadline);
  const free = freeOffers(context, options, listing, search).map(offer => ({
    ...offer,
    nextFree: null,
  }));
  const busy = listing.cars
    .filter(car => !options.some(option => isOptionFor(car, option)))
    .map(car => busyOffer(context, car, toSlot(search)));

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
  const listing = checkSearch(context, choice, chosenTimesProblem);
  const access = await openAccess(context, { userId }, startDeadline());

  const { price } = await offerFor(context, access, listing, choice);
  return { price };
}
