import { makeWorkerUtils } from 'graphile-worker';
import type { Database } from '../db/database';
import type { Sweep } from './tasks';

/** The queue would keep a job that ran out of attempts for ever. Each failure is in the log. */
export function clearFailedJobs(db: Database): Sweep {
  return {
    name: 'clear_failed_jobs',
    cron: '30 2 * * 0',
    async run() {
      const queue = await makeWorkerUtils({ pgPool: db.$client });
      await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(queue.release);
    },
  };
}
