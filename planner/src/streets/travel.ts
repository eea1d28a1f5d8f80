import {
  metresBetween,
  WALK_SPEED_FACTORS,
  type Point,
  type StreetStep,
  type WalkSpeed,
} from '@halto/contract';

export const STREET_PROFILES = ['walk', 'stepFree', 'bike', 'car'] as const;
export type StreetProfile = (typeof STREET_PROFILES)[number];

export function isOnFoot(profile: StreetProfile): boolean {
  return profile === 'walk' || profile === 'stepFree';
}

/** Whether a search's own point is where its ways start or where they end. */
export type Heading = 'leaving' | 'arriving';

/** What a journey needs to know of a way before anyone looks at its map. */
export interface RouteSummary {
  metres: number;
  /** The map has no way here, so `metres` comes from the straight line. */
  estimated: boolean;
  /** Known only for walks on mapped ways. */
  stepFree: boolean | null;
  /** For a car alone, whose speed depends on the streets. */
  driveSeconds?: number;
}

export interface StreetRoute extends RouteSummary {
  path: Point[];
  steps: StreetStep[];
}

export interface ReachedStop extends RouteSummary {
  stop: number;
}

export interface StopWalk extends ReachedStop {
  /** Null when no step-free way is short enough for a transfer. */
  stepFreeMetres: number | null;
}

/** How far riders go to or from a stop. */
export const REACH_METRES = { walk: 1500, stepFree: 1500, bike: 5000 };
export const MAX_TRANSFER_METRES = 600;
export const CYCLING_METRES_PER_SECOND = 4.2;
export const ESTIMATE_FACTOR = 1.3;

const WALKING_METRES_PER_SECOND = 1.25;

/** Stands in for a way that the map lacks. */
export function estimateRoute(from: Point, to: Point): RouteSummary {
  return {
    metres: Math.round(metresBetween(from, to) * ESTIMATE_FACTOR),
    estimated: true,
    stepFree: null,
  };
}

export function walkingMetresPerSecond(speed: WalkSpeed): number {
  return WALKING_METRES_PER_SECOND * WALK_SPEED_FACTORS[speed];
}

export function walkSeconds(metres: number, speed: WalkSpeed): number {
  return Math.ceil(metres / walkingMetresPerSecond(speed));
}

export function cycleSeconds(metres: number): number {
  return Math.ceil(metres / CYCLING_METRES_PER_SECOND);
}
