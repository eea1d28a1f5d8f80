import { isDeepStrictEqual } from 'node:util';
import {
  currentLanguage,
  LANGUAGES,
  metresBetween,
  MOST_NEARBY_STATIONS,
  MOST_STATIONS_IN_BOX,
  type BoundingBox,
  type Language,
  type MobilityStation,
  type NearbyStation,
  type Point,
} from '@halto/contract';
import type { Conditions } from '@halto/planner';
import { inLanguage } from '../../language';
import type { Listing } from './gbfs/listings';
import { spreadOut } from './spreadOut';

export type CarStation = Conditions['carStations'][number];

type StationFilter = (station: MobilityStation) => boolean;

function nearest(stations: MobilityStation[], point: Point, most: number): NearbyStation[] {
  const distances = new Float64Array(stations.map(station => metresBetween(point, station)));
  // Sorting bare numbers is several times quicker than sorting the stations by them.
  const furthest = distances.toSorted().at(most - 1) ?? Infinity;

  return stations
    .filter((_, index) => distances[index] <= furthest)
    .map(station => ({ ...station, distanceMetres: Math.round(metresBetween(point, station)) }))
    .sort((one, other) => one.distanceMetres - other.distanceMetres)
    .slice(0, most);
}

function toCarStation({ station, cars }: Listing): CarStation | null {
  const { id, name, lat, lon, kind, freeFloating, open, available } = station;
  if (kind !== 'carshare' || freeFloating || !open) return null;

  return cars.length > 0
    ? { id, name, lat, lon, freeSlots: cars.flatMap(car => car.freeSlots) }
    : { id, name, lat, lon, emptyNow: available === 0 };
}

interface Edition {
  feeds: Map<string, Map<string, Listing>>;
  stations: MobilityStation[];
  carStations: CarStation[];
}

const NOTHING_READ: Edition = { feeds: new Map(), stations: [], carStations: [] };

/** The stations of all feeds, as last read, in the current language. */
export class StationDirectory {
  private readonly editions = new Map<Language, Edition>();

  private get edition(): Edition {
    return this.editions.get(currentLanguage()) ?? NOTHING_READ;
  }

  /** The very same array for the same content, whatever the language. */
  get carStations(): CarStation[] {
    return this.edition.carStations;
  }

  /** `list` is called in each language. */
  replace(feedId: string, list: () => Map<string, Listing>): void {
    for (const language of LANGUAGES)
      inLanguage(language, () => this.editions.set(language, this.revised(feedId, list())));
  }

  private revised(feedId: string, listings: Map<string, Listing>): Edition {
    const feeds = new Map(this.edition.feeds).set(feedId, listings);
    const all = [...feeds.values()].flatMap(feed => [...feed.values()]);
    const carStations = all.flatMap(listing => toCarStation(listing) ?? []);
    const same = [...this.editions.values()].find(other =>
      isDeepStrictEqual(other.carStations, carStations),
    );

    return {
      feeds,
      stations: all.map(listing => listing.station),
      carStations: same?.carStations ?? carStations,
    };
  }

  find(id: string): Listing | undefined {
    const [feedId] = id.split(':', 1);
    return this.edition.feeds.get(feedId)?.get(id);
  }

  near(point: Point, isWanted: StationFilter): NearbyStation[] {
    return nearest(this.edition.stations.filter(isWanted), point, MOST_NEARBY_STATIONS);
  }

  inBox([west, south, east, north]: BoundingBox, isWanted: StationFilter): MobilityStation[] {
    const inside = this.edition.stations
      .filter(({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north)
      .filter(isWanted);

    return spreadOut(inside).slice(0, MOST_STATIONS_IN_BOX);
  }
}
