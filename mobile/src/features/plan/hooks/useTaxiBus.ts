import { taxiBusBookingFor, type Journey, type Leg } from '@halto/contract';
import { useCallback } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useRegion } from '../../../store';
import { withChosenNames } from '../../../utils';
import { useBookingsOf } from '../../taxibus';
import type { SearchPlaces } from '../routes';
import type { FlagContext } from '../utils/flags';

interface TaxiBus extends Pick<FlagContext, 'bookings' | 'booksElsewhere'> {
  /** Opens the ride's booking if there is one, or else the form. */
  onBookTaxiBus: (journey: Journey, ride: Leg) => void;
}

export function useTaxiBus(journeys: readonly Journey[], { from, via, to }: SearchPlaces): TaxiBus {
  const navigation = useAppNavigation();
  const bookings = useBookingsOf(journeys);
  const booksElsewhere = useRegion()?.offered.taxiBusBooking === false;

  const onBookTaxiBus = useCallback(
    (journey: Journey, ride: Leg) => {
      const booking = taxiBusBookingFor(ride, bookings);
      if (booking) return navigation.navigate('TaxiBusBooking', { id: booking.id });

      navigation.navigate('BookTaxiBus', {
        journey: withChosenNames(journey, [from, via, to]),
        legIndex: ride.index,
      });
    },
    [navigation, bookings, from, via, to],
  );

  return { bookings, booksElsewhere, onBookTaxiBus };
}
