import { isLate, delayMinutes, type IntermediateStop, type Leg } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTime, LineBadge, Notices } from '../../../../components/common';
import { Badge, Button, Row, Summary, Text } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { spacing } from '../../../../theme/tokens';
import {
  colorOfLine,
  countOf,
  formatDelay,
  formatDuration,
  formatLine,
  formatTime,
  legMinutes,
  spoken,
} from '../../../../utils';
import type { FlagContext } from '../../utils/flags';
import { marksOf } from '../../utils/rideMarks';
import { taxiBusAction } from '../../utils/taxiBusAction';
import { Fold, FoldLabel } from './Fold';
import { TimelineRow, TimelineStop } from './TimelineRow';

function PassedStop({ stop, color }: { stop: IntermediateStop; color: string }): ReactElement {
  const { name, skipped, plannedDep: planned, liveDep: live } = stop;
  const delay = skipped ? null : delayMinutes(planned, live, 'departure');
  const sentence = spoken(
    name,
    skipped ? 'does not stop here' : describeTime({ planned, live, event: 'departure' }),
  );

  return (
    <Summary standalone sentence={sentence}>
      <TimelineStop
        small
        above={color}
        below={color}
        color={color}
        time={
          <Text color="textSecondary" tabular struck={skipped}>
            {formatTime(planned)}
          </Text>
        }
      >
        <Row spread wrap gap="xxs">
          <Text struck={skipped} style={styles.words}>
            {name}
          </Text>
          {skipped && (
            <Text variant="captionStrong" color="danger">
              Does not stop
            </Text>
          )}
          {live && delay ? (
            <Text variant="captionStrong" tabular color={isLate(delay) ? 'danger' : undefined}>
              {formatTime(live)}, {formatDelay(delay)}
            </Text>
          ) : null}
        </Row>
      </TimelineStop>
    </Summary>
  );
}

interface RideRowsProps {
  ride: Leg;
  context: FlagContext;
  /** Left out when the journey cannot be made anyway. */
  onBook?: (ride: Leg) => void;
}

export function RideRows({ ride, context, onBook }: RideRowsProps): ReactElement {
  const now = useNow(60_000);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { intermediateStops: passed = [], notices = [] } = ride;
  const isOpen = passed.length > 0 ? isUnfolded : undefined;

  const color = colorOfLine(ride);
  const { problems, facts } = marksOf(ride, context, now);
  const action = taxiBusAction(ride, context, now);
  const direction = `to ${ride.direction ?? ride.to.name}`;
  const extent = `${countOf(passed.filter(stop => !stop.skipped).length + 1, 'stop')}, ${formatDuration(legMinutes(ride))}`;
  const sentence = spoken(
    ...problems.map(mark => mark.label),
    `${formatLine(ride)} ${direction}`,
    extent,
    ...facts.map(mark => mark.label),
  );

  return (
    <>
      <TimelineRow track={color}>
        <View style={styles.ride}>
          <Fold sentence={sentence} isOpen={isOpen} onToggle={() => setIsUnfolded(!isUnfolded)}>
            <Row>
              <LineBadge ride={ride} />
              <Text struck={ride.cancelled} style={styles.words}>
                {direction}
              </Text>
            </Row>
            {problems.length > 0 && (
              <Row wrap gap="xs">
                {problems.map(mark => (
                  <Badge key={mark.label} {...mark} />
                ))}
              </Row>
            )}
            <Row wrap spread style={styles.facts}>
              <FoldLabel label={extent} isOpen={isOpen} />
              <Row wrap style={styles.words}>
                {facts.map(mark => (
                  <Badge key={mark.label} {...mark} quiet />
                ))}
              </Row>
            </Row>
          </Fold>
          <Notices notices={notices} />
          {onBook && action !== null && (
            <Button variant="secondary" compact label={action} onPress={() => onBook(ride)} />
          )}
        </View>
      </TimelineRow>
      {isOpen && passed.map((stop, index) => <PassedStop key={index} stop={stop} color={color} />)}
    </>
  );
}

const styles = StyleSheet.create({
  ride: { gap: spacing.s, paddingTop: spacing.xs, paddingBottom: spacing.s },
  facts: { rowGap: spacing.xxs },
  words: { flexShrink: 1 },
});
