import { taxiBusApi, type TaxiBusBooking } from '@halto/contract';
import { refresh, setAnswer } from '../../../api';

/** Lets the status screen open with no wait. */
export function rememberBooking(booking: TaxiBusBooking): void {
  setAnswer(taxiBusApi.read, { params: { id: booking.id } }, booking);
}

export function showChangedBooking(booking: TaxiBusBooking): void {
  rememberBooking(booking);
  void refresh(taxiBusApi.list);
}
