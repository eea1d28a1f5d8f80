import { t, type Leg } from '@halto/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapPreview } from '../../../../components/common';
import { IconButton } from '../../../../components/ui';
import { useDevice, type MapProps } from '../../../../device';
import { spacing } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { linesOf, pinsOf } from '../../utils/mapShapes';

export function useJourneyMap(legs: Leg[]): MapProps {
  const theme = useTheme();
  const lines = useMemo(() => linesOf(legs, theme), [legs, theme]);
  const pins = useMemo(() => pinsOf(legs, theme), [legs, theme]);
  // Set once, so that a refresh does not take the map away from where the rider moved it.
  const [camera] = useState(() => ({ fit: lines.flatMap(line => line.points) }));

  return { accessibilityLabel: t('plan.detail.map'), camera, lines, pins };
}

export function JourneyMap({
  legs,
  onEnlarge,
}: {
  legs: Leg[];
  onEnlarge: () => void;
}): ReactElement | null {
  const map = useJourneyMap(legs);
  if (!useDevice().Map) return null;

  return (
    <View>
      <MapPreview {...map} height={160} onPress={onEnlarge} />
      <IconButton
        outlined
        icon={Maximize2}
        label={t('plan.detail.enlargeMap')}
        onPress={onEnlarge}
        style={styles.enlarge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  enlarge: { position: 'absolute', top: spacing.s, right: spacing.s },
});
