import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { toServerTime } from '../store/region';
import { toApiError, type ApiError } from './ApiError';
import { restartRetries } from './queryClient';

/** Server data as a view needs it. After a failed refresh, `data` and `error` are both set. */
export interface Remote<Data> {
  data: Data | undefined;
  error: ApiError | null;
  fetching: boolean;
  /** When `data` arrived, by the server's clock. */
  updatedAt: Date | null;
  retry: () => void;
  /** A retry that the rider asked for is under way. An automatic one does not count. */
  retrying?: boolean;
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
    query.dataUpdatedAt === 0 && query.errorUpdateCount > 0 && toApiError(lastError).temporary;
  const error = query.error ?? (isRecovering ? lastError : null);

  const [retrying, setRetrying] = useState(false);
  function retry(): void {
    setRetrying(true);
    if (isRecovering) restartRetries();
    void Promise.allSettled([query.refetch()]).then(() => setRetrying(false));
  }

  return {
    data: query.data,
    error: error && toApiError(error),
    fetching: query.isFetching,
    updatedAt: query.dataUpdatedAt ? toServerTime(query.dataUpdatedAt) : null,
    retry,
    retrying,
  };
}
