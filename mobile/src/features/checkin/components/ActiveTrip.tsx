import { t, type CheckInTrip } from '@halto/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Action } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import { PassCard } from '../../../components/common/PassCard';
import { Banner, Button, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { dotted, formatDayTime } from '../../../utils';
import { formatElapsed } from '../utils/tripWords';

interface ActiveTripProps {
  trip: CheckInTrip;
  /** Whether this is the phone that checked in. */
  isFollowed: boolean;
  hasAlways: boolean;
  checkOut: Action<CheckInTrip>;
  onAllowAlways: () => void;
}

function Unwatched({ isFollowed, onAllowAlways }: ActiveTripProps): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t('checkIn.active.unwatched.title')}
      message={
        isFollowed
          ? t('checkIn.active.unwatched.noLocation')
          : t('checkIn.active.unwatched.otherPhone')
      }
      action={
        isFollowed
          ? { label: t('checkIn.active.unwatched.allow'), onPress: onAllowAlways }
          : undefined
      }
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
        title={t('checkIn.from', { stop: trip.startPlace.name })}
        subtitle={dotted(t('checkIn.active.product'), t('tickets.passengers', { count: 1 }))}
        status={{ label: t('checkIn.active.status'), tone: 'good' }}
        barcode={trip.barcode}
        number={trip.number}
        facts={[
          { label: t('checkIn.active.since'), value: formatDayTime(trip.startAt) },
          { label: t('checkIn.active.elapsed'), value: formatElapsed(trip.startAt, now) },
        ]}
      />
      <ErrorBanner error={checkOut.error} />
      <Button
        label={t('checkIn.active.checkOut')}
        busy={checkOut.pending}
        onPress={() => checkOut.run(trip)}
      />
      {isWatched && (
        <Text variant="caption" centred>
          {t('checkIn.active.advice')}
        </Text>
      )}
    </>
  );
}
