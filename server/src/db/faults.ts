import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

// SQLSTATE classes: connection, sign-in, no such database, resources, not ready, shutdown.
const OUTAGE_STATE = /^(08|28|3D|53|55|57)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;
const OUTAGE_SYSTEM_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;

function unwrap(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseOutage(error: unknown): boolean {
  const cause = unwrap(error);
  if (cause instanceof DatabaseError) return OUTAGE_STATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;

  const { code = '', syscall } = cause as NodeJS.ErrnoException;
  return (
    syscall === 'connect' || OUTAGE_SYSTEM_CODE.test(code) || OUTAGE_MESSAGE.test(cause.message)
  );
}

/** What a write gets that passed the guard just before its account was deleted. */
export function refersToDeletedUser(error: unknown): boolean {
  const cause = unwrap(error);
  return (
    cause instanceof DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    Boolean(cause.constraint?.endsWith('_users_id_fk'))
  );
}

export function violatesUnique(error: unknown, constraint: string): boolean {
  const cause = unwrap(error);
  return (
    cause instanceof DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraint
  );
}
