import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { useBookings } from '../services/bookings';
import { PastCarBookingsScreenView } from './PastCarBookingsScreen.view';

export function PastCarBookingsScreen({
  navigation,
}: ScreenProps<'PastCarBookings'>): ReactElement {
  return (
    <PastCarBookingsScreenView
      bookings={useBookings().data ?? []}
      onOpen={({ id }) => navigation.navigate('CarBooking', { id })}
    />
  );
}
