import {
  carActions,
  journeysApi,
  routingPreferencesOf,
  t,
  type CarBooking,
  type Place,
  type RoutingPreferences,
} from '@halto/contract';
import { call, useAction, type Action } from '../../../api';
import { confirm } from '../../../components/ui';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { now, usePreferences } from '../../../store';
import { minutesUntil, myLocation, placeAt } from '../../../utils';
import { lateQuestion } from '../utils/questions';

interface Goal {
  station: CarBooking['station'];
  booking?: CarBooking;
}

/** Undefined when it cannot be said, in which case Results tells why. */
async function soonestArrival(
  from: Place,
  to: Place,
  preferences: RoutingPreferences,
): Promise<string | undefined> {
  const modes = preferences.modes.filter(mode => mode !== 'carshare');
  const query = { ...preferences, modes, from: from.id, to: to.id };
  const page = await call(journeysApi.plan, { query }).catch(() => null);

  return page?.journeys
    .concat(page.direct)
    .filter(journey => !journey.cancelled)
    .map(journey => journey.arriveAt)
    .sort((one, other) => Date.parse(one) - Date.parse(other))
    .at(0);
}

/** Searches for a journey to a station, which arrives by the pick-up if one still can. */
export function useWayToStation(): Action<Goal> {
  const navigation = useAppNavigation();
  const pickPlace = usePlacePicker();
  const preferences = routingPreferencesOf(usePreferences());
  const { permission, position, locate } = useLocation();

  async function findStart(): Promise<Place | null> {
    const here = position ?? (permission === 'denied' ? null : await locate());
    // A position can take so long that the rider has gone elsewhere.
    if (!navigation.isFocused()) return null;

    return here ? myLocation(here) : pickPlace({ title: t('sharing.label.from') });
  }

  return useAction(async ({ station, booking }: Goal) => {
    const from = await findStart();
    if (!from) return;

    const search = { from, to: placeAt(station, station.name), withoutSharedCar: true };
    if (!booking || now() >= new Date(booking.pickUpAt))
      return navigation.navigate('Results', search);

    const arriveAt = (await soonestArrival(from, search.to, preferences)) ?? booking.pickUpAt;
    if (!navigation.isFocused()) return;

    const minutes = minutesUntil(arriveAt, booking.pickUpAt);
    if (minutes <= 0)
      return navigation.navigate('Results', { ...search, at: booking.pickUpAt, arriveBy: true });

    const mayMove = booking.linked && carActions(booking, now()).includes('change');
    if (mayMove && (await confirm(lateQuestion(station.name, arriveAt, minutes))))
      navigation.navigate('ChangeCarTimes', { id: booking.id, action: 'change', minutes });
    else navigation.navigate('Results', search);
  });
}
