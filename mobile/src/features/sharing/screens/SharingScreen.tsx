import { stationsApi, t, type NearbyStation } from '@halto/contract';
import type { ReactElement } from 'react';
import { setAnswer, useAction } from '../../../api';
import { showToast } from '../../../components/ui';
import { requestSignIn, type ScreenProps } from '../../../navigation';
import { useUser } from '../../../store';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { useNearbyStations } from '../hooks/useNearbyStations';
import { useBookings } from '../services/bookings';
import { discardDraft, useSavedDrafts } from '../services/drafts';
import { useOperator } from '../services/links';
import { SharingScreenView } from './SharingScreen.view';

export function SharingScreen({ navigation }: ScreenProps<'Sharing'>): ReactElement {
  const nearby = useNearbyStations();
  const operator = useOperator().data;
  const openLinkFlow = useLinkFlow();
  const discard = useAction(discardDraft, {
    onSuccess: booking => booking && showToast(t('sharing.list.bookedAfterAll')),
    onError: error => showToast(error.message),
  });

  function openStation(station: NearbyStation): void {
    setAnswer(stationsApi.read, { params: { id: station.id } }, station);
    navigation.navigate('MobilityDetail', { stationId: station.id });
  }

  return (
    <SharingScreenView
      drafts={useSavedDrafts()}
      bookings={useBookings()}
      nearby={nearby}
      onFindCar={
        operator ? () => navigation.navigate('FindCar', { near: nearby.chosen }) : undefined
      }
      onLink={() => openLinkFlow({ replacesLink: true })}
      onResume={draft => navigation.navigate('ReviewCar', { draft })}
      onDiscard={discard.run}
      onOpenBooking={({ id }) => navigation.navigate('CarBooking', { id })}
      onOpenPast={() => navigation.navigate('PastCarBookings')}
      onOpenStation={openStation}
      onSignIn={useUser() ? undefined : requestSignIn}
    />
  );
}
