import {
  deletionApi,
  isCarBookingUnderWay,
  monthAt,
  t,
  type DeletionPreview,
  type Month,
  type Subscription,
} from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type Customer } from '../../db/tables';
import { ApiError } from '../../errors';
import type { Feature, Services } from '../../feature';
import type { Auth } from '../auth';
import type { Carshare } from '../carshare';
import type { CheckIn } from '../checkin';
import type { Payments } from '../payments';
import type { Subscriptions } from '../subscriptions';
import type { TaxiBus } from '../taxibus';
import type { Tickets } from '../tickets';

interface DeletionDeps extends Services {
  auth: Auth;
  carshare: Carshare;
  checkIn: CheckIn;
  payments: Payments;
  subscriptions: Subscriptions;
  taxiBus: TaxiBus;
  tickets: Tickets;
}

function monthsAtStake(
  subscription: Subscription | null,
  currentMonth: Month,
): DeletionPreview['monthlyTicket'] {
  if (!subscription) return null;

  const { status, tickets, refundMonth } = subscription;
  if (status === 'ended' && !refundMonth) return null;

  const paidMonths = tickets.map(ticket => ticket.month);
  return {
    lostMonth: paidMonths.includes(currentMonth) ? currentMonth : null,
    refundMonth: paidMonths.find(month => month > currentMonth) ?? refundMonth,
  };
}

async function previewDeletion(deps: DeletionDeps, userId: string): Promise<DeletionPreview> {
  const [validTickets, subscription, carBookings, taxiBusBookings, checkIn] = await Promise.all([
    deps.tickets.countUsable(userId),
    deps.subscriptions.read(userId),
    deps.carshare.openBookingsOf(userId),
    deps.taxiBus.countOpen(userId),
    deps.checkIn.readOpen(userId),
  ]);

  const currentMonth = monthAt(deps.clock.now(), deps.region.timeZone);
  const monthlyTicket = monthsAtStake(subscription, currentMonth);
  return { validTickets, monthlyTicket, carBookings, taxiBusBookings, checkIn };
}

async function refuseWhileCarIsOut(
  { carshare, clock }: DeletionDeps,
  userId: string,
): Promise<void> {
  const bookings = await carshare.openBookingsOf(userId);

  if (bookings.some(booking => isCarBookingUnderWay(booking, clock.now()))) {
    throw new ApiError(409, 'booking_under_way', t('deletion.refusal.carUnderWay'));
  }
}

/**
 * Each feature first takes the lock that its purchases or bookings take, so one under way is either
 * dealt with here or finds no account. They need the user's row while they hold those locks, so it
 * is locked after them. That lock then keeps a new charge from slipping past the ledger's turn.
 */
async function forgetCustomer(
  deps: DeletionDeps,
  tx: Queryable,
  { id, email }: Customer,
): Promise<void> {
  await deps.carshare.closeAccount(tx, id);
  await deps.taxiBus.forget(tx, id);
  await deps.checkIn.forget(tx, id);
  await deps.tickets.forget(tx, id);
  await deps.subscriptions.forget(tx, id);

  await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
  await deps.payments.forget(tx, id);
  await deps.auth.forgetCodesOf(tx, email);

  // Everything else goes by cascade.
  await tx.delete(users).where(eq(users.id, id));
}

/** Settling is safe to repeat and the rest is one transaction, so a failure leaves a whole account. */
async function deleteAccount(deps: DeletionDeps, customer: Customer): Promise<void> {
  // The transaction would refuse too, but only after trips were ended and charged.
  await refuseWhileCarIsOut(deps, customer.id);

  await deps.checkIn.settleAccount(customer.id);
  await deps.db.transaction(tx => forgetCustomer(deps, tx, customer));
}

export function createDeletion(deps: DeletionDeps): Feature {
  return {
    routes(api) {
      api.serve(deletionApi.preview, ({ customer }) => previewDeletion(deps, customer.id));
      // Nobody can guess an id, so one that is unknown was deleted, and no record of that is needed.
      api.serve(deletionApi.status, async ({ params }) => ({
        deleted: (await deps.db.$count(users, eq(users.id, params.id))) === 0,
      }));
      api.serve(deletionApi.deleteAccount, async ({ customer }) => {
        await deleteAccount(deps, customer);
        return {};
      });
    },
  };
}
