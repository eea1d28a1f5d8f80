import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Clock } from '../clock';
import type { Services } from '../feature';
import type { Log } from '../log';
import type { Sweep, TaskHandler } from './tasks';

// More than the sweeps that can wait on a payment provider or an operator, so that mail still goes.
const CONCURRENT_JOBS = 6;

function logged({ name, run }: TaskHandler, log: Log): Task {
  return payload =>
    run(payload).catch((error: unknown) => {
      log.error({ err: error, job: name }, 'A job failed');
      // The queue stores the message, and the original's may quote a customer's data.
      throw new Error("See the server's log.");
    });
}

/** A slow sweep would otherwise take one more worker at each turn, until it had them all. */
function skippedWhileRunning(sweep: Sweep, clock: Clock): TaskHandler {
  let isRunning = false;

  return {
    name: sweep.name,
    async run() {
      if (isRunning) return;

      isRunning = true;
      await sweep.run(clock.now()).finally(() => (isRunning = false));
    },
  };
}

function queueLogger(log: Log): Logger {
  return new Logger(
    () => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)),
  );
}

export function jobRunnerOptions(
  { db, clock, log }: Pick<Services, 'db' | 'clock' | 'log'>,
  sweeps: Sweep[],
  tasks: TaskHandler[],
): RunnerOptions {
  const handlers = [...tasks, ...sweeps.map(sweep => skippedWhileRunning(sweep, clock))];

  return {
    pgPool: db.$client,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: queueLogger(log),
    taskList: Object.fromEntries(handlers.map(handler => [handler.name, logged(handler, log)])),
    // A failed sweep is not retried: the next one does its work.
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, cron }) => ({ task: name, match: cron, options: { maxAttempts: 1 } })),
    ),
  };
}
