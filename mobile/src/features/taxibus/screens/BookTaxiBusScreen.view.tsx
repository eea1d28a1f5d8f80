import {
  MOST_TAXIBUS_PASSENGERS,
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
import type { ApiError } from '../../../api';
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
  request: { pending: boolean; error: ApiError | null };
  onChange: (party: Party) => void;
  onConfirm: () => void;
  onOpenBooking: (booking: TaxiBusBooking) => void;
  onBack: () => void;
}

/** What stands in place of the form when the ride cannot be booked. */
function obstacleOf(props: BookTaxiBusScreenViewProps, now: Date): ReactElement | null {
  const { ride, isOffered, existing, onOpenBooking, onBack } = props;

  if (existing) {
    return (
      <EmptyState
        icon={CarTaxiFront}
        title="You have already asked for this ride"
        action={{ label: 'Show booking', onPress: () => onOpenBooking(existing) }}
      />
    );
  }
  if (!isOffered) {
    return (
      <EmptyState
        icon={CarTaxiFront}
        tone="neutral"
        title="Taxi-bus booking is not offered in this app"
        message="This ride runs only when booked. Please book it with its operator."
      />
    );
  }
  if (canStillBook(ride, now)) return null;

  return (
    <EmptyState
      icon={Clock}
      tone="warning"
      title="Booking has closed"
      message={`A taxi-bus must be booked at least ${TAXIBUS_NOTICE_MINUTES} minutes before pick-up.`}
      action={{ label: 'Choose a later journey', onPress: onBack }}
    />
  );
}

function PartyForm({ ride, party, onChange }: BookTaxiBusScreenViewProps): ReactElement {
  return (
    <List>
      <Stepper
        icon={Users}
        title="Passengers"
        unit="passengers"
        value={party.passengers}
        min={1}
        max={MOST_TAXIBUS_PASSENGERS}
        onChange={passengers => onChange({ ...party, passengers })}
      />
      {ride.bikeAllowed === false ? (
        <ListRow icon={Bike} title="This taxi-bus does not take bikes" />
      ) : (
        <ToggleRow
          icon={Bike}
          title="Take a bike"
          value={party.bike}
          onChange={bike => onChange({ ...party, bike })}
        />
      )}
    </List>
  );
}

export function BookTaxiBusScreenView(props: BookTaxiBusScreenViewProps): ReactElement {
  const { ride, overlapping, refusal, request, onConfirm, onBack } = props;
  const now = useNow();
  const obstacle = obstacleOf(props, now);

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button label="Confirm" busy={request.pending} onPress={onConfirm} />
    </>
  );

  return (
    <Screen title="Book taxi-bus" onBack={onBack} footer={obstacle ? null : footer}>
      <RideCard
        line={ride.line ?? ''}
        pickupStop={ride.from.name}
        pickupAt={ride.plannedDep}
        dropOffStop={ride.to.name}
        dropOffAt={ride.plannedArr}
      />
      {refusal && (
        <Banner tone="danger" title="Your last request was turned down" message={refusal} />
      )}
      {obstacle ?? (
        <>
          {overlapping && (
            <Banner
              tone="warning"
              title="You have another booking on this taxi-bus"
              message={`It goes from ${overlapping.pickupStop} to ${overlapping.dropOffStop}, and stays until you cancel it.`}
            />
          )}
          <PartyForm {...props} />
          <Banner
            tone="primary"
            icon={Clock}
            title={`Book by ${formatDeadline(taxiBusDeadline(ride.plannedDep), now)}`}
            message="The service team then confirms your ride. A booking is not a ticket."
          />
        </>
      )}
    </Screen>
  );
}
