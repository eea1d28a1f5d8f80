import type { CheckInStop, CheckInTrip } from '@halto/contract';
import {
  paceBetween,
  secondsBetween,
  smoothed,
  SMOOTHING_FIXES,
  speedOf,
  sureMetres,
  withLatest,
  type Fix,
} from './fixes';
import {
  withArrival,
  withDeparture,
  withLostTrack,
  withRide,
  withUnseen,
  type Logbook,
  type NamedStop,
} from './logbook';
import { nearestStop, stopAt } from './nearestStop';

/** Metres a second. */
const PACE = { standing: 0.4, walking: 2.5, running: 5, cycling: 7, fastestTrain: 70 };

const METRES = {
  /** A fix that is vaguer than this says nothing. */
  worstAccuracy: 150,
  /** Any less, and a reading of speed was noise. */
  spurt: 20,
  drivingOn: 40,
  /** Longer than a dash for the bus. */
  ride: 200,
  /** Longer than positions wander indoors, where a phone gives no speed. */
  rideWithoutSpeed: 500,
  /** A jam does not move this far at a walker's pace without standing. */
  walk: 120,
  leap: 300,
};

const LEAP_PROOF_MS = 30_000;
const TUNNEL_SECONDS = { shortest: 30, longest: 45 * 60 };

/** What the phone knows of a trip. It holds a handful of positions, and never the trail. */
export interface Track extends Logbook {
  /** `halted` is a red light, a jam or a stop: nothing tells them apart until the rider walks. */
  phase: 'waiting' | 'riding' | 'halted' | 'walking';
  /** Where the phone last came to rest. The stop is null between stops, and when unknown. */
  halt: { stop: NamedStop | null; timestamp: number };
  /** The latest fixes as they came, and smoothed. Both are oldest first, and never empty. */
  received: Fix[];
  recent: Fix[];
  /** When fixes began to lie far from the last one: a tunnel's end if they stay so, else noise. */
  leapAt: number | null;
  /** Since when the phone has been faster than a walker, and than a runner. */
  fastSince: Fix;
  drivingSince: Fix;
  /** Since when it has been no faster than a walker, and has not stood still either. */
  slowSince: Fix;
  strollingSince: Fix;
}

export function startTrack(trip: Pick<CheckInTrip, 'lastPlace' | 'lastSeenAt'>): Track {
  const { id, name, lat, lon } = trip.lastPlace;
  const timestamp = Date.parse(trip.lastSeenAt);
  const fix = { lat, lon, timestamp, accuracyMetres: 0, metresPerSecond: 0 };

  return {
    ...restingAt(fix),
    received: Array.from({ length: SMOOTHING_FIXES }, () => fix),
    phase: 'waiting',
    halt: { stop: { id, name }, timestamp },
    end: { stop: { id, name }, timestamp },
    departure: null,
    ride: null,
    sightings: [],
  };
}

function restingAt(fix: Fix): Omit<Track, keyof Logbook | 'phase' | 'halt' | 'received'> {
  return {
    recent: [fix],
    leapAt: null,
    fastSince: fix,
    drivingSince: fix,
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

export function advance(before: Track, latest: Fix, stops: readonly CheckInStop[]): Track {
  if (!isUsable(latest) || latest.timestamp < lastFix(before).timestamp) return before;

  const track = { ...before, received: [...before.received.slice(1), latest] };
  const fix = smoothed(track.received);
  if (!isLeap(track, fix)) return step(track, fix, stops);

  // A wild fix just before a tunnel must not date its far end.
  const leapAt = Math.max(track.leapAt ?? fix.timestamp, fix.timestamp - 2 * LEAP_PROOF_MS);
  const isProven = fix.timestamp - leapAt >= LEAP_PROOF_MS;
  return isProven ? land(track, { ...fix, timestamp: leapAt }, stops) : { ...track, leapAt };
}

/** Takes a single fix at its word, for a rider who will be asked if the result is right. */
export function advanceAtOnce(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  return isLeap(track, fix) ? land(track, fix, stops) : step(track, fix, stops);
}

function isLeap(track: Track, fix: Fix): boolean {
  return sureMetres(lastFix(track), fix) > METRES.leap;
}

/** Takes the trip up again at the far end of a stretch without positions. */
function land(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const seconds = secondsBetween(lastFix(track), fix);
  if (wasCarried(track, fix))
    return emerge(withUnseen(submerge(track, stops), seconds), fix, stops);

  // At this pace the rider may have walked or ridden, so only one who was on foot keeps their stop.
  if (track.phase === 'walking') return { ...track, ...restingAt(fix) };

  const halt = { stop: null, timestamp: fix.timestamp };
  return { ...withLostTrack(track, fix.timestamp), ...restingAt(fix), phase: 'waiting', halt };
}

/** Positions end at a station's entrance, which may be far from its middle. */
function submerge(track: Track, stops: readonly CheckInStop[]): Track {
  const fix = lastFix(track);
  if (track.phase === 'riding') return withRide(track);

  const wasOnBoard = track.phase === 'halted' && track.ride;
  return withRide(moveOff(track, (wasOnBoard ? stopAt : nearestStop)(stops, fix), fix));
}

function emerge(before: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const track = step({ ...before, ...restingAt(fix), phase: 'riding' }, fix, stops);
  const exit = track.phase === 'halted' && track.halt.stop;
  return exit ? withArrival(track, exit, fix.timestamp) : track;
}

function wasCarried(track: Track, fix: Fix): boolean {
  const pace = paceBetween(lastFix(track), fix);
  const seconds = secondsBetween(lastFix(track), fix);
  if (pace < PACE.walking || seconds > TUNNEL_SECONDS.longest) return false;

  const wasInVehicle = track.phase === 'riding' || (fix.metresPerSecond ?? 0) >= PACE.running;
  return wasInVehicle || (seconds >= TUNNEL_SECONDS.shortest && pace <= PACE.fastestTrain);
}

function step(before: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const speed = speedOf(fix, before.recent);
  const isFast = speed >= PACE.walking;
  const isSpurt = isFast && sureMetres(before.fastSince, fix) >= METRES.spurt;

  const track: Track = {
    ...logWayTo(before, fix, isFast, stops),
    recent: withLatest(before.recent, fix),
    leapAt: null,
    fastSince: isFast ? before.fastSince : fix,
    drivingSince: speed >= PACE.running ? before.drivingSince : fix,
    slowSince: isSpurt ? fix : before.slowSince,
    strollingSince: isFast || speed < PACE.standing ? fix : before.strollingSince,
  };

  if (track.phase === 'riding' && !isFast)
    return arriveIfAtStop(haltAt(track, fix, stops), fix, stops);
  if (track.phase === 'riding' || hasSetOff(track, fix))
    return { ...(speed > PACE.cycling ? withRide(track) : track), phase: 'riding' };

  if (isFast) return track;
  if (sureMetres(track.strollingSince, fix) < METRES.walk) return arriveIfAtStop(track, fix, stops);
  return { ...track, phase: 'walking', departure: null };
}

/** Notes a gap in a ride's positions, or the stop from which the phone has just picked up speed. */
function logWayTo(track: Track, fix: Fix, isFast: boolean, stops: readonly CheckInStop[]): Track {
  const last = lastFix(track);
  const gap = secondsBetween(last, fix);
  if (track.phase === 'riding')
    return gap > TUNNEL_SECONDS.shortest ? withUnseen(track, gap) : track;

  const movesOff = isFast && track.fastSince.timestamp === last.timestamp;
  return movesOff ? moveOff(track, stopAt(stops, last) ?? stopReached(track), last) : track;
}

/** A vehicle that has arrived at the edge of a stop leaves from it, wherever the next fix falls. */
function stopReached({ phase, halt, end }: Track): NamedStop | null {
  return phase === 'halted' && end.timestamp >= halt.timestamp ? end.stop : null;
}

function moveOff(track: Track, stop: NamedStop | null, { timestamp }: Fix): Track {
  if (!stop) return track;

  const cameFromNoStop = track.phase === 'halted' && !track.ride && !stopReached(track);
  const haltedSeconds = Math.max(0, Math.round((timestamp - track.halt.timestamp) / 1000));
  return withDeparture(track, stop, timestamp, cameFromNoStop ? { haltedSeconds } : {});
}

/** A vehicle may halt short of its stop and creep up to it. */
function arriveIfAtStop(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  const stop = track.phase === 'halted' && track.ride && stopAt(stops, fix);
  return stop ? withArrival(track, stop, fix.timestamp) : track;
}

function hasSetOff({ phase, drivingSince }: Track, fix: Fix): boolean {
  const metres = sureMetres(drivingSince, fix);
  if (fix.metresPerSecond === null) return metres >= METRES.rideWithoutSpeed;

  const isInVehicle = phase === 'halted' || fix.metresPerSecond > PACE.cycling;
  return metres >= (isInVehicle ? METRES.drivingOn : METRES.ride);
}

function haltAt(track: Track, fix: Fix, stops: readonly CheckInStop[]): Track {
  return {
    ...track,
    phase: 'halted',
    slowSince: fix,
    strollingSince: fix,
    halt: { stop: nearestStop(stops, fix), timestamp: fix.timestamp },
  };
}
