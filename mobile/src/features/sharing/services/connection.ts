import { regionApi, t } from '@halto/contract';
import { onlineManager } from '@tanstack/react-query';
import { ApiError, call } from '../../../api';

export const NOT_SENT = 'not_sent';

/** Tells a request that never left the phone from one that may have reached the operator. */
export async function requireConnection(): Promise<void> {
  // The phone may be wrong about being offline, and any answer puts it right.
  if (!onlineManager.isOnline()) await Promise.allSettled([call(regionApi.read)]);
  if (onlineManager.isOnline()) return;

  const message = t('sharing.notSent');
  throw new ApiError('unreachable', { code: NOT_SENT, message });
}
