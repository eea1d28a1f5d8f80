import { isDeepStrictEqual } from 'node:util';
import {
  cancellationCost,
  carActions,
  chosenTimesProblem,
  returnTimeProblem,
  type CarAction,
  type CarBooking,
  type RentalTimes,
} from '@halto/contract';
import { max } from 'date-fns';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import { OperatorFault, type Caller, type OperatorBooking } from '../operator/CarshareOperator';
import { customRefusal, ignoreOperatorFaults, refusal, type RefusalCode } from '../refusals';
import type { BookingRow } from '../tables';
import { changesFrom, saveChanges, type Changes } from './changes';
import { withLease, type Lease } from './lease';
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
  send(context: Context, caller: Caller, row: BookingRow): Promise<OperatorBooking | null>;
}

function refuseTimes(problem: string | null): void {
  if (problem) throw customRefusal('invalid_times', problem);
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
      if (end <= max([row.returnAt, clock.now()])) refuseTimes('Choose a later return time.');
      refuseTimes(returnTimeProblem({ ...timesOf(row), returnAt }, profile.limits));
    },
    send: ({ operator }, caller, row) =>
      operator.command(caller, row.legId, 'extend', end).then(() => null),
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
      operator.command(caller, row.legId, action, clock.now()).then(() => null),
  };
}

function isDone({ goal }: BookingCommand, row: BookingRow): boolean {
  return isDeepStrictEqual({ ...row, ...goal }, { ...row });
}

/** Times and doors can go back and forth without our knowing, so those commands always go out. */
function isRepeat(command: BookingCommand, row: BookingRow): boolean {
  return ['extend', 'cancel', 'return'].includes(command.action) && isDone(command, row);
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
  if (current && current.status !== lease.status) throw refusal(context, 'action_not_allowed');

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
  const answer = await access
    .call(caller => command.send(context, caller, lease))
    .catch((error: unknown) => {
      if (error instanceof OperatorFault) return error;
      throw error;
    });
  if (answer instanceof OperatorFault)
    return recoverFromFault(context, access, lease, command, answer);

  const now = context.clock.now();
  if (answer) {
    const current = await saveChanges(context, lease, changesFrom(lease, answer, now));
    if (!isDone(command, current)) throw refusal(context, 'outcome_unknown');
    return current;
  }

  // The operator said yes and no more. Reading brings what else changed, such as the price.
  const done = await saveChanges(context, lease, { ...command.goal, checkedAt: now });
  return (await reread(context, access, done).catch(ignoreOperatorFaults(context))) ?? done;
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
      throw refusal(context, 'action_not_allowed');
    }
    command.check?.(context, lease);
    const access = await openAccess(context, lease, deadline);

    // Noted first, so that the job finds out what happened if this server dies.
    const cancelAskedAt = command.action === 'cancel' ? now : lease.cancelAskedAt;
    // What we last knew of the doors must not pass for the operator's word that this is done.
    const doors = lease.doors === command.goal.doors ? null : lease.doors;
    const noted = await saveChanges(context, lease, { nextCheckAt: now, cancelAskedAt, doors });

    await addFinalCost(context, access, await sendCommand(context, access, noted, command));
  });

  return storedBooking(context, bookingId);
}
