import { NEARBY_STOP_METRES, t } from '@halto/contract';
import Layers from 'lucide-react-native/icons/layers';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState, StopRow } from '../../../components/common';
import { EmptyState, List, ListRow, Section } from '../../../components/ui';
import { formatDistance } from '../../../utils';
import { StationRow } from '../../sharing';
import type { LayerSpots } from '../hooks/useLayers';
import { isStation, type Layer, type Spot } from '../utils/spots';

/** Shared among the layers that are switched on. */
const MOST_ROWS = 30;

function describeNone(layer: Layer): string {
  return layer === 'stop'
    ? t('common.noStopWithin', { distance: formatDistance(NEARBY_STOP_METRES) })
    : t(`map.noneFound.${layer}`);
}

interface SpotListProps {
  layers: readonly Layer[];
  spots: Remote<LayerSpots>;
  onSelect: (spot: Spot) => void;
}

export function SpotList({ layers, spots, onSelect }: SpotListProps): ReactElement {
  if (layers.length === 0) {
    return (
      <EmptyState icon={Layers} title={t('map.noLayer.title')} message={t('map.noLayer.message')} />
    );
  }

  function sectionOf(layer: Layer, found: LayerSpots): ReactElement | null {
    const rows = found[layer]?.slice(0, MOST_ROWS / layers.length);
    if (!rows) return null;

    return (
      <Section key={layer} title={t(`map.layer.${layer}`)}>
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
          {rows.length === 0 && <ListRow icon={MapPinOff} title={describeNone(layer)} />}
        </List>
      </Section>
    );
  }

  return (
    <QueryState query={spots}>{found => layers.map(layer => sectionOf(layer, found))}</QueryState>
  );
}
