import {
  allowedPickUps,
  carActions,
  carBookingsApi,
  carOffersApi,
  fitRentalTimes,
  isSameTimes,
  rentalsOverlap,
  t,
  type CarBooking,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { useEffect, useState, type ReactElement } from 'react';
import { call, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useIsVisible, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useHeldBooking } from '../hooks/useBooking';
import { useBookingAction } from '../hooks/useBookingAction';
import type { SharingRoutes } from '../routes';
import { useOwnTimes } from '../services/bookings';
import { useOperator } from '../services/links';
import { describeBookingStatus } from '../utils/bookingStatus';
import { describeTimes } from '../utils/carWords';
import { movedTo, timesOf } from '../utils/draft';
import { extendedBy, freePartOf } from '../utils/extension';
import { withoutOwnTimes } from '../utils/strip';
import { ChangeCarTimesScreenView, type TimesChange } from './ChangeCarTimesScreen.view';

const USUAL_EXTENSION_MINUTES = 30;

type RequestedChange = Omit<TimesChange, 'others'>;

/** A search that is refused for the rider's own booking marks all its hours busy. */
function timesToAsk({ booking, limits, times }: RequestedChange, now: Date): RentalTimes {
  const { pickUpAt, returnAt } = rentalsOverlap(times, booking) ? booking : times;
  const pickUp = max([pickUpAt, allowedPickUps(limits, now).earliest]);
  return fitRentalTimes({ pickUpAt: pickUp.toISOString(), returnAt }, limits, now);
}

function useOtherBookings(requested: RequestedChange | undefined): TimesChange['others'] {
  const now = useNow();
  const ownTimes = useOwnTimes(requested?.booking);
  const query = requested && {
    stationId: requested.booking.station.id,
    ...timesToAsk(requested, now),
  };
  const offers = useApiQuery(carOffersApi.list, query ? { query } : null, { keepPrevious: true });

  const busy = offers.data?.cars.find(({ car }) => car.id === requested?.booking.car.id)?.busyTimes;
  if (!requested || !query || !busy) return null;
  return { asked: query, busyTimes: ownTimes.reduce(withoutOwnTimes, busy) };
}

function suggestTimes(
  { action, minutes }: SharingRoutes['ChangeCarTimes'],
  booking: CarBooking,
  limits: RentalLimits,
  now: Date,
): RentalTimes {
  if (action === 'extend')
    return extendedBy(minutes ?? USUAL_EXTENSION_MINUTES, booking, limits, now);

  return minutes
    ? fitRentalTimes(movedTo(addMinutes(booking.pickUpAt, minutes), booking), limits, now)
    : timesOf(booking);
}

export function ChangeCarTimesScreen({
  navigation,
  route,
}: ScreenProps<'ChangeCarTimes'>): ReactElement {
  const { id, action } = route.params;
  const booking = useHeldBooking(id);
  const operator = useOperator();
  const limits = operator.data?.limits;
  const now = useNow();
  const [openedAt] = useState(now);
  const [chosen, setChosen] = useState<RentalTimes>();

  const requested = booking &&
    limits && {
      booking,
      limits,
      times: chosen ?? suggestTimes(route.params, booking, limits, openedAt),
    };
  const others = useOtherBookings(requested);
  const change = requested && {
    ...requested,
    others,
    times:
      action === 'extend' && !chosen && others
        ? freePartOf(
            requested.times,
            requested.booking,
            others.busyTimes,
            requested.limits,
            openedAt,
          )
        : requested.times,
  };

  const saving = useBookingAction(booking, (times: RentalTimes): Promise<CarBooking> => {
    setChosen(times);
    return action === 'extend'
      ? call(carBookingsApi.extend, { params: { id }, body: { returnAt: times.returnAt } })
      : call(carBookingsApi.change, { params: { id }, body: times });
  });

  // The booking tells, so a change whose answer got lost ends here too.
  const sent = saving.latest;
  const isDone = booking && sent && isSameTimes(booking, sent);
  const hasEnded = booking && carActions(booking, now).length === 0;
  const news = hasEnded
    ? describeBookingStatus(booking, now).message
    : isDone && t('sharing.change.done', { times: describeTimes(booking) });
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!news || !isVisible) return;
    showToast(news);
    navigation.goBack();
  }, [news, isVisible, navigation]);

  function choose(times: RentalTimes): void {
    if (saving.pending) return;
    saving.reset();
    setChosen(times);
  }

  return (
    <ChangeCarTimesScreenView
      action={action}
      change={{ ...operator, data: change }}
      saving={saving}
      onTimes={choose}
      onSave={saving.run}
    />
  );
}
