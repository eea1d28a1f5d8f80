import type { App } from '@halto/server';
import { makeWorkerUtils, runOnce } from 'graphile-worker';

/** Runs every sweep at the app's clock, then every queued task, without waiting for their turn. */
export async function runDueJobs({ sweeps, jobs, services }: App): Promise<void> {
  for (const sweep of sweeps) await sweep.run(services.clock.now());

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

  // Unless outcomes are batched, the queue returns before it has stored them.
  const worker = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };
  await runOnce({ ...jobs, preset: { worker } });
}
