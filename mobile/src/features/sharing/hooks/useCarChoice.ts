import {
  allowedPickUps,
  carOffersApi,
  fitRentalTimes,
  type Car,
  type CarOffer,
  type CarOffers,
  type CarOperator,
  type RentalTimes,
} from '@halto/contract';
import { useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import { useNow } from '../../../hooks';
import type { SharingRoutes } from '../routes';

export interface CarChoice {
  operator: CarOperator;
  times: RentalTimes;
  offers: Remote<CarOffers>;
  /** The rider's car while it is free. Until they choose one, the cheapest that is. */
  selected: CarOffer | undefined;
  /** The rider's car while it is not free. */
  unavailable?: Car;
  onSelect: (car: Car) => void;
}

/** Null at a station whose cars cannot be booked, and until its operator is known. */
export function useCarChoice(
  operator: CarOperator | null | undefined,
  { stationId, pickUpAt, returnAt }: SharingRoutes['MobilityDetail'],
): CarChoice | null {
  const now = useNow();
  // Fixed, so that the times do not creep forward while the rider compares cars or signs in.
  const [openedAt] = useState(now);
  const [chosen, setChosen] = useState<Car>();

  function fitTimes({ limits }: CarOperator): RentalTimes {
    // A journey reaches the station between two steps, and the car should be ready by then.
    const pickUp = pickUpAt ? allowedPickUps(limits, new Date(pickUpAt)).earliest : openedAt;
    return fitRentalTimes({ pickUpAt: pickUp.toISOString(), returnAt }, limits, now);
  }

  const times = operator ? fitTimes(operator) : null;
  const offers = useApiQuery(carOffersApi.list, times && { query: { stationId, ...times } }, {
    keepPrevious: true,
  });

  const free = offers.data?.cars.filter(offer => offer.price) ?? [];
  const selected = chosen ? free.find(offer => offer.car.id === chosen.id) : free.at(0);
  const unavailable = selected || offers.fetching ? undefined : chosen;

  return operator && times
    ? { operator, times, offers, selected, unavailable, onSelect: setChosen }
    : null;
}
