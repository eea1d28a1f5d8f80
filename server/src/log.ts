import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

const MAX_CAUSE_DEPTH = 4;

/**
 * Libraries hang requests, tokens and query parameters on their errors, so only the fields
 * named here are logged.
 */
function describeError(error: unknown, depth = 0): object | undefined {
  if (!(error instanceof Error) || depth > MAX_CAUSE_DEPTH) return undefined;

  const cause = describeError(error.cause, depth + 1);
  if (error instanceof DrizzleQueryError) return { type: 'QueryError', query: error.query, cause };

  const code = 'code' in error ? error.code : undefined;
  return { type: error.constructor.name, code, message: error.message, stack: error.stack, cause };
}

/** JSON lines. Errors go under the key `err`, always with a message of the caller's own. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: error => describeError(error) } }, destination);
}
