import { isCarBookingUnderWay, t, type CarBooking, type DeletionPreview } from '@halto/contract';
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
import type { ActionState, Remote } from '../../../api';
import { ErrorBanner, QueryState } from '../../../components/common';
import { Banner, Button, Screen, Sentence, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { FactList, type Fact } from '../components/FactList';
import { consequencesOf } from '../utils/consequences';
import { styles } from './DeleteAccountScreen.styles';

interface DeleteAccountScreenViewProps {
  email: string;
  preview: Remote<DeletionPreview>;
  isPaymentWaiting: boolean;
  deleting: ActionState;
  onDelete: () => void;
}

const ICONS = {
  ticket: Ticket,
  monthly: CalendarDays,
  car: CarFront,
  taxiBus: CarTaxiFront,
  checkIn: Timer,
};

const dataFacts = (): Fact[] => [
  {
    icon: Trash,
    title: t('deletion.screen.removed.title'),
    text: t('deletion.screen.removed.text'),
  },
  {
    icon: Archive,
    title: t('deletion.screen.kept.title'),
    text: t('deletion.screen.kept.text'),
  },
];

function openMatters(preview: DeletionPreview, now: Date): Fact[] {
  const facts = consequencesOf(preview, now).map(({ kind, title, outcome }) => ({
    icon: ICONS[kind],
    title,
    text: outcome,
  }));
  // A car that is under way is open too, but has its own banner.
  if (facts.length > 0 || preview.carBookings.length > 0) return facts;

  return [
    {
      icon: CircleCheck,
      title: t('deletion.screen.nothingOpen.title'),
      text: t('deletion.screen.nothingOpen.text'),
    },
  ];
}

function CarInTheWay({
  booking: { status, car, operator },
}: {
  booking: CarBooking;
}): ReactElement {
  const message =
    status === 'started'
      ? t('deletion.screen.returnCar', { car: car.name })
      : t('deletion.screen.awaitOperator', { operator, car: car.name });

  return (
    <Banner tone="warning" icon={CarFront} title={t('deletion.screen.notYet')} message={message} />
  );
}

export function DeleteAccountScreenView(props: DeleteAccountScreenViewProps): ReactElement {
  const { email, preview, isPaymentWaiting, deleting, onDelete } = props;
  const now = useNow();
  const carInTheWay = preview.data?.carBookings.find(booking => isCarBookingUnderWay(booking, now));

  const footer = preview.data && (
    <>
      <ErrorBanner error={deleting.error} />
      <Button
        label={t('deletion.screen.delete')}
        variant="danger"
        disabled={carInTheWay !== undefined || preview.error !== null}
        busy={deleting.pending || preview.fetching}
        onPress={onDelete}
      />
    </>
  );

  return (
    <Screen title={t('deletion.screen.title')} footer={footer}>
      <Text style={styles.introduction}>
        <Sentence
          text="deletion.screen.introduction"
          parts={{ email: <Text variant="strong">{email}</Text> }}
        />
      </Text>
      {carInTheWay && <CarInTheWay booking={carInTheWay} />}
      {isPaymentWaiting && (
        <Banner
          tone="warning"
          icon={Hourglass}
          title={t('deletion.screen.paymentWaiting.title')}
          message={t('deletion.screen.paymentWaiting.text')}
        />
      )}
      <QueryState query={preview} asOf={null}>
        {data => (
          <>
            <FactList title={t('deletion.screen.openMatters')} facts={openMatters(data, now)} />
            <FactList title={t('deletion.screen.data')} facts={dataFacts()} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
