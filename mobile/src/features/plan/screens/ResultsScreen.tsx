import type { Journey } from '@halto/contract';
import { useCallback, type ReactElement } from 'react';
import { useIsOnline, useNow } from '../../../hooks';
import { showTab, type ScreenProps } from '../../../navigation';
import { usePlanDraft, type PlanTime } from '../../../store';
import { minutesUntil, NOW_LASTS_MINUTES } from '../../../utils';
import { useIsFavourite } from '../../favourites';
import { useCarCost } from '../hooks/useCarCost';
import { useFixedSearch } from '../hooks/useFixedSearch';
import { useJourneySearch } from '../hooks/useJourneySearch';
import { useTaxiBus } from '../hooks/useTaxiBus';
import { ResultsScreenView } from './ResultsScreen.view';

/** With every field, so that it replaces the time in a route's params. */
function timeOf({ at, arriveBy, lastTonight }: PlanTime): PlanTime {
  return { at, arriveBy, lastTonight };
}

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const fixed = useFixedSearch(route.params);
  const { search, preferences, searchedAt, isPending } = fixed;
  const { from, via, to } = search;
  const time = timeOf(route.params);

  const results = useJourneySearch(fixed);
  const taxiBus = useTaxiBus(results.data?.journeys ?? [], search);
  const byCar = results.data?.direct.find(({ legs }) => legs.some(leg => leg.mode === 'carshare'));
  const carCost = useCarCost(byCar ?? { legs: [] });
  const isFavourite = useIsFavourite(search);

  const canSearch = useIsOnline() && !results.error?.noConnection && !isPending;
  const isOld = Math.abs(minutesUntil(useNow(60_000), searchedAt)) >= NOW_LASTS_MINUTES;

  const open = useCallback(
    (journey: Journey) => navigation.navigate('JourneyDetail', { journey, places: search }),
    [navigation, search],
  );

  // The search may have come from a favourite or from another tab, and not from the form.
  function changePlaces(): void {
    usePlanDraft.setState({ from, via: via ?? null, to, time });
    showTab('Plan');
  }

  return (
    <ResultsScreenView
      {...taxiBus}
      places={search}
      time={time}
      searchedAt={searchedAt}
      preferences={preferences}
      results={isPending ? { ...results, data: undefined, error: null } : results}
      carCost={carCost}
      isFavourite={isFavourite}
      isOutdated={!time.at && isOld && canSearch}
      onOpen={open}
      onChangeTime={chosen => navigation.setParams(timeOf(chosen))}
      onRemoveVia={() => navigation.setParams({ via: undefined })}
      onChangePlaces={changePlaces}
      onSaveFavourite={() => navigation.navigate('SaveFavourite', { from, via, to })}
      onPreferences={() => navigation.navigate('Preferences')}
    />
  );
}
