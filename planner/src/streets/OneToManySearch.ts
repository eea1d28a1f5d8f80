import { metresBetween, type Point } from '@halto/contract';
import { LOWEST_KMH, PUSHING_EFFORT, TOP_KMH, UNPLEASANT_EFFORT } from './access';
import { LineIndex } from './LineIndex';
import { CENTIMETRES_PER_METRE, EdgeFlag, type Anchor, type StreetNetwork } from './network';
import { toSpot } from './plane';
import { estimateRoute, type Heading, type RouteSummary, type StreetProfile } from './travel';
import { WaySearch, type Way } from './WaySearch';

export interface End {
  point: Point;
  /** Null when the map has no way near the point. */
  anchor: Anchor | null;
}

export interface MeasuredRoute extends RouteSummary {
  /** Null for an estimate. */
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
  private readonly waters: LineIndex;

  private origin: End = { point: { lat: 0, lon: 0 }, anchor: null };
  private profile: StreetProfile = 'walk';

  constructor(private readonly network: StreetNetwork) {
    this.search = new WaySearch(network.graph);
    this.searchWithSteps = new WaySearch(network.graph);
    this.waters = new LineIndex(network.waters);
  }

  /** Naming the only target in advance makes the search quicker. */
  start(origin: End, profile: StreetProfile, heading: Heading, onlyTarget?: End): void {
    this.origin = origin;
    this.profile = profile;
    if (!origin.anchor) return;

    const goal = onlyTarget ? toSpot(this.network.plane, onlyTarget.point) : null;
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

  private choose({ point, anchor }: End, maxMetres: number): MeasuredRoute | null {
    const { origin, profile, search } = this;
    const straight = metresBetween(origin.point, point);
    const estimate = { ...estimateRoute(origin.point, point), way: null };

    if (!origin.anchor || !anchor)
      return this.isShutInBySteps(origin.anchor ?? anchor) ? null : estimate;
    if (estimate.metres > maxMetres) return this.mapped(search, anchor, maxMetres);

    // Between neighbours far from any way, going out to the way and back is absurd too.
    const offTheMap = (origin.anchor.gap + anchor.gap) / CENTIMETRES_PER_METRE > 2 * straight;
    const sensibleMetres = offTheMap ? 0 : straight * ABSURD_FACTOR + USUAL_DETOUR_METRES[profile];
    const sensible = this.mapped(search, anchor, sensibleMetres);
    if (sensible) return sensible;

    const explained = this.crossesWater(point) || this.stepsAreInTheWay(anchor);
    return explained ? this.mapped(search, anchor, maxMetres) : estimate;
  }

  /** A long way round to a bridge is no hole in the map. */
  private crossesWater(target: Point): boolean {
    const { plane } = this.network;
    return this.waters.separates(toSpot(plane, this.origin.point), toSpot(plane, target));
  }

  private stepsAreInTheWay(target: Anchor): boolean {
    if (this.profile !== 'stepFree') return false;
    if (this.isShutInBySteps(this.origin.anchor) !== this.isShutInBySteps(target)) return true;
    return this.mapped(this.searchWithSteps, target, Infinity)?.stepFree === false;
  }

  private isShutInBySteps(anchor: Anchor | null): boolean {
    if (this.profile !== 'stepFree' || !anchor) return false;
    return (this.network.edgeFlags[anchor.edge] & EdgeFlag.behindSteps) !== 0;
  }

  private mapped(search: WaySearch, target: Anchor, maxMetres: number): MeasuredRoute | null {
    const { factor, extraMetres } = WORST_COST[this.profile];
    const way = search.wayTo(target, (maxMetres * factor + extraMetres) * CENTIMETRES_PER_METRE);
    if (!way) return null;

    const centimetres = way.origin.gap + way.centimetres + target.gap;
    const metres = Math.round(centimetres / CENTIMETRES_PER_METRE);
    const onFoot = this.profile === 'walk' || this.profile === 'stepFree';
    return metres > maxMetres
      ? null
      : { metres, estimated: false, stepFree: onFoot ? !way.overSteps : null, way };
  }
}
