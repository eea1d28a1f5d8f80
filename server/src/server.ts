import type { LoadedRegion } from '@halto/planner';
import { Hono } from 'hono';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { createApp, type App, type AppDeps } from './app';
import { migrateDatabase } from './db/migrate';
import { readGauges, RegionFiles } from './features/region';
import { listen, type FetchHandler, type Listener } from './http/listen';
import { startJobs } from './jobs/runner';

export interface Server extends Listener {
  metricsUrl: string | undefined;
  /** Looks at the region's files now, and resolves when what was due is done. */
  checkFiles(): Promise<void>;
}

/** An app at work. A call or job stays with the app, and thus the region, that it began with. */
interface Shift {
  app: App;
  fetch: FetchHandler;
  /** Closes the app once its calls and jobs are done. */
  end(successor?: App): Promise<void>;
}

/** The whole server, which goes over to a new region whenever the files change. */
export async function startServer(deps: Omit<AppDeps, 'region'>): Promise<Server> {
  const { settings, log } = deps;
  await migrateDatabase(settings.databaseUrl, log);

  const files = new RegionFiles(deps);
  let shift = startShift(
    await files.open(region => createApp({ ...deps, region, regionProblem: () => files.problem })),
  );
  let earlierShifts: Promise<unknown> = Promise.resolve();

  async function changeShift(region: LoadedRegion): Promise<void> {
    const before = shift;
    shift = startShift(await before.app.withRegion(region));

    // A long job holds up neither /health nor the next change.
    earlierShifts = Promise.allSettled([earlierShifts, before.end(shift.app)]);
  }

  const listener = await listen((request, env) => shift.fetch(request, env), settings);
  const metrics = await listenForPrometheus(() => shift.app);
  const watching = files.watch(changeShift);

  return {
    url: listener.url,
    metricsUrl: metrics?.url,
    checkFiles: watching.refresh,
    async close() {
      await Promise.all([listener.close(), metrics?.close(), watching.stop()]);
      await earlierShifts;
      await shift.end();
    },
  };
}

function startShift(app: App): Shift {
  const jobs = startJobs(app.jobs, app.services.log);
  const calls = new Set<unknown>();

  return {
    app,
    fetch(request, env) {
      const call = Promise.resolve(app.router.fetch(request, env));
      calls.add(call);
      return call.finally(() => calls.delete(call));
    },
    async end(successor) {
      await Promise.allSettled([...calls, jobs.stop()]);
      await app.close(successor);
    },
  };
}

async function listenForPrometheus(currentApp: () => App): Promise<Listener | undefined> {
  const { settings, metrics, db } = currentApp().services;
  if (settings.metricsPort === undefined) return undefined;
  collectDefaultMetrics({ register: metrics.registry });

  const router = new Hono().get('/metrics', async context => {
    const all = Registry.merge([metrics.registry, await readGauges(db, currentApp().health)]);
    return context.body(await all.metrics(), 200, { 'Content-Type': all.contentType });
  });
  return listen(router.fetch, { host: settings.host, port: settings.metricsPort });
}
