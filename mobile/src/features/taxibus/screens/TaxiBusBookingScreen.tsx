import { t, taxiBusApi } from '@halto/contract';
import type { ReactElement } from 'react';
import { call, useAction } from '../../../api';
import { confirm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation';
import { useBookings } from '../hooks/useBookings';
import { saveBooking } from '../services/bookings';
import { TaxiBusBookingScreenView } from './TaxiBusBookingScreen.view';

export function TaxiBusBookingScreen({
  route: { params },
}: ScreenProps<'TaxiBusBooking'>): ReactElement {
  const list = useBookings();
  const booking = { ...list, data: list.data?.bookings.find(({ id }) => id === params.id) };
  const cancel = useAction(() => call(taxiBusApi.cancel, { params }), {
    signedIn: true,
    onSuccess: saveBooking,
  });

  async function askToCancel(): Promise<void> {
    const isSure = await confirm({
      title: t('taxiBus.cancel.question'),
      message: t('taxiBus.cancel.outcome'),
      confirmLabel: t('taxiBus.cancel.confirm'),
      cancelLabel: t('taxiBus.cancel.keep'),
      destructive: true,
    });
    if (isSure) cancel.run();
  }

  return (
    <TaxiBusBookingScreenView
      booking={booking}
      cancellation={cancel}
      onCancel={() => void askToCancel()}
    />
  );
}
