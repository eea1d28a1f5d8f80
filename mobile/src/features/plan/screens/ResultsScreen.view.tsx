import type { RoutingPreferences } from '@halto/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Button, EmptyState, IconButton, Row, Screen, Text } from '../../../components/ui';
import type { PlanTime } from '../../../store';
import { colors } from '../../../theme/tokens';
import { dotted, knownSince } from '../../../utils';
import { DirectChips } from '../components/results/DirectChips';
import type { JourneyCardProps } from '../components/results/JourneyCard';
import { JourneyList } from '../components/results/JourneyList';
import type { FoundJourneys } from '../hooks/useJourneySearch';
import type { SearchPlaces } from '../routes';
import { changedPreferences, describePlanTime, describeRideModes } from '../utils/searchWords';
import { styles } from './ResultsScreen.styles';

interface ResultsScreenViewProps extends Pick<JourneyCardProps, 'onOpen' | 'onBookTaxiBus'> {
  places: SearchPlaces;
  time: PlanTime;
  preferences: RoutingPreferences;
  results: Remote<FoundJourneys>;
  /** Offered once a search for "now" has grown old. */
  onSearchFromNow?: () => void;
  onSaveFavourite: () => void;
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

function NoJourneys({
  results,
  preferences,
  onPreferences,
  onBack,
}: ResultsScreenViewProps): ReactElement {
  return (
    <EmptyState
      icon={RouteOff}
      title="No journey by bus or rail"
      message={results.data?.emptyReason?.message}
      action={{ label: 'Change search', onPress: onBack }}
    >
      {changedPreferences(preferences).length > 0 && (
        <Button variant="link" label="Change preferences" onPress={onPreferences} />
      )}
    </EmptyState>
  );
}

export function ResultsScreenView(props: ResultsScreenViewProps): ReactElement {
  const { places, time, preferences, results, onOpen, onBookTaxiBus, onSearchFromNow } = props;
  const { from, via, to } = places;

  return (
    <Screen
      title={`${from.name} to ${to.name}`}
      subtitle={dotted(
        describePlanTime(time),
        via && `via ${via.name}`,
        ...changedPreferences(preferences),
      )}
      onBack={props.onBack}
      actions={<IconButton icon={Star} label="Save favourite" onPress={props.onSaveFavourite} />}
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
      <QueryState
        query={results}
        asOf={knownSince(results.data?.journeys ?? [], results.updatedAt)}
      >
        {found => (
          <JourneyList
            found={found}
            at={time.at}
            empty={<NoJourneys {...props} />}
            needs={preferences}
            onOpen={onOpen}
            onBookTaxiBus={onBookTaxiBus}
          />
        )}
      </QueryState>
    </Screen>
  );
}
