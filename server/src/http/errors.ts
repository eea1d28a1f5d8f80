import { t, type ErrorBody } from '@halto/contract';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod';
import { isDatabaseOutage, refersToDeletedUser } from '../db/faults';
import { ApiError, callerLeft } from '../errors';
import type { Log } from '../log';
import type { HttpEnvironment } from './environment';

function lacks(input: unknown, [key, ...rest]: PropertyKey[]): boolean {
  if (key === undefined || typeof input !== 'object' || input === null) return input === undefined;
  return lacks(Reflect.get(input, key), rest);
}

export function invalidRequest({ issues: [issue] }: z.core.$ZodError, input: unknown): ApiError {
  const field = issue.path.join('.');
  const fault = lacks(input, issue.path) ? 'refusal.missingField' : 'refusal.invalidField';
  const cause = issue.message.replace(/\.?$/, '.');

  return new ApiError(
    400,
    'invalid_request',
    t(field ? fault : 'refusal.invalidRequest', { field, cause }),
  );
}

/** What to tell the caller about anything that was thrown. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (refersToDeletedUser(error))
    return new ApiError(401, 'signed_out', t('refusal.accountDeleted'));

  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(
      error.status,
      'invalid_request',
      error.message ? t('refusal.unreadable', { cause: error.message }) : t('refusal.refused'),
    );
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(503, 'database_down', t('refusal.unavailable'));
  }
  return new ApiError(500, 'server_fault', t('refusal.fault'));
}

export function answerErrors(log: Log): ErrorHandler<HttpEnvironment> {
  return (thrown, context) => {
    // An upload that breaks off fails with the same codes as a connection to the database.
    const { destroyed, complete } = context.env.incoming;
    const error = destroyed && !complete ? callerLeft() : thrown;

    const { status, code, message } = toApiError(error);
    if (!(error instanceof ApiError) && status >= 500)
      log.error({ err: error }, 'A request failed');
    else if (error.cause) log.warn({ err: error.cause, code }, 'A request was refused');

    return context.json({ code, message } satisfies ErrorBody, status);
  };
}
