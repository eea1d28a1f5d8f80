import { metresBetween, type Point } from '@halto/contract';
import { LOWEST_KMH, PUSHING_EFFORT, TOP_KMH, UNPLEASANT_EFFORT } from './access';
import { Goal } from './Goal';
import { LineIndex } from './LineIndex';
import {
  CENTIMETRES_PER_METRE,
  EdgeFlag,
  LEVEL_FLAGS,
  NONE,
  type Anchor,
  type StreetNetwork,
} from './network';
import { Obstacles } from './Obstacles';
import { between, distance, distanceToSegment, toSpot, type Spot } from './plane';
import { isRemote } from './Snapper';
import {
  ESTIMATE_FACTOR,
  isOnFoot,
  type Heading,
  type RouteSummary,
  type StreetProfile,
} from './travel';
import { WaySearch, type Way } from './WaySearch';

export interface End {
  point: Point;
  /** Null when no way can be reached from the point. */
  anchor: Anchor | null;
  /** The station whose platform it is, or `NONE`. */
  station: number;
}

export interface MeasuredRoute extends RouteSummary {
  /** Null when all of it is an estimate. */
  way: Way | null;
}

// A way is absurd beyond this many times the straight line plus the profile's usual detour:
// to the next crossing on foot, round a one-way system on wheels.
const ABSURD_FACTOR = 4;
const USUAL_DETOUR_METRES: Record<StreetProfile, number> = {
  walk: 300,
  stepFree: 300,
  bike: 1000,
  car: 5000,
};

/** An estimate keeps this share of its length away from where the mapped coast ends. */
const SHARE_OFF_COAST_END = 0.25;

/** No search for steps goes further than anyone would walk. */
const LONGEST_WALK_METRES = 12_000;

/** Turns a limit on a way's length into one on its cost, at which the search gives up. */
const WORST_COST: Record<StreetProfile, { factor: number; extraMetres: number }> = {
  walk: { factor: 1, extraMetres: 1 },
  stepFree: { factor: 1, extraMetres: 1 },
  bike: { factor: UNPLEASANT_EFFORT, extraMetres: 300 * PUSHING_EFFORT },
  car: { factor: TOP_KMH / LOWEST_KMH, extraMetres: 10 },
};

/**
 * Measures from one origin to any number of targets, and decides for each whether the map's way
 * stands or an estimate does. Every question about streets comes through here, so answers agree.
 */
export class OneToManySearch {
  private readonly search: WaySearch;
  /** For a step-free rider, finds the way that steps would open. */
  private readonly searchWithSteps: WaySearch;
  private readonly obstacles: Obstacles;
  private readonly coastEnds: LineIndex;

  private origin: End = { point: { lat: 0, lon: 0 }, anchor: null, station: NONE };
  private profile: StreetProfile = 'walk';

  constructor(private readonly network: StreetNetwork) {
    this.search = new WaySearch(network.graph);
    this.searchWithSteps = new WaySearch(network.graph);
    this.obstacles = new Obstacles(network.obstacles);
    this.coastEnds = new LineIndex(network.coastEnds);
  }

  /** Naming the only target in advance makes the search quicker. */
  start(origin: End, profile: StreetProfile, heading: Heading, onlyTarget?: End): void {
    this.origin = origin;
    this.profile = profile;
    if (!origin.anchor) return;

    const { graph, plane } = this.network;
    const goal = onlyTarget?.anchor
      ? new Goal(graph, profile, toSpot(plane, onlyTarget.point), onlyTarget.anchor)
      : null;
    this.search.start(origin.anchor, profile, heading, goal);
    if (profile === 'stepFree') this.searchWithSteps.start(origin.anchor, 'walk', heading, goal);
  }

  /** Null when there is no way of at most `maxMetres`. */
  measure(target: End, maxMetres: number): MeasuredRoute | null {
    const measured = this.choose(target, maxMetres);
    return measured && measured.metres <= maxMetres ? measured : null;
  }

  /** Of a way measured since the last `start`. */
  arcsOf(way: Way): number[] {
    return this.search.arcsOf(way);
  }

  private choose(target: End, maxMetres: number): MeasuredRoute | null {
    const [start, end] = [this.origin.anchor, target.anchor];
    const straight = metresBetween(this.origin.point, target.point);
    const metres = Math.round(straight * ESTIMATE_FACTOR);
    const estimate = { metres, estimated: true, stepFree: null, way: null };
    const mapped = (limit: number): MeasuredRoute | null =>
      start && end && this.mapped(this.search, end, limit);

    if (!start || !end || isRemote(start, this.profile) || isRemote(end, this.profile)) {
      if (metres > maxMetres || this.isShutInBySteps(start) || this.isShutInBySteps(end))
        return null;
      return this.isCutOff(target) ? mapped(maxMetres) : estimate;
    }
    if (metres > maxMetres) return mapped(maxMetres);

    // Between neighbours far from any way, going out to the way and back is absurd too.
    const areNeighbours = (start.gap + end.gap) / CENTIMETRES_PER_METRE > 2 * straight;
    const sensibleMetres = areNeighbours
      ? 0
      : straight * ABSURD_FACTOR + USUAL_DETOUR_METRES[this.profile];
    const sensible = mapped(Math.min(sensibleMetres, maxMetres));
    if (sensible) return sensible;
    if (this.isCutOff(target)) return mapped(maxMetres);

    // A way that is sensible, though too long, is no hole.
    if (mapped(sensibleMetres)) return null;
    return this.stepsAreInTheWay(end) ? mapped(maxMetres) : estimate;
  }

  /** A long way round what the map shows, or up to a bridge, is no hole in the map. */
  private isCutOff(target: End): boolean {
    const { origin } = this;
    if (origin.station !== NONE && origin.station === target.station) return false;
    if (this.levelOf(origin) !== this.levelOf(target)) return true;

    const [from, to] = [origin, target].map(({ point }) => toSpot(this.network.plane, point));
    return this.obstacles.separate(from, to) || this.leavesMapByTheSea(from, to);
  }

  /** The coast goes on beyond the map's border, and the further it goes the less is known of it. */
  private leavesMapByTheSea(from: Spot, to: Spot): boolean {
    const length = distance(from, to);
    return this.coastEnds
      .near(between(from, to, 0.5), length)
      .some(end => distanceToSegment(end, from, to) < length * SHARE_OFF_COAST_END);
  }

  private levelOf({ anchor }: End): number {
    return this.flagsAt(anchor) & LEVEL_FLAGS;
  }

  /** Those of a remote way say nothing about the point. */
  private flagsAt(anchor: Anchor | null): number {
    return anchor && !isRemote(anchor, this.profile) ? this.network.edges.flags[anchor.edge] : 0;
  }

  private stepsAreInTheWay(target: Anchor): boolean {
    if (this.profile !== 'stepFree') return false;
    if (this.isShutInBySteps(this.origin.anchor) !== this.isShutInBySteps(target)) return true;
    return this.mapped(this.searchWithSteps, target, LONGEST_WALK_METRES)?.stepFree === false;
  }

  private isShutInBySteps(anchor: Anchor | null): boolean {
    return this.profile === 'stepFree' && (this.flagsAt(anchor) & EdgeFlag.behindSteps) !== 0;
  }

  private mapped(search: WaySearch, target: Anchor, maxMetres: number): MeasuredRoute | null {
    const { factor, extraMetres } = WORST_COST[this.profile];
    const way = search.wayTo(target, (maxMetres * factor + extraMetres) * CENTIMETRES_PER_METRE);
    if (!way) return null;

    const centimetres = way.origin.gap + way.centimetres + target.gap;
    const metres = Math.round(centimetres / CENTIMETRES_PER_METRE);
    if (metres > maxMetres) return null;

    const estimated = isRemote(way.origin, this.profile) || isRemote(target, this.profile);
    const isKnown = isOnFoot(this.profile) && (way.overSteps || !estimated);
    return { metres, estimated, stepFree: isKnown ? !way.overSteps : null, way };
  }
}
