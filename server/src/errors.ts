import type { ContentfulStatusCode } from 'hono/utils/http-status';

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
