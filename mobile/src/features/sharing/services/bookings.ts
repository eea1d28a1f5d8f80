import { carBookingsApi, isOpenCarBooking, type CarBooking } from '@halto/contract';
import type { Remote } from '../../../api';
import { createMirror } from '../../../api/mirror';
import { now } from '../../../store';
import { countOf } from '../../../utils';

function signOutWarning({ bookings }: { bookings: CarBooking[] }): string | null {
  const open = bookings.filter(booking => isOpenCarBooking(booking, now()));
  if (open.some(booking => booking.status === 'started'))
    return 'You have a car out. You cannot lock, extend or return it here until you sign in again.';

  return open.length > 0
    ? `You keep your ${countOf(open.length, 'car booking')}, but get no reminders on this phone.`
    : null;
}

const mirror = createMirror({
  name: 'carBookings',
  version: 1,
  endpoint: carBookingsApi.list,
  request: {},
  signOutWarning,
});

/** The rider's bookings as the phone holds them, so a garage with no signal hides none. */
export function useBookings(): Remote<CarBooking[]> {
  const answer = mirror.useAnswer();
  return { ...answer, data: answer.data?.bookings };
}

export async function keepBooking(booking: CarBooking): Promise<CarBooking> {
  await mirror.update(answer => ({
    bookings: [booking, ...(answer?.bookings ?? []).filter(other => other.id !== booking.id)],
  }));
  return booking;
}
