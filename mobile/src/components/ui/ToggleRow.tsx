import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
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
  const styles = useStyles();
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
      pressedColor="muted"
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 46, padding: 3, backgroundColor: colors.outline, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, backgroundColor: colors.onFill, borderRadius: radii.round },
}));
