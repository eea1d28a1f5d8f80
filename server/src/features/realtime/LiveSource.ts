import type { FeedHealth } from '@halto/contract';
import {
  isSilent,
  LiveMessageError,
  SILENT_AFTER_MINUTES,
  type LiveFeed,
  type RegionConfig,
} from '@halto/planner';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { Services } from '../../feature';
import { download, DownloadError } from '../../feeds/download';
import type { AddedRunStore } from './AddedRunStore';
import type { LiveThread } from './LiveThread';

const LIMITS = { maxBytes: 32 * 1024 * 1024, timeoutMs: 10_000 };
const SILENCE = `Its last message is more than ${SILENT_AFTER_MINUTES} minutes old.`;
const NO_MATCH = 'None of its trip updates matches the timetable.';

export interface LiveMessage {
  bytes: Uint8Array;
  receivedAt: Date;
  /** When the feed last answered with these very bytes. */
  servedAt: Date;
}

/** One address that serves GTFS-Realtime. */
export class LiveSource {
  /** A failed poll leaves it in place until it is too old. */
  latest: LiveFeed | null = null;
  /** What `latest` was read from. Set before the first poll, it is read even if the feed is down. */
  message: LiveMessage | undefined;
  /** Alerts alone may rightly stay the same for weeks. */
  private hasSentTripUpdates = false;
  private problem: string | null = 'It has not answered yet.';

  constructor(
    private readonly id: string,
    private readonly config: RegionConfig['realtime'][number],
    private readonly deps: Pick<Services, 'clock' | 'log'> & {
      thread: LiveThread;
      store: AddedRunStore;
    },
  ) {}

  get address(): string {
    return this.config.url;
  }

  async poll(signal: AbortSignal): Promise<void> {
    try {
      await this.fetchMessage(signal);
      this.problem = null;
    } catch (error) {
      const isFeedsFault = error instanceof DownloadError || error instanceof LiveMessageError;
      if (signal.aborted || !isFeedsFault) throw error;

      // The error's cause stays out of the log, since it can quote an address with a key in it.
      const problem = error.message;
      if (problem !== this.problem)
        this.deps.log.warn({ feed: this.id, problem }, 'A live feed failed');
      this.problem = problem;
    }
  }

  close(): Promise<void> {
    return this.deps.store.close();
  }

  health(): FeedHealth {
    const { latest } = this;
    const isFrozen = this.hasSentTripUpdates && latest && isSilent(latest, this.deps.clock.now());
    const mismatch = latest?.matchedShare === 0 ? NO_MATCH : null;
    const problem = this.problem ?? (isFrozen ? SILENCE : mismatch);

    return {
      id: this.id,
      kind: 'realtime',
      up: problem === null,
      updatedAt: latest && fromUnixTime(latest.time).toISOString(),
      matchedShare: latest?.matchedShare ?? null,
      skippedUpdates: latest?.skippedUpdates,
      problem,
    };
  }

  private async fetchMessage(signal: AbortSignal): Promise<void> {
    if (this.message && !this.latest)
      await this.read(this.message).catch(() => (this.message = undefined));

    const { url, headers } = this.config;
    const bytes = await download(url, { ...LIMITS, headers, signal });
    const receivedAt = this.deps.clock.now();

    // The same message again is no news, so a frozen feed falls silent even without a timestamp.
    if (this.latest && this.message && Buffer.compare(bytes, this.message.bytes) === 0) {
      this.latest = { ...this.latest, servedAt: receivedAt };
      this.message.servedAt = receivedAt;
    } else await this.read({ bytes, receivedAt, servedAt: receivedAt });
  }

  private async read(message: LiveMessage): Promise<void> {
    const { bytes, receivedAt, servedAt } = message;
    const { feed } = this.config;
    const addedBefore = this.latest?.added ?? (await this.deps.store.load());

    this.latest = {
      ...(await this.deps.thread.read({ feed, bytes, receivedAt, addedBefore })),
      servedAt,
    };
    this.message = message;
    this.deps.store.save(this.latest.added);
    this.hasSentTripUpdates ||= this.latest.matchedShare !== null;
  }
}
