import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { lockSales } from '../payments';
import { closeDays, collectBills, OWED, readBills, totalOf } from './billing';
import { totalFare } from './dayPrices';
import type { CheckInDeps } from './deps';
import { priceEndedTrips, readDay } from './fares';
import { checkInBills as bills, checkInTrips as trips, type TripRow } from './tables';
import { afterLastStop } from './transitions';
import { changeTrip, endOverdueTrips } from './trips';

export interface OpenTrips {
  isCheckedIn: boolean;
  disputedTrips: number;
  unbilledTrips: number;
  /** What deleting the account would charge now, with what is owed. */
  dueCents: number;
  currency: string | null;
}

async function readUnbilled({ db, clock }: CheckInDeps, userId: string): Promise<TripRow[]> {
  await endOverdueTrips(db, clock.now(), userId);
  return db
    .select()
    .from(trips)
    .where(and(eq(trips.userId, userId), ne(trips.status, 'billed')));
}

function daysOf(unbilled: TripRow[]): Set<string> {
  return new Set(unbilled.map(trip => trip.tariffDay));
}

function endAtLastStop(deps: CheckInDeps, trip: TripRow, now: Date): TripRow {
  return trip.status === 'active' ? afterLastStop(trip, { ...deps, now }) : trip;
}

export async function readOpenTrips(deps: CheckInDeps, userId: string): Promise<OpenTrips> {
  const { db, clock, region } = deps;
  const unbilled = await readUnbilled(deps, userId);
  const countOf = (status: TripRow['status']): number =>
    unbilled.filter(trip => trip.status === status).length;

  const priced: TripRow[] = [];
  for (const tariffDay of daysOf(unbilled)) {
    const day = await readDay(db, { userId, tariffDay });
    const asIfEnded = day.map(trip => endAtLastStop(deps, trip, clock.now()));
    priced.push(...(await priceEndedTrips(deps, db, asIfEnded)));
  }

  return {
    isCheckedIn: countOf('active') > 0,
    disputedTrips: countOf('disputed'),
    unbilledTrips: countOf('ended'),
    dueCents: totalFare(priced) + totalOf(await readBills(db, userId, ['due', ...OWED])),
    currency: region.tariff?.currency ?? null,
  };
}

export async function settleAccount(deps: CheckInDeps, userId: string): Promise<void> {
  const unbilled = await readUnbilled(deps, userId);

  const active = unbilled.find(trip => trip.status === 'active');
  if (active) await changeTrip(deps, active, (trip, now) => endAtLastStop(deps, trip, now));
  for (const tariffDay of daysOf(unbilled)) await closeDays(deps, [{ userId, tariffDay }]);

  // With sales switched off nothing can be charged, and that must not hold up a deletion.
  if (deps.tariff) await collectBills(deps, userId, ['due', ...OWED]);
}

export async function deleteTrips(tx: Queryable, userId: string): Promise<void> {
  await lockSales(tx, userId);
  await tx.delete(trips).where(eq(trips.userId, userId));
  await tx.delete(bills).where(eq(bills.userId, userId));
}
