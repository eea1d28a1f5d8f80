import type { BoundingBox } from '@halto/contract';
import type { Feature } from 'geojson';
import { isRing, LineList, readOsm } from '../../../planner/src/osm';
import { packList, planeOf } from '../../../planner/src/streets/compile/packLines';
import { LineIndex } from '../../../planner/src/streets/LineIndex';
import { distance, lengthOf, toSpot } from '../../../planner/src/streets/plane';

export type ShapeKind = 'mainRoad' | 'street' | 'path' | 'rail' | 'river' | 'water' | 'park';

/** What can be made out in a tile, as GeoJSON. */
export type ShapeFinder = (tile: BoundingBox, zoom: number) => Feature[];

const RULES: [kind: ShapeKind, tag: string, values: RegExp][] = [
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

/** The map's style hides these from further out. */
const FIRST_ZOOM: Partial<Record<ShapeKind, number>> = { street: 10, path: 13 };
/** A shape that is shorter than this share of a tile's diagonal would be a speck. */
const LEAST_SHARE = { line: 1 / 1500, area: 1 / 60 };

const isArea = (kind: ShapeKind): boolean => kind === 'water' || kind === 'park';

/** Indexes the streets, rails, water and parks of an OpenStreetMap extract. */
export async function readShapes(file: string): Promise<ShapeFinder> {
  const shapes = new LineList();
  await readOsm(file, feature => {
    const { type, tags } = feature;
    if (type !== 'way') return;

    const rule = RULES.findIndex(([, tag, values]) => tags[tag] && values.test(tags[tag]));
    for (const line of rule < 0 ? [] : feature.lines) {
      if (!isArea(RULES[rule][0]) || isRing(line)) shapes.add(line, rule, tags.name);
    }
  });

  const plane = planeOf(shapes);
  const index = new LineIndex(packList(shapes, plane));

  return ([west, south, east, north], zoom) => {
    const southWest = toSpot(plane, { lat: south, lon: west });
    const northEast = toSpot(plane, { lat: north, lon: east });

    return index.inBox(southWest, northEast).flatMap(shape => {
      const [kind] = RULES[shapes.kindOf(shape)];
      if (zoom < (FIRST_ZOOM[kind] ?? 0)) return [];

      const share = lengthOf(index.spots(shape)) / distance(southWest, northEast);
      return share < LEAST_SHARE[isArea(kind) ? 'area' : 'line']
        ? []
        : toFeature(shapes, shape, kind);
    });
  };
}

function toFeature(shapes: LineList, shape: number, kind: ShapeKind): Feature {
  const coordinates = shapes.nodesOf(shape).map(({ lat, lon }) => [lon, lat]);
  return {
    type: 'Feature',
    properties: { kind, name: shapes.names[shapes.nameOf(shape)] },
    geometry: isArea(kind)
      ? { type: 'Polygon', coordinates: [coordinates] }
      : { type: 'LineString', coordinates },
  };
}
