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
import { currentStage, lostRide, rideBefore, type Situation } from './stages';
import { describeLoss } from './words';

/** A reason to look for another way. */
interface Trouble {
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
function isSqueezed(change: Change): boolean {
  const { off, onto } = change;
  const planned = { ...change, off: { ...off, liveArr: null }, onto: { ...onto, liveDep: null } };
  return riskOf(change) !== 'easy' && spareSeconds(change) < spareSeconds(planned);
}

function describeSqueeze(change: Change): string {
  const minutes = Math.floor(spareSeconds(change) / 60);
  if (minutes < 0) return `You may miss ${formatLine(change.onto)} at ${change.onto.from.name}`;

  return `${minutes === 0 ? 'Under 1 min' : `Only ${formatDuration(minutes)}`} to spare for your transfer`;
}

/** What threatens the rides ahead, a lost ride first. */
export function troublesOf(situation: Situation): Trouble[] {
  const { legs } = situation.journey;
  const { kind, leg } = currentStage(situation);
  const changes = changesOf(legs);
  const lost = lostRide(legs);

  function troubleWith(ride: Leg, title: string): Trouble {
    const change = changes.find(({ onto }) => onto === ride);
    return {
      ride,
      title,
      isLost: ride === lost,
      fallback: change ? describeFallback(change) : null,
    };
  }

  const ahead = legs.slice(kind === 'board' ? leg.index : leg.index + 1, lost?.index);
  const squeezes = changes
    .filter(change => ahead.includes(change.onto) && isSqueezed(change))
    .map(change => troubleWith(change.onto, describeSqueeze(change)));
  return lost ? [troubleWith(lost, describeLoss(lost)), ...squeezes] : squeezes;
}

/** Where a lost ride leaves the rider. */
export function strandedAt(legs: readonly Leg[], lost: Leg): Place {
  return rideBefore(legs, lost)?.to ?? legs[0].from;
}

/** The next place at which the rider can take another way, and when, if not now. */
function nextChance(situation: Situation): { from: Place; at?: string } {
  const { journey, now } = situation;
  const { kind, leg } = currentStage(situation);
  if (kind === 'leave' || kind === 'board') return { from: leg.from };
  if (kind === 'stranded') return { from: strandedAt(journey.legs, leg) };

  const stop = leg.intermediateStops?.find(
    call => !call.skipped && Date.parse(expectedArrival(call)) > now,
  );
  return { from: stop ?? leg.to, at: expectedArrival(stop ?? leg) };
}

/** A ride can be called off with the rider on board, or on the way to it. */
function startOf(situation: Situation, place: Place): Place {
  const { position } = situation;
  const isElsewhere = position && metresBetween(position, place) > AT_STOP_METRES;

  return isElsewhere && currentStage(situation).kind === 'stranded'
    ? myLocation(position)
    : plainPlace(place);
}

/** Whether the journey comes closest to `via` only after `place`, which is one of its own. */
function isAhead(via: Place, place: Place, legs: readonly Leg[]): boolean {
  const places = legs.flatMap(leg => [leg.from, ...(leg.intermediateStops ?? []), leg.to]);
  const metres = places.map(one => metresBetween(one, via));

  return place.name !== via.name && metres.indexOf(Math.min(...metres)) > places.indexOf(place);
}

export function searchOnward(situation: Situation, via: Place | null = null): Routes['Results'] {
  const { legs, departAt } = situation.journey;
  const isFarOff = Date.parse(departAt) - situation.now > SOON_MS;
  const { from, at = isFarOff ? departAt : undefined } = nextChance(situation);

  return {
    from: startOf(situation, from),
    via: via && isAhead(via, from, legs) ? via : undefined,
    to: legs[legs.length - 1].to,
    at,
  };
}
