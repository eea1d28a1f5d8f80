import type { Point } from '@halto/contract';
import type { MapNode, OsmElement, OsmMap, Tags } from './osmMap';
import { PositionTable } from './PositionTable';

const AREA_RELATIONS = new Set(['multipolygon', 'site', 'building']);

/** Takes nodes first, then ways, then relations, as map files are sorted. */
export function collectMap(elements: Iterable<OsmElement>): OsmMap {
  const map: OsmMap = { ways: [], barriers: new Map(), waters: [], features: [] };
  const nodes = new PositionTable();
  const wayMiddles = new PositionTable();

  for (const element of elements) {
    const { id, tags = {} } = element;
    let position: Point | null = null;

    if (element.type === 'node') {
      position = element;
      nodes.add(id, position);
      if (isBarrier(tags)) map.barriers.set(id, tags);
    } else if (element.type === 'way') {
      const parts = mappedParts(element.refs, nodes);
      if (isWay(tags)) map.ways.push(...parts.map(part => ({ tags, nodes: part })));
      if (isWater(tags)) map.waters.push(...parts);

      position = middleOf(parts.flat());
      if (position) wayMiddles.add(id, position);
    } else if (AREA_RELATIONS.has(tags.type ?? '')) {
      const outline = element.members.filter(
        ({ type, role }) => type === 'way' && role !== 'inner',
      );
      position = middleOf(outline.flatMap(({ ref }) => wayMiddles.find(ref) ?? []));
    }

    if (position && (tags.name || tags['addr:housenumber'] || tags['addr:city'])) {
      map.features.push({ tags, lat: position.lat, lon: position.lon });
    }
  }
  return map;
}

function isBarrier(tags: Tags): boolean {
  return (
    Boolean(tags.barrier ?? tags.kerb) || tags.highway === 'elevator' || tags.highway === 'steps'
  );
}

function isWay(tags: Tags): boolean {
  return (
    Boolean(tags.highway) || tags.railway === 'platform' || tags.public_transport === 'platform'
  );
}

function isWater(tags: Tags): boolean {
  const flows = tags.waterway === 'river' || tags.waterway === 'canal';
  return (flows && !tags.tunnel) || tags.natural === 'coastline';
}

/** An extract lacks the nodes beyond its border, which cuts a way into parts. */
function mappedParts(refs: readonly number[], nodes: PositionTable): MapNode[][] {
  const parts: MapNode[][] = [[]];
  for (const ref of refs) {
    const node = nodes.find(ref);
    if (node) parts[parts.length - 1].push(node);
    else parts.push([]);
  }
  return parts.filter(part => part.length >= 2);
}

function middleOf(points: readonly Point[]): Point | null {
  if (points.length === 0) return null;

  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
