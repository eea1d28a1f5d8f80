import { loadRegion, type RegionConfig } from '@halto/planner';
import {
  createApp,
  createLog,
  listen,
  readSettings,
  type App,
  type Environment,
  type PaymentProvider,
} from '@halto/server';
import { inject } from 'vitest';
import { createSettableClock, type SettableClock } from '../../dev/server/clock';
import { startInbox, type Inbox } from '../../dev/server/inbox';
import { runDueJobs } from '../../dev/server/runDueJobs';
import { DEVELOPMENT_SETTINGS } from '../../dev/server/settings';
import {
  createApiClient,
  newEmail,
  signInByMail,
  type ApiClient,
  type SignedInClient,
} from './apiClient';
import { createTestDatabase, type TestDatabase } from './testDatabases';
import { TEST_START } from './testDay';

/** Where the server believes that it is. Nothing listens there, and nothing needs to. */
export const TEST_PUBLIC_URL = 'https://localhost';

export interface TestServerOptions {
  settings?: Environment;
  /** Laid over the region's own region.json. */
  config?: Partial<RegionConfig>;
  paymentProvider?: PaymentProvider;
  /** Pass another server's clock and database to run side by side with it. */
  clock?: SettableClock;
  database?: TestDatabase;
}

export interface TestServer {
  url: string;
  app: App;
  db: App['services']['db'];
  database: TestDatabase;
  clock: SettableClock;
  inbox: Inbox;
  /** Every line that the server logged, at any level. */
  logLines: string[];
  guest: ApiClient;
  signIn(email?: string): Promise<SignedInClient>;
  /** Jobs run only when a test calls this. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** The real server on loopback: demo region, PostgreSQL and SMTP. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = options.clock ?? createSettableClock(TEST_START);
  const database = options.database ?? (await createTestDatabase(inject('templateDatabaseUrl')));
  const inbox = await startInbox(clock);
  const logLines: string[] = [];

  const settings = readSettings({
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: database.url,
    REGION_DIR: inject('demoRegionDir'),
    PUBLIC_URL: TEST_PUBLIC_URL,
    SMTP_URL: inbox.smtpUrl,
    PLANNER_WORKERS: '1',
    ...options.settings,
  });
  const region = await loadRegion(settings.regionDir, { cacheDir: settings.cacheDir });
  const app = await createApp({
    settings,
    clock,
    region: { ...region, config: { ...region.config, ...options.config } },
    log: createLog('debug', { write: line => logLines.push(line) }),
    paymentProvider: options.paymentProvider ?? null,
    workersDir: inject('workersDir'),
  });
  const listener = await listen(app.router.fetch, { host: '127.0.0.1', port: 0 });

  return {
    url: listener.url,
    app,
    db: app.services.db,
    database,
    clock,
    inbox,
    logLines,
    guest: createApiClient(listener.url),
    signIn: (email = newEmail()) => signInByMail(listener.url, email, () => inbox.messages),
    runJobs: () => runDueJobs(app),
    async close() {
      await listener.close();
      await Promise.all([app.close(), inbox.close()]);
      if (!options.database) await database.drop();
    },
  };
}
