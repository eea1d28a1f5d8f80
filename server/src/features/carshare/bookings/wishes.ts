import {
  cancellationCost,
  rentalTimesProblem,
  returnTimeProblem,
  type CarAction,
  type RentalTimes,
} from '@halto/contract';
import { max } from 'date-fns';
import type { Context } from '../context';
import type { Caller, OperatorBooking } from '../operator/CarshareOperator';
import { refusal, refusalSaying, type WordedRefusal } from '../refusals';
import type { BookingRow } from '../tables';
import type { Changes } from './record';
import { timesOf } from './view';

/** Something that a rider wants done with a booking. */
export interface Wish {
  action: CarAction;
  /** How the booking reads once it is done. */
  goal: Changes;
  whenRefused: WordedRefusal;
  /** Refuses before the operator is asked. */
  check?(row: BookingRow): void;
  /** Gives the booking where the operator's answer holds it. */
  send(caller: Caller, row: BookingRow): Promise<OperatorBooking | null>;
}

function refuseTimes(problem: string | null): void {
  if (problem) throw refusalSaying('invalid_times', problem);
}

export function toChange({ operator, profile, clock }: Context, times: RentalTimes): Wish {
  return {
    action: 'change',
    goal: {
      status: 'confirmed',
      pickUpAt: new Date(times.pickUpAt),
      returnAt: new Date(times.returnAt),
    },
    whenRefused: 'change_refused',
    check: () => refuseTimes(rentalTimesProblem(times, profile.limits, clock.now())),
    send: (caller, row) => operator.change(caller, row.reference, times),
  };
}

export function toExtend({ operator, profile, clock }: Context, returnAt: string): Wish {
  const end = new Date(returnAt);

  return {
    action: 'extend',
    goal: { returnAt: end, endedAt: null },
    whenRefused: 'change_refused',
    check(row) {
      if (end <= max([row.returnAt, clock.now()])) refuseTimes('Choose a later return time.');
      refuseTimes(returnTimeProblem({ ...timesOf(row), returnAt }, profile.limits));
    },
    send: (caller, row) => operator.command(caller, row.legId, 'extend', end).then(() => null),
  };
}

export function toCancel(context: Context, acceptedFeeCents: number | null): Wish {
  return {
    action: 'cancel',
    goal: { status: 'cancelled' },
    whenRefused: 'action_refused',
    check(row) {
      const cost = cancellationCost({ ...row, ...timesOf(row) }, context.clock.now());
      if (cost && cost.feeCents > (acceptedFeeCents ?? 0)) throw refusal(context, 'fee_changed');
    },
    send: (caller, row) => context.operator.cancel(caller, row.reference),
  };
}

const DOOR_GOALS = {
  unlock: { status: 'started', doors: 'unlocked' },
  lock: { status: 'started', doors: 'locked' },
  return: { status: 'finished' },
} as const;

export function toWorkDoors({ operator, clock }: Context, action: keyof typeof DOOR_GOALS): Wish {
  return {
    action,
    goal: DOOR_GOALS[action],
    whenRefused: 'action_refused',
    send: (caller, row) =>
      operator.command(caller, row.legId, action, clock.now()).then(() => null),
  };
}
