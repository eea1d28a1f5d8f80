import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';

export interface Polling {
  /** Polls once more, after any poll under way, and resolves when that is done. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

const PAUSE_AFTER_FAULT_MS = 30_000;

/** Calls `poll` now, and again after the milliseconds that it returns. Polls never overlap. */
export function startPolling(poll: (signal: AbortSignal) => Promise<number>, log: Log): Polling {
  const stopper = new AbortController();
  const { signal } = stopper;
  let latest = Promise.resolve(0);

  function pollNext(): Promise<number> {
    latest = latest
      .then(() => (signal.aborted ? 0 : poll(signal)))
      .catch((error: unknown) => {
        if (!signal.aborted) log.error({ err: error }, 'Polling a feed failed');
        return PAUSE_AFTER_FAULT_MS;
      });
    return latest;
  }

  async function pollUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await sleep(await pollNext(), undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = pollUntilStopped();
  return {
    async refresh() {
      await pollNext();
    },
    async stop() {
      stopper.abort();
      await Promise.all([loop, latest]);
    },
  };
}
