import FlatQueue from 'flatqueue';
import {
  CENTIMETRES_PER_METRE,
  CLOSED,
  FORK,
  NONE,
  type Anchor,
  type StreetGraph,
} from './network';
import type { Spot } from './plane';
import type { Heading, StreetProfile } from './travel';

/** A way from a search's origin to a target, whichever of them the traveller starts at. */
export interface Way {
  origin: Anchor;
  target: Anchor;
  cost: number;
  /** From anchor to anchor. */
  centimetres: number;
  overSteps: boolean;
  lastArc: number;
  /** Where `lastArc` is entered. `NONE` when the whole way lies on that arc. */
  lastJunction: number;
}

const UNREACHED = 2 ** 31 - 1;
/** Keeps the straight line below every real way, although positions are rounded. */
const GOAL_CENTIMETRES_PER_METRE = CENTIMETRES_PER_METRE * 0.999;

/**
 * Dijkstra's search from one origin. It goes only as far as each question needs and carries on
 * from there for the next. Given a goal it is A*, and answers for that goal alone.
 */
export class WaySearch {
  // The best way so far to each junction.
  private readonly cost: Int32Array;
  private readonly centimetres: Int32Array;
  private readonly overSteps: Uint8Array;
  /** The first arc of a way is stored as its complement. */
  private readonly arrivedBy: Int32Array;

  private readonly touched: Int32Array;
  private touchedCount = 0;
  private readonly queue: FlatQueue;

  private origin: Anchor = { edge: NONE, along: 0, gap: 0, opening: NONE };
  private profile: StreetProfile = 'walk';
  private backwards = false;
  private goal: Spot | null = null;

  constructor(private readonly graph: StreetGraph) {
    const junctions = graph.junctionX.length;
    this.cost = new Int32Array(junctions).fill(UNREACHED);
    this.centimetres = new Int32Array(junctions);
    this.overSteps = new Uint8Array(junctions);
    this.arrivedBy = new Int32Array(junctions);
    this.touched = new Int32Array(junctions);
    this.queue = new FlatQueue(graph.arcEnd.length + 2, Int32Array, Int32Array);
  }

  start(origin: Anchor, profile: StreetProfile, heading: Heading, goal: Spot | null): void {
    for (let at = 0; at < this.touchedCount; at++) this.cost[this.touched[at]] = UNREACHED;
    this.touchedCount = 0;
    this.queue.clear();

    this.origin = origin;
    this.profile = profile;
    this.backwards = heading === 'arriving';
    this.goal = goal;

    for (const arc of this.arcsAt(origin)) {
      const junction = this.graph.arcEnd[arc];
      const way = this.extend(NONE, arc, lengthAfter(this.graph, arc, origin), origin);
      if (way.cost >= this.cost[junction]) continue;

      this.label(junction, way.cost, way.centimetres, way.overSteps, ~arc);
      this.enqueue(junction);
    }
  }

  /** The cheapest way to a target, if one costs no more than `maxCost`. */
  wayTo(target: Anchor, maxCost: number): Way | null {
    const { arcEnd, edgeArc } = this.graph;
    const island = this.graph.island[this.profile];
    if (island[arcEnd[edgeArc[target.edge]]] !== island[arcEnd[edgeArc[this.origin.edge]]])
      return null;

    // The queue's ranks lead to the goal's own point, which lies a gap beyond its anchor.
    const rankBeyond = this.goal ? target.gap : 0;
    let way: Way;
    do {
      way = this.bestSoFar(target);
    } while (this.spread(Math.min(way.cost, maxCost) + rankBeyond, target));

    return way.cost < UNREACHED && way.cost <= maxCost ? way : null;
  }

  /** In order from the origin. The first and the last are used only in part. */
  arcsOf({ lastArc, lastJunction }: Way): number[] {
    const { arcEnd, arcTwin } = this.graph;
    const arcs = [lastArc];
    if (lastJunction === NONE) return arcs;

    let arc = this.arrivedBy[lastJunction];
    for (; arc >= 0; arc = this.arrivedBy[arcEnd[arcTwin[arc]]]) arcs.push(arc);
    return [~arc, ...arcs.reverse()];
  }

  /** Works through the queue up to a rank. It returns true early if the target's edge gets cheaper. */
  private spread(maxRank: number, target: Anchor): boolean {
    const { queue, cost, centimetres, overSteps, backwards } = this;
    const { junctionArcs, arcEnd, arcTwin, arcLength } = this.graph;
    const arcCost = this.graph.arcCost[this.profile];
    const arcOnward = this.graph.arcOnward[this.profile];
    const stepFreeCost = this.graph.arcCost.stepFree;

    const [along, against] = this.arcsAt(target);
    const [oneEnd, otherEnd] = [arcEnd[along], arcEnd[against]];
    const [oneCost, otherCost] = [cost[oneEnd], cost[otherEnd]];

    while (queue.length > 0 && queue.values[0] <= maxRank) {
      const fork = queue.pop() ?? NONE;

      for (let first = junctionArcs[fork]; first < junctionArcs[fork + 1]; first++) {
        // Junctions that offer no choice are passed at once, which spares the queue half its work.
        for (let arc = first, from = fork; arc >= 0; from = arcEnd[arc], arc = arcOnward[arc]) {
          const step = arcCost[backwards ? arcTwin[arc] : arc];
          if (step === CLOSED || cost[from] + step >= cost[arcEnd[arc]]) break;

          const hasSteps = overSteps[from] === 1 || stepFreeCost[arc] === CLOSED;
          this.label(
            arcEnd[arc],
            cost[from] + step,
            centimetres[from] + arcLength[arc],
            hasSteps,
            arc,
          );
          if (arcOnward[arc] === FORK) this.enqueue(arcEnd[arc]);
        }
      }
      if (cost[oneEnd] !== oneCost || cost[otherEnd] !== otherCost) return true;
    }
    return false;
  }

  private label(
    junction: number,
    cost: number,
    centimetres: number,
    overSteps: boolean,
    arc: number,
  ): void {
    if (this.cost[junction] === UNREACHED) this.touched[this.touchedCount++] = junction;
    this.cost[junction] = cost;
    this.centimetres[junction] = centimetres;
    this.overSteps[junction] = overSteps ? 1 : 0;
    this.arrivedBy[junction] = arc;
  }

  private enqueue(junction: number): void {
    let rank = this.cost[junction];
    if (this.goal) {
      const east = this.graph.junctionX[junction] - this.goal.x;
      const north = this.graph.junctionY[junction] - this.goal.y;
      rank += Math.floor(Math.sqrt(east * east + north * north) * GOAL_CENTIMETRES_PER_METRE);
    }
    this.queue.push(junction, rank);
  }

  private bestSoFar(target: Anchor): Way {
    const { graph, origin } = this;
    const [along, against] = this.arcsAt(target);
    const fromStart = this.extend(graph.arcEnd[against], along, target.along, target);
    const fromEnd = this.extend(
      graph.arcEnd[along],
      against,
      graph.arcLength[along] - target.along,
      target,
    );

    const best = fromStart.cost <= fromEnd.cost ? fromStart : fromEnd;
    if (target.edge !== origin.edge) return best;

    const ahead = target.along - origin.along;
    const direct = this.extend(NONE, ahead >= 0 ? along : against, Math.abs(ahead), target);
    return direct.cost <= best.cost ? direct : best;
  }

  /** The way to a junction, or from the origin for `NONE`, and on along a part of an arc. */
  private extend(lastJunction: number, lastArc: number, part: number, target: Anchor): Way {
    const { arcCost, arcTwin, arcLength } = this.graph;
    const way = {
      origin: this.origin,
      target,
      lastArc,
      lastJunction,
      cost: 0,
      centimetres: part,
      overSteps: false,
    };

    // An anchor at the very end of a one-way street or of steps does not use them.
    if (part > 0) {
      const whole = arcCost[this.profile][this.backwards ? arcTwin[lastArc] : lastArc];
      way.cost = whole === CLOSED ? UNREACHED : Math.round((whole * part) / arcLength[lastArc]);
      way.overSteps = arcCost.stepFree[lastArc] === CLOSED;
    }
    if (lastJunction !== NONE) {
      way.cost += this.cost[lastJunction];
      way.centimetres += this.centimetres[lastJunction];
      way.overSteps ||= this.overSteps[lastJunction] === 1;
    }
    return way;
  }

  private arcsAt({ edge }: Anchor): [along: number, against: number] {
    return [this.graph.edgeArc[edge], this.graph.arcTwin[this.graph.edgeArc[edge]]];
  }
}

/** Centimetres from an anchor to the end of one of its edge's arcs. */
export function lengthAfter(graph: StreetGraph, arc: number, { edge, along }: Anchor): number {
  return arc === graph.edgeArc[edge] ? graph.arcLength[arc] - along : along;
}
