import type { RoutingPreferences } from '@halto/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Button, IconButton, Row, Screen, Text } from '../../../components/ui';
import { useIsCurrent } from '../../../hooks';
import type { PlanTime } from '../../../store';
import { colors } from '../../../theme/tokens';
import { dotted, knownSince } from '../../../utils';
import { FavouriteStar, type FavouriteStarProps } from '../components/FavouriteStar';
import { DirectChips } from '../components/results/DirectChips';
import type { JourneyCardProps } from '../components/results/JourneyCard';
import { JourneyList } from '../components/results/JourneyList';
import { NoJourneys } from '../components/results/NoJourneys';
import type { FoundJourneys } from '../hooks/useJourneySearch';
import type { SearchPlaces } from '../routes';
import { changedPreferences, describePlanTime, describeRideModes } from '../utils/searchWords';
import { styles } from './ResultsScreen.styles';

interface ResultsScreenViewProps
  extends Omit<JourneyCardProps, 'journey' | 'needs' | 'isCurrent'>, FavouriteStarProps {
  places: SearchPlaces;
  time: PlanTime;
  preferences: RoutingPreferences;
  results: Remote<FoundJourneys>;
  /** Offered once a search for "now" has grown old. */
  onSearchFromNow?: () => void;
  onPreferences: () => void;
  onBack: () => void;
}

function PreferencesShortcut({ preferences, onPreferences }: ResultsScreenViewProps): ReactElement {
  const isNarrowed = changedPreferences(preferences).length > 0;

  return (
    <IconButton
      outlined
      icon={SlidersHorizontal}
      label="Preferences"
      color={isNarrowed ? colors.primary : colors.textSecondary}
      style={isNarrowed && styles.narrowed}
      onPress={onPreferences}
    />
  );
}

function Toolbar(props: ResultsScreenViewProps): ReactElement {
  const direct = props.results.data?.direct ?? [];

  return (
    <Row style={styles.toolbar}>
      {direct.length > 0 ? (
        <DirectChips journeys={direct} onOpen={props.onOpen} />
      ) : (
        <Text variant="caption" style={styles.modes}>
          {describeRideModes(props.preferences)}
        </Text>
      )}
      <PreferencesShortcut {...props} />
    </Row>
  );
}

export function ResultsScreenView(props: ResultsScreenViewProps): ReactElement {
  const { places, time, preferences, results, onOpen, onBookTaxiBus, onSearchFromNow } = props;
  const { from, via, to } = places;
  const asOf = knownSince(results.data?.journeys ?? [], results.updatedAt);
  const isCurrent = useIsCurrent(results, asOf);

  return (
    <Screen
      title={`${from.name} to ${to.name}`}
      subtitle={dotted(
        describePlanTime(time),
        via && `via ${via.name}`,
        ...changedPreferences(preferences),
      )}
      onBack={props.onBack}
      actions={<FavouriteStar {...props} />}
      toolbar={<Toolbar {...props} />}
    >
      {onSearchFromNow && (
        <Button
          variant="secondary"
          compact
          icon={RotateCw}
          label="Search again from now"
          onPress={onSearchFromNow}
        />
      )}
      <QueryState query={results} asOf={asOf}>
        {found => (
          <JourneyList
            found={found}
            at={time.at}
            empty={<NoJourneys {...props} found={found} />}
            needs={preferences}
            isCurrent={isCurrent}
            bookings={props.bookings}
            booksElsewhere={props.booksElsewhere}
            onOpen={onOpen}
            onBookTaxiBus={onBookTaxiBus}
          />
        )}
      </QueryState>
    </Screen>
  );
}
