import { isRide, t, type Journey, type WaysOn } from '@halto/contract';
import { compareAsc } from 'date-fns/compareAsc';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { EmptyState, Sentence, Text } from '../../../components/ui';
import { useIsCurrent, useNow } from '../../../hooks';
import { aloud, describeCountdown, describeStreetLeg, dotted, knownSince } from '../../../utils';
import { asTravelled, trailFrom, type Start, type Whereabouts } from '../../../whereabouts';
import { describeLines, describeTransfers, formatPrice } from '../utils/journeyWords';
import { describeArrival, describeCost, dueAt, instructionFor } from '../utils/wayWords';
import { JourneyCard, type CardContext } from './results/JourneyCard';

interface WayCardProps extends CardContext {
  way: Journey;
  /** The journey that the rider gives up. */
  planned: Journey;
  start: Start;
}

function WayCard({ way, planned, start, ...context }: WayCardProps): ReactElement {
  const title = describeArrival(way, planned, context.now);
  const [text, values] = instructionFor(way, planned, start);
  const place = <Text variant="strong">{values.place}</Text>;
  const rides = way.legs.filter(isRide);

  const cost = (): string => describeCost(way, dueAt(planned));
  const note = (): string =>
    dotted(
      !isRide(way.legs[0]) && describeCountdown(way, context.now),
      rides.length > 0 ? describeTransfers(way) : describeStreetLeg(way.legs[0]),
    );

  return (
    <JourneyCard
      {...context}
      journey={way}
      title={title}
      aside={cost()}
      instruction={<Sentence text={text} parts={{ ...values, place }} />}
      note={note()}
      sentence={aloud(() => [
        title,
        cost(),
        t(text, values),
        rides.length > 0 && describeLines(rides),
        note(),
        way.fare && formatPrice(way.fare),
      ])}
    />
  );
}

interface WayListProps extends Omit<CardContext, 'now' | 'isCurrent'> {
  whereabouts: Whereabouts;
  start: Start;
  ways: Remote<WaysOn>;
}

/** The soonest arrival first. */
export function WayList({ ways, whereabouts, onOpen, ...context }: WayListProps): ReactElement {
  const now = useNow(60_000);
  const asOf = knownSince(ways.data?.journeys ?? [], ways.updatedAt);
  const isCurrent = useIsCurrent(ways, asOf);

  // The server's times lack the delay that only the rider's position shows.
  const trail = trailFrom(whereabouts, context.start);
  const choices = (ways.data?.journeys ?? [])
    .map(way => ({ way, shown: asTravelled(way, trail) }))
    .sort((one, other) => compareAsc(one.shown.arriveAt, other.shown.arriveAt));

  return (
    <QueryState query={ways} asOf={asOf}>
      {({ emptyReason }) =>
        choices.length === 0 ? (
          <EmptyState
            icon={RouteOff}
            title={t('plan.way.none')}
            message={emptyReason?.message ?? t('plan.way.allCancelled')}
          />
        ) : (
          choices.map(({ way, shown }) => (
            <WayCard
              key={way.id}
              {...context}
              way={shown}
              planned={whereabouts.journey}
              onOpen={() => onOpen(way)}
              now={now}
              isCurrent={isCurrent}
            />
          ))
        )
      }
    </QueryState>
  );
}
