import { isDeepStrictEqual } from 'node:util';
import {
  metresBetween,
  MOST_NEARBY_STATIONS,
  MOST_STATIONS_IN_BOX,
  type BoundingBox,
  type MobilityStation,
  type NearbyStation,
  type Point,
} from '@halto/contract';
import type { Conditions } from '@halto/planner';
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

/** The stations of all feeds, as last read. */
export class StationDirectory {
  /** The very same array until its content changes. */
  carStations: CarStation[] = [];

  private readonly feeds = new Map<string, Map<string, Listing>>();
  private stations: MobilityStation[] = [];

  replace(feedId: string, listings: Map<string, Listing>): void {
    this.feeds.set(feedId, listings);
    const all = [...this.feeds.values()].flatMap(feed => [...feed.values()]);
    this.stations = all.map(listing => listing.station);

    const carStations = all.flatMap(listing => toCarStation(listing) ?? []);
    if (!isDeepStrictEqual(carStations, this.carStations)) this.carStations = carStations;
  }

  find(id: string): Listing | undefined {
    const [feedId] = id.split(':', 1);
    return this.feeds.get(feedId)?.get(id);
  }

  near(point: Point, isWanted: StationFilter): NearbyStation[] {
    return nearest(this.stations.filter(isWanted), point, MOST_NEARBY_STATIONS);
  }

  inBox([west, south, east, north]: BoundingBox, isWanted: StationFilter): MobilityStation[] {
    const inside = this.stations
      .filter(({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north)
      .filter(isWanted);

    return spreadOut(inside).slice(0, MOST_STATIONS_IN_BOX);
  }
}
