import { isCarBookingUnderWay, type CarBooking, type DeletionPreview } from '@halto/contract';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ApiError, Remote } from '../../../api';
import { ErrorBanner, QueryState } from '../../../components/common';
import { Banner, Button, Screen, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { FactList, type Fact } from '../components/FactList';
import { consequencesOf } from '../utils/consequences';
import { styles } from './DeleteAccountScreen.styles';

interface DeleteAccountScreenViewProps {
  email: string;
  preview: Remote<DeletionPreview>;
  isPaymentWaiting: boolean;
  deleting: { pending: boolean; error: ApiError | null };
  onDelete: () => void;
  onBack: () => void;
}

const ICONS = {
  ticket: Ticket,
  monthly: CalendarDays,
  car: CarFront,
  taxiBus: CarTaxiFront,
  checkIn: Timer,
};

const NOTHING_OPEN: Fact = {
  icon: CircleCheck,
  title: 'Nothing is open',
  text: 'You have no valid tickets, monthly ticket, bookings or unbilled trips.',
};

const DATA: Fact[] = [
  {
    icon: Trash,
    title: 'Removed',
    text: 'Your profile, preferences, favourites, payment methods, linked accounts, trips, bookings, chat and sign-ins.',
  },
  {
    icon: Archive,
    title: 'Kept, as the law requires',
    text: 'Tickets and payments, without your name, address or places.',
  },
];

function openMatters(preview: DeletionPreview, now: Date): Fact[] {
  const facts = consequencesOf(preview, now).map(({ kind, title, outcome }) => ({
    icon: ICONS[kind],
    title,
    text: outcome,
  }));
  return facts.length > 0 ? facts : [NOTHING_OPEN];
}

function CarInTheWay({
  booking: { status, car, operator },
}: {
  booking: CarBooking;
}): ReactElement {
  const message =
    status === 'started'
      ? `Return the ${car.name} first.`
      : `Wait until ${operator} has answered your booking of the ${car.name}.`;

  return (
    <Banner
      tone="warning"
      icon={CarFront}
      title="You cannot delete your account yet"
      message={message}
    />
  );
}

export function DeleteAccountScreenView(props: DeleteAccountScreenViewProps): ReactElement {
  const { email, preview, isPaymentWaiting, deleting, onDelete, onBack } = props;
  const now = useNow();
  const carInTheWay = preview.data?.carBookings.find(booking => isCarBookingUnderWay(booking, now));

  const footer = preview.data && (
    <>
      <ErrorBanner error={deleting.error} />
      <Button
        label="Delete my account"
        variant="danger"
        disabled={carInTheWay !== undefined || preview.error !== null}
        busy={deleting.pending || preview.fetching}
        onPress={onDelete}
      />
    </>
  );

  return (
    <Screen title="Delete account" onBack={onBack} footer={footer}>
      <Text style={styles.introduction}>
        This deletes the account of <Text variant="strong">{email}</Text> for good. You can go on
        using Halto as a guest.
      </Text>
      {carInTheWay && <CarInTheWay booking={carInTheWay} />}
      {isPaymentWaiting && (
        <Banner
          tone="warning"
          icon={Hourglass}
          title="A payment is still being confirmed"
          message="If you delete your account before that is done, you lose what you paid."
        />
      )}
      <QueryState query={preview} asOf={null}>
        {data => (
          <>
            <FactList title="Tickets and bookings" facts={openMatters(data, now)} />
            <FactList title="Your data" facts={DATA} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
