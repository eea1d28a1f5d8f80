import { isRing, LineList, outlineOf, type MapFeature, type MapNode } from '../../osm';
import { getOrCompute } from '../../timetable/lists';
import { barrierAccess, SHUT, wayAccess, wayKind, isRoad, type Access } from '../access';
import { Obstacle, type StreetMap } from '../network';
import { STREET_PROFILES } from '../travel';
import { buildStreetMap } from './buildStreetMap';
import { isOpenSpace, isTrack, isWaterArea, levelOf, obstacleOf, wayFlags } from './classify';
import type { RawStreets } from './rawStreets';

/** A long line is kept in pieces, whose boxes say more about where it runs. */
const PIECE_POINTS = 16;

/** Keeps what routing needs of a map's features, as they stream by. */
export class StreetCollector {
  private readonly raw: RawStreets = {
    ways: new LineList(),
    wayTypes: [],
    squares: [],
    barriers: new Map(),
    obstacles: new LineList(),
    tracks: new LineList(),
    stopPositions: new LineList(),
  };
  private readonly typeNumbers = new Map<string, number>();

  add(feature: MapFeature): void {
    const { type, tags } = feature;
    if (type === 'node') return this.addNode(feature);
    if (type === 'relation' && tags.type !== 'multipolygon') return;

    if (wayKind(tags)) this.addWay(feature);
    if (isTrack(tags)) addPieces(this.raw.tracks, feature.lines, levelOf(tags));

    const obstacle = obstacleOf(tags);
    if (obstacle) this.addObstacle(feature, obstacle);
  }

  finish(): StreetMap {
    return buildStreetMap(this.raw);
  }

  private addNode(feature: MapFeature): void {
    const { tags, node } = feature;
    if (tags.public_transport === 'stop_position') this.raw.stopPositions.add([feature]);
    if (tags.barrier || tags.kerb || tags.highway === 'elevator' || tags.highway === 'steps')
      this.raw.barriers.set(node, this.typeOf(barrierAccess(tags), 0));
  }

  private addWay(feature: MapFeature): void {
    const { tags } = feature;
    const access = wayAccess(tags);
    if (STREET_PROFILES.every(profile => Math.min(...access[profile]) === SHUT)) return;

    const outline = isOpenSpace(tags) ? outlineOf(feature) : null;
    const isSquare = outline?.every(isRing) === true;

    const type = this.typeOf(access, wayFlags(tags));
    const name = tags.name ?? (isRoad(tags) ? tags.ref?.replaceAll(';', ' / ') : '');
    const ways = (isSquare ? outline : feature.lines).map(line =>
      this.raw.ways.add(line, type, name),
    );
    if (isSquare) this.raw.squares.push(ways);
  }

  private addObstacle(feature: MapFeature, obstacle: number): void {
    const { obstacles } = this.raw;
    if (!isWaterArea(feature.tags)) return addPieces(obstacles, feature.lines, obstacle);

    // Where the map's border cuts a shore, there is no telling which side is wet.
    for (const line of outlineOf(feature))
      addPieces(obstacles, [line], isRing(line) ? Obstacle.shore : Obstacle.water);
  }

  private typeOf(access: Access, flags: number): number {
    const { walk, stepFree, bike, car } = access;
    const key = `${flags} ${walk[0]} ${stepFree[0]} ${bike[0]} ${bike[1]} ${car[0]} ${car[1]}`;
    return getOrCompute(this.typeNumbers, key, () => this.raw.wayTypes.push({ access, flags }) - 1);
  }
}

function addPieces(list: LineList, lines: readonly MapNode[][], kind: number): void {
  for (const line of lines) {
    for (let first = 0; first < line.length - 1; first += PIECE_POINTS - 1)
      list.add(line.slice(first, first + PIECE_POINTS), kind);
  }
}
