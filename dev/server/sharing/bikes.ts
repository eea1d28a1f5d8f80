import type { RegionConfig } from '@halto/planner';
import { listen, type Clock } from '@halto/server';
import { getUnixTime } from 'date-fns';
import { Hono } from 'hono';
import { pointAt } from '../../demo-region/grid';
import { BIKE_STATION_SITES, DEMO_TIME_ZONE, type StationSite } from '../../demo-region/landmarks';

const FEED_ID = 'lindrad';
const SECONDS_BETWEEN_RIDES = 600;

// One station of each kind that a screen must tell apart.
const CLOSED = 'stadion';
const EMPTY = 'alte-bruecke';
const SILENT = 'westbahnhof';

const LONE_BIKES = [pointAt([3, 0.05]), pointAt([0.05, 5])];

function stationStatus({ id }: StationSite, index: number, now: number): object {
  const bikes = 3 + ((index * 5 + Math.floor(now / SECONDS_BETWEEN_RIDES)) % 9);

  return {
    station_id: id,
    num_bikes_available: id === EMPTY || id === CLOSED ? 0 : bikes,
    is_installed: true,
    is_renting: id !== CLOSED,
    is_returning: id !== CLOSED,
    last_reported: now,
  };
}

const FILES: Record<string, (now: number) => object> = {
  system_information: () => ({
    system_id: FEED_ID,
    language: 'en',
    name: 'Lindrad',
    timezone: DEMO_TIME_ZONE,
  }),
  station_information: () => ({
    stations: BIKE_STATION_SITES.map(({ id, position, ...place }) => ({
      station_id: id,
      ...place,
      ...position,
      rental_uris: id === SILENT ? undefined : { web: `https://lindrad.example/${id}` },
    })),
  }),
  station_status: now => ({
    stations: BIKE_STATION_SITES.filter(site => site.id !== SILENT).map((site, index) =>
      stationStatus(site, index, now),
    ),
  }),
  free_bike_status: () => ({
    bikes: LONE_BIKES.map((position, index) => ({
      bike_id: `b${index + 1}`,
      ...position,
      is_reserved: false,
      is_disabled: false,
    })),
  }),
};

export interface BikeOperator {
  feed: RegionConfig['gbfs'][number];
  close(): Promise<void>;
}

/** A rental-bike operator that publishes GBFS 2.3 and nothing else. */
export async function startBikeOperator(clock: Clock): Promise<BikeOperator> {
  const routes = new Hono();
  const { url, close } = await listen(routes.fetch, { host: '127.0.0.1', port: 0 });

  const feeds = Object.keys(FILES).map(name => ({ name, url: `${url}/${name}.json` }));
  const files: typeof FILES = { ...FILES, gbfs: () => ({ en: { feeds } }) };

  for (const [name, data] of Object.entries(files)) {
    routes.get(`/${name}.json`, context => {
      const now = getUnixTime(clock.now());
      return context.json({ last_updated: now, ttl: 60, version: '2.3', data: data(now) });
    });
  }
  return { feed: { id: FEED_ID, kind: 'bike', url: `${url}/gbfs.json` }, close };
}
