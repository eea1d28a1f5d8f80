import {
  allowedPickUps,
  carBookingsApi,
  carOffersApi,
  fitRentalTimes,
  rentalsOverlap,
  type CarBooking,
  type RentalTimes,
} from '@halto/contract';
import { max } from 'date-fns/max';
import { useEffect, useState, type ReactElement } from 'react';
import { call, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useIsVisible, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useBooking } from '../hooks/useBooking';
import { useBookingAction } from '../hooks/useBookingAction';
import { useOperator } from '../services/links';
import { describeTimes } from '../utils/carWords';
import { isSameTimes, timesOf } from '../utils/draft';
import { extendedBy } from '../utils/extension';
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
  const query = requested && {
    stationId: requested.booking.station.id,
    ...timesToAsk(requested, now),
  };
  const offers = useApiQuery(carOffersApi.list, query ? { query } : null, { keepPrevious: true });

  const busy = offers.data?.cars.find(({ car }) => car.id === requested?.booking.car.id)?.busyTimes;
  if (!requested || !query || !busy) return null;
  return { asked: query, busyTimes: withoutOwnTimes(busy, requested.booking) };
}

export function ChangeCarTimesScreen({
  navigation,
  route,
}: ScreenProps<'ChangeCarTimes'>): ReactElement {
  const { id, action } = route.params;
  const booking = useBooking(id).data;
  const operator = useOperator();
  const limits = operator.data?.limits;
  const [openedAt] = useState(useNow());
  const [chosen, setChosen] = useState<RentalTimes>();

  const requested = booking &&
    limits && {
      booking,
      limits,
      times:
        chosen ??
        (action === 'extend'
          ? extendedBy(USUAL_EXTENSION_MINUTES, booking, limits, openedAt)
          : timesOf(booking)),
    };
  const others = useOtherBookings(requested);

  const saving = useBookingAction((times: RentalTimes): Promise<CarBooking> => {
    setChosen(times);
    return action === 'extend'
      ? call(carBookingsApi.extend, { params: { id }, body: { returnAt: times.returnAt } })
      : call(carBookingsApi.change, { params: { id }, body: times });
  });

  // The booking tells, so a change whose answer got lost ends here too.
  const sent = saving.latest;
  const news = booking && sent && isSameTimes(booking, sent) && describeTimes(booking);
  const shouldClose = useIsVisible() && (Boolean(news) || !booking);

  useEffect(() => {
    if (!shouldClose) return;
    if (news) showToast(`Now booked for ${news}`);
    navigation.goBack();
  }, [shouldClose, news, navigation]);

  function choose(times: RentalTimes): void {
    if (saving.pending) return;
    saving.reset();
    setChosen(times);
  }

  return (
    <ChangeCarTimesScreenView
      action={action}
      change={{ ...operator, data: requested && { ...requested, others } }}
      saving={saving}
      onTimes={choose}
      onSave={saving.run}
      onBack={navigation.goBack}
    />
  );
}
