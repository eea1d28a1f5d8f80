import type { Point } from '@halto/contract';
import type { StreetProfile } from './travel';

/*
 * Ways are cut into edges where they meet. Each edge is a line of points and has two arcs:
 *
 *               ───── edgeArc[edge] ─────▶
 *   junction ●────·──────·─────·──────·────● junction
 *               ◀──── its arcTwin ────────
 *
 * The arcs that leave a junction lie side by side, from junctionArcs[junction] up to the next
 * junction's. Lengths and costs are whole centimetres, so every search adds up to the same sum.
 */
export interface StreetMap {
  plane: Plane;
  graph: StreetGraph;
  /** With `EdgeFlag`s. */
  edges: Lines;
  /** An index into `names`, whose first entry is the empty name. */
  edgeName: Int32Array;
  names: string[];
  /** Each is one kind of `Obstacle`. */
  obstacles: Lines;
  /** Single points, each an `Opening`, at which an obstacle can be passed. */
  openings: Lines;
  /** Single points at which the map's border cuts the coast. */
  coastEnds: Lines;
  /** Railways and tram lines, with the `EdgeFlag` of their level. */
  tracks: Lines;
  /** Single points on roads and tracks, at which vehicles halt. */
  stopPositions: Lines;
}

export interface StreetNetwork extends StreetMap {
  /** The platforms of a station share a `station`. That of any other stop is `NONE`. */
  stops: { lat: Float64Array; lon: Float64Array; station: Int32Array };
  stopAnchors: Record<'walk' | 'bike', AnchorTable>;
}

export interface StreetGraph {
  junctionX: Float32Array;
  junctionY: Float32Array;
  junctionArcs: Int32Array;
  arcEnd: Int32Array;
  arcTwin: Int32Array;
  arcEdge: Int32Array;
  arcLength: Int32Array;
  /** The arc's length times the profile's effort, or `CLOSED`. */
  arcCost: Record<StreetProfile, Int32Array>;
  /** The only arc that a profile can go on by, else `FORK`, or `NONE` at a dead end. */
  arcOnward: Record<StreetProfile, Int32Array>;
  edgeArc: Int32Array;
  /** Junctions have the same number when a profile can get from each to the other. */
  island: Record<StreetProfile, Int32Array>;
  /** For the profiles that go far. */
  landmarks: Partial<Record<StreetProfile, Landmarks>>;
}

/** The cost between each junction and each landmark, in a row of `LANDMARK_COUNT` per junction. */
export interface Landmarks {
  costs: Uint16Array;
  /** What 1 stands for in `costs`. */
  unit: number;
}

/** A flat map round an origin, in metres east (x) and north (y). */
export interface Plane {
  origin: Point;
  metresPerDegreeEast: number;
}

/** Lines on the plane. The points of one run from `start[line]` up to the next line's. */
export interface Lines {
  start: Int32Array;
  x: Float32Array;
  y: Float32Array;
  flags: Uint16Array;
  /** The bytes of a Flatbush index of each line's box. Empty when there are no lines. */
  boxes: Uint8Array;
}

/** Where a point joins the network. */
export interface Anchor {
  edge: number;
  /** Centimetres from the edge's start. */
  along: number;
  /** Centimetres from the point to the edge. */
  gap: number;
  /** The gate or end of a fence that lies between, or `NONE`. */
  opening: number;
}

/** Anchors by stop. A stop with no way near it has the edge `NONE`. */
export type AnchorTable = Record<keyof Anchor, Int32Array>;

export const LANDMARK_COUNT = 8;
export const NONE = -1;
export const FORK = -2;
export const CLOSED = -1;
export const CENTIMETRES_PER_METRE = 100;

export const EdgeFlag = {
  stairs: 1,
  /** Steps, or a few ways that only steps lead to. */
  behindSteps: 2,
  raised: 4,
  underground: 8,
  indoors: 16,
  road: 32,
  path: 64,
  platform: 128,
  /** A platform for trains or trams. */
  railway: 256,
  noStopping: 512,
  walkStart: 1024,
  bikeStart: 2048,
  carStart: 4096,
} as const;

export const LEVEL_FLAGS = EdgeFlag.raised | EdgeFlag.underground;

export const Obstacle = {
  /** Or a wall, hedge or cliff. */
  fence: 1,
  rails: 2,
  motorway: 4,
  water: 8,
  brook: 16,
  /** These two have water on their right. To someone who comes from the land, they are `water`. */
  shore: 32,
  coast: 64,
} as const;

export const WATERS_EDGE = Obstacle.shore | Obstacle.coast;

export const Opening = { public: 1, private: 2 } as const;

/** A step-free walk starts where any walk does, or it would jump the steps in front of a door. */
export const START_FLAG: Record<StreetProfile, number> = {
  walk: EdgeFlag.walkStart,
  stepFree: EdgeFlag.walkStart,
  bike: EdgeFlag.bikeStart,
  car: EdgeFlag.carStart,
};
