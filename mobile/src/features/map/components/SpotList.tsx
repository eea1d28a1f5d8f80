import {
  metresBetween,
  NEARBY_STOP_METRES,
  type MobilityStation,
  type Point,
} from '@halto/contract';
import Layers from 'lucide-react-native/icons/layers';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState, StopRow } from '../../../components/common';
import { Badge, EmptyState, List, ListRow, Section } from '../../../components/ui';
import { formatDistance, spoken } from '../../../utils';
import { describeAvailability, StationTile } from '../../sharing';
import type { LayerSpots } from '../hooks/useLayers';
import { isStation, LAYER_NAMES, pinOf, type Layer, type Spot } from '../utils/spots';

/** Shared among the layers that are switched on. */
const MOST_ROWS = 30;

const NONE_FOUND: Record<Layer, string> = {
  stop: `No stop within ${formatDistance(NEARBY_STOP_METRES)}`,
  carshare: 'No shared cars found',
  bike: 'No rental bikes found',
};

interface StationRowProps {
  station: MobilityStation;
  centre: Point;
  onPress: () => void;
}

function StationRow({ station, centre, onPress }: StationRowProps): ReactElement {
  const distance = formatDistance(metresBetween(centre, station));

  return (
    <ListRow
      leading={<StationTile kind={station.kind} />}
      title={station.name}
      subtitle={<Badge quiet {...describeAvailability(station)} />}
      trailing={distance}
      aria-label={spoken(pinOf(station).label, distance)}
      onPress={onPress}
    />
  );
}

interface SpotListProps {
  centre: Point;
  layers: readonly Layer[];
  spots: Remote<LayerSpots>;
  onSelect: (spot: Spot) => void;
}

export function SpotList({ centre, layers, spots, onSelect }: SpotListProps): ReactElement {
  if (layers.length === 0) {
    return (
      <EmptyState
        icon={Layers}
        title="Nothing to show"
        message="Switch on stops, cars or bikes above."
      />
    );
  }

  function sectionOf(layer: Layer, found: LayerSpots): ReactElement | null {
    const rows = found[layer]?.slice(0, MOST_ROWS / layers.length);
    if (!rows) return null;

    return (
      <Section key={layer} title={LAYER_NAMES[layer]}>
        <List>
          {rows.map(spot =>
            isStation(spot) ? (
              <StationRow
                key={spot.id}
                station={spot}
                centre={centre}
                onPress={() => onSelect(spot)}
              />
            ) : (
              <StopRow key={spot.id} stop={spot} onPress={() => onSelect(spot)} />
            ),
          )}
          {rows.length === 0 && <ListRow icon={MapPinOff} title={NONE_FOUND[layer]} />}
        </List>
      </Section>
    );
  }

  return (
    <QueryState query={spots}>{found => layers.map(layer => sectionOf(layer, found))}</QueryState>
  );
}
