import { changesOf, isRide, type Leg } from '@halto/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { modeIcon } from '../../../../components/common';
import { Icon, Text, type IconSource } from '../../../../components/ui';
import { fonts, radii, sizes, spacing, type Theme } from '../../../../theme/tokens';
import { useTheme, type Paint } from '../../../../theme/useTheme';
import {
  colorOfLine,
  formatDistance,
  formatDuration,
  legibleOn,
  legMinutes,
  longWaitMinutes,
} from '../../../../utils';

const NOTABLE_TRANSFER_MINUTES = 5;
const MOST_SEGMENTS_WITH_ICONS = 4;

interface Segment {
  minutes: number;
  icon: IconSource;
  label: string | null;
  look: { text: Paint; background: string };
  ride?: Leg;
}

function rideSegment(ride: Leg, isDimmed: boolean, theme: Theme): Segment {
  const background = isDimmed ? theme.modeColors.cancelled : colorOfLine(ride, theme);
  const look = { background, text: legibleOn(background) };
  return { minutes: legMinutes(ride), icon: modeIcon(ride), label: ride.line, look, ride };
}

/** A leg that is the whole journey shows its length, since its minutes stand beside the bar. */
function streetSegment(leg: Leg, isWholeJourney: boolean, theme: Theme): Segment {
  const minutes = legMinutes(leg);
  const label =
    isWholeJourney && leg.distanceMetres ? formatDistance(leg.distanceMetres) : String(minutes);
  return { minutes, icon: modeIcon(leg), label, look: theme.tones.neutral };
}

function waitSegment(minutes: number, isDimmed: boolean, theme: Theme): Segment {
  const look = isDimmed ? theme.tones.neutral : theme.tones.warning;
  return { minutes, icon: Hourglass, label: formatDuration(minutes), look };
}

function segmentsOf(legs: Leg[], isDimmed: boolean, theme: Theme): Segment[] {
  const waits = new Map(changesOf(legs).map(change => [change.onto, longWaitMinutes(change)]));

  return legs.flatMap((leg, index) => {
    const wait = waits.get(leg);
    if (wait) return [waitSegment(wait, isDimmed, theme), rideSegment(leg, isDimmed, theme)];
    if (isRide(leg)) return rideSegment(leg, isDimmed, theme);

    const isAnEnd = index === 0 || index === legs.length - 1;
    const isNotable = isAnEnd || legMinutes(leg) >= NOTABLE_TRANSFER_MINUTES;
    return isNotable ? streetSegment(leg, legs.length === 1, theme) : [];
  });
}

/** The legs and long waits side by side, each as wide as its share of the time. */
export function LegBar({ legs, dimmed = false }: { legs: Leg[]; dimmed?: boolean }): ReactElement {
  const theme = useTheme();
  const segments = segmentsOf(legs, dimmed, theme);
  const isCrowded = segments.length > MOST_SEGMENTS_WITH_ICONS;

  return (
    <View style={styles.bar}>
      {segments.map(({ minutes, icon, label, look, ride }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: minutes, backgroundColor: look.background }]}
        >
          {!(isCrowded && ride?.line) && (
            <Icon source={icon} size={sizes.smallIcon} color={look.text} />
          )}
          <Text
            variant="captionStrong"
            struck={ride?.cancelled}
            numberOfLines={1}
            style={[styles.label, { color: look.text }]}
          >
            {label}
          </Text>
        </View>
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
