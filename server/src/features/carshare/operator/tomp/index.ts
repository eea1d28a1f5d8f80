import type { RentalTimes } from '@halto/contract';
import { z } from 'zod';
import type { CarshareSettings } from '../../../../settings/carshare';
import {
  isFault,
  type BookableOption,
  type Caller,
  type CarOption,
  type LegCommand,
  type OperatorBooking,
  type OperatorBookings,
  type Rental,
} from '../CarshareOperator';
import { createTompClient, type TompClient } from './client';
import { journalSchema } from './fares';
import {
  bookingSchema,
  planningRequest,
  planningSchema,
  toCarOption,
  toOperatorBooking,
} from './messages';

const LEG_EVENTS: Record<LegCommand, string> = {
  extend: 'TIME_EXTEND',
  unlock: 'SET_IN_USE',
  lock: 'PAUSE',
  return: 'FINISH',
};

function bookingPath(reference: string): string {
  return `/bookings/${encodeURIComponent(reference)}`;
}

async function inquire(
  send: TompClient,
  rental: Rental,
  deadline: AbortSignal,
): Promise<CarOption[]> {
  const { options } = await send(
    { deadline },
    {
      method: 'POST',
      path: '/planning/inquiries',
      body: planningRequest(rental),
      answer: planningSchema,
    },
  );
  return options.flatMap(option => toCarOption(option, rental) ?? []);
}

async function offer(send: TompClient, caller: Caller, rental: Rental): Promise<BookableOption[]> {
  const body = planningRequest(rental);
  const { options } = await send(caller, {
    method: 'POST',
    path: '/planning/offers',
    body,
    answer: planningSchema,
  });

  return options.flatMap(option => {
    const carOption = toCarOption(option, rental);
    return carOption && option.id ? { ...carOption, reference: option.id } : [];
  });
}

async function read(
  send: TompClient,
  caller: Caller,
  reference: string,
): Promise<OperatorBooking | null> {
  try {
    const booking = await send(caller, {
      method: 'GET',
      path: bookingPath(reference),
      answer: bookingSchema,
    });
    // An offer that nobody has taken up is no booking.
    return booking.state === 'NEW' ? null : toOperatorBooking(booking);
  } catch (error) {
    if (isFault(error, 'notFound')) return null;
    if (isFault(error, 'gone')) return { state: 'lapsed' };
    throw error;
  }
}

const wholeBookingSchema = z.looseObject({ legs: z.array(z.looseObject({})).nullish() });

/** PUT replaces the whole booking, so the operator's own copy goes back with the new times. */
async function change(
  send: TompClient,
  caller: Caller,
  reference: string,
  times: RentalTimes,
): Promise<OperatorBooking> {
  const path = bookingPath(reference);
  const booking = await send(caller, { method: 'GET', path, answer: wholeBookingSchema });

  const moved = { departureTime: times.pickUpAt, arrivalTime: times.returnAt };
  const body = { ...booking, ...moved, legs: booking.legs?.map(leg => ({ ...leg, ...moved })) };
  return toOperatorBooking(
    await send(caller, { method: 'PUT', path, body, answer: bookingSchema }),
  );
}

/** Offers and bookings, over TOMP-API 1.6.1. */
export function tompBookings(settings: CarshareSettings['tomp']): OperatorBookings {
  const send = createTompClient(settings);

  const post = (caller: Caller, path: string, body: object): Promise<OperatorBooking> =>
    send(caller, { method: 'POST', path, body, answer: bookingSchema }).then(toOperatorBooking);
  const operate =
    (operation: string): OperatorBookings['commit'] =>
    (caller, reference) =>
      post(caller, `${bookingPath(reference)}/events`, { operation, origin: 'END_USER' });

  return {
    inquire: (rental, deadline) => inquire(send, rental, deadline),
    offer: (caller, rental) => offer(send, caller, rental),
    hold: (caller, id) => post(caller, '/bookings', { id, customer: { id: caller.externalId } }),
    commit: operate('COMMIT'),
    cancel: operate('CANCEL'),
    read: (caller, reference) => read(send, caller, reference),
    change: (caller, reference, times) => change(send, caller, reference, times),

    async command(caller, legId, command, time) {
      const path = `/legs/${encodeURIComponent(legId)}/events`;
      const body = { event: LEG_EVENTS[command], time };
      await send(caller, { method: 'POST', path, body, answer: z.unknown() });
    },

    finalCost(caller, legId) {
      const path = `/payment/journal-entry?id=${encodeURIComponent(legId)}`;
      return send(caller, { method: 'GET', path, answer: journalSchema });
    },
  };
}
