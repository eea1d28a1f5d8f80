import { format, parseISO } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { queueMail } from '../../mail/outbox';
import type { CheckInDeps } from './deps';
import { checkInBills as bills, type BillRow } from './tables';

export type PaymentOutcome = 'paid' | 'refused';

export function readBills(
  db: Queryable,
  userId: string,
  statuses: BillRow['status'][],
): Promise<BillRow[]> {
  return db
    .select()
    .from(bills)
    .where(and(eq(bills.userId, userId), inArray(bills.status, statuses)))
    .orderBy(bills.tariffDay);
}

export function totalOf(unpaid: BillRow[]): number {
  return unpaid.reduce((total, bill) => total + bill.amountCents, 0);
}

function dayOf({ tariffDay }: BillRow): string {
  return format(parseISO(tariffDay), 'd MMMM yyyy');
}

/** Throws while the result is unknown, which leaves the bill for the next run. */
export async function collect(
  { db, payments }: CheckInDeps,
  bill: BillRow,
): Promise<PaymentOutcome> {
  const { id, userId, amountCents, currency } = bill;
  const { outcome } = await payments.charge({
    userId,
    key: `checkin ${id}`,
    purpose: 'checkin',
    description: `Check-in trips, ${dayOf(bill)}`,
    amountCents,
    currency,
  });

  if (outcome === 'paid') await db.update(bills).set({ status: 'paid' }).where(eq(bills.id, id));
  else if (bill.status === 'due') await db.transaction(tx => recordRefusal(tx, bill));
  return outcome;
}

export async function collectBills(
  deps: CheckInDeps,
  userId: string,
  statuses: BillRow['status'][],
): Promise<PaymentOutcome> {
  const outcomes: PaymentOutcome[] = [];
  for (const bill of await readBills(deps.db, userId, statuses)) {
    outcomes.push(await collect(deps, bill));
  }
  return outcomes.includes('refused') ? 'refused' : 'paid';
}

/** The rider hears of it once, and before they next stand at a stop. */
async function recordRefusal(tx: Queryable, bill: BillRow): Promise<void> {
  const [rider] = await tx
    .update(bills)
    .set({ status: 'refused' })
    .from(users)
    .where(and(eq(bills.id, bill.id), eq(bills.status, 'due'), eq(users.id, bills.userId)))
    .returning({ email: users.email });
  if (!rider) return;

  await queueMail(tx, {
    aboutUserId: bill.userId,
    to: rider.email,
    subject: `Your trips of ${dayOf(bill)} are not paid`,
    text: [
      `We could not take the payment for your check-in trips of ${dayOf(bill)}.`,
      'To pay it and check in again, open Halto, go to Tickets, then Check in, and add a payment method.',
    ].join('\n\n'),
  });
}
