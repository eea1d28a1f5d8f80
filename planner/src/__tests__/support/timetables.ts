import { createSkipLog, startFeed, type Feed } from '../../gtfs';
import type { StreetMap } from '../../streets';
import { buildTimetable } from '../../timetable/buildTimetable';
import { joinStreets } from '../../timetable/footpaths';
import type { Timetable } from '../../timetable/layout';
import { feedFiles, type FeedFiles } from './feedText';

/** Ids read `test:A`. */
export const TEST_FEED = 'test';

/** Reads a feed's files with the real reader. */
export function readFiles(files: FeedFiles, id = TEST_FEED) {
  const { skip, skipped } = createSkipLog();
  const { feed, sinks } = startFeed(id, file => file in files, skip);

  for (const [file, sink] of sinks) {
    sink.write(files[file]);
    sink.end();
  }
  return { feed, skipped };
}

/** What the journey planner needs. Without a map, walks are estimates. */
export function regionOfFeeds(feeds: Feed[], map: StreetMap | null = null) {
  return { ...joinStreets(buildTimetable(feeds), map), tariff: null };
}

/** Takes the lines of `feedFiles`. */
export function regionOf(...lines: string[]) {
  return regionOfFeeds([readFiles(feedFiles(...lines)).feed]);
}

/** Takes the lines of `feedFiles`. */
export function timetableOf(...lines: string[]): Timetable {
  return regionOf(...lines).timetable;
}

export function stopIndexOf(timetable: Timetable, stopId: string) {
  return timetable.stops.findIndex(stop => stop.id === `${TEST_FEED}:${stopId}`);
}
