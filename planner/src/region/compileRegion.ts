import { basename } from 'node:path';
import type { Point } from '@halto/contract';
import { RegionFileError } from '../errors';
import { zoneAt, zonesSchema } from '../fares/zones';
import type { Credit } from '../gtfs';
import { buildGazetteer, type Gazetteer } from '../places/gazetteer';
import type { StreetNetwork } from '../streets';
import { buildTimetable, mainFeed } from '../timetable/buildTimetable';
import { joinStreets } from '../timetable/footpaths';
import type { StopGroup, Timetable } from '../timetable/layout';
import { codeFingerprint } from './codeFingerprint';
import type { RegionFolder } from './folder';
import { readJsonFile } from './jsonFile';
import { pack } from './packing';
import { READERS, type Progress } from './readers';
import { describeSkipped, type FeedReport } from './report';

/** All that comes from a region's feeds, map and zones. */
export interface CompiledRegion {
  /** That of the main feed's agency, unless region.json gives one. */
  name: string;
  centre: Point;
  credits: Credit[];
  feeds: FeedReport[];
  mapFile: string | null;
  timetable: Timetable;
  streets: StreetNetwork;
  gazetteer: Gazetteer;
}

const MAP_CREDIT: Credit = {
  name: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

/** The server's build defines this, so that a bundle and its source share one cache. */
declare const BUILT_COMPILER_VERSION: string | undefined;

let fingerprint = typeof BUILT_COMPILER_VERSION === 'string' ? BUILT_COMPILER_VERSION : null;

/** Changes whenever `compileRegion` might make something else of the same files. */
export function compilerVersion(): string {
  return (fingerprint ??= codeFingerprint(import.meta.url));
}

/** The compiled region, packed as the cache holds it. */
export async function* importFolder(
  folder: RegionFolder,
  onProgress: Progress,
  read = READERS,
): AsyncGenerator<Uint8Array> {
  yield* pack(await compileRegion(folder, onProgress, read));
}

async function compileRegion(
  folder: RegionFolder,
  onProgress: Progress,
  read: typeof READERS,
): Promise<CompiledRegion> {
  const zones = folder.zones === null ? null : await readJsonFile(folder.zones, zonesSchema);
  const [{ name, credits, feeds, timetable }, map] = await Promise.all([
    compileFeeds(folder, onProgress, read),
    read.map({ path: folder.map }, onProgress),
  ]);
  if (zones) for (const stop of timetable.stops) stop.zone ??= zoneAt(zones, stop);

  onProgress('Finding the walks between stops');
  return {
    name,
    credits: folder.map === null ? credits : [...credits, MAP_CREDIT],
    feeds,
    mapFile: folder.map && basename(folder.map),
    centre: centreOf(timetable.groups),
    ...joinStreets(timetable, map.streets),
    gazetteer: buildGazetteer(map.places, timetable),
  };
}

/** A function of its own, so that the feeds' rows are freed while the map is still being read. */
async function compileFeeds(
  folder: RegionFolder,
  onProgress: Progress,
  read: typeof READERS,
): Promise<Pick<CompiledRegion, 'name' | 'credits' | 'feeds' | 'timetable'>> {
  const files = await Promise.all(folder.feeds.map(file => read.feed(file, onProgress)));
  const feeds = files.map(file => file.feed);
  const reports = files.map(file => file.report);

  onProgress('Building the timetable');
  const timetable = buildTimetable(feeds);
  if (timetable.runs.start.length === 0) {
    const summary = `No trip in ${reports.map(report => report.zip).join(' or ')} has both fixed times and a day on which it runs.`;
    throw new RegionFileError([summary, ...reports.flatMap(describeSkipped)].join('\n'));
  }

  const main = mainFeed(feeds);
  const credits = feeds
    .flatMap(feed => [...feed.agencies, ...feed.publishers])
    .map(({ name, url }) => ({ name, url }));
  return { name: main.agencies[0].name || main.id, credits, feeds: reports, timetable };
}

/** The median of all calls, which a few long-distance stops cannot pull out of town. */
function centreOf(groups: StopGroup[]): Point {
  const allCalls = groups.reduce((sum, group) => sum + group.callCount, 0);

  const median = (axis: 'lat' | 'lon'): number => {
    const sorted = groups.toSorted((a, b) => a[axis] - b[axis]);
    let calls = 0;
    return (sorted.find(group => (calls += group.callCount) >= allCalls / 2) ?? sorted[0])[axis];
  };
  return { lat: median('lat'), lon: median('lon') };
}
