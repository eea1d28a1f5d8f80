import type { ErrorBody } from '@halto/contract';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod';
import { isDatabaseOutage, refersToDeletedUser } from '../db/faults';
import { ApiError, callerLeft } from '../errors';
import type { Log } from '../log';
import type { HttpEnvironment } from './environment';

export function invalidRequest({ issues: [issue] }: z.core.$ZodError): ApiError {
  const field = issue.path.length > 0 ? `"${issue.path.join('.')}"` : 'The request';
  const missing = issue.code === 'invalid_type' && issue.message.endsWith('undefined');
  const message = missing
    ? `${field} is missing.`
    : `${field} is not valid. ${issue.message.replace(/\.?$/, '.')}`;

  return new ApiError(400, 'invalid_request', message);
}

/** What to tell the caller about anything that was thrown. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (refersToDeletedUser(error))
    return new ApiError(401, 'signed_out', 'This account was deleted.');

  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(
      error.status,
      'invalid_request',
      `${error.message || 'The request was refused'}.`,
    );
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(
      503,
      'database_down',
      'This is not available right now. Try again in a moment.',
    );
  }
  return new ApiError(
    500,
    'server_fault',
    'Something went wrong on our side. Try again in a moment.',
  );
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
