import type { App } from '@halto/server';
import { makeWorkerUtils, runOnce } from 'graphile-worker';

/** Runs every cron job at the app's clock, then every queued task, whenever they are scheduled. */
export async function runDueJobs({ cronJobs, jobs, services }: App): Promise<void> {
  for (const cronJob of cronJobs) await cronJob.run(services.clock.now());

  const { rows } = await services.db.$client.query<{ id: string }>(
    'select id from graphile_worker.jobs',
  );
  if (rows.length === 0) return;

  // The queue keeps real time, so a failed task's pause is ended by hand.
  const queue = await makeWorkerUtils({ ...jobs });
  await queue
    .rescheduleJobs(
      rows.map(({ id }) => id),
      { runAt: new Date(0) },
    )
    .finally(queue.release);

  // The options batch outcomes, or the queue would return before it has stored them.
  await runOnce({ ...jobs });
}
