import type { CarAction, CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../../device';
import { askToNotify, useNotificationAccess, useNow } from '../../../hooks';
import { requestSignIn, type ScreenProps } from '../../../navigation';
import { useUser } from '../../../store';
import { useBooking } from '../hooks/useBooking';
import { useCarCommands } from '../hooks/useCarCommands';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { useWayBack } from '../hooks/useWayBack';
import { useWayToStation } from '../hooks/useWayToStation';
import { timesOf } from '../utils/draft';
import { mayHaveCar } from '../utils/rentalDay';
import { CarBookingScreenView } from './CarBookingScreen.view';

export function CarBookingScreen({ navigation, route }: ScreenProps<'CarBooking'>): ReactElement {
  const { id } = route.params;
  const device = useDevice();
  const booking = useBooking(id);
  const commands = useCarCommands(booking.data);
  const way = useWayToStation();
  const openLinkFlow = useLinkFlow();
  const now = useNow();
  const wayBack = useWayBack(
    booking.data && mayHaveCar(booking.data, now) ? booking.data : undefined,
  );

  function act(action: CarAction, current: CarBooking): void {
    if (commands.running) return;

    if (action === 'change' || action === 'extend')
      navigation.navigate('ChangeCarTimes', { id, action });
    else commands.give(action, current);
  }

  function bookAgain(former: CarBooking): void {
    const times = now < new Date(former.pickUpAt) ? timesOf(former) : {};
    navigation.push('MobilityDetail', { stationId: former.station.id, ...times });
  }

  async function allowReminders(): Promise<void> {
    // The system asks only once. After that the switch is in its settings.
    if (!(await askToNotify(device.notifications))) await device.openSettings();
  }

  return (
    <CarBookingScreenView
      booking={booking.data}
      checkError={booking.error}
      running={commands.running}
      failure={commands.failure}
      findingWay={way.pending}
      mayRemind={useNotificationAccess().mayNotify}
      onAction={act}
      drive={wayBack.drive.data}
      onFindWay={current => way.run({ station: current.station, booking: current })}
      onExtend={minutes => navigation.navigate('ChangeCarTimes', { id, action: 'extend', minutes })}
      onOpen={screen => navigation.navigate(screen, { id })}
      onBookAgain={bookAgain}
      onAllowReminders={allowReminders}
      onLink={() => openLinkFlow({ replacesLink: true })}
      onSignIn={useUser() ? undefined : requestSignIn}
    />
  );
}
