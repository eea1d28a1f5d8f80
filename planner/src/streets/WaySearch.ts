import FlatQueue from 'flatqueue';
import { CENTIMETRES_PER_METRE, CLOSED, NONE, type Anchor, type StreetGraph } from './network';
import type { Spot } from './plane';
import type { Heading, StreetProfile } from './travel';

/** A way from a search's origin to a target, whichever of them the traveller starts at. */
export interface Way {
  origin: Anchor;
  target: Anchor;
  /** In order from the origin. The first and the last are used only in part. */
  arcs: number[];
  cost: number;
}

const UNREACHED = 2 ** 31 - 1;
/** Keeps the straight line below every real way, although positions are rounded. */
const GOAL_CENTIMETRES_PER_METRE = CENTIMETRES_PER_METRE * 0.999;

/**
 * Dijkstra's search from one origin. It goes only as far as each question needs and carries on
 * from there for the next. Given a goal it is A*, and answers for that goal alone.
 */
export class WaySearch {
  private readonly cost: Int32Array;
  private readonly arrivedBy: Int32Array;
  /** The cost at which a junction's arcs were last followed. */
  private readonly spreadAt: Int32Array;
  private readonly touched: Int32Array;
  private touchedCount = 0;
  private readonly queue: FlatQueue;

  private origin: Anchor = { edge: NONE, along: 0, gap: 0 };
  private profile: StreetProfile = 'walk';
  private backwards = false;
  private goal: Spot | null = null;

  constructor(private readonly graph: StreetGraph) {
    const junctions = graph.junctionX.length;
    this.cost = new Int32Array(junctions).fill(UNREACHED);
    this.spreadAt = new Int32Array(junctions).fill(UNREACHED);
    this.arrivedBy = new Int32Array(junctions);
    this.touched = new Int32Array(junctions);
    this.queue = new FlatQueue(graph.arcEnd.length + 2, Int32Array, Int32Array);
  }

  start(origin: Anchor, profile: StreetProfile, heading: Heading, goal: Spot | null): void {
    for (let at = 0; at < this.touchedCount; at++) {
      this.cost[this.touched[at]] = this.spreadAt[this.touched[at]] = UNREACHED;
    }
    this.touchedCount = 0;
    this.queue.clear();

    this.origin = origin;
    this.profile = profile;
    this.backwards = heading === 'arriving';
    this.goal = goal;

    for (const arc of this.arcsOf(origin)) {
      const cost = this.partCost(arc, lengthAfter(this.graph, arc, origin));
      // The complement marks the first arc of a way.
      if (cost < this.cost[this.graph.arcEnd[arc]]) this.reach(this.graph.arcEnd[arc], cost, ~arc);
    }
  }

  /** The cheapest way to a target, if one costs no more than `maxCost`. */
  wayTo(target: Anchor, maxCost: number): Way | null {
    const { graph, origin } = this;
    const [along, against] = this.arcsOf(target);
    const island = graph.island[this.profile];
    if (island[graph.arcEnd[along]] !== island[graph.arcEnd[graph.edgeArc[origin.edge]]])
      return null;

    const [start, end] = [graph.arcEnd[against], graph.arcEnd[along]];
    const fromStart = this.partCost(along, target.along);
    const fromEnd = this.partCost(against, graph.edgeLength[target.edge] - target.along);
    const directArc = target.along >= origin.along ? along : against;
    const direct =
      target.edge === origin.edge
        ? this.partCost(directArc, Math.abs(target.along - origin.along))
        : UNREACHED;

    // The queue's ranks lead to the goal's own point, which lies a gap beyond its anchor.
    const rankBeyond = this.goal ? target.gap : 0;
    let cost: number;
    do {
      cost = Math.min(direct, this.cost[start] + fromStart, this.cost[end] + fromEnd);
    } while (this.spreadUpTo(Math.min(cost, maxCost) + rankBeyond));

    if (cost >= UNREACHED || cost > maxCost) return null;
    if (cost === direct) return { origin, target, cost, arcs: [directArc] };
    const arcs =
      cost === this.cost[start] + fromStart ? this.trace(start, along) : this.trace(end, against);
    return { origin, target, cost, arcs };
  }

  /** Follows the arcs of the next junction in the queue. False if none ranks that low. */
  private spreadUpTo(maxRank: number): boolean {
    const { queue, cost, backwards } = this;
    if (queue.length === 0 || queue.values[0] > maxRank) return false;

    const junction = queue.pop() ?? NONE;
    const costHere = cost[junction];
    if (this.spreadAt[junction] === costHere) return true;
    this.spreadAt[junction] = costHere;

    const { junctionArcs, arcEnd, arcTwin } = this.graph;
    const arcCost = this.graph.arcCost[this.profile];
    for (let arc = junctionArcs[junction], last = junctionArcs[junction + 1]; arc < last; arc++) {
      const step = arcCost[backwards ? arcTwin[arc] : arc];
      if (step !== CLOSED && costHere + step < cost[arcEnd[arc]])
        this.reach(arcEnd[arc], costHere + step, arc);
    }
    return true;
  }

  private reach(junction: number, cost: number, arc: number): void {
    if (this.cost[junction] === UNREACHED) this.touched[this.touchedCount++] = junction;
    this.cost[junction] = cost;
    this.arrivedBy[junction] = arc;
    this.queue.push(junction, cost + this.leastCostToGoal(junction));
  }

  private leastCostToGoal(junction: number): number {
    if (!this.goal) return 0;

    const east = this.graph.junctionX[junction] - this.goal.x;
    const north = this.graph.junctionY[junction] - this.goal.y;
    return (Math.sqrt(east * east + north * north) * GOAL_CENTIMETRES_PER_METRE) | 0;
  }

  private arcsOf({ edge }: Anchor): [along: number, against: number] {
    return [this.graph.edgeArc[edge], this.graph.arcTwin[this.graph.edgeArc[edge]]];
  }

  /** What some centimetres of an arc cost. None are free even against a one-way street. */
  private partCost(arc: number, centimetres: number): number {
    const { arcCost, arcTwin, arcEdge, edgeLength } = this.graph;
    const whole = arcCost[this.profile][this.backwards ? arcTwin[arc] : arc];

    if (centimetres === 0) return 0;
    return whole === CLOSED
      ? UNREACHED
      : Math.round((whole * centimetres) / edgeLength[arcEdge[arc]]);
  }

  private trace(lastJunction: number, lastArc: number): number[] {
    const { arcEnd, arcTwin } = this.graph;
    const arcs = [lastArc];

    let arc = this.arrivedBy[lastJunction];
    for (; arc >= 0; arc = this.arrivedBy[arcEnd[arcTwin[arc]]]) arcs.push(arc);
    arcs.push(~arc);
    return arcs.reverse();
  }
}

/** Centimetres from an anchor to the end of one of its edge's arcs. */
export function lengthAfter(graph: StreetGraph, arc: number, { edge, along }: Anchor): number {
  return arc === graph.edgeArc[edge] ? graph.edgeLength[edge] - along : along;
}
