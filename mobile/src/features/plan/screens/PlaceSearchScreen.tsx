import { t, type ListedPlace, type Place } from '@halto/contract';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { showToast } from '../../../components/ui';
import { useLocation } from '../../../hooks';
import { answerPlacePicker } from '../../../hooks/usePlacePicker';
import type { ScreenProps } from '../../../navigation';
import { myLocation, plainPlace } from '../../../utils';
import { useFavouritePlaces } from '../../favourites';
import { usePlaceMatches } from '../hooks/usePlaceMatches';
import { clearRecentPlaces, rememberPlace, useRecentPlaces } from '../services/recentPlaces';
import { PlaceSearchScreenView } from './PlaceSearchScreen.view';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { title, stopsOnly = false } = route.params;
  const { permission, position, locate } = useLocation();
  const [text, setText] = useState('');
  const { matches, searched } = usePlaceMatches(text, stopsOnly, position);

  const isOffered = (place: Place): boolean => !stopsOnly || place.kind === 'stop';
  const favourites = useFavouritePlaces().filter(isOffered);
  const recent = useRecentPlaces().places.filter(isOffered);

  useEffect(
    () => navigation.addListener('beforeRemove', () => answerPlacePicker(null)),
    [navigation],
  );

  const finish = useCallback(
    (place: Place) => {
      // A second tap, or a position that arrives late, must not close the screen underneath.
      if (!navigation.isFocused()) return;
      answerPlacePicker(plainPlace(place));
      navigation.goBack();
    },
    [navigation],
  );

  const choose = useCallback(
    (place: ListedPlace) => {
      finish(place);
      rememberPlace(place);
    },
    [finish],
  );

  async function chooseMyLocation(): Promise<void> {
    const found = position ?? (await locate());
    if (found) finish(myLocation(found));
    else showToast(t('common.noPosition'));
  }

  return (
    <PlaceSearchScreenView
      title={title}
      stopsOnly={stopsOnly}
      text={text}
      searched={searched}
      matches={matches}
      favourites={favourites}
      recent={recent}
      onType={setText}
      onChoose={choose}
      onChooseFavourite={finish}
      onMyLocation={stopsOnly || permission === 'denied' ? undefined : chooseMyLocation}
      onClearRecent={clearRecentPlaces}
    />
  );
}
