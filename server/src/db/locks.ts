import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

/** Waits until no other transaction, on any server, holds `name`. Held until this one ends. */
export async function advisoryLock(transaction: Queryable, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
