import {
  changesOf,
  expectedArrival,
  metresBetween,
  spareSeconds,
  type Change,
  type Leg,
  type Place,
} from '@halto/contract';
import type { Routes } from '../../../navigation/types';
import {
  describeFallback,
  formatDuration,
  formatLine,
  myLocation,
  plainPlace,
  riskOf,
} from '../../../utils';
import { currentStage, lostRide, rideBefore, type Progress } from './stages';
import { describeLoss } from './words';

/** A reason to look for another way. */
interface Disruption {
  /** The ride that is at risk. */
  ride: Leg;
  isLost: boolean;
  title: string;
  /** What missing it costs, once the server has said. */
  fallback: string | null;
}

const AT_STOP_METRES = 300;
/** A rider whose journey is further off than this has no wish to leave now. */
const SOON_MS = 60 * 60_000;

/** A transfer that was this tight in the timetable is one that the rider chose. */
function hasBecomeTight(change: Change): boolean {
  const { off, onto } = change;
  const planned = { ...change, off: { ...off, liveArr: null }, onto: { ...onto, liveDep: null } };
  return riskOf(change) !== 'easy' && spareSeconds(change) < spareSeconds(planned);
}

function describeTightChange(change: Change): string {
  const minutes = Math.floor(spareSeconds(change) / 60);
  if (minutes < 0) return `You may miss ${formatLine(change.onto)} at ${change.onto.from.name}`;

  return `${minutes === 0 ? 'Under 1 min' : `Only ${formatDuration(minutes)}`} to spare for your transfer`;
}

/** What threatens the rides ahead, a lost ride first. */
export function disruptionsOf(progress: Progress): Disruption[] {
  const { legs } = progress.journey;
  const { kind, leg } = currentStage(progress);
  const changes = changesOf(legs);
  const lost = lostRide(legs);

  function disruptionOf(ride: Leg, title: string): Disruption {
    const change = changes.find(({ onto }) => onto === ride);
    return {
      ride,
      title,
      isLost: ride === lost,
      fallback: change ? describeFallback(change) : null,
    };
  }

  const ahead = legs.slice(kind === 'board' ? leg.index : leg.index + 1, lost?.index);
  const tightChanges = changes
    .filter(change => ahead.includes(change.onto) && hasBecomeTight(change))
    .map(change => disruptionOf(change.onto, describeTightChange(change)));
  return lost ? [disruptionOf(lost, describeLoss(lost)), ...tightChanges] : tightChanges;
}

/** Where a lost ride leaves the rider. */
export function strandedAt(legs: readonly Leg[], lost: Leg): Place {
  return rideBefore(legs, lost)?.to ?? legs[0].from;
}

/** The next place at which the rider can take another way, and when, if not now. */
function nextReplanPoint(progress: Progress): { from: Place; at?: string } {
  const { journey, now } = progress;
  const { kind, leg } = currentStage(progress);
  if (kind === 'leave' || kind === 'board') return { from: leg.from };
  if (kind === 'stranded') return { from: strandedAt(journey.legs, leg) };

  const stop = leg.intermediateStops?.find(
    call => !call.skipped && Date.parse(expectedArrival(call)) > now,
  );
  return { from: stop ?? leg.to, at: expectedArrival(stop ?? leg) };
}

/** A ride can be called off with the rider on board, or on the way to it. */
function startOf(progress: Progress, place: Place): Place {
  const { position } = progress;
  const isElsewhere = position && metresBetween(position, place) > AT_STOP_METRES;

  return isElsewhere && currentStage(progress).kind === 'stranded'
    ? myLocation(position)
    : plainPlace(place);
}

/** Whether the journey comes closest to `via` only after `place`, which is one of its own. */
function isAhead(via: Place, place: Place, legs: readonly Leg[]): boolean {
  const places = legs.flatMap(leg => [leg.from, ...(leg.intermediateStops ?? []), leg.to]);
  const metres = places.map(one => metresBetween(one, via));

  return place.name !== via.name && metres.indexOf(Math.min(...metres)) > places.indexOf(place);
}

export function searchOnward(progress: Progress, via: Place | null = null): Routes['Results'] {
  const { legs, departAt } = progress.journey;
  const isFarOff = Date.parse(departAt) - progress.now > SOON_MS;
  const { from, at = isFarOff ? departAt : undefined } = nextReplanPoint(progress);

  return {
    from: startOf(progress, from),
    via: via && isAhead(via, from, legs) ? via : undefined,
    to: legs[legs.length - 1].to,
    at,
  };
}
