import { systemClock } from './clock';
import { runCommand, waitForStopSignal } from './lifecycle';
import { createLog } from './log';
import { startServer } from './server';
import { loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  const log = createLog(settings.logLevel);

  const server = await startServer({ settings, log, clock: systemClock, paymentProvider: null });
  const toldToStop = waitForStopSignal();
  log.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Halto is listening');

  await toldToStop;
  log.info('Halto is stopping');
  await server.close();
});
