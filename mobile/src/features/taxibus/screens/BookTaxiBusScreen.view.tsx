import {
  MOST_TAXIBUS_PASSENGERS,
  t,
  TAXIBUS_NOTICE_MINUTES,
  taxiBusDeadline,
  type Leg,
  type TaxiBusBooking,
} from '@halto/contract';
import Bike from 'lucide-react-native/icons/bike';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { ActionState } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import {
  Banner,
  Button,
  EmptyState,
  List,
  ListRow,
  Screen,
  Stepper,
  ToggleRow,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { canStillBook } from '../../../utils';
import { RideCard } from '../components/RideCard';
import { formatDeadline } from '../utils/statusWords';

type Party = Pick<TaxiBusBooking, 'passengers' | 'bike'>;

interface BookTaxiBusScreenViewProps {
  ride: Leg;
  isOffered: boolean;
  /** The rider's open booking for this very ride. */
  existing?: TaxiBusBooking;
  /** Their open booking between other stops of this run. */
  overlapping?: TaxiBusBooking;
  /** Why their last request for this ride was turned down. */
  refusal?: string | null;
  party: Party;
  request: ActionState;
  onChange: (party: Party) => void;
  onConfirm: () => void;
  onOpenBooking: (booking: TaxiBusBooking) => void;
  onChooseLater: () => void;
}

/** What stands in place of the form when the ride cannot be booked. */
function obstacleOf(props: BookTaxiBusScreenViewProps, now: Date): ReactElement | null {
  const { ride, isOffered, existing, onOpenBooking, onChooseLater } = props;

  if (existing) {
    return (
      <EmptyState
        icon={CarTaxiFront}
        title={t('taxiBus.book.alreadyAsked')}
        action={{ label: t('taxiBus.book.showBooking'), onPress: () => onOpenBooking(existing) }}
      />
    );
  }
  if (!isOffered) {
    return (
      <EmptyState
        icon={CarTaxiFront}
        tone="neutral"
        title={t('taxiBus.book.notOffered')}
        message={t('taxiBus.book.bookElsewhere')}
      />
    );
  }
  if (canStillBook(ride, now)) return null;

  return (
    <EmptyState
      icon={Clock}
      tone="warning"
      title={t('taxiBus.book.closed')}
      message={t('taxiBus.refusal.tooLate', { minutes: TAXIBUS_NOTICE_MINUTES })}
      action={{ label: t('taxiBus.book.chooseLater'), onPress: onChooseLater }}
    />
  );
}

function PartyForm({ ride, party, onChange }: BookTaxiBusScreenViewProps): ReactElement {
  return (
    <List>
      <Stepper
        icon={Users}
        title={t('taxiBus.ride.passengers')}
        unit="passengers"
        value={party.passengers}
        min={1}
        max={MOST_TAXIBUS_PASSENGERS}
        onChange={passengers => onChange({ ...party, passengers })}
      />
      {ride.bikeAllowed === false ? (
        <ListRow icon={Bike} title={t('taxiBus.book.noBikes')} />
      ) : (
        <ToggleRow
          icon={Bike}
          title={t('taxiBus.book.bike')}
          value={party.bike}
          onChange={bike => onChange({ ...party, bike })}
        />
      )}
    </List>
  );
}

export function BookTaxiBusScreenView(props: BookTaxiBusScreenViewProps): ReactElement {
  const { ride, overlapping, refusal, request, onConfirm } = props;
  const now = useNow();
  const obstacle = obstacleOf(props, now);

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button label={t('taxiBus.book.confirm')} busy={request.pending} onPress={onConfirm} />
    </>
  );

  return (
    <Screen title={t('taxiBus.book.title')} footer={obstacle ? null : footer}>
      <RideCard
        line={ride.line ?? ''}
        pickupStop={ride.from.name}
        pickupAt={ride.plannedDep}
        dropOffStop={ride.to.name}
        dropOffAt={ride.plannedArr}
      />
      {refusal && <Banner tone="danger" title={t('taxiBus.book.turnedDown')} message={refusal} />}
      {obstacle ?? (
        <>
          {overlapping && (
            <Banner
              tone="warning"
              title={t('taxiBus.book.overlap.title')}
              message={t('taxiBus.book.overlap.message', {
                from: overlapping.pickupStop,
                to: overlapping.dropOffStop,
              })}
            />
          )}
          <PartyForm {...props} />
          <Banner
            tone="primary"
            icon={Clock}
            title={t('taxiBus.book.deadline', {
              deadline: formatDeadline(taxiBusDeadline(ride.plannedDep), now),
            })}
            message={t('taxiBus.book.whatFollows')}
          />
        </>
      )}
    </Screen>
  );
}
