import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_LANGUAGE } from '@halto/contract';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Clock } from '../clock';
import type { Services } from '../feature';
import { inLanguage } from '../language';
import type { Log } from '../log';
import type { CronJob, TaskHandler } from './tasks';

// More than the cron jobs that can wait on a provider or an operator, so that mail still goes.
const CONCURRENT_JOBS = 6;
const RESTART_PAUSE_MS = 1000;

type JobDeps = Pick<Services, 'db' | 'clock' | 'log' | 'metrics'>;

function observed({ name, run }: TaskHandler, { log, metrics }: JobDeps): Task {
  return async payload => {
    const timeJob = metrics.jobs.startTimer({ task: name });

    try {
      // The queue's connection may have been opened by a request, whose language it then carries.
      await inLanguage(DEFAULT_LANGUAGE, () => run(payload));
      timeJob({ outcome: 'done' });
    } catch (error) {
      timeJob({ outcome: 'failed' });
      log.error({ err: error, job: name }, 'A job failed');
      // The queue stores the message, and the original's may quote a customer's data.
      return Promise.reject(new Error("See the server's log."));
    }
  };
}

/** A slow cron job would otherwise take one more worker at each tick, until it had them all. */
function skippedWhileRunning(cronJob: CronJob, clock: Clock): TaskHandler {
  let isRunning = false;

  return {
    name: cronJob.name,
    async run() {
      if (isRunning) return;

      isRunning = true;
      await cronJob.run(clock.now()).finally(() => (isRunning = false));
    },
  };
}

function queueLogger(log: Log): Logger {
  return new Logger(
    () => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)),
  );
}

export function jobRunnerOptions(
  deps: JobDeps,
  cronJobs: CronJob[],
  tasks: TaskHandler[],
): RunnerOptions {
  const { db, clock, log } = deps;
  const handlers = [...tasks, ...cronJobs.map(cronJob => skippedWhileRunning(cronJob, clock))];

  return {
    pgPool: db.$client,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Behind a pooler, the next statement may run in another session.
    noPreparedStatements: true,
    logger: queueLogger(log),
    // When the end of a job cannot be saved, graphile-worker by default leaves a rejection
    // unhandled, which ends the process. With these delays set, it stops its runner instead.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(handlers.map(handler => [handler.name, observed(handler, deps)])),
    // A failed cron job is not retried: the next one does its work. None waits behind a pile of mail.
    parsedCronItems: parseCronItems(
      cronJobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { maxAttempts: 1, priority: -1 },
      })),
    ),
  };
}

export interface RunningJobs {
  /** Resolves when the jobs under way are done. */
  stop(): Promise<void>;
}

/** Runs jobs until it is stopped, with a new runner whenever a database outage has ended one. */
export function startJobs(options: RunnerOptions, log: Log): RunningJobs {
  const stopper = new AbortController();
  const { signal } = stopper;
  const stopped = once(signal, 'abort').then(() => true);

  async function runUntilEnded(): Promise<void> {
    const taskList = { ...options.taskList };

    try {
      // A copy, since the queue keeps state for each options object.
      const runner = await run({ ...options, taskList });
      if (await Promise.race([runner.promise, stopped])) await runner.stop();
    } finally {
      // It keeps them for ever, and through the tasks a whole region.
      for (const name of Object.keys(taskList)) taskList[name] = undefined;
    }
  }

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runUntilEnded().catch((err: unknown) => log.warn({ err }, 'Jobs cannot run'));
      await sleep(RESTART_PAUSE_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = runUntilStopped();

  return {
    stop() {
      stopper.abort();
      return loop;
    },
  };
}
