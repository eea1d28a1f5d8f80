import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { DEADLINE_MS } from '../deadline';
import { OperatorFault } from '../operator/CarshareOperator';
import { carBookings, type BookingRow } from '../tables';
import { bookingWith, storedBooking, type BookingId } from './queries';

// One request or job at a time, on any server, talks to the operator about a booking. Its turn is
// written on the row, so it holds no connection meanwhile, and runs out if its server dies.

const TURN_MS = DEADLINE_MS + 5000;
const FIRST_PAUSE_MS = 20;
const LONGEST_PAUSE_MS = 250;

/** A booking's row, in the hands of whoever's turn it is. */
export type Turn = BookingRow & { turnId: string };

export function newTurn(now: Date): { turnId: string; turnEndsAt: Date } {
  return { turnId: crypto.randomUUID(), turnEndsAt: addMilliseconds(now, TURN_MS) };
}

export function isStillHeld({ id, turnId }: Turn): SQL | undefined {
  return and(eq(carBookings.id, id), eq(carBookings.turnId, turnId));
}

export async function endTurn({ db }: Context, turn: Turn): Promise<void> {
  await db.update(carBookings).set({ turnEndsAt: null }).where(isStillHeld(turn));
}

async function awaitTurn(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
): Promise<Turn> {
  for (let pause = FIRST_PAUSE_MS; !deadline.aborted; pause *= 2) {
    const now = context.clock.now();
    const turn = newTurn(now);
    const [row] = await context.db
      .update(carBookings)
      .set(turn)
      .where(
        and(
          bookingWith(bookingId),
          or(isNull(carBookings.turnEndsAt), lte(carBookings.turnEndsAt, now)),
        ),
      )
      .returning();
    if (row) return { ...row, ...turn };

    // Refuses if there is no such booking to wait for.
    await storedBooking(context, bookingId);
    await sleep(Math.min(pause, LONGEST_PAUSE_MS));
  }
  throw new OperatorFault('unavailable', 'An earlier call about the booking is still under way.');
}

export async function withTurn<Result>(
  context: Context,
  bookingId: BookingId,
  deadline: AbortSignal,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  const turn = await awaitTurn(context, bookingId, deadline);
  return work(turn).finally(() => endTurn(context, turn));
}
