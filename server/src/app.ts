import { isDeepStrictEqual } from 'node:util';
import type { Health } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { RunnerOptions } from 'graphile-worker';
import { createFeatures, type Features, type Handover } from './composition';
import { openDatabase } from './db/database';
import type { Feature, Services } from './feature';
import type { PaymentProvider } from './features/payments';
import { checkHealth, serveRegion } from './features/region';
import { createApi } from './http/api';
import type { HttpEnvironment } from './http/environment';
import { createRouter } from './http/router';
import { clearFailedJobs, unlockStalledJobs } from './jobs/maintenance';
import { jobRunnerOptions } from './jobs/runner';
import type { CronJob } from './jobs/tasks';
import { createMailer } from './mail/mailer';
import { dropFailedMail, sendQueuedMail } from './mail/outbox';
import { createMetrics } from './metrics';
import { createSecrets } from './secrets';

/** Everything that differs between production, development and tests. */
export interface AppDeps extends Pick<
  Services,
  'settings' | 'region' | 'regionProblem' | 'clock' | 'log' | 'workersDir'
> {
  /** With none, nothing is on sale. */
  paymentProvider: PaymentProvider | null;
}

export interface App {
  services: Services;
  features: Features;
  router: OpenAPIHono<HttpEnvironment>;
  cronJobs: CronJob[];
  /** For graphile-worker: the cron jobs on their schedules, and the queued tasks. */
  jobs: RunnerOptions;
  health(): Promise<Health>;
  /** The same app on another region, ready to take over: its threads run and its feeds are read. */
  withRegion(region: LoadedRegion): Promise<App>;
  /** Leaves open what it shares with a successor that `withRegion` made. */
  close(successor?: App): Promise<void>;
}

/** The database must be migrated already. */
export function createApp({ paymentProvider, ...deps }: AppDeps): Promise<App> {
  const { settings, log } = deps;
  const services: Services = {
    ...deps,
    db: openDatabase(settings.databaseUrl, log),
    mailer: createMailer(settings.smtpUrl, settings.mailFrom),
    metrics: createMetrics(),
    secrets: createSecrets(settings.secretKey),
  };
  return assembleApp(services, paymentProvider);
}

async function assembleApp(
  services: Services,
  paymentProvider: PaymentProvider | null,
  handover?: Handover,
): Promise<App> {
  const features = await createFeatures(services, paymentProvider, handover);
  const all: Feature[] = Object.values(features);
  const health = (): Promise<Health> => checkHealth(services, all);

  const router = createRouter(services);
  const api = createApi(router, features.auth.requireCustomer);
  for (const feature of all) feature.routes?.(api);
  serveRegion(api, {
    ...services,
    health,
    onSale: {
      tickets: features.tickets.onSale,
      monthlyTicket: features.subscriptions.onSale,
      checkIn: features.checkIn.onSale,
    },
  });

  const tasks = [...all.flatMap(feature => feature.tasks ?? []), sendQueuedMail(services)];
  const cronJobs = [
    ...all.flatMap(feature => feature.cronJobs ?? []),
    dropFailedMail(services),
    clearFailedJobs(services.db),
    unlockStalledJobs(services.db, tasks),
  ];

  return {
    services,
    features,
    router,
    cronJobs,
    jobs: jobRunnerOptions(services, cronJobs, tasks),
    health,
    async withRegion(region) {
      const keepsStations = isDeepStrictEqual(region.config.gbfs, services.region.config.gbfs);
      const next = await assembleApp({ ...services, region }, paymentProvider, {
        runningStations: keepsStations ? features.stations : undefined,
        liveMessages: features.realtime.lastMessages(),
      });

      const { realtime, stations } = next.features;
      await Promise.all([realtime.refresh(), keepsStations || stations.refresh()]);
      return next;
    },
    async close(successor) {
      const inUse: Feature[] = Object.values(successor?.features ?? {});
      await Promise.all(all.map(feature => inUse.includes(feature) || feature.close?.()));
      if (!successor) await services.db.$client.end();
    },
  };
}
