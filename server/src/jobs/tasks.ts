import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../db/database';

/** Does whatever is due at `now`. It must be safe to run twice, and on two servers at once. */
export interface Sweep {
  /** Letters, digits and underscores. */
  name: string;
  /** In UTC. */
  cron: string;
  run(now: Date): Promise<void>;
}

/**
 * One piece of work that is retried, with growing pauses, for about four days. Each try must end
 * within 5 minutes: after that it counts as cut off, and is started again.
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
