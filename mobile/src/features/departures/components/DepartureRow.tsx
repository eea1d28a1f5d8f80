import { delayMinutes, isLate, t, type Departure, type Notice } from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge, LiveTime, Notices } from '../../../components/common';
import { Badge, Row, TappableSummary, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { dotted, formatDelay, formatLine, formatPlatform } from '../../../utils';
import { countdown, describeAbsence, describeDeparture } from '../utils/departureWords';

interface StatusProps {
  departure: Departure;
  now: Date;
}

function Status({ departure, now }: StatusProps): ReactElement {
  if (departure.cancelled) {
    return (
      <Text variant="captionStrong" color="danger" style={styles.end}>
        {describeAbsence(departure)}
      </Text>
    );
  }

  const delay = delayMinutes(departure.plannedDep, departure.liveDep, 'departure');
  return (
    <Text variant="caption" color={isLate(delay) ? 'danger' : undefined} style={styles.end}>
      {dotted(delay ? formatDelay(delay) : null, countdown(departure, now))}
    </Text>
  );
}

function Boarding({ platform, formerPlatform, mode, vehicle }: Departure): ReactElement {
  const mustBook = mode === 'taxibus';
  const standsOut = mustBook || formerPlatform !== undefined;
  const words = dotted(
    platform && formatPlatform(platform, formerPlatform, vehicle),
    mustBook && t('departures.bookingRequired'),
  );

  return (
    <Text
      variant={standsOut ? 'captionStrong' : 'caption'}
      color={standsOut ? 'warning' : undefined}
    >
      {words || formatLine({ line: null, vehicle })}
    </Text>
  );
}

interface DepartureRowProps extends StatusProps {
  /** Null puts a smaller badge before the direction, in place of a column. */
  lineWidth: number | null;
  /** These can be unfolded. The row's other notices are only named. */
  fullNotices: Notice[];
  isCurrent: boolean;
  onOpen?: () => void;
}

export function DepartureRow({
  departure,
  now,
  lineWidth,
  fullNotices,
  isCurrent,
  onOpen,
}: DepartureRowProps): ReactElement {
  const { direction, plannedDep, liveDep, cancelled } = departure;
  const namedNotices = departure.notices.filter(notice => !fullNotices.includes(notice));

  const tap = onOpen && {
    accessibilityHint: t('departures.showsRun'),
    onPress: onOpen,
    style: styles.target,
  };

  return (
    <View style={styles.row}>
      <TappableSummary
        tap={tap}
        sentence={describeDeparture(departure, now)}
        style={styles.summary}
      >
        {lineWidth !== null && (
          <View style={[styles.line, { width: lineWidth }]}>
            <View style={styles.badge}>
              <LineBadge ride={departure} />
            </View>
          </View>
        )}
        <View style={styles.texts}>
          <Row wrap style={styles.pair}>
            {lineWidth === null && <LineBadge ride={departure} hideIcon />}
            <Text variant="strong" struck={cancelled} style={styles.direction}>
              {direction}
            </Text>
            <View style={styles.end}>
              <LiveTime
                planned={plannedDep}
                live={liveDep}
                event="departure"
                cancelled={cancelled}
                isCurrent={isCurrent}
              />
            </View>
          </Row>
          <Row wrap style={styles.pair}>
            <Boarding {...departure} />
            <Status departure={departure} now={now} />
          </Row>
          {namedNotices.map(({ id, title }) => (
            <Badge key={id} quiet tone="warning" icon={TriangleAlert} label={title} />
          ))}
        </View>
      </TappableSummary>
      <Notices notices={fullNotices} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.s, paddingHorizontal: spacing.card, paddingVertical: 10 },
  // Takes in the row's padding, to be large enough for a thumb.
  target: { marginVertical: -spacing.s, paddingVertical: spacing.s },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  line: { maxWidth: '32%', alignItems: 'flex-start' },
  badge: { maxWidth: '100%' },
  texts: { flex: 1, gap: spacing.xxs },
  pair: { rowGap: 1 },
  direction: { flexGrow: 1, flexBasis: '40%' },
  end: { marginLeft: 'auto' },
});
