import type { CheckInStop, CheckInTrip, Place, Sighting } from '@halto/contract';
import { paceBetween, secondsBetween, speedOf, sureMetres, withLatest, type Fix } from './fixes';
import { nearestStop } from './nearestStop';

/** Metres a second. */
const PACE = { standing: 0.4, walking: 2.5, running: 5, fastestTrain: 70 };

const METRES = {
  /** A fix that is vaguer than this says nothing. */
  worstAccuracy: 150,
  /** Longer than a dash for the bus. */
  ride: 200,
  /** Longer than positions wander indoors, where a phone gives no speed. */
  rideWithoutSpeed: 500,
  /** A jam does not move this far at a walker's pace without standing. */
  walk: 120,
  atStop: 100,
  leap: 300,
};

const LEAP_PROOF_SECONDS = 30;
const LONGEST_TUNNEL_SECONDS = 45 * 60;

export type NamedStop = Pick<Place, 'id' | 'name'>;

/** What the phone knows of a trip. It holds a handful of positions, and never the trail. */
export interface Track {
  /** `halted` is a red light, a jam or a stop: nothing tells them apart until the rider walks. */
  phase: 'waiting' | 'riding' | 'halted' | 'walking';
  /** Where the rider got off, if they did. The stop is null between stops, and when unknown. */
  halt: { stop: NamedStop | null; timestamp: number };
  sightings: Sighting[];
  /** Oldest first, and never empty. */
  recent: Fix[];
  lastSpeed: number;
  /** A fix far from the one before: the end of a tunnel if later ones bear it out, else noise. */
  leap: Fix | null;
  /** Since when the phone has been faster than a walker, no faster, and no faster nor standing. */
  fastSince: Fix;
  slowSince: Fix;
  strollingSince: Fix;
}

export function startTrack(trip: Pick<CheckInTrip, 'lastPlace' | 'lastSeenAt'>): Track {
  const { id, name, lat, lon } = trip.lastPlace;
  const timestamp = Date.parse(trip.lastSeenAt);

  return {
    ...restingAt({ lat, lon, timestamp, accuracyMetres: 0, metresPerSecond: 0 }),
    phase: 'waiting',
    halt: { stop: { id, name }, timestamp },
    sightings: [],
  };
}

function restingAt(fix: Fix): Omit<Track, 'phase' | 'halt' | 'sightings'> {
  return {
    recent: [fix],
    lastSpeed: 0,
    leap: null,
    fastSince: fix,
    slowSince: fix,
    strollingSince: fix,
  };
}

export function lastFix({ recent }: Track): Fix {
  return recent[recent.length - 1];
}

export function isUsable(fix: Fix): boolean {
  return fix.accuracyMetres <= METRES.worstAccuracy;
}

export function advance(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const { leap } = track;
  if (!isUsable(fix) || fix.timestamp <= lastFix(track).timestamp) return track;

  if (sureMetres(lastFix(track), fix) <= METRES.leap) return step(track, fix, stops);
  if (!leap) return { ...track, leap: fix };

  const isProven = secondsBetween(leap, fix) >= LEAP_PROOF_SECONDS;
  return isProven ? advance(land(track, leap, stops), fix, stops) : track;
}

/** Takes the trip up again at the far end of a stretch without positions. */
export function land(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const landed = { ...track, ...restingAt(fix) };
  if (wasCarried(track, fix)) return step({ ...landed, phase: 'riding' }, fix, stops);

  // At this pace the rider may have walked or ridden, so only one who was on foot keeps their stop.
  if (track.phase === 'walking') return landed;
  return { ...landed, phase: 'waiting', halt: { stop: null, timestamp: fix.timestamp } };
}

function wasCarried(track: Track, fix: Fix): boolean {
  const pace = paceBetween(lastFix(track), fix);
  const wasInVehicle = track.phase === 'riding' || (fix.metresPerSecond ?? 0) >= PACE.running;

  return (
    pace >= PACE.walking &&
    (pace <= PACE.fastestTrain || wasInVehicle) &&
    secondsBetween(lastFix(track), fix) <= LONGEST_TUNNEL_SECONDS
  );
}

/** A pace counts once two fixes in a row show it. */
function step(before: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const speed = speedOf(fix, before.recent);
  const [least, most] = [Math.min(speed, before.lastSpeed), Math.max(speed, before.lastSpeed)];
  const isFast = least >= PACE.walking;

  const track: Track = {
    ...before,
    recent: withLatest(before.recent, fix),
    lastSpeed: speed,
    leap: null,
    fastSince: speed < PACE.walking ? fix : before.fastSince,
    slowSince: isFast ? fix : before.slowSince,
    strollingSince: isFast || most < PACE.standing ? fix : before.strollingSince,
  };

  if (track.phase === 'riding') return most < PACE.walking ? haltAt(track, fix, stops) : track;
  if (least >= PACE.running && hasSetOff(track, fix)) return { ...track, phase: 'riding' };
  return hasCovered(track, track.strollingSince, METRES.walk)
    ? { ...track, phase: 'walking' }
    : track;
}

function hasSetOff(track: Track, fix: Fix): boolean {
  if (fix.metresPerSecond === null)
    return hasCovered(track, track.fastSince, METRES.rideWithoutSpeed);
  return track.phase === 'halted' || hasCovered(track, track.fastSince, METRES.ride);
}

function hasCovered({ recent }: Track, since: Fix, metres: number): boolean {
  return recent.slice(-2).every(fix => sureMetres(since, fix) >= metres);
}

function haltAt(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const { timestamp } = fix;
  const stopId = nearestStop(stops, fix, METRES.atStop)?.id;
  const isNews = stopId !== undefined && stopId !== track.sightings.at(-1)?.stopId;

  return {
    ...track,
    phase: 'halted',
    slowSince: fix,
    strollingSince: fix,
    halt: { stop: nearestStop(stops, fix), timestamp },
    sightings: isNews
      ? [...track.sightings, { stopId, at: new Date(timestamp).toISOString() }]
      : track.sightings,
  };
}
