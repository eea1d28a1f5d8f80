import type { CarBooking, Leg } from '@halto/contract';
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
  if (now > new Date(booking.returnAt)) return 'Your car is overdue';
  if (!booking.linked) return 'Your booking is no longer checked';

  const advice = drive && adviseOnReturn(booking, drive, now);
  if (advice && advice.urgency !== 'later') return advice.title;
  return booking.operatorChanges.length > 0 ? 'Your booking has changed' : null;
}

function headlineOf({ status, pickUpAt, returnAt }: CarBooking, now: Date): string {
  if (status === 'started') return `Return your car by ${timeSeenFrom(now, returnAt)}`;

  return now < new Date(pickUpAt)
    ? `Your car is ready at ${timeSeenFrom(now, pickUpAt)}`
    : `The car is yours until ${timeSeenFrom(now, returnAt)}`;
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
      action="open booking"
      onPress={onOpen}
    />
  );
}
