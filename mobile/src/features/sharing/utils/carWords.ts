import type { Car, RentalTimes } from '@halto/contract';
import { now } from '../../../store';
import { countOf, daysBetween, dotted, formatDay, formatTime } from '../../../utils';
import type { Rental } from './draft';

type Instant = Date | string;

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Small · automatic · 5 seats" and "Electric · 280 km range", as far as the operator says. */
export function describeCar({ carClass, gearbox, seats, fuel, rangeKm }: Car): string[] {
  const lines = [
    dotted(carClass, gearbox, seats !== null && countOf(seats, 'seat')),
    dotted(fuel, rangeKm !== null && `${rangeKm} km range`),
  ];
  return lines.filter(Boolean).map(capitalised);
}

/** "today 14:00" or "Sat 9 Jan 14:00", for the middle of a sentence. */
export function dayAndTime(instant: Instant): string {
  const isDate = Math.abs(daysBetween(now(), instant)) > 1;
  const day = formatDay(instant);

  return `${isDate ? day : day.toLowerCase()} ${formatTime(instant)}`;
}

/** The time alone on the day of `reference`, and with its day otherwise. */
export function timeSeenFrom(reference: Instant, instant: Instant): string {
  return daysBetween(reference, instant) === 0 ? formatTime(instant) : dayAndTime(instant);
}

/** "today 14:00 – 17:00" or "today 14:00 – tomorrow 09:00". */
export function describeTimes({ pickUpAt, returnAt }: RentalTimes): string {
  return `${dayAndTime(pickUpAt)} – ${timeSeenFrom(pickUpAt, returnAt)}`;
}

export function describeRental(rental: Rental): string {
  return `${rental.car.name}, ${describeTimes(rental)}`;
}
