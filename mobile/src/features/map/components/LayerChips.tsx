import { t } from '@halto/contract';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../components/common';
import { Chip, Row } from '../../../components/ui';
import { useStyles } from '../screens/MapScreen.styles';
import { LAYERS, type Layer } from '../utils/spots';

interface LayerChipsProps {
  layers: readonly Layer[];
  onChange: (layers: Layer[]) => void;
}

export function LayerChips({ layers, onChange }: LayerChipsProps): ReactElement {
  const styles = useStyles();

  function toggle(toggled: Layer): void {
    onChange(LAYERS.filter(layer => layers.includes(layer) !== (layer === toggled)));
  }

  return (
    <Row wrap role="group" aria-label={t('map.layers')} style={styles.layers}>
      {LAYERS.map(layer => (
        <Chip
          key={layer}
          role="checkbox"
          label={t(`map.layer.${layer}`)}
          icon={modeIcon({ mode: layer === 'stop' ? 'bus' : layer })}
          selected={layers.includes(layer)}
          onPress={() => toggle(layer)}
        />
      ))}
    </Row>
  );
}
