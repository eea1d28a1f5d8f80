import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import { SetupError } from '../errors';
import type { Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { withDefaultUser } from './database';

const CONNECT_TIMEOUT_MS = 10_000;
const TURN_PAUSE_MS = 250;
const TRIES_PER_LOG_LINE = 40;

/** One connection, or one sentence on why there is none. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: withDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // The next query fails with the cause. With no listener, a lost connection would end the process.
  client.on('error', () => {});

  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}); check that it runs and that DATABASE_URL is right.`,
      { cause: error },
    );
  }
}

/** Servers that start together take turns. */
export async function migrateDatabase(databaseUrl: string, log?: Log): Promise<void> {
  const lockHolder = await connectClient(databaseUrl);

  try {
    for (let tries = 0; !(await takeLock(lockHolder)); tries++) {
      if (tries % TRIES_PER_LOG_LINE === 0)
        log?.warn('Waiting for another server to finish migrating the database');
      await sleep(TURN_PAUSE_MS);
    }

    const client = await connectClient(databaseUrl);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR }).finally(() =>
      client.end(),
    );
    await runMigrations({ connectionString: withDefaultUser(databaseUrl) });
    await lockHolder.query('commit');
  } finally {
    await lockHolder.end();
  }
}

/**
 * The lock is a transaction's, since a pooler would keep a session's after we have left. A server
 * that has to wait does so outside of it, and leaves the pooler's connections to the one at work.
 */
async function takeLock(client: Client): Promise<boolean> {
  await client.query('begin; set local idle_in_transaction_session_timeout = 0');
  const { rows } = await client.query<{ taken: boolean }>(
    "select pg_try_advisory_xact_lock(hashtext('halto migrations')) as taken",
  );

  if (!rows[0].taken) await client.query('rollback');
  return rows[0].taken;
}
