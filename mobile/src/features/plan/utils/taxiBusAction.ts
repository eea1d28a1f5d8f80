import { t, taxiBusBookingFor, taxiBusRefusalFor, type Leg } from '@halto/contract';
import { canStillBook } from '../../../utils';
import type { FlagContext } from './flags';

/** The label of a ride's booking button, or null if it has none. */
export function taxiBusAction(
  ride: Leg,
  { bookings, booksElsewhere }: FlagContext,
  now: Date,
): string | null {
  if (taxiBusBookingFor(ride, bookings)) return t('plan.taxiBus.showBooking');

  const isOpen = canStillBook(ride, now);
  if (taxiBusRefusalFor(ride, bookings) && !ride.cancelled)
    return isOpen ? t('plan.taxiBus.askAgain') : t('plan.taxiBus.showReason');
  if (!isOpen) return null;

  return booksElsewhere ? t('plan.taxiBus.howToBook') : t('plan.taxiBus.book');
}
