import type { TaxiBusBooking } from '@halto/contract';

const ANSWER_POLL_MS = 5000;

/** An answer is final, so only a request is worth asking about again. */
export function pollWhileRequested(bookings: readonly TaxiBusBooking[] = []): number | undefined {
  return bookings.some(({ status }) => status === 'requested') ? ANSWER_POLL_MS : undefined;
}
