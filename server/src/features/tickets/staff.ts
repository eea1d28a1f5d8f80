import { emailSchema, t, type Ticket } from '@halto/contract';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import { forEachSettled } from '../../jobs/tasks';
import { readTicketNumber } from '../payments';
import type { TicketDeps } from './issue';
import { tickets } from './tables';
import { describeTicket, LATEST_END_FIRST } from './wallet';

const MOST_FOUND = 100;

/** `email` is null once the account is deleted. */
export type FoundTicket = Omit<Ticket, 'userId'> & { email: string | null };

/** Takes a ticket's number or a customer's address, as staff type them. */
export async function findTickets(db: Queryable, search: string): Promise<FoundTicket[]> {
  const address = emailSchema.safeParse(search);
  const matches = address.success
    ? eq(
        tickets.userId,
        db.select({ id: users.id }).from(users).where(eq(users.email, address.data)),
      )
    : eq(tickets.number, readTicketNumber(search));

  const rows = await db
    .select({ ticket: tickets, email: users.email })
    .from(tickets)
    .leftJoin(users, eq(users.id, tickets.userId))
    .where(matches)
    .orderBy(...LATEST_END_FIRST)
    .limit(MOST_FOUND);
  return rows.map(({ ticket, email }) => ({ ...describeTicket(ticket), email }));
}

/** The barcode goes only when the money has. */
function completeRefund({ db, payments }: TicketDeps, paymentId: string): Promise<void> {
  return db.transaction(async tx => {
    await tx
      .update(tickets)
      .set({ status: 'refunded', barcode: null })
      .where(eq(tickets.paymentId, paymentId));
    await payments.completeRefund(tx, paymentId);
  });
}

export async function refundTicket(deps: TicketDeps, id: string): Promise<void> {
  const [ticket] = await deps.db.select().from(tickets).where(eq(tickets.id, id));
  if (!ticket?.paymentId)
    throw new ApiError(409, 'not_refundable', t('tickets.refusal.notRefundable'));

  await deps.payments.beginRefund(ticket.paymentId);
  await completeRefund(deps, ticket.paymentId);
}

export async function completeTicketRefunds(deps: TicketDeps): Promise<void> {
  const unanswered = await deps.payments.unansweredTicketRefunds();
  await forEachSettled(deps.log, unanswered, paymentId => completeRefund(deps, paymentId));
}
