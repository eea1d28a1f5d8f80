import { errorBodySchema, t } from '@halto/contract';
import { AxiosError, isAxiosError } from 'axios';

/**
 * `refused` is a 4xx, so the server did nothing. After `unreachable`, `timeout` or `failed`
 * (a 5xx), the request may or may not have taken effect.
 */
type ApiErrorKind = 'unreachable' | 'timeout' | 'refused' | 'failed' | 'signedOut';

const GATEWAY_STATUSES = [502, 503, 504];

/** What every failed call throws. Its message is fit to show a rider. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The server's code for the refusal, if it gave one. */
  readonly code: string | null;
  /** Halto itself has refused, and would refuse again. */
  readonly final: boolean;

  constructor(kind: ApiErrorKind, reason?: { code: string; message: string }, status?: number) {
    super(reason?.message ?? t(`common.error.${kind}`));
    this.kind = kind;
    this.code = reason?.code ?? null;
    this.final = kind === 'refused' && reason !== undefined && status !== 429;
  }

  get noConnection(): boolean {
    return this.kind === 'unreachable' || this.kind === 'timeout';
  }

  /** The same request may well succeed later. */
  get temporary(): boolean {
    return this.noConnection || this.kind === 'failed';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('failed');

  if (!error.response) {
    const timedOut = error.code === AxiosError.ETIMEDOUT;
    return new ApiError(timedOut ? 'timeout' : 'unreachable');
  }

  const { status, data } = error.response;
  if (status === 401) return new ApiError('signedOut');

  // Halto's own failures give a reason. Without one, a proxy says that it cannot reach Halto.
  const reason = errorBodySchema.safeParse(data).data;
  if (!reason && GATEWAY_STATUSES.includes(status)) return new ApiError('unreachable');
  return new ApiError(status < 500 ? 'refused' : 'failed', reason, status);
}
