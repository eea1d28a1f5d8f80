import { delayMinutes, isLate, t, type IntermediateStop, type Leg } from '@halto/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeTime,
  LineBadge,
  Notices,
  TimelineRow,
  TimelineStop,
} from '../../../../components/common';
import { Badge, Button, Icon, Row, Summary, Text, Touchable } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { sizes, spacing } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import {
  aloud,
  colorOfLine,
  describeService,
  formatDelay,
  formatDuration,
  formatTime,
  legMinutes,
} from '../../../../utils';
import type { FlagContext } from '../../utils/flags';
import { marksOf } from '../../utils/rideMarks';
import { taxiBusAction } from '../../utils/taxiBusAction';
import { Fold, FoldLabel } from './Fold';

function PassedStop({ stop, color }: { stop: IntermediateStop; color: string }): ReactElement {
  const { name, skipped, via, plannedDep: planned, liveDep: live } = stop;
  const delay = skipped ? null : delayMinutes(planned, live, 'departure');
  const sentence = aloud(() => [
    via ? t('plan.detail.via', { stop: name }) : name,
    skipped ? t('journey.stopSkippedAloud') : describeTime({ planned, live, event: 'departure' }),
  ]);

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
          <Text variant={via ? 'strong' : 'body'} struck={skipped} style={styles.words}>
            {name}
          </Text>
          {via && <Badge label={t('journey.field.via')} tone="primary" />}
          {skipped && (
            <Text variant="captionStrong" color="danger">
              {t('journey.stopSkipped')}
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

export interface RideActions {
  onOpenRun: (ride: Leg) => void;
  /** Left out when the journey cannot be made anyway. */
  onBookTaxiBus?: (ride: Leg) => void;
  /** What "Other departures" unfolds. */
  otherDeparturesOf: (ride: Leg) => ReactNode;
}

function directionOf(ride: Leg): string {
  return ride.direction ?? ride.to.name;
}

function serviceOf(ride: Leg): string {
  return describeService({ ...ride, direction: directionOf(ride) });
}

interface ServiceProps extends Pick<RideActions, 'onOpenRun'> {
  ride: Leg;
  /** Its badges, which a screen reader hears with the stops. */
  children: ReactNode;
}

function Service({ ride, onOpenRun, children }: ServiceProps): ReactElement {
  return (
    <Touchable disabled={!ride.runId} onPress={() => onOpenRun(ride)}>
      <Summary
        sentence={t('plan.detail.wholeRun', { service: serviceOf(ride) })}
        style={styles.service}
      >
        <Row>
          <LineBadge ride={ride} />
          <Text struck={ride.cancelled} style={styles.words}>
            {t('journey.direction', { direction: directionOf(ride) })}
          </Text>
          {ride.runId ? <Icon source={ChevronRight} size={sizes.smallIcon} /> : null}
        </Row>
        <Row wrap style={styles.marks}>
          {children}
        </Row>
      </Summary>
    </Touchable>
  );
}

interface RideRowsProps extends RideActions {
  ride: Leg;
  context: FlagContext;
}

export function RideRows(props: RideRowsProps): ReactElement {
  const theme = useTheme();
  const { ride, context, onBookTaxiBus } = props;
  const now = useNow(60_000);
  const [unfolded, setUnfolded] = useState<'stops' | 'departures' | null>(null);
  const toggle = (part: typeof unfolded): void => setUnfolded(part === unfolded ? null : part);

  const { intermediateStops: passed = [], notices = [] } = ride;
  const showsStops = passed.length > 0 ? unfolded === 'stops' : undefined;
  const showsDepartures = unfolded === 'departures';

  const color = colorOfLine(ride, theme);
  const { problems, facts } = marksOf(ride, context, now);
  const action = taxiBusAction(ride, context, now);
  const count = passed.filter(stop => !stop.skipped).length + 1;
  const extent = (): string =>
    t('plan.detail.extent', { count, duration: formatDuration(legMinutes(ride)) });
  const sentence = aloud(() => [
    ...problems.map(mark => mark.label),
    serviceOf(ride),
    extent(),
    ...facts.map(mark => mark.label),
  ]);

  return (
    <>
      <TimelineRow track={color}>
        <View style={styles.news}>
          <Service {...props}>
            {[...problems, ...facts].map(mark => (
              <Badge key={mark.label} {...mark} quiet={facts.includes(mark)} />
            ))}
          </Service>
          <Notices notices={notices} />
          {onBookTaxiBus && action !== null && (
            <Button
              variant="secondary"
              compact
              label={action}
              onPress={() => onBookTaxiBus(ride)}
            />
          )}
        </View>
        <Row wrap spread style={styles.folds}>
          <Fold sentence={sentence} isOpen={showsStops} onToggle={() => toggle('stops')}>
            <FoldLabel label={extent()} isOpen={showsStops} />
          </Fold>
          {!ride.staySeated && (
            <Fold
              sentence={t('plan.others.from', { stop: ride.from.name })}
              isOpen={showsDepartures}
              onToggle={() => toggle('departures')}
            >
              <FoldLabel isLink label={t('plan.others.title')} isOpen={showsDepartures} />
            </Fold>
          )}
        </Row>
        {showsDepartures && <View style={styles.departures}>{props.otherDeparturesOf(ride)}</View>}
      </TimelineRow>
      {passed.map(
        (stop, index) =>
          (showsStops || stop.via) && <PassedStop key={index} stop={stop} color={color} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  service: { minHeight: sizes.touch, gap: 6 },
  news: { gap: spacing.s, paddingTop: spacing.s },
  marks: { rowGap: spacing.xs },
  folds: { rowGap: 0 },
  departures: { gap: spacing.s, paddingBottom: spacing.m },
  words: { flexShrink: 1 },
});
