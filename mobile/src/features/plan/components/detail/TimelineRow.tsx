import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radii, spacing } from '../../../../theme/tokens';

/** A ride's colour, `DOTTED` for the way between rides, or null beyond the journey's ends. */
export type Track = string | null;

export const DOTTED = 'dotted';

const TIME_WIDTH = 44;
const TRACK_WIDTH = 4;
const ROW_PADDING = 5;
const TEXT_LINE_HEIGHT = 20;

function Stretch({ track, height }: { track: Track; height?: number }): ReactElement {
  const extent = height === undefined ? styles.rest : { height };
  if (track !== DOTTED)
    return <View style={[styles.stretch, extent, { backgroundColor: track ?? undefined }]} />;

  return (
    <View style={[styles.stretch, extent]}>
      <Svg aria-hidden width={TRACK_WIDTH} height="100%" style={styles.dots}>
        <Line
          x1={2}
          x2={2}
          y1={3.5}
          y2="100%"
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.01 7.32"
        />
      </Svg>
    </View>
  );
}

interface TimelineRowProps {
  track: Track;
  /** A stop on the track, level with the first line of text. `above` leads up to it. */
  marker?: { color: string; above: Track; small?: boolean };
  time?: ReactNode;
  children: ReactNode;
}

export function TimelineRow({ track, marker, time, children }: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const level = ROW_PADDING + (TEXT_LINE_HEIGHT * fontScale) / 2;
  const size = marker?.small ? 10 : 16;

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.padded,
          track !== null && styles.overhang,
          { width: TIME_WIDTH * fontScale },
        ]}
      >
        {time}
      </View>
      <View style={styles.rail}>
        {marker && <Stretch track={marker.above} height={level} />}
        <Stretch track={track} />
        {marker && (
          <View
            style={[
              styles.marker,
              {
                top: level - size / 2,
                width: size,
                height: size,
                borderWidth: size / 4.5,
                borderColor: marker.color,
              },
            ]}
          />
        )}
      </View>
      <View style={[styles.content, marker && styles.padded]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  padded: { paddingVertical: ROW_PADDING },
  // A live time hangs down beside the next row, and does not push it away.
  overhang: { marginBottom: -17 },
  rail: { width: 28, alignItems: 'center', marginRight: spacing.xs },
  stretch: { width: TRACK_WIDTH },
  rest: { flex: 1 },
  dots: { position: 'absolute' },
  marker: { position: 'absolute', backgroundColor: colors.surface, borderRadius: radii.round },
  content: { flex: 1 },
});
