import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      pressedStyle={styles.pressed}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.muted },
  track: { width: 46, padding: 3, backgroundColor: colors.outline, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, backgroundColor: colors.white, borderRadius: radii.round },
});
