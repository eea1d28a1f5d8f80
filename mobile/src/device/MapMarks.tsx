import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, type Theme } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import type { MapPin, MapPinKind } from './map';

const looks: Record<MapPinKind, { size: number; Icon?: LucideIcon }> = {
  stop: { size: 26, Icon: BusFront },
  carshare: { size: 32, Icon: CarFront },
  bike: { size: 32, Icon: Bike },
  start: { size: 18 },
  via: { size: 18 },
  destination: { size: 18 },
  change: { size: 14 },
};

function colorOfKind(kind: MapPinKind, { scheme, colors, modeColors }: Theme): string {
  return {
    stop: scheme === 'dark' ? colors.primary : colors.hero,
    carshare: modeColors.carshare,
    bike: modeColors.bike,
    start: colors.text,
    via: colors.textSecondary,
    destination: colors.primary,
    change: colors.textSecondary,
  }[kind];
}

/** The picture of a pin, centred on its point, inside a thumb-sized target. Every map draws it. */
export const PinMark = memo(function PinMark({
  kind,
  color: ownColor,
  selected,
}: Pick<MapPin, 'kind' | 'color' | 'selected'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = ownColor ?? colorOfKind(kind, theme);
  const { Icon } = looks[kind];
  const size = selected && Icon ? sizes.touch - 2 : looks[kind].size;
  const paint = Icon ? { backgroundColor: color } : { borderColor: color, borderWidth: size / 4 };

  return (
    <View style={styles.target}>
      <View style={[styles.disc, paint, { width: size, height: size }]}>
        {Icon && <Icon color={theme.colors.onFill} size={Math.round(size * 0.54)} />}
      </View>
    </View>
  );
});

export function PositionMark(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={[styles.disc, styles.position]} />
    </View>
  );
}

/** Where pins overlap, the higher layer is on top. The rider's position lies below them all. */
export function pinLayer({ kind, selected }: MapPin): number {
  if (selected) return 3;
  return kind === 'stop' || kind === 'change' ? 1 : 2;
}

const useStyles = themedStyles(({ colors, tones }) => ({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  halo: { padding: 6, borderRadius: radii.round, backgroundColor: tones.primary.border },
  position: { width: 18, height: 18, borderWidth: 3, backgroundColor: colors.primary },
}));
