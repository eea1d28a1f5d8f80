import { metresBetween, type Point } from '@halto/contract';
import { LOWEST_KMH, PUSHING_EFFORT, TOP_KMH } from './access';
import { LineIndex } from './LineIndex';
import { CENTIMETRES_PER_METRE, CLOSED, type Anchor, type StreetNetwork } from './network';
import { toSpot } from './plane';
import type { Heading, StreetProfile, Stretch } from './travel';
import { lengthAfter, WaySearch, type Way } from './WaySearch';

export interface End {
  point: Point;
  /** Null when the map has no way near the point. */
  anchor: Anchor | null;
}

export interface Survey extends Stretch {
  /** Null for an estimate. */
  way: Way | null;
}

const ESTIMATE_FACTOR = 1.3;

// A way is absurd beyond this many times the straight line plus the profile's usual detour:
// to the next crossing on foot, round a one-way system on wheels.
const ABSURD_FACTOR = 4;
const USUAL_DETOUR_METRES: Record<StreetProfile, number> = {
  walk: 300,
  stepFree: 300,
  bike: 1000,
  car: 5000,
};

const WORST_EFFORT: Record<StreetProfile, number> = {
  walk: 1,
  stepFree: 1,
  bike: PUSHING_EFFORT,
  car: TOP_KMH / LOWEST_KMH,
};

/**
 * Measures from one origin to any number of targets, and decides for each whether the map's way
 * stands or an estimate does. Every question about streets comes through here, so answers agree.
 */
export class Surveyor {
  private readonly search: WaySearch;
  /** In a step-free survey, finds the way that steps would open. */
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
  measure(target: End, maxMetres: number): Survey | null {
    const survey = this.choose(target, maxMetres);
    return survey && survey.metres <= maxMetres ? survey : null;
  }

  private choose({ point, anchor }: End, maxMetres: number): Survey | null {
    const { origin, profile, search } = this;
    const straight = metresBetween(origin.point, point);
    const estimate = {
      metres: Math.round(straight * ESTIMATE_FACTOR),
      estimated: true,
      stepFree: null,
      way: null,
    };

    if (!origin.anchor || !anchor) return estimate;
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
    return this.mapped(this.searchWithSteps, target, Infinity)?.stepFree === false;
  }

  private mapped(search: WaySearch, target: Anchor, maxMetres: number): Survey | null {
    const way = search.wayTo(
      target,
      (maxMetres + 1) * CENTIMETRES_PER_METRE * WORST_EFFORT[this.profile],
    );
    if (!way) return null;

    const { graph } = this.network;
    let centimetres = way.origin.gap + target.gap;
    let stepFree = true;
    way.arcs.forEach((arc, at) => {
      const entered =
        at === 0 ? lengthAfter(graph, arc, way.origin) : graph.edgeLength[graph.arcEdge[arc]];
      const used = entered - (at === way.arcs.length - 1 ? lengthAfter(graph, arc, target) : 0);
      const merelyTouched = used === 0 && (at === 0 || at === way.arcs.length - 1);

      centimetres += used;
      if (graph.arcCost.stepFree[arc] === CLOSED && !merelyTouched) stepFree = false;
    });

    const metres = Math.round(centimetres / CENTIMETRES_PER_METRE);
    const onFoot = this.profile === 'walk' || this.profile === 'stepFree';
    return metres > maxMetres
      ? null
      : { metres, estimated: false, stepFree: onFoot ? stepFree : null, way };
  }
}
