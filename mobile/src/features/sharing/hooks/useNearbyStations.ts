import { stationsApi, type MobilityKind, type NearbyStation, type Place } from '@halto/contract';
import { useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useSentPosition } from '../../../hooks/useSentPosition';
import { useRegion } from '../../../store';
import { isMyLocation, myLocation, placeAt } from '../../../utils';
import { useOperator } from '../services/links';

export const STATION_REFRESH_MS = 30_000;

export interface NearbyStations {
  near: Place | null;
  kind: MobilityKind | undefined;
  stations: Remote<{ stations: NearbyStation[] }>;
  onKind: (kind: MobilityKind | undefined) => void;
  onChoosePlace: () => void;
  /** Given while the rider has not been asked for their position. */
  onLocate?: () => void;
}

/** Around the place that the rider chose, or else their position, or else the region's centre. */
export function useNearbyStations(): NearbyStations {
  const region = useRegion();
  // Read ahead, so that a station asks for its cars the moment it opens.
  const operator = useOperator();
  const pickPlace = usePlacePicker();
  const { permission, locate, ...location } = useLocation();
  const position = useSentPosition(location.position);
  const [kind, setKind] = useState<MobilityKind>();
  const [chosen, setChosen] = useState<Place | null>(null);

  const centre = region && placeAt(region.centre, `the centre of ${region.name}`);
  const near = chosen ?? (position ? myLocation(position) : centre);
  const stations = useApiQuery(
    stationsApi.nearby,
    near && { query: { lat: near.lat, lon: near.lon, kind } },
    { pollMs: STATION_REFRESH_MS, keepPrevious: true },
  );

  async function choosePlace(): Promise<void> {
    const place = await pickPlace({ title: 'Near' });
    if (place) setChosen(isMyLocation(place) ? null : place);
  }

  return {
    near,
    kind,
    // With no place to ask about, that call tells whether the server can be reached.
    stations: near ? stations : { ...operator, data: undefined },
    onKind: setKind,
    onChoosePlace: choosePlace,
    onLocate: permission === 'undetermined' && !chosen ? locate : undefined,
  };
}
