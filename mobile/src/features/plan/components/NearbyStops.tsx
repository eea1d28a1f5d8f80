import { NEARBY_STOP_METRES, type ListedPlace, type Place } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState, StopRow } from '../../../components/common';
import { List, ListRow, Section } from '../../../components/ui';
import { formatDistance } from '../../../utils';

export interface NearbyStopsProps {
  location: 'denied' | 'notAsked' | 'searching' | 'found';
  stops: Remote<{ stops: ListedPlace[] }>;
  onLocate: () => void;
  onFindStop: () => void;
  onOpenStop: (stop: Place) => void;
}

const PROMPTS = {
  notAsked: { title: 'Show stops near me', subtitle: 'Your location is never linked to you' },
  searching: { title: 'Looking for your position', subtitle: 'Tap to try again' },
};

export function NearbyStops({
  location,
  stops,
  onLocate,
  onFindStop,
  onOpenStop,
}: NearbyStopsProps): ReactElement {
  if (location === 'denied') {
    return (
      <Section title="Departures">
        <List>
          <ListRow
            icon={Search}
            title="Find a stop"
            subtitle="See what leaves next"
            onPress={onFindStop}
          />
        </List>
      </Section>
    );
  }

  return (
    <Section title="Nearby stops" action={{ label: 'Find a stop', onPress: onFindStop }}>
      {location === 'found' ? (
        <QueryState query={stops} asOf={null} compact>
          {found => (
            <List>
              {found.stops.map(stop => (
                <StopRow key={stop.id} stop={stop} onPress={() => onOpenStop(stop)} />
              ))}
              {found.stops.length === 0 && (
                <ListRow
                  icon={MapPinOff}
                  title={`No stop within ${formatDistance(NEARBY_STOP_METRES)}`}
                  subtitle="Find one by name, or plan a journey above"
                />
              )}
            </List>
          )}
        </QueryState>
      ) : (
        <List>
          <ListRow
            {...PROMPTS[location]}
            icon={LocateFixed}
            iconColor="primary"
            onPress={onLocate}
          />
        </List>
      )}
    </Section>
  );
}
