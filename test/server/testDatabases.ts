import { randomBytes } from 'node:crypto';
import {
  administer,
  developmentDatabaseUrl,
  quotedDatabaseName,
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
  const name = `halto_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);

  const origin = templateUrl ? `template ${quotedDatabaseName(templateUrl)}` : UTF8_DATABASE;
  await administer(url, `create database ${name} ${origin}`);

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
    drop: () => administer(url, `drop database ${name} with (force)`),
  };
}
