import {
  placesApi,
  stationsApi,
  type BoundingBox,
  type MobilityKind,
  type RequestOf,
} from '@halto/contract';
import { useMemo, useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import type { Layer, LayerSpot } from '../utils/spots';
import type { Focus } from './useFocus';

/** A layer is missing while it is switched off, and until it has loaded. */
export type LayerSpots = Partial<Record<Layer, LayerSpot[]>>;

type LayerQuery = Remote<{ stops: LayerSpot[] } | { stations: LayerSpot[] }>;

const WITH_FRESH_COUNTS = { pollMs: 60_000 };

/** Keeps the last answer about one subject while the next loads, and when that one fails. */
function useKept({ data }: LayerQuery, subject: string | null): LayerSpot[] | undefined {
  const [kept, setKept] = useState({ data, subject });
  if (subject !== kept.subject || (data && data !== kept.data)) setKept({ data, subject });

  if (!kept.data) return undefined;
  return 'stops' in kept.data ? kept.data.stops : kept.data.stations;
}

function useJoined(
  queries: Record<Layer, LayerQuery>,
  layers: readonly Layer[],
  subject: string | null,
): Remote<LayerSpots> {
  const subjectOf = (layer: Layer): string | null => (layers.includes(layer) ? subject : null);
  const stop = useKept(queries.stop, subjectOf('stop'));
  const carshare = useKept(queries.carshare, subjectOf('carshare'));
  const bike = useKept(queries.bike, subjectOf('bike'));
  const spots = useMemo(() => ({ stop, carshare, bike }), [stop, carshare, bike]);
  const active = layers.map(layer => queries[layer]);

  return {
    data: (stop ?? carshare ?? bike) && spots,
    error: active.find(query => query.error)?.error ?? null,
    fetching: active.some(query => query.fetching),
    retrying: active.some(query => query.retrying),
    // Stops do not age, and each station tells its own age.
    updatedAt: null,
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
  return useJoined({ stop, carshare, bike }, layers, 'viewport');
}

/** What lies round a point, nearest first. */
export function useLayersAround(focus: Focus | null, layers: readonly Layer[]): Remote<LayerSpots> {
  const point = focus?.point;
  const stops = point && layers.includes('stop') ? { query: point } : null;
  const stations = (kind: MobilityKind): RequestOf<typeof stationsApi.nearby> | null =>
    point && layers.includes(kind) ? { query: { ...point, kind } } : null;

  const stop = useApiQuery(placesApi.nearbyStops, stops);
  const carshare = useApiQuery(stationsApi.nearby, stations('carshare'), WITH_FRESH_COUNTS);
  const bike = useApiQuery(stationsApi.nearby, stations('bike'), WITH_FRESH_COUNTS);
  return useJoined({ stop, carshare, bike }, layers, focus && focus.kind + focus.name);
}
