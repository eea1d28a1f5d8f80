import { NEARBY_STOP_METRES, t, type ListedPlace, type Place } from '@halto/contract';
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

export function NearbyStops({
  location,
  stops,
  onLocate,
  onFindStop,
  onOpenStop,
}: NearbyStopsProps): ReactElement {
  if (location === 'denied') {
    return (
      <Section title={t('departures.title')}>
        <List>
          <ListRow
            icon={Search}
            title={t('plan.nearby.find')}
            subtitle={t('plan.nearby.findNote')}
            onPress={onFindStop}
          />
        </List>
      </Section>
    );
  }

  return (
    <Section
      title={t('plan.nearby.title')}
      action={{ label: t('plan.nearby.find'), onPress: onFindStop }}
    >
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
                  title={t('common.noStopWithin', { distance: formatDistance(NEARBY_STOP_METRES) })}
                  subtitle={t('plan.nearby.noneNote')}
                />
              )}
            </List>
          )}
        </QueryState>
      ) : (
        <List>
          <ListRow
            title={t(`plan.nearby.prompt.${location}`)}
            subtitle={t(`plan.nearby.note.${location}`)}
            icon={LocateFixed}
            iconColor="primary"
            onPress={onLocate}
          />
        </List>
      )}
    </Section>
  );
}
