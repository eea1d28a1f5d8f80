import { loadRegion } from '@halto/planner';
import {
  createApp,
  createLog,
  DEFAULT_CACHE_DIR,
  importInProcess,
  migrateDatabase,
  readSettings,
  startJobs,
  type App,
  type Environment,
} from '@halto/server';
import { createSettableClock } from './clock';
import { createControls, refreshFeeds } from './controls';
import { startInbox } from './inbox';
import { listenEarly } from './listenEarly';
import { createLocalPayments } from './payments';
import { startLiveSimulator } from './realtime';
import { DEVELOPMENT_SETTINGS } from './settings';
import { startSharingOperators } from './sharing';
import type { StandIn } from './standIn';

export interface StackOptions {
  databaseUrl: string;
  regionDir: string;
  /** Only the demo region has simulated live times and operators. */
  demo: boolean;
  now: Date;
  apiPort: number;
  controlPort: number;
  /** These win over the development defaults. */
  settings: Environment;
  workersDir?: string;
  serveApp(behind: {
    apiUrl: string;
    controlUrl: string;
  }): Promise<{ url: string; close(): Promise<void> }>;
}

export interface Stack {
  appUrl: string;
  apiUrl: string;
  app: App;
  /** Puts the clock, the inbox and the stand-ins back to how they started. */
  reset(): Promise<void>;
  close(): Promise<void>;
}

/** The real server, with a stand-in for every outside party, and the app in front of it. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { databaseUrl, regionDir, demo } = options;
  const clock = createSettableClock(options.now);

  const api = await listenEarly(options.apiPort);
  const control = await listenEarly(options.controlPort);
  const [page, region, inbox] = await Promise.all([
    options.serveApp({ apiUrl: api.url, controlUrl: control.url }),
    loadRegion(regionDir, {
      cacheDir: options.settings.CACHE_DIR || DEFAULT_CACHE_DIR,
      ...(!demo && { onProgress: console.log, runImport: importInProcess }),
    }),
    startInbox(clock),
    migrateDatabase(databaseUrl),
  ]);
  const appUrl = new URL(page.url).origin;
  const publicUrl = `${appUrl}/api`;

  const payments = createLocalPayments({ tariff: region.tariff });
  const standIns: Record<string, StandIn> = { payments };
  if (demo) {
    standIns.live = await startLiveSimulator({ clock });
    standIns.operator = await startSharingOperators({ clock, publicUrl });
  }
  const everyStandIn = Object.values(standIns);

  const settings = readSettings({
    ...DEVELOPMENT_SETTINGS,
    ...Object.assign({}, ...everyStandIn.map(standIn => standIn.settings)),
    ...options.settings,
    DATABASE_URL: databaseUrl,
    REGION_DIR: regionDir,
    PUBLIC_URL: publicUrl,
    SMTP_URL: inbox.smtpUrl,
  });
  const config = Object.assign({}, region.config, ...everyStandIn.map(standIn => standIn.feeds));
  const app = await createApp({
    settings,
    clock,
    region: { ...region, config },
    log: createLog(settings.logLevel),
    paymentProvider: payments.provider,
    workersDir: options.workersDir,
  });

  const jobs = startJobs(app.jobs, app.services.log);
  await refreshFeeds(app);
  api.answerWith(app.router.fetch);
  control.answerWith(createControls({ app, clock, inbox, demo, standIns }).fetch);

  return {
    appUrl,
    apiUrl: api.url,
    app,
    async reset() {
      clock.set(options.now);
      inbox.messages.length = 0;
      await Promise.all(everyStandIn.map(standIn => standIn.reset()));
      await refreshFeeds(app);
    },
    async close() {
      await Promise.all([page.close(), api.close(), control.close(), jobs.stop()]);
      await app.close();
      await Promise.all([inbox.close(), ...everyStandIn.map(standIn => standIn.close?.())]);
    },
  };
}
