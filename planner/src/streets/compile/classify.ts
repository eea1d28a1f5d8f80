import type { Tags } from '../../osm';
import { isMotorway, isRoad, isSolid, oneOf, wayKind } from '../access';
import { EdgeFlag, Obstacle } from '../network';

/** People cross tram tracks wherever they like. */
const isRailway = oneOf('rail', 'light_rail', 'subway', 'narrow_gauge', 'funicular', 'monorail');
const isRiver = oneOf('river', 'canal', 'tidal_channel');
const isPath = oneOf('footway', 'cycleway', 'path');

/** `EdgeFlag.raised`, `EdgeFlag.underground`, or 0 on the ground. */
export function levelOf({ tunnel, bridge, layer, level, location }: Tags): number {
  if (tunnel === 'yes' || location === 'underground' || level?.includes('-'))
    return EdgeFlag.underground;

  // A negative layer alone is a street in the open air that passes under another.
  const isRaised = (bridge && bridge !== 'no') || parseFloat(level ?? layer ?? '') > 0;
  return isRaised ? EdgeFlag.raised : 0;
}

/** The `EdgeFlag`s that a way's tags decide. */
export function wayFlags(tags: Tags): number {
  const kind = wayKind(tags);
  const noStopping = /^(motorway|trunk)/.test(kind) || tags.motorroad === 'yes';

  return (
    levelOf(tags) |
    (kind === 'steps' ? EdgeFlag.stairs : 0) |
    (kind === 'corridor' || tags.indoor === 'yes' ? EdgeFlag.indoors : 0) |
    (kind === 'platform' ? EdgeFlag.platform : 0) |
    (tags.railway === 'platform' ? EdgeFlag.platform | EdgeFlag.railway : 0) |
    (isRoad(tags) ? EdgeFlag.road : 0) |
    (isPath(kind) ? EdgeFlag.path : 0) |
    (noStopping ? EdgeFlag.noStopping : 0)
  );
}

/** Whether people walk anywhere inside a ring. A street that merely runs in a circle is none. */
export function isOpenSpace({ area, highway, type, leisure }: Tags): boolean {
  if (area) return area !== 'no';
  return type === 'multipolygon' || highway === 'platform' || (!highway && leisure !== 'track');
}

export function isTrack({ railway }: Tags): boolean {
  return railway === 'tram' || isRailway(railway);
}

/** The `Obstacle` that a line is to someone on the ground, or 0. */
export function obstacleOf(tags: Tags): number {
  const obstacle = waterOf(tags) || trafficOf(tags) || fenceOf(tags);
  return obstacle && (tags.tunnel ?? 'no') === 'no' && levelOf(tags) === 0 ? obstacle : 0;
}

function waterOf(tags: Tags): number {
  if (tags.natural === 'coastline') return Obstacle.coast;
  if (isWaterArea(tags)) return Obstacle.shore;
  if (tags.waterway === 'stream') return Obstacle.brook;
  return isRiver(tags.waterway) ? Obstacle.water : 0;
}

function trafficOf(tags: Tags): number {
  if (isRailway(tags.railway)) return Obstacle.rails;
  return isMotorway(tags.highway) || tags.motorroad === 'yes' ? Obstacle.motorway : 0;
}

function fenceOf(tags: Tags): number {
  return (isSolid(tags.barrier) || tags.natural === 'cliff') && !tags.highway ? Obstacle.fence : 0;
}

export function isWaterArea({ natural, waterway, landuse }: Tags): boolean {
  return (
    natural === 'water' ||
    waterway === 'riverbank' ||
    waterway === 'dock' ||
    landuse === 'reservoir'
  );
}
