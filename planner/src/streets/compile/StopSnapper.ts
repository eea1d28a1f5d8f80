import type { Point, Vehicle } from '@halto/contract';
import { LineIndex } from '../LineIndex';
import {
  EdgeFlag,
  LEVEL_FLAGS,
  Obstacle,
  WATERS_EDGE,
  type Anchor,
  type StreetMap,
} from '../network';
import { angleBetweenLines, toSpot, type Spot } from '../plane';
import { Snapper } from '../Snapper';
import type { StreetProfile } from '../travel';

/** What the timetable says about where a stop is. */
export interface StopSite extends Point {
  /** What calls there, if anything does. */
  vehicle?: Vehicle;
  /** Stops with the same number are platforms of one station, which has ways between them. */
  station?: number;
  /** The bearing of its vehicles, where their shapes tell. It is only asked where levels cross. */
  course?: () => number | null;
}

/** A stop's road or track is no further away than this. */
const LANE_METRES = 30;
/** Each of these makes a road or track count as so much further from a stop. */
const DOUBT_METRES = { offTheGround: 8, noStopPosition: 20, acrossTheCourse: 40 };
const ON_COURSE_DEGREES = 35;
const ON_THE_LINE_METRES = 0.2;

/** Joins stops to ways on the level where their vehicles call. */
export class StopSnapper {
  private readonly snapper: Snapper;
  private readonly roads: LineIndex;
  private readonly tracks: LineIndex;
  private readonly stopPositions: LineIndex;

  constructor(private readonly map: StreetMap) {
    this.snapper = new Snapper(map);
    this.roads = new LineIndex(map.edges);
    this.tracks = new LineIndex(map.tracks);
    this.stopPositions = new LineIndex(map.stopPositions);
  }

  snap(stop: StopSite): Record<'walk' | 'bike', Anchor | null> {
    const level = this.levelOf(stop);
    const anchorFor = (profile: StreetProfile): Anchor | null =>
      this.snapOnLevel(stop, level, profile) ?? this.snapper.snap(stop, profile, ownObstacle(stop));

    return { walk: anchorFor('walk'), bike: anchorFor('bike') };
  }

  private snapOnLevel(stop: StopSite, level: number, profile: StreetProfile): Anchor | null {
    const needsPlatform = stop.vehicle === 'train' || stop.vehicle === 'metro';
    const isInTunnel = level === EdgeFlag.underground;

    if (needsPlatform || (isOnRails(stop) && isInTunnel)) {
      // The platforms on an embankment or a viaduct are seldom tagged as raised.
      const wanted = EdgeFlag.railway | (level & EdgeFlag.underground);
      const platform = this.snapper.snapBeside(
        stop,
        profile,
        flags => (flags & (EdgeFlag.railway | EdgeFlag.underground)) === wanted,
      );
      // Any other tunnel near a railway's is as likely to be a car park.
      if (platform || isInTunnel) return platform;
    }
    if (level === 0) return null;
    return this.snapper.snapBeside(stop, profile, flags => (flags & LEVEL_FLAGS) === level);
  }

  /** That of the road or track which the stop most likely belongs to. */
  private levelOf(stop: StopSite): number {
    const isOnRoad = stop.vehicle === 'bus' || stop.vehicle === 'taxibus';
    if (!isOnRoad && !isOnRails(stop)) return 0;

    const spot = toSpot(this.map.plane, stop);
    const onTracks = isOnRoad ? [] : this.tracks.near(spot, LANE_METRES);
    // Where the map lacks a tram's tracks, they lie in the road.
    const usesRoads = isOnRoad || (stop.vehicle === 'tram' && onTracks.length === 0);
    const [index, { flags }] = usesRoads
      ? [this.roads, this.map.edges]
      : [this.tracks, this.map.tracks];

    const lanes = usesRoads ? index.near(spot, LANE_METRES, EdgeFlag.road) : onTracks;
    const levels = lanes.map(({ line }) => flags[line] & LEVEL_FLAGS);
    if (levels.every(level => level === 0)) return 0;

    const course = stop.course?.() ?? null;
    const passes = (line: number, position: Spot): boolean =>
      index.project(line, position).metres < ON_THE_LINE_METRES;
    const position = this.stopPositions
      .near(spot, LANE_METRES)
      .find(near => lanes.some(({ line }) => passes(line, near)));

    const doubts = lanes.map((lane, at) => {
      const isAcross =
        course !== null && angleBetweenLines(course, index.bearingAt(lane)) > ON_COURSE_DEGREES;
      return (
        lane.metres +
        (levels[at] === 0 ? 0 : DOUBT_METRES.offTheGround) +
        (position && !passes(lane.line, position) ? DOUBT_METRES.noStopPosition : 0) +
        (isAcross ? DOUBT_METRES.acrossTheCourse : 0)
      );
    });
    const least = Math.min(...doubts);
    return least > LANE_METRES ? 0 : levels[doubts.indexOf(least)];
  }
}

function isOnRails({ vehicle }: StopSite): boolean {
  return (
    vehicle === 'train' || vehicle === 'metro' || vehicle === 'tram' || vehicle === 'funicular'
  );
}

/** Feeds put a station among its tracks, and a landing stage in the water. */
function ownObstacle(stop: StopSite): number {
  if (stop.vehicle === 'ferry') return WATERS_EDGE;
  return isOnRails(stop) ? Obstacle.rails : 0;
}
