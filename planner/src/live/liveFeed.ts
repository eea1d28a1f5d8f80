import { randomUUID } from 'node:crypto';
import type { AddedRun } from './added/addedRun';
import { AddedRunList } from './added/AddedRunList';
import { decodeLiveMessage } from './decodeMessage';
import type { FeedIndex } from './FeedIndex';
import { matchUpdate } from './matchUpdate';
import { LiveMessageError, type Alert, type TripUpdate } from './message';
import { packUpdates, type OverlayRows, type RunUpdate } from './overlayRows';

export const SILENT_AFTER_MINUTES = 10;

/** Every ride that is shown is checked against all of them. */
const MOST_ALERT_PARTS = 100_000;

/** One message, matched to the timetable. */
export interface LiveFeed {
  /** Differs between any two messages. */
  key: string;
  feed: string;
  /** The feed's own timestamp, in epoch seconds. */
  time: number;
  /** When its address last answered with it. */
  servedAt: Date;
  rows: OverlayRows;
  added: AddedRun[];
  alerts: Alert[];
  /** The share of its trip updates that matched or added a run. Null if it has none. */
  matchedShare: number | null;
  /** How many did neither. */
  skippedUpdates: number;
}

/** `addedBefore` is from the address's last message. Throws `LiveMessageError`. */
export function readLiveFeed(
  index: FeedIndex,
  bytes: Uint8Array,
  receivedAt: Date,
  addedBefore: readonly AddedRun[] = [],
): LiveFeed {
  const { timestamp, entities } = decodeLiveMessage(bytes);
  // A timestamp from the future would keep a frozen feed live.
  const time = Math.min(timestamp ?? Infinity, Math.floor(receivedAt.getTime() / 1000));

  const updates: RunUpdate[] = [];
  const added = new AddedRunList(index, time, addedBefore);
  const alerts: Alert[] = [];
  let updateCount = 0;
  let skippedUpdates = 0;
  let alertParts = 0;

  function take(update: TripUpdate): boolean {
    if (added.take(update)) return true;

    const matched = update.adds ? null : matchUpdate(index, update, time);
    if (matched) updates.push(matched);
    return matched !== null;
  }

  for (const entity of entities) {
    if (entity.kind === 'alert') {
      alerts.push(entity.alert);
      alertParts += 1 + entity.alert.periods.length + entity.alert.entities.length;
    } else {
      if (entity.kind === 'unreadable' || !take(entity.update)) skippedUpdates++;
      updateCount++;
    }

    if (alertParts > MOST_ALERT_PARTS) {
      throw new LiveMessageError(
        `It sent more than ${MOST_ALERT_PARTS} alerts, active periods and informed entities.`,
      );
    }
  }

  return {
    key: randomUUID(),
    feed: index.feed,
    time,
    servedAt: receivedAt,
    rows: packUpdates(updates),
    added: added.runs(),
    alerts,
    matchedShare: updateCount === 0 ? null : (updateCount - skippedUpdates) / updateCount,
    skippedUpdates,
  };
}

/** Predictions age from when they were made. */
export function isSilent(feed: LiveFeed, now: Date): boolean {
  return now.getTime() / 1000 - feed.time >= SILENT_AFTER_MINUTES * 60;
}

/** Notices hold while they are served: a header's timestamp says only when they were written. */
export function isStillServed(feed: LiveFeed, now: Date): boolean {
  return now.getTime() - feed.servedAt.getTime() < SILENT_AFTER_MINUTES * 60_000;
}
