import { journeysApi, type Journey, type Leg } from '@halto/contract';
import { useMemo, type ReactElement } from 'react';
import { call, refresh, useAction, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import type { ScreenProps } from '../../../navigation';
import { usePreferences, useRegion } from '../../../store';
import { withChosenNames } from '../../../utils';
import { refreshedJourney, trailOnto, useWhereabouts, type Trail } from '../../../whereabouts';
import { guidedAs, startGuiding } from '../../companion';
import { useIsFavourite } from '../../favourites';
import { OtherDepartures } from '../components/detail/OtherDepartures';
import { useCarCost } from '../hooks/useCarCost';
import { LIVE_REFRESH_MS } from '../hooks/useJourneyPages';
import { useTaxiBus } from '../hooks/useTaxiBus';
import { carBookingFor } from '../utils/carBooking';
import { shareTextOf } from '../utils/shareText';
import { JourneyDetailScreenView, OUTDATED } from './JourneyDetailScreen.view';

function Detail({ navigation, route }: ScreenProps<'JourneyDetail'>): ReactElement {
  const { journey: result, places } = route.params;
  const { share } = useDevice();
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
  const journey = useMemo(() => {
    // The companion forgets no cancellation when the feed falls silent.
    const guided = guidedAs(latest)?.journey;
    const names = [places.from, places.via, places.to, result.legs[0].from];
    return withChosenNames(guided ? refreshedJourney(guided, latest) : latest, names);
  }, [latest, places, result]);
  const whereabouts = useWhereabouts(journey, guidedAs(journey)?.trail ?? route.params.trail);
  const { onBookTaxiBus, ...taxiBus } = useTaxiBus([journey], places);

  function bookCar(drive: Leg): void {
    if (drive.stationId)
      navigation.navigate('MobilityDetail', carBookingFor(journey.legs, drive.stationId));
  }

  /** The companion has seen more of the rider than this screen. */
  function known(): { journey: Journey; trail: Trail } {
    return guidedAs(journey) ?? { journey, trail: whereabouts.trail };
  }

  function movedTo(other: Journey): { journey: Journey; trail: Trail } {
    const named = withChosenNames(other, [journey.legs[0].from, places.via, places.to]);
    return { journey: named, trail: trailOnto(other, journey, known().trail) };
  }

  function swap(other: Journey): void {
    const moved = movedTo(other);
    if (guidedAs(journey)) void startGuiding({ ...moved, search: places });
    navigation.setParams(moved);
  }

  const openFallback = useAction((id: string) => call(journeysApi.read, { params: { id } }), {
    onSuccess: other => navigation.push('JourneyDetail', { ...movedTo(other), places }),
    onError: error => showToast(error.message),
  });

  function findAnotherWay(): void {
    if (refreshed.error?.code !== OUTDATED)
      return navigation.navigate('AnotherWay', { ...known(), search: places });

    // The server can make nothing of the journey any more, only of its places.
    navigation.popTo('Results', places);
    void refresh(journeysApi.plan);
  }

  return (
    <JourneyDetailScreenView
      {...taxiBus}
      journey={journey}
      whereabouts={whereabouts}
      refreshed={refreshed}
      carCost={useCarCost(journey)}
      needs={preferences}
      isFavourite={isFavourite}
      onEnlargeMap={() => navigation.navigate('JourneyMap', { journey })}
      timeline={{
        onOpenStop: stop => navigation.push('Departures', { stop }),
        onOpenRun: ride => navigation.push('Run', { ride }),
        onOpenFallback: openFallback.run,
        onBookTaxiBus: ride => onBookTaxiBus(journey, ride),
        otherDeparturesOf: ride => <OtherDepartures journey={journey} ride={ride} onSwap={swap} />,
      }}
      onShare={() => void share(shareTextOf(journey))}
      onBookCar={bookCar}
      onBuyTicket={isOnSale ? () => navigation.navigate('BuyTicket', { journey }) : undefined}
      onStartCompanion={() => navigation.navigate('Companion', { ...known(), search: places })}
      onFindAnotherWay={findAnotherWay}
      onSaveFavourite={() => navigation.navigate('SaveFavourite', places)}
    />
  );
}

/** A ride that is swapped in makes another journey, with its own map and its own trail. */
export function JourneyDetailScreen(props: ScreenProps<'JourneyDetail'>): ReactElement {
  return <Detail key={props.route.params.journey.id} {...props} />;
}
