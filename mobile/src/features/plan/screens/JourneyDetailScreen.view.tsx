import { changesOf, isRide, type Journey, type Leg, type Place } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Banner, Button, Row, Screen } from '../../../components/ui';
import { useIsCurrent } from '../../../hooks';
import {
  describeCancellation,
  dotted,
  formatDay,
  formatDuration,
  formatLine,
  knownSince,
  riskOf,
} from '../../../utils';
import { JourneyMap } from '../components/detail/JourneyMap';
import { TicketInfo } from '../components/detail/TicketInfo';
import { Timeline } from '../components/detail/Timeline';
import { FavouriteStar, type FavouriteStarProps } from '../components/FavouriteStar';
import type { FlagContext } from '../utils/flags';
import { describeTransfers, formatSpan } from '../utils/journeyWords';
import { ROOM_FOR_ICONS, styles } from './JourneyDetailScreen.styles';

interface JourneyDetailScreenViewProps extends Omit<FlagContext, 'isCurrent'>, FavouriteStarProps {
  journey: Journey;
  /** How the last attempt to refresh the journey went. */
  refreshed: Remote<Journey>;
  onEnlargeMap: () => void;
  onOpenStop: (stop: Place) => void;
  onBookTaxiBus: (ride: Leg) => void;
  onBookCar: (drive: Leg) => void;
  /** Left out where the app sells no tickets. */
  onBuyTicket?: () => void;
  onStartCompanion: () => void;
  onFindAnotherWay: () => void;
  onBack: () => void;
}

const OUTDATED = 'journey_outdated';

/** Why the journey can no longer be made, if so. */
function breakdownOf({
  journey: { legs },
  refreshed,
}: JourneyDetailScreenViewProps): string | null {
  if (refreshed.error?.code === OUTDATED) return refreshed.error.message;

  const cancelled = legs.find(leg => leg.cancelled);
  if (cancelled) return describeCancellation(cancelled);

  const lost = changesOf(legs).find(change => riskOf(change) === 'lost');
  return lost ? `You would miss ${formatLine(lost.onto)} at ${lost.onto.from.name}` : null;
}

function driveOf({ legs }: Journey): Leg | undefined {
  return legs.find(leg => leg.mode === 'carshare');
}

function Actions(props: JourneyDetailScreenViewProps): ReactElement {
  const { journey, onBuyTicket, onBookCar } = props;
  const { width } = useWindowDimensions();
  if (breakdownOf(props))
    return <Button label="Find another way" onPress={props.onFindAnotherWay} />;

  const drive = driveOf(journey);
  const booking = drive && { label: 'Book vehicle', onPress: () => onBookCar(drive) };
  const purchase = journey.fare && onBuyTicket && { label: 'Buy ticket', onPress: onBuyTicket };
  const main = booking ?? purchase;

  return (
    <Row wrap>
      <Button
        label="Start companion"
        variant={main ? 'secondary' : 'primary'}
        icon={main && width < ROOM_FOR_ICONS ? undefined : Navigation}
        onPress={props.onStartCompanion}
        style={styles.action}
      />
      {main && <Button {...main} style={styles.mainAction} />}
    </Row>
  );
}

export function JourneyDetailScreenView(props: JourneyDetailScreenViewProps): ReactElement {
  const { journey, refreshed, needs, bookings } = props;
  const asOf = knownSince([journey], refreshed.updatedAt);
  const isCurrent = useIsCurrent(refreshed, asOf);
  const hasRides = journey.legs.some(isRide);
  const breakdown = breakdownOf(props);
  const drive = driveOf(journey);

  return (
    <Screen
      title={formatSpan(journey)}
      subtitle={dotted(
        formatDay(journey.departAt),
        formatDuration(journey.durationMin),
        hasRides && describeTransfers(journey),
      )}
      onBack={props.onBack}
      actions={<FavouriteStar {...props} />}
      hero={<JourneyMap legs={journey.legs} onEnlarge={props.onEnlargeMap} />}
      footer={<Actions {...props} />}
    >
      {refreshed.error?.code !== OUTDATED && (
        <QueryState query={{ ...refreshed, data: journey }} asOf={asOf} />
      )}
      {breakdown ? <Banner tone="danger" icon={CircleAlert} title={breakdown} /> : null}
      {drive && (
        <Banner
          tone="car"
          icon={CarFront}
          title="The car goes back to its station"
          message={`Book it for long enough to return it to ${drive.from.name}.`}
        />
      )}
      <Timeline
        legs={journey.legs}
        context={{ needs, isCurrent, bookings }}
        onOpenStop={props.onOpenStop}
        onBookTaxiBus={breakdown ? undefined : props.onBookTaxiBus}
      />
      {hasRides && !journey.cancelled && (
        <TicketInfo fare={journey.fare} isOnSale={props.onBuyTicket !== undefined} />
      )}
    </Screen>
  );
}
