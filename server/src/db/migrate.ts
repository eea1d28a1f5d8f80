import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import { SetupError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { withDefaultUser } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

/** One connection, or one sentence on why there is none. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: withDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });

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

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);

  try {
    // Servers that start together take turns. The lock goes with the connection.
    await client.query("select pg_advisory_lock(hashtext('halto migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
    await runMigrations({ connectionString: withDefaultUser(databaseUrl) });
  } finally {
    await client.end();
  }
}
