import {
  carBookingsApi,
  carOffersApi,
  linkedAccountsApi,
  needsLink,
  regionApi,
  type CarBooking,
} from '@halto/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeyOf, refresh, useAction, type Action, type ApiError } from '../../../api';
import { now } from '../../../store';
import { keepBooking } from '../services/bookings';
import { requireConnection } from '../services/connection';
import { isInDoubt } from '../utils/failureTitle';
import { useLinkFlow } from './useLinkFlow';

interface BookingAction<Input> extends Action<Input> {
  /** What was last asked for. */
  latest: Input | undefined;
  reset: () => void;
}

/**
 * Asks the operator to do something with a booking. Nothing shows as done until it answers.
 * `current` is the booking, if a check of it would show the outcome.
 */
export function useBookingAction<Input>(
  current: CarBooking | undefined,
  send: (input: Input) => Promise<CarBooking>,
): BookingAction<Input> {
  const queryClient = useQueryClient();
  const openLinkFlow = useLinkFlow();
  const [latest, setLatest] = useState<Input>();
  const [failedAt, setFailedAt] = useState<Date>();

  async function keep(booking: CarBooking): Promise<void> {
    // A check that set off earlier would bring the old state back.
    await queryClient.cancelQueries({ queryKey: queryKeyOf(carBookingsApi.read) });
    await keepBooking(booking);
    void refresh(carOffersApi.list, carOffersApi.nearby);
  }

  async function recover({ code }: ApiError): Promise<void> {
    setFailedAt(now());
    // The region brings the server's clock, by which fees and allowed actions change.
    void refresh(carBookingsApi.list, carBookingsApi.read, linkedAccountsApi.list, regionApi.read);
    if (!code || !needsLink(code)) return;

    if (await openLinkFlow({ replacesLink: code === 'other_account' })) action.reset();
  }

  async function sendNow(input: Input): Promise<CarBooking> {
    setLatest(input);
    setFailedAt(undefined);
    await requireConnection();
    return send(input);
  }

  const action = useAction(sendNow, { signedIn: true, onSuccess: keep, onError: recover });

  // Once the operator has been asked again, the booking itself shows what happened.
  const isChecked = current && failedAt && new Date(current.checkedAt) > failedAt;
  const isSettled = action.error && isInDoubt(action.error) && isChecked;
  return { ...action, latest, error: isSettled ? null : action.error };
}
