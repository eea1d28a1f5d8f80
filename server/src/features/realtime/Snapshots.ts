import {
  buildSnapshot,
  createSnapshotOpener,
  NO_LIVE_DATA,
  versionOf,
  type LiveFeed,
  type LiveSnapshot,
} from '@halto/planner';
import type { Services } from '../../feature';
import type { LiveThread } from './LiveThread';

/** The week of schedules moves on with the clock, even if no feed has news. */
const RENEW_AFTER_MS = 15 * 60_000;

/** Holds the snapshot that requests see. The next is made ready on the live thread meanwhile. */
export class Snapshots {
  private readonly open = createSnapshotOpener();
  private feeds: LiveFeed[] = [];
  private live = NO_LIVE_DATA;
  private joinedAt = -Infinity;

  constructor(
    private readonly thread: LiveThread,
    private readonly deps: Pick<Services, 'region' | 'clock'>,
  ) {}

  current(): LiveSnapshot {
    const now = this.deps.clock.now();
    // Data that has just grown too old goes at once, without waiting for the thread.
    if (versionOf(this.feeds, now) !== this.live.overlay.version) {
      this.live = buildSnapshot(this.deps.region.timetable, this.feeds, now);
      this.joinedAt = -Infinity;
    }
    return this.live;
  }

  /** Returns whether there is a new snapshot. Calls must not overlap. */
  async renew(feeds: LiveFeed[]): Promise<boolean> {
    const now = this.deps.clock.now();
    const isDue =
      versionOf(feeds, now) !== this.live.overlay.version ||
      Math.abs(now.getTime() - this.joinedAt) >= RENEW_AFTER_MS;

    if (isDue) {
      this.live = this.open(await this.thread.join({ feeds, now }));
      this.joinedAt = now.getTime();
    }
    this.feeds = feeds;
    return isDue;
  }
}
