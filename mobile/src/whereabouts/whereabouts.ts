import { changesOf, isRide, metresBetween, spareSeconds, type Leg } from '@halto/contract';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { streetMsLeft } from './legProgress';
import { approachTo, lostRides } from './rides';
import {
  fits,
  isAtStop,
  isSpeedingAway,
  isSurelyAboard,
  latenessOf,
  LEEWAY_MS,
  type Sighting,
} from './sightings';
import { departureOf, joined, stagesOf, type Stage } from './stages';
import { asTravelled, NO_TRAIL, wasFollowed, type Moment, type Trail } from './trail';

/** Where the rider is. Its journey has the times as they were travelled. */
export interface Whereabouts extends Moment {
  state: 'notSetOff' | 'onFoot' | 'aboard' | 'leftBehind';
  stage: Stage;
  /** The stages after it. */
  ahead: Stage[];
  /** The ride that the rider is on, is heading for or was left behind by. */
  ride: Leg | undefined;
  /** The first ride, of those not yet behind them, that is of no use any more. */
  lost: Leg | undefined;
  /** To be handed in at the next moment. */
  trail: Trail;
}

/** A rider's stage, and what tells it. */
interface Placing {
  stage: Stage;
  by: 'clock' | 'position' | 'pace';
}

/** A feed has caught up this long after a vehicle was due. */
const NEWS_LAG_MS = MINUTE;
const FIX_KEPT_MS = MINUTE;
const LEFT_BEHIND_MS = { live: 1.5 * MINUTE, timetable: 3 * MINUTE };
const ELSEWHERE_METRES = 200;
const HOLD_MS = 30_000;

function unfinished(stages: Stage[], { reached }: Trail): Stage[] {
  const rest = stages.filter(stage => stage.rank >= reached);
  return rest.length > 0 ? rest : stages.slice(-1);
}

/** The clock carries a rider on from where they were, but never onto a ride that they cannot take. */
function stageByClock(stages: Stage[], { journey, now }: Moment, trail: Trail): Stage {
  const missed = changesOf(journey.legs).filter(change => spareSeconds(change) < 0);
  const rest = unfinished(stages, trail);
  const barred = ({ kind, leg }: Stage): boolean =>
    kind === 'ride' &&
    (trail.isLeftBehind || leg.cancelled || missed.some(({ onto }) => onto === leg));

  const end = rest.findIndex((stage, index) => index > 0 && (stage.from > now || barred(stage)));
  return rest[(end < 0 ? rest.length : end) - 1];
}

/** The position is on no leg. A rider who was not seen to board is then not aboard. */
function placeOffCourse(stages: Stage[], sighting: Sighting, byClock: Stage): Placing {
  const { trail, now } = sighting;
  const unseen = stages.find(
    stage =>
      stage.kind === 'ride' &&
      !stage.leg.staySeated &&
      stage.rank !== trail.boarded &&
      (stage === byClock || (wasFollowed(trail, now) && stage.rank > trail.reached)),
  );
  if (!unseen || unseen.rank > byClock.rank) return { stage: byClock, by: 'clock' };

  const boarding = stages[stages.indexOf(unseen) - 1];
  const wasAtStop = trail.fix !== null && isAtStop(trail.fix, unseen.leg, 'from');
  // A line may leave its stop in any direction.
  return wasAtStop && isSpeedingAway(sighting, unseen.leg)
    ? { stage: unseen, by: 'pace' }
    : { stage: boarding, by: 'position' };
}

function placeByPosition(stages: Stage[], sighting: Sighting, byClock: Stage): Placing {
  const { trail, now } = sighting;
  const isFollowed = wasFollowed(trail, now);
  const expected = isFollowed ? trail.reached : byClock.rank;
  const likeliest = (candidates: Stage[]): Stage | undefined =>
    candidates.find(({ rank }) => rank >= expected) ?? candidates.at(-1);

  const rides = stages.filter(({ kind, rank }) => kind === 'ride' && rank > trail.reached);
  const notYetDue = rides.find(({ from }) => from > now);
  const possible = stages.filter(
    ({ rank }) => rank >= (trail.boarded ?? 0) && rank <= (notYetDue?.rank ?? Infinity),
  );

  // The pace of the vehicle just left says nothing of the next one.
  const isAlighting = isFollowed && trail.boarded === trail.reached;
  const aboard = likeliest(possible.filter(stage => isSurelyAboard(sighting, stage)));
  if (aboard && (!isAlighting || aboard.rank === trail.boarded || aboard.leg.staySeated))
    return { stage: aboard, by: 'pace' };

  const stage = likeliest(
    possible.filter(one => fits(sighting, one, stages.at(stages.indexOf(one) + 1))),
  );
  if (!stage) return placeOffCourse(stages, sighting, byClock);

  // A ride of a few hundred metres can be over between two positions.
  const skipped = isFollowed && rides.find(({ rank, leg }) => rank < stage.rank && !leg.cancelled);
  return { stage: skipped || stage, by: 'position' };
}

function place(stages: Stage[], moment: Moment, trail: Trail): Placing {
  const { now, position } = moment;
  const byClock = stageByClock(stages, moment, trail);
  const isFarOff = byClock === stages[0] && now < byClock.until - LEEWAY_MS;

  return position && !isFarOff
    ? placeByPosition(stages, { position, now, trail }, byClock)
    : { stage: byClock, by: 'clock' };
}

/** That a vehicle has left or arrived is only a guess until live times from after then agree. */
function settledRank(stages: Stage[], { journey }: Moment, trail: Trail, guess: Stage): number {
  const heardUntil = Date.parse(journey.fetchedAt) - NEWS_LAG_MS;
  const passed = unfinished(stages, trail).filter(({ rank }) => rank <= guess.rank);

  const last = passed.find(
    ({ kind, until }, index) =>
      until > heardUntil && (kind === 'ride' || passed.at(index + 1)?.kind === 'ride'),
  );
  return (last ?? guess).rank;
}

function isLongGone(ride: Leg, now: number): boolean {
  return now >= departureOf(ride) + LEFT_BEHIND_MS[ride.liveDep ? 'live' : 'timetable'];
}

/** What the placing adds to the trail. `moment` has the server's times. */
function extended(trail: Trail, stages: Stage[], moment: Moment, { stage, by }: Placing): Trail {
  const { journey, now, position } = moment;
  const next = { ...trail };

  next.reached = by === 'clock' ? settledRank(stages, moment, trail, stage) : stage.rank;
  if (stage !== stages[0]) next.setOffAt ??= Math.min(now, stages[0].until);
  if (!position) return next;

  if (by === 'pace') {
    const before = trail.boarded === stage.rank ? trail.lateMs : 0;
    next.lateMs = latenessOf({ position, now, trail }, journey.legs[stage.leg.index], before);
    next.boarded = stage.rank;
  }
  const hasAlighted = trail.reached === trail.boarded && next.reached !== trail.reached;
  if (!trail.fix || hasAlighted || Math.abs(now - trail.fix.at) >= FIX_KEPT_MS)
    next.fix = { lat: position.lat, lon: position.lon, at: now };
  return next;
}

/** The stages from the rider's on. Where they are behind the clock, the next one waits for them. */
function timesFrom(stages: Stage[], rank: number, { now, position }: Moment): Stage[] {
  const [stage, next, ...rest] = stages.filter(one => one.rank >= rank);
  const current = { ...stage, from: Math.min(stage.from, now) };
  if (stage.kind === 'arrived') return [current];

  const isLastWalk = stage.kind === 'street' && next.kind === 'arrived';
  const msLeft = isLastWalk && position ? streetMsLeft(stage.leg, position) : null;
  // In whole minutes, or each step would move a scheduled notification.
  const held = Math.ceil((now + (msLeft ?? HOLD_MS)) / MINUTE) * MINUTE;
  const from = next.from > now && msLeft === null ? next.from : Math.max(next.from, held);
  return joined([current, { ...next, from }, ...rest]);
}

function isSeenElsewhere({ now, position }: Moment, { leg, until }: Stage): boolean {
  if (!position || now < until - LEEWAY_MS) return false;
  // A journey from a stop has no walk, so a rider who is at its start has set off too.
  return isRide(leg) || metresBetween(position, leg.from) > ELSEWHERE_METRES;
}

/** The one answer to "where is the rider?", for everything that re-plans or speaks. */
export function whereaboutsOf(moment: Moment, before: Trail = NO_TRAIL): Whereabouts {
  const { now } = moment;
  const known = { ...moment, journey: asTravelled(moment.journey, before) };
  const stages = stagesOf(known.journey.legs);
  const placing = place(stages, known, before);
  const trail = extended(before, stages, moment, placing);

  const journey = asTravelled(moment.journey, trail);
  const { legs } = journey;
  const [stage, ...ahead] = timesFrom(stagesOf(legs), placing.stage.rank, moment);
  const isAboard = stage.kind === 'ride';
  const rides = [stage, ...ahead].filter(({ kind }) => kind === 'ride').map(({ leg }) => leg);
  const ride = rides.at(0);
  const lost = lostRides(legs).find(
    leg => rides.includes(leg) && (leg.cancelled || !isAboard || leg !== ride),
  );

  trail.isLeftBehind = !isAboard && !!ride && ride !== lost && isLongGone(ride, now);
  trail.wasForewarned =
    !!lost &&
    (before.wasForewarned || Date.parse(journey.fetchedAt) < departureOf(approachTo(legs, lost)));

  const hasSetOff = placing.stage !== stages[0] || isSeenElsewhere(moment, stage);
  const offVehicle = trail.isLeftBehind ? 'leftBehind' : hasSetOff ? 'onFoot' : 'notSetOff';
  const state = isAboard ? 'aboard' : offVehicle;
  return { ...moment, journey, state, stage, ahead, ride, lost, trail };
}
