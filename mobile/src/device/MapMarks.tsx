import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, modeColors, radii, sizes, tones } from '../theme/tokens';
import type { MapPin, MapPinKind } from './map';

const looks: Record<MapPinKind, { color: string; size: number; Icon?: LucideIcon }> = {
  stop: { color: colors.hero, size: 26, Icon: BusFront },
  carshare: { color: modeColors.carshare, size: 32, Icon: CarFront },
  bike: { color: modeColors.bike, size: 32, Icon: Bike },
  start: { color: colors.text, size: 18 },
  via: { color: colors.textSecondary, size: 18 },
  destination: { color: colors.primary, size: 18 },
  change: { color: colors.textSecondary, size: 14 },
};

/** The picture of a pin, centred on its point, inside a thumb-sized target. Every map draws it. */
export const PinMark = memo(function PinMark({
  kind,
  color = looks[kind].color,
  selected,
}: Pick<MapPin, 'kind' | 'color' | 'selected'>): ReactElement {
  const { Icon } = looks[kind];
  const size = selected && Icon ? sizes.touch - 2 : looks[kind].size;
  const paint = Icon ? { backgroundColor: color } : { borderColor: color, borderWidth: size / 4 };

  return (
    <View style={styles.target}>
      <View style={[styles.disc, paint, { width: size, height: size }]}>
        {Icon && <Icon color={colors.white} size={Math.round(size * 0.54)} />}
      </View>
    </View>
  );
});

export function PositionMark(): ReactElement {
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

const styles = StyleSheet.create({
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
    borderColor: colors.white,
    backgroundColor: colors.white,
  },
  halo: { padding: 6, borderRadius: radii.round, backgroundColor: tones.primary.border },
  position: { width: 18, height: 18, borderWidth: 3, backgroundColor: colors.primary },
});
