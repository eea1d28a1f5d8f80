import { DEFAULT_LANGUAGE } from '@halto/contract';
import { Piscina } from 'piscina';
import type { Outcome, ThreadTask } from './messages';

export type ThreadOptions = ConstructorParameters<typeof Piscina>[0];

/** Far past any search's deadline, so the thread no longer looks at its flag. */
const HUNG_AFTER_MS = 60_000;

/** One thread, which stays dead once it has died: Piscina's own replacing gives up in silence. */
export class Thread<Input> {
  /** Resolves when the thread is gone, whatever the cause. */
  readonly ended: Promise<void>;
  private readonly piscina: Piscina<ThreadTask<Input>, Outcome>;
  private readonly stopFlag = new Int32Array(new SharedArrayBuffer(4));
  private failure: unknown;

  constructor(options: ThreadOptions) {
    this.piscina = new Piscina({
      ...options,
      name: 'work',
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: Infinity,
      recordTiming: false,
    });
    this.piscina.on('error', (error: unknown) => (this.failure ??= error));
    this.ended = new Promise(resolve => this.piscina.once('workerDestroy', () => resolve()));
    void this.ended.then(() => this.close());
  }

  /** Calls must not overlap. */
  async run(input: () => Input, language = DEFAULT_LANGUAGE): Promise<Outcome> {
    Atomics.store(this.stopFlag, 0, 0);
    const watchdog = setTimeout(() => void this.close(), HUNG_AFTER_MS);

    try {
      return await this.piscina.run({ input: input(), language, stopFlag: this.stopFlag });
    } catch (error) {
      return { fault: this.failure ?? error };
    } finally {
      clearTimeout(watchdog);
    }
  }

  askToStop(): void {
    Atomics.store(this.stopFlag, 0, 1);
  }

  close(): Promise<void> {
    return this.piscina.destroy();
  }
}
