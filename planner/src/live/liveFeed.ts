import { RunStatus } from '../timetable/layout';
import { decodeLiveMessage } from './decodeMessage';
import { packDisruptions, type PackedDisruptions } from './disruptions';
import { expectedCalls } from './expectedCalls';
import type { FeedIndex } from './FeedIndex';
import { matchCalls } from './matchCalls';
import { matchRun } from './matchRun';
import type { TripUpdate } from './message';
import { packUpdates, type OverlayRows, type RunUpdate } from './overlayRows';
import { plannedRun } from './plannedRun';

export const SILENT_AFTER_MINUTES = 10;

/** One message, matched to the timetable. It passes between threads without being copied. */
export interface LiveFeed {
  /** The feed's own timestamp, in epoch seconds. */
  time: number;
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
  if (stops.length > 0 && calls.size === 0) return null;

  return {
    ...dated,
    ...expectedCalls(planned, calls, delay),
    status: RunStatus[update.status],
    feedTime,
  };
}

/** Throws `LiveMessageError`. */
export function readLiveFeed(index: FeedIndex, bytes: Uint8Array, receivedAt: Date): LiveFeed {
  const { timestamp, tripUpdates, alerts } = decodeLiveMessage(bytes);
  // A timestamp from the future would keep a frozen feed live.
  const time = Math.min(timestamp ?? Infinity, Math.floor(receivedAt.getTime() / 1000));
  const updates = tripUpdates.flatMap(update => matchUpdate(index, update, time) ?? []);

  return {
    time,
    rows: packUpdates(updates),
    disruptions: packDisruptions(index, alerts),
    matchedShare: tripUpdates.length === 0 ? null : updates.length / tripUpdates.length,
  };
}

export function isSilent(feed: LiveFeed, now: Date): boolean {
  return now.getTime() / 1000 - feed.time >= SILENT_AFTER_MINUTES * 60;
}
