import { isEqual } from 'date-fns/isEqual';
import { subMinutes } from 'date-fns/subMinutes';
import type { Leg } from '../planning';
import type { TaxiBusBooking } from './bookings';

export const TAXIBUS_ANSWER_MINUTES = 15;

export const OPEN_TAXIBUS_STATUSES: TaxiBusBooking['status'][] = ['requested', 'confirmed'];

/** A request that nobody has answered by then is rejected. */
export function taxiBusAnswerDue(pickupAt: string | Date): Date {
  return subMinutes(pickupAt, TAXIBUS_ANSWER_MINUTES);
}

/** The pick-up is still to come, so the booking can be cancelled. */
export function isOpenTaxiBusBooking(
  { status, pickupAt }: { status: TaxiBusBooking['status']; pickupAt: string | Date },
  now: Date,
): boolean {
  return OPEN_TAXIBUS_STATUSES.includes(status) && now < new Date(pickupAt);
}

/** The booking that is requested or confirmed for this very ride. */
export function taxiBusBookingFor(
  ride: Leg,
  bookings: readonly TaxiBusBooking[] = [],
): TaxiBusBooking | undefined {
  return bookings.find(
    ({ tripId, pickupAt, status }) =>
      tripId === ride.tripId &&
      isEqual(pickupAt, ride.plannedDep) &&
      OPEN_TAXIBUS_STATUSES.includes(status),
  );
}
