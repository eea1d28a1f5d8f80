import type { Journey, Leg } from '@halto/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useIsOnline, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { now, usePreferences } from '../../../store';
import { minutesUntil, withChosenNames } from '../../../utils';
import { useJourneySearch } from '../hooks/useJourneySearch';
import { ResultsScreenView } from './ResultsScreen.view';

const NOW_LASTS_MINUTES = 5;

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { from, via, to, at, arriveBy = false } = route.params;
  const preferences = usePreferences();

  // "Now" stands still once searched, so that a refresh keeps every row where it is.
  const [searchedAt, setSearchedAt] = useState(() => now().toISOString());
  const minutesSince = minutesUntil(useNow(60_000), searchedAt);
  const isOutdated = at === undefined && Math.abs(minutesSince) >= NOW_LASTS_MINUTES;

  const time = { at: at ?? searchedAt, arriveBy };
  const results = useJourneySearch(route.params, time);
  const canSearch = useIsOnline() && !results.error?.noConnection;

  const open = useCallback(
    (journey: Journey) =>
      navigation.navigate('JourneyDetail', { journey, places: { from, via, to } }),
    [navigation, from, via, to],
  );

  const bookTaxiBus = useCallback(
    (journey: Journey, ride: Leg) =>
      navigation.navigate('BookTaxiBus', {
        journey: withChosenNames(journey, [from, via, to]),
        legIndex: ride.index,
      }),
    [navigation, from, via, to],
  );

  return (
    <ResultsScreenView
      places={route.params}
      time={time}
      preferences={preferences}
      results={results}
      onOpen={open}
      onBookTaxiBus={bookTaxiBus}
      onSearchFromNow={
        isOutdated && canSearch ? () => setSearchedAt(now().toISOString()) : undefined
      }
      onSaveFavourite={() => navigation.navigate('SaveFavourite', { from, via, to })}
      onPreferences={() => navigation.navigate('Preferences')}
      onBack={navigation.goBack}
    />
  );
}
