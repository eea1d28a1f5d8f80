import {
  placesApi,
  stationsApi,
  type BoundingBox,
  type MobilityKind,
  type Point,
  type RequestOf,
} from '@halto/contract';
import { useMemo, useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import type { Layer, LayerSpot } from '../utils/spots';

/** A layer is missing while it is switched off, and until it has loaded. */
export type LayerSpots = Partial<Record<Layer, LayerSpot[]>>;

type LayerQuery = Remote<{ stops: LayerSpot[] } | { stations: LayerSpot[] }>;

const WITH_FRESH_COUNTS = { pollMs: 60_000 };

/** Keeps the last answer while the next one loads, and when that one fails. */
function useKept({ data }: LayerQuery, isOn: boolean): LayerSpot[] | undefined {
  const [kept, setKept] = useState(data);
  if (data && data !== kept) setKept(data);

  if (!isOn || !kept) return undefined;
  return 'stops' in kept ? kept.stops : kept.stations;
}

function useJoined(
  queries: Record<Layer, LayerQuery>,
  layers: readonly Layer[],
): Remote<LayerSpots> {
  const stop = useKept(queries.stop, layers.includes('stop'));
  const carshare = useKept(queries.carshare, layers.includes('carshare'));
  const bike = useKept(queries.bike, layers.includes('bike'));
  const spots = useMemo(() => ({ stop, carshare, bike }), [stop, carshare, bike]);
  const active = layers.map(layer => queries[layer]);

  return {
    data: (stop ?? carshare ?? bike) && spots,
    error: active.find(query => query.error)?.error ?? null,
    fetching: active.some(query => query.fetching),
    updatedAt: queries.carshare.updatedAt ?? queries.bike.updatedAt,
    retry: () => active.forEach(query => query.retry()),
  };
}

/** What lies in a viewport, with the busiest stops first. */
export function useLayersInBox(
  bbox: BoundingBox | null,
  layers: readonly Layer[],
): Remote<LayerSpots> {
  const stops = bbox && layers.includes('stop') ? { query: { bbox } } : null;
  const stations = (kind: MobilityKind): RequestOf<typeof stationsApi.inBox> | null =>
    bbox && layers.includes(kind) ? { query: { bbox, kind } } : null;

  const stop = useApiQuery(placesApi.stopsInBox, stops);
  const carshare = useApiQuery(stationsApi.inBox, stations('carshare'), WITH_FRESH_COUNTS);
  const bike = useApiQuery(stationsApi.inBox, stations('bike'), WITH_FRESH_COUNTS);
  return useJoined({ stop, carshare, bike }, layers);
}

/** What lies round a point, nearest first. */
export function useLayersAround(point: Point | null, layers: readonly Layer[]): Remote<LayerSpots> {
  const stops = point && layers.includes('stop') ? { query: point } : null;
  const stations = (kind: MobilityKind): RequestOf<typeof stationsApi.nearby> | null =>
    point && layers.includes(kind) ? { query: { ...point, kind } } : null;

  const stop = useApiQuery(placesApi.nearbyStops, stops);
  const carshare = useApiQuery(stationsApi.nearby, stations('carshare'), WITH_FRESH_COUNTS);
  const bike = useApiQuery(stationsApi.nearby, stations('bike'), WITH_FRESH_COUNTS);
  return useJoined({ stop, carshare, bike }, layers);
}
