import { carBookingsApi, isOpenCarBooking, type CarBooking } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, queryKeyOf, useRemote, type Remote } from '../../../api';
import { useIsVisible } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { now, useUser } from '../../../store';
import { keepBooking, useBookings } from '../services/bookings';

const WHILE_CONFIRMING_MS = 3000;
const WHILE_UNSETTLED_MS = 30_000;

function checkInterval(booking: CarBooking): number | undefined {
  if (booking.status === 'confirming') return WHILE_CONFIRMING_MS;

  const awaitsCost = booking.status === 'finished' && !booking.finalCost;
  return awaitsCost || isOpenCarBooking(booking, now()) ? WHILE_UNSETTLED_MS : undefined;
}

/** The phone's copy of a booking, checked with the operator while its screen is visible. */
export function useBooking(id: string): Remote<CarBooking> {
  const bookings = useBookings();
  const booking = bookings.data?.find(candidate => candidate.id === id);
  const isSignedIn = useUser() !== null;
  const request = { params: { id } };

  const check = useRemote(
    useQuery({
      queryKey: queryKeyOf(carBookingsApi.read, request),
      queryFn: ({ signal }) => call(carBookingsApi.read, request, signal).then(keepBooking),
      enabled: useIsVisible() && isSignedIn && booking !== undefined,
      staleTime: 0,
      refetchInterval: () => booking && checkInterval(booking),
    }),
  );

  return { ...check, data: booking, error: bookings.error ?? check.error };
}

/** For a screen that makes no sense without its booking, and so closes once the phone forgets it. */
export function useHeldBooking(id: string): CarBooking | undefined {
  const navigation = useAppNavigation();
  const booking = useBooking(id).data;
  const shouldClose = useIsVisible() && !booking;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return booking;
}
