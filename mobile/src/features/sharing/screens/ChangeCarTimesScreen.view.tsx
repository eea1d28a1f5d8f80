import {
  hasTimeRate,
  isSameTimes,
  t,
  type BusyTime,
  type CarBooking,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { ActionState, Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  KeyValueRow,
  List,
  Screen,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { formatDuration } from '../../../utils';
import { BusyStrip } from '../components/BusyStrip';
import { CallButton } from '../components/CallButton';
import { CarHeading } from '../components/CarHeading';
import { FailureBanner } from '../components/FailureBanner';
import { TimesCard } from '../components/TimesCard';
import { describeTimes, timeSeenFrom } from '../utils/carWords';
import { extendedBy } from '../utils/extension';
import { failureTitle } from '../utils/failureTitle';
import { describeCancellation, formatEstimate } from '../utils/priceWords';
import { firstClash } from '../utils/strip';
import { styles } from './ChangeCarTimesScreen.styles';

const EXTRA_MINUTES = [15, 30, 60, 120];

export interface TimesChange {
  booking: CarBooking;
  limits: RentalLimits;
  times: RentalTimes;
  /** Other people's bookings of this car, if the operator lists them. */
  others: { asked: RentalTimes; busyTimes: BusyTime[] } | null;
}

interface ChangeCarTimesScreenViewProps {
  action: 'change' | 'extend';
  change: Remote<TimesChange>;
  saving: ActionState;
  onTimes: (times: RentalTimes) => void;
  onSave: (times: RentalTimes) => void;
}

type FormProps = TimesChange & ChangeCarTimesScreenViewProps;

function LaterReturn({ booking, limits, times, onTimes }: FormProps): ReactElement {
  const now = useNow();
  const returnAfter = (minutes: number): string =>
    extendedBy(minutes, booking, limits, now).returnAt;
  const options = EXTRA_MINUTES.filter(minutes => minutes % limits.gridMinutes === 0).map(
    minutes => ({ value: returnAfter(minutes), label: `+${formatDuration(minutes)}` }),
  );

  return (
    <>
      <TimesCard
        times={times}
        limits={limits}
        earliestReturn={new Date(returnAfter(1))}
        onChange={onTimes}
      />
      <ChipGroup
        label={t('sharing.change.extraTime')}
        options={options}
        value={new Date(times.returnAt).toISOString()}
        onChange={returnAt => onTimes({ ...times, returnAt })}
      />
    </>
  );
}

function Form(props: FormProps): ReactElement {
  const { action, booking, limits, times, others, onTimes } = props;
  const now = useNow();
  const changed = { ...booking, ...times };
  // With no extension chosen, it is the shortest that must be free.
  const isStuck = action === 'extend' && isSameTimes(times, booking);
  const clash =
    others && firstClash(others.busyTimes, isStuck ? extendedBy(1, booking, limits, now) : times);

  return (
    <>
      <Card>
        <CarHeading
          name={booking.car.name}
          details={[t('sharing.change.bookedFor', { times: describeTimes(booking) })]}
        />
        {others && <BusyStrip times={times} {...others} />}
      </Card>
      {action === 'extend' ? (
        <LaterReturn {...props} />
      ) : (
        <TimesCard times={times} limits={limits} onChange={onTimes} />
      )}
      {clash && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('sharing.change.taken', {
            times: describeTimes({ pickUpAt: clash.from, returnAt: clash.until }),
          })}
          title={isStuck ? t('sharing.change.stuck') : undefined}
        >
          {isStuck && <CallButton operator={booking.operator} phone={booking.operatorPhone} />}
        </Banner>
      )}
      <List>
        <KeyValueRow label={t('sharing.change.formerEstimate')} value={formatEstimate(booking)} />
        {hasTimeRate(booking.price) ? (
          <KeyValueRow
            label={t('sharing.change.newEstimate')}
            value={formatEstimate(changed)}
            strong
          />
        ) : (
          <KeyValueRow
            label={t('sharing.change.newPrice')}
            value={t('sharing.change.setBy', { operator: booking.operator })}
          />
        )}
      </List>
      <Text variant="caption" style={styles.assurance}>
        {t('sharing.change.assurance', { operator: booking.operator })}{' '}
        {booking.status === 'confirmed' && describeCancellation(changed, now)}
      </Text>
    </>
  );
}

function Footer({ action, booking, times, saving, onSave }: FormProps): ReactElement {
  const until = timeSeenFrom(useNow(), times.returnAt);

  return (
    <>
      {saving.error && (
        <FailureBanner
          title={failureTitle(action, saving.error)}
          error={saving.error}
          operator={booking.operator}
          phone={booking.operatorPhone}
        />
      )}
      <Button
        label={
          action === 'extend'
            ? t('sharing.change.extendUntil', { until })
            : t('sharing.change.confirm')
        }
        busy={saving.pending}
        disabled={isSameTimes(times, booking)}
        onPress={() => onSave(times)}
      />
    </>
  );
}

export function ChangeCarTimesScreenView(props: ChangeCarTimesScreenViewProps): ReactElement {
  const { action, change } = props;

  return (
    <Screen
      title={t(`sharing.action.${action}`)}
      footer={change.data && <Footer {...props} {...change.data} />}
    >
      <QueryState query={change} asOf={null}>
        {found => <Form {...props} {...found} />}
      </QueryState>
    </Screen>
  );
}
