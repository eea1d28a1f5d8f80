import { addHours, addMinutes, clamp, differenceInMinutes } from 'date-fns';
import type { Context } from '../context';
import type { Access } from '../link/access';
import {
  asFault,
  isFault,
  OperatorFault,
  type FaultKind,
  type OperatorBooking,
} from '../operator/CarshareOperator';
import type { BookingFailure, BookingRow } from '../tables';
import { saveChanges, type Changes } from './changes';
import { objectionTo } from './differences';
import { changesFrom, idChanges } from './following';
import type { Lease } from './lease';
import { traceLostHold, type Trace } from './lostHolds';

// TOMP has no idempotency key, but the offer's id is stored before anything is held, and the
// booking's as soon as it is known. So after any doubtful answer the booking is looked up, and the
// operator's state decides.

// A hold that got no answer may still arrive. It is sent again for a while, and the booking counts
// as not made only once the last one has had ample time.
const RESEND_HOLD_MINUTES = 2;
const GIVE_UP_MINUTES = 4;
// The list of bookings is optional in TOMP, so its failing may be for good.
const WAIT_FOR_LIST_MINUTES = 30;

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

interface Steps extends Record<'hold' | 'commit' | 'giveBack', () => Promise<OperatorBooking>> {
  read(): Promise<OperatorBooking | null>;
  traceHold(): Promise<Trace>;
  objectionTo(booking: OperatorBooking): BookingFailure | null;
}

function isOff({ state }: OperatorBooking): boolean {
  return state === 'cancelled' || state === 'lapsed' || state === 'rejected';
}

/** Throws the error again unless it is the operator's clear no. */
function failureOf(error: unknown): BookingFailure {
  const failure = error instanceof OperatorFault && FAILURES[error.kind];
  if (!failure) throw error;
  return failure;
}

/** Under the offer's id, or else under one of its own. An offer that was taken up may be "gone". */
async function find(steps: Steps): Promise<Trace> {
  const booking = await steps.read();
  if (booking && (booking.reference || !isOff(booking))) return booking;

  const trace = await steps.traceHold();
  return trace === 'none' && booking ? booking : trace;
}

async function hold(steps: Steps, { isRepeat = false } = {}): Promise<Outcome> {
  try {
    return await steps.hold();
  } catch (error) {
    if (isRepeat || isFault(error, 'unavailable')) {
      const found = await find(steps);
      if (typeof found !== 'string') return found;

      const failure = failureOf(error);
      return found === 'unsure' ? 'hold_untraced' : failure;
    }
    return (
      (isFault(error, 'conflict', 'forbidden') ? await steps.read() : null) ?? failureOf(error)
    );
  }
}

async function resume(steps: Steps, minutesOld: number): Promise<Outcome> {
  const found = await find(steps);
  if (typeof found !== 'string') return found;

  if (minutesOld < RESEND_HOLD_MINUTES) return hold(steps, { isRepeat: true });
  if (minutesOld < GIVE_UP_MINUTES) return { state: 'undecided' };
  return found === 'unsure' ? 'hold_untraced' : 'hold_expired';
}

/** Only a booking that is surely gone is a failure: an earlier COMMIT may yet reach one that stays. */
async function giveBack(steps: Steps, reason: BookingFailure): Promise<Outcome> {
  const answer = await steps.giveBack().catch(asFault);
  const booking = answer instanceof OperatorFault ? await steps.read() : answer;
  if (booking && isOff(booking)) return reason;

  // The operator will not take it back, so the rider has this booking and must be told.
  if (booking?.state === 'confirmed' && !isFault(answer, 'unavailable')) return booking;
  throw new OperatorFault('unavailable', 'It has not taken a booking back.');
}

async function commit(steps: Steps): Promise<Outcome> {
  const answer = await steps.commit().catch(asFault);
  const booking = answer instanceof OperatorFault ? await steps.read() : answer;
  if (!booking) return failureOf(answer);
  if (booking !== answer && booking.state === 'held') return giveBack(steps, failureOf(answer));

  const objection = !isOff(booking) && steps.objectionTo(booking);
  return objection ? giveBack(steps, objection) : booking;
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
  if (booking.state === 'started' || booking.state === 'finished') return booking;

  const objection = steps.objectionTo(booking);
  if (objection) return isOff(booking) ? objection : giveBack(steps, objection);
  if (booking.state === 'held') return commit(steps);
  if (booking.state !== 'undecided' || now < decisionDueAt(row)) return booking;

  return giveBack(steps, 'hold_expired').catch((error: unknown): BookingFailure => {
    // Once its time is over it can give the rider no car, even if the operator will not cancel it.
    if (error instanceof OperatorFault && now >= row.returnAt) return 'hold_expired';
    throw error;
  });
}

function stepsFor(context: Context, access: Access, row: BookingRow): Steps {
  const { operator, clock } = context;

  return {
    hold: () => access.call(caller => operator.hold(caller, row.reference)),
    commit: () => access.call(caller => operator.commit(caller, row.reference)),
    giveBack: () => access.call(caller => operator.giveBack(caller, row.reference)),
    read: () => access.call(caller => operator.read(caller, row.reference)),
    traceHold: () =>
      traceLostHold(context, access, row).catch((error: unknown): Trace => {
        const hasWaited = differenceInMinutes(clock.now(), row.createdAt) >= WAIT_FOR_LIST_MINUTES;
        if (error instanceof OperatorFault && hasWaited) return 'unsure';
        throw error;
      }),
    objectionTo: booking =>
      booking.price === null
        ? 'price_changed'
        : objectionTo(row, { ...row, ...changesFrom(context, row, booking) }),
  };
}

/** Takes a `confirming` booking as far as the operator lets it. Throws if the outcome stays unknown. */
export async function confirm(
  context: Context,
  access: Access,
  lease: Lease,
  attempt: 'first' | 'later',
): Promise<Changes> {
  const { clock } = context;
  const steps = stepsFor(context, access, lease);
  const found =
    attempt === 'first'
      ? await hold(steps)
      : await resume(steps, differenceInMinutes(clock.now(), lease.createdAt));

  const ids = typeof found === 'string' ? {} : idChanges(lease, found);
  const row = ids.reference ? await saveChanges(context, lease, ids) : lease;
  const outcome =
    typeof found === 'string'
      ? found
      : await conclude(stepsFor(context, access, row), found, row, clock.now());

  const changes: Changes =
    typeof outcome === 'string'
      ? { status: 'failed', failure: outcome }
      : changesFrom(context, row, outcome);
  return { ...ids, ...changes, refusedAtOnce: attempt === 'first' && changes.status === 'failed' };
}
