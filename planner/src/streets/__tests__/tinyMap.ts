import { pointAt } from '../../__tests__/support/feedText';
import { collectMap } from '../../osm/collectMap';
import type { OsmElement } from '../../osm/osmMap';
import { buildStreetNetwork, StreetRouter } from '..';

/** "300,-20" is 300 m east and 20 m south of the test town's middle. */
export function at(position: string) {
  const [x, y] = position.split(',').map(Number);
  return pointAt(x, y);
}

/**
 * A map from lines of positions and tags. Ways meet where they share a position.
 *
 *   0,0 100,0 name="High Street" oneway=yes      a way, residential unless it says otherwise
 *   50,0 barrier=gate                            a node
 */
export function mapOf(...lines: string[]) {
  const nodes = new Map<string, OsmElement>();
  const ways: OsmElement[] = [];

  for (const line of lines) {
    const positions = line.match(/(?<=^| )-?\d+,-?\d+/g)!;
    const pairs = [...line.matchAll(/([\w:]+)=(?:"(.*?)"|(\S+))/g)];
    const tags = Object.fromEntries(pairs.map(([, key, quoted, bare]) => [key, quoted ?? bare]));

    for (const position of positions) {
      if (!nodes.has(position))
        nodes.set(position, { type: 'node', id: nodes.size, ...at(position) });
    }

    const refs = positions.map(position => nodes.get(position)!.id);
    const kind = tags.waterway || tags.building ? {} : { highway: 'residential' };
    if (refs.length === 1) nodes.get(positions[0])!.tags = tags;
    else ways.push({ type: 'way', id: ways.length, refs, tags: { ...kind, ...tags } });
  }
  return collectMap([...nodes.values(), ...ways]);
}

export function streetsOf(lines: string[] | null, stops: string[] = []) {
  const points = stops.map(at);
  const positions = { lat: points.map(point => point.lat), lon: points.map(point => point.lon) };
  return new StreetRouter(buildStreetNetwork(lines && mapOf(...lines), positions));
}
