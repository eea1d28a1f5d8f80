import type { MobilityKind, MobilityStation } from '@halto/contract';
import { modelName, toStationCar, type StationCar } from './cars';
import { translated } from './fields';
import type { GbfsFiles, Row } from './files';
import type { FeedSource } from './GbfsFeed';

/** A station, with what booking a car there needs. */
export interface Listing {
  station: MobilityStation;
  /** As the operator knows it, without our prefix. */
  operatorId: string;
  /** Empty when the feed has no vehicle_availability. */
  cars: StationCar[];
}

interface System {
  source: Pick<FeedSource, 'id' | 'kind' | 'bookable'>;
  files: GbfsFiles;
  operator: string;
  types: Map<string | null, Row<'vehicle_types'>>;
}

/** A row cannot be newer than its file, whatever its own clock says. */
function reportedAt(row: { last_reported: Date | null } | undefined, fileTime: Date): string {
  const rowTime = row?.last_reported ?? fileTime;
  return (rowTime < fileTime ? rowTime : fileTime).toISOString();
}

/** Null for a scooter or a moped, which the app does not show. */
function kindOf({ types, source }: System, typeId: string | null): MobilityKind | null {
  const formFactor = types.get(typeId)?.form_factor;

  if (formFactor === 'car') return 'carshare';
  if (formFactor?.endsWith('bicycle')) return 'bike';
  return formFactor === 'moped' || formFactor?.startsWith('scooter') ? null : source.kind;
}

/** A station's own count takes in vehicles of every kind. */
function countAvailable(system: System, status: Row<'station_status'>): number | null {
  const all = status.num_vehicles_available ?? status.num_bikes_available;
  const byType = status.vehicle_types_available ?? [];
  const wanted = byType.filter(type => kindOf(system, type.vehicle_type_id) === system.source.kind);

  if (byType.length === 0 || (wanted.length === byType.length && all !== null)) return all;
  if (wanted.some(type => type.count === null)) return null;
  return wanted.reduce((sum, type) => sum + (type.count ?? 0), 0);
}

function carsByStation(system: System): Map<string, StationCar[]> {
  const { files, types, source } = system;
  const cars = new Map<string, StationCar[]>();

  for (const vehicle of files.vehicle_availability?.rows ?? []) {
    if (kindOf(system, vehicle.vehicle_type_id) !== source.kind) continue;

    const atStation = cars.get(vehicle.station_id) ?? [];
    atStation.push(toStationCar(vehicle, types.get(vehicle.vehicle_type_id)));
    cars.set(vehicle.station_id, atStation);
  }
  return cars;
}

function stationListings(system: System): Listing[] {
  const { source, operator } = system;
  const { station_information: information, station_status: statusFile } = system.files;
  if (!information) return [];

  const statuses = new Map(statusFile?.rows.map(row => [row.station_id, row]));
  const cars = carsByStation(system);

  return information.rows.map(({ station_id: operatorId, rental_uris: offerUrl, ...place }) => {
    const status = statuses.get(operatorId);
    const available = status ? countAvailable(system, status) : null;
    const based = cars.get(operatorId) ?? [];

    const station: MobilityStation = {
      ...place,
      name: translated(place.name),
      address: place.address && translated(place.address),
      id: `${source.id}:${operatorId}`,
      kind: source.kind,
      operator,
      freeFloating: false,
      open: status?.is_installed !== false && status?.is_renting !== false,
      available,
      total: based.length > 0 ? Math.max(based.length, available ?? 0) : null,
      bookable: source.bookable,
      offerUrl,
      updatedAt: reportedAt(status, (statusFile ?? information).updatedAt),
    };
    return { station, operatorId, cars: based };
  });
}

function vehicleListings(system: System): Listing[] {
  const { source, files, operator, types } = system;
  const file = files.vehicle_status;
  if (!file) return [];

  return file.rows.flatMap(vehicle => {
    const { lat, lon } = vehicle;
    const type = types.get(vehicle.vehicle_type_id);
    const kind = kindOf(system, vehicle.vehicle_type_id);
    const isOnOffer = !vehicle.station_id && !vehicle.is_reserved && !vehicle.is_disabled;
    if (!isOnOffer || !kind || lat === null || lon === null) return [];

    // Stations and vehicles are numbered apart, so both may have the id "1".
    const operatorId = `vehicle:${vehicle.vehicle_id ?? vehicle.bike_id}`;
    const station: MobilityStation = {
      id: `${source.id}:${operatorId}`,
      kind,
      operator,
      name: modelName(type, kind),
      address: null,
      lat,
      lon,
      freeFloating: true,
      open: true,
      available: 1,
      total: null,
      bookable: false,
      offerUrl: vehicle.rental_uris,
      updatedAt: reportedAt(vehicle, file.updatedAt),
    };
    return { station, operatorId, cars: [] };
  });
}

/** Joins a feed's files into its stations and lone vehicles, by our id, in the current language. */
export function listingsOf(source: System['source'], files: GbfsFiles): Map<string, Listing> {
  const system: System = {
    source,
    files,
    operator: translated(files.system_information?.rows[0].name ?? source.id),
    types: new Map(files.vehicle_types?.rows.map(row => [row.vehicle_type_id, row])),
  };

  const listings = [...stationListings(system), ...vehicleListings(system)];
  return new Map(listings.map(listing => [listing.station.id, listing]));
}
