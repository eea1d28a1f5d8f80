import type { Feed } from '../gtfs';
import { CalendarBuilder } from './calendar';
import { findContinuations } from './continuations';
import { packFootpaths } from './footpaths';
import type { Patterns, Stop, StopGroup, Timetable } from './layout';
import { numberFeeds } from './numbering';
import { draftPatterns, packPatterns, visitsOf } from './patterns';
import { endOf, packRuns } from './runs';
import { groupStops } from './stopGroups';
import { transferRulesOf } from './transferRules';

/** Joins one or more feeds. The result has no footpaths yet, since streets are tied to its stops. */
export function buildTimetable(sources: readonly Feed[]): Timetable {
  const { timeZone } = mainFeed(sources).agencies[0];
  const { stops, groups, indexes } = groupStops(sources);
  const { feeds, ...names } = numberFeeds(sources, indexes);

  const services = new CalendarBuilder(timeZone);
  const runsByPattern = draftPatterns(feeds, services);
  const drafts = runsByPattern.flat();
  const calendar = services.build(drafts.reduce((latest, run) => Math.max(latest, endOf(run)), 0));

  const patterns = packPatterns(runsByPattern);
  addServiceToGroups(patterns, stops, groups);

  return {
    timeZone,
    stops,
    groups,
    ...names,
    patterns,
    visits: visitsOf(patterns, stops.length),
    ...packRuns(runsByPattern),
    firstAddedRun: drafts.length,
    addedDays: [],
    twins: {
      copy: new Int32Array(),
      kept: new Int32Array(),
      service: new Int32Array(),
      daysLater: new Int8Array(),
    },
    calendar,
    footpaths: packFootpaths(stops.map(() => [])),
    transferRules: feeds.flatMap(transferRulesOf),
    continuations: findContinuations(
      drafts,
      feeds.flatMap(feed => feed.transfers),
      stops,
      calendar,
    ),
  };
}

/** The feed with the most trips gives the region its time zone. */
export function mainFeed(feeds: readonly Feed[]): Feed {
  return feeds.reduce((main, feed) => (feed.trips.size > main.trips.size ? feed : main));
}

function addServiceToGroups(patterns: Patterns, stops: Stop[], groups: StopGroup[]): void {
  const { firstRun, firstCall } = patterns;

  for (const [pattern, line] of patterns.line.entries()) {
    for (const stop of patterns.stop.subarray(firstCall[pattern], firstCall[pattern + 1])) {
      const group = groups[stops[stop].group];
      group.callCount += firstRun[pattern + 1] - firstRun[pattern];
      if (!group.lines.includes(line)) group.lines.push(line);
    }
  }
}
