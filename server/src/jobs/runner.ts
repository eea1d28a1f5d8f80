import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Services } from '../feature';
import type { Log } from '../log';
import type { Sweep, TaskHandler } from './tasks';

const CONCURRENT_JOBS = 4;

function logged({ name, run }: TaskHandler, log: Log): Task {
  return payload =>
    run(payload).catch((error: unknown) => {
      log.error({ err: error, job: name }, 'A job failed');
      // The queue stores the message, and the original's may quote a customer's data.
      throw new Error("See the server's log.");
    });
}

function queueLogger(log: Log): Logger {
  return new Logger(
    () => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)),
  );
}

export function jobRunnerOptions(
  { db, clock, log }: Services,
  sweeps: Sweep[],
  tasks: TaskHandler[],
): RunnerOptions {
  const sweepTasks = sweeps.map(sweep => ({ name: sweep.name, run: () => sweep.run(clock.now()) }));
  const handlers = [...tasks, ...sweepTasks];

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
