import { shareSnapshot, type Conditions } from '@halto/planner';
import { Piscina } from 'piscina';
import type { Log } from '../../log';
import { workerEntry } from '../../workerEntry';
import {
  BUSY,
  createSharedWriter,
  type PlannerCall,
  type Task,
  type TaskResult,
  type WorkerRegion,
} from './messages';
import { toApiError } from './refusals';

export const MOST_WAITING_PER_WORKER = 80;

/** The app gives up after 15 s. */
const LONGEST_WAIT_MS = 12_000;

export interface PlannerPool {
  /** The answer as JSON. A refusal is thrown as an ApiError. */
  run(call: PlannerCall): Promise<string>;
  /** Lets idle workers take in today's runs and the live times before a rider has to wait for it. */
  prepare(): Promise<void>;
  close(): Promise<void>;
}

interface PoolOptions {
  region: WorkerRegion;
  workers: number;
  workersDir?: string;
  conditions(): Conditions;
  log: Log;
}

export function startPool({
  region: { timetable, streets, tariff },
  workers,
  workersDir,
  conditions,
  log,
}: PoolOptions): PlannerPool {
  const threads = new Piscina<Task, TaskResult>({
    ...workerEntry('plannerWorker', workersDir),
    name: 'work',
    workerData: { timetable, streets, tariff } satisfies WorkerRegion,
    minThreads: workers,
    maxThreads: workers,
    // A search makes little garbage, and with V8's own limits each thread would hoard 40 MB more.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1000 },
    stricterFIFO: true,
    recordTiming: false,
  });
  threads.on('error', (error: unknown) => log.error({ err: error }, 'A planner thread failed'));

  const shareStations = createSharedWriter();
  function submit(call: PlannerCall, startBy: number): Promise<TaskResult> {
    const { now, live, carStations } = conditions();
    return threads.run({
      call,
      now: now.getTime(),
      startBy,
      live: shareSnapshot(live),
      carStations: shareStations(carStations),
    });
  }

  return {
    async run(call) {
      if (threads.queueSize >= MOST_WAITING_PER_WORKER * workers) throw toApiError(BUSY);

      const result = await submit(call, Date.now() + LONGEST_WAIT_MS);
      if ('refusal' in result) throw toApiError(result.refusal);
      return result.json;
    },
    async prepare() {
      if (threads.queueSize > 0) return;
      await Promise.all(
        Array.from({ length: workers }, () => submit({ kind: 'prepare' }, Infinity)),
      );
    },
    close: () => threads.close({ force: true }),
  };
}
