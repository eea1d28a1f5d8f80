import { isOpenTaxiBusBooking, type TaxiBusBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import type { ApiError, Remote } from '../../../api';
import { ErrorBanner, QueryState, StatusCard } from '../../../components/common';
import { Button, KeyValueRow, List, Screen } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { RideCard } from '../components/RideCard';
import { explainStatus, STATUS_LOOKS } from '../utils/statusWords';

interface TaxiBusBookingScreenViewProps {
  booking: Remote<TaxiBusBooking>;
  cancellation: { pending: boolean; error: ApiError | null };
  onCancel: () => void;
  onBack: () => void;
}

function Details({ booking, now }: { booking: TaxiBusBooking; now: Date }): ReactElement {
  const { label, ...look } = STATUS_LOOKS[booking.status];

  return (
    <>
      <StatusCard
        {...look}
        title={label}
        reason={booking.reason}
        message={explainStatus(booking, now)}
      />
      <RideCard {...booking} />
      <List>
        <KeyValueRow label="Passengers" value={String(booking.passengers)} />
        <KeyValueRow label="Bike" value={booking.bike ? 'Yes' : 'No'} />
        <KeyValueRow label="Booking number" value={booking.number} />
      </List>
    </>
  );
}

export function TaxiBusBookingScreenView(props: TaxiBusBookingScreenViewProps): ReactElement {
  const { booking, cancellation, onCancel, onBack } = props;
  const now = useNow();
  const isOpen = booking.data && isOpenTaxiBusBooking(booking.data, now);

  const footer = isOpen && (
    <>
      <ErrorBanner error={cancellation.error} />
      <Button
        label="Cancel booking"
        variant="dangerLink"
        busy={cancellation.pending}
        onPress={onCancel}
      />
    </>
  );

  return (
    <Screen title="Taxi-bus booking" onBack={onBack} footer={footer}>
      <QueryState query={booking} asOf={isOpen ? booking.updatedAt : null}>
        {data => <Details booking={data} now={now} />}
      </QueryState>
    </Screen>
  );
}
