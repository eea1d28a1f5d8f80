import { t, type BoundingBox, type Point } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ApiError, type Remote } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import { IconButton, Row, Text } from '../../../components/ui';
import type { MapCamera, MapProps } from '../../../device';
import { useIsOnline } from '../../../hooks';
import { useIsSlow } from '../../../hooks/useIsSlow';
import { useTheme } from '../../../theme/useTheme';
import type { LayerSpots } from '../hooks/useLayers';
import { useStyles } from '../screens/MapScreen.styles';
import { LAYERS, pinOf, type Spot } from '../utils/spots';
import { OVERVIEW_METRES, thinOut } from '../utils/thinOut';
import { viewOf } from '../utils/viewport';

export interface SpotMapProps {
  viewport: BoundingBox | null;
  position: Point | null;
  spots: Remote<LayerSpots>;
  selected: Spot | null;
  onSelect: (spot: Spot | null) => void;
  onLongPress: (point: Point) => void;
  onViewportChange: (box: BoundingBox) => void;
  onLocate?: () => void;
}

function hintFor(foundCount: number | undefined, shownCount: number, spanMetres: number): string {
  if (foundCount === 0) return t('map.hint.empty');

  const hidesSome = foundCount !== undefined && shownCount < foundCount;
  return hidesSome && spanMetres > OVERVIEW_METRES ? t('map.hint.zoomIn') : t('map.hint.hold');
}

function Status({ spots, hint }: { spots: Remote<unknown>; hint: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const error = useIsOnline() ? spots.error : new ApiError('unreachable');
  const isSlow = useIsSlow(spots.fetching);
  if (error) return <ErrorBanner error={error} onRetry={spots.retry} busy={spots.retrying} />;

  return (
    <Row style={styles.hint}>
      {isSlow && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      <Text variant="caption" color="text" centred style={styles.hintText}>
        {hint}
      </Text>
    </Row>
  );
}

export function SpotMap(
  props: SpotMapProps & { Map: ComponentType<MapProps>; camera: MapCamera },
): ReactElement {
  const styles = useStyles();
  const { Map, camera, viewport, position, spots, selected, onSelect, onLocate } = props;
  const spanMetres = viewport ? viewOf(viewport).spanMetres : 0;

  const found = useMemo(() => LAYERS.map(layer => spots.data?.[layer] ?? []), [spots.data]);
  const shown = useMemo(() => thinOut(found, spanMetres), [found, spanMetres]);
  const hint = hintFor(spots.data && found.flat().length, shown.length, spanMetres);

  const pins = useMemo(() => {
    const chosen = selected && { ...pinOf(selected), selected: true };
    const others = shown.map(pinOf).filter(pin => pin.id !== chosen?.id);
    return chosen ? [...others, chosen] : others;
  }, [shown, selected]);

  return (
    <View style={styles.fill}>
      <Map
        camera={camera}
        accessibilityLabel={t('map.description')}
        pins={pins}
        position={position}
        onPinPress={pin => onSelect(shown.find(spot => pinOf(spot).id === pin.id) ?? selected)}
        onPress={() => onSelect(null)}
        onLongPress={props.onLongPress}
        onViewportChange={props.onViewportChange}
      />
      {!selected && (
        <View style={styles.status}>
          <Status spots={spots} hint={hint} />
        </View>
      )}
      {onLocate && (
        <IconButton
          outlined
          icon={LocateFixed}
          label={t('map.locate')}
          color="primary"
          onPress={onLocate}
          style={styles.locate}
        />
      )}
    </View>
  );
}
