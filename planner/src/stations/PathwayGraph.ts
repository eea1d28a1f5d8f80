import FlatQueue from 'flatqueue';
import { groupBy } from '../groupBy';
import type { Heading } from '../streets';
import type { NodeIndex, Pathway, Timetable } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';

/** By the stop or entrance at their far end. Each lists its pathways as they are walked. */
type IndoorWays = ReadonlyMap<NodeIndex, readonly Pathway[]>;

const LONGEST_WAY_SECONDS = 3600;
const NO_WAYS: IndoorWays = new Map();

const graphs = new WeakMap<Pathway[], PathwayGraph>();

/** The insides of a region's stations. */
export class PathwayGraph {
  private readonly pathways: Record<Heading, Map<NodeIndex, Pathway[]>>;
  private readonly known = new Map<string, IndoorWays>();
  private readonly firstEntrance: NodeIndex;
  private readonly firstInnerNode: NodeIndex;

  static of(timetable: Timetable): PathwayGraph {
    return getOrCompute(graphs, timetable.pathways, () => new PathwayGraph(timetable));
  }

  private constructor({ stops, entrances, pathways }: Timetable) {
    this.firstEntrance = stops.length;
    this.firstInnerNode = stops.length + entrances.length;
    this.pathways = {
      leaving: groupBy(pathways, pathway => pathway.from),
      arriving: groupBy(pathways, pathway => pathway.to),
    };
  }

  isEntrance(node: NodeIndex): boolean {
    return node >= this.firstEntrance;
  }

  hasPathways(node: NodeIndex): boolean {
    return this.pathways.leaving.has(node) || this.pathways.arriving.has(node);
  }

  /** Whether a stop is left, or reached, only through entrances. Any other lies on the street. */
  isIndoors(stop: NodeIndex, heading: Heading): boolean {
    for (const node of this.ways(stop, heading, false).keys())
      if (this.isEntrance(node)) return true;
    return false;
  }

  /** The quickest ways from or to a stop or entrance. */
  ways(node: NodeIndex, heading: Heading, stepFree: boolean): IndoorWays {
    if (!this.pathways[heading].has(node)) return NO_WAYS;
    return getOrCompute(this.known, `${node} ${heading} ${stepFree}`, () =>
      this.search(node, heading, stepFree),
    );
  }

  /** Dijkstra's search. */
  private search(origin: NodeIndex, heading: Heading, stepFree: boolean): IndoorWays {
    const settled = new Map<NodeIndex, Pathway[]>();
    const queue = new FlatQueue<{ node: NodeIndex; seconds: number; way: Pathway[] }>();
    queue.push({ node: origin, seconds: 0, way: [] }, 0);

    for (let next = queue.pop(); next && next.seconds <= LONGEST_WAY_SECONDS; next = queue.pop()) {
      if (settled.has(next.node)) continue;
      settled.set(next.node, next.way);

      for (const pathway of this.pathways[heading].get(next.node) ?? []) {
        if (stepFree && !pathway.stepFree) continue;

        const seconds = next.seconds + pathway.seconds;
        const further =
          heading === 'leaving'
            ? { node: pathway.to, seconds, way: [...next.way, pathway] }
            : { node: pathway.from, seconds, way: [pathway, ...next.way] };
        queue.push(further, seconds);
      }
    }
    return new Map([...settled].filter(([node]) => node !== origin && node < this.firstInnerNode));
  }
}
