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
export interface StreetNetwork {
  plane: Plane;
  graph: StreetGraph;
  edges: Lines;
  /** An index into `names`, whose first entry is the empty name. */
  edgeName: Int32Array;
  edgeFlags: Uint8Array;
  names: string[];
  waters: Lines;
  stops: { lat: Float64Array; lon: Float64Array };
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
}

/** Anchors by stop. A stop with no way near it has the edge `NONE`. */
export type AnchorTable = Record<keyof Anchor, Int32Array>;

export const NONE = -1;
export const FORK = -2;
export const CLOSED = -1;
export const CENTIMETRES_PER_METRE = 100;

export const EdgeFlag = {
  stairs: 1,
  /** Steps, or a few ways that only steps lead to. */
  behindSteps: 2,
  /** Below the ground or inside a building. */
  outOfSight: 4,
  platform: 8,
  walkStart: 16,
  bikeStart: 32,
  carStart: 64,
} as const;

/** A step-free walk starts where any walk does, or it would jump the steps in front of a door. */
export const START_FLAG: Record<StreetProfile, number> = {
  walk: EdgeFlag.walkStart,
  stepFree: EdgeFlag.walkStart,
  bike: EdgeFlag.bikeStart,
  car: EdgeFlag.carStart,
};
