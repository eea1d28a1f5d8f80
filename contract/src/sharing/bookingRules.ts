import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { CarBooking } from './bookings';
import { timePriceCents } from './carPrice';
import { rentalMinutes } from './rentalTimes';

const LATE_RETURN_HOURS = 3;

export type CarAction = 'change' | 'extend' | 'cancel' | 'unlock' | 'lock' | 'return';

export function carActions(
  booking: Pick<CarBooking, 'status' | 'pickUpAt' | 'returnAt' | 'remoteAccess'>,
  now: Date,
): CarAction[] {
  const remote = (...actions: CarAction[]): CarAction[] => (booking.remoteAccess ? actions : []);

  if (booking.status === 'started') return [...remote('unlock', 'lock', 'return'), 'extend'];
  if (booking.status !== 'confirmed' || now >= new Date(booking.returnAt)) return [];

  return now < new Date(booking.pickUpAt)
    ? ['change', 'extend', 'cancel']
    : [...remote('unlock'), 'extend', 'cancel'];
}

/**
 * Whether a booking is upcoming or under way, and not past. One that was never seen to end is
 * past a day after both its return time and the last word from the operator.
 */
export function isOpenCarBooking(
  booking: Pick<CarBooking, 'status' | 'returnAt' | 'checkedAt'>,
  now: Date,
): boolean {
  if (booking.status === 'confirmed') return now < new Date(booking.returnAt);
  if (booking.status !== 'confirming' && booking.status !== 'started') return false;

  const lastSign = Math.max(Date.parse(booking.returnAt), Date.parse(booking.checkedAt));
  return now.getTime() < lastSign + millisecondsInDay;
}

/** Damage may be noticed only after the return, so there is a day's grace. */
export function mayReportCarProblem(
  booking: Pick<CarBooking, 'status' | 'returnAt'>,
  now: Date,
): boolean {
  if (booking.status === 'started') return true;

  const hadCar = booking.status === 'confirmed' || booking.status === 'finished';
  return hadCar && now.getTime() < Date.parse(booking.returnAt) + millisecondsInDay;
}

/** An operator may report neither start nor return, and a late rider must still open the key safe. */
export function mayNeedCarInstructions(
  booking: Pick<CarBooking, 'status' | 'returnAt'>,
  now: Date,
): boolean {
  if (booking.status === 'started') return true;

  const stands = booking.status === 'confirming' || booking.status === 'confirmed';
  return (
    stands && now.getTime() < Date.parse(booking.returnAt) + LATE_RETURN_HOURS * millisecondsInHour
  );
}

/** Such a booking needs the link, so neither the link nor the account can be removed. */
export function isCarBookingUnderWay(
  booking: Pick<CarBooking, 'status' | 'returnAt' | 'checkedAt'>,
  now: Date,
): boolean {
  return booking.status !== 'confirmed' && isOpenCarBooking(booking, now);
}

export interface CancellationCost {
  /** What cancelling costs now. */
  feeCents: number;
  /** What it costs after `freeUntil`. */
  lateFeeCents: number;
  freeUntil: Date;
}

/** Null when the terms are not known here, and the operator's own apply. */
export function cancellationCost(
  booking: Pick<CarBooking, 'pickUpAt' | 'returnAt' | 'price' | 'cancellation'>,
  now: Date,
): CancellationCost | null {
  if (!booking.cancellation) return null;
  const { freeHoursBefore, latePercent } = booking.cancellation;

  const freeUntil = new Date(Date.parse(booking.pickUpAt) - freeHoursBefore * millisecondsInHour);
  const timeCents = timePriceCents(booking.price, rentalMinutes(booking));
  const lateFeeCents = Math.round((timeCents * latePercent) / 100);

  return { feeCents: now > freeUntil ? lateFeeCents : 0, lateFeeCents, freeUntil };
}
