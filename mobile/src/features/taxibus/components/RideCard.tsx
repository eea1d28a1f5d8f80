import { shownTime, t, type TaxiBusBooking } from '@halto/contract';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { LineBadge } from '../../../components/common';
import { List, ListRow, Text } from '../../../components/ui';
import { formatDay, formatTime } from '../../../utils';

type RideCardProps = Pick<
  TaxiBusBooking,
  'line' | 'pickupStop' | 'pickupAt' | 'dropOffStop' | 'dropOffAt'
>;

function Time({ at }: { at: Date | string }): ReactElement {
  return (
    <Text variant="heading" tabular>
      {formatTime(at)}
    </Text>
  );
}

export function RideCard(ride: RideCardProps): ReactElement {
  return (
    <List>
      <ListRow
        leading={<LineBadge ride={{ line: ride.line, mode: 'taxibus' }} />}
        title={formatDay(ride.pickupAt)}
      />
      <ListRow
        icon={CircleDot}
        title={ride.pickupStop}
        subtitle={t('taxiBus.ride.pickup')}
        trailing={<Time at={ride.pickupAt} />}
      />
      <ListRow
        icon={MapPin}
        title={ride.dropOffStop}
        subtitle={t('taxiBus.ride.dropOff')}
        trailing={<Time at={shownTime(ride.dropOffAt, 'arrival')} />}
      />
    </List>
  );
}
