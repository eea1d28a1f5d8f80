import { isRide, t, type Journey, type Leg } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Banner, Button, IconButton, Row, Screen } from '../../../components/ui';
import { useIsCurrent } from '../../../hooks';
import { dotted, formatDay, formatDuration, knownSince } from '../../../utils';
import { disruptionsOf, type Whereabouts } from '../../../whereabouts';
import { JourneyMap } from '../components/detail/JourneyMap';
import { TicketInfo } from '../components/detail/TicketInfo';
import { Timeline, type TimelineActions } from '../components/detail/Timeline';
import { FavouriteStar, type FavouriteStarProps } from '../components/FavouriteStar';
import type { FlagContext } from '../utils/flags';
import { describeTransfers, formatSpan } from '../utils/journeyWords';
import { ROOM_FOR_ICONS, styles } from './JourneyDetailScreen.styles';

interface JourneyDetailScreenViewProps extends Omit<FlagContext, 'isCurrent'>, FavouriteStarProps {
  journey: Journey;
  whereabouts: Whereabouts;
  /** How the last attempt to refresh the journey went. */
  refreshed: Remote<Journey>;
  /** What the journey's shared car would cost, once that is known. */
  carCost: string | null;
  timeline: TimelineActions;
  onEnlargeMap: () => void;
  onShare: () => void;
  onBookCar: (drive: Leg) => void;
  /** Left out where the app sells no tickets. */
  onBuyTicket?: () => void;
  onStartCompanion: () => void;
  onFindAnotherWay: () => void;
}

export const OUTDATED = 'journey_outdated';

/** Why the journey can no longer be made, if so. */
function breakdownOf({ whereabouts, refreshed }: JourneyDetailScreenViewProps): string | undefined {
  if (refreshed.error?.code === OUTDATED) return refreshed.error.message;
  return disruptionsOf(whereabouts).find(({ tone }) => tone === 'danger')?.title;
}

function driveOf({ legs }: Journey): Leg | undefined {
  return legs.find(leg => leg.mode === 'carshare');
}

/** A rider who has set off can look for another way at any time. */
function UnderWay({
  whereabouts,
  onFindAnotherWay,
}: JourneyDetailScreenViewProps): ReactElement | null {
  const { state, ride } = whereabouts;
  if (state === 'notSetOff' || !ride) return null;

  return (
    <Button
      label={t('journey.findAnotherWay')}
      variant="secondary"
      compact
      onPress={onFindAnotherWay}
    />
  );
}

function Actions(props: JourneyDetailScreenViewProps): ReactElement {
  const { journey, onBuyTicket, onBookCar } = props;
  const { width } = useWindowDimensions();
  if (breakdownOf(props))
    return <Button label={t('journey.findAnotherWay')} onPress={props.onFindAnotherWay} />;

  const drive = driveOf(journey);
  const booking = drive && { label: t('plan.detail.bookCar'), onPress: () => onBookCar(drive) };
  const purchase = journey.fare &&
    onBuyTicket && { label: t('plan.detail.buyTicket'), onPress: onBuyTicket };
  const main = booking ?? purchase;

  return (
    <Row wrap>
      <Button
        label={t('plan.detail.startCompanion')}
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
  const { journey, refreshed, needs, bookings, booksElsewhere, carCost, timeline } = props;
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
      actions={
        <>
          <IconButton icon={Share2} label={t('plan.detail.share')} onPress={props.onShare} />
          <FavouriteStar {...props} />
        </>
      }
      hero={<JourneyMap legs={journey.legs} onEnlarge={props.onEnlargeMap} />}
      footer={<Actions {...props} />}
    >
      {refreshed.error?.code !== OUTDATED && (
        <QueryState query={{ ...refreshed, data: journey }} asOf={asOf} />
      )}
      {breakdown ? <Banner tone="danger" icon={CircleAlert} title={breakdown} /> : null}
      {!breakdown && <UnderWay {...props} />}
      {drive && (
        <Banner
          tone="car"
          icon={CarFront}
          title={t('plan.detail.carGoesBack')}
          message={[
            t('plan.detail.carReturn', { station: drive.from.name }),
            ...(carCost ? [t('plan.detail.carCost', { cost: carCost })] : []),
          ].join(' ')}
        />
      )}
      <Timeline
        {...timeline}
        legs={journey.legs}
        context={{ needs, isCurrent, bookings, booksElsewhere }}
        onBookTaxiBus={breakdown ? undefined : timeline.onBookTaxiBus}
      />
      {hasRides && !journey.cancelled && (
        <TicketInfo journey={journey} isOnSale={props.onBuyTicket !== undefined} />
      )}
    </Screen>
  );
}
