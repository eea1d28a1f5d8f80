import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestDatabase, type TestDatabase } from '../../../test/server/testDatabases';
import { systemClock } from '../clock';
import { openDatabase, type Database } from '../db/database';
import { connectClient, migrateDatabase } from '../db/migrate';
import { jobRunnerOptions, startJobs } from '../jobs/runner';
import { enqueue, type CronJob, type TaskHandler } from '../jobs/tasks';
import { createLog } from '../log';
import { createMetrics } from '../metrics';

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
  const options = jobRunnerOptions(
    { db, log, clock: systemClock, metrics: createMetrics() },
    cronJobs,
    tasks,
  );
  onTestFinished(startJobs(options, log).stop);
}

test('a connection that dies as a transaction begins gives its place in the pool back', async () => {
  const pool = db.$client;
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(db.transaction(tx => tx.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});

test.each([
  ['query', () => db.execute(sql`select 2`)],
  ['transaction', () => db.transaction(tx => tx.execute(sql`select 2`))],
])('a %s gets past connections that died in silence, and tries only one', async (_, work) => {
  const clients = await Promise.all(Array.from({ length: 8 }, () => db.$client.connect()));
  const asked = clients.map(client => vi.spyOn(client, 'query'));
  for (const client of clients) {
    client.connection.stream.removeAllListeners('data');
    client.release();
  }
  await sleep(50);

  expect(await work()).toMatchObject({ rowCount: 1 });
  expect(asked.flatMap(query => query.mock.calls)).toEqual([['select 1']]);
});

test('migrations and jobs keep no lock, setting or statement in a session, which a pooler swaps', async () => {
  const query = vi.spyOn(Client.prototype, 'query');
  const job = vi.fn(async () => {});

  await migrateDatabase(database.url);
  runJobs([], [{ name: 'pooled', run: job }]);
  await queue('pooled');
  await vi.waitFor(() => expect(job).toHaveBeenCalled(), patiently);

  const sent = query.mock.calls.map(([one]: any) =>
    typeof one === 'string' ? { text: one } : one,
  );
  expect(sent.some(({ text }) => text.includes('halto migrations'))).toBe(true);
  expect(
    sent.filter(({ name, text }) => name || /advisory_lock|^set (?!local)/i.test(text)),
  ).toEqual([]);
});

test('a server says so while it waits for another to migrate', async () => {
  const other = await connectClient(database.url);
  await other.query("select pg_advisory_lock(hashtext('halto migrations'))");
  const lines: string[] = [];

  const migrated = migrateDatabase(
    database.url,
    createLog('warn', { write: line => lines.push(line) }),
  );
  await expect.poll(() => lines.join()).toContain('Waiting for another server');
  await other.end();

  await expect(migrated).resolves.toBeUndefined();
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
