import { t, type CarBooking } from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/ui';
import { describeTimes } from '../../utils/carWords';
import { formatEstimate } from '../../utils/priceWords';

export function OperatorChanges({ booking }: { booking: CarBooking }): ReactElement | null {
  if (booking.operatorChanges.length === 0) return null;

  const facts = {
    station: booking.station.name,
    times: describeTimes(booking),
    price: formatEstimate(booking),
  };

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('sharing.booking.changed', { operator: booking.operator })}
      message={booking.operatorChanges
        .map(change => t(`sharing.booking.change.${change}`, facts))
        .join(' ')}
    />
  );
}
