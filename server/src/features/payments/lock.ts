import type { Queryable } from '../../db/database';
import { advisoryLock } from '../../db/locks';

/** Puts whatever changes one customer's orders in a row, until the transaction ends. */
export function lockSales(tx: Queryable, userId: string): Promise<void> {
  return advisoryLock(tx, `sales ${userId}`);
}
