import type { Clock } from '@halto/server';
import { Hono } from 'hono';
import type { StandIn } from '../standIn';

export async function startSharingOperators(parts: {
  clock: Clock;
  publicUrl: string;
}): Promise<StandIn> {
  void parts;
  return { controls: new Hono(), reset() {} };
}
