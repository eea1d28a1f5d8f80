import { regionApi, type Region } from '@halto/contract';
import { region } from '../../fixtures';
import type { StandIn } from '../standIn';

/** Returns the region that it serves, for a test to change. */
export function install({ on, now }: StandIn): Region {
  const served = structuredClone(region);

  on(regionApi.read, () => ({ ...served, now: now().toISOString() }));
  return served;
}
