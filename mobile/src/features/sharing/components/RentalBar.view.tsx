import { t, type CarBooking, type Leg } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OngoingBar } from '../../../components/common';
import { useNow } from '../../../hooks';
import { dotted } from '../../../utils';
import { timeSeenFrom } from '../utils/carWords';
import { adviseOnReturn } from '../utils/rentalDay';

interface RentalBarViewProps {
  booking: CarBooking;
  /** Back to the station, where that is known. */
  drive?: Leg;
  onOpen: () => void;
}

function warningOf({ booking, drive }: RentalBarViewProps, now: Date): string | null {
  if (now > new Date(booking.returnAt)) return t('sharing.bar.overdue');
  if (!booking.linked) return t('sharing.bar.unchecked');

  const advice = drive && adviseOnReturn(booking, drive, now);
  if (advice && advice.urgency !== 'later') return advice.title;
  return booking.operatorChanges.length > 0 ? t('sharing.bar.changed') : null;
}

function headlineOf({ status, pickUpAt, returnAt }: CarBooking, now: Date): string {
  if (status === 'started') return t('sharing.bar.returnBy', { time: timeSeenFrom(now, returnAt) });

  return now < new Date(pickUpAt)
    ? t('sharing.bar.readyAt', { time: timeSeenFrom(now, pickUpAt) })
    : t('sharing.bar.yoursUntil', { time: timeSeenFrom(now, returnAt) });
}

export function RentalBarView(props: RentalBarViewProps): ReactElement {
  const { booking, onOpen } = props;
  const now = useNow();
  const warning = warningOf(props, now);

  return (
    <OngoingBar
      icon={warning ? TriangleAlert : CarFront}
      iconColor={warning ? 'heroAmber' : undefined}
      background="carBar"
      headline={warning ?? headlineOf(booking, now)}
      note={dotted(booking.car.name, booking.plate, booking.station.name)}
      action={t('sharing.bar.open')}
      onPress={onOpen}
    />
  );
}
