import type { Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { colorOfLine, legibleOn } from '../../utils';
import { Icon, Text } from '../ui';
import { modeIcon } from './modeIcons';

interface LineBadgeProps {
  /** A leg or a departure. */
  ride: Pick<Leg, 'line' | 'mode' | 'vehicle' | 'lineColor' | 'cancelled'>;
  hideIcon?: boolean;
}

export function LineBadge({ ride, hideIcon }: LineBadgeProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = colorOfLine(ride, theme);
  const color = legibleOn(backgroundColor);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {!hideIcon && <Icon source={modeIcon(ride)} size={sizes.smallIcon} color={color} />}
      <Text variant="captionStrong" numberOfLines={1} style={[styles.name, { color }]}>
        {ride.line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    maxWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radii.s,
  },
  name: { flexShrink: 1, fontFamily: fonts.bold },
});
