import {
  monthAt,
  MONTHLY_PRODUCT,
  monthPeriod,
  type Month,
  type MonthTicket,
  type Subscription,
} from '@halto/contract';
import { shownProductName } from '@halto/planner';
import { and, desc, eq, gte, isNull, or } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Services } from '../../feature';
import { lockSales, type Payments } from '../payments';
import {
  dueMonth,
  isAfterEnd,
  paidMonths,
  priceOf,
  statusOf,
  type SubscriptionState,
} from './state';
import { subscriptionMonths, subscriptions, type MonthRow } from './tables';

export type SubscriptionDeps = Services & { payments: Payments };
export type Terms = Pick<Subscription, 'productName' | 'priceCents' | 'currency'>;

/** Null when the monthly ticket is not on sale. */
export function currentTerms({ region: { tariff }, payments }: SubscriptionDeps): Terms | null {
  if (!payments.available || !tariff?.monthly) return null;
  return {
    productName: tariff.monthly.name,
    priceCents: tariff.monthly.cents,
    currency: tariff.currency,
  };
}

/** The customer's running subscription, or else the one that ends last. */
export async function readState(
  { clock, region }: Services,
  db: Queryable,
  userId: string,
): Promise<SubscriptionState | null> {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.lastMonth), desc(subscriptions.orderedAt))
    .limit(1);
  return row
    ? withMonths(db, { ...row, userId, current: monthAt(clock.now(), region.timeZone) })
    : null;
}

export async function withMonths(
  db: Queryable,
  row: Omit<SubscriptionState, 'months'>,
): Promise<SubscriptionState> {
  const months = await db
    .select()
    .from(subscriptionMonths)
    .where(eq(subscriptionMonths.subscriptionId, row.id))
    .orderBy(subscriptionMonths.month);
  return { ...row, months };
}

export async function lockState(
  services: Services,
  tx: Queryable,
  userId: string,
): Promise<SubscriptionState | null> {
  await lockSales(tx, userId);
  return readState(services, tx, userId);
}

export async function writeMonth(
  tx: Queryable,
  subscriptionId: string,
  month: Month,
  state: Pick<MonthRow, 'status'> & { paymentId?: string },
): Promise<void> {
  await tx
    .insert(subscriptionMonths)
    .values({ subscriptionId, month, ...state })
    .onConflictDoUpdate({
      target: [subscriptionMonths.subscriptionId, subscriptionMonths.month],
      set: state,
    });
}

export async function holdsMonth(db: Queryable, userId: string, month: Month): Promise<boolean> {
  const held = await db
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .innerJoin(subscriptionMonths, eq(subscriptionMonths.subscriptionId, subscriptions.id))
    .where(
      and(
        eq(subscriptions.userId, userId),
        or(isNull(subscriptions.lastMonth), gte(subscriptions.lastMonth, month)),
        eq(subscriptionMonths.month, month),
        eq(subscriptionMonths.status, 'paid'),
      ),
    );
  return held.length > 0;
}

export async function readSubscription(
  deps: SubscriptionDeps,
  userId: string,
): Promise<Subscription | null> {
  const state = await readState(deps, deps.db, userId);
  if (!state) return null;

  const { id, number, startMonth, current } = state;
  const { productName, priceCents, currency } = currentTerms(deps) ?? state;

  const paid = paidMonths(state);
  const held = paid.filter(month => !isAfterEnd(state, month));
  const tickets = await Promise.all(
    held.filter(month => month >= current).map(month => monthTicket(deps, number, month)),
  );

  return {
    id,
    userId,
    externalRef: number,
    productName: shownProductName(deps.region.tariff, productName),
    priceCents,
    currency,
    formerPrice: formerPriceOf(state, priceCents),
    status: statusOf(state),
    startMonth,
    lastPaidMonth: held.at(-1) ?? null,
    dueMonth: dueMonth(state),
    refundMonth: paid.find(month => month >= current && isAfterEnd(state, month)) ?? null,
    barcode: tickets.find(ticket => ticket.month === current)?.barcode ?? null,
    tickets,
  };
}

function formerPriceOf(state: SubscriptionState, tariffCents: number): Subscription['formerPrice'] {
  const { current, formerUntil: until } = state;
  const cents = priceOf(state, current, tariffCents);
  return until !== null && current < until && cents < tariffCents ? { cents, until } : null;
}

/** Ed25519 has no randomness, so a month's barcode is the same each time that it is signed. */
async function monthTicket(
  { payments, region }: SubscriptionDeps,
  number: string,
  month: Month,
): Promise<MonthTicket> {
  const { validFrom, validUntil } = monthPeriod(month, region.timeZone);
  const barcode = await payments.signBarcode({
    number,
    productCode: MONTHLY_PRODUCT,
    passengers: 1,
    validFrom,
    validUntil,
  });

  return {
    month,
    validFrom: validFrom.toISOString(),
    validUntil: validUntil.toISOString(),
    barcode,
  };
}
