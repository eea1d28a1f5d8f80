import { t } from '@halto/contract';
import type { ContentfulStatusCode, UnofficialStatusCode } from 'hono/utils/http-status';

/** A refusal, answered as `{code, message}`. The message is shown to the rider. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Something that whoever runs the server must put right, said without a stack trace. */
export class SetupError extends Error {}

/** Nobody reads this answer. Its status, which is nginx's, keeps it apart from faults in the log. */
export function callerLeft(): ApiError {
  return new ApiError(499 as UnofficialStatusCode, 'caller_left', t('refusal.brokenOff'));
}
