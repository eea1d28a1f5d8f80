import {
  isRide,
  overlappingTaxiBusBooking,
  t,
  taxiBusApi,
  taxiBusBookingFor,
  taxiBusRefusalFor,
  type TaxiBusBooking,
} from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { call, refresh, useAction } from '../../../api';
import { showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation';
import { usePreferences, useRegion } from '../../../store';
import { useBookingsOf } from '../hooks/useBookings';
import { saveBooking } from '../services/bookings';
import { BookTaxiBusScreenView } from './BookTaxiBusScreen.view';

export function BookTaxiBusScreen({ navigation, route }: ScreenProps<'BookTaxiBus'>): ReactElement {
  const { legs, ridesId } = route.params.journey;
  const ride = legs[route.params.legIndex];
  const rideIndex = legs.filter(isRide).indexOf(ride);

  const isOffered = useRegion()?.offered.taxiBusBooking ?? true;
  const { bikeCarriage } = usePreferences();
  const [party, setParty] = useState({
    passengers: 1,
    bike: bikeCarriage && ride.bikeAllowed !== false,
  });

  const bookings = useBookingsOf([route.params.journey]);

  function openBooking(booking: TaxiBusBooking): void {
    navigation.replace('TaxiBusBooking', { id: booking.id });
  }

  const book = useAction(
    (id: string) => call(taxiBusApi.book, { body: { ridesId: id, rideIndex, ...party } }),
    {
      signedIn: true,
      onSuccess(booking) {
        void saveBooking(booking);
        if (navigation.isFocused()) openBooking(booking);
        else showToast(t('taxiBus.news.requested'));
      },
      // The request may have arrived although its answer did not.
      onError: () => refresh(taxiBusApi.list),
    },
  );

  return (
    <BookTaxiBusScreenView
      ride={ride}
      isOffered={isOffered}
      existing={taxiBusBookingFor(ride, bookings)}
      overlapping={overlappingTaxiBusBooking(ride, bookings)}
      refusal={taxiBusRefusalFor(ride, bookings)}
      party={party}
      request={book}
      onChange={setParty}
      onConfirm={() => ridesId && book.run(ridesId)}
      onOpenBooking={openBooking}
      onChooseLater={navigation.goBack}
    />
  );
}
