import type { Journey, Leg } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveMark, modeIcon } from '../../../../components/common';
import {
  Badge,
  Button,
  Card,
  Divider,
  Row,
  Summary,
  Text,
  Touchable,
} from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { colors, spacing } from '../../../../theme/tokens';
import { dotted, formatDuration } from '../../../../utils';
import { flagsOf, type FlagContext } from '../../utils/flags';
import {
  describeCountdown,
  describeTransfers,
  formatPrice,
  formatSpan,
  NO_TICKET,
  speakJourney,
} from '../../utils/journeyWords';
import { taxiBusAction } from '../../utils/taxiBusAction';
import { LegBar } from './LegBar';

export interface JourneyCardProps extends FlagContext {
  journey: Journey;
  onOpen: (journey: Journey) => void;
  onBookTaxiBus: (journey: Journey, ride: Leg) => void;
}

interface OverviewProps {
  journey: Journey;
  isCurrent: boolean;
  now: Date;
}

function Overview({ journey, isCurrent, now }: OverviewProps): ReactElement {
  const { cancelled, fare } = journey;

  return (
    <>
      <Row spread wrap>
        <Row>
          <Text variant="title" tabular struck={cancelled}>
            {formatSpan(journey)}
          </Text>
          {isCurrent && journey.liveAt !== null && !cancelled && <LiveMark />}
        </Row>
        <Text variant="heading" struck={cancelled}>
          {formatDuration(journey.durationMin)}
        </Text>
      </Row>
      <LegBar legs={journey.legs} />
      {!cancelled && (
        <Row spread wrap gap="xs">
          <Text variant="caption">
            {dotted(describeCountdown(journey, now), describeTransfers(journey))}
          </Text>
          {fare ? (
            <Text variant="strong">{formatPrice(fare)}</Text>
          ) : (
            <Text variant="caption">{NO_TICKET}</Text>
          )}
        </Row>
      )}
    </>
  );
}

export const JourneyCard = memo(function JourneyCard({
  journey,
  onOpen,
  onBookTaxiBus,
  ...context
}: JourneyCardProps): ReactElement {
  const now = useNow(60_000);
  const flags = flagsOf(journey, context, now);
  const bookable = journey.cancelled
    ? []
    : journey.legs.filter(leg => taxiBusAction(leg, context, now));

  return (
    <Card flush>
      <Touchable onPress={() => onOpen(journey)} pressedStyle={styles.pressed}>
        <Summary sentence={speakJourney(journey, flags, now)} style={styles.summary}>
          <Overview journey={journey} isCurrent={context.isCurrent} now={now} />
          {flags.length > 0 && (
            <Row wrap gap="xs">
              {flags.map(flag => (
                <Badge key={flag.label} {...flag} />
              ))}
            </Row>
          )}
        </Summary>
      </Touchable>

      {bookable.map(ride => (
        <View key={ride.index}>
          <Divider />
          <Button
            variant="link"
            icon={modeIcon(ride)}
            label={dotted(taxiBusAction(ride, context, now), bookable.length > 1 && ride.line)}
            onPress={() => onBookTaxiBus(journey, ride)}
            style={styles.book}
          />
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.s, paddingHorizontal: spacing.card, paddingVertical: spacing.m },
  pressed: { backgroundColor: colors.primaryTint },
  book: { borderRadius: 0 },
});
