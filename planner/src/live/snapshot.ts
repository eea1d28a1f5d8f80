import { SEVERITIES } from '@halto/contract';
import type { Schedule } from '../search/schedule/schedule';
import {
  EMPTY_OVERLAY,
  liveTimetable,
  type Closure,
  type LiveOverlay,
  type PatternIndex,
  type Timetable,
} from '../timetable/layout';
import { additionsOf, updatesOfAdded } from './added/additions';
import { resolveAlerts, type Disruption } from './disruptions';
import { FeedIndex } from './FeedIndex';
import { withLateVehicles } from './lateVehicles';
import { isSilent, isStillServed, type LiveFeed } from './liveFeed';
import { packUpdates, unpackUpdates, type RunUpdate } from './overlayRows';

/** All live data at one moment. A request sees one snapshot from start to end. */
export interface LiveSnapshot {
  overlay: LiveOverlay;
  /** The gravest come first. */
  disruptions: Disruption[];
  /** Those built ahead of time for this overlay. A search builds any other that it needs. */
  schedules: Schedule[];
}

export const NO_LIVE_DATA: LiveSnapshot = {
  overlay: EMPTY_OVERLAY,
  disruptions: [],
  schedules: [],
};

function feedsInForce(latest: LiveFeed[], now: Date): Record<'timed' | 'alerting', LiveFeed[]> {
  return {
    timed: latest.filter(
      feed => !isSilent(feed, now) && feed.rows.run.length + feed.added.length > 0,
    ),
    alerting: latest.filter(feed => isStillServed(feed, now) && feed.alerts.length > 0),
  };
}

/** The `overlay.version` that a snapshot of these messages has at this time. */
export function versionOf(latest: LiveFeed[], now: Date): string {
  const { timed, alerting } = feedsInForce(latest, now);
  return [
    ...timed.map(feed => `times ${feed.key}`),
    ...alerting.map(feed => `alerts ${feed.key}`),
  ].join();
}

/** Where several feeds report one run, the last counts, but a cancellation outranks any time. */
function updatesOf(feeds: LiveFeed[]): RunUpdate[] {
  return feeds.flatMap(feed => unpackUpdates(feed.rows)).sort((a, b) => a.status - b.status);
}

function gravityOf({ closes, notice }: Disruption): number {
  return (closes ? SEVERITIES.length : 0) + SEVERITIES.indexOf(notice.severity ?? 'warning');
}

/** Joins the latest message of each feed. */
export function buildSnapshot(planned: Timetable, latest: LiveFeed[], now: Date): LiveSnapshot {
  const { timed, alerting } = feedsInForce(latest, now);
  const addedRuns = timed.flatMap(({ added, time }) => added.map(run => ({ run, time })));
  const added = additionsOf(
    planned,
    addedRuns.map(({ run }) => run),
  );
  const timetable = liveTimetable(planned, { added });

  const updates = withLateVehicles(timetable, [
    ...updatesOf(timed),
    ...addedRuns.flatMap(({ run, time }, place) => updatesOfAdded(planned, run, place, time)),
  ]);

  const closures = new Map<PatternIndex, Closure[]>();
  const disruptions = alerting
    .flatMap(({ feed, alerts }) => resolveAlerts(new FeedIndex(timetable, feed), alerts, closures))
    .sort((a, b) => gravityOf(b) - gravityOf(a));

  const overlay = { version: versionOf(latest, now), added, closures, ...packUpdates(updates) };
  return { overlay, disruptions, schedules: [] };
}
