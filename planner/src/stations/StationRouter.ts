import type { Point } from '@halto/contract';
import {
  walkingMetresPerSecond,
  type Heading,
  type ReachedStop,
  type RouteSummary,
  type StopWalk,
  type StreetProfile,
  type StreetRouter,
} from '../streets';
import type { NodeIndex, Pathway, StopIndex, Timetable } from '../timetable/layout';
import { PathwayGraph } from './PathwayGraph';

/** A way that may begin and end inside a station. Its metres are those of the whole. */
export interface StationWay extends RouteSummary {
  /** The pathways before and after the street. A way that stays inside has them all before. */
  indoors?: Record<'before' | 'after', readonly Pathway[]>;
}

type ReachedPlatform = StationWay & ReachedStop;

const NO_STREET: RouteSummary = { metres: 0, estimated: false, stepFree: true };

function sumIndoors({ indoors }: StationWay, measure: 'metres' | 'seconds'): number {
  if (!indoors) return 0;
  return [...indoors.before, ...indoors.after].reduce((sum, pathway) => sum + pathway[measure], 0);
}

export function indoorMetres(way: StationWay): number {
  return sumIndoors(way, 'metres');
}

/** How far a rider would get on level ground in the time that a way takes. */
export function levelMetres(way: StationWay): number {
  const pace = walkingMetresPerSecond('normal');
  return way.metres - indoorMetres(way) + Math.floor(sumIndoors(way, 'seconds') * pace);
}

/** Joins streets and pathways. The street network knows the entrances as further stops. */
export class StationRouter {
  private readonly graph: PathwayGraph;

  constructor(
    timetable: Timetable,
    private readonly streets: StreetRouter,
  ) {
    this.graph = PathwayGraph.of(timetable);
  }

  /** As `StreetRouter.reachStops`, with the way through a station added. */
  reachStops(
    point: Point,
    profile: Exclude<StreetProfile, 'car'>,
    heading: Heading,
    isServed: (stop: StopIndex) => boolean,
  ): ReachedPlatform[] {
    const { graph } = this;
    const inside = (node: NodeIndex): [StopIndex, readonly Pathway[]][] =>
      this.platformsBehind(node, heading, profile === 'stepFree').filter(([stop]) =>
        isServed(stop),
      );

    const outdoors = this.streets.reachStops(point, profile, heading, node =>
      graph.hasPathways(node) ? inside(node).length > 0 : isServed(node),
    );
    if (!outdoors.some(({ stop }) => graph.hasPathways(stop))) return outdoors;

    const ways = outdoors.flatMap(street =>
      inside(street.stop).map(([stop, way]) =>
        heading === 'leaving' ? joined(stop, [], street, way) : joined(stop, way, street, []),
      ),
    );
    return [...quickestToEach(ways).values()];
  }

  /** The transfer walks from a stop, by where they lead: for any rider, and without steps. */
  walksFromStop(from: StopIndex): Record<'any' | 'stepFree', Map<StopIndex, ReachedPlatform>> {
    const { graph } = this;
    const isIndoors = graph.isIndoors(from, 'leaving');
    const inside = graph.ways(from, 'leaving', false);
    const exits = isIndoors ? [...inside.keys()].filter(node => graph.isEntrance(node)) : [from];

    // A map knows less than the pathways do of how two platforms of one station are joined.
    const outdoors = exits.flatMap(exit =>
      this.streets
        .walksFromStop(exit)
        .filter(({ stop }) => isIndoors || !inside.has(stop))
        .map(walk => ({ exit, walk })),
    );

    const walksFor = (stepFree: boolean): Map<StopIndex, ReachedPlatform> => {
      const ways = graph.ways(from, 'leaving', stepFree);
      const walks = quickestToEach(
        outdoors.flatMap(({ exit, walk }) => {
          const before = isIndoors ? ways.get(exit) : [];
          const street = stepFree ? withoutSteps(walk) : walk;
          if (!before || !street) return [];

          return this.platformsBehind(walk.stop, 'leaving', stepFree).map(([stop, after]) =>
            joined(stop, before, street, after),
          );
        }),
      );

      for (const [stop, way] of ways) {
        if (!graph.isEntrance(stop)) walks.set(stop, joined(stop, way, NO_STREET, []));
      }
      walks.delete(from);
      return walks;
    };
    return { any: walksFor(false), stepFree: walksFor(true) };
  }

  /** The transfer walk between two stops, if pathways have a part in it. */
  walkBetween(from: StopIndex, to: StopIndex, stepFree: boolean): StationWay | undefined {
    const { graph } = this;
    if (!graph.hasPathways(from) && !graph.hasPathways(to)) return undefined;

    const inside = graph.ways(from, 'leaving', stepFree).get(to);
    if (inside) return joined(to, inside, NO_STREET, []);
    return this.walksFromStop(from)[stepFree ? 'stepFree' : 'any'].get(to);
  }

  /** The stops that a place on the street gives onto: an entrance's platforms, or a stop itself. */
  private platformsBehind(
    node: NodeIndex,
    heading: Heading,
    stepFree: boolean,
  ): [StopIndex, readonly Pathway[]][] {
    const { graph } = this;
    if (graph.isEntrance(node))
      return [...graph.ways(node, heading, stepFree)].filter(([end]) => !graph.isEntrance(end));

    return graph.isIndoors(node, heading === 'leaving' ? 'arriving' : 'leaving')
      ? []
      : [[node, []]];
  }
}

function withoutSteps({ stepFreeMetres, estimated, stepFree }: StopWalk): RouteSummary | null {
  if (stepFreeMetres === null) return null;
  return { metres: stepFreeMetres, estimated, stepFree: stepFree === null ? null : true };
}

function joined(
  stop: StopIndex,
  before: readonly Pathway[],
  { metres, estimated, stepFree }: RouteSummary,
  after: readonly Pathway[],
): ReachedPlatform {
  if (before.length + after.length === 0) return { stop, metres, estimated, stepFree };

  const pathways = [...before, ...after];
  return {
    stop,
    metres: pathways.reduce((sum, pathway) => sum + pathway.metres, metres),
    estimated,
    stepFree: pathways.every(pathway => pathway.stepFree) && stepFree,
    indoors: { before, after },
  };
}

function quickestToEach(ways: ReachedPlatform[]): Map<StopIndex, ReachedPlatform> {
  const quickest = new Map<StopIndex, ReachedPlatform>();
  for (const way of ways) {
    const known = quickest.get(way.stop);
    if (!known || levelMetres(way) < levelMetres(known)) quickest.set(way.stop, way);
  }
  return quickest;
}
