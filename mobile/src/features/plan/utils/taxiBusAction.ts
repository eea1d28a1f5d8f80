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

  const isOpen = canStillBook(ride, now);
  if (taxiBusRefusalFor(ride, bookings) && !ride.cancelled)
    return isOpen ? 'Ask again' : 'Show reason';
  if (!isOpen) return null;

  return booksElsewhere ? 'How to book' : 'Book taxi-bus';
}
