import { pointAt } from '../../__tests__/support/feedText';
import { FeatureAssembler } from '../../osm/FeatureAssembler';
import type { MapFeature, Tags, WayMember } from '../../osm/features';
import { buildStreetNetwork, StreetCollector, StreetRouter } from '..';

/** "300,-20" is 300 m east and 20 m south of the test town's middle. */
export function at(position: string) {
  const [x, y] = position.split(',').map(Number);
  return pointAt(x, y);
}

const NO_STREET = 'waterway building barrier railway natural man_made place route type'.split(' ');

/**
 * Features from lines of positions and tags. Ways meet where they share a position.
 *
 *   0,0 100,0 name="High Street" oneway=yes      a way, residential unless it says otherwise
 *   0,0 100,0 highway= foot=yes                  a way with no highway tag
 *   50,0 barrier=gate                            a node
 *   0,0 9,0 9,9 | 9,9 0,0 | inner 5,1 8,1 8,4 5,1 type=multipolygon      a relation of three ways
 */
export function featuresOf(...lines: string[]) {
  const positionsIn = (text: string): string[] => text.match(/(?<=^| )-?\d+,-?\d+/g)!;
  const positions = [...new Set(lines.flatMap(positionsIn))];
  const ids = new Map(positions.map((position, id) => [position, id]));

  const nodeTags = new Map<number, Tags>();
  const ways: [nodeIds: number[], tags: Tags | null][] = [];
  const relations: [WayMember[], Tags][] = [];

  for (const line of lines) {
    const pairs = [...line.matchAll(/([\w:]+)=(?:"(.*?)"|(\S+))?/g)];
    const tags = Object.fromEntries(pairs.map(([, key, quoted, bare]) => [key, quoted ?? bare]));
    const nodesIn = (text: string) => positionsIn(text).map(position => ids.get(position)!);

    if (tags.type) {
      const members = line.split('|').map(part => ({
        id: ways.push([nodesIn(part), null]) - 1,
        role: part.trim().startsWith('inner') ? 'inner' : 'outer',
      }));
      relations.push([members, tags]);
    } else if (nodesIn(line).length === 1) {
      nodeTags.set(nodesIn(line)[0], tags);
    } else {
      const kind = NO_STREET.some(key => tags[key]) ? {} : { highway: 'residential' };
      ways.push([nodesIn(line), { ...kind, ...tags }]);
    }
  }

  const features: MapFeature[] = [];
  const assembler = new FeatureAssembler(feature => features.push(feature));
  positions
    .map(at)
    .forEach(({ lat, lon }, id) => assembler.node(id, lat, lon, nodeTags.get(id) ?? null));
  ways.forEach((way, id) => assembler.way(id, ...way));
  relations.forEach(relation => assembler.relation(...relation));
  return features;
}

/** Takes the lines of `featuresOf`. */
export function mapOf(...lines: string[]) {
  const map = new StreetCollector();
  for (const feature of featuresOf(...lines)) map.add(feature);
  return map.finish();
}

export function streetsOf(lines: string[] | null, stops: string[] = []) {
  return new StreetRouter(buildStreetNetwork(lines && mapOf(...lines), stops.map(at)));
}
