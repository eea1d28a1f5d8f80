import { isSameCarPrice } from '@halto/contract';
import { addHours, addMinutes, clamp, differenceInMinutes, isEqual } from 'date-fns';
import type { Context } from '../context';
import type { Access } from '../link/access';
import {
  isFault,
  OperatorFault,
  type FaultKind,
  type OperatorBooking,
} from '../operator/CarshareOperator';
import type { BookingFailure, BookingRow } from '../tables';
import { changesFrom, type Changes } from './changes';

// TOMP has no idempotency key, but the offer's id is stored before anything is held. So after
// any doubtful answer the booking is read, and the operator's state decides.

// A hold that got no answer may still arrive. It is sent again for a while, and the booking counts
// as not made only once the last one has had ample time.
const RESEND_HOLD_MINUTES = 2;
const GIVE_UP_MINUTES = 4;

// An operator has until the pick-up to decide on a booking, within these bounds.
const LEAST_MINUTES_TO_DECIDE = 15;
const MOST_HOURS_TO_DECIDE = 24;

const FAILURES: Partial<Record<FaultKind, BookingFailure>> = {
  conflict: 'car_taken',
  notFound: 'hold_expired',
  gone: 'hold_expired',
  customerBlocked: 'customer_blocked',
  invalid: 'booking_rejected',
  forbidden: 'booking_rejected',
};

type Outcome = OperatorBooking | BookingFailure;

interface Steps extends Record<'hold' | 'commit' | 'cancel', () => Promise<OperatorBooking>> {
  read(): Promise<OperatorBooking | null>;
}

/** Throws the error again unless it is the operator's clear no. */
function failureOf(error: unknown): BookingFailure {
  const failure = error instanceof OperatorFault && FAILURES[error.kind];
  if (!failure) throw error;
  return failure;
}

async function hold(steps: Steps): Promise<Outcome> {
  try {
    return await steps.hold();
  } catch (error) {
    const mayExist = isFault(error, 'unavailable', 'conflict', 'forbidden');
    return (mayExist ? await steps.read() : null) ?? failureOf(error);
  }
}

/** Only a hold that is surely gone is a failure: an earlier COMMIT may yet reach one that stays. */
async function release(steps: Steps, reason: BookingFailure): Promise<BookingFailure> {
  await steps.cancel();
  return reason;
}

async function commit(steps: Steps): Promise<Outcome> {
  try {
    return await steps.commit();
  } catch (error) {
    if (!(error instanceof OperatorFault)) throw error;

    const booking = await steps.read();
    return booking?.state === 'held'
      ? release(steps, failureOf(error))
      : (booking ?? failureOf(error));
  }
}

async function resume(steps: Steps, minutesOld: number): Promise<Outcome> {
  const booking = await steps.read();
  if (booking) return booking;

  if (minutesOld < RESEND_HOLD_MINUTES) return hold(steps);
  return minutesOld < GIVE_UP_MINUTES ? { state: 'undecided' } : 'hold_expired';
}

/** Why a hold is not what the rider agreed to, if it is not. */
function objectionTo(held: OperatorBooking, row: BookingRow): BookingFailure | null {
  const { pickUpAt = row.pickUpAt, returnAt = row.returnAt, price = row.price } = held;

  if (!isEqual(pickUpAt, row.pickUpAt) || !isEqual(returnAt, row.returnAt))
    return 'booking_rejected';
  return isSameCarPrice(price, row.price) ? null : 'price_changed';
}

function decisionDueAt({ pickUpAt, createdAt }: BookingRow): Date {
  return clamp(pickUpAt, {
    start: addMinutes(createdAt, LEAST_MINUTES_TO_DECIDE),
    end: addHours(createdAt, MOST_HOURS_TO_DECIDE),
  });
}

async function conclude(
  steps: Steps,
  booking: OperatorBooking,
  row: BookingRow,
  now: Date,
): Promise<Outcome> {
  if (booking.state === 'held') {
    const objection = objectionTo(booking, row);
    return objection ? release(steps, objection) : commit(steps);
  }
  if (booking.state !== 'undecided' || now < decisionDueAt(row)) return booking;

  return release(steps, 'hold_expired').catch((error: unknown): BookingFailure => {
    // Once its time is over it can give the rider no car, even if the operator will not cancel it.
    if (error instanceof OperatorFault && now >= row.returnAt) return 'hold_expired';
    throw error;
  });
}

/** Takes a `confirming` booking as far as the operator lets it. Throws if the outcome stays unknown. */
export async function confirm(
  context: Context,
  access: Access,
  row: BookingRow,
  attempt: 'first' | 'later',
): Promise<Changes> {
  const { operator, clock } = context;
  const steps: Steps = {
    hold: () => access.call(caller => operator.hold(caller, row.reference)),
    commit: () => access.call(caller => operator.commit(caller, row.reference)),
    cancel: () => access.call(caller => operator.cancel(caller, row.reference)),
    read: () => access.call(caller => operator.read(caller, row.reference)),
  };

  const found =
    attempt === 'first'
      ? await hold(steps)
      : await resume(steps, differenceInMinutes(clock.now(), row.createdAt));
  const outcome =
    typeof found === 'string' ? found : await conclude(steps, found, row, clock.now());

  const changes: Changes =
    typeof outcome === 'string'
      ? { status: 'failed', failure: outcome }
      : changesFrom(row, outcome, clock.now());
  return { ...changes, refusedAtOnce: attempt === 'first' && changes.status === 'failed' };
}
