import { t, type Car, type RentalTimes } from '@halto/contract';
import { now } from '../../../store';
import {
  daysBetween,
  dotted,
  formatAmount,
  formatDayTime,
  formatTime,
  type Instant,
} from '../../../utils';
import type { Rental } from './draft';

const NEAR_DAYS = [
  'sharing.time.yesterday',
  'sharing.time.today',
  'sharing.time.tomorrow',
] as const;

/** "Small · automatic · 5 seats" and "Electric · 280 km range", as far as the operator says. */
export function describeCar({ carClass, gearbox, seats, fuel, rangeKm }: Car): string[] {
  const gears =
    gearbox &&
    t(carClass ? `sharing.car.gearboxAfterClass.${gearbox}` : `sharing.car.gearbox.${gearbox}`);
  const range =
    rangeKm !== null && t('sharing.car.range', { distance: formatAmount(rangeKm, 'kilometres') });

  return [
    dotted(carClass, gears, seats !== null && t('sharing.car.seats', { count: seats })),
    dotted(fuel && t(`sharing.car.fuel.${fuel}`), range),
  ].filter(Boolean);
}

/** "today 14:00" or "Sat 9 Jan 14:00", for the middle of a sentence. */
export function dayAndTime(instant: Instant): string {
  const days = daysBetween(now(), instant);
  return Math.abs(days) <= 1
    ? t(NEAR_DAYS[days + 1], { time: formatTime(instant) })
    : formatDayTime(instant);
}

/** The time alone on the day of `reference`, and with its day otherwise. */
export function timeSeenFrom(reference: Instant, instant: Instant): string {
  return daysBetween(reference, instant) === 0 ? formatTime(instant) : dayAndTime(instant);
}

/** "today 14:00 – 17:00" or "today 14:00 – tomorrow 09:00". */
export function describeTimes({ pickUpAt, returnAt }: RentalTimes): string {
  return `${dayAndTime(pickUpAt)} – ${timeSeenFrom(pickUpAt, returnAt)}`;
}

/** "Today 14:00 – 17:00", to stand by itself. */
export function formatTimes({ pickUpAt, returnAt }: RentalTimes): string {
  return `${formatDayTime(pickUpAt)} – ${timeSeenFrom(pickUpAt, returnAt)}`;
}

export function describeRental(rental: Rental): string {
  return `${rental.car.name}, ${describeTimes(rental)}`;
}
