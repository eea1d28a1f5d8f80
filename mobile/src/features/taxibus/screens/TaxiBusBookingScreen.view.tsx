import { isOpenTaxiBusBooking, t, type TaxiBusBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import type { ActionState, Remote } from '../../../api';
import { ErrorBanner, QueryState, StatusCard } from '../../../components/common';
import { Button, KeyValueRow, List, Screen } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { RideCard } from '../components/RideCard';
import { explainStatus, STATUS_LOOKS } from '../utils/statusWords';

interface TaxiBusBookingScreenViewProps {
  booking: Remote<TaxiBusBooking>;
  cancellation: ActionState;
  onCancel: () => void;
}

function Details({ booking, now }: { booking: TaxiBusBooking; now: Date }): ReactElement {
  return (
    <>
      <StatusCard
        {...STATUS_LOOKS[booking.status]}
        title={t(`taxiBus.status.${booking.status}`)}
        reason={booking.reason}
        message={explainStatus(booking, now)}
      />
      <RideCard {...booking} />
      <List>
        <KeyValueRow label={t('taxiBus.ride.passengers')} value={String(booking.passengers)} />
        <KeyValueRow
          label={t('taxiBus.booking.bike')}
          value={booking.bike ? t('taxiBus.booking.withBike') : t('taxiBus.booking.withoutBike')}
        />
        <KeyValueRow label={t('taxiBus.booking.number')} value={booking.number} />
      </List>
    </>
  );
}

export function TaxiBusBookingScreenView(props: TaxiBusBookingScreenViewProps): ReactElement {
  const { booking, cancellation, onCancel } = props;
  const now = useNow();
  const isOpen = booking.data && isOpenTaxiBusBooking(booking.data, now);

  const footer = isOpen && (
    <>
      <ErrorBanner error={cancellation.error} />
      <Button
        label={t('taxiBus.cancel.action')}
        variant="dangerLink"
        busy={cancellation.pending}
        onPress={onCancel}
      />
    </>
  );

  return (
    <Screen title={t('taxiBus.booking.title')} footer={footer}>
      <QueryState query={booking} asOf={isOpen ? booking.updatedAt : null}>
        {data => <Details booking={data} now={now} />}
      </QueryState>
    </Screen>
  );
}
