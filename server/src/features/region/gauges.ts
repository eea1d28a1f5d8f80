import type { Health } from '@halto/contract';
import { sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { Gauge, Registry } from 'prom-client';
import type { Database } from '../../db/database';
import { DATABASE_TIMEOUT_MS } from './health';

/** A value that is not known is left out. */
type Reading = [labels: Record<string, string>, value: number | boolean | null];

/** The state of this moment for Prometheus: what /health says, and the job queue. */
export async function readGauges(
  db: Database,
  checkHealth: () => Promise<Health>,
): Promise<Registry> {
  const [{ status, database, timetable, feeds, threads }, jobs] = await Promise.all([
    checkHealth(),
    countJobs(db),
  ]);
  const registry = new Registry();

  function add(name: string, help: string, readings: Reading[]): void {
    if (readings.length === 0) return;

    const labelNames = Object.keys(readings[0][0]);
    const gauge = new Gauge({ name: `halto_${name}`, help, labelNames, registers: [registry] });
    for (const [labels, value] of readings) if (value !== null) gauge.set(labels, Number(value));
  }
  const byFeed = (read: (feed: Health['feeds'][number]) => Reading[1]): Reading[] =>
    feeds.map(feed => [{ feed: feed.id, kind: feed.kind }, read(feed)]);
  const byPool = (count: 'up' | 'waiting'): Reading[] =>
    threads.map(state => [{ pool: state.pool }, state[count]]);

  add('healthy', 'Whether /health says ok', [[{}, status === 'ok']]);
  add('database_up', 'Whether the database answers', [[{}, database === 'up']]);
  add('region_files_ok', "Whether the region's files can be used", [[{}, !timetable.problem]]);
  add(
    'timetable_days_left',
    'Days until a GTFS feed has run out',
    timetable.feeds.map(({ file, daysLeft }) => [{ file }, daysLeft]),
  );
  add(
    'feed_up',
    'Whether a live feed works',
    byFeed(feed => feed.up),
  );
  add(
    'feed_matched_ratio',
    'The share of it that is used',
    byFeed(feed => feed.matchedShare),
  );
  add(
    'feed_updated_timestamp_seconds',
    'The time of its last message',
    byFeed(({ updatedAt }) => (updatedAt === null ? null : Date.parse(updatedAt) / 1000)),
  );
  add('threads_up', 'Threads that can search', byPool('up'));
  add('searches_waiting', 'Searches that wait for a thread', byPool('waiting'));
  add('jobs_queued', 'Jobs that wait, run or will be tried again', jobs);
  return registry;
}

function countJobs(db: Database): Promise<Reading[]> {
  const counting = db.execute<{ task: string; count: number }>(sql`
    select task_identifier as task, count(*)::int from graphile_worker.jobs
    where attempts < max_attempts or locked_at is not null group by 1`);

  return pTimeout(counting, { milliseconds: DATABASE_TIMEOUT_MS }).then(
    ({ rows }) => rows.map(({ task, count }): Reading => [{ task }, count]),
    () => [],
  );
}
