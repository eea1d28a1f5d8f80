import type { Point } from '@halto/contract';
import { LineIndex, type Projection } from './LineIndex';
import {
  CENTIMETRES_PER_METRE,
  EdgeFlag,
  LEVEL_FLAGS,
  NONE,
  Obstacle,
  Opening,
  START_FLAG,
  WATERS_EDGE,
  type Anchor,
  type StreetMap,
} from './network';
import { Obstacles } from './Obstacles';
import { toSpot, type Spot } from './plane';
import { ESTIMATE_FACTOR, type StreetProfile } from './travel';

/** Beyond this, the map has no way near a point. A car may have to stop outside a pedestrian zone. */
const NEAR_METRES: Record<StreetProfile, number> = {
  walk: 150,
  stepFree: 150,
  bike: 150,
  car: 500,
};
/** Most points have a way within the first, and a small circle is quick to search. */
const CIRCLE_METRES = [40, 150, 500, 1000];
/** Some ways count as this much further off, since a point beside them rarely means them. */
const HANDICAP_METRES = { behindSteps: 20, indoors: 60, offTheGround: 130 };
/** How far the way may be from a gate, or from a stop that is known to be on it. */
const BESIDE_METRES = 40;

/** What a point joins, and what it may cross to get there. */
interface Wish {
  startFlag: number;
  passable: number;
}

interface Link {
  foot: Projection;
  metres: number;
  /** The metres with the way's handicap. */
  rating: number;
  opening: number;
}

/** Joins points to the nearest way that a profile can start on, and that can be walked to. */
export class Snapper {
  private readonly edges: LineIndex;
  private readonly openings: LineIndex;
  private readonly obstacles: Obstacles;

  constructor(private readonly map: StreetMap) {
    this.edges = new LineIndex(map.edges);
    this.openings = new LineIndex(map.openings);
    this.obstacles = new Obstacles(map.obstacles);
  }

  /** For a point on the ground. It crosses no `Obstacle` but the `passable` ones, unless shut in. */
  snap(point: Point, profile: StreetProfile, passable = 0): Anchor | null {
    const spot = toSpot(this.map.plane, point);
    const wish = { startFlag: START_FLAG[profile], passable };

    for (const metres of CIRCLE_METRES) {
      const links = this.linksFrom(spot, wish, metres);
      if (links.length === 0) continue;

      const link =
        this.openLink(spot, wish, links, metres) ??
        (metres > CIRCLE_METRES[0] ? this.wayOut(spot, wish, links, metres) : null);
      if (link) return this.anchorOf(link, profile);
    }
    return null;
  }

  /** The nearest way beside a point whose flags fit, whatever lies between. */
  snapBeside(
    point: Point,
    profile: StreetProfile,
    fits: (flags: number) => boolean,
  ): Anchor | null {
    const nearest = this.edges
      .near(toSpot(this.map.plane, point), BESIDE_METRES, START_FLAG[profile])
      .find(({ line }) => fits(this.map.edges.flags[line]));
    return nearest
      ? this.anchorOf({ foot: nearest, metres: nearest.metres, opening: NONE }, profile)
      : null;
  }

  /** The best link in plain sight, or through a gate, or round the end of a fence. */
  private openLink(spot: Spot, wish: Wish, links: Link[], metres: number): Link | null {
    const inSight = this.firstClear(spot, links, wish.passable);
    if (inSight === links[0]) return inSight;
    return this.throughOpening(spot, wish, Opening.public, inSight?.rating ?? metres) ?? inSight;
  }

  /**
   * For a point with no open link. A lake means its shore, a house by a brook has a plank over it,
   * and every yard has a gate, even if it is private or not mapped.
   */
  private wayOut(spot: Spot, wish: Wish, links: Link[], metres: number): Link | null {
    const atTheEdge = metres <= NEAR_METRES.walk ? Obstacle.brook | Obstacle.coast : 0;
    const afloat = wish.passable | Obstacle.shore | atTheEdge;
    const ashore = this.firstClear(spot, links, afloat);
    if (ashore) return ashore;

    const overFence = this.firstClear(spot, links, afloat | Obstacle.fence);
    if (!this.obstacles.surround(spot, metres)) {
      const isOffQuay = overFence && this.obstacles.separate(spot, overFence.foot, ~WATERS_EDGE);
      return isOffQuay ? overFence : null;
    }
    return (
      this.throughOpening(spot, wish, Opening.public | Opening.private, 2 * metres) ??
      overFence ??
      this.firstClear(spot, links, afloat | Obstacle.fence | Obstacle.rails | Obstacle.motorway)
    );
  }

  private throughOpening(spot: Spot, wish: Wish, kinds: number, maxRating: number): Link | null {
    let best: Link | null = null;

    for (const opening of this.openings.near(spot, maxRating, kinds)) {
      const left = Math.min((best?.rating ?? maxRating) - opening.metres, BESIDE_METRES);
      if (left <= 0) break;
      if (this.obstacles.separate(spot, opening, wish.passable)) continue;

      const link = this.firstClear(opening, this.linksFrom(opening, wish, left), wish.passable);
      if (!link) continue;

      const [metres, rating] = [opening.metres + link.metres, opening.metres + link.rating];
      best = { foot: link.foot, metres, rating, opening: opening.line };
    }
    return best;
  }

  /** Best first. */
  private linksFrom(spot: Spot, { startFlag }: Wish, maxRating: number): Link[] {
    return this.edges
      .near(spot, maxRating, startFlag)
      .map(foot => ({
        foot,
        metres: foot.metres,
        rating: foot.metres + handicap(this.map.edges.flags[foot.line]),
        opening: NONE,
      }))
      .filter(link => link.rating < maxRating)
      .sort((a, b) => a.rating - b.rating);
  }

  private firstClear(spot: Spot, links: Link[], passable: number): Link | null {
    return links.find(link => !this.obstacles.separate(spot, link.foot, passable)) ?? null;
  }

  private anchorOf(link: Omit<Link, 'rating'>, profile: StreetProfile): Anchor {
    const { arcLength, edgeArc } = this.map.graph;
    const metres = link.metres * (link.metres > NEAR_METRES[profile] ? ESTIMATE_FACTOR : 1);

    return {
      edge: link.foot.line,
      along: Math.round(link.foot.share * arcLength[edgeArc[link.foot.line]]),
      gap: Math.round(metres * CENTIMETRES_PER_METRE),
      opening: link.opening,
    };
  }
}

/** Whether the way is so far from the point that the stretch between them is a guess. */
export function isRemote({ gap }: Anchor, profile: StreetProfile): boolean {
  return gap > NEAR_METRES[profile] * CENTIMETRES_PER_METRE;
}

function handicap(flags: number): number {
  if (flags & LEVEL_FLAGS) return HANDICAP_METRES.offTheGround;
  if (flags & EdgeFlag.indoors) return HANDICAP_METRES.indoors;
  // A platform behind steps is still the one that its stop means.
  if (flags & EdgeFlag.platform) return 0;
  return flags & EdgeFlag.behindSteps ? HANDICAP_METRES.behindSteps : 0;
}
