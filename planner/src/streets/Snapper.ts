import type { Point } from '@halto/contract';
import { LineIndex } from './LineIndex';
import {
  CENTIMETRES_PER_METRE,
  EdgeFlag,
  START_FLAG,
  type Anchor,
  type StreetNetwork,
} from './network';
import { toSpot, type Spot } from './plane';
import type { StreetProfile } from './travel';

/** Beyond this, the map has no way near a point. A car may have to stop outside a pedestrian zone. */
const NEAR_METRES: Record<StreetProfile, number> = {
  walk: 150,
  stepFree: 150,
  bike: 150,
  car: 500,
};
/** Most points have a way this close, and a small circle is quick to search. */
const FIRST_LOOK_METRES = 40;
/** Some ways count as this much further off, since a point beside them rarely means them. */
const HANDICAP_METRES = { behindSteps: 20, outOfSight: 60 };

/** Joins points to the nearest way that a profile can start on. */
export class Snapper {
  private readonly edges: LineIndex;

  constructor(
    private readonly network: Pick<StreetNetwork, 'plane' | 'graph' | 'edges' | 'edgeFlags'>,
  ) {
    this.edges = new LineIndex(network.edges);
  }

  snap(point: Point, profile: StreetProfile): Anchor | null {
    const spot = toSpot(this.network.plane, point);
    return (
      this.nearest(spot, START_FLAG[profile], FIRST_LOOK_METRES) ??
      this.nearest(spot, START_FLAG[profile], NEAR_METRES[profile])
    );
  }

  private nearest(spot: Spot, startFlag: number, withinMetres: number): Anchor | null {
    const { edgeFlags, graph } = this.network;
    let best: Anchor | null = null;
    let bestRating = withinMetres;

    for (const edge of this.edges.around(spot, withinMetres)) {
      if (!(edgeFlags[edge] & startFlag)) continue;

      const { metres, share } = this.edges.project(edge, spot);
      const rating = metres + handicap(edgeFlags[edge]);
      if (rating >= bestRating) continue;

      bestRating = rating;
      best = {
        edge,
        along: Math.round(share * graph.arcLength[graph.edgeArc[edge]]),
        gap: Math.round(metres * CENTIMETRES_PER_METRE),
      };
    }
    return best;
  }
}

function handicap(flags: number): number {
  if (flags & EdgeFlag.outOfSight) return HANDICAP_METRES.outOfSight;
  // A platform behind steps is still the one that its stop means.
  if (flags & EdgeFlag.platform) return 0;
  return flags & EdgeFlag.behindSteps ? HANDICAP_METRES.behindSteps : 0;
}
