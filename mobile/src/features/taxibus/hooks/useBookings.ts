import type { Journey, TaxiBusBooking } from '@halto/contract';
import { ApiError, type Remote } from '../../../api';
import { requestSignIn } from '../../../navigation';
import { useUser } from '../../../store';
import { savedBookings } from '../services/bookings';

const ANSWER_POLL_MS = 5000;
const WITHDRAWAL_POLL_MS = 30_000;

function pollMs({ bookings }: { bookings: TaxiBusBooking[] }): number | undefined {
  if (bookings.some(({ status }) => status === 'requested')) return ANSWER_POLL_MS;
  return bookings.some(({ status }) => status === 'confirmed') ? WITHDRAWAL_POLL_MS : undefined;
}

/** With no sign-in nothing is read, and the rider must know that the phone's copy may be old. */
export function useBookings(): Remote<{ bookings: TaxiBusBooking[] }> {
  const list = savedBookings.useAnswer({ pollMs });
  if (useUser()) return list;

  return { ...list, error: new ApiError('signedOut'), retry: () => void requestSignIn() };
}

/** The rider's bookings. The server is asked only if one of these journeys needs booking. */
export function useBookingsOf(journeys: readonly Journey[]): TaxiBusBooking[] | undefined {
  const needsBooking = journeys.some(({ legs }) => legs.some(leg => leg.bookingRequired));
  const { data } = savedBookings.useAnswer({ enabled: needsBooking, pollMs });
  return needsBooking ? data?.bookings : undefined;
}
