import type { Point } from '@halto/contract';
import { LOWEST_KMH, TOP_KMH } from './access';
import { describeWay } from './describeWay';
import { LineIndex } from './LineIndex';
import { CENTIMETRES_PER_METRE, NONE, type StreetNetwork } from './network';
import { PointIndex } from './PointIndex';
import { Snapper } from './Snapper';
import { Surveyor, type End, type Survey } from './Surveyor';
import {
  MAX_TRANSFER_METRES,
  REACH_METRES,
  type Heading,
  type ReachedStop,
  type StopWalk,
  type StreetProfile,
  type StreetRoute,
  type Stretch,
} from './travel';

type StopProfile = Exclude<StreetProfile, 'car'>;
type StopFilter = (stop: number) => boolean;

/** A place with no stop within this distance is outside the region. */
const FURTHEST_REACH_METRES = 10_000;
/** A remote place gets a choice: every stop up to this much further than its nearest. */
const REMOTE_CHOICE_METRES = 750;
const UNMAPPED_ROAD_KMH = 40;

/** Routes on one region's streets. It holds the search state, so a thread makes one and keeps it. */
export class StreetRouter {
  private readonly surveyor: Surveyor;
  private readonly snapper: Snapper;
  private readonly edges: LineIndex;
  private readonly stops: PointIndex;

  constructor(private readonly network: StreetNetwork) {
    this.surveyor = new Surveyor(network);
    this.snapper = new Snapper(network);
    this.edges = new LineIndex(network.edges);
    this.stops = new PointIndex(network.stops);
  }

  /** The stops where a journey from or to a point may board or alight. */
  reachStops(
    point: Point,
    profile: StopProfile,
    heading: Heading,
    isServed: StopFilter = () => true,
  ): ReachedStop[] {
    this.surveyor.start(this.endAt(point, profile), profile, heading);
    const near = this.surveyStops(point, profile, REACH_METRES[profile], isServed);
    if (near.length > 0) return near;

    let nearestMetres = FURTHEST_REACH_METRES;
    for (const { index: stop, metres } of this.stops.within(point, FURTHEST_REACH_METRES)) {
      if (metres > nearestMetres) break;
      if (!isServed(stop)) continue;
      nearestMetres =
        this.surveyor.measure(this.stopEnd(stop, profile), nearestMetres)?.metres ?? nearestMetres;
    }

    const maxMetres = Math.min(nearestMetres + REMOTE_CHOICE_METRES, FURTHEST_REACH_METRES);
    return this.surveyStops(point, profile, maxMetres, isServed);
  }

  /** The walks from a stop to every other that is near enough for a transfer. */
  walksFromStop(from: number): StopWalk[] {
    const origin = this.stopEnd(from, 'walk');
    this.surveyor.start(origin, 'walk', 'leaving');
    const walks = this.surveyStops(
      origin.point,
      'walk',
      MAX_TRANSFER_METRES,
      stop => stop !== from,
    );

    this.surveyor.start(origin, 'stepFree', 'leaving');
    return walks.map(walk => {
      const level = walk.stepFree
        ? walk
        : this.surveyor.measure(this.stopEnd(walk.stop, 'stepFree'), MAX_TRANSFER_METRES);
      return { ...walk, stepFreeMetres: level?.metres ?? null };
    });
  }

  /** Null when steps or water leave no way, or none of at most `maxMetres`. */
  measure(from: Point, to: Point, profile: StreetProfile, maxMetres = Infinity): Stretch | null {
    const survey = this.survey(from, to, profile, maxMetres);
    return survey && stretchOf(survey, profile);
  }

  /** What `measure` finds, with its path and steps. */
  route(from: Point, to: Point, profile: StreetProfile, maxMetres = Infinity): StreetRoute | null {
    const survey = this.survey(from, to, profile, maxMetres);
    if (!survey) return null;

    const ends: [Point, Point] = [
      { lat: from.lat, lon: from.lon },
      { lat: to.lat, lon: to.lon },
    ];
    const way = survey.way && { ...survey.way, arcs: this.surveyor.arcsOf(survey.way) };
    const course = way
      ? describeWay(this.network, this.edges, way, ends)
      : { path: ends, steps: [] };
    return { ...stretchOf(survey, profile), ...course };
  }

  private survey(from: Point, to: Point, profile: StreetProfile, maxMetres: number): Survey | null {
    const target = this.endAt(to, profile);
    this.surveyor.start(this.endAt(from, profile), profile, 'leaving', target);
    return this.surveyor.measure(target, maxMetres);
  }

  private surveyStops(
    centre: Point,
    profile: StopProfile,
    maxMetres: number,
    wanted: StopFilter,
  ): ReachedStop[] {
    const reached: ReachedStop[] = [];
    for (const { index: stop } of this.stops.within(centre, maxMetres)) {
      const survey = wanted(stop) && this.surveyor.measure(this.stopEnd(stop, profile), maxMetres);
      if (survey)
        reached.push({
          stop,
          metres: survey.metres,
          estimated: survey.estimated,
          stepFree: survey.stepFree,
        });
    }
    return reached;
  }

  private endAt(point: Point, profile: StreetProfile): End {
    return { point, anchor: this.snapper.snap(point, profile) };
  }

  private stopEnd(stop: number, profile: StopProfile): End {
    const { edge, along, gap } = this.network.stopAnchors[profile === 'bike' ? 'bike' : 'walk'];
    const anchor =
      edge[stop] === NONE ? null : { edge: edge[stop], along: along[stop], gap: gap[stop] };
    return { point: this.stops.point(stop), anchor };
  }
}

function stretchOf({ way, ...stretch }: Survey, profile: StreetProfile): Stretch {
  if (profile !== 'car') return stretch;
  if (!way) return { ...stretch, driveSeconds: secondsAt(UNMAPPED_ROAD_KMH, stretch.metres) };

  const onRoads = secondsAt(TOP_KMH, way.cost / CENTIMETRES_PER_METRE);
  const offRoads = secondsAt(LOWEST_KMH, (way.origin.gap + way.target.gap) / CENTIMETRES_PER_METRE);
  return { ...stretch, driveSeconds: onRoads + offRoads };
}

function secondsAt(kmh: number, metres: number): number {
  return Math.ceil((metres * 3.6) / kmh);
}
