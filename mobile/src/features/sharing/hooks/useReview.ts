import {
  carBookingsApi,
  carOffersApi,
  endsBookingAttempt,
  isOpenCarBooking,
  isSameCarPrice,
  linkedAccountsApi,
  needsLink,
  rentalsOverlap,
  t,
  type CarBooking,
  type CarPrice,
} from '@halto/contract';
import { useState } from 'react';
import { refresh, useAction, type ApiError } from '../../../api';
import { showToast } from '../../../components/ui';
import { navigationRef, useAppNavigation } from '../../../navigation';
import { now } from '../../../store';
import { useBookings } from '../services/bookings';
import { bookDraft, bookingMadeFrom, useSavedDrafts, type SavedDraft } from '../services/drafts';
import { isSameChoice, type CarDraft, type Rental } from '../utils/draft';
import { describeBookingStatus } from '../utils/bookingStatus';
import { useLinkFlow } from './useLinkFlow';
import { useOwnPrice } from './useOwnPrice';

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
  link: () => void;
}

/** A price that could not be asked for matters only if it was needed, or the car is gone. */
function problemOf(orderError: ApiError | null, priceError: ApiError | null): ApiError | null {
  if (orderError)
    return orderError.code === 'price_changed' ? (priceError ?? orderError) : orderError;

  return priceError?.code && endsBookingAttempt(priceError.code) ? priceError : null;
}

function overlappingRental(
  draft: CarDraft,
  bookings: CarBooking[],
  sent: SavedDraft[],
): Rental | null {
  const others = [
    ...bookings.filter(booking => isOpenCarBooking(booking, now())),
    ...sent.map(entry => entry.draft).filter(other => !isSameChoice(other, draft)),
  ];
  return others.find(other => rentalsOverlap(other, draft)) ?? null;
}

export function useReview(
  chosen: CarDraft,
  comesFromLinking: boolean,
): Review & { booking: CarBooking | undefined } {
  const navigation = useAppNavigation();
  const openLinkFlow = useLinkFlow();
  const bookings = useBookings().data ?? [];
  const unansweredDrafts = useSavedDrafts().filter(entry => entry.unanswered);
  const sent = unansweredDrafts.find(entry => isSameChoice(entry.draft, chosen));

  // The operator would call a car taken that this very draft has booked.
  const ownPrice = useOwnPrice(chosen, !sent);
  const draft = { ...chosen, price: ownPrice.price };

  const [seenPrice, setSeenPrice] = useState(chosen.price);
  const [justLinked, setJustLinked] = useState(comesFromLinking);
  const [booking, setBooking] = useState<CarBooking>();

  const foundBooking = sent && bookingMadeFrom(sent, bookings);
  if (foundBooking && !booking) setBooking(foundBooking);

  function announce(made: CarBooking): void {
    setBooking(made);
    const hasLeft =
      !navigation.isFocused() && navigationRef.getCurrentRoute()?.name !== 'CarBooking';
    if (hasLeft) showToast(`${made.car.name}: ${describeBookingStatus(made, now()).title}`);
  }

  async function link(): Promise<void> {
    setJustLinked(await openLinkFlow({ draft }));
  }

  async function recover({ code }: ApiError): Promise<void> {
    void refresh(
      carOffersApi.list,
      carOffersApi.nearby,
      carBookingsApi.list,
      linkedAccountsApi.list,
    );

    if (!navigation.isFocused())
      showToast(t('sharing.review.notConfirmed', { car: draft.car.name }));
    else if (code === 'price_changed') await ownPrice.askAgain();
    else if (code && needsLink(code)) await link();
  }

  function book(): Promise<CarBooking> {
    setSeenPrice(draft.price);
    setJustLinked(false);
    return bookDraft(draft, bookings);
  }
  const order = useAction(book, { signedIn: true, onSuccess: announce, onError: recover });

  const formerPrice = isSameCarPrice(seenPrice, draft.price) ? null : seenPrice;
  const refusal = order.error?.code ?? '';
  const isAnswered = needsLink(refusal) ? justLinked : refusal === 'price_changed' && formerPrice;

  return {
    draft,
    formerPrice,
    overlapping: booking ? null : overlappingRental(draft, bookings, unansweredDrafts),
    unanswered: sent !== undefined && !order.pending,
    justLinked,
    problem: isAnswered || order.pending ? null : problemOf(order.error, ownPrice.error),
    waiting: order.pending || ownPrice.pending,
    confirm: order.run,
    link,
    booking,
  };
}
