import type { Tags } from '../osm';
import type { StreetProfile } from './travel';

/** What a metre costs along a way and against it: 1 at best, `SHUT` where one may not go. */
type Effort = readonly [along: number, against: number];
export type Access = Record<StreetProfile, Effort>;

export const SHUT = Infinity;
/** Pushing a bike is about this many times slower than riding it. */
export const PUSHING_EFFORT = 3;
/** A cyclist takes a way this much longer to avoid heavy traffic or a crowd. */
export const UNPLEASANT_EFFORT = 1.2;
/** A car's effort is this speed over the street's, which makes its cost a time. */
export const TOP_KMH = 120;
export const LOWEST_KMH = 10;

const NO_WAY: Effort = [SHUT, SHUT];
const FREE_WAY: Effort = [1, 1];

/** The usual limit of each kind of road, for where none is mapped. */
const ROAD_KMH = new Map(
  Object.entries({
    motorway: 130,
    motorway_link: 70,
    trunk: 100,
    trunk_link: 60,
    primary: 70,
    primary_link: 50,
    secondary: 60,
    secondary_link: 50,
    tertiary: 50,
    tertiary_link: 40,
    unclassified: 40,
    residential: 30,
    road: 30,
    service: 20,
    living_street: 10,
  }),
);
/** Lights, junctions and other traffic keep a car below the limit. */
const SHARE_OF_LIMIT = { inTown: 0.6, elsewhere: 0.8 };
const TOWN_KMH = 50;
const KMH_PER_MPH = 1.609;

const KEYS_OF_NO_WAY = /route|ferry|:highway$|^(aerialway|leisure|landuse|natural|boundary)$/;

export const oneOf =
  (...values: string[]) =>
  (value: string | undefined): boolean =>
    value !== undefined && values.includes(value);

const isFootway = oneOf('footway', 'pedestrian', 'platform', 'corridor', 'elevator');
const isHall = oneOf('corridor', 'area');
const isPavement = oneOf('sidewalk', 'crossing');
const isCyclePath = oneOf('cycleway', 'path', 'track');
export const isMotorway = oneOf('motorway', 'motorway_link');
const isBusyRoad = oneOf('trunk', 'trunk_link', 'primary', 'primary_link', 'secondary');
const isOpenIfSigned = oneOf('bridleway', 'busway', 'motorway', 'motorway_link');
const isInvited = oneOf('yes', 'designated', 'official', 'permissive', 'destination');
const isBarred = oneOf('no', 'private', 'military', 'permit', 'emergency', 'psv', 'bus', 'taxi');
const isForWork = oneOf('agricultural', 'forestry', 'delivery');
const isYes = oneOf('yes', 'true', '1');
const isReversed = oneOf('-1', 'reverse');
const isRoundabout = oneOf('roundabout', 'circular');
const isContraflow = oneOf('opposite', 'opposite_lane', 'opposite_track', 'opposite_share_busway');
export const isSolid = oneOf('wall', 'city_wall', 'fence', 'hedge', 'retaining_wall', 'ditch');
const isSqueeze = oneOf('stile', 'turnstile', 'full-height_turnstile', 'kissing_gate', 'step');
const letsCarsPass = oneOf(
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'entrance',
  'toll_booth',
  'border_control',
  'cattle_grid',
  'height_restrictor',
  'kerb',
  'no',
);

/** Its `highway` tag, or the one that it amounts to. Anything that is no way gives ''. */
export function wayKind(tags: Tags): string {
  if (tags.highway) return tags.highway;
  if (tags.railway === 'platform' || tags.public_transport === 'platform') return 'platform';
  if (tags.building || tags.barrier) return '';

  // The halls on a building's floors share their corners, which would join them without stairs.
  if (isHall(tags.indoor)) return (tags.level ?? '0') === '0' ? 'corridor' : '';
  if (tags.place === 'square' || tags.amenity === 'marketplace') return 'pedestrian';
  return tags.man_made === 'pier' || isSignedForWalking(tags) ? 'footway' : '';
}

/** Ferries, whole parks and ways that are gone (`was:highway`) also say who may use them. */
function isSignedForWalking(tags: Tags): boolean {
  if (!isInvited(tags.foot) && !isPavement(tags.footway)) return false;
  return tags.leisure === 'track' || !Object.keys(tags).some(key => KEYS_OF_NO_WAY.test(key));
}

export function isRoad(tags: Tags): boolean {
  return ROAD_KMH.has(wayKind(tags));
}

/** The most specific tag decides: https://wiki.openstreetmap.org/wiki/Key:access */
export function wayAccess(tags: Tags): Access {
  const walkable = mayWalk(tags);
  const stepFree = walkable && suitsWheels(tags, wayKind(tags) === 'steps');

  return {
    walk: openIf(walkable),
    stepFree: openIf(stepFree),
    bike: bikeEffort(tags, walkable),
    car: carEffort(tags),
  };
}

export function barrierAccess(tags: Tags): Access {
  const { barrier = 'no' } = tags;
  const shut = tags.locked === 'yes' || (tags.access ? forbids(tags.access) : isSolid(barrier));
  const passes = (permission: string | undefined, fits: boolean): boolean =>
    permission ? !forbids(permission) : fits && !shut;

  const squeeze = isSqueeze(barrier) || tags.highway === 'steps';
  const walkable = passes(tags.foot ?? (isForWork(tags.access) ? 'yes' : undefined), true);
  return {
    walk: openIf(walkable),
    stepFree: openIf(walkable && suitsWheels(tags, squeeze || tags.kerb === 'raised')),
    bike: openIf(isInvited(tags.bicycle) || (walkable && !squeeze)),
    car: openIf(passes(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle, letsCarsPass(barrier))),
  };
}

function openIf(open: boolean): Effort {
  return open ? FREE_WAY : NO_WAY;
}

function forbids(permission: string | undefined): boolean {
  return permission?.split(';').every(value => isBarred(value) || isForWork(value)) ?? false;
}

function suitsWheels(tags: Tags, hasStep: boolean): boolean {
  if (tags.wheelchair === 'no') return false;
  return !hasStep || isInvited(tags.wheelchair) || tags['ramp:wheelchair'] === 'yes';
}

function isOrdinaryWay(tags: Tags): boolean {
  const kind = wayKind(tags);
  return isCyclePath(kind) || (isRoad(tags) && !isMotorway(kind) && tags.motorroad !== 'yes');
}

function mayWalk(tags: Tags): boolean {
  const kind = wayKind(tags);
  // "Deliveries only" and "forestry only" are signs for vehicles.
  if (isBarred(tags.foot ?? tags.access)) return false;
  if (isFootway(kind) || kind === 'steps' || isOrdinaryWay(tags)) return true;
  return isOpenIfSigned(kind) && isInvited(tags.foot);
}

function bikeEffort(tags: Tags, walkable: boolean): Effort {
  const kind = wayKind(tags);
  const permission = tags.bicycle ?? tags.vehicle ?? tags.access;
  const signed = isInvited(tags.bicycle) && (isFootway(kind) || isOpenIfSigned(kind));

  if (signed || (isOrdinaryWay(tags) && !forbids(permission) && permission !== 'dismount')) {
    const unpleasant = isBusyRoad(kind) || isFootway(kind) || permission === 'use_sidepath';
    return oneWay(unpleasant ? UNPLEASANT_EFFORT : 1, bikeDirection(tags));
  }

  const pushable = walkable && (kind !== 'steps' || tags['ramp:bicycle'] === 'yes');
  return pushable ? [PUSHING_EFFORT, PUSHING_EFFORT] : NO_WAY;
}

function carEffort(tags: Tags): Effort {
  const usualKmh = ROAD_KMH.get(wayKind(tags));
  const permission = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  if (!usualKmh || forbids(permission) || tags.oneway === 'reversible') return NO_WAY;

  const signedKmh =
    parseFloat(tags.maxspeed ?? '') * (tags.maxspeed?.endsWith('mph') ? KMH_PER_MPH : 1);
  // A narrow lane is slow whatever the law allows on it.
  const limitKmh = Math.min(signedKmh || usualKmh, usualKmh * 1.5);
  const shunned = permission === 'destination' || permission === 'customers';
  const share = limitKmh <= TOWN_KMH ? SHARE_OF_LIMIT.inTown : SHARE_OF_LIMIT.elsewhere;
  const kmh = shunned ? LOWEST_KMH : Math.max(limitKmh * share, LOWEST_KMH);

  return oneWay(Math.max(TOP_KMH / kmh, 1), trafficDirection(tags));
}

function trafficDirection(tags: Tags): string | undefined {
  const implied = isRoundabout(tags.junction) || tags.highway === 'motorway';
  return tags.oneway ?? (implied ? 'yes' : undefined);
}

function bikeDirection(tags: Tags): string | undefined {
  const lanes = [tags.cycleway, tags['cycleway:left'], tags['cycleway:right']];
  return tags['oneway:bicycle'] ?? (lanes.some(isContraflow) ? 'no' : trafficDirection(tags));
}

function oneWay(effort: number, direction: string | undefined): Effort {
  return [isReversed(direction) ? SHUT : effort, isYes(direction) ? SHUT : effort];
}
