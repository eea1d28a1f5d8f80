import type { Remote } from '../api/remote';
import { isOld } from '../utils/age';
import { useIsOnline } from './useConnection';
import { useNow } from './useNow';

/** Data may be called live only while it is young and its refreshes get through. */
export function useIsCurrent(
  { error }: Pick<Remote<unknown>, 'error'>,
  asOf: Date | string | null,
): boolean {
  const now = useNow();
  return useIsOnline() && !error && asOf !== null && !isOld(asOf, now);
}
