import { NONE } from '../../timetable/layout';
import { ceilMinute, NEVER } from '../clock';
import { latestEndBeside } from '../dominance';
import type { Connection } from '../request';
import { arrivalAt } from '../schedule/schedule';
import { boardVehicles } from './board';
import { changeVehicles, walkIn } from './change';
import { tightenEnds } from './latestEnds';
import { retrace, type Finish } from './retrace';
import { rideVehicles } from './ride';
import type { Entrance, Search } from './search';
import { ORIGIN, StepKind } from './Trail';

/** RAPTOR from one start time: each round takes one more ride. Returns what beats later starts. */
export function runRounds(
  search: Search,
  start: number,
  entrances: readonly Entrance[],
): Connection[] {
  const { stages, trail } = search;
  let finishes: Finish[] = [];

  trail.reset();
  openRound(search, 0);
  const overVia = trail.add(StepKind.passedVia, ORIGIN, NONE, NONE);
  for (const { stage, stop, seconds, passesVia } of entrances) {
    walkIn(search, stage, passesVia ? overVia : ORIGIN, stop, start + seconds);
  }

  while (stages.some(stage => stage.hasRiders())) {
    openRound(search, search.round + 1);
    for (const stage of stages) boardVehicles(search, stage);
    for (const stage of stages) rideVehicles(search, stage);

    const finish = bestFinish(search);
    if (finish) {
      tightenEnds(search, finish);
      finishes = [
        ...finishes.filter(other => other.end <= latestEndBeside(finish, other.transfers)),
        finish,
      ];
    }

    for (const stage of stages) {
      if (search.round < search.maxRides) changeVehicles(search, stage);
      stage.exits.length = 0;
    }
  }
  return finishes.map(finish => retrace(search, finish));
}

function openRound(search: Search, round: number): void {
  search.round = round;
  for (const stage of search.stages) stage.openRound(round);
}

/** The round's earliest end, if that is worth showing. Of equal ones, the least walk wins. */
function bestFinish({ schedule, stages, trail, round, latestEnds }: Search): Finish | null {
  let best: Finish | null = null;
  let bestEnd = latestEnds[round];
  let bestWalk = NEVER;

  for (const stage of stages) {
    const { exits, secondsToDestination } = stage;
    for (let at = 0; at < exits.length; at++) {
      const step = exits.items[at];
      const walk = secondsToDestination[schedule.calls.stop[trail.call(step)]];
      if (walk === NEVER) continue;

      const end = ceilMinute(arrivalAt(schedule, trail.slot(step), trail.call(step))) + walk;
      if (end > bestEnd || (end === bestEnd && walk >= bestWalk)) continue;
      best = { stage, step, transfers: round - 1, end };
      bestEnd = end;
      bestWalk = walk;
    }
  }
  return best;
}
