import {
  isOpenCarBooking,
  mayNeedCarInstructions,
  t,
  type CarBooking,
  type Leg,
} from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { DataAge, LateAlertsNotice, StatusCard } from '../../../components/common';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { Banner, Button, EmptyState, Screen } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { dotted } from '../../../utils';
import { BookedCar } from '../components/booking/BookedCar';
import {
  BookingButtons,
  BookingMenu,
  type BookingActionsProps,
} from '../components/booking/BookingActions';
import { BookingCosts } from '../components/booking/BookingCosts';
import { Instructions } from '../components/booking/Instructions';
import { OperatorChanges } from '../components/booking/OperatorChanges';
import { ReturnBanner } from '../components/booking/ReturnBanner';
import { FailureBanner } from '../components/FailureBanner';
import type { CarCommands } from '../hooks/useCarCommands';
import { REMINDER_MINUTES, remindersOf } from '../services/reminders';
import { dayAndTime } from '../utils/carWords';
import { failureTitle } from '../utils/failureTitle';
import { describeBookingStatus } from '../utils/bookingStatus';

interface CarBookingScreenViewProps extends Omit<BookingActionsProps, 'booking'> {
  /** Undefined once the phone has forgotten the account. */
  booking: CarBooking | undefined;
  checkError: ApiError | null;
  failure: CarCommands['failure'];
  mayRemind: boolean | null;
  /** Back to the station, while the rider is out with the car. */
  drive?: Leg;
  onExtend: (minutes: number) => void;
  onAllowReminders: () => void;
  onLink: () => void;
  /** Given while the sign-in has expired. */
  onSignIn?: () => void;
}

type KnownBookingProps = CarBookingScreenViewProps & { booking: CarBooking };

function BookingStatus({ booking, mayRemind }: KnownBookingProps): ReactElement {
  const now = useNow();
  const { message, ...look } = describeBookingStatus(booking, now);

  const { start, end } = remindersOf(booking, now);
  const promise = t(start ? 'sharing.booking.willRemind' : 'sharing.booking.willRemindOfReturn', {
    minutes: REMINDER_MINUTES,
  });

  return (
    <StatusCard
      {...look}
      message={mayRemind && (start || end) ? `${message} ${promise}` : message}
    />
  );
}

function Details(props: KnownBookingProps): ReactElement {
  const { booking, checkError, mayRemind, drive, onExtend, onAllowReminders, onLink, onSignIn } =
    props;
  const now = useNow();
  const isOpen = isOpenCarBooking(booking, now);
  // From then on, the doors matter more than the price.
  const hasBegun = isOpen && now >= new Date(booking.pickUpAt);
  const hasReminders = remindersOf(booking, now).end !== null;
  const couldRemind = mayRemind === false && hasReminders;

  return (
    <>
      <SavedCopyNotice
        error={checkError}
        onSignIn={onSignIn}
        message={t('sharing.booking.saved')}
      />
      {isOpen && <OperatorChanges booking={booking} />}
      {drive && <ReturnBanner booking={booking} drive={drive} onExtend={onExtend} />}
      <BookingStatus {...props} />
      {isOpen && booking.linked && <DataAge asOf={booking.checkedAt} />}
      {isOpen && !booking.linked && (
        <Banner
          tone="warning"
          icon={Unlink}
          title={t('sharing.booking.lastChecked', { time: dayAndTime(booking.checkedAt) })}
          message={t('sharing.booking.linkAgain', { operator: booking.operator })}
        >
          <Button label={t('sharing.link.again')} variant="secondary" compact onPress={onLink} />
        </Banner>
      )}
      <BookedCar booking={booking} />
      {!hasBegun && <BookingCosts booking={booking} />}
      <BookingButtons {...props} />
      {mayNeedCarInstructions(booking, now) && <Instructions booking={booking} />}
      {mayRemind && hasReminders && <LateAlertsNotice alerts="reminders" />}
      <BookingMenu {...props} onAllowReminders={couldRemind ? onAllowReminders : undefined} />
      {hasBegun && <BookingCosts booking={booking} />}
    </>
  );
}

export function CarBookingScreenView(props: CarBookingScreenViewProps): ReactElement {
  const { booking, failure } = props;

  const footer = booking && failure && (
    <FailureBanner
      title={failureTitle(failure.command, failure.error)}
      error={failure.error}
      operator={booking.operator}
      phone={booking.operatorPhone}
    />
  );

  return (
    <Screen
      title={t('sharing.booking.title')}
      subtitle={dotted(booking?.operator, booking?.reference)}
      footer={footer}
    >
      {booking ? (
        <Details {...props} booking={booking} />
      ) : (
        <EmptyState
          icon={CalendarX}
          title={t('sharing.booking.missing')}
          message={t('sharing.booking.missingText')}
        />
      )}
    </Screen>
  );
}
