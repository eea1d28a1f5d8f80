import {
  CARSHARE_REFUSALS,
  stationsApi,
  t,
  type MobilityKind,
  type MobilityStation,
} from '@halto/contract';
import { ApiError } from '../../errors';
import type { Api } from '../../http/api';
import type { Listing } from './gbfs/listings';
import type { StationDirectory } from './StationDirectory';

function ofKind(kind: MobilityKind | undefined): (station: MobilityStation) => boolean {
  return station => !kind || station.kind === kind;
}

export function requireListing(directory: StationDirectory, id: string): Listing {
  const listing = directory.find(id);
  if (listing) return listing;

  const message = t('carBooking.stationNotListed');
  throw new ApiError(CARSHARE_REFUSALS.station_not_found, 'station_not_found', message);
}

export function serveStations(api: Api, directory: StationDirectory): void {
  api.serve(stationsApi.inBox, ({ query }) => ({
    stations: directory.inBox(query.bbox, ofKind(query.kind)),
  }));

  api.serve(stationsApi.nearby, ({ query }) => ({
    stations: directory.near(query, ofKind(query.kind)),
  }));

  api.serve(stationsApi.read, ({ params }) => requireListing(directory, params.id).station);
}
