import type { RegionConfig } from '@halto/planner';
import type { Environment } from '@halto/server';
import type { Hono } from 'hono';

/** Something that plays an outside party. The server reaches it over its real protocol. */
export interface StandIn {
  /** Its switches, for the dev panel and for tests. */
  controls: Hono;
  /** The settings and feed addresses that point the server at it. */
  settings?: Environment;
  feeds?: Partial<Pick<RegionConfig, 'realtime' | 'gbfs'>>;
  /** Back to the state it started in. */
  reset(): void | Promise<void>;
  close?(): Promise<void>;
}
