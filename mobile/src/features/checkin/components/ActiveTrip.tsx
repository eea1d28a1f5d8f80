import type { CheckInTrip } from '@halto/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ErrorBanner } from '../../../components/common';
import { PassCard } from '../../../components/common/PassCard';
import { Banner, Button, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { dotted, formatDayTime } from '../../../utils';
import type { TripAction } from '../hooks/useCheckIn';
import { formatElapsed } from '../utils/tripWords';

interface ActiveTripProps {
  trip: CheckInTrip;
  /** Whether this is the phone that checked in. */
  isFollowed: boolean;
  hasAlways: boolean;
  checkOut: TripAction<CheckInTrip>;
  onAllowAlways: () => void;
}

function Unwatched({ isFollowed, onAllowAlways }: ActiveTripProps): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title="Check out when you get off"
      message={
        isFollowed
          ? 'Location is no longer set to “Always”, so Halto cannot do it for you.'
          : 'This phone is not following the trip, so it cannot do it for you.'
      }
      action={isFollowed ? { label: 'Allow', onPress: onAllowAlways } : undefined}
    />
  );
}

export function ActiveTrip(props: ActiveTripProps): ReactElement {
  const { trip, checkOut } = props;
  const now = useNow(1000);
  const isWatched = props.isFollowed && props.hasAlways;

  return (
    <>
      {!isWatched && <Unwatched {...props} />}
      <PassCard
        title={`From ${trip.startPlace.name}`}
        subtitle={dotted('Check-in trip', '1 passenger')}
        status={{ label: 'Checked in', tone: 'good' }}
        barcode={trip.barcode}
        number={trip.number}
        facts={[
          { label: 'Since', value: formatDayTime(trip.startAt) },
          { label: 'Trip time', value: formatElapsed(trip.startAt, now) },
        ]}
      />
      <ErrorBanner error={checkOut.error} />
      <Button label="Check out" busy={checkOut.pending} onPress={() => checkOut.run(trip)} />
      {isWatched && (
        <Text variant="caption" centred>
          Stay checked in when you change. Halto checks you out once you walk away. You pay only for
          rides by bus and train.
        </Text>
      )}
    </>
  );
}
