import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { spoken } from '../../utils';
import { Icon, Summary, Text, Touchable, type IconSource } from '../ui';

interface OngoingBarProps {
  icon: IconSource;
  iconColor?: string;
  background: string;
  headline: string;
  note: string;
  /** What a tap does, for screen readers: "open companion". */
  action: string;
  onPress: () => void;
}

/** The strip above the tabs that leads back to something under way. */
export function OngoingBar(props: OngoingBarProps): ReactElement {
  const { icon, iconColor = colors.white, background, headline, note, action, onPress } = props;

  return (
    <Touchable onPress={onPress} style={{ backgroundColor: background }}>
      <Summary sentence={spoken(headline, note, action)} style={styles.bar}>
        <Icon source={icon} color={iconColor} />
        <View style={styles.texts}>
          <Text variant="strong" color="white" numberOfLines={1}>
            {headline}
          </Text>
          <Text variant="caption" color="onHero" numberOfLines={1}>
            {note}
          </Text>
        </View>
        <Icon source={ChevronRight} color={colors.white} />
      </Summary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  texts: { flex: 1 },
});
