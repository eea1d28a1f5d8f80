import { delayMinutes, isLate, isRide, t, type Journey, type Leg } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { Sentence, Text } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import type { ColorName } from '../../../../theme/tokens';
import {
  aloud,
  describeCountdown,
  dotted,
  formatDuration,
  hasLeft,
  otherDay,
} from '../../../../utils';
import { boardingOf, describeTransfers, formatSpan, speakJourney } from '../../utils/journeyWords';
import { JourneyCard, type CardContext } from './JourneyCard';

/** When and where to stand for the first vehicle. */
function Boarding({ ride, color }: { ride: Leg; color: ColorName }): ReactElement {
  const [text, values] = boardingOf(ride);
  const isRed =
    color === 'text' && isLate(delayMinutes(ride.plannedDep, ride.liveDep, 'departure'));
  const time = (
    <Text variant="strong" tabular struck={ride.cancelled} color={isRed ? 'danger' : color}>
      {values.time}
    </Text>
  );
  const stop = (
    <Text variant="strong" color={color}>
      {values.stop}
    </Text>
  );

  const platform = values.platform.replace(/ /g, '\u00a0');

  return <Sentence text={text} parts={{ time, stop, platform }} />;
}

interface ResultCardProps extends Omit<CardContext, 'now'> {
  journey: Journey;
  /** The search had a deadline. */
  arriveBy?: boolean;
}

export const ResultCard = memo(function ResultCard({
  journey,
  arriveBy,
  ...context
}: ResultCardProps): ReactElement {
  const now = useNow(60_000);
  const ride = journey.legs.find(isRide);
  const isGone = hasLeft(journey, now);
  const color = isGone || journey.cancelled ? 'textSecondary' : 'text';
  const whyWalk = arriveBy ? t('plan.card.walkLeavesLast') : t('plan.card.walkArrivesFirst');

  return (
    <JourneyCard
      {...context}
      now={now}
      journey={journey}
      dimmed={isGone}
      title={formatSpan(journey)}
      aside={formatDuration(journey.durationMin)}
      instruction={
        ride ? (
          <Boarding ride={ride} color={color} />
        ) : (
          <Text variant="strong" color={color}>
            {whyWalk}
          </Text>
        )
      }
      note={dotted(
        otherDay(journey.departAt, now),
        describeCountdown(journey, now),
        ride && describeTransfers(journey),
      )}
      sentence={aloud(() => [speakJourney(journey, now), !ride && whyWalk])}
    />
  );
});
