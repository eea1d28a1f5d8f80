import { EMPTY_OVERLAY, type LiveOverlay } from '../timetable/layout';
import type { PackedDisruptions } from './disruptions';
import { isSilent, isStillServed, type LiveFeed } from './liveFeed';
import { mergeRows, type OverlayRows } from './overlayRows';

/** All live data at one moment. A request sees one snapshot from start to end. */
export interface LiveSnapshot {
  overlay: LiveOverlay;
  disruptions: PackedDisruptions[];
}

export const NO_LIVE_DATA: LiveSnapshot = { overlay: EMPTY_OVERLAY, disruptions: [] };

let lastVersion = EMPTY_OVERLAY.version;

function areSame<Item>(these: Item[], those: Item[]): boolean {
  return these.length === those.length && these.every((item, place) => item === those[place]);
}

function rowsOf(feeds: LiveFeed[]): OverlayRows[] {
  return feeds.map(feed => feed.rows).filter(rows => rows.run.length > 0);
}

function overlayOf(rows: OverlayRows[]): LiveOverlay {
  return rows.length === 0 ? EMPTY_OVERLAY : { ...mergeRows(rows), version: ++lastVersion };
}

/** Joins the latest message of each feed. What did not change stays the same object. */
export class SnapshotBuilder {
  private rows: OverlayRows[] = [];
  private snapshot = NO_LIVE_DATA;

  build(latest: LiveFeed[], now: Date): LiveSnapshot {
    const rows = rowsOf(latest.filter(feed => !isSilent(feed, now)));
    const disruptions = latest
      .filter(feed => isStillServed(feed, now))
      .map(feed => feed.disruptions);

    if (!areSame(rows, this.rows)) this.snapshot = { ...this.snapshot, overlay: overlayOf(rows) };
    if (!areSame(disruptions, this.snapshot.disruptions))
      this.snapshot = { ...this.snapshot, disruptions };
    this.rows = rows;
    return this.snapshot;
  }
}
