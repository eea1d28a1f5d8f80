import type { FeedHealth, ThreadHealth } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Api } from './http/api';
import type { CronJob, TaskHandler } from './jobs/tasks';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Metrics } from './metrics';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What every feature is given. */
export interface Services {
  settings: Settings;
  region: LoadedRegion;
  /** Why the files in the region's folder are not the ones in service. */
  regionProblem?(): string | null;
  db: Database;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  metrics: Metrics;
  secrets: Secrets;
  /** Threads that were built beforehand, for a server that runs from the source. */
  workersDir?: string;
}

/** What a feature adds to the server. */
export interface Feature {
  routes?(api: Api): void;
  cronJobs?: CronJob[];
  tasks?: TaskHandler[];
  /** The state of the feeds that it polls, for /health. */
  feedHealth?(): FeedHealth[];
  threadHealth?(): ThreadHealth[];
  close?(): Promise<void>;
}
