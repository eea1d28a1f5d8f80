import { t } from '@halto/contract';
import { PlanningError } from '../../errors';
import { NONE } from '../../timetable/layout';
import { ceilMinute, floorMinute, NEVER } from '../clock';
import { latestEndBeside } from '../dominance';
import type { Aboard, RaptorPath } from '../request';
import { ARRIVAL, arrivalAt, firstSlotFrom } from '../schedule/schedule';
import { rideAboard } from './aboard';
import { boardVehicles } from './board';
import { extractPath, type DestinationArrival } from './extractPath';
import { ORIGIN, StepKind } from './PathTree';
import { rideVehicles } from './ride';
import type { Access, Search } from './search';
import { enterFromStreet, relaxTransfers } from './transfer';
import { pruneBeforeVia } from './viaPruning';

/** RAPTOR from one start time. Returns what beats later starts. */
export function searchFromStops(
  search: Search,
  start: number,
  accesses: readonly Access[],
): RaptorPath[] {
  search.tree.reset();
  openRound(search, 0);

  const overVia = search.tree.add(StepKind.passedVia, ORIGIN, NONE, NONE);
  for (const { state, stop, seconds, penalty = 0, passesVia } of accesses) {
    const ready = Math.max(start, search.limits.start - penalty) + seconds;
    enterFromStreet(search, state, passesVia ? overVia : ORIGIN, stop, ready);
  }
  return runRounds(search);
}

export function searchFromVehicle(search: Search, aboard: Aboard): RaptorPath[] {
  search.tree.reset();
  openRound(search, 0);

  rideAboard(search, aboard);
  return runRounds(search).map(path => ({ ...path, start: floorMinute(aboard.now) }));
}

/** Each round takes one more ride. */
function runRounds(search: Search): RaptorPath[] {
  const { states } = search;
  let arrivals: DestinationArrival[] = [];

  while (states.some(state => state.hasRiders())) {
    if (search.shouldStop?.())
      throw new PlanningError('search_stopped', t('planning.refusal.tooSlow'));

    openRound(search, search.round + 1);
    // Rides to the destination come first, so that their arrival already prunes all the others.
    takeRides(search, true);
    const arrival = bestArrival(search);
    if (arrival) {
      tightenEnds(search, arrival);
      arrivals = [
        ...arrivals.filter(other => other.end <= latestEndBeside(arrival, other.transfers)),
        arrival,
      ];
    }

    pruneBeforeVia(search);
    takeRides(search, false);

    for (const state of states) {
      if (search.round < search.maxRides) relaxTransfers(search, state);
      state.alightings.length = 0;
    }
  }
  return arrivals.map(arrival => extractPath(search, arrival));
}

function takeRides(search: Search, lastRides: boolean): void {
  for (const state of search.states) boardVehicles(search, state, lastRides);
  for (const state of search.states) rideVehicles(search, state);
}

function openRound(search: Search, round: number): void {
  search.round = round;
  for (const state of search.states) state.latestEnd = NEVER;
}

/** The round's earliest end, if that is worth showing. Of equal ones, the least walk wins. */
function bestArrival(search: Search): DestinationArrival | null {
  const { schedule, states, tree, round, latestEnds } = search;
  let best: DestinationArrival | null = null;
  let bestEnd = latestEnds[round];
  let bestWalk = NEVER;

  for (const state of states) {
    const { alightings, egressSeconds } = state;
    for (let at = 0; at < alightings.length; at++) {
      const step = alightings.items[at];
      const stop = schedule.calls.stop[tree.call(step)];
      const walk = egressSeconds[stop];
      if (walk === NEVER) continue;

      const end = ceilMinute(tree.time(step)) + walk;
      if (end > bestEnd || (end === bestEnd && walk >= bestWalk)) continue;
      if (!endsInTime(search, end, stop, walk)) continue;
      best = { state, step, transfers: round - 1, end };
      bestEnd = end;
      bestWalk = walk;
    }
  }
  return best;
}

function endsInTime(
  { limits, egresses }: Search,
  end: number,
  stop: number,
  walk: number,
): boolean {
  if (end <= limits.end) return true;
  const egress = egresses.find(link => link.stop === stop && link.seconds === walk);
  return end - (egress?.penalty ?? 0) <= limits.end;
}

/** Target pruning: after an arrival, only what beats it is still worth looking for. */
function tightenEnds(search: Search, arrival: DestinationArrival): void {
  const { latestEnds, maxRides } = search;
  const beforeArrival = lastPossibleEnd(search, latestEndBeside(arrival, arrival.transfers));

  for (let transfers = 0; transfers < maxRides; transfers++) {
    const end = transfers < arrival.transfers ? latestEndBeside(arrival, transfers) : beforeArrival;
    latestEnds[transfers + 1] = Math.min(latestEnds[transfers + 1], end);
  }
}

/** A journey ends only when a vehicle has come: with an hourly bus, a better one is an hour better. */
function lastPossibleEnd({ schedule, egresses, avoid }: Search, limit: number): number {
  const { callsAtStop, calls, lanes, laneOfCall } = schedule;
  let last = -NEVER;

  for (const { stop, seconds } of egresses) {
    for (let row = callsAtStop.first[stop]; row < callsAtStop.first[stop + 1]; row++) {
      const call = callsAtStop.rows[row];
      if (calls.alightBarriers[call] & avoid) continue;

      const slot = firstSlotFrom(schedule, call, limit - seconds + 1, ARRIVAL) - 1;
      if (slot < lanes.firstSlot[laneOfCall[call]]) continue;

      last = Math.max(last, ceilMinute(arrivalAt(schedule, slot, call)) + seconds);
      if (last === limit) return limit;
    }
  }
  return last;
}
