import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import type { Log } from '../log';

export interface RunningJobs {
  /** Resolves when the jobs under way are done. */
  stop(): Promise<void>;
}

const RESTART_PAUSE_MS = 1000;

// When the end of a job cannot be saved, graphile-worker by default leaves a rejection unhandled,
// which ends the process. With these delays set, it stops its runner instead.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs jobs until it is stopped, with a new runner whenever a database outage has ended one. */
export function startJobs(options: RunnerOptions, log: Log): RunningJobs {
  const stopper = new AbortController();
  const { signal } = stopper;
  const toldToStop = once(signal, 'abort').then(() => true);

  async function runUntilEnded(): Promise<void> {
    const runner = await run({ ...options, preset });

    if (await Promise.race([runner.promise, toldToStop])) await runner.stop();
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
