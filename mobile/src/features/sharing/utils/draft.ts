import {
  isSameTimes,
  rentalMinutes,
  type BusyTime,
  type CarBooking,
  type CarChoice,
  type CarOperator,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';

/** What a draft and a booking have in common. */
export type Rental = Pick<
  CarBooking,
  'station' | 'car' | 'pickUpAt' | 'returnAt' | 'price' | 'distanceKm'
>;

/** A chosen car, with all that its review shows. */
export interface CarDraft extends Rental {
  operator: CarOperator;
  busyTimes: BusyTime[] | null;
}

const USUAL_DISTANCE_KM = 25;

export function draftOf(
  operator: CarOperator,
  {
    car,
    price,
    busyTimes,
    station: { id, name, address, lat, lon },
  }: Pick<CarDraft, 'car' | 'price' | 'busyTimes' | 'station'>,
  times: RentalTimes,
  distanceKm = USUAL_DISTANCE_KM,
): CarDraft {
  const station = { id, name, address, lat, lon };
  return { operator, station, car, price, busyTimes, distanceKm, ...times };
}

export function timesOf({ pickUpAt, returnAt }: RentalTimes): RentalTimes {
  return { pickUpAt, returnAt };
}

/** Moves a rental to another pick-up and keeps its length. */
export function movedTo(pickUp: Date, times: RentalTimes): RentalTimes {
  const returnAt = addMinutes(pickUp, rentalMinutes(times)).toISOString();
  return { pickUpAt: pickUp.toISOString(), returnAt };
}

export function choiceOf(rental: Rental): CarChoice {
  return { stationId: rental.station.id, carId: rental.car.id, ...timesOf(rental) };
}

export function isSameChoice(one: Rental, other: Rental): boolean {
  return (
    one.station.id === other.station.id && one.car.id === other.car.id && isSameTimes(one, other)
  );
}
