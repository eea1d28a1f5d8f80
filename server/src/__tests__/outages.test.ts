import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestDatabase, type TestDatabase } from '../../../test/server/testDatabases';
import { systemClock } from '../clock';
import { openDatabase, type Database } from '../db/database';
import { jobRunnerOptions, startJobs } from '../jobs/runner';
import { enqueue, type CronJob, type TaskHandler } from '../jobs/tasks';
import { createLog } from '../log';

const log = createLog('silent');
const patiently = { timeout: 20_000 };

let database: TestDatabase;
let db: Database;

beforeAll(async () => {
  database = await createTestDatabase(inject('templateDatabaseUrl'));
  db = openDatabase(database.url, log);
});
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

const queue = (name: string) => enqueue(db, { name, payload: z.object({}) }, {});

function runJobs(cronJobs: CronJob[], tasks: TaskHandler[]) {
  const options = jobRunnerOptions({ db, log, clock: systemClock }, cronJobs, tasks);
  onTestFinished(startJobs(options, log).stop);
}

test('a connection that dies as a transaction begins gives its place in the pool back', async () => {
  const pool = db.$client;
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(db.transaction(tx => tx.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});

test('jobs go on after the database went away in the middle of one', async () => {
  const cutOff = vi.fn(() => database.setReachable(false));
  const later = vi.fn(async () => {});
  runJobs(
    [],
    [
      { name: 'cut_off', run: cutOff },
      { name: 'later', run: later },
    ],
  );

  await queue('cut_off');
  await vi.waitFor(() => expect(cutOff).toHaveResolved(), patiently);
  await expect(db.execute(sql`select 1`)).rejects.toThrow();
  await database.setReachable(true);

  await queue('later');
  await vi.waitFor(() => expect(later).toHaveBeenCalled(), patiently);
});

test('a cron job that outlasts its interval runs once, and holds up no other job', async () => {
  let finish = () => {};
  const endless = new Promise<void>(resolve => (finish = resolve));
  const [slow, quick] = [vi.fn(() => endless), vi.fn(async () => {})];
  runJobs([{ name: 'slow', cron: '0 0 1 1 *', run: slow }], [{ name: 'quick', run: quick }]);
  onTestFinished(finish);

  for (let tick = 0; tick < 12; tick++) await queue('slow');
  await queue('quick');

  await vi.waitFor(() => expect(quick).toHaveBeenCalled(), patiently);
  expect(slow).toHaveBeenCalledOnce();
});
