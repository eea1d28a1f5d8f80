import FlatQueue from 'flatqueue';
import type { Goal } from './Goal';
import { CLOSED, FORK, NONE, type Anchor, type StreetGraph } from './network';
import { isOnFoot, type Heading, type StreetProfile } from './travel';

/** How a way ends, and what all of it costs. */
interface Approach {
  cost: number;
  lastArc: number;
  /** Where `lastArc` is entered. `NONE` when the whole way lies on that arc. */
  lastJunction: number;
  lastCentimetres: number;
}

/** A way from a search's origin to a target, whichever of them the traveller starts at. */
export interface Way extends Omit<Approach, 'lastCentimetres'> {
  origin: Anchor;
  target: Anchor;
  /** From anchor to anchor. */
  centimetres: number;
  overSteps: boolean;
}

export const UNREACHED = 2 ** 31 - 1;

/**
 * Dijkstra's search from one origin. It goes only as far as each question needs and carries on
 * from there for the next. Given a goal it is A*, and answers for that goal alone.
 */
export class WaySearch {
  // The best way so far to each junction.
  private readonly cost: Int32Array;
  /** The first arc of a way is stored as its complement. */
  private readonly arrivedBy: Int32Array;

  // Worked out only along the ways that are asked for, and only once in each search.
  private readonly centimetres: Int32Array;
  private readonly overSteps: Uint8Array;
  private readonly measuredIn: Uint32Array;
  private searchNumber = 0;

  private readonly touched: Int32Array;
  private touchedCount = 0;
  private readonly queue: FlatQueue;
  /** A junction is queued each time it gets cheaper, but one visit serves for all. */
  private readonly isWaiting: Uint8Array;

  private origin: Anchor = { edge: NONE, along: 0, gap: 0, opening: NONE };
  private profile: StreetProfile = 'walk';
  private backwards = false;
  private goal: Goal | null = null;

  constructor(private readonly graph: StreetGraph) {
    const junctions = graph.junctionX.length;
    this.cost = new Int32Array(junctions).fill(UNREACHED);
    this.centimetres = new Int32Array(junctions);
    this.overSteps = new Uint8Array(junctions);
    this.measuredIn = new Uint32Array(junctions);
    this.arrivedBy = new Int32Array(junctions);
    this.touched = new Int32Array(junctions);
    this.isWaiting = new Uint8Array(junctions);
    this.queue = new FlatQueue(graph.arcEnd.length + 2, Int32Array, Int32Array);
  }

  /** A search that is started again goes on from where it was. */
  start(origin: Anchor, profile: StreetProfile, heading: Heading, goal: Goal | null): void {
    // On foot, a way costs the same in both directions.
    const backwards = heading === 'arriving' && !isOnFoot(profile);
    const isTheSame =
      origin === this.origin && profile === this.profile && backwards === this.backwards;
    if (isTheSame && goal === this.goal) return;

    this.reset(profile, backwards, goal);
    this.origin = origin;

    for (const arc of this.arcsAt(origin)) {
      const junction = this.graph.arcEnd[arc];
      const { cost } = this.extend(NONE, arc, lengthAfter(this.graph, arc, origin));
      if (cost >= this.cost[junction]) continue;

      this.label(junction, cost, ~arc);
      this.enqueue(junction);
    }
  }

  /** The cost of every junction, or `UNREACHED`. It holds until the next search. */
  costsFrom(junction: number, profile: StreetProfile): Int32Array {
    this.reset(profile, false, null);
    this.label(junction, 0, NONE);
    this.enqueue(junction);
    this.spread(UNREACHED, junction, junction);
    return this.cost;
  }

  /** The cheapest way to a target, if one costs no more than `maxCost`. */
  wayTo(target: Anchor, maxCost: number): Way | null {
    const { arcEnd, arcTwin, edgeArc } = this.graph;
    const oneEnd = arcEnd[edgeArc[target.edge]];
    const otherEnd = arcEnd[arcTwin[edgeArc[target.edge]]];
    const island = this.graph.island[this.profile];
    if (island[oneEnd] !== island[arcEnd[edgeArc[this.origin.edge]]]) return null;

    // The queue's ranks lead to the goal's own point, which lies a gap beyond its anchor.
    const rankBeyond = this.goal ? target.gap : 0;
    let way: Approach;
    do {
      way = this.bestSoFar(target);
    } while (this.spread(Math.min(way.cost, maxCost) + rankBeyond, oneEnd, otherEnd));

    return way.cost < UNREACHED && way.cost <= maxCost ? this.measured(way, target) : null;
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

  private reset(profile: StreetProfile, backwards: boolean, goal: Goal | null): void {
    for (let at = 0; at < this.touchedCount; at++) this.cost[this.touched[at]] = UNREACHED;
    this.touchedCount = 0;
    this.queue.clear();
    this.searchNumber++;

    this.profile = profile;
    this.backwards = backwards;
    this.goal = goal;
  }

  /** Works through the queue up to a rank. It returns true early if either end gets cheaper. */
  private spread(maxRank: number, oneEnd: number, otherEnd: number): boolean {
    const { queue, isWaiting, cost, backwards } = this;
    const { junctionArcs, arcEnd, arcTwin } = this.graph;
    const arcCost = this.graph.arcCost[this.profile];
    const arcOnward = this.graph.arcOnward[this.profile];
    const [oneCost, otherCost] = [cost[oneEnd], cost[otherEnd]];

    while (queue.length > 0 && queue.values[0] <= maxRank) {
      const fork = queue.pop() ?? NONE;
      if (isWaiting[fork] === 0) continue;
      isWaiting[fork] = 0;

      for (let first = junctionArcs[fork], end = junctionArcs[fork + 1]; first < end; first++) {
        // Junctions that offer no choice are passed at once, which spares the queue half its work.
        for (let arc = first, total = cost[fork]; arc >= 0;) {
          const step = arcCost[backwards ? arcTwin[arc] : arc];
          const junction = arcEnd[arc];
          total += step;
          if (step === CLOSED || total >= cost[junction]) break;

          this.label(junction, total, arc);
          arc = arcOnward[arc];
          if (arc === FORK) this.enqueue(junction);
        }
      }
      if (cost[oneEnd] !== oneCost || cost[otherEnd] !== otherCost) return true;
    }
    return false;
  }

  private label(junction: number, cost: number, arc: number): void {
    if (this.cost[junction] === UNREACHED) this.touched[this.touchedCount++] = junction;
    this.cost[junction] = cost;
    this.arrivedBy[junction] = arc;
  }

  private enqueue(junction: number): void {
    this.isWaiting[junction] = 1;
    this.queue.push(junction, this.cost[junction] + (this.goal?.leastCostFrom(junction) ?? 0));
  }

  private bestSoFar(target: Anchor): Approach {
    const { graph, origin } = this;
    const [along, against] = this.arcsAt(target);
    const fromStart = this.extend(graph.arcEnd[against], along, target.along);
    const fromEnd = this.extend(
      graph.arcEnd[along],
      against,
      graph.arcLength[along] - target.along,
    );

    const best = fromStart.cost <= fromEnd.cost ? fromStart : fromEnd;
    if (target.edge !== origin.edge) return best;

    const ahead = target.along - origin.along;
    const direct = this.extend(NONE, ahead >= 0 ? along : against, Math.abs(ahead));
    return direct.cost <= best.cost ? direct : best;
  }

  /** The way to a junction, or from the origin for `NONE`, and on along a part of an arc. */
  private extend(lastJunction: number, lastArc: number, part: number): Approach {
    const { arcCost, arcTwin, arcLength } = this.graph;
    const whole = arcCost[this.profile][this.backwards ? arcTwin[lastArc] : lastArc];
    let cost = lastJunction === NONE ? 0 : this.cost[lastJunction];

    // An anchor at the very end of a one-way street or of steps does not use them.
    if (part > 0)
      cost += whole === CLOSED ? UNREACHED : Math.round((whole * part) / arcLength[lastArc]);
    return { cost, lastArc, lastJunction, lastCentimetres: part };
  }

  private measured(
    { cost, lastArc, lastJunction, lastCentimetres }: Approach,
    target: Anchor,
  ): Way {
    let centimetres = lastCentimetres;
    let overSteps = lastCentimetres > 0 && this.hasSteps(lastArc);

    if (lastJunction !== NONE) {
      this.measureUpTo(lastJunction);
      centimetres += this.centimetres[lastJunction];
      overSteps ||= this.overSteps[lastJunction] === 1;
    }
    return { origin: this.origin, target, cost, lastArc, lastJunction, centimetres, overSteps };
  }

  private measureUpTo(junction: number): void {
    const { graph, arrivedBy, centimetres, overSteps, measuredIn, searchNumber } = this;
    const arcs: number[] = [];

    let from = junction;
    while (measuredIn[from] !== searchNumber && arrivedBy[from] >= 0) {
      arcs.push(arrivedBy[from]);
      from = graph.arcEnd[graph.arcTwin[arrivedBy[from]]];
    }
    if (arrivedBy[from] < 0) {
      centimetres[from] = lengthAfter(graph, ~arrivedBy[from], this.origin);
      overSteps[from] = Number(centimetres[from] > 0 && this.hasSteps(~arrivedBy[from]));
    }

    for (const arc of arcs.reverse()) {
      const to = graph.arcEnd[arc];
      centimetres[to] = centimetres[from] + graph.arcLength[arc];
      overSteps[to] = overSteps[from] | Number(this.hasSteps(arc));
      measuredIn[to] = searchNumber;
      from = to;
    }
  }

  private hasSteps(arc: number): boolean {
    return this.graph.arcCost.stepFree[arc] === CLOSED;
  }

  private arcsAt({ edge }: Anchor): [along: number, against: number] {
    return [this.graph.edgeArc[edge], this.graph.arcTwin[this.graph.edgeArc[edge]]];
  }
}

/** Centimetres from an anchor to the end of one of its edge's arcs. */
export function lengthAfter(graph: StreetGraph, arc: number, { edge, along }: Anchor): number {
  return arc === graph.edgeArc[edge] ? graph.arcLength[arc] - along : along;
}
