import type { CarBooking, OperatorChange } from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/ui';
import { describeTimes } from '../../utils/carWords';
import { formatEstimate } from '../../utils/priceWords';

export function OperatorChanges({ booking }: { booking: CarBooking }): ReactElement | null {
  if (booking.operatorChanges.length === 0) return null;

  const sentences: Record<OperatorChange, string> = {
    station: `The station is now ${booking.station.name}.`,
    car: 'You get another car.',
    times: `It is now for ${describeTimes(booking)}.`,
    price: `The estimated price is now ${formatEstimate(booking)}.`,
  };

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={`${booking.operator} has changed this booking`}
      message={booking.operatorChanges.map(change => sentences[change]).join(' ')}
    />
  );
}
