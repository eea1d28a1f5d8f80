import type { CarBooking } from '@halto/contract';
import { CommonActions } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useNow } from '../../../hooks';
import { navigationRef } from '../../../navigation';
import { minutesUntil } from '../../../utils';
import { useWayBack } from '../hooks/useWayBack';
import { useBookings } from '../services/bookings';
import { mayHaveCar, rentalAtHand } from '../utils/rentalDay';
import { RentalBarView } from './RentalBar.view';

/** Until then, the bar is not worth following the rider's position for. */
const FOLLOWED_MINUTES = 180;

interface BarProps {
  booking: CarBooking;
  onOpen: () => void;
}

function BarWithWayBack(props: BarProps): ReactElement {
  return <RentalBarView {...props} drive={useWayBack(props.booking).drive.data} />;
}

function onNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function openBookingId(): string | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'CarBooking' ? (route.params as { id: string }).id : undefined;
}

/** In its own tab, so that what the rider was doing in another stays as it was. */
function showBooking(id: string): void {
  const screen = { screen: 'CarBooking', params: { id }, pop: true, initial: false };
  navigationRef.dispatch(CommonActions.navigate('SharingTab', screen));
}

export function RentalBar(): ReactElement | null {
  const now = useNow();
  const booking = rentalAtHand(useBookings().data ?? [], now);
  const openId = useSyncExternalStore(onNavigation, openBookingId);
  if (!booking || booking.id === openId) return null;

  const isReturnNear =
    mayHaveCar(booking, now) && minutesUntil(booking.returnAt, now) <= FOLLOWED_MINUTES;
  const Bar = isReturnNear ? BarWithWayBack : RentalBarView;
  return <Bar booking={booking} onOpen={() => showBooking(booking.id)} />;
}
