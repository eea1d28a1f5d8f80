import type { Tags } from '../../osm';
import { isRoad, wayKind } from '../access';
import { EdgeFlag, Obstacle } from '../network';

const FENCE = /^(fence|wall|hedge|retaining_wall|city_wall|ditch|wire_fence|noise_barrier)$/;
const FAST_ROAD = /^motorway(_link)?$/;
/** People cross tram tracks wherever they like. */
const RAILWAY = /^(rail|light_rail|subway|narrow_gauge|funicular|monorail)$/;
const WATERWAY = /^(river|canal|stream|tidal_channel)$/;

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
    (/^(footway|cycleway|path)$/.test(kind) ? EdgeFlag.path : 0) |
    (noStopping ? EdgeFlag.noStopping : 0)
  );
}

/** Whether people walk anywhere inside a ring. A street that merely runs in a circle is none. */
export function isOpenSpace({ area, highway, type, leisure }: Tags): boolean {
  if (area) return area !== 'no';
  return type === 'multipolygon' || highway === 'platform' || (!highway && leisure !== 'track');
}

export function isTrack({ railway = '' }: Tags): boolean {
  return railway === 'tram' || RAILWAY.test(railway);
}

/** The `Obstacle` that a line is to someone on the ground, or 0. */
export function obstacleOf(tags: Tags): number {
  const { barrier, highway, railway, waterway, natural, tunnel } = tags;
  if (tunnel && tunnel !== 'no') return 0;

  let obstacle = 0;
  if (natural === 'coastline' || isWaterArea(tags)) obstacle = Obstacle.shore;
  else if (waterway && WATERWAY.test(waterway)) obstacle = Obstacle.water;
  else if (railway && RAILWAY.test(railway)) obstacle = Obstacle.rails;
  else if (highway)
    obstacle = FAST_ROAD.test(highway) || tags.motorroad === 'yes' ? Obstacle.motorway : 0;
  else if ((barrier && FENCE.test(barrier)) || natural === 'cliff') obstacle = Obstacle.fence;

  return obstacle && levelOf(tags) === 0 ? obstacle : 0;
}

export function isWaterArea({ natural, waterway, landuse }: Tags): boolean {
  return (
    natural === 'water' ||
    waterway === 'riverbank' ||
    waterway === 'dock' ||
    landuse === 'reservoir'
  );
}
