import {
  allowedPickUps,
  carOffersApi,
  fitRentalTimes,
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
  /** The rider's car while it is free, and otherwise the cheapest that is. */
  selected: CarOffer | undefined;
  onSelect: (carId: string) => void;
}

/** Null at a station whose cars cannot be booked, and until its operator is known. */
export function useCarChoice(
  operator: CarOperator | null | undefined,
  { stationId, pickUpAt, returnAt }: SharingRoutes['MobilityDetail'],
): CarChoice | null {
  const now = useNow();
  // Fixed, so that the times do not creep forward while the rider compares cars or signs in.
  const [openedAt] = useState(now);
  const [carId, setCarId] = useState<string>();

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
  const selected = free.find(offer => offer.car.id === carId) ?? free.at(0);

  return operator && times ? { operator, times, offers, selected, onSelect: setCarId } : null;
}
