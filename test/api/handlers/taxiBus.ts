import { taxiBusApi, type TaxiBusBooking } from '@halto/contract';
import { taxiBusBooking } from '../../fixtures/taxiBus';
import { Refusal, type StandIn } from '../standIn';

/** Returns its bookings, for a test to answer as staff would. */
export function install({ on }: StandIn): TaxiBusBooking[] {
  const bookings: TaxiBusBooking[] = [];

  function find(id: string): TaxiBusBooking {
    const booking = bookings.find(candidate => candidate.id === id);
    if (!booking) throw new Refusal(404, 'unknown_booking', 'This booking does not exist.');
    return booking;
  }

  on(taxiBusApi.book, ({ body: { passengers, bike } }) => {
    bookings.unshift(taxiBusBooking({ passengers, bike }, bookings.length + 1));
    return bookings[0];
  });
  on(taxiBusApi.list, () => ({ bookings }));
  on(taxiBusApi.read, ({ params }) => find(params.id));
  on(taxiBusApi.cancel, ({ params }) => Object.assign(find(params.id), { status: 'cancelled' }));

  return bookings;
}
