import type { Feature, Services } from '../../feature';
import { startPolling, type Polling } from '../../feeds/polling';
import type { Log } from '../../log';
import { GbfsFeed, type FeedSource } from './gbfs/GbfsFeed';
import { listingsOf, type Listing } from './gbfs/listings';
import { requireListing, serveStations } from './routes';
import { StationDirectory, type CarStation } from './StationDirectory';

export type { TimeSlot, StationCar } from './gbfs/cars';
export type { Listing } from './gbfs/listings';

export interface Stations extends Feature, Pick<StationDirectory, 'near' | 'find'> {
  /** Fetches every file now, whatever its ttl. */
  refresh(): Promise<void>;
  /** The open car stations, with when they have a car; the very same array until they change. */
  carStations(): CarStation[];
  /** Refuses with a 404 if there is none. */
  listing(id: string): Listing;
}

function sourcesOf({ region, settings: { carshare } }: Services): FeedSource[] {
  return region.config.gbfs.map(feed =>
    feed.id === carshare?.feed
      ? { ...feed, bookable: true, availabilityUrl: carshare.availabilityUrl }
      : { ...feed, bookable: false },
  );
}

function pollFeed(feed: GbfsFeed, directory: StationDirectory, log: Log): Polling {
  let wantsEverything = false;

  const polling = startPolling(async signal => {
    if (wantsEverything) feed.makeAllDue();
    wantsEverything = false;

    const before = feed.files;
    const pause = await feed.poll(signal);
    if (feed.files !== before)
      directory.replace(feed.source.id, () => listingsOf(feed.source, feed.files));
    return pause;
  }, log);

  return {
    stop: polling.stop,
    refresh() {
      wantsEverything = true;
      return polling.refresh();
    },
  };
}

export function createStations(services: Services): Stations {
  const directory = new StationDirectory();
  // Stations outlive a region, and must not keep it in memory.
  const { clock, log } = services;
  const feeds = sourcesOf(services).map(source => new GbfsFeed(source, { clock, log }));
  const pollings = feeds.map(feed => pollFeed(feed, directory, log));

  return {
    carStations: () => directory.carStations,
    listing: id => requireListing(directory, id),
    find: id => directory.find(id),
    near: (point, isWanted) => directory.near(point, isWanted),
    routes: api => serveStations(api, directory),
    feedHealth: () => feeds.map(feed => feed.health()),
    async refresh() {
      await Promise.all(pollings.map(polling => polling.refresh()));
    },
    async close() {
      await Promise.all(pollings.map(polling => polling.stop()));
    },
  };
}
