import type { NearbyStation } from '@halto/contract';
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
  { value: undefined, label: 'All' },
  { value: 'carshare', label: 'Cars', icon: CarFront },
  { value: 'bike', label: 'Bikes', icon: Bike },
] as const;

const NOTHING_FOUND = {
  all: 'No shared cars or bikes',
  carshare: 'No shared cars',
  bike: 'No shared bikes',
};

interface StationListProps extends NearbyStations {
  onOpen: (station: NearbyStation) => void;
}

export function StationList(props: StationListProps): ReactElement {
  const { kind, stations, onKind, onOpen } = props;

  return (
    <Section title="Stations">
      <List>
        <NearRows {...props} />
      </List>
      <ChipGroup label="Kind of station" options={KINDS} value={kind} onChange={onKind} />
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
              title={NOTHING_FOUND[kind ?? 'all']}
              message="No operator lists any around here at the moment. Try another place."
            />
          )
        }
      </QueryState>
    </Section>
  );
}
