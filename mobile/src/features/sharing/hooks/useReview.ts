import {
  carBookingsApi,
  carOffersApi,
  endsBookingAttempt,
  isOpenCarBooking,
  isSameCarPrice,
  linkedAccountsApi,
  needsLink,
  type CarBooking,
  type CarPrice,
} from '@halto/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { call, queryKeyOf, refresh, toApiError, useAction, type ApiError } from '../../../api';
import { now } from '../../../store';
import { useBookings } from '../services/bookings';
import { bookDraft, bookingMadeFrom, useSavedDrafts } from '../services/drafts';
import { choiceOf, isSameChoice, overlaps, type CarDraft, type Rental } from '../utils/draft';
import { useLinkFlow } from './useLinkFlow';

export interface Review {
  /** With the customer's own price, once the operator has named it. */
  draft: CarDraft;
  /** What the rider saw before, if the price is another now. */
  formerPrice: CarPrice | null;
  /** A booking, or one that may exist, for the same hours. */
  overlapping: Rental | null;
  /** The order went out, and nobody knows yet whether it booked the car. */
  unanswered: boolean;
  justLinked: boolean;
  problem: ApiError | null;
  waiting: boolean;
  confirm: () => void;
}

/** Asked once and then only on demand, so the price never changes under the rider's thumb. */
function useOwnPrice(draft: CarDraft, enabled: boolean): UseQueryResult<CarPrice> {
  const request = { query: choiceOf(draft) };

  return useQuery({
    queryKey: queryKeyOf(carOffersApi.quote, request),
    queryFn: async () => (await call(carOffersApi.quote, request)).price,
    enabled,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

export function useReview(chosen: CarDraft): Review & { booking: CarBooking | undefined } {
  const openLinkFlow = useLinkFlow();
  const bookings = useBookings().data ?? [];
  const unansweredDrafts = useSavedDrafts().filter(entry => entry.unanswered);
  const sent = unansweredDrafts.find(entry => isSameChoice(entry.draft, chosen));

  // The operator would call a car taken that this very draft has booked.
  const [mayAskPrice] = useState(!sent);
  const ownPrice = useOwnPrice(chosen, mayAskPrice);
  const draft = { ...chosen, price: ownPrice.data ?? chosen.price };

  const [seenPrice, setSeenPrice] = useState(chosen.price);
  const [justLinked, setJustLinked] = useState(false);
  const [booking, setBooking] = useState<CarBooking>();

  const foundBooking = sent && bookingMadeFrom(sent, bookings);
  if (foundBooking && !booking) setBooking(foundBooking);

  async function recover({ code }: ApiError): Promise<void> {
    void refresh(carOffersApi.list, carBookingsApi.list, linkedAccountsApi.list);

    if (code === 'price_changed') await ownPrice.refetch();
    else if (code && needsLink(code)) setJustLinked(await openLinkFlow({ draft }));
  }

  function book(): Promise<CarBooking> {
    setSeenPrice(draft.price);
    setJustLinked(false);
    return bookDraft(draft, bookings);
  }
  const order = useAction(book, { signedIn: true, onSuccess: setBooking, onError: recover });

  const formerPrice = isSameCarPrice(seenPrice, draft.price) ? null : seenPrice;
  const others = [
    ...bookings.filter(booking => isOpenCarBooking(booking, now())),
    ...unansweredDrafts.map(entry => entry.draft),
  ];
  const isAnswered = justLinked || (formerPrice !== null && order.error?.code === 'price_changed');

  return {
    draft,
    formerPrice,
    overlapping:
      others.find(other => overlaps(other, draft) && !isSameChoice(other, draft)) ?? null,
    unanswered: sent !== undefined && !order.pending,
    justLinked,
    problem: isAnswered || order.pending ? null : problemOf(order.error, ownPrice.error),
    waiting: order.pending || ownPrice.isFetching,
    confirm: order.run,
    booking,
  };
}

/** A price that could not be asked for matters only if it was needed, or the car is gone. */
function problemOf(orderError: ApiError | null, priceFault: Error | null): ApiError | null {
  const priceError = priceFault && toApiError(priceFault);
  if (orderError)
    return orderError.code === 'price_changed' ? (priceError ?? orderError) : orderError;

  return priceError?.code && endsBookingAttempt(priceError.code) ? priceError : null;
}
