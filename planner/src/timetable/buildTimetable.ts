import type { Feed } from '../gtfs';
import { CalendarBuilder } from './calendar';
import { findContinuations } from './continuations';
import { packFootpaths } from './footpaths';
import type { Patterns, Stop, StopGroup, Timetable } from './layout';
import { numberFeeds } from './numbering';
import { numberPathways } from './pathways';
import { draftPatterns, packPatterns, visitsOf } from './patterns';
import { endOf, packRuns } from './runs';
import { groupStops, joinGroups } from './stopGroups';
import { transferRulesOf, withRulesForTwins } from './transferRules';
import { mergeTwins, packTwins } from './twins';

/** Joins one or more feeds. The result has no footpaths yet, since streets are tied to its stops. */
export function buildTimetable(sources: readonly Feed[]): Timetable {
  const { timeZone } = mainFeed(sources).agencies[0];
  const { stops, groups: namesakes, indexes } = groupStops(sources);
  const { feeds, ...names } = numberFeeds(sources, indexes);

  const services = new CalendarBuilder(timeZone);
  const runsByPattern = draftPatterns(feeds, services);
  const drafts = runsByPattern.flat();
  const patterns = packPatterns(runsByPattern);
  const { runs, shapes } = packRuns(drafts, patterns);

  const network = { stops, lines: names.lines, patterns, runs };
  const twins = mergeTwins(network, services);
  const calendar = services.build(drafts.reduce((latest, run) => Math.max(latest, endOf(run)), 0));

  const sameStops = [...new Set(twins.map(twin => twin.stops))].flatMap(pairs => [...pairs]);
  const groups = joinGroups(namesakes, stops, sameStops);
  addServiceToGroups(patterns, stops, groups);

  return {
    timeZone,
    stops,
    groups,
    ...names,
    patterns,
    visits: visitsOf(patterns, stops.length),
    runs,
    shapes,
    firstAddedRun: drafts.length,
    addedDays: [],
    twins: packTwins(twins),
    calendar,
    ...numberPathways(sources, indexes),
    footpaths: packFootpaths(stops.map(() => [])),
    transferRules: withRulesForTwins(feeds.flatMap(transferRulesOf), twins, network),
    continuations: findContinuations(
      drafts,
      feeds.flatMap(feed => feed.transfers),
      stops,
      calendar,
      twins,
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
