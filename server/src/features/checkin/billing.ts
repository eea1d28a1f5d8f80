import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE, formatDate, t, tariffDayAt } from '@halto/contract';
import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { forEachSettled } from '../../jobs/tasks';
import { inLanguage } from '../../language';
import { mailCustomer } from '../../mail/outbox';
import type { Unpaid } from '../payments';
import { totalFare } from './dayPrices';
import type { CheckInDeps } from './deps';
import { priceEndedTrips, readHeldTickets, type RidersDay } from './fares';
import { checkInBills as bills, checkInTrips as trips, type BillRow, type TripRow } from './tables';

/** The job's time goes into round trips, so many days share a transaction. */
const DAYS_AT_ONCE = 50;

export const OWED: Unpaid[] = ['refused', 'no_method'];

/** Closes each tariff day that is over, then charges whatever is unpaid. */
export async function billPastDays(deps: CheckInDeps, now: Date): Promise<void> {
  const { db, log, region } = deps;
  if (!deps.tariff) return;

  const days = await db
    .selectDistinct({ userId: trips.userId, tariffDay: trips.tariffDay })
    .from(trips)
    .where(and(eq(trips.status, 'ended'), lt(trips.tariffDay, tariffDayAt(now, region.timeZone))));

  const batches: RidersDay[][] = [];
  while (days.length > 0) batches.push(days.splice(-DAYS_AT_ONCE));
  await forEachSettled(log, batches, batch =>
    closeDays(deps, batch).catch(() => forEachSettled(log, batch, day => closeDays(deps, [day]))),
  );

  const unpaid = await db.select().from(bills).where(ne(bills.status, 'paid'));
  await forEachSettled(log, unpaid, bill => collect(deps, bill));
}

/** Fixes the fares of each day's ended trips in one bill. A trip still under way is waited for. */
export function closeDays(deps: CheckInDeps, days: RidersDay[]): Promise<void> {
  return deps.db.transaction(async tx => {
    const locked = await lockTrips(tx, days);
    const held = await readHeldTickets(deps, tx, locked);
    const opened: BillRow[] = [];
    const billed: TripRow[] = [];

    for (const { userId, tariffDay } of days) {
      const day = locked.filter(trip => trip.userId === userId && trip.tariffDay === tariffDay);
      if (day.some(trip => trip.status === 'active')) continue;

      const own = held.filter(ticket => ticket.userId === userId);
      const priced = await priceEndedTrips(deps, tx, day, own);
      const amountCents = totalFare(priced);
      const id = amountCents > 0 ? randomUUID() : null;

      billed.push(...priced.map(trip => ({ ...trip, billId: id })));
      if (id)
        opened.push({
          id,
          userId,
          tariffDay,
          amountCents,
          currency: priced[0].currency,
          status: 'due',
        });
    }

    if (opened.length > 0) await tx.insert(bills).values(opened);
    await markBilled(tx, billed);
  });
}

/** A second server waits here, and then finds the trips billed. */
function lockTrips(tx: Queryable, days: RidersDay[]): Promise<TripRow[]> {
  const userIds = days.map(day => day.userId);
  const tariffDays = days.map(day => day.tariffDay);

  return tx
    .select()
    .from(trips)
    .where(and(inArray(trips.userId, userIds), inArray(trips.tariffDay, tariffDays)))
    .orderBy(trips.startAt, trips.id)
    .for('update');
}

async function markBilled(tx: Queryable, billed: TripRow[]): Promise<void> {
  const column = (name: keyof TripRow): unknown => sql.param(billed.map(trip => trip[name]));

  await tx.execute(sql`
    update ${trips}
    set status = 'billed', bill_id = fare.bill, fare_cents = fare.cents, exemption = fare.exemption,
      covered_by = fare.ticket, products = null
    from unnest(
      ${column('id')}::uuid[], ${column('billId')}::uuid[],
      ${column('fareCents')}::int[], ${column('exemption')}::text[], ${column('coveredBy')}::text[]
    ) as fare(id, bill, cents, exemption, ticket)
    where ${trips.id} = fare.id
  `);
}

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
  return formatDate(`${tariffDay}T12:00Z`, 'UTC', 'longDay');
}

/** Throws while the result is unknown, which leaves the bill for the next run. */
async function collect({ db, payments }: CheckInDeps, bill: BillRow): Promise<void> {
  const { id, userId, amountCents, currency } = bill;
  const { outcome } = await payments.charge({
    userId,
    key: `checkin ${id}`,
    purpose: 'checkin',
    description: inLanguage(DEFAULT_LANGUAGE, () => `Check-in trips, ${dayOf(bill)}`),
    amountCents,
    currency,
  });

  if (outcome === 'paid') await db.update(bills).set({ status: 'paid' }).where(eq(bills.id, id));
  else if (![outcome, 'refused'].includes(bill.status))
    await db.transaction(tx => recordDebt(tx, bill, outcome));
}

export async function collectBills(
  deps: CheckInDeps,
  userId: string,
  statuses: BillRow['status'][],
): Promise<void> {
  for (const bill of await readBills(deps.db, userId, statuses)) await collect(deps, bill);
}

/** The rider hears of it once, and before they next stand at a stop. */
async function recordDebt(tx: Queryable, bill: BillRow, status: Unpaid): Promise<void> {
  const { rowCount } = await tx
    .update(bills)
    .set({ status })
    .where(and(eq(bills.id, bill.id), eq(bills.status, bill.status)));
  if (!rowCount || bill.status !== 'due') return;

  await mailCustomer(tx, bill.userId, () => {
    const values = { day: dayOf(bill), reason: t(`payments.unpaid.${status}`) };
    return {
      subject: t('checkIn.unpaidMail.subject', values),
      text: t('checkIn.unpaidMail.text', values),
    };
  });
}
