import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../../../api';

export const NOT_SENT = 'not_sent';

/** Tells a request that never left the phone from one that may have reached the operator. */
export function requireConnection(): void {
  if (onlineManager.isOnline()) return;

  const message = 'No connection. Find a spot with signal and try again.';
  throw new ApiError('unreachable', { code: NOT_SENT, message });
}
