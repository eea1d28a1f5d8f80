import {
  placeKindSchema,
  pointId,
  pointSchema,
  UNNAMED_POINT,
  type Place,
  type Point,
} from '@halto/contract';

type MapPlaceKind = 'address' | 'poi';

/** OpenStreetMap's own limit. With the position, it fits into a place id. */
const MAX_NAME_LENGTH = 255;

const NUMBER = String.raw`\s*([-+]?\d+(?:\.\d+)?(?:e-\d+)?)\s*`;
const PLACE_ID = new RegExp(`^${NUMBER},${NUMBER}(?:;(stop|address|poi);(.+))?$`, 's');

/**
 * An address, street or point of interest has the id `lat,lon;kind;name`. That needs no table to
 * look it up in, so a favourite outlives the map that it came from.
 */
export function mapPlace(kind: MapPlaceKind, fullName: string, { lat, lon }: Point): Place {
  const name = fullName.slice(0, MAX_NAME_LENGTH).toWellFormed().trim();
  return { id: `${pointId({ lat, lon })};${kind};${name}`, kind, name, lat, lon };
}

/** Reads an id that starts with a position. Null for any other, such as a feed's id of a stop. */
export function parsePlaceId(id: string): Place | null {
  const match = PLACE_ID.exec(id);
  if (!match) return null;

  const [, lat, lon, kind = 'address', name = UNNAMED_POINT] = match;
  const point = pointSchema.safeParse({ lat: Number(lat), lon: Number(lon) });
  return point.success ? { id, kind: placeKindSchema.parse(kind), name, ...point.data } : null;
}
