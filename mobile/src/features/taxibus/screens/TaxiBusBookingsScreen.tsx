import { taxiBusApi, type TaxiBusBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api';
import { showTab, type ScreenProps } from '../../../navigation';
import { useSignInPrompt } from '../hooks/useSignInPrompt';
import { rememberBooking } from '../services/bookings';
import { pollWhileRequested } from '../utils/polling';
import { TaxiBusBookingsScreenView } from './TaxiBusBookingsScreen.view';

export function TaxiBusBookingsScreen({
  navigation,
}: ScreenProps<'TaxiBusBookings'>): ReactElement {
  const list = useSignInPrompt(
    useApiQuery(taxiBusApi.list, {}, { pollMs: data => pollWhileRequested(data?.bookings) }),
  );

  function open(booking: TaxiBusBooking): void {
    rememberBooking(booking);
    navigation.navigate('TaxiBusBooking', { id: booking.id });
  }

  return (
    <TaxiBusBookingsScreenView
      list={list}
      onOpen={open}
      onPlan={() => showTab('Plan')}
      onBack={navigation.goBack}
    />
  );
}
