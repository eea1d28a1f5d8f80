import { isDeepStrictEqual } from 'node:util';
import {
  cancellationCost,
  carActions,
  chosenTimesProblem,
  returnTimeProblem,
  t,
  type CarAction,
  type CarBooking,
  type RentalTimes,
} from '@halto/contract';
import { max } from 'date-fns';
import { and, ne } from 'drizzle-orm';
import { ApiError } from '../../../errors';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import {
  asFault,
  OperatorFault,
  type Caller,
  type Instructions,
  type OperatorBooking,
} from '../operator/CarshareOperator';
import {
  customRefusal,
  ignoreOperatorFaults,
  refusal,
  refuseTimes,
  type RefusalCode,
} from '../refusals';
import { carBookings, type BookingRow } from '../tables';
import { saveChanges, type Changes } from './changes';
import { addInstructions, changesFrom } from './following';
import { holdsLease, withLease, type Lease } from './lease';
import { storedBooking, timesOf, toBooking, type BookingId } from './queries';
import { addFinalCost, reread } from './reconcile';

/** Something that a rider wants done with a booking. */
export interface BookingCommand {
  action: CarAction;
  /** How the booking reads once it is done. */
  goal: Changes;
  whenRefused: RefusalCode;
  /** Refuses before the operator is asked. */
  check?(context: Context, row: BookingRow): void;
  /** Gives the booking where the operator's answer holds it. */
  send(context: Context, caller: Caller, row: BookingRow): Promise<OperatorBooking | Instructions>;
}

export function changeCommand(times: RentalTimes): BookingCommand {
  return {
    action: 'change',
    goal: {
      status: 'confirmed',
      pickUpAt: new Date(times.pickUpAt),
      returnAt: new Date(times.returnAt),
    },
    whenRefused: 'change_refused',
    check: ({ profile, clock }) =>
      refuseTimes(chosenTimesProblem(times, profile.limits, clock.now())),
    send: ({ operator }, caller, row) => operator.change(caller, row.reference, times),
  };
}

export function extendCommand(returnAt: string): BookingCommand {
  const end = new Date(returnAt);

  return {
    action: 'extend',
    goal: { returnAt: end, endedAt: null },
    whenRefused: 'change_refused',
    check({ profile, clock }, row) {
      if (end <= max([row.returnAt, clock.now()])) refuseTimes(t('carBooking.times.notLater'));
      refuseTimes(returnTimeProblem({ ...timesOf(row), returnAt }, profile.limits));
    },
    send: ({ operator }, caller, row) => operator.command(caller, row.legId, 'extend', end),
  };
}

export function cancelCommand(acceptedFeeCents: number | null): BookingCommand {
  return {
    action: 'cancel',
    goal: { status: 'cancelled' },
    whenRefused: 'action_refused',
    check(context, row) {
      const cost = cancellationCost({ ...row, ...timesOf(row) }, context.clock.now());
      if (cost && cost.feeCents > (acceptedFeeCents ?? 0)) throw refusal(context, 'fee_changed');
    },
    send: ({ operator }, caller, row) => operator.cancel(caller, row.reference),
  };
}

const DOOR_GOALS = {
  unlock: { status: 'started', doors: 'unlocked' },
  lock: { status: 'started', doors: 'locked' },
  return: { status: 'finished' },
} as const;

export function doorCommand(action: keyof typeof DOOR_GOALS): BookingCommand {
  return {
    action,
    goal: DOOR_GOALS[action],
    whenRefused: 'action_refused',
    send: ({ operator, clock }, caller, row) =>
      operator.command(caller, row.legId, action, clock.now()),
  };
}

function isDone({ goal }: BookingCommand, row: BookingRow): boolean {
  return isDeepStrictEqual({ ...row, ...goal }, { ...row });
}

/** Times and doors can go back and forth without our knowing, so those commands always go out. */
function isRepeat(command: BookingCommand, row: BookingRow): boolean {
  return ['extend', 'cancel', 'return'].includes(command.action) && isDone(command, row);
}

function notAllowed(context: Context, { status }: BookingRow): ApiError {
  return status === 'cancelled'
    ? customRefusal('action_not_allowed', t('carBooking.alreadyCancelled'))
    : refusal(context, 'action_not_allowed');
}

/** After a refusal or a lost reply the operator's state decides, since the command may be done. */
async function recoverFromFault(
  context: Context,
  access: Access,
  lease: Lease,
  command: BookingCommand,
  fault: OperatorFault,
): Promise<Lease> {
  const current = await reread(context, access, lease).catch(ignoreOperatorFaults(context));
  if (current && isDone(command, current)) return current;
  if (current && current.status !== lease.status) throw notAllowed(context, current);

  if (fault.kind === 'unavailable')
    throw refusal(context, current ? 'action_failed' : 'outcome_unknown', fault);
  if (fault.kind === 'customerBlocked') throw refusal(context, 'customer_blocked');
  throw refusal(context, command.whenRefused);
}

async function sendCommand(
  context: Context,
  access: Access,
  lease: Lease,
  command: BookingCommand,
): Promise<Lease> {
  const answer = await access.call(caller => command.send(context, caller, lease)).catch(asFault);
  if (answer instanceof OperatorFault)
    return recoverFromFault(context, access, lease, command, answer);

  if ('state' in answer) {
    const current = await saveChanges(context, lease, changesFrom(context, lease, answer));
    if (!isDone(command, current)) throw refusal(context, 'outcome_unknown');
    return current;
  }

  // The operator said yes and no more. Reading brings what else changed, such as the price.
  const done = await saveChanges(context, lease, {
    ...command.goal,
    ...addInstructions(context, lease, answer),
    checkedAt: context.clock.now(),
  });
  return (await reread(context, access, done).catch(ignoreOperatorFaults(context))) ?? done;
}

/** Noted first, so that the job finds out what happened if this server dies. */
function noteRequest(
  context: Context,
  lease: Lease,
  { action, goal }: BookingCommand,
): Promise<Lease> {
  const now = context.clock.now();
  const { pickUpAt, returnAt } = timesOf({ ...lease, ...goal });

  return saveChanges(context, lease, {
    nextCheckAt: now,
    operatorChanges: [],
    ...(action === 'cancel' && { cancelAskedAt: now }),
    ...(goal.returnAt && { askedTimes: { pickUpAt, returnAt } }),
    // What we last knew of the doors must not pass for the operator's word that this is done.
    ...(lease.doors === goal.doors && { doors: null }),
  });
}

/** A request to cancel that came to nothing must not pass off a later cancellation as the rider's. */
async function forgetFailedCancel({ db }: Context, lease: Lease, error: unknown): Promise<void> {
  const fault = error instanceof ApiError ? error.cause : error;
  if (fault instanceof OperatorFault && fault.replyLost) return;

  await db
    .update(carBookings)
    .set({ cancelAskedAt: null })
    .where(and(holdsLease(lease), ne(carBookings.status, 'cancelled')));
}

export async function executeCommand(
  context: Context,
  bookingId: BookingId,
  command: BookingCommand,
): Promise<CarBooking> {
  const deadline = startDeadline();

  await withLease(context, bookingId, deadline, async lease => {
    if (isRepeat(command, lease)) return;

    const now = context.clock.now();
    const booking = toBooking(context, lease, true);
    if (!booking.linked || !carActions(booking, now).includes(command.action)) {
      throw notAllowed(context, lease);
    }
    command.check?.(context, lease);
    const access = await openAccess(context, lease, deadline);

    const noted = await noteRequest(context, { ...lease, riderWaits: true }, command);
    const done = await sendCommand(context, access, noted, command).catch(
      async (error: unknown) => {
        if (command.action === 'cancel' && !lease.cancelAskedAt)
          await forgetFailedCancel(context, lease, error);
        throw error;
      },
    );
    await addFinalCost(context, access, done);
  });

  return storedBooking(context, bookingId);
}
