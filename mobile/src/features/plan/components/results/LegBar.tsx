import { isRide, type Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { modeIcon } from '../../../../components/common';
import { Icon, Text } from '../../../../components/ui';
import { colors, fonts, radii, sizes, spacing, tones } from '../../../../theme/tokens';
import { colorOfLine, legibleOn, legMinutes } from '../../../../utils';

const NOTABLE_TRANSFER_MINUTES = 5;
const MOST_SEGMENTS_WITH_ICONS = 4;

function Segment({ leg, isCrowded }: { leg: Leg; isCrowded: boolean }): ReactElement {
  const minutes = legMinutes(leg);
  const backgroundColor = isRide(leg) ? colorOfLine(leg) : colors.muted;
  const color = isRide(leg) ? legibleOn(backgroundColor) : tones.neutral.text;

  return (
    <View style={[styles.segment, { flexGrow: minutes, backgroundColor }]}>
      {!(isCrowded && leg.line) && (
        <Icon source={modeIcon(leg)} size={sizes.smallIcon} color={color} />
      )}
      <Text
        variant="captionStrong"
        struck={leg.cancelled}
        numberOfLines={1}
        style={[styles.label, { color }]}
      >
        {isRide(leg) ? leg.line : minutes}
      </Text>
    </View>
  );
}

/** The legs side by side, each as wide as its share of the time. */
export function LegBar({ legs }: { legs: Leg[] }): ReactElement {
  const shown = legs.filter(
    (leg, index) =>
      isRide(leg) ||
      index === 0 ||
      index === legs.length - 1 ||
      legMinutes(leg) >= NOTABLE_TRANSFER_MINUTES,
  );

  return (
    <View style={styles.bar}>
      {shown.map(leg => (
        <Segment key={leg.index} leg={leg} isCrowded={shown.length > MOST_SEGMENTS_WITH_ICONS} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  segment: {
    minHeight: 26,
    minWidth: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: radii.s,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
