import { tripDeadline, type CheckInTrip, type TripHistory } from '@halto/contract';
import { desc, eq } from 'drizzle-orm';
import { readBills, totalOf } from './billing';
import type { CheckInDeps } from './deps';
import { priceEndedTrips, readDay } from './fares';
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
  const refused = await readBills(deps.db, userId, ['refused']);
  const openDays = new Set(rows.filter(row => row.status === 'ended').map(row => row.tariffDay));

  const provisional = new Map<string, TripRow>();
  for (const tariffDay of openDays) {
    const day = await readDay(deps.db, { userId, tariffDay });
    for (const trip of await priceEndedTrips(deps, deps.db, day)) provisional.set(trip.id, trip);
  }

  return {
    trips: await Promise.all(
      rows.map(row => toTrip(deps, provisional.get(row.id) ?? row, refused)),
    ),
    owedCents: totalOf(refused),
  };
}

async function toTrip(deps: CheckInDeps, row: TripRow, refused: BillRow[]): Promise<CheckInTrip> {
  const isPriced = row.fareCents !== null;

  return {
    id: row.id,
    userId: row.userId,
    number: row.number,
    status: row.status,
    disputeReason: row.disputeReason,
    tariffDay: row.tariffDay,
    startAt: row.startAt.toISOString(),
    startPlace: row.startPlace,
    lastPlace: row.lastPlace,
    lastSeenAt: row.lastSeenAt.toISOString(),
    endAt: row.endAt?.toISOString() ?? null,
    endPlace: row.endAt && row.lastPlace,
    barcode: row.status === 'active' ? await signBarcode(deps, row) : null,
    fareCents: row.fareCents,
    currency: row.currency,
    exemption: isPriced ? row.exemption : null,
    owed: row.fareCents !== 0 && refused.some(bill => bill.id === row.billId),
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
