import { t, type RoutingPreferences } from '@halto/contract';
import Moon from 'lucide-react-native/icons/moon';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Banner, Button, Screen } from '../../../components/ui';
import { useIsCurrent, useNow } from '../../../hooks';
import type { PlanTime } from '../../../store';
import { describeRoute, dotted, knownSince, placeName } from '../../../utils';
import { FavouriteStar, type FavouriteStarProps } from '../components/FavouriteStar';
import type { CardContext } from '../components/results/JourneyCard';
import { JourneyList } from '../components/results/JourneyList';
import { NoJourneys } from '../components/results/NoJourneys';
import { ResultsToolbar } from '../components/results/ResultsToolbar';
import type { FoundJourneys } from '../hooks/useJourneySearch';
import type { SearchPlaces } from '../routes';
import { changedPreferences, describeTonight } from '../utils/searchWords';

interface ResultsScreenViewProps
  extends Omit<CardContext, 'now' | 'needs' | 'isCurrent'>, FavouriteStarProps {
  places: SearchPlaces;
  time: PlanTime;
  /** What "now" stood for when the search was made. */
  searchedAt: string;
  preferences: RoutingPreferences;
  results: Remote<FoundJourneys>;
  /** What the way by shared car costs, once that is known. */
  carCost?: string | null;
  /** A search for "now" has grown old, and can be made again. */
  isOutdated?: boolean;
  onChangeTime: (time: PlanTime) => void;
  onRemoveVia: () => void;
  onChangePlaces: () => void;
  onPreferences: () => void;
}

export function ResultsScreenView(props: ResultsScreenViewProps): ReactElement {
  const { places, time, searchedAt, preferences, results, onOpen, onPreferences } = props;
  const { bookings, booksElsewhere, onBookTaxiBus } = props;
  const found = results.data;
  const asOf = knownSince(found?.journeys ?? [], results.updatedAt);
  const isCurrent = useIsCurrent(results, asOf);
  const now = useNow(60_000);
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  function changeTime(chosen: PlanTime): void {
    setIsChoosingTime(false);
    props.onChangeTime(chosen);
  }

  const card = { needs: preferences, isCurrent, bookings, booksElsewhere, onOpen, onBookTaxiBus };
  const remedies = {
    places: props.onChangePlaces,
    time: () => setIsChoosingTime(true),
    preferences: onPreferences,
    withoutVia: places.via && props.onRemoveVia,
    fromNow: () => changeTime({}),
  };
  const tonight = time.lastTonight && found && describeTonight(found.firstPage, searchedAt, now);

  const status = (
    <>
      {props.isOutdated && (
        <Button
          variant="secondary"
          compact
          icon={RotateCw}
          label={t('plan.results.searchAgain')}
          onPress={() => changeTime(time)}
        />
      )}
      <QueryState query={results} asOf={asOf} />
      {tonight ? <Banner tone="primary" icon={Moon} message={tonight} /> : null}
    </>
  );

  return (
    <Screen
      title={describeRoute(places.from, places.to)}
      subtitle={dotted(
        places.via && t('plan.results.via', { place: placeName(places.via) }),
        ...changedPreferences(preferences),
      )}
      actions={<FavouriteStar {...props} />}
      toolbar={
        <ResultsToolbar
          {...props}
          direct={found?.direct ?? []}
          isChoosingTime={isChoosingTime}
          onToggleTime={() => setIsChoosingTime(!isChoosingTime)}
          onChangeTime={changeTime}
        />
      }
      scroll={false}
    >
      <JourneyList
        {...card}
        found={found}
        now={now}
        time={{ ...time, at: time.at ?? searchedAt }}
        header={status}
        footer={found && <NoJourneys {...card} found={found} remedies={remedies} />}
      />
    </Screen>
  );
}
