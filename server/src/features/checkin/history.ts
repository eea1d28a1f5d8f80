import { tripDeadline, type CheckInTrip, type TripHistory } from '@halto/contract';
import { desc, eq } from 'drizzle-orm';
import { readBills, totalOf } from './collection';
import { priceEndedTrips, readDay } from './fares';
import type { CheckInParts } from './parts';
import { checkInTrips as trips, type BillRow, type TripRow } from './tables';
import { endOverdueTrips } from './trips';

const MOST_LISTED = 100;

export async function readHistory(parts: CheckInParts, userId: string): Promise<TripHistory> {
  const { db, clock } = parts;
  await endOverdueTrips(db, clock.now(), userId);

  const rows = await db
    .select()
    .from(trips)
    .where(eq(trips.userId, userId))
    .orderBy(desc(trips.tariffDay), desc(trips.startAt))
    .limit(MOST_LISTED + 1);

  // Half a day would not add up to what was charged for it.
  const wholeDays = rows.filter(row => row.tariffDay !== rows.at(MOST_LISTED)?.tariffDay);
  return present(parts, userId, wholeDays);
}

export async function presentTrip(parts: CheckInParts, row: TripRow): Promise<CheckInTrip> {
  return (await present(parts, row.userId, [row])).trips[0];
}

async function present(parts: CheckInParts, userId: string, rows: TripRow[]): Promise<TripHistory> {
  const refused = await readBills(parts.db, userId, ['refused']);
  const openDays = new Set(rows.filter(row => row.status === 'ended').map(row => row.tariffDay));

  const provisional = new Map<string, TripRow>();
  for (const tariffDay of openDays) {
    const day = await readDay(parts.db, { userId, tariffDay });
    for (const trip of await priceEndedTrips(parts, parts.db, day)) provisional.set(trip.id, trip);
  }

  return {
    trips: await Promise.all(
      rows.map(row => toTrip(parts, provisional.get(row.id) ?? row, refused)),
    ),
    owedCents: totalOf(refused),
  };
}

async function toTrip(parts: CheckInParts, row: TripRow, refused: BillRow[]): Promise<CheckInTrip> {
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
    barcode: row.status === 'active' ? await signBarcode(parts, row) : null,
    fareCents: row.fareCents,
    currency: row.currency,
    exemption: isPriced ? row.exemption : null,
    owed: row.fareCents !== 0 && refused.some(bill => bill.id === row.billId),
  };
}

function signBarcode({ payments }: CheckInParts, { number, startAt }: TripRow): Promise<string> {
  return payments.signBarcode({
    number,
    productCode: 'checkin',
    passengers: 1,
    validFrom: startAt,
    validUntil: tripDeadline(startAt),
  });
}
