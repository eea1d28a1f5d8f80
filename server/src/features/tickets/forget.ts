import type { ZoneSpan } from '@halto/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { lockSales } from '../payments';
import { tickets } from './tables';

const NO_ZONES: ZoneSpan = { tariffZoneFrom: '', tariffZoneTo: '', zones: [] };

/** Keeps what was sold, but not to whom or for where. The barcode goes as it names the zones. */
export async function forgetHolder(tx: Queryable, userId: string): Promise<void> {
  const isOwn = eq(tickets.userId, userId);

  await lockSales(tx, userId);
  await tx.delete(tickets).where(and(isOwn, isNull(tickets.paymentId)));
  await tx.update(tickets).set({ userId: null, span: NO_ZONES, barcode: null }).where(isOwn);
}
