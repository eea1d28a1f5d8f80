import { connectClient, loadEnvironment, SetupError } from '@halto/server';
import { DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/halto_dev';
const NO_SUCH_DATABASE = '3D000';

/** A server set up with no locale would otherwise give the database no encoding. */
export const UTF8_DATABASE = "template template0 encoding 'UTF8'";

export function developmentDatabaseUrl(): string {
  const url = loadEnvironment().DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url))
    throw new SetupError(`DATABASE_URL must be an address such as ${DEFAULT_DATABASE_URL}.`);
  return url;
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function databaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

const ADVICE = [
  'With PostgreSQL running, this line makes a role for Halto and saves its address:',
  `  sudo -u postgres psql -c "create role halto login createdb password 'halto'" && ` +
    'echo DATABASE_URL=postgres://halto:halto@127.0.0.1:5432/halto_dev >> .env',
].join('\n');

function withAdvice(error: unknown): SetupError {
  return new SetupError(`${error instanceof Error ? error.message : error}\n${ADVICE}`);
}

/** Runs one statement about a database, from the server's maintenance database. */
export async function administer(
  databaseUrl: string,
  statement: string,
): Promise<QueryResultRow[]> {
  try {
    const client = await connectClient(siblingDatabaseUrl(databaseUrl, 'postgres'));
    return (await client.query(statement).finally(() => client.end())).rows;
  } catch (error) {
    throw withAdvice(error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const cause = error instanceof SetupError && error.cause;
    if (!(cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE))
      throw withAdvice(error);

    await administer(
      databaseUrl,
      `create database ${escapeIdentifier(databaseName(databaseUrl))} ${UTF8_DATABASE}`,
    );
  }
}
