import type { Point } from '@halto/contract';

export type Tags = Readonly<Partial<Record<string, string>>>;

/** OpenStreetMap's own precision, at which a coordinate fits 32 bits. */
export const UNITS_PER_DEGREE = 1e7;

export interface MapNode extends Point {
  /** A file's nodes are numbered from 0. Ways meet where they share one. */
  node: number;
}

/**
 * A tagged node, way or area: https://wiki.openstreetmap.org/wiki/Elements. It stands at its middle.
 * Position and lines are worked out when first read, so look at the tags first.
 */
export interface MapFeature extends Readonly<Point> {
  readonly type: 'node' | 'way' | 'relation';
  readonly tags: Tags;
  /** The number of a node, else -1. */
  readonly node: number;
  /** A way, or a relation's ways. An extract lacks the nodes beyond its border, which cuts them. */
  readonly lines: MapNode[][];
  /** Those of `lines` that run round holes in an area. */
  readonly innerLines: MapNode[][];
}

export type FeatureListener = (feature: MapFeature) => void;

export interface WayMember {
  id: number;
  role: string;
}

/** Takes a file's nodes first, then its ways, then its relations. Untagged ones have no `tags`. */
export interface ElementSink {
  node(id: number, lat: number, lon: number, tags: Tags | null): void;
  way(id: number, nodeIds: readonly number[], tags: Tags | null): void;
  relation(ways: readonly WayMember[], tags: Tags | null): void;
}

/** A cause that is more precise than "damaged". It continues a sentence about the file. */
export class MapFault extends Error {}
