import { currentLanguage, type RentalTimes } from '@halto/contract';
import { z } from 'zod';
import type { CarshareSettings } from '../../../../settings/carshare';
import {
  isFault,
  type Caller,
  type Instructions,
  type LegCommand,
  type OperatorBooking,
  type OperatorBookings,
  type Rental,
} from '../CarshareOperator';
import { createTompClient, type TompClient } from './client';
import { journalSchema, toFinalCost } from './fares';
import { detail, readableItems } from './fields';
import { instructionsSchema, toInstructions } from './instructions';
import {
  bookingSchema,
  currencyOf,
  planningRequest,
  planningSchema,
  toCarOptions,
  toOperatorBooking,
  type PlannedOption,
} from './messages';
import { hasReport, sendReport } from './support';

const LEG_EVENTS: Record<LegCommand, string> = {
  extend: 'TIME_EXTEND',
  unlock: 'SET_IN_USE',
  lock: 'PAUSE',
  return: 'FINISH',
};

interface Tomp {
  send: TompClient;
  /** For amounts that name none: the one that the operator last offered in, or else the region's. */
  currency: string | undefined;
}

function bookingPath(reference: string): string {
  return `/bookings/${encodeURIComponent(reference)}`;
}

async function plan(
  tomp: Tomp,
  caller: Parameters<TompClient>[0],
  path: string,
  rental: Rental,
): Promise<PlannedOption[]> {
  const body = planningRequest(rental);
  const planning = await tomp.send(caller, { method: 'POST', path, body, answer: planningSchema });

  tomp.currency = currencyOf(planning) ?? tomp.currency;
  return toCarOptions(planning, rental, tomp.currency);
}

async function read(
  { send, currency }: Tomp,
  caller: Caller,
  reference: string,
): Promise<OperatorBooking | null> {
  try {
    const path = bookingPath(reference);
    const booking = await send(caller, { method: 'GET', path, answer: bookingSchema });
    // An offer that nobody has taken up is no booking.
    return booking.state === 'NEW' ? null : toOperatorBooking(booking, currency);
  } catch (error) {
    if (isFault(error, 'notFound')) return null;
    if (isFault(error, 'gone')) return { state: 'lapsed' };
    throw error;
  }
}

async function list(
  { send, currency }: Tomp,
  caller: Caller,
  { pickUpAt, returnAt }: RentalTimes,
): Promise<OperatorBooking[] | null> {
  try {
    const path = `/bookings?${new URLSearchParams({ 'min-time': pickUpAt, 'max-time': returnAt })}`;
    const bookings = await send(caller, {
      method: 'GET',
      path,
      answer: readableItems(bookingSchema),
    });
    // It may list the bookings of all our riders.
    return bookings
      .filter(
        ({ state, customer }) =>
          state !== 'NEW' && (!customer || customer.id === caller.externalId),
      )
      .map(booking => toOperatorBooking(booking, currency));
  } catch (error) {
    if (isFault(error, 'notFound', 'unsupported', 'invalid', 'forbidden')) return null;
    throw error;
  }
}

const wholeBookingSchema = z.looseObject({ legs: z.array(z.looseObject({})).nullish() });

/** PUT replaces the whole booking, so the operator's own copy goes back with the new times. */
async function change(
  { send, currency }: Tomp,
  caller: Caller,
  reference: string,
  times: RentalTimes,
): Promise<OperatorBooking> {
  const path = bookingPath(reference);
  const booking = await send(caller, { method: 'GET', path, answer: wholeBookingSchema });

  const moved = { departureTime: times.pickUpAt, arrivalTime: times.returnAt };
  const body = { ...booking, ...moved, legs: booking.legs?.map(leg => ({ ...leg, ...moved })) };
  const changed = await send(caller, { method: 'PUT', path, body, answer: bookingSchema });
  return toOperatorBooking(changed, currency);
}

async function sendLegEvent(
  { send }: Tomp,
  caller: Caller,
  legId: string,
  body: object,
): Promise<Instructions> {
  const path = `/legs/${encodeURIComponent(legId)}/events`;
  const leg = await send(caller, {
    method: 'POST',
    path,
    body,
    answer: detail(instructionsSchema),
  });
  return leg ? toInstructions([leg]) : {};
}

/** Offers and bookings, over TOMP-API 1.6.1. */
export function tompBookings(
  settings: CarshareSettings['tomp'],
  regionCurrency?: string,
): OperatorBookings {
  const send = createTompClient(settings);
  const tomp: Tomp = { send, currency: regionCurrency };

  async function post(caller: Caller, path: string, body: object): Promise<OperatorBooking> {
    const booking = await send(caller, { method: 'POST', path, body, answer: bookingSchema });
    return toOperatorBooking(booking, tomp.currency);
  }
  const operate =
    (operation: string, origin = 'END_USER'): OperatorBookings['commit'] =>
    (caller, reference) =>
      post(caller, `${bookingPath(reference)}/events`, { operation, origin });

  return {
    inquire: (rental, deadline) =>
      plan(tomp, { language: currentLanguage(), deadline }, '/planning/inquiries', rental),
    async offer(caller, rental) {
      const options = await plan(tomp, caller, '/planning/offers', rental);
      return options.flatMap(({ reference, ...option }) =>
        reference ? { ...option, reference } : [],
      );
    },
    hold: (caller, id) => post(caller, '/bookings', { id, customer: { id: caller.externalId } }),
    commit: operate('COMMIT'),
    cancel: operate('CANCEL'),
    giveBack: operate('CANCEL', 'MP'),
    read: (caller, reference) => read(tomp, caller, reference),
    list: (caller, times) => list(tomp, caller, times),
    change: (caller, reference, times) => change(tomp, caller, reference, times),
    command: (caller, legId, command, time) =>
      sendLegEvent(tomp, caller, legId, { event: LEG_EVENTS[command], time }),
    report: (caller, report) => sendReport(send, caller, report),
    hasReport: (caller, report) => hasReport(send, caller, report),
    async finalCost(caller, legId) {
      const path = `/payment/journal-entry?id=${encodeURIComponent(legId)}`;
      const journal = await send(caller, { method: 'GET', path, answer: journalSchema });
      return toFinalCost(journal, tomp.currency);
    },
  };
}
