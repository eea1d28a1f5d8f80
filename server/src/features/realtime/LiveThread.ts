import {
  LiveMessageError,
  type LiveFeed,
  type LoadedRegion,
  type SharedSnapshot,
} from '@halto/planner';
import { Piscina } from 'piscina';
import type { Services } from '../../feature';
import type { Log } from '../../log';
import { workerEntry } from '../../workerEntry';

export interface ReadRequest {
  feed: string;
  bytes: Uint8Array;
  receivedAt: Date;
  addedBefore: LiveFeed['added'];
}

export interface JoinRequest {
  feeds: LiveFeed[];
  now: Date;
}

/** An error loses its class between threads, so a refusal comes back as its sentence. */
export type ReadAnswer = { feed: LiveFeed } | { refusal: string };

const TIME_LIMIT_MS = 60_000;

/** Reads messages and builds schedules on a thread of its own, so that neither holds up a request. */
export class LiveThread {
  private readonly thread: Piscina;
  private closed = false;

  constructor(
    timetable: LoadedRegion['timetable'],
    private readonly log: Log,
    workersDir: Services['workersDir'],
  ) {
    this.thread = new Piscina({
      ...workerEntry('liveWorker', workersDir),
      name: 'read',
      workerData: timetable,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: Infinity,
    });
    this.thread.on('error', error => this.report(error));
  }

  /** Throws `LiveMessageError`. */
  async read(request: ReadRequest): Promise<LiveFeed> {
    const answer: ReadAnswer = await this.thread
      .run(request, { signal: AbortSignal.timeout(TIME_LIMIT_MS) })
      .catch((cause: unknown) => {
        this.report(cause);
        throw new LiveMessageError('Its message could not be read. The log has the cause.', {
          cause,
        });
      });

    if ('refusal' in answer) throw new LiveMessageError(answer.refusal);
    return answer.feed;
  }

  join(request: JoinRequest): Promise<SharedSnapshot> {
    return this.thread.run(request, { name: 'join', signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  }

  close(): Promise<void> {
    this.closed = true;
    return this.thread.destroy();
  }

  private report(error: unknown): void {
    if (!this.closed) this.log.error({ err: error }, 'The thread that reads live feeds failed');
  }
}
