import type { Ticket, WalletPage } from '@halto/contract';
import { shownProductName, type LoadedRegion } from '@halto/planner';
import { and, desc, eq, gt, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Services } from '../../feature';
import { tickets, type TicketRow } from './tables';

const PAST_TICKETS_PER_PAGE = 20;

export const LATEST_END_FIRST = [desc(tickets.validUntil), desc(tickets.id)];

export function describeTicket(row: TicketRow): Omit<Ticket, 'userId'> {
  return {
    id: row.id,
    number: row.number,
    productCode: row.productCode,
    productName: row.productName,
    passengers: row.passengers,
    priceCents: row.priceCents,
    currency: row.currency,
    ...row.span,
    validFrom: row.validFrom.toISOString(),
    validUntil: row.validUntil.toISOString(),
    status: row.status,
    barcode: row.barcode,
    paymentRef: row.paymentId,
  };
}

export function toTicket({ tariff }: LoadedRegion, row: TicketRow, userId: string): Ticket {
  return { ...describeTicket(row), userId, productName: shownProductName(tariff, row.productName) };
}

/** The first page holds every ticket that can still be used, so a phone needs no other. */
export async function readWallet(
  { db, clock, region }: Services,
  userId: string,
  cursor?: string,
): Promise<WalletPage> {
  const now = clock.now();
  const isOwn = eq(tickets.userId, userId);
  const isPast = cursor ? comesAfter(cursor) : lte(tickets.validUntil, now);

  const [current, past] = await Promise.all([
    cursor
      ? []
      : db
          .select()
          .from(tickets)
          .where(and(isOwn, gt(tickets.validUntil, now)))
          .orderBy(...LATEST_END_FIRST),
    db
      .select()
      .from(tickets)
      .where(and(isOwn, isPast, isNotNull(tickets.paymentId)))
      .orderBy(...LATEST_END_FIRST)
      .limit(PAST_TICKETS_PER_PAGE + 1),
  ]);

  const page = past.slice(0, PAST_TICKETS_PER_PAGE);
  return {
    tickets: [...current, ...page].map(row => toTicket(region, row, userId)),
    older: past.length > page.length ? page[page.length - 1].id : null,
  };
}

function comesAfter(ticketId: string): SQL {
  return sql`(${tickets.validUntil}, ${tickets.id}) <
    (select seen.valid_until, seen.id from ${tickets} seen where seen.id = ${ticketId})`;
}

/** Issued tickets that are valid now or will be. */
export async function countUsable(db: Queryable, userId: string, now: Date): Promise<number> {
  return db.$count(
    tickets,
    and(eq(tickets.userId, userId), eq(tickets.status, 'issued'), gt(tickets.validUntil, now)),
  );
}

export type HeldTicket = Pick<
  TicketRow,
  'userId' | 'productName' | 'span' | 'validFrom' | 'validUntil'
>;

export function readHeld(
  db: Queryable,
  userIds: string[],
  { start, end }: { start: Date; end: Date },
): Promise<HeldTicket[]> {
  return db
    .select()
    .from(tickets)
    .where(
      and(
        inArray(tickets.userId, userIds),
        eq(tickets.status, 'issued'),
        gt(tickets.validUntil, start),
        lte(tickets.validFrom, end),
      ),
    );
}
