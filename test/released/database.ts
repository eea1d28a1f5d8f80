import { readFileSync } from 'node:fs';
import { connectClient, migrateDatabase } from '@halto/server';
import { readCaptured } from '.';

export const releasedSchema = readFileSync(
  new URL('../../server/migrations/0000_initial.sql', import.meta.url),
  'utf8',
);

/** Turns a test's database into the one that the release left, and upgrades that. */
export async function upgradeFromRelease(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client
    .query(
      `drop schema public, drizzle cascade; create schema public;
      ${releasedSchema}; ${readCaptured('rows.sql')}`,
    )
    .finally(() => client.end());

  await migrateDatabase(databaseUrl);
}
