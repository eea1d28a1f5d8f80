import { t, type Place, type Run, type RunCall } from '@halto/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BEYOND,
  describeTime,
  LiveTime,
  modeIcon,
  PlatformBadge,
  TimelineStop,
} from '../../../components/common';
import { Badge, Button, Card, Icon, Row, Summary, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { aloud, colorOfLine, formatPlatform, paled, plainPlace } from '../../../utils';
import { reachedCall, type Span } from '../utils/runCalls';

/** More stops than this before the rider's would push theirs off the screen. */
const MOST_STOPS_BEFORE = 5;

interface RunCallsProps extends Span {
  run: Run;
  now: Date;
  /** The live times are young, and are being refreshed. */
  isCurrent: boolean;
  onOpenStop: (stop: Place) => void;
}

function timeOf(
  { calls }: Run,
  call: RunCall,
  isLeftHere: boolean,
): Parameters<typeof describeTime>[0] {
  return isLeftHere || call === calls.at(-1)
    ? { planned: call.plannedArr, live: call.liveArr, event: 'arrival' }
    : { planned: call.plannedDep, live: call.liveDep, event: 'departure' };
}

function CallRow(props: RunCallsProps & { index: number; hasVehicle: boolean }): ReactElement {
  const theme = useTheme();
  const { run, first, last, index, hasVehicle, isCurrent } = props;
  const call = run.calls[index];
  const { name, skipped, platform, formerPlatform } = call;
  const isOwn = index >= first && index <= last;
  const showsPlatform = index === first || index === last || formerPlatform !== undefined;
  const isOff = skipped || run.cancelled;

  const color = colorOfLine(run, theme);
  const shade = (isRidden: boolean): string => (isRidden ? color : paled(color, theme));
  const time = timeOf(run, call, index === last);
  const vehicle = run.liveAt && isCurrent ? t('departures.run.here') : t('departures.run.dueHere');

  const sentence = aloud(() => [
    name,
    skipped ? t('journey.stopSkippedAloud') : describeTime(time),
    showsPlatform && platform && formatPlatform(platform, formerPlatform, run.vehicle),
    isOwn && t('departures.run.ownPart'),
    hasVehicle && t('departures.run.hereAloud'),
  ]);

  return (
    <Touchable
      accessibilityHint={t('journey.showsDepartures')}
      onPress={() => props.onOpenStop(plainPlace(call))}
    >
      <Summary sentence={sentence}>
        <TimelineStop
          above={index === 0 ? BEYOND : shade(isOwn && index > first)}
          below={index === run.calls.length - 1 ? BEYOND : shade(isOwn && index < last)}
          color={shade(isOwn)}
          time={<LiveTime {...time} stacked cancelled={isOff} />}
        >
          <View style={styles.call}>
            <Row gap="xs" style={styles.line}>
              <Row spread wrap gap="xxs" style={styles.place}>
                <Text variant={isOwn ? 'strong' : 'body'} struck={isOff} style={styles.name}>
                  {name}
                </Text>
                {showsPlatform && (
                  <PlatformBadge
                    platform={platform}
                    former={formerPlatform}
                    vehicle={run.vehicle}
                  />
                )}
              </Row>
              <View style={styles.chevron}>
                <Icon source={ChevronRight} size={sizes.smallIcon} />
              </View>
            </Row>
            {skipped && <Badge label={t('journey.stopSkipped')} tone="danger" />}
            {hasVehicle && <Badge label={vehicle} tone="primary" icon={modeIcon(run)} />}
          </View>
        </TimelineStop>
      </Summary>
    </Touchable>
  );
}

export function RunCalls(props: RunCallsProps): ReactElement {
  const { run, first, now } = props;
  const reached = reachedCall(run, now);
  const [folded, setFolded] = useState(() => {
    const behind = Math.min(first, reached ?? first) - 1;
    return first > MOST_STOPS_BEFORE && behind > 1 ? behind : 0;
  });

  return (
    <Card style={styles.card}>
      {folded > 0 && (
        <Button
          variant="link"
          label={t('departures.run.showEarlier', { count: folded })}
          onPress={() => setFolded(0)}
        />
      )}
      {run.calls.map(
        (_, index) =>
          index >= folded && (
            <CallRow key={index} {...props} index={index} hasVehicle={index === reached} />
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.s, paddingBottom: 0 },
  // With the timeline's own padding, a row is as high as a thumb needs.
  call: { minHeight: sizes.touch - 10, alignItems: 'flex-start', gap: spacing.xs },
  line: { alignSelf: 'stretch', alignItems: 'flex-start' },
  place: { flex: 1, marginVertical: -spacing.xxs },
  name: { flexShrink: 1, paddingVertical: spacing.xxs },
  chevron: { paddingTop: 3 },
});
