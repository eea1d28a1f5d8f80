import { MIN_SEARCH_LENGTH, placesApi, type ListedPlace, type Place } from '@halto/contract';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useDebounced, useLocation } from '../../../hooks';
import { answerPlacePicker } from '../../../hooks/usePlacePicker';
import type { ScreenProps } from '../../../navigation';
import { myLocation, NO_POSITION, plainPlace } from '../../../utils';
import { clearRecentPlaces, rememberPlace, useRecentPlaces } from '../services/recentPlaces';
import { PlaceSearchScreenView } from './PlaceSearchScreen.view';

const DEBOUNCE_MS = 300;

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { title, stopsOnly = false } = route.params;
  const { permission, position, locate } = useLocation();
  // Fixed, so that rows do not swap under the finger of a rider on the move.
  const [near] = useState(position);

  const [text, setText] = useState('');
  const searched = useDebounced(text.trim(), DEBOUNCE_MS);
  const query = { q: searched, kind: stopsOnly ? ('stop' as const) : undefined, ...near };
  const matches = useApiQuery(
    placesApi.search,
    searched.length >= MIN_SEARCH_LENGTH ? { query } : null,
    { keepPrevious: true },
  );

  // Deferred, so that a keystroke can interrupt the drawing of the rows.
  const shown = { data: useDeferredValue(matches.data), searched: useDeferredValue(searched) };

  const { places } = useRecentPlaces();
  const recent = useMemo(
    () => places.filter(place => !stopsOnly || place.kind === 'stop'),
    [places, stopsOnly],
  );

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
    else showToast(NO_POSITION);
  }

  return (
    <PlaceSearchScreenView
      title={title}
      stopsOnly={stopsOnly}
      text={text}
      searched={shown.searched}
      matches={{ ...matches, data: shown.data }}
      recent={recent}
      onType={setText}
      onChoose={choose}
      onMyLocation={stopsOnly || permission === 'denied' ? undefined : chooseMyLocation}
      onClearRecent={clearRecentPlaces}
      onBack={navigation.goBack}
    />
  );
}
