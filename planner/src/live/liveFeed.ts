import { RunStatus } from '../timetable/layout';
import { decodeLiveMessage } from './decodeMessage';
import { packDisruptions, type PackedDisruptions } from './disruptions';
import { expectedCalls } from './expectedCalls';
import type { FeedIndex } from './FeedIndex';
import { matchCalls } from './matchCalls';
import { matchRun } from './matchRun';
import { LiveMessageError, type Alert, type TripUpdate } from './message';
import { packUpdates, type OverlayRows, type RunUpdate } from './overlayRows';
import { plannedRun } from './plannedRun';

export const SILENT_AFTER_MINUTES = 10;

/** Every ride that is shown is checked against all of them. */
const MOST_ALERT_PARTS = 100_000;

/** One message, matched to the timetable. It passes between threads without being copied. */
export interface LiveFeed {
  /** The feed's own timestamp, in epoch seconds. */
  time: number;
  /** When its address last answered with it. */
  servedAt: Date;
  rows: OverlayRows;
  disruptions: PackedDisruptions;
  /** The share of its trip updates that matched a run. Null if it has none. */
  matchedShare: number | null;
}

function matchUpdate(index: FeedIndex, update: TripUpdate, feedTime: number): RunUpdate | null {
  if (update.status === 'extra') return null;
  const dated = matchRun(index, update, feedTime);
  if (!dated) return null;

  const planned = plannedRun(index.timetable, dated);
  const { stops, delay } = update.status === 'running' ? update : { stops: [], delay: null };
  const calls = matchCalls(index, planned, stops);
  // A trip of another timetable can have the same id, but then none of its stops fits.
  if (stops.length > 0 && !calls.some(Boolean)) return null;

  const { run, day } = dated;
  const { stop, callState, timings } = expectedCalls(planned, calls, delay);
  return { run, day, status: RunStatus[update.status], feedTime, stop, callState, timings };
}

/** Throws `LiveMessageError`. */
export function readLiveFeed(index: FeedIndex, bytes: Uint8Array, receivedAt: Date): LiveFeed {
  const { timestamp, entities } = decodeLiveMessage(bytes);
  // A timestamp from the future would keep a frozen feed live.
  const time = Math.min(timestamp ?? Infinity, Math.floor(receivedAt.getTime() / 1000));

  const updates: RunUpdate[] = [];
  const alerts: Alert[] = [];
  let updateCount = 0;
  let alertParts = 0;

  for (const entity of entities) {
    if (entity.kind === 'alert') {
      alerts.push(entity.alert);
      alertParts += 1 + entity.alert.periods.length + entity.alert.entities.length;
    } else {
      const update = entity.kind === 'tripUpdate' && matchUpdate(index, entity.update, time);
      if (update) updates.push(update);
      updateCount++;
    }

    if (alertParts > MOST_ALERT_PARTS) {
      throw new LiveMessageError(
        `It sent more than ${MOST_ALERT_PARTS} alerts, active periods and informed entities.`,
      );
    }
  }

  return {
    time,
    servedAt: receivedAt,
    rows: packUpdates(updates),
    disruptions: packDisruptions(index, alerts),
    matchedShare: updateCount === 0 ? null : updates.length / updateCount,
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
