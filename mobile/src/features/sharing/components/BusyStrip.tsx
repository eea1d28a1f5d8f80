import type { BusyTime, RentalTimes } from '@halto/contract';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { radii, spacing } from '../../../theme/tokens';
import { themedStyles, useTheme } from '../../../theme/useTheme';
import { firstClash, layOutStrip, type Stretch } from '../utils/strip';

interface BusyStripProps {
  times: RentalTimes;
  busyTimes: BusyTime[];
  /** The search that gave `busyTimes`, if it was for other times. */
  asked?: RentalTimes;
}

function percent(share: number): `${number}%` {
  return `${share * 100}%`;
}

function across({ from, until }: Stretch): ViewStyle {
  return { left: percent(from), width: percent(until - from) };
}

/** Hatched, so that busy and free differ by more than colour. */
function Hatching({ stretches }: { stretches: Stretch[] }): ReactElement {
  const { colors } = useTheme();
  const id = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={7} height={7} patternUnits="userSpaceOnUse">
          <Rect width={7} height={7} fill={colors.border} />
          <Path d="M-1 1L1 -1M0 7L7 0M6 8L8 6" stroke={colors.outline} strokeWidth={1.6} />
        </Pattern>
      </Defs>
      {stretches.map(({ from, until }) => (
        <Rect
          key={from}
          x={percent(from)}
          width={percent(until - from)}
          height="100%"
          fill={`url(#${id})`}
        />
      ))}
    </Svg>
  );
}

/** A car's free and busy hours with the chosen ones framed. Its card says the same in words. */
export function BusyStrip({ times, busyTimes, asked = times }: BusyStripProps): ReactElement {
  const styles = useStyles();
  const { labels, known, busy, chosen } = layOutStrip({ times, asked, busyTimes }, useNow());

  return (
    <View aria-hidden style={styles.strip}>
      <View>
        <View style={styles.track}>
          <View style={[styles.free, across(known)]} />
          <Hatching stretches={busy} />
        </View>
        <View
          style={[styles.frame, across(chosen), firstClash(busyTimes, times) && styles.clash]}
        />
      </View>
      <Row style={styles.labels}>
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[
              styles.label,
              { left: percent(index / (labels.length - 1)) },
              index === 0 && styles.firstLabel,
              index === labels.length - 1 && styles.lastLabel,
            ]}
          >
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const LABEL_WIDTH = 56;

const useStyles = themedStyles(({ colors, tones }) => ({
  strip: { gap: spacing.xs, marginTop: spacing.xxs },
  track: {
    height: 12,
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: radii.round,
  },
  free: { position: 'absolute', height: '100%', backgroundColor: tones.good.border },
  frame: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    minWidth: spacing.s,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.s,
  },
  clash: { borderColor: colors.warning },
  labels: { height: 15 },
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  firstLabel: { marginLeft: 0, textAlign: 'left' },
  lastLabel: { marginLeft: -LABEL_WIDTH, textAlign: 'right' },
}));
