import type { OpenAPIHono } from '@hono/zod-openapi';
import type { RunnerOptions } from 'graphile-worker';
import { createFeatures, type Features } from './composition';
import { openDatabase } from './db/database';
import type { Feature, Services } from './feature';
import type { PaymentProvider } from './features/payments';
import { serveRegion } from './features/region';
import { createApi } from './http/api';
import type { HttpEnvironment } from './http/environment';
import { createRouter } from './http/router';
import { clearFailedJobs, unlockStalledJobs } from './jobs/maintenance';
import { jobRunnerOptions } from './jobs/runner';
import type { CronJob } from './jobs/tasks';
import { createMailer } from './mail/mailer';
import { dropFailedMail, sendQueuedMail } from './mail/outbox';
import { createSecrets } from './secrets';

/** Everything that differs between production, development and tests. */
export interface AppDeps extends Pick<
  Services,
  'settings' | 'region' | 'clock' | 'log' | 'workersDir'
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
  close(): Promise<void>;
}

/** The database must be migrated already. */
export async function createApp({ paymentProvider, ...deps }: AppDeps): Promise<App> {
  const { settings, log } = deps;
  const services: Services = {
    ...deps,
    db: openDatabase(settings.databaseUrl, log),
    mailer: createMailer(settings.smtpUrl, settings.mailFrom),
    secrets: createSecrets(settings.secretKey),
  };

  const features = await createFeatures(services, paymentProvider);
  const all: Feature[] = Object.values(features);

  const router = createRouter(services);
  const api = createApi(router, features.auth.requireCustomer);
  for (const feature of all) feature.routes?.(api);
  serveRegion(api, {
    ...services,
    feedHealth: () => all.flatMap(feature => feature.feedHealth?.() ?? []),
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
    async close() {
      await Promise.all(all.map(feature => feature.close?.()));
      await services.db.$client.end();
    },
  };
}
