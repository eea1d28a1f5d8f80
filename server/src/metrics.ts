import { Histogram, Registry } from 'prom-client';

/** What is timed as it happens. No label may tell who asked, or for which place. */
export interface Metrics {
  registry: Registry;
  calls: Histogram<'method' | 'route' | 'status'>;
  searches: Histogram<'pool' | 'outcome'>;
  turns: Histogram<'pool'>;
  jobs: Histogram<'task' | 'outcome'>;
}

const SECONDS = [0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60];

export function createMetrics(): Metrics {
  const registry = new Registry();
  const timer = <Label extends string>(
    name: string,
    help: string,
    labelNames: Label[],
  ): Histogram<Label> =>
    new Histogram({
      name: `halto_${name}_duration_seconds`,
      help,
      labelNames,
      buckets: SECONDS,
      registers: [registry],
    });

  return {
    registry,
    calls: timer('http_request', 'Calls, by their route', ['method', 'route', 'status']),
    searches: timer('search', 'Searches, with their wait for a thread', ['pool', 'outcome']),
    turns: timer('search_thread', 'The time that searches spend on a thread', ['pool']),
    jobs: timer('job', 'Runs of cron jobs and queued tasks', ['task', 'outcome']),
  };
}
