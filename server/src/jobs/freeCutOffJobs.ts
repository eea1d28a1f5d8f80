import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Sweep, TaskHandler } from './tasks';

/**
 * The queue keeps a dead worker's jobs locked for 4 hours. No task runs for 5 minutes, so a worker
 * that has held one for so long is dead. A sweep may rightly run longer, and so proves nothing.
 */
export function freeCutOffJobs(db: Database, tasks: TaskHandler[]): Sweep {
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
