import { isAfter } from 'date-fns/isAfter';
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

/** Stops of one run may share a minute, and a loop calls at one stop twice. */
function isFor(ride: Leg, booking: TaxiBusBooking): boolean {
  return (
    booking.tripId === ride.tripId &&
    booking.pickupStop === ride.from.name &&
    booking.dropOffStop === ride.to.name &&
    isEqual(booking.pickupAt, ride.plannedDep)
  );
}

/** The booking that is requested or confirmed for this very ride. */
export function taxiBusBookingFor(
  ride: Leg,
  bookings: readonly TaxiBusBooking[] = [],
): TaxiBusBooking | undefined {
  return bookings.find(
    booking => isFor(ride, booking) && OPEN_TAXIBUS_STATUSES.includes(booking.status),
  );
}

/** An open booking that shares a part of this ride's run. */
export function overlappingTaxiBusBooking(
  ride: Leg,
  bookings: readonly TaxiBusBooking[] = [],
): TaxiBusBooking | undefined {
  return bookings.find(
    ({ tripId, status, pickupAt, dropOffAt }) =>
      tripId === ride.tripId &&
      OPEN_TAXIBUS_STATUSES.includes(status) &&
      !isAfter(pickupAt, ride.plannedArr) &&
      !isAfter(ride.plannedDep, dropOffAt),
  );
}

/** Why the service turned the last request for this ride down. `bookings` are in the API's order. */
export function taxiBusRefusalFor(
  ride: Leg,
  bookings: readonly TaxiBusBooking[] = [],
): string | null {
  return bookings.find(booking => isFor(ride, booking))?.reason ?? null;
}
