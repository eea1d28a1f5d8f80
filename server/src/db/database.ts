import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Log } from '../log';

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 24;
const CONNECT_TIMEOUT_MS = 5000;
// Ends a query on a connection that died silently, yet outlasts a lock held for an operator's call.
const QUERY_TIMEOUT_MS = 30_000;

/** Like psql, takes the system user when the address names none. pg would need USER to be set. */
export function withDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function openDatabase(databaseUrl: string, log: Log): Database {
  const pool = new Pool({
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

  return drizzle({ client: pool, casing: 'snake_case' });
}
