import { t, type NearbyStation } from '@halto/contract';
import Bike from 'lucide-react-native/icons/bike';
import CarFront from 'lucide-react-native/icons/car-front';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { QueryState } from '../../../components/common';
import { ChipGroup, EmptyState, List, Section } from '../../../components/ui';
import type { NearbyStations } from '../hooks/useNearbyStations';
import { NearRows } from './NearRows';
import { StationRow } from './StationRow';

const KINDS = [
  { value: undefined, label: 'sharing.stations.all' },
  { value: 'carshare', label: 'sharing.stations.cars', icon: CarFront },
  { value: 'bike', label: 'sharing.stations.bikes', icon: Bike },
] as const;

interface StationListProps extends NearbyStations {
  onOpen: (station: NearbyStation) => void;
}

export function StationList(props: StationListProps): ReactElement {
  const { kind, stations, onKind, onOpen } = props;

  return (
    <Section title={t('sharing.stations.title')}>
      <List>
        <NearRows {...props} />
      </List>
      <ChipGroup
        label={t('sharing.stations.kind')}
        options={KINDS.map(option => ({ ...option, label: t(option.label) }))}
        value={kind}
        onChange={onKind}
      />
      <QueryState query={stations} asOf={null} compact>
        {found =>
          found.stations.length > 0 ? (
            <List>
              {found.stations.map(station => (
                <StationRow key={station.id} station={station} onPress={() => onOpen(station)} />
              ))}
            </List>
          ) : (
            <EmptyState
              icon={MapPinOff}
              title={t(`sharing.stations.none.${kind ?? 'all'}`)}
              message={t('sharing.stations.noneText')}
            />
          )
        }
      </QueryState>
    </Section>
  );
}
