import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFontScale } from '../../hooks';
import { radii } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';

/** A ride's colour, `DOTTED` for the way between rides, or `BEYOND` past the journey's ends. */
export type Track = string | null;

// One dotted line runs behind the whole timeline, and the other tracks are painted over it.
export const DOTTED = null;
export const BEYOND = 'beyond';

const TIME_WIDTH = 43;
const TRACK_WIDTH = 4;
const ROW_PADDING = 5;
const TEXT_LINE_HEIGHT = 20;

/** The columns make room for large text. */
function useColumns(): { time: number; centre: number; content: number; firstLine: number } {
  const fontScale = useFontScale();
  const time = TIME_WIDTH * fontScale;
  const firstLine = ROW_PADDING + (TEXT_LINE_HEIGHT * fontScale) / 2;

  return { time, centre: time + 13, content: time + 30, firstLine };
}

function Stretch({ track, place }: { track: Track; place: ViewStyle }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (track === DOTTED) return null;

  const backgroundColor = track === BEYOND ? colors.surface : track;
  return <View style={[styles.stretch, place, { backgroundColor }]} />;
}

export function DottedLine(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const left = useColumns().centre - TRACK_WIDTH / 2;

  return (
    <View style={[styles.stretch, { left }]}>
      <Svg aria-hidden width={TRACK_WIDTH} height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={TRACK_WIDTH}
          y2="100%"
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.01 7"
        />
      </Svg>
    </View>
  );
}

/** What happens between two stops. */
export function TimelineRow({
  track,
  children,
}: {
  track: Track;
  children: ReactNode;
}): ReactElement {
  const { centre, content } = useColumns();
  const left = centre - TRACK_WIDTH / 2;

  return (
    <View style={{ paddingLeft: content }}>
      <Stretch track={track} place={{ left }} />
      {children}
    </View>
  );
}

interface TimelineStopProps {
  above: Track;
  below: Track;
  color: string;
  small?: boolean;
  time: ReactNode;
  children: ReactNode;
}

/** A ring on the track, level with the first line of text. */
export function TimelineStop({
  above,
  below,
  color,
  small,
  time,
  children,
}: TimelineStopProps): ReactElement {
  const styles = useStyles();
  const columns = useColumns();
  const { centre, firstLine } = columns;
  const left = centre - TRACK_WIDTH / 2;

  const size = small ? 10 : 16;
  const ring = { top: firstLine - size / 2, left: centre - size / 2, width: size, height: size };

  return (
    <View style={[styles.stop, { gap: columns.content - columns.time }]}>
      <View style={[below !== BEYOND && styles.overhang, { width: columns.time }]}>{time}</View>
      <View style={styles.content}>{children}</View>
      <Stretch track={above} place={{ left, height: firstLine }} />
      <Stretch track={below} place={{ left, top: firstLine }} />
      <View style={[styles.ring, ring, { borderWidth: small ? 2 : 3, borderColor: color }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stretch: { position: 'absolute', top: 0, bottom: 0, width: TRACK_WIDTH },
  stop: { flexDirection: 'row', paddingVertical: ROW_PADDING },
  // A live time hangs down beside the next row, and does not push it away.
  overhang: { marginBottom: -17 },
  ring: { position: 'absolute', backgroundColor: colors.surface, borderRadius: radii.round },
  content: { flex: 1 },
}));
