import type { Journey } from '@halto/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useIsOnline, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { now, usePreferences } from '../../../store';
import { minutesUntil } from '../../../utils';
import { useIsFavourite } from '../../favourites';
import { useJourneySearch } from '../hooks/useJourneySearch';
import { useTaxiBus } from '../hooks/useTaxiBus';
import { ResultsScreenView } from './ResultsScreen.view';

const NOW_LASTS_MINUTES = 5;

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { from, via, to, at, arriveBy = false } = route.params;
  const preferences = usePreferences();
  const isFavourite = useIsFavourite(route.params);

  // "Now" stands still once searched, so that a refresh keeps every row where it is.
  const [searchedAt, setSearchedAt] = useState(() => now().toISOString());
  const minutesSince = minutesUntil(useNow(60_000), searchedAt);
  const isOutdated = at === undefined && Math.abs(minutesSince) >= NOW_LASTS_MINUTES;

  const time = { at: at ?? searchedAt, arriveBy };
  const results = useJourneySearch(route.params, time);
  const taxiBus = useTaxiBus(results.data?.journeys ?? [], route.params);
  const canSearch = useIsOnline() && !results.error?.noConnection;

  const open = useCallback(
    (journey: Journey) =>
      navigation.navigate('JourneyDetail', { journey, places: { from, via, to } }),
    [navigation, from, via, to],
  );

  return (
    <ResultsScreenView
      {...taxiBus}
      places={route.params}
      time={time}
      preferences={preferences}
      results={results}
      isFavourite={isFavourite}
      onOpen={open}
      onSearchFromNow={
        isOutdated && canSearch ? () => setSearchedAt(now().toISOString()) : undefined
      }
      onSaveFavourite={() => navigation.navigate('SaveFavourite', { from, via, to })}
      onPreferences={() => navigation.navigate('Preferences')}
      onBack={navigation.goBack}
    />
  );
}
