import { sql } from 'drizzle-orm';
import pMap from 'p-map';
import type { z } from 'zod';
import type { Queryable } from '../db/database';
import type { Log } from '../log';

/** Does whatever is due at `now`. It must be safe to run twice, and on two servers at once. */
export interface CronJob {
  /** Letters, digits and underscores. */
  name: string;
  /** In UTC. */
  cron: string;
  run(now: Date): Promise<void>;
}

/**
 * One piece of work that is retried, with growing pauses, for about four days. Each try must end
 * within 5 minutes: after that it counts as stalled, and is started again.
 */
export interface Task<Payload> {
  name: string;
  /** Ids only: a payload outlives the deletion of an account. */
  payload: z.ZodType<Payload>;
}

export interface TaskHandler {
  name: string;
  run(payload: unknown): Promise<void>;
}

export function handleTask<Payload>(
  task: Task<Payload>,
  run: (payload: Payload) => Promise<void>,
): TaskHandler {
  return { name: task.name, run: payload => run(task.payload.parse(payload)) };
}

/** In a transaction, the task is queued only if that commits. `key` finds it in the queue. */
export async function enqueue<Payload>(
  db: Queryable,
  task: Task<Payload>,
  payload: Payload,
  key: string | null = null,
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json, job_key => ${key})`,
  );
}

// A third of the database pool, so that riders' calls are still served.
const AT_ONCE = 8;

/** Works through a cron job's items. One that fails stops no other, and waits for the next run. */
export async function forEachSettled<Item>(
  log: Log,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const logFailure = (err: unknown): void => log.warn({ err }, 'An item of a cron job failed');
  await pMap(items, item => work(item).catch(logFailure), { concurrency: AT_ONCE });
}
