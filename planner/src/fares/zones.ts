import type { BoundingBox, Point } from '@halto/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';
import { z } from 'zod';
import { zoneNameSchema } from './tariff';

interface ZoneArea extends Polygon {
  zone: string;
  bbox: BoundingBox;
}

/** Smallest first, so that a town's zone wins over the district drawn around it. */
export type Zones = ZoneArea[];

const NAMING_PROPERTIES = ['zone_id', 'zone', 'name', 'id'];

const position = z
  .array(z.number())
  .min(2)
  .refine(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    'It must be a longitude and a latitude: export the file in WGS 84 (EPSG:4326)',
  );
const rings = z.array(z.array(position).min(3).transform(closeRing)).min(1);

const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
  ],
  'It must be a Polygon or a MultiPolygon',
);

const zoneOfProperties = z
  .record(z.string(), z.unknown())
  .nullable()
  .transform((properties, context): unknown => {
    const values = new Map(
      Object.entries(properties ?? {}).map(([key, value]) => [key.toLowerCase(), value]),
    );
    const zone = NAMING_PROPERTIES.map(key => values.get(key) ?? null).find(
      value => value !== null,
    );

    if (zone === undefined) context.addIssue('It needs a zone_id that names its zone');
    return zone;
  })
  .pipe(zoneNameSchema);

const featureSchema = z
  .object({ properties: zoneOfProperties, geometry: geometrySchema })
  .transform(({ properties: zone, geometry }): ZoneArea[] => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map(coordinates => ({
      type: 'Polygon',
      zone,
      coordinates,
      bbox: boxAround(coordinates[0]),
    }));
  });

/** Reads zones.geojson. */
export const zonesSchema: z.ZodType<Zones> = z
  .object({ features: z.array(featureSchema) })
  .transform(({ features }) => features.flat().sort((a, b) => sizeOf(a.bbox) - sizeOf(b.bbox)));

export function zoneAt(zones: Zones, { lat, lon }: Point): string | null {
  return zones.find(area => booleanPointInPolygon([lon, lat], area))?.zone ?? null;
}

function closeRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return first[0] === last[0] && first[1] === last[1] ? ring : [...ring, first];
}

function boxAround(ring: Position[]): BoundingBox {
  return ring.reduce<BoundingBox>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

function sizeOf([west, south, east, north]: BoundingBox): number {
  return (east - west) * (north - south);
}
