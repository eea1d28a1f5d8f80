import {
  expectedDeparture,
  favouriteName,
  isRide,
  t,
  type Favourite,
  type Journey,
} from '@halto/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/common';
import { Icon, OptionalText, Row, Summary, Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { spacing } from '../../../theme/tokens';
import {
  aloud,
  describeCancelledRun,
  describeCountdown,
  describeStreetLeg,
  formatLine,
  formatTime,
  otherDay,
  punctualityOf,
} from '../../../utils';
import type { NextJourney } from '../hooks/useNextJourney';
import { describePlaces } from '../utils/words';

function describeLeaving(journey: Journey, now: Date): string {
  const day = otherDay(journey.departAt, now);
  const time = formatTime(journey.departAt);
  return (
    describeCountdown(journey, now) ??
    (day ? `${day} ${time}` : t('favourites.next.leaveAt', { time }))
  );
}

/** "08:15, 3 min late, from Theater", or the walk if there is no ride. */
function describeStart({ legs }: Journey): { words: string; isLate: boolean } {
  const ride = legs.find(isRide);
  if (!ride) return { words: describeStreetLeg(legs[0]), isLate: false };

  const time = formatTime(expectedDeparture(ride));
  const stop = ride.from.name;
  const timing = punctualityOf(ride);
  if (!timing || timing.onArrival || timing.tone === 'good')
    return { words: t('favourites.next.boarding', { time, stop }), isLate: false };

  return {
    words: t('favourites.next.boardingDelayed', { time, delay: timing.words, stop }),
    isLate: timing.tone === 'danger',
  };
}

/** What the first ride's time does not tell: a cancellation before it, or a delay further on. */
function troubleOf({ journey, cancelled }: NextJourney): string | undefined {
  const off = cancelled?.legs.find(leg => leg.cancelled);
  if (off) return describeCancelledRun(off);

  return journey.legs
    .filter(isRide)
    .flatMap((ride, index) => {
      const timing = punctualityOf(ride);
      if (timing?.tone !== 'danger') return [];

      const late = { line: formatLine(ride), delay: timing.words };
      if (timing.onArrival) return t('favourites.next.arrivesLate', late);
      return index > 0 ? t('favourites.next.leavesLate', late) : [];
    })
    .at(0);
}

interface NextJourneyRowProps {
  favourite: Favourite;
  next: NextJourney;
  onPress: () => void;
}

export function NextJourneyRow({ favourite, next, onPress }: NextJourneyRowProps): ReactElement {
  const now = useNow(60_000);
  const ride = next.journey.legs.find(isRide);
  const name = favouriteName(favourite);
  const leaving = describeLeaving(next.journey, now);
  const first = describeStart(next.journey);
  const trouble = troubleOf(next);

  return (
    <Touchable onPress={onPress} pressedColor="muted">
      <Summary
        sentence={aloud(() => [
          name,
          describePlaces(favourite),
          troubleOf(next),
          describeLeaving(next.journey, now),
          ride && formatLine(ride),
          describeStart(next.journey).words,
        ])}
        style={styles.row}
      >
        <Icon source={Star} color="primary" />
        <View style={styles.texts}>
          <Row spread wrap style={styles.head}>
            <Text variant="strong" style={styles.words}>
              {name}
            </Text>
            <Text variant="strong">{leaving}</Text>
          </Row>
          <Row>
            {ride && <LineBadge ride={ride} />}
            <Text
              variant="caption"
              color={first.isLate ? 'danger' : undefined}
              style={styles.words}
            >
              {first.words}
            </Text>
          </Row>
          <OptionalText variant="caption" color="danger">
            {trouble}
          </OptionalText>
        </View>
      </Summary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.s,
  },
  texts: { flex: 1, gap: spacing.xxs },
  head: { rowGap: 0 },
  words: { flexShrink: 1 },
});
