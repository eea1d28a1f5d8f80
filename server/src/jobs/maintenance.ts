import { sql } from 'drizzle-orm';
import { makeWorkerUtils } from 'graphile-worker';
import type { Database } from '../db/database';
import type { CronJob, TaskHandler } from './tasks';

/** The queue would keep a job that ran out of attempts for ever. Each failure is in the log. */
export function clearFailedJobs(db: Database): CronJob {
  return {
    name: 'clear_failed_jobs',
    cron: '30 2 * * 0',
    async run() {
      const queue = await makeWorkerUtils({ pgPool: db.$client });
      await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(queue.release);
    },
  };
}

/**
 * The queue keeps a dead worker's jobs locked for 4 hours. No task runs for 5 minutes, so a worker
 * that has held one for so long is dead. A cron job may rightly run longer, and so proves nothing.
 */
export function unlockStalledJobs(db: Database, tasks: TaskHandler[]): CronJob {
  return {
    name: 'free_cut_off_jobs',
    cron: '* * * * *',
    async run() {
      // The queue keeps the database's time.
      await db.execute(sql`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs
          where task_identifier in ${tasks.map(task => task.name)}
            and locked_at < now() - interval '5 minutes'))`);
    },
  };
}
