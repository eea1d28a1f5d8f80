import { NEARBY_STOP_METRES } from '@halto/contract';
import Layers from 'lucide-react-native/icons/layers';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState, StopRow } from '../../../components/common';
import { EmptyState, List, ListRow, Section } from '../../../components/ui';
import { formatDistance } from '../../../utils';
import { StationRow } from '../../sharing';
import type { LayerSpots } from '../hooks/useLayers';
import { isStation, LAYER_NAMES, type Layer, type Spot } from '../utils/spots';

/** Shared among the layers that are switched on. */
const MOST_ROWS = 30;

const NONE_FOUND: Record<Layer, string> = {
  stop: `No stop within ${formatDistance(NEARBY_STOP_METRES)}`,
  carshare: 'No shared cars found',
  bike: 'No rental bikes found',
};

interface SpotListProps {
  layers: readonly Layer[];
  spots: Remote<LayerSpots>;
  onSelect: (spot: Spot) => void;
}

export function SpotList({ layers, spots, onSelect }: SpotListProps): ReactElement {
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
