import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { usePaint, type Paint } from '../../theme/useTheme';
import { aloud, dotted } from '../../utils';
import { Icon, Summary, Text, Touchable, type IconSource } from '../ui';

interface OngoingBarProps {
  icon: IconSource;
  iconColor?: Paint;
  background: Paint;
  headline: string;
  note: string;
  /** The headline and the note for the ear, where they have units. */
  sentence?: string;
  /** What a tap does, for screen readers: "open companion". */
  action: string;
  onPress: () => void;
}

/** The strip above the tabs that leads back to something under way. */
export function OngoingBar(props: OngoingBarProps): ReactElement {
  const { icon, iconColor = 'white', background, headline, note, action, onPress } = props;
  const backgroundColor = usePaint(background);

  return (
    <Touchable onPress={onPress} style={{ backgroundColor }}>
      <Summary
        sentence={aloud(() => [props.sentence ?? dotted(headline, note), action])}
        style={styles.bar}
      >
        <Icon source={icon} color={iconColor} />
        <View style={styles.texts}>
          <Text variant="strong" color="white" numberOfLines={1}>
            {headline}
          </Text>
          <Text variant="caption" color="onHero" numberOfLines={1}>
            {note}
          </Text>
        </View>
        <Icon source={ChevronRight} color="white" />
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
