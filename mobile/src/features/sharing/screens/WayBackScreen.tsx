import { t, type Place } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { usePlacePicker } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { isMyLocation } from '../../../utils';
import { useHeldBooking } from '../hooks/useBooking';
import { useWayBack } from '../hooks/useWayBack';
import { WayBackScreenView } from './WayBackScreen.view';

export function WayBackScreen({ navigation, route }: ScreenProps<'WayBack'>): ReactElement | null {
  const { id } = route.params;
  const pickPlace = usePlacePicker();
  const booking = useHeldBooking(id);
  const [start, setStart] = useState<Place>();
  const way = useWayBack(booking, start);

  async function chooseStart(): Promise<void> {
    const place = await pickPlace({ title: t('sharing.label.from') });
    if (place && !isMyLocation(place)) setStart(place);
  }

  if (!booking) return null;
  return (
    <WayBackScreenView
      booking={booking}
      way={way}
      onChooseStart={chooseStart}
      onExtend={minutes => navigation.navigate('ChangeCarTimes', { id, action: 'extend', minutes })}
    />
  );
}
