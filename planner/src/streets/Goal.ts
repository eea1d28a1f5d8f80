import {
  CENTIMETRES_PER_METRE,
  LANDMARK_COUNT,
  type Anchor,
  type Landmarks,
  type StreetGraph,
} from './network';
import type { Spot } from './plane';
import type { StreetProfile } from './travel';

/** Keeps the straight line below every real way, although positions are rounded. */
const LEAST_CENTIMETRES_PER_METRE = CENTIMETRES_PER_METRE * 0.999;

/**
 * Bounds what is left of the way to a point: by the straight line, and on wheels by the triangle
 * inequality at landmarks (ALT; Goldberg and Harrelson, 2005).
 */
export class Goal {
  private readonly landmarks: Landmarks | undefined;
  // The costs from each landmark to the nearer and the further end of the goal's edge.
  private readonly nearer = new Int32Array(LANDMARK_COUNT);
  private readonly further = new Int32Array(LANDMARK_COUNT);

  constructor(
    private readonly graph: StreetGraph,
    profile: StreetProfile,
    private readonly spot: Spot,
    private readonly anchor: Anchor,
  ) {
    const { arcEnd, arcTwin, edgeArc, landmarks } = graph;
    const ends = [arcEnd[edgeArc[anchor.edge]], arcEnd[arcTwin[edgeArc[anchor.edge]]]];
    const { costs } = (this.landmarks = landmarks[profile]) ?? {};

    for (let landmark = 0; costs && landmark < LANDMARK_COUNT; landmark++) {
      const toEnds = ends.map(end => costs[end * LANDMARK_COUNT + landmark]);
      this.nearer[landmark] = Math.min(...toEnds);
      this.further[landmark] = Math.max(...toEnds);
    }
  }

  /** With the gap between the anchor and the point. */
  leastCostFrom(junction: number): number {
    const east = this.graph.junctionX[junction] - this.spot.x;
    const north = this.graph.junctionY[junction] - this.spot.y;
    const straight = Math.floor(
      Math.sqrt(east * east + north * north) * LEAST_CENTIMETRES_PER_METRE,
    );
    if (!this.landmarks) return straight;

    const { costs, unit } = this.landmarks;
    let units = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const cost = costs[junction * LANDMARK_COUNT + landmark];
      units = Math.max(units, this.nearer[landmark] - cost, cost - this.further[landmark]);
    }
    // Costs are rounded down to whole units, so a difference may be one too high.
    return Math.max(straight, (units - 1) * unit + this.anchor.gap);
  }
}
