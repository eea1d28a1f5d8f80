import type { FeedHealth } from '@halto/contract';
import type { RegionConfig } from '@halto/planner';
import type { Services } from '../../../feature';
import { download, DownloadError } from '../../../feeds/download';
import { GbfsError, LISTED_FILES, readGbfsFile, type FileName, type GbfsFiles } from './files';

export type FeedSource = RegionConfig['gbfs'][number] & {
  bookable: boolean;
  /** An index of version 3.0 or older has no way to list vehicle_availability. */
  availabilityUrl?: string;
};

const DOWNLOAD_LIMITS = { maxBytes: 32 * 1024 * 1024, timeoutMs: 15_000 };

const LEAST_TTL_SECONDS = 15;
const MOST_LIVE_TTL_SECONDS = 300;
const MOST_TTL_SECONDS = 3600;
const RETRY_SECONDS = 30;

const LIVE_FILES: FileName[] = ['station_status', 'vehicle_status', 'vehicle_availability'];
const NEEDED_IF_LISTED: FileName[] = ['gbfs', 'station_information', 'station_status'];

function pauseSeconds(name: FileName, ttlSeconds: number): number {
  const most = LIVE_FILES.includes(name) ? MOST_LIVE_TTL_SECONDS : MOST_TTL_SECONDS;
  return Math.min(Math.max(ttlSeconds, LEAST_TTL_SECONDS), most);
}

/** One operator's files, each fetched at its own pace. A file that fails keeps its last good rows. */
export class GbfsFeed {
  files: GbfsFiles = {};

  private readonly dueAt = new Map<FileName, number>();
  private readonly problems = new Map<FileName, string>();

  constructor(
    readonly source: FeedSource,
    private readonly services: Pick<Services, 'clock' | 'log'>,
  ) {}

  /** Fetches what is due, and gives the milliseconds until something is due again. */
  async poll(signal: AbortSignal): Promise<number> {
    await this.update('gbfs', signal);
    if (this.files.gbfs) await Promise.all(LISTED_FILES.map(name => this.update(name, signal)));

    return Math.max(0, Math.min(...this.dueAt.values()) - performance.now());
  }

  makeAllDue(): void {
    this.dueAt.clear();
  }

  health(): FeedHealth {
    const files = LISTED_FILES.flatMap(name => this.files[name] ?? []);
    const read = files.reduce((sum, file) => sum + file.rows.length, 0);
    const skipped = files.reduce((sum, file) => sum + file.skippedRows, 0);
    const live = this.files.station_status ?? this.files.vehicle_status;

    return {
      id: this.source.id,
      kind: 'gbfs',
      up: files.length > 0 && this.problems.size === 0,
      updatedAt: live?.updatedAt.toISOString() ?? null,
      matchedShare: read > 0 ? read / (read + skipped) : null,
      problem: [...this.problems.values()].join(' ') || null,
    };
  }

  private addressOf(name: FileName): string | undefined {
    if (name === 'gbfs') return this.source.url;

    const names = name === 'vehicle_status' ? [name, 'free_bike_status'] : [name];
    const listed = this.files.gbfs?.rows.find(row => names.includes(row.name))?.url;
    return name === 'vehicle_availability' ? (this.source.availabilityUrl ?? listed) : listed;
  }

  private async update(name: FileName, signal: AbortSignal): Promise<void> {
    const url = this.addressOf(name);
    if (!url) return this.forget(name);
    if (performance.now() < (this.dueAt.get(name) ?? 0)) return;

    const seconds = await this.fetchFile(name, url, signal).catch((error: unknown) => {
      signal.throwIfAborted();
      return this.noteFailure(name, error);
    });
    this.dueAt.set(name, performance.now() + seconds * 1000);
  }

  private async fetchFile(name: FileName, url: string, signal: AbortSignal): Promise<number> {
    // The headers hold our key, which is not for whatever other host the index names.
    const isOwnHost = new URL(url).origin === new URL(this.source.url).origin;
    const headers = isOwnHost ? this.source.headers : undefined;

    const bytes = await download(url, { ...DOWNLOAD_LIMITS, signal, headers });
    const file = readGbfsFile(name, bytes, this.services.clock.now());

    this.files = { ...this.files, [name]: file };
    this.problems.delete(name);
    return pauseSeconds(name, file.ttlSeconds);
  }

  private noteFailure(name: FileName, error: unknown): number {
    if (!(error instanceof DownloadError || error instanceof GbfsError)) throw error;

    const neverThere = error instanceof DownloadError && error.status === 404 && !this.files[name];
    if (neverThere && !NEEDED_IF_LISTED.includes(name)) {
      this.problems.delete(name);
      return pauseSeconds(name, Infinity);
    }

    if (!this.problems.has(name)) {
      this.services.log.warn(
        { err: error, feed: this.source.id, file: name },
        'A GBFS file failed',
      );
    }
    this.problems.set(name, `${name}: ${error.message}`);
    return RETRY_SECONDS;
  }

  private forget(name: FileName): void {
    if (this.files[name]) this.files = { ...this.files, [name]: undefined };
    this.dueAt.delete(name);
    this.problems.delete(name);
  }
}
