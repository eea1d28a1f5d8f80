import { setTimeout as sleep } from 'node:timers/promises';
import {
  currentLanguage,
  t,
  type Language,
  type TextKey,
  type ThreadHealth,
} from '@halto/contract';
import { ApiError, callerLeft } from '../errors';
import { inLanguage } from '../language';
import type { Log } from '../log';
import type { Metrics } from '../metrics';
import { FairQueue, type Search, type Turn } from './FairQueue';
import { STOPPED, type Outcome } from './messages';
import { Thread, type ThreadOptions } from './Thread';

/** For waiting and searching together. The app gives up after 15 s. */
export const DEADLINE_MS = 12_000;
const REVIEW_TURNS_EVERY_MS = 10;
const RESTART_PAUSE_MS = 2000;

export interface Caller {
  client: string;
  /** Aborts when nobody waits for the answer any more. */
  signal?: AbortSignal;
}

interface PoolOptions<Input> {
  name: ThreadHealth['pool'];
  size: number;
  mostWaiting: number;
  thread: ThreadOptions;
  /** What a thread works through before its first search. */
  warmUp(): Input;
}

interface Job<Input> extends Search {
  input(): Input;
  /** Kept, since a job may start or be refused in the course of someone else's request. */
  language: Language;
  isOpen: boolean;
  end(outcome: Outcome): void;
}

interface ThreadTurn<Input> extends Turn {
  thread: Thread<Input>;
  isStopping: boolean;
}

function unavailable(code: string, text: TextKey): (job: { language: Language }) => Outcome {
  return ({ language }) =>
    inLanguage(language, () => ({ fault: new ApiError(503, code, t(text)) }));
}

const busy = unavailable('planner_busy', 'planning.refusal.busy');
const tooSlow = unavailable(STOPPED, 'planning.refusal.tooSlow');

/** Threads that clients share fairly, and that are replaced when they die. */
export class ThreadPool<Input> {
  private readonly queue = new FairQueue<Job<Input>>();
  private readonly threads = new Map<Thread<Input>, 'starting' | 'idle' | 'busy'>();
  private turns: ThreadTurn<Input>[] = [];
  private readonly closing = new AbortController();
  private lastStartFailed = false;
  private review: NodeJS.Timeout | undefined;

  constructor(
    private readonly options: PoolOptions<Input>,
    private readonly deps: { log: Log; metrics: Metrics },
  ) {}

  /** Rejects if a thread cannot start. The pool must be closed even then. */
  async start(): Promise<void> {
    await Promise.all(Array.from({ length: this.options.size }, () => this.addThread()));
  }

  /** `input` is called when a thread is free, so that it can hold the state of that moment. */
  run(input: () => Input, { client, signal }: Caller): Promise<Outcome> {
    return new Promise(resolve => {
      const timeAnswer = this.deps.metrics.searches.startTimer({ pool: this.options.name });
      const abandon = (): void => job.end({ fault: callerLeft() });
      const deadline = setTimeout(
        () => job.end(this.queue.waiting.has(job) ? busy(job) : tooSlow(job)),
        DEADLINE_MS,
      );

      const end = (outcome: Outcome): void => {
        job.isOpen = false;
        clearTimeout(deadline);
        signal?.removeEventListener('abort', abandon);
        this.queue.waiting.delete(job);
        this.stop(this.turns.find(turn => turn.search === job));
        timeAnswer({ outcome: labelOf(outcome) });
        resolve(outcome);
      };
      const language = currentLanguage();
      const job: Job<Input> = { client, input, language, interruptions: 0, isOpen: true, end };
      if (signal?.aborted) return abandon();

      signal?.addEventListener('abort', abandon);
      this.queue.waiting.add(job);
      this.dispatch();
    });
  }

  /** Has the idle threads warm up again. */
  warmUp(): void {
    for (const thread of this.idleThreads()) {
      this.threads.set(thread, 'busy');
      void thread.run(this.options.warmUp).then(outcome => {
        if ('fault' in outcome) this.report(outcome.fault, 'A thread could not warm up');
        this.release(thread);
      });
    }
  }

  health(): ThreadHealth {
    const { name: pool, size: wanted } = this.options;
    return { pool, wanted, up: this.countUp(), waiting: this.queue.waiting.size };
  }

  async close(): Promise<void> {
    this.closing.abort();
    this.dispatch();
    await Promise.all([...this.threads.keys()].map(thread => thread.close()));
  }

  private dispatch(): void {
    const { queue } = this;
    const now = performance.now();
    if (this.closing.signal.aborted || (this.lastStartFailed && this.countUp() === 0))
      for (const job of queue.waiting) job.end(busy(job));

    for (const thread of this.idleThreads()) {
      const job = queue.next(this.turns, this.idleThreads().length, now);
      if (job) void this.takeTurn(job, thread, now);
    }
    const surplus = queue.waiting.size > this.options.mostWaiting && queue.toRefuse();
    if (surplus) surplus.end(busy(surplus));

    clearTimeout(this.review);
    if (queue.waiting.size === 0) return;

    if (!this.turns.some(turn => turn.isStopping)) this.stop(queue.toInterrupt(this.turns, now));
    this.review = setTimeout(() => this.dispatch(), REVIEW_TURNS_EVERY_MS);
  }

  private async takeTurn(job: Job<Input>, thread: Thread<Input>, startedAt: number): Promise<void> {
    const turn = { search: job, thread, startedAt, isStopping: false };
    this.queue.waiting.delete(job);
    this.threads.set(thread, 'busy');
    this.turns.push(turn);

    const timeTurn = this.deps.metrics.turns.startTimer({ pool: this.options.name });
    const outcome = await thread.run(job.input, job.language);
    timeTurn();
    this.turns = this.turns.filter(other => other !== turn);
    this.queue.charge(turn, performance.now());
    if ('json' in outcome) this.queue.noteFinished(performance.now() - startedAt);

    if (job.isOpen && 'refusal' in outcome && outcome.refusal.code === STOPPED) {
      job.interruptions++;
      this.queue.waiting.add(job);
    } else if (job.isOpen) job.end(outcome);
    this.release(thread);
  }

  private stop(turn: ThreadTurn<Input> | undefined): void {
    if (!turn) return;
    turn.isStopping = true;
    turn.thread.askToStop();
  }

  private release(thread: Thread<Input>): void {
    if (this.threads.has(thread)) this.threads.set(thread, 'idle');
    this.dispatch();
  }

  private async addThread(): Promise<void> {
    const thread = new Thread<Input>(this.options.thread);
    this.threads.set(thread, 'starting');
    const gone = thread.ended.then(() => this.threads.delete(thread));

    const outcome = await thread.run(this.options.warmUp);
    this.lastStartFailed = 'fault' in outcome;
    if ('fault' in outcome) {
      await thread.close();
      throw outcome.fault;
    }

    void gone.then(() => this.replaceThread());
    this.release(thread);
  }

  private async replaceThread(): Promise<void> {
    const { signal } = this.closing;
    this.report(undefined, 'A thread has died');

    while (!signal.aborted) {
      try {
        return await this.addThread();
      } catch (error) {
        this.report(error, 'A thread could not start');
        this.dispatch();
        await sleep(RESTART_PAUSE_MS, undefined, { signal }).catch(() => undefined);
      }
    }
  }

  private idleThreads(): Thread<Input>[] {
    return [...this.threads.keys()].filter(thread => this.threads.get(thread) === 'idle');
  }

  private countUp(): number {
    return [...this.threads.values()].filter(state => state !== 'starting').length;
  }

  private report(err: unknown, message: string): void {
    if (!this.closing.signal.aborted)
      this.deps.log.error({ err, pool: this.options.name }, message);
  }
}

function labelOf(outcome: Outcome): string {
  if (!('fault' in outcome)) return 'answered';
  return outcome.fault instanceof ApiError ? outcome.fault.code : 'failed';
}
