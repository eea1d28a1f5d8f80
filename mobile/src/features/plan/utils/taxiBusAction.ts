import { taxiBusBookingFor, taxiBusRefusalFor, type Leg } from '@halto/contract';
import { canStillBook } from '../../../utils';
import type { FlagContext } from './flags';

/** The label of a ride's booking button, or null if it has none. */
export function taxiBusAction(
  ride: Leg,
  { bookings, booksElsewhere }: FlagContext,
  now: Date,
): string | null {
  if (taxiBusBookingFor(ride, bookings)) return 'Show booking';
  if (!canStillBook(ride, now)) return null;
  if (booksElsewhere) return 'How to book';

  return taxiBusRefusalFor(ride, bookings) ? 'Ask again' : 'Book taxi-bus';
}
