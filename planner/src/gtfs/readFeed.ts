import { basename } from 'node:path';
import { RegionFileError } from '../errors';
import { agencyTable, publisherTables } from './agencies';
import { calendarTables } from './calendars';
import type { Feed, FeedNode, FeedStop } from './feed';
import { pathwayTable } from './pathways';
import { shapeTable } from './shapes';
import type { Skip } from './skips';
import { stopTable } from './stops';
import { allocateCalls, stopTimeTable } from './stopTimes';
import { openTable, type TextSink } from './table';
import { transferTable } from './transfers';
import { translationTable } from './translations';
import { frequencyTable, routeTable, tripTable } from './trips';
import { openArchive } from './zip';

const REQUIRED_FILES = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];
const CALENDAR_FILES = ['calendar.txt', 'calendar_dates.txt'];

/** An empty feed, and the sinks that fill it. Write each file's text to its sink, in this order. */
export function startFeed(
  id: string,
  has: (file: string) => boolean,
  skip: Skip,
): { feed: Feed; sinks: [file: string, sink: TextSink][] } {
  const missing = REQUIRED_FILES.filter(file => !has(file));
  if (!CALENDAR_FILES.some(has)) missing.push(CALENDAR_FILES.join(' or '));
  if (missing.length > 0) throw new RegionFileError(`It has no ${missing.join(', no ')}.`);

  const feed: Feed = {
    id,
    agencies: [],
    publishers: [],
    languages: { own: null, forOthers: null },
    stops: [],
    routes: new Map(),
    services: new Map(),
    trips: new Map(),
    calls: allocateCalls(0),
    headsigns: [{ name: '' }],
    transfers: [],
    pathways: [],
    shapes: new Map(),
  };
  const stopsById = new Map<string, FeedStop>();
  const nodesById = new Map<string, FeedStop | FeedNode>();
  const tables = [
    agencyTable(feed),
    ...publisherTables(feed),
    stopTable(feed, { stopsById, nodesById }, skip),
    routeTable(feed),
    ...calendarTables(feed),
    tripTable(feed),
    stopTimeTable(feed, stopsById, skip),
    frequencyTable(feed),
    transferTable(feed, stopsById),
    pathwayTable(feed, nodesById),
    shapeTable(feed),
    translationTable(feed, stopsById, nodesById),
  ];

  return {
    feed,
    sinks: tables
      .filter(({ file }) => has(file))
      .map(table => [table.file, openTable(table, skip, !REQUIRED_FILES.includes(table.file))]),
  };
}

export async function readFeed(id: string, zipPath: string, skip: Skip): Promise<Feed> {
  try {
    return await readArchive(id, zipPath, skip);
  } catch (error) {
    throw error instanceof RegionFileError
      ? new RegionFileError(`${basename(zipPath)}: ${error.message}`)
      : error;
  }
}

async function readArchive(id: string, zipPath: string, skip: Skip): Promise<Feed> {
  const archive = await openArchive(zipPath);
  const { feed, sinks } = startFeed(id, archive.has, skip);
  for (const [file, sink] of sinks) {
    for await (const text of archive.text(file)) sink.write(text);
    sink.end();
  }
  return feed;
}
