import { journeysApi, type Leg } from '@halto/contract';
import { useMemo, type ReactElement } from 'react';
import { refresh, useApiQuery } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { usePreferences, useRegion } from '../../../store';
import { withChosenNames } from '../../../utils';
import { useIsFavourite } from '../../favourites';
import { LIVE_REFRESH_MS } from '../hooks/useJourneyPages';
import { useTaxiBus } from '../hooks/useTaxiBus';
import { carBookingFor } from '../utils/carBooking';
import { JourneyDetailScreenView } from './JourneyDetailScreen.view';

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>): ReactElement {
  const { journey: result, places } = route.params;
  const isOnSale = useRegion()?.onSale.tickets ?? false;
  const preferences = usePreferences();
  const isFavourite = useIsFavourite(places);

  // The result is shown at once. Paths, steps and fallbacks join it when they arrive.
  const refreshed = useApiQuery(
    journeysApi.read,
    { params: { id: result.id } },
    { pollMs: LIVE_REFRESH_MS },
  );
  const latest = refreshed.data ?? result;
  const journey = useMemo(
    () => withChosenNames(latest, [places.from, places.via, places.to]),
    [latest, places],
  );
  const { onBookTaxiBus, ...taxiBus } = useTaxiBus([journey], places);

  function bookCar(drive: Leg): void {
    if (drive.stationId)
      navigation.navigate('MobilityDetail', carBookingFor(journey.legs, drive.stationId));
  }

  function findAnotherWay(): void {
    navigation.goBack();
    void refresh(journeysApi.plan);
  }

  return (
    <JourneyDetailScreenView
      {...taxiBus}
      journey={journey}
      refreshed={refreshed}
      needs={preferences}
      isFavourite={isFavourite}
      onEnlargeMap={() => navigation.navigate('JourneyMap', { journey })}
      onOpenStop={stop => navigation.navigate('Departures', { stop })}
      onBookTaxiBus={ride => onBookTaxiBus(journey, ride)}
      onBookCar={bookCar}
      onBuyTicket={isOnSale ? () => navigation.navigate('BuyTicket', { journey }) : undefined}
      onStartCompanion={() => navigation.navigate('Companion', { journey, via: places.via })}
      onFindAnotherWay={findAnotherWay}
      onSaveFavourite={() => navigation.navigate('SaveFavourite', places)}
      onBack={navigation.goBack}
    />
  );
}
