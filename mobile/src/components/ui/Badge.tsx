import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
  /** Icon and words alone, for news that needs no attention. */
  quiet?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, quiet }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { text, background } = tones[tone];

  return (
    <View style={[styles.badge, !quiet && [styles.filled, { backgroundColor: background }]]}>
      {icon && <Icon source={icon} size={13} color={text} />}
      <Text
        variant={quiet ? 'caption' : 'captionStrong'}
        numberOfLines={2}
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </View>
  );
}

/** A red count, or nothing at zero. `label` says what is counted: "2 unread messages". */
export function CountBadge({
  count,
  label,
}: {
  count: number;
  label: string;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View accessible role="img" aria-label={label} style={styles.count}>
      <Text variant="captionStrong" color="onFill" centred maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  filled: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radii.s },
  label: { flexShrink: 1 },
  count: {
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.danger,
    borderRadius: radii.round,
  },
}));
