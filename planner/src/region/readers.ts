import { basename } from 'node:path';
import { createSkipLog, readFeed, type Feed } from '../gtfs';
import { readOsm } from '../osm';
import { PlaceCollector } from '../places/gazetteer';
import { StreetCollector, type StreetMap } from '../streets';
import { reportOn, summariseSkipped, type FeedReport } from './report';

export type Progress = (step: string) => void;

/** Each reads one file, and takes and gives plain data, so that it can run on any thread. */
export const READERS = { feed: readFeedFile, map: readMapFile };

const PROGRESS_EVERY_MS = 5000;

async function readFeedFile(
  { id, path }: { id: string; path: string },
  onProgress: Progress,
): Promise<{ feed: Feed; report: FeedReport }> {
  onProgress(`Reading ${basename(path)}`);
  const { skip, skipped } = createSkipLog();
  const feed = await readFeed(id, path, skip);

  const report = reportOn(basename(path), feed, skipped);
  if (skipped.length > 0) onProgress(summariseSkipped(report));
  return { feed, report };
}

async function readMapFile(
  { path }: { path: string | null },
  onProgress: Progress,
): Promise<{ streets: StreetMap; places: ReturnType<PlaceCollector['finish']> }> {
  const [streets, places] = [new StreetCollector(), new PlaceCollector()];

  if (path !== null) {
    onProgress(`Reading ${basename(path)}`);
    let toldAt = performance.now();

    await readOsm(
      path,
      feature => {
        streets.add(feature);
        places.add(feature);
      },
      share => {
        if (performance.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = performance.now();
        onProgress(`Reading ${basename(path)}: ${Math.floor(share * 100)}%`);
      },
    );
    onProgress('Building the streets and places');
  }
  return { streets: streets.finish(), places: places.finish() };
}
