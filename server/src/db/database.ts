import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient } from 'pg';
import type { Log } from '../log';
import { CheckedPool } from './CheckedPool';
import { isDatabaseOutage } from './faults';

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const NAMING = { casing: 'snake_case' } as const;
const POOL_SIZE = 24;
const CONNECT_TIMEOUT_MS = 5000;
// Ends a query whose connection dies under it, yet outlasts a lock held for an operator's call.
const QUERY_TIMEOUT_MS = 30_000;

/** Like psql, takes the system user when the address names none. pg would need USER to be set. */
export function withDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

/**
 * Left to itself, Drizzle never gives back a connection on which BEGIN failed, so that outages use
 * up the pool, and it gives back one whose ROLLBACK timed out with the transaction still open.
 */
function transactionsOn(pool: Pool): Database['transaction'] {
  const sessions = new WeakMap<PoolClient, NodePgDatabase>();

  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, ...NAMING });
    sessions.set(client, session);

    try {
      const result = await session.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isDatabaseOutage(error));
      throw error;
    }
  };
}

export function openDatabase(databaseUrl: string, log: Log): Database {
  const pool = new CheckedPool({
    connectionString: withDefaultUser(databaseUrl),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });

  // With no listeners, a lost connection would end the process, and planning with it.
  pool.on('error', error => log.warn({ err: error }, 'An idle database connection was lost'));
  pool.on('connect', client => {
    client.on('error', error => log.debug({ err: error }, 'A database connection was lost'));
  });

  return Object.assign(drizzle({ client: pool, ...NAMING }), { transaction: transactionsOn(pool) });
}
