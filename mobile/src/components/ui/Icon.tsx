import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type Tone } from '../../theme/tokens';
import { usePaint, useTheme, type Paint } from '../../theme/useTheme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: Paint;
  filled?: boolean;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  source: Source,
  size = sizes.icon,
  color: paint = 'textSecondary',
  filled,
}: IconProps): ReactElement {
  const color = usePaint(paint);

  return (
    <Source
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      aria-hidden
      style={styles.icon}
    />
  );
});

interface IconTileProps {
  source: IconSource;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

/** An icon on a tinted disc or square. */
export function IconTile({
  source,
  tone = 'neutral',
  size = 36,
  square,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: square ? radii.m : radii.round };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].background }]}>
      <Icon source={source} size={Math.min(size / 2, 34)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
