import {
  carActions,
  isOpenCarBooking,
  mayReportCarProblem,
  t,
  type CarAction,
  type CarBooking,
  type TextKey,
} from '@halto/contract';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, List, ListRow } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { useIsSlow } from '../../../../hooks/useIsSlow';
import { useTheme } from '../../../../theme/useTheme';
import { useDial } from '../../hooks/useDial';
import { REMINDER_MINUTES } from '../../services/reminders';
import { dayAndTime } from '../../utils/carWords';
import { isRentalAtHand, mayHaveCar } from '../../utils/rentalDay';

const ICONS = {
  unlock: LockOpen,
  lock: Lock,
  return: Flag,
  change: Clock,
  extend: ClockPlus,
  cancel: X,
};

const SECOND_TRIES: Partial<Record<CarAction, TextKey>> = {
  unlock: 'sharing.booking.unlockAgain',
  lock: 'sharing.booking.lockAgain',
};

export interface BookingActionsProps {
  booking: CarBooking;
  running: CarAction | null;
  findingWay: boolean;
  onAction: (action: CarAction, booking: CarBooking) => void;
  onFindWay: (booking: CarBooking) => void;
  onBookAgain: (booking: CarBooking) => void;
  onOpen: (screen: 'WayBack' | 'KnownDamage' | 'ReportProblem') => void;
}

/** What a rider at the car needs is a button. The rest, such as a second try at a door, is a row. */
function sortActions(booking: CarBooking, now: Date): Record<'buttons' | 'rows', CarAction[]> {
  const allowed = booking.linked ? carActions(booking, now) : [];
  const leading: CarAction[] = [booking.doors === 'unlocked' ? 'lock' : 'unlock', 'return'];

  return {
    buttons: allowed.filter(action => leading.includes(action)),
    rows: allowed.filter(action => !leading.includes(action)),
  };
}

export function BookingButtons(props: BookingActionsProps): ReactElement {
  const { booking, running, findingWay, onAction, onFindWay, onBookAgain } = props;
  const now = useNow();
  const { buttons } = sortActions(booking, now);

  if (!isOpenCarBooking(booking, now)) {
    const isLost = booking.status === 'failed' || booking.cancelledBy === 'operator';
    return (
      <Button
        label={isLost ? t('sharing.booking.findAnother') : t('sharing.booking.bookAgain')}
        variant={isLost ? 'primary' : 'secondary'}
        onPress={() => onBookAgain(booking)}
      />
    );
  }

  return (
    <>
      {buttons.map((action, index) => (
        <Button
          key={action}
          label={t(`sharing.action.${action}`)}
          icon={ICONS[action]}
          variant={index === 0 ? 'primary' : 'secondary'}
          busy={running === action}
          onPress={() => onAction(action, booking)}
        />
      ))}
      {booking.status === 'confirmed' && (
        <Button
          label={t('sharing.booking.wayThere')}
          icon={Route}
          variant={buttons.length === 0 ? 'primary' : 'secondary'}
          busy={findingWay}
          onPress={() => onFindWay(booking)}
        />
      )}
    </>
  );
}

export function BookingMenu({
  booking,
  running,
  onAction,
  onOpen,
  onAllowReminders,
}: BookingActionsProps & { onAllowReminders?: () => void }): ReactElement {
  const { colors } = useTheme();
  const dial = useDial();
  const now = useNow();
  const { rows } = sortActions(booking, now);
  const isSlow = useIsSlow(running !== null);

  const isAtHand = isRentalAtHand(booking, now);
  const mayReport =
    booking.linked &&
    (isAtHand || now >= new Date(booking.pickUpAt)) &&
    mayReportCarProblem(booking, now);
  const report = booking.reports.at(-1);

  const rowFor = (action: CarAction): ReactElement => (
    <ListRow
      key={action}
      icon={ICONS[action]}
      title={t((booking.doors && SECOND_TRIES[action]) ?? `sharing.action.${action}`)}
      danger={action === 'cancel'}
      trailing={
        isSlow && running === action && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={() => onAction(action, booking)}
    />
  );

  return (
    <List>
      {onAllowReminders && (
        <ListRow
          icon={Bell}
          title={t('sharing.booking.allowReminders')}
          subtitle={t('sharing.booking.reminderTimes', { minutes: REMINDER_MINUTES })}
          onPress={onAllowReminders}
        />
      )}
      {mayHaveCar(booking, now) && (
        <ListRow
          icon={Route}
          title={t('sharing.booking.wayBack')}
          onPress={() => onOpen('WayBack')}
        />
      )}
      {rows.filter(action => action !== 'cancel').map(rowFor)}
      {isAtHand && booking.damages && (
        <ListRow
          icon={ClipboardList}
          title={t('sharing.booking.knownDamage', { damages: booking.damages.length })}
          onPress={() => onOpen('KnownDamage')}
        />
      )}
      {mayReport && (
        <ListRow
          icon={TriangleAlert}
          title={t('sharing.report.title')}
          subtitle={
            report &&
            t('sharing.booking.reported', {
              time: dayAndTime(report.at),
              problem: t(`sharing.report.kind.${report.kind}`),
            })
          }
          onPress={() => onOpen('ReportProblem')}
        />
      )}
      <ListRow
        icon={Phone}
        title={t('sharing.label.callOperator', { operator: booking.operator })}
        subtitle={booking.operatorPhone}
        onPress={() => dial(booking.operatorPhone)}
      />
      {rows.includes('cancel') && rowFor('cancel')}
    </List>
  );
}
