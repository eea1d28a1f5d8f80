import { randomBytes } from 'node:crypto';
import {
  administer,
  databaseName,
  developmentDatabaseUrl,
  siblingDatabaseUrl,
  UTF8_DATABASE,
} from '../../dev/server/databases';

export interface TestDatabase {
  url: string;
  /** Cuts every connection and refuses new ones, or lets them in again. */
  setReachable(reachable: boolean): Promise<void>;
  drop(): Promise<void>;
}

/** A database of its own beside the development one: empty, or a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string): Promise<TestDatabase> {
  const prefix = templateUrl ? databaseName(templateUrl) : 'halto_test';
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);

  const origin = templateUrl ? `template ${prefix}` : UTF8_DATABASE;
  await administer(url, `create database ${name} ${origin}`);
  await administer(url, `alter database ${name} set synchronous_commit = off`);

  return {
    url,
    async setReachable(reachable) {
      await administer(url, `alter database ${name} allow_connections ${reachable}`);
      if (reachable) return;
      await administer(
        url,
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      );
    },
    drop: () => dropDatabase(url, name),
  };
}

/** A test that fails while it starts or stops its server leaves its copy behind. */
export async function dropCopiesOf(templateUrl: string): Promise<void> {
  const copies = await administer(
    templateUrl,
    `select datname from pg_database where starts_with(datname, '${databaseName(templateUrl)}_')`,
  );
  await Promise.all(copies.map(({ datname }) => dropDatabase(templateUrl, datname)));
}

async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await administer(serverUrl, `drop database ${name} with (force)`);
}
