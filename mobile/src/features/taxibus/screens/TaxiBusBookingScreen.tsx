import { taxiBusApi } from '@halto/contract';
import type { ReactElement } from 'react';
import { call, useAction, useApiQuery } from '../../../api';
import { confirm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation';
import { useSignInPrompt } from '../hooks/useSignInPrompt';
import { showChangedBooking } from '../services/bookings';
import { pollWhileRequested } from '../utils/polling';
import { TaxiBusBookingScreenView } from './TaxiBusBookingScreen.view';

export function TaxiBusBookingScreen({
  navigation,
  route: { params },
}: ScreenProps<'TaxiBusBooking'>): ReactElement {
  const booking = useSignInPrompt(
    useApiQuery(
      taxiBusApi.read,
      { params },
      { pollMs: known => pollWhileRequested(known && [known]) },
    ),
  );
  const cancel = useAction(() => call(taxiBusApi.cancel, { params }), {
    signedIn: true,
    onSuccess: showChangedBooking,
  });

  async function askToCancel(): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel this booking?',
      message: 'The taxi-bus will not pick you up.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
      destructive: true,
    });
    if (isSure) cancel.run();
  }

  return (
    <TaxiBusBookingScreenView
      booking={booking}
      cancellation={cancel}
      onCancel={() => void askToCancel()}
      onBack={navigation.goBack}
    />
  );
}
