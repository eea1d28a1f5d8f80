import { systemClock } from './clock';
import { APP_NAME } from './language';
import { runCommand, waitForStopSignal } from './lifecycle';
import { createLog } from './log';
import { startServer } from './server';
import { loadEnvironment, readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  const log = createLog(settings.logLevel);

  const server = await startServer({ settings, log, clock: systemClock, paymentProvider: null });
  const toldToStop = waitForStopSignal();
  log.info({ url: server.url, metricsUrl: server.metricsUrl }, `${APP_NAME} is listening`);

  await toldToStop;
  log.info(`${APP_NAME} is stopping`);
  await server.close();
});
