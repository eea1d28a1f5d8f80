import { stationsApi, type MobilityKind, type NearbyStation } from '@halto/contract';
import { useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import { useOperator } from '../services/links';
import { useNearPlace, type NearPlace } from './useNearPlace';

export const STATION_REFRESH_MS = 30_000;

export interface NearbyStations extends NearPlace {
  kind: MobilityKind | undefined;
  stations: Remote<{ stations: NearbyStation[] }>;
  onKind: (kind: MobilityKind | undefined) => void;
}

export function useNearbyStations(): NearbyStations {
  // Read ahead, so that a station asks for its cars the moment it opens.
  const operator = useOperator();
  const place = useNearPlace();
  const [kind, setKind] = useState<MobilityKind>();

  const { near } = place;
  const stations = useApiQuery(
    stationsApi.nearby,
    near && { query: { lat: near.lat, lon: near.lon, kind } },
    { pollMs: STATION_REFRESH_MS, keepPrevious: true },
  );

  return {
    ...place,
    kind,
    // With no place to ask about, that call tells whether the server can be reached.
    stations: near ? stations : { ...operator, data: undefined },
    onKind: setKind,
  };
}
