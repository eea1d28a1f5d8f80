import type { LoadedRegion } from '@halto/planner';
import type { Clock } from '@halto/server';
import { Hono } from 'hono';
import type { StandIn } from '../standIn';

export async function startLiveSimulator(parts: {
  region: LoadedRegion;
  clock: Clock;
}): Promise<StandIn> {
  void parts;
  return { controls: new Hono(), reset() {} };
}
