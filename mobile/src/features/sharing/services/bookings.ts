import {
  carBookingsApi,
  isOpenCarBooking,
  isSameTimes,
  t,
  type CarBooking,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { create } from 'zustand';
import type { Remote } from '../../../api';
import { createMirror } from '../../../api/mirror';
import { now } from '../../../store';
import { timesOf } from '../utils/draft';

function signOutWarning({ bookings }: { bookings: CarBooking[] }): string | null {
  const open = bookings.filter(booking => isOpenCarBooking(booking, now()));
  if (open.some(booking => booking.status === 'started')) return t('sharing.signOut.carOut');

  return open.length > 0 ? t('sharing.signOut.bookings', { count: open.length }) : null;
}

const ADDED_IN_VERSION_2 = {
  instructions: [],
  damages: null,
  chargePercent: null,
  reports: [],
  operatorChanges: [],
};

const mirror = createMirror({
  name: 'carBookings',
  version: 2,
  migrate: stored => ({
    bookings: (stored as { bookings: CarBooking[] }).bookings.map(booking => ({
      ...booking,
      ...ADDED_IN_VERSION_2,
    })),
  }),
  endpoint: carBookingsApi.list,
  request: {},
  signOutWarning,
});

/** The rider's bookings as the phone holds them, so a garage with no signal hides none. */
export function useBookings(): Remote<CarBooking[]> {
  const answer = mirror.useAnswer();
  return { ...answer, data: answer.data?.bookings };
}

/** For so long after a change, the operator's calendar may still show the times before it. */
const CALENDAR_LAG_MINUTES = 6;

const useFormerTimes = create<{ id: string; times: RentalTimes; until: Date }[]>(() => []);

function noteFormerTimes(booking: CarBooking): void {
  const entry = {
    id: booking.id,
    times: timesOf(booking),
    until: addMinutes(now(), CALENDAR_LAG_MINUTES),
  };
  useFormerTimes.setState(entries => [...entries, entry], true);
}

/** The times at which the operator's calendar may show the car as busy because of this booking. */
export function useOwnTimes(booking: CarBooking | undefined): RentalTimes[] {
  const former = useFormerTimes().filter(({ id, until }) => id === booking?.id && until > now());
  return booking ? [booking, ...former.map(({ times }) => times)] : [];
}

export async function keepBooking(booking: CarBooking): Promise<CarBooking> {
  await mirror.update(answer => {
    const bookings = answer?.bookings ?? [];
    const before = bookings.find(other => other.id === booking.id);
    if (before && !isSameTimes(before, booking)) noteFormerTimes(before);

    return { bookings: [booking, ...bookings.filter(other => other !== before)] };
  });
  return booking;
}
