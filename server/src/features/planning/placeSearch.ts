import type { ListedPlace } from '@halto/contract';
import type { LoadedRegion, PlaceFinder, PlaceQuery } from '@halto/planner';
import { Piscina } from 'piscina';
import type { Log } from '../../log';
import { workerEntry } from '../../workerEntry';
import { BUSY } from './messages';
import { toApiError } from './refusals';

/** A few seconds of work in the largest region. */
const MOST_WAITING = 1000;

export interface PlaceSearch {
  search(query: PlaceQuery): Promise<ListedPlace[]>;
  close(): Promise<void>;
}

interface PlaceSearchOptions {
  region: LoadedRegion;
  workersDir?: string;
  log: Log;
}

/** Typed searches have a thread of their own, so they neither hold up boards nor wait for journeys. */
export async function startPlaceSearch({
  region,
  workersDir,
  log,
}: PlaceSearchOptions): Promise<PlaceSearch> {
  const { groups, lines } = region.timetable;
  const workerData: ConstructorParameters<typeof PlaceFinder> = [
    region.gazetteer,
    { groups, lines },
    region.streets,
  ];
  const thread = new Piscina<PlaceQuery, ListedPlace[]>({
    ...workerEntry('placesWorker', workersDir),
    name: 'search',
    workerData,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
    recordTiming: false,
  });
  thread.on('error', (error: unknown) =>
    log.error({ err: error }, 'The place search thread failed'),
  );
  await thread.run({ q: region.name });

  return {
    search: query =>
      thread.queueSize < MOST_WAITING ? thread.run(query) : Promise.reject(toApiError(BUSY)),
    close: () => thread.close({ force: true }),
  };
}
