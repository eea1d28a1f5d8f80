import { z } from 'zod';
import { endpoint } from '../endpoint';
import { pointSchema, type Point } from '../geo';
import { t } from '../language';
import { queryBoundingBox, queryLatitude, queryLongitude } from '../query';
import { modeSchema } from './preferences';

/** The true kind of a vehicle, for icons and speech. `Mode` is the coarser preference. */
export const vehicleSchema = z.enum([
  'bus',
  'tram',
  'metro',
  'train',
  'ferry',
  'cablecar',
  'funicular',
  'taxibus',
]);
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The feed's colour of a line, as `#RRGGBB`. */
export const lineColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

export const lineSchema = z.object({
  name: z.string(),
  mode: modeSchema,
  vehicle: vehicleSchema,
  color: lineColorSchema.nullable(),
});
export type Line = z.infer<typeof lineSchema>;

export const placeIdSchema = z.string().trim().min(1).max(300);
export const placeKindSchema = z.enum(['stop', 'address', 'poi']);

export const placeSchema = pointSchema.extend({
  id: placeIdSchema,
  kind: placeKindSchema,
  name: z.string().max(300),
});
export type Place = z.infer<typeof placeSchema>;

/** A place with what a list needs to tell it from its namesakes. */
export const listedPlaceSchema = placeSchema.extend({
  /** In a rider's words: "Stop", "Street", "Address", "University". */
  category: z.string(),
  /** The same in every language: "stop", "university", "townHall". */
  categoryCode: z.string().optional(),
  /** "Campusallee 1, Lindach", "Lindach", "Lindach area" or "near Marktplatz". */
  locality: z.string().nullable(),
  lines: z.array(lineSchema),
  /** On a street that stands in for an address: the typed house number, which the map lacks. */
  unmappedNumber: z.string().optional(),
  /** The straight line from the position of the request, if it had one. */
  distanceMetres: z.int().nullable(),
});
export type ListedPlace = z.infer<typeof listedPlaceSchema>;

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;
export const NEARBY_STOP_METRES = 1000;

/** The name of a coordinate for which no better one is known. */
export const UNNAMED_POINT = 'Point on the map';

/** The name that marks a place as the rider's position, whatever the language. */
export const MY_LOCATION = 'My location';

/** The name to show of any place that may be the rider's position or a bare point. */
export function placeName({ name }: Pick<Place, 'name'>): string {
  if (name === MY_LOCATION) return t('common.myLocation');
  return name === UNNAMED_POINT ? t('common.unnamedPoint') : name;
}

/** The id of a bare coordinate, which `from`, `via` and `to` take like any place id. */
export function pointId({ lat, lon }: Point): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

const positionQuery = z.object({ lat: queryLatitude, lon: queryLongitude });
const placeList = z.object({ places: z.array(listedPlaceSchema) });
const stopList = z.object({ stops: z.array(listedPlaceSchema) });

export const placesApi = {
  search: endpoint({
    method: 'get',
    path: '/places',
    summary: 'Stops, addresses and points of interest that match typed text',
    access: 'public',
    query: positionQuery.partial().extend({
      q: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
      kind: placeKindSchema.optional(),
    }),
    response: placeList,
  }),
  reverse: endpoint({
    method: 'get',
    path: '/places/reverse',
    summary: 'The name of a map point, best first',
    access: 'public',
    query: positionQuery,
    response: placeList,
  }),
  nearbyStops: endpoint({
    method: 'get',
    path: '/stops/nearby',
    summary: 'Stops within 1 km, nearest first',
    access: 'public',
    query: positionQuery,
    response: stopList,
  }),
  stopsInBox: endpoint({
    method: 'get',
    path: '/stops',
    summary: 'Stops inside a map viewport, busiest first',
    access: 'public',
    query: z.object({ bbox: queryBoundingBox }),
    response: stopList,
  }),
};
