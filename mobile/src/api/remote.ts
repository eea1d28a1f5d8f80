import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { toServerTime } from '../store/region';
import { toApiError, type ApiError } from './ApiError';

/** Server data as a view needs it. After a failed refresh, `data` and `error` are both set. */
export interface Remote<Data> {
  data: Data | undefined;
  error: ApiError | null;
  fetching: boolean;
  /** When `data` arrived, by the server's clock. */
  updatedAt: Date | null;
  retry: () => void;
}

const RECOVERY_MS = 5000;

/** A server that comes back gives no sign of it, so a failed query keeps asking. */
export function recoveryInterval(error: unknown): number | undefined {
  return error && toApiError(error).temporary ? RECOVERY_MS : undefined;
}

type QueryFacts<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'errorUpdateCount' | 'isFetching' | 'dataUpdatedAt'
> & { refetch: () => unknown };

export function useRemote<Data>(query: QueryFacts<Data>): Remote<Data> {
  // A query with no data drops its error during each retry, which would make the message blink.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);

  const isRecovering =
    query.dataUpdatedAt === 0 && query.errorUpdateCount > 0 && recoveryInterval(lastError);
  const error = query.error ?? (isRecovering ? lastError : null);

  return {
    data: query.data,
    error: error && toApiError(error),
    fetching: query.isFetching,
    updatedAt: query.dataUpdatedAt ? toServerTime(query.dataUpdatedAt) : null,
    retry: () => void query.refetch(),
  };
}
