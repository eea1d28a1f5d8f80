import type { Point } from '@halto/contract';

export type Tags = Readonly<Partial<Record<string, string>>>;

/** What a file holds: https://wiki.openstreetmap.org/wiki/Elements */
export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

export interface MapNode extends Point {
  id: number;
}

export interface MapWay {
  tags: Tags;
  nodes: MapNode[];
}

/** Something with a name or an address. An area stands at its middle. */
export interface MapFeature extends Point {
  tags: Tags;
}

/** The parts of a map that routing and place search draw on. */
export interface OsmMap {
  /** Streets, paths and platforms. */
  ways: MapWay[];
  /** Gates, bollards, kerbs and lifts, by node id. */
  barriers: Map<number, Tags>;
  /** Rivers, canals and the coast. */
  waters: Point[][];
  features: MapFeature[];
}
