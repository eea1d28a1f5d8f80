import type { Feature, Position } from 'geojson';
import { createOSMStream } from 'osm-pbf-parser-node';

type Tags = Record<string, string | undefined>;

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

export type ShapeKind = 'mainRoad' | 'street' | 'path' | 'rail' | 'river' | 'water' | 'park';

const rules: [kind: ShapeKind, tag: string, values: RegExp][] = [
  ['mainRoad', 'highway', /^(motorway|trunk|primary|secondary|tertiary)/],
  ['street', 'highway', /^(residential|unclassified|living_street|pedestrian)$/],
  ['path', 'highway', /^(service|footway|path|cycleway|track|steps)$/],
  ['rail', 'railway', /^(rail|light_rail|tram|narrow_gauge)$/],
  ['river', 'waterway', /^(river|canal)$/],
  ['river', 'natural', /^coastline$/],
  ['water', 'waterway', /^riverbank$/],
  ['water', 'natural', /^water$/],
  ['park', 'leisure', /^(park|garden|pitch|stadium)$/],
  ['park', 'landuse', /^(forest|grass|meadow|cemetery|allotments)$/],
  ['park', 'natural', /^wood$/],
];

function toShape(tags: Tags, coordinates: Position[]): Feature | null {
  const kind = rules.find(([, tag, values]) => values.test(tags[tag] ?? ''))?.[0];
  if (!kind || coordinates.length < 2) return null;

  const isArea = kind === 'water' || kind === 'park';
  if (isArea && coordinates[0] !== coordinates.at(-1)) return null;

  return {
    type: 'Feature',
    properties: { kind, name: tags.name ?? '' },
    geometry: isArea
      ? { type: 'Polygon', coordinates: [coordinates] }
      : { type: 'LineString', coordinates },
  };
}

/** The streets, rails, water and parks of an OpenStreetMap extract, as GeoJSON. */
export async function readShapes(file: string): Promise<Feature[]> {
  const withTags = { node: false, way: ['name', ...rules.map(([, tag]) => tag)], relation: false };
  const nodes = new Map<number, Position>();
  const shapes: Feature[] = [];

  for await (const element of createOSMStream(file, { withTags }) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') nodes.set(element.id, [element.lon, element.lat]);
    if (element.type !== 'way' || !element.tags) continue;

    const coordinates = element.refs.map(id => nodes.get(id)).filter(node => node !== undefined);
    const shape = toShape(element.tags, coordinates);
    if (shape) shapes.push(shape);
  }
  return shapes;
}
