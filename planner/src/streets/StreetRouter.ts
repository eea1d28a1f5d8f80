import { metresBetween, type Point } from '@halto/contract';
import { getOrCompute } from '../timetable/lists';
import { LOWEST_KMH, TOP_KMH } from './access';
import { describeWay } from './describeWay';
import { CENTIMETRES_PER_METRE, NONE, type StreetNetwork } from './network';
import { OneToManySearch, type End, type MeasuredRoute } from './OneToManySearch';
import { PointIndex } from './PointIndex';
import { Snapper } from './Snapper';
import {
  ESTIMATE_FACTOR,
  MAX_TRANSFER_METRES,
  REACH_METRES,
  type Heading,
  type ReachedStop,
  type RouteSummary,
  type StopWalk,
  type StreetProfile,
  type StreetRoute,
} from './travel';

type StopProfile = Exclude<StreetProfile, 'car'>;
type StopFilter = (stop: number) => boolean;

/** A place with no stop within this distance is outside the region. */
const FURTHEST_REACH_METRES = 10_000;
/** A remote place gets a choice: every stop up to this much further than its nearest. */
const REMOTE_CHOICE_METRES = 750;
/** Mapped ways that wind more than this go round something, which an estimate has no need to. */
const MOST_LOCAL_DETOUR = 2;
const UNMAPPED_ROAD_KMH = 40;
const RECENT_ENDS = 32;

/** Routes on one region's streets. It holds the search state, so a thread makes one and keeps it. */
export class StreetRouter {
  private readonly search: OneToManySearch;
  private readonly snapper: Snapper;
  private readonly stops: PointIndex;
  /** A page asks about each of its places several times. */
  private readonly recentEnds = new Map<string, End>();

  constructor(private readonly network: StreetNetwork) {
    this.search = new OneToManySearch(network);
    this.snapper = new Snapper(network);
    this.stops = new PointIndex(network.stops);
  }

  /** The stops where a journey from or to a point may board or alight. */
  reachStops(
    point: Point,
    profile: StopProfile,
    heading: Heading,
    isServed: StopFilter = () => true,
  ): ReachedStop[] {
    this.search.start(this.endAt(point, profile), profile, heading);
    const reachedWithin = (maxMetres: number): ReachedStop[] =>
      this.withLocalDetour(point, this.measureStops(point, profile, maxMetres, isServed));

    const near = reachedWithin(REACH_METRES[profile]);
    if (near.length > 0) return near;

    let nearestMetres = FURTHEST_REACH_METRES;
    for (const { index: stop, metres } of this.stops.within(point, FURTHEST_REACH_METRES)) {
      if (metres > nearestMetres) break;
      if (!isServed(stop)) continue;
      nearestMetres =
        this.search.measure(this.stopEnd(stop, profile), nearestMetres)?.metres ?? nearestMetres;
    }

    return reachedWithin(Math.min(nearestMetres + REMOTE_CHOICE_METRES, FURTHEST_REACH_METRES));
  }

  /** Whether a stop would be in reach if nothing were in the way. */
  isInRegion(point: Point, isServed: StopFilter): boolean {
    const near = this.stops.within(point, FURTHEST_REACH_METRES / ESTIMATE_FACTOR);
    return near.some(({ index }) => isServed(index));
  }

  /** The walks from a stop to every other that is near enough for a transfer. */
  walksFromStop(from: number): StopWalk[] {
    const origin = this.stopEnd(from, 'walk');
    this.search.start(origin, 'walk', 'leaving');
    const walks = this.measureStops(
      origin.point,
      'walk',
      MAX_TRANSFER_METRES,
      stop => stop !== from,
    );

    this.search.start(origin, 'stepFree', 'leaving');
    return walks.map(({ stop, metres, estimated, stepFree }) => {
      const level = stepFree
        ? { metres }
        : this.search.measure(this.stopEnd(stop, 'stepFree'), MAX_TRANSFER_METRES);
      return { stop, metres, estimated, stepFree, stepFreeMetres: level?.metres ?? null };
    });
  }

  /** Null when steps or obstacles leave no way, or none of at most `maxMetres`. */
  measure(
    from: Point,
    to: Point,
    profile: StreetProfile,
    maxMetres = Infinity,
  ): RouteSummary | null {
    const measured = this.measured(from, to, profile, maxMetres);
    return measured && summaryOf(measured, profile);
  }

  /** What `measure` finds, with its path and steps. */
  route(from: Point, to: Point, profile: StreetProfile, maxMetres = Infinity): StreetRoute | null {
    const measured = this.measured(from, to, profile, maxMetres);
    if (!measured) return null;

    const ends: [Point, Point] = [
      { lat: from.lat, lon: from.lon },
      { lat: to.lat, lon: to.lon },
    ];
    const way = measured.way && { ...measured.way, arcs: this.search.arcsOf(measured.way) };
    const course = way ? describeWay(this.network, way, ends) : { path: ends, steps: [] };
    return { ...summaryOf(measured, profile), ...course };
  }

  private measured(
    from: Point,
    to: Point,
    profile: StreetProfile,
    maxMetres: number,
  ): MeasuredRoute | null {
    const target = this.endAt(to, profile);
    this.search.start(this.endAt(from, profile), profile, 'leaving', target);
    return this.search.measure(target, maxMetres);
  }

  private measureStops(
    centre: Point,
    profile: StopProfile,
    maxMetres: number,
    wanted: StopFilter,
  ): ReachedStop[] {
    const reached: ReachedStop[] = [];
    for (const { index: stop } of this.stops.within(centre, maxMetres)) {
      const measured = wanted(stop) && this.search.measure(this.stopEnd(stop, profile), maxMetres);
      if (measured)
        reached.push({
          stop,
          metres: measured.metres,
          estimated: measured.estimated,
          stepFree: measured.stepFree,
        });
    }
    return reached;
  }

  /** Lets estimates wind as much as the mapped ways that they compete with, or a guess would win. */
  private withLocalDetour(centre: Point, reached: ReachedStop[]): ReachedStop[] {
    const mapped = reached.filter(way => !way.estimated);
    if (mapped.length === reached.length) return reached;

    const straight = ({ stop }: ReachedStop): number =>
      metresBetween(centre, this.stops.point(stop));
    const detour =
      mapped.reduce((sum, way) => sum + way.metres, 0) /
      mapped.reduce((sum, way) => sum + straight(way), 0);
    if (!(detour > ESTIMATE_FACTOR)) return reached;

    return reached.map(way => {
      const metres = Math.round(straight(way) * Math.min(detour, MOST_LOCAL_DETOUR));
      return way.estimated && metres > way.metres ? { ...way, metres } : way;
    });
  }

  /** A stop has been joined with more knowledge than its position gives. */
  private endAt(point: Point, profile: StreetProfile): End {
    const stop = this.stops.within(point, 0).at(0);
    if (stop && profile !== 'car') return this.stopEnd(stop.index, profile);

    if (this.recentEnds.size > RECENT_ENDS) this.recentEnds.clear();
    return getOrCompute(this.recentEnds, `${point.lat} ${point.lon} ${profile}`, () => ({
      point,
      anchor: this.snapper.snap(point, profile),
      station: NONE,
    }));
  }

  private stopEnd(stop: number, profile: StopProfile): End {
    const { stops, stopAnchors } = this.network;
    const { edge, along, gap, opening } = stopAnchors[profile === 'bike' ? 'bike' : 'walk'];
    const anchor = { edge: edge[stop], along: along[stop], gap: gap[stop], opening: opening[stop] };

    return {
      point: this.stops.point(stop),
      anchor: anchor.edge === NONE ? null : anchor,
      station: stops.station[stop],
    };
  }
}

function summaryOf({ way, ...summary }: MeasuredRoute, profile: StreetProfile): RouteSummary {
  if (profile !== 'car') return summary;
  if (!way) return { ...summary, driveSeconds: secondsAt(UNMAPPED_ROAD_KMH, summary.metres) };

  const onRoads = secondsAt(TOP_KMH, way.cost / CENTIMETRES_PER_METRE);
  const offRoads = secondsAt(LOWEST_KMH, (way.origin.gap + way.target.gap) / CENTIMETRES_PER_METRE);
  return { ...summary, driveSeconds: onRoads + offRoads };
}

function secondsAt(kmh: number, metres: number): number {
  return Math.ceil((metres * 3.6) / kmh);
}
