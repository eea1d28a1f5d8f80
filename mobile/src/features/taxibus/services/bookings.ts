import { isOpenTaxiBusBooking, t, taxiBusApi, type TaxiBusBooking } from '@halto/contract';
import { createMirror } from '../../../api/mirror';
import { now } from '../../../store';

export const isAnyOpen = (bookings: TaxiBusBooking[]): boolean =>
  bookings.some(booking => isOpenTaxiBusBooking(booking, now()));

export const savedBookings = createMirror({
  name: 'taxiBusBookings',
  version: 1,
  endpoint: taxiBusApi.list,
  request: {},
  signOutWarning: ({ bookings }) => (isAnyOpen(bookings) ? t('taxiBus.signOutWarning') : null),
});

/** The server has the booking, so a full disk is no error. */
export async function saveBooking(booking: TaxiBusBooking): Promise<void> {
  await Promise.allSettled([
    savedBookings.update(known => ({
      bookings: [booking, ...(known?.bookings ?? []).filter(({ id }) => id !== booking.id)],
    })),
  ]);
}
