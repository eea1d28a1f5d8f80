import { departuresApi, type Board } from '@halto/contract';
import { useApiQuery, type Remote } from '../../../api';

export const REFRESH_MS = 30_000;

/** A stop's departures, kept fresh while the caller's screen is visible. */
export function useBoard(stopId: string | null): Remote<Board> {
  const request = stopId === null ? null : { params: { id: stopId }, query: {} };
  return useApiQuery(departuresApi.board, request, { pollMs: REFRESH_MS });
}
