import { isRide, type Journey, type WaysOn } from '@halto/contract';
import { compareAsc } from 'date-fns/compareAsc';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { EmptyState, Text } from '../../../components/ui';
import { useIsCurrent, useNow } from '../../../hooks';
import {
  describeCountdown,
  describeStreetLeg,
  dotted,
  formatLine,
  knownSince,
  spoken,
} from '../../../utils';
import { asTravelled, trailFrom, type Start, type Whereabouts } from '../../../whereabouts';
import { describeTransfers, formatPrice } from '../utils/journeyWords';
import {
  describeArrival,
  describeCost,
  dueAt,
  instructionFor,
  type Instruction,
} from '../utils/wayWords';
import { JourneyCard, type CardContext } from './results/JourneyCard';

interface WayCardProps extends CardContext {
  way: Journey;
  /** The journey that the rider gives up. */
  planned: Journey;
  start: Start;
}

function NextStep({ sentence, place }: Instruction): ReactElement {
  const at = sentence.lastIndexOf(place);

  return (
    <>
      {sentence.slice(0, at)}
      <Text variant="strong">{place}</Text>
      {sentence.slice(at + place.length)}
    </>
  );
}

function WayCard({ way, planned, start, ...context }: WayCardProps): ReactElement {
  const title = describeArrival(way, planned, context.now);
  const cost = describeCost(way, dueAt(planned));
  const instruction = instructionFor(way, planned, start);
  const rides = way.legs.filter(isRide);
  const note = dotted(
    !isRide(way.legs[0]) && describeCountdown(way, context.now),
    rides.length > 0 ? describeTransfers(way) : describeStreetLeg(way.legs[0]),
  );
  const lines = rides.map(formatLine).join(' then ');

  return (
    <JourneyCard
      {...context}
      journey={way}
      title={title}
      aside={cost}
      instruction={<NextStep {...instruction} />}
      note={note}
      sentence={spoken(
        title,
        cost,
        instruction.sentence,
        lines,
        note,
        way.fare && formatPrice(way.fare),
      )}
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
            title="No other way from here"
            message={emptyReason?.message ?? 'The next journeys all need a ride that is cancelled.'}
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
