import type { ReactElement } from 'react';
import { showTab, type ScreenProps } from '../../../navigation';
import { useBookings } from '../hooks/useBookings';
import { TaxiBusBookingsScreenView } from './TaxiBusBookingsScreen.view';

export function TaxiBusBookingsScreen({
  navigation,
}: ScreenProps<'TaxiBusBookings'>): ReactElement {
  return (
    <TaxiBusBookingsScreenView
      list={useBookings()}
      onOpen={({ id }) => navigation.navigate('TaxiBusBooking', { id })}
      onPlan={() => showTab('Plan')}
    />
  );
}
