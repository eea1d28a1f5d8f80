import { isDeepStrictEqual } from 'node:util';
import { carActions, type CarBooking } from '@halto/contract';
import type { Context } from '../context';
import { startDeadline } from '../deadline';
import { openAccess, type Access } from '../link/access';
import { OperatorFault } from '../operator/CarshareOperator';
import { refusal, shrugOff } from '../refusals';
import type { BookingRow } from '../tables';
import { addFinalCost, reread } from './follow';
import { storedBooking, type BookingId } from './queries';
import { changesFrom, record } from './record';
import { withTurn, type Turn } from './turns';
import { toBooking } from './view';
import type { Wish } from './wishes';

function isFulfilled({ goal }: Wish, row: BookingRow): boolean {
  return isDeepStrictEqual({ ...row, ...goal }, { ...row });
}

/** Times and doors can go back and forth without our knowing, so those wishes always go out. */
function isRepeat(wish: Wish, row: BookingRow): boolean {
  return ['extend', 'cancel', 'return'].includes(wish.action) && isFulfilled(wish, row);
}

/** After a refusal or a lost reply the operator's state decides, since the wish may be done. */
async function findOut(
  context: Context,
  access: Access,
  turn: Turn,
  wish: Wish,
  fault: OperatorFault,
): Promise<Turn> {
  const current = await reread(context, access, turn).catch((error: unknown) =>
    shrugOff(context, error),
  );
  if (current && isFulfilled(wish, current)) return current;
  if (current && current.status !== turn.status) throw refusal(context, 'action_not_allowed');

  if (fault.kind === 'unavailable')
    throw refusal(context, current ? 'action_failed' : 'outcome_unknown', fault);
  throw refusal(context, fault.kind === 'customerBlocked' ? 'customer_blocked' : wish.whenRefused);
}

async function ask(context: Context, access: Access, turn: Turn, wish: Wish): Promise<Turn> {
  const answer = await access
    .call(caller => wish.send(caller, turn))
    .catch((error: unknown) => {
      if (error instanceof OperatorFault) return error;
      throw error;
    });
  if (answer instanceof OperatorFault) return findOut(context, access, turn, wish, answer);

  if (answer) {
    const current = await record(context, turn, changesFrom(turn, answer, context.clock.now()));
    if (!isFulfilled(wish, current)) throw refusal(context, 'outcome_unknown');
    return current;
  }

  // The operator said yes and no more. Reading brings what else changed, such as the price.
  const done = await record(context, turn, { ...wish.goal, checkedAt: context.clock.now() });
  return (
    (await reread(context, access, done).catch((error: unknown) => shrugOff(context, error))) ??
    done
  );
}

export async function fulfil(
  context: Context,
  bookingId: BookingId,
  wish: Wish,
): Promise<CarBooking> {
  const deadline = startDeadline();

  await withTurn(context, bookingId, deadline, async turn => {
    if (isRepeat(wish, turn)) return;

    const now = context.clock.now();
    const booking = toBooking(context, turn, true);
    if (!booking.linked || !carActions(booking, now).includes(wish.action)) {
      throw refusal(context, 'action_not_allowed');
    }
    wish.check?.(turn);
    const access = await openAccess(context, turn, deadline);

    // Noted first, so that the job finds out what happened if this server dies.
    const cancelAskedAt = wish.action === 'cancel' ? now : turn.cancelAskedAt;
    // What we last knew of the doors must not pass for the operator's word that this wish is done.
    const doors = turn.doors === wish.goal.doors ? null : turn.doors;
    const noted = await record(context, turn, { nextCheckAt: now, cancelAskedAt, doors });

    await addFinalCost(context, access, await ask(context, access, noted, wish));
  });

  return storedBooking(context, bookingId);
}
