import type { Journey, RoutingPreferences } from '@halto/contract';
import Footprints from 'lucide-react-native/icons/footprints';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../../components/ui';
import { formatDuration } from '../../../../utils';
import type { FoundJourneys } from '../../hooks/useJourneySearch';
import { changedPreferences } from '../../utils/searchWords';

interface NoJourneysProps {
  found: FoundJourneys;
  preferences: RoutingPreferences;
  onOpen: (journey: Journey) => void;
  onPreferences: () => void;
  onBack: () => void;
}

export function NoJourneys({
  found: { direct, emptyReason },
  preferences,
  onOpen,
  onPreferences,
  onBack,
}: NoJourneysProps): ReactElement {
  const walk = direct.find(({ legs }) => legs.every(leg => leg.mode === 'walk'));

  if (walk && emptyReason?.code === 'no_ride_needed') {
    return (
      <EmptyState
        icon={Footprints}
        title={`${formatDuration(walk.durationMin)} on foot`}
        message={emptyReason.message}
        action={{ label: 'Show the way', onPress: () => onOpen(walk) }}
      />
    );
  }

  return (
    <EmptyState
      icon={RouteOff}
      title="No journey by bus or rail"
      message={emptyReason?.message}
      action={{ label: 'Change search', onPress: onBack }}
    >
      {changedPreferences(preferences).length > 0 && (
        <Button variant="link" label="Change preferences" onPress={onPreferences} />
      )}
    </EmptyState>
  );
}
