import { tripDeadline, type CheckInTrip, type TripHistory } from '@halto/contract';
import { shownProductName } from '@halto/planner';
import { desc, eq } from 'drizzle-orm';
import { OWED, readBills, totalOf } from './billing';
import type { CheckInDeps } from './deps';
import { withFares } from './fares';
import { checkInTrips as trips, type BillRow, type TripRow } from './tables';
import { endOverdueTrips } from './trips';

const MOST_LISTED = 100;

export async function readHistory(deps: CheckInDeps, userId: string): Promise<TripHistory> {
  const { db, clock } = deps;
  await endOverdueTrips(db, clock.now(), userId);

  const rows = await db
    .select()
    .from(trips)
    .where(eq(trips.userId, userId))
    .orderBy(desc(trips.tariffDay), desc(trips.startAt))
    .limit(MOST_LISTED + 1);

  // Half a day would not add up to what was charged for it.
  const wholeDays = rows.filter(row => row.tariffDay !== rows.at(MOST_LISTED)?.tariffDay);
  return present(deps, userId, wholeDays);
}

export async function presentTrip(deps: CheckInDeps, row: TripRow): Promise<CheckInTrip> {
  return (await present(deps, row.userId, [row])).trips[0];
}

async function present(deps: CheckInDeps, userId: string, rows: TripRow[]): Promise<TripHistory> {
  const owed = await readBills(deps.db, userId, OWED);
  const priced = await withFares(deps, rows);

  return {
    trips: await Promise.all(priced.map(row => toTrip(deps, row, owed))),
    owedCents: totalOf(owed),
    wasRefused: owed.some(bill => bill.status === 'refused'),
  };
}

async function toTrip(deps: CheckInDeps, row: TripRow, owed: BillRow[]): Promise<CheckInTrip> {
  const isPriced = row.fareCents !== null;

  return {
    id: row.id,
    userId: row.userId,
    number: row.number,
    status: row.status,
    disputeReason: row.disputeReason,
    tariffDay: row.tariffDay,
    startAt: row.startAt.toISOString(),
    startPlace: deps.stops.translated(row.startPlace),
    boardedAt: row.rides?.length ? new Date(row.rides[0].start).toISOString() : null,
    lastPlace: deps.stops.translated(row.lastPlace),
    lastSeenAt: row.lastSeenAt.toISOString(),
    endAt: row.endAt?.toISOString() ?? null,
    endPlace: row.endAt && deps.stops.translated(row.lastPlace),
    barcode: row.status === 'active' ? await signBarcode(deps, row) : null,
    fareCents: row.fareCents,
    currency: row.currency,
    exemption: isPriced ? row.exemption : null,
    coveredBy: row.coveredBy && shownProductName(deps.region.tariff, row.coveredBy),
    owed: row.fareCents !== 0 && owed.some(bill => bill.id === row.billId),
  };
}

function signBarcode({ payments }: CheckInDeps, { number, startAt }: TripRow): Promise<string> {
  return payments.signBarcode({
    number,
    productCode: 'checkin',
    passengers: 1,
    validFrom: startAt,
    validUntil: tripDeadline(startAt),
  });
}
