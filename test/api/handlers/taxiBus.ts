import { taxiBusApi, type TaxiBusBooking } from '@halto/contract';
import { taxiBusBooking } from '../../fixtures/taxiBus';
import { found, type StandIn } from '../standIn';

/** Returns its bookings, for a test to answer as staff would. */
export function install({ on }: StandIn): TaxiBusBooking[] {
  const bookings: TaxiBusBooking[] = [];
  const find = (id: string): TaxiBusBooking => found(bookings.find(booking => booking.id === id));

  on(taxiBusApi.book, ({ body: { passengers, bike } }) => {
    bookings.unshift(taxiBusBooking({ passengers, bike }, bookings.length + 1));
    return bookings[0];
  });
  on(taxiBusApi.list, () => ({ bookings }));
  on(taxiBusApi.read, ({ params }) => find(params.id));
  on(taxiBusApi.cancel, ({ params }) => Object.assign(find(params.id), { status: 'cancelled' }));

  return bookings;
}
