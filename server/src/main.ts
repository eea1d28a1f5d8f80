import { loadRegion } from '@halto/planner';
import { createApp } from './app';
import { systemClock } from './clock';
import { migrateDatabase } from './db/migrate';
import { listen } from './http/listen';
import { importInProcess } from './importInProcess';
import { startJobs } from './jobs/runner';
import { runCommand, waitForStopSignal } from './lifecycle';
import { createLog } from './log';
import { loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  const log = createLog(settings.logLevel);

  const [region] = await Promise.all([
    loadRegion(settings.regionDir, {
      cacheDir: settings.cacheDir,
      onProgress: step => log.info(step),
      runImport: importInProcess,
    }),
    migrateDatabase(settings.databaseUrl),
  ]);

  const app = await createApp({ settings, region, log, clock: systemClock, paymentProvider: null });
  const jobs = startJobs(app.jobs, log);
  const listener = await listen(app.router.fetch, settings);
  const toldToStop = waitForStopSignal();
  log.info({ url: listener.url, region: region.name }, 'Halto is listening');

  await toldToStop;
  log.info('Halto is stopping');
  await Promise.all([listener.close(), jobs.stop()]);
  await app.close();
});
