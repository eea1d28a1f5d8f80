import type { CarBooking } from '@halto/contract';
import { useAction } from '../../../api';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { now } from '../../../store';
import { minutesUntil, myLocation, placeAt } from '../../../utils';

/** With less time than this, whatever arrives by the pick-up has already left. */
const LEAST_MINUTES_TO_ARRIVE = 10;

interface Goal {
  station: CarBooking['station'];
  pickUpAt?: string;
}

/** Searches for a journey to a station, which arrives by the pick-up if there is one. */
export function useWayToStation(): { run: (goal: Goal) => void; pending: boolean } {
  const navigation = useAppNavigation();
  const pickPlace = usePlacePicker();
  const { permission, position, locate } = useLocation();

  return useAction(async ({ station, pickUpAt }: Goal) => {
    const here = position ?? (permission === 'denied' ? null : await locate());
    // A position can take so long that the rider has gone elsewhere.
    if (!navigation.isFocused()) return;

    const from = here ? myLocation(here) : await pickPlace({ title: 'From' });
    if (!from) return;

    const hasTime = pickUpAt && minutesUntil(pickUpAt, now()) >= LEAST_MINUTES_TO_ARRIVE;
    const when = hasTime ? { at: pickUpAt, arriveBy: true } : {};
    const to = placeAt(station, station.name);
    navigation.navigate('Results', { from, to, ...when, withoutSharedCar: true });
  });
}
